import { type ReactNode, useState } from 'react';

import { FeelPicker } from '@/components/training/feel-picker';
import { Card } from '@/components/ui/card';
import { CardTitle } from '@/components/ui/card-title';
import { Notice } from '@/components/ui/notice';
import { Skeleton } from '@/components/ui/skeleton';
import { useIsSendingHeldUp } from '@/hooks/use-kept-rides';
import { forgetRide, keepRide, type KeptRide, STORAGE_FULL } from '@/lib/player/kept-rides';

import { DiscardDialog } from './end-dialog';

export function UnsentRide({ ride }: { ride: KeptRide }): ReactNode {
  const isHeldUp = useIsSendingHeldUp();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const change = (changes: Partial<KeptRide>): void => void keepRide({ ...ride, ...changes });

  if (ride.refusal) {
    const actions = [
      { label: 'Try again', onPress: () => change({ refusal: null }) },
      { label: 'Discard the ride', onPress: () => setIsDiscarding(true) },
    ];
    return (
      <>
        <Notice
          icon="alert-circle"
          tone="bad"
          title="This ride wasn't added"
          message={ride.refusal}
          actions={actions}
        />
        {isDiscarding && (
          <DiscardDialog
            progress={ride}
            onDiscard={() => void forgetRide(ride.id)}
            onClose={() => setIsDiscarding(false)}
          />
        )}
      </>
    );
  }
  if (!isHeldUp) return <Skeleton heights={[150, 170]} />;
  return (
    <>
      <Notice
        icon="cloud-upload-outline"
        tone="caution"
        title={ride.isStored ? 'Your ride is safe on this device' : 'Waiting for a connection'}
        message={ride.isStored ? 'It will be sent as soon as the app is back online.' : STORAGE_FULL}
      />
      <Card className="gap-3">
        <CardTitle title="How did it feel?" />
        <FeelPicker value={ride.feel} onChange={(feel) => change({ feel })} />
      </Card>
    </>
  );
}
