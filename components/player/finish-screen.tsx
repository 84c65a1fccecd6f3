import { useMutation } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Deferred } from '@/components/ui/deferred';
import { HeaderTitle } from '@/components/ui/header-parts';
import { IconDisc } from '@/components/ui/icon-disc';
import { Screen } from '@/components/ui/screen';
import { useAccount } from '@/hooks/use-account';
import { handOverFile } from '@/lib/backend/hand-over-file';
import { formatDuration } from '@/lib/format/durations';
import { joinFacts } from '@/lib/format/facts';
import { goBack } from '@/lib/go-back';
import { useKeptRideStore } from '@/lib/player/kept-rides';
import { rideFileOf } from '@/lib/player/ride-file';
import { useSentRides } from '@/lib/player/send-rides';
import { showFailure } from '@/lib/toast';

import { SentRide } from './sent-ride';
import { UnsentRide } from './unsent-ride';

function Finish(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const riderId = useAccount().id;
  const sent = useSentRides((rides) => rides[id]);
  const unsent = useKeptRideStore(({ rides }) => rides.find((kept) => kept.id === id && kept.isFinished));
  const ride = sent?.kept ?? unsent;
  const saving = useMutation({
    async mutationFn() {
      const file = sent?.file ?? (unsent && (await rideFileOf(unsent)));
      if (file) await handOverFile(file.name, [file.bytes]);
    },
    onError: showFailure,
  });
  if (ride?.riderId !== riderId) return <Redirect href="/" />;

  return (
    <Screen
      header={
        <>
          <IconDisc name="flag" tone="accent" />
          <HeaderTitle
            size="stat"
            title="Ride finished"
            subtitle={joinFacts(ride.workout.title, formatDuration(ride.riddenSec))}
          />
        </>
      }
      footer={
        <>
          <Button
            variant="plain"
            icon="share-outline"
            label="Save the FIT file"
            busy={saving.isPending}
            onPress={saving.mutate}
          />
          <Button label="Done" onPress={goBack} />
        </>
      }
    >
      {sent ? <SentRide id={sent.rideId} /> : <UnsentRide ride={ride} />}
    </Screen>
  );
}

/** It opens under the player, so none of it is needed in the first frame. */
export function FinishScreen(): ReactNode {
  return (
    <Deferred>
      <Finish />
    </Deferred>
  );
}
