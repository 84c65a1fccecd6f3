import { type ReactNode, useState } from 'react';

import { AdviceCard } from '@/components/training/advice-card';
import { CelebrationBanner } from '@/components/training/celebrations/celebration-banner';
import { openEvent } from '@/components/training/events/event-links';
import { FeelCard } from '@/components/training/feel-card';
import { ScoreCard } from '@/components/training/score-card';
import { ThresholdSheet } from '@/components/training/thresholds/threshold-sheet';
import { Deferred } from '@/components/ui/deferred';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import type { ThresholdKind } from '@/contract/fitness';
import type { Ride } from '@/contract/rides';
import type { TargetBasis } from '@/domain/plan/workout';
import { useProfile } from '@/hooks/use-account';
import { useApiMutation } from '@/hooks/use-api';
import { BASES } from '@/lib/format/targets';
import { showFailure, showToast } from '@/lib/toast';

import { DeleteRideDialog } from './delete-ride-dialog';
import { LinkSheet } from './link-sheet';
import { Badges } from './sections/badges';
import { BestPowerCard } from './sections/best-power-card';
import { JoinedRides } from './sections/joined-rides';
import { LoadCard } from './sections/load-card';
import { MetricsCard } from './sections/metrics-card';
import { NoteCard } from './sections/note-card';
import { PlanAndRide } from './sections/plan-and-ride';
import { RideOptions } from './sections/ride-options';
import { SensorsCard } from './sections/sensors-card';
import { ZonesCard } from './sections/zones-card';

export function RideReport({ ride, onEdit }: { ride: Ride; onEdit: () => void }): ReactNode {
  const { id, eventId, celebration, score, noScoreReason, zoneTime } = ride;
  const { units, weightKg, isByFeel } = useProfile();
  const excluding = { power: useApiMutation('excludeRidePower'), hr: useApiMutation('excludeRideHr') };
  const [overlay, setOverlay] = useState<'link' | 'delete' | ThresholdKind | null>(null);
  const close = (): void => setOverlay(null);
  const link = { label: 'Link to a workout', onPress: () => setOverlay('link') };
  const mayLink = !ride.workout && ride.linkableWorkouts.length > 0;

  function exclude(sensor: TargetBasis, isExcluded: boolean): void {
    const outcome = `This ride's ${BASES[sensor].name.toLowerCase()} ${isExcluded ? 'no longer counts' : 'counts again'}.`;
    excluding[sensor].mutate(
      { params: { id }, body: { isExcluded } },
      { onSuccess: () => showToast(outcome), onError: showFailure },
    );
  }

  const summary = (
    <>
      <JoinedRides ride={ride} />
      {ride.note && <NoteCard note={ride.note} onEdit={onEdit} />}
      {ride.provider !== 'manual' && <MetricsCard ride={ride} units={units} />}
    </>
  );

  return (
    <>
      {celebration && <CelebrationBanner key={celebration.id} celebration={celebration} />}
      <Badges ride={ride} units={units} />
      {eventId && (
        <RowGroup>
          <ListRow
            icon="flag-outline"
            title="See the debrief"
            subtitle="This ride was your event"
            onPress={() => openEvent(eventId)}
          />
        </RowGroup>
      )}
      {score && <ScoreCard score={score} />}
      <FeelCard ride={ride} />
      {score ? <AdviceCard advice={score} /> : summary}
      <Deferred>
        {score && <PlanAndRide ride={ride} basis={score.basis} />}
        {score && summary}
        <LoadCard ride={ride} onAddThreshold={setOverlay} />
        {noScoreReason && (mayLink || !isByFeel) && (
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
          onEdit={onEdit}
          onExclude={exclude}
          onDelete={() => setOverlay('delete')}
        />
      </Deferred>

      {overlay === 'link' && <LinkSheet ride={ride} onClose={close} />}
      {overlay === 'delete' && <DeleteRideDialog ride={ride} onClose={close} />}
      {(overlay === 'ftp' || overlay === 'threshold_hr') && <ThresholdSheet kind={overlay} onClose={close} />}
    </>
  );
}
