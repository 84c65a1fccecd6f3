import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AdviceCard } from '@/components/training/advice-card';
import { CelebrationBanner } from '@/components/training/celebrations/celebration-banner';
import { FeelCard } from '@/components/training/feel-card';
import { openRide } from '@/components/training/links';
import { OfferRow } from '@/components/training/offers/ability-offer';
import { ScoreCard } from '@/components/training/score-card';
import { Card } from '@/components/ui/card';
import { CardTitle } from '@/components/ui/card-title';
import { Deferred } from '@/components/ui/deferred';
import { Chevron } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { Stat } from '@/components/ui/stat';
import type { Ride } from '@/contract/rides';
import { useRideEffect } from '@/hooks/use-ability';
import { useAccount } from '@/hooks/use-account';
import { useRide } from '@/hooks/use-rides';
import { useToday } from '@/hooks/use-today';
import { hasCode } from '@/lib/backend/api-error';
import { formatDuration } from '@/lib/format/durations';

function Figures({ ride: { id, durationSec, tss, tssBasis, avgPower, avgHr } }: { ride: Ride }): ReactNode {
  return (
    <Card className="gap-2" onPress={() => openRide(id)}>
      <CardTitle title="Your ride">
        <Chevron />
      </CardTitle>
      <View className="flex-row flex-wrap gap-x-4 gap-y-2">
        <Stat value={formatDuration(durationSec)} label="Duration" />
        {tssBasis !== 'none' && (
          <Stat value={Math.round(tss)} unit="TSS" label={tssBasis === 'feel' ? 'Estimated load' : 'Load'} />
        )}
        {avgPower !== null && <Stat value={avgPower} unit="W" label="Average" />}
        {avgHr !== null && <Stat value={avgHr} unit="bpm" label="Heart rate" />}
      </View>
    </Card>
  );
}

export function SentRide({ id }: { id: string }): ReactNode {
  const query = useRide(id);
  const effect = useRideEffect(id);
  const today = useToday();
  const offer = today.data?.abilityOffer;
  const isLocked =
    useAccount().subscription?.state === 'expired' || hasCode(query.error, 'subscription_required');
  if (isLocked || (!query.data && query.isPaused)) {
    const message = isLocked
      ? 'Your access has ended. The ride will be in your account when you are back.'
      : 'Its figures will show once the app is back online.';
    return <Notice icon="checkmark-circle" tone="good" title="Your ride is saved" message={message} />;
  }
  return (
    <QueryView query={query} isWaiting={effect.isLoading || today.isFetching} skeleton={[150, 170]}>
      {(ride) => (
        <>
          {ride.score && <ScoreCard score={ride.score} />}
          <Deferred>
            <FeelCard ride={ride} />
            {ride.score?.testResult && offer && <OfferRow offer={offer} />}
            {ride.celebration && <CelebrationBanner celebration={ride.celebration} />}
            {ride.score && <AdviceCard advice={ride.score} />}
            <Figures ride={ride} />
          </Deferred>
        </>
      )}
    </QueryView>
  );
}
