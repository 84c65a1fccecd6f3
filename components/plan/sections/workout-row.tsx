import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IntervalThumbnail } from '@/components/charts/interval-thumbnail';
import { openWorkout } from '@/components/training/links';
import { PENDING_LOOK, statusLook } from '@/components/training/workout-status';
import { WorkoutTitle } from '@/components/training/workout-title';
import { StatusMark } from '@/components/ui/status-mark';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { WorkoutStatus } from '@/domain/plan/workout';
import { joinFacts } from '@/lib/format/facts';
import { formatMove, formatWorkoutSize } from '@/lib/format/workouts';
import type { ShownWorkout } from '@/lib/offline/workout-action';

const FRAMES: Record<WorkoutStatus | 'pending' | 'due', string> = {
  planned: 'border p-px border-line bg-card',
  skipped: 'border p-px border-line bg-card',
  done: 'border p-px border-good/25 bg-good/[0.06]',
  missed: 'border p-px border-bad/25 bg-bad/[0.06]',
  pending: 'border p-px border-dashed border-caution bg-card',
  due: 'border-2 border-ink bg-page',
};

function frameOf({ status, isPending, ride }: ShownWorkout, isToday: boolean): string {
  if (isPending) return FRAMES.pending;
  if (ride && !ride.didTheWork) return FRAMES.planned;
  return isToday && status === 'planned' ? FRAMES.due : FRAMES[status];
}

export function WorkoutRow({ workout, isToday }: { workout: ShownWorkout; isToday: boolean }): ReactNode {
  const isSkipped = workout.status === 'skipped';
  const facts = joinFacts(
    !workout.madeUpOn && formatWorkoutSize(workout),
    formatMove(workout) ?? (workout.isKey && 'Key'),
  );
  return (
    <Touchable className={`rounded-row ${frameOf(workout, isToday)}`} onPress={() => openWorkout(workout.id)}>
      <View className="gap-0.5 px-3 py-2">
        <View className="flex-row items-center gap-2">
          <WorkoutTitle workout={workout} size="rowTitle" />
          <IntervalThumbnail workout={workout} grey={isSkipped || workout.status === 'missed'} />
        </View>
        <View className="flex-row items-end gap-2">
          <View className="flex-1">
            {workout.isPending ? <StatusMark {...PENDING_LOOK} /> : <Text variant="caption">{facts}</Text>}
          </View>
          <StatusMark {...statusLook(workout)} />
        </View>
      </View>
    </Touchable>
  );
}
