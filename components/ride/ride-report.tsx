import { type ReactNode, useState } from 'react';

import { CelebrationBanner } from '@/components/training/celebrations/celebration-banner';
import { ScoreCard } from '@/components/training/score-card';
import { ThresholdSheet } from '@/components/training/thresholds/threshold-sheet';
import { Deferred } from '@/components/ui/deferred';
import { Notice } from '@/components/ui/notice';
import type { ThresholdKind } from '@/contract/fitness';
import type { Ride } from '@/contract/rides';
import { useProfile } from '@/hooks/use-account';
import { useApiMutation } from '@/hooks/use-api';
import { showFailure, showToast } from '@/lib/toast';

import { DeleteRideDialog } from './delete-ride-dialog';
import { LinkSheet } from './link-sheet';
import { AdviceCard } from './sections/advice-card';
import { Badges } from './sections/badges';
import { BestPowerCard } from './sections/best-power-card';
import { JoinedRides } from './sections/joined-rides';
import { LoadCard } from './sections/load-card';
import { MetricsCard } from './sections/metrics-card';
import { PlanAndRide } from './sections/plan-and-ride';
import { RideOptions } from './sections/ride-options';
import { SensorsCard } from './sections/sensors-card';
import { ZonesCard } from './sections/zones-card';

export function RideReport({ ride }: { ride: Ride }): ReactNode {
  const { id, celebration, score, noScoreReason, zoneTime } = ride;
  const { units, weightKg } = useProfile();
  const excluding = useApiMutation('excludeRidePower');
  const [overlay, setOverlay] = useState<'link' | 'delete' | ThresholdKind | null>(null);
  const close = (): void => setOverlay(null);
  const link = { label: 'Link to a workout', onPress: () => setOverlay('link') };
  const mayLink = !ride.workout && ride.linkableWorkouts.length > 0;

  function excludePower(isExcluded: boolean): void {
    const outcome = isExcluded ? "This ride's power no longer counts." : "This ride's power counts again.";
    excluding.mutate(
      { params: { id }, body: { isExcluded } },
      { onSuccess: () => showToast(outcome), onError: showFailure },
    );
  }

  return (
    <>
      {celebration && <CelebrationBanner key={celebration.id} celebration={celebration} />}
      <Badges ride={ride} units={units} />
      {score && (
        <>
          <ScoreCard score={score} />
          <AdviceCard advice={score} />
          <PlanAndRide ride={ride} basis={score.basis} />
        </>
      )}
      <JoinedRides ride={ride} />
      <MetricsCard ride={ride} units={units} />
      <Deferred>
        <LoadCard ride={ride} onAddThreshold={setOverlay} />
        {noScoreReason && (
          <Notice
            icon="calendar-clear-outline"
            title="No Execution Score"
            message={noScoreReason}
            actions={mayLink ? [link] : []}
          />
        )}
        <SensorsCard ride={ride} />
        {zoneTime && <ZonesCard zoneTime={zoneTime} />}
        <BestPowerCard ride={ride} weightKg={weightKg} />
        <RideOptions
          ride={ride}
          onLink={link.onPress}
          onExcludePower={excludePower}
          onDelete={() => setOverlay('delete')}
        />
      </Deferred>

      {overlay === 'link' && <LinkSheet ride={ride} onClose={close} />}
      {overlay === 'delete' && <DeleteRideDialog rideId={id} onClose={close} />}
      {(overlay === 'ftp' || overlay === 'threshold_hr') && <ThresholdSheet kind={overlay} onClose={close} />}
    </>
  );
}
