import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { useKeptRides } from '@/hooks/use-kept-rides';
import { formatClock } from '@/lib/format/durations';
import { isResumable, type KeptRide, STORAGE_FULL } from '@/lib/player/kept-rides';
import { openFinish, openPlayer } from '@/lib/player/open-player';

function KeptRideNotice({ ride }: { ride: KeptRide }): ReactNode {
  const { workout, riddenSec, isFinished, refusal } = ride;
  if (!isFinished) {
    return (
      <Notice
        icon="pause"
        title="A ride is unfinished"
        message={`You were ${formatClock(riddenSec)} into ${workout.title}.`}
        actions={[
          {
            label: isResumable(ride) ? 'Resume or save it' : 'Save or discard it',
            onPress: () => openPlayer(ride),
          },
        ]}
      />
    );
  }
  const actions = [{ label: 'See the ride', onPress: () => void openFinish(ride) }];
  return refusal ? (
    <Notice icon="alert-circle" tone="bad" title="A ride wasn't added" message={refusal} actions={actions} />
  ) : (
    <Notice
      icon="cloud-upload-outline"
      tone="caution"
      title="A ride is waiting to sync"
      message={
        ride.isStored ? `${workout.title} is safe on this device, and will be sent by itself.` : STORAGE_FULL
      }
      actions={actions}
    />
  );
}

/** A notice for each ride that is only on this device. */
export function ResumeRide(): ReactNode {
  return useKeptRides().map((ride) => <KeptRideNotice key={ride.id} ride={ride} />);
}
