import type { ReactNode } from 'react';

import { IntervalThumbnail } from '@/components/charts/interval-thumbnail';
import { WorkoutChoices } from '@/components/training/choices';
import { openWorkout } from '@/components/training/links';
import { PENDING_LOOK, statusLook } from '@/components/training/workout-status';
import { WorkoutTitle } from '@/components/training/workout-title';
import { StatusMark } from '@/components/ui/status-mark';
import { Text } from '@/components/ui/text';
import type { RideSummary } from '@/contract/rides';
import { isLost } from '@/domain/plan/workout';
import { joinFacts } from '@/lib/format/facts';
import { formatMakeUp, formatRideSize, formatWorkoutSize } from '@/lib/format/workouts';
import type { ShownWorkout } from '@/lib/offline/workout-action';

import { EntryCard, type Frame } from './entry-card';

function frameOf(workout: ShownWorkout, isToday: boolean): Frame {
  if (workout.isPending) return 'pending';
  const { tone } = statusLook(workout);
  if (tone === 'good' || tone === 'bad') return tone;
  return isToday && workout.status === 'planned' ? 'due' : 'plain';
}

function sizeOf(workout: ShownWorkout, ride: RideSummary | undefined): string | null {
  if (ride) return formatRideSize(ride);
  if (workout.ride) return 'Ridden on another day';
  return workout.madeUpOn ? null : formatWorkoutSize(workout);
}

interface WorkoutRowProps {
  workout: ShownWorkout;
  /** The ride that completed it on its day. The row then gives what was ridden. */
  ride: RideSummary | undefined;
  isToday: boolean;
}

export function WorkoutRow({ workout, ride, isToday }: WorkoutRowProps): ReactNode {
  const facts = joinFacts(sizeOf(workout, ride), formatMakeUp(workout) ?? (workout.isKey && 'Key'));
  return (
    <EntryCard
      frame={frameOf(workout, isToday)}
      heading={
        <>
          <WorkoutTitle workout={workout} size="rowTitle" />
          <IntervalThumbnail workout={workout} grey={isLost(workout)} />
        </>
      }
      facts={workout.isPending ? <StatusMark {...PENDING_LOOK} /> : <Text variant="caption">{facts}</Text>}
      status={statusLook(workout)}
      onPress={() => openWorkout(workout.id)}
    >
      <WorkoutChoices workout={workout} className="border-t border-line" />
    </EntryCard>
  );
}
