import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IntervalChart } from '@/components/charts/interval-chart';
import { ActionRow, type WorkoutActionProps } from '@/components/training/actions/action-row';
import { WorkoutChoices } from '@/components/training/choices';
import { CountRideButton } from '@/components/training/count-ride';
import { LevelChip } from '@/components/training/level-chip';
import { openWorkout } from '@/components/training/links';
import { StartButton } from '@/components/training/player/start-button';
import { PENDING_LOOK, statusLook } from '@/components/training/workout-status';
import { WorkoutTitle } from '@/components/training/workout-title';
import { Chip } from '@/components/ui/chip';
import { Chevron } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { RideSummary } from '@/contract/rides';
import { formatDuration } from '@/lib/format/durations';
import { joinFacts } from '@/lib/format/facts';
import { formatMainTarget } from '@/lib/format/targets';
import { formatMakeUp, formatWorkoutSize } from '@/lib/format/workouts';

interface WorkoutCardProps extends WorkoutActionProps {
  /** It is the one to ride next, and so has the screen's solid button. */
  isDue: boolean;
  /** A ride today that completed no workout. */
  unplanned: RideSummary | undefined;
}

export function WorkoutCard({ workout, isDue, unplanned, onOpen }: WorkoutCardProps): ReactNode {
  const { status, isPending } = workout;
  const isPlanned = status === 'planned';
  const makeUp = formatMakeUp(workout);
  return (
    <View
      className={`gap-2 rounded-card border bg-card px-4 pb-2 pt-4 ${isPending ? 'border-dashed border-caution' : 'border-line'}`}
    >
      <Touchable className="pb-1.5" onPress={() => openWorkout(workout.id)}>
        <View className="flex-row items-center gap-2">
          <WorkoutTitle workout={workout} size="title" />
          <Chevron />
        </View>
        <Text variant="secondary">{joinFacts(formatWorkoutSize(workout), formatMainTarget(workout))}</Text>
        <View className="mb-1 mt-2 flex-row flex-wrap gap-1.5">
          {isPlanned ? <LevelChip workout={workout} /> : <Chip {...statusLook(workout)} />}
          {makeUp && <Chip icon="shuffle-outline" label={makeUp} />}
          {isPending && <Chip {...PENDING_LOOK} />}
        </View>
        {isPlanned && <IntervalChart withAxis workout={workout} />}
      </Touchable>
      {isDue && <StartButton workout={workout} />}
      {isPlanned && <ActionRow workout={workout} onOpen={onOpen} />}
      {isPlanned && unplanned && (
        <View className="flex-row items-center gap-3 border-t border-line pt-1">
          <Text variant="caption" tone="soft" className="flex-1">
            {`You rode ${formatDuration(unplanned.durationSec)} today. Was that this workout?`}
          </Text>
          <CountRideButton ride={unplanned} workout={workout} />
        </View>
      )}
      <WorkoutChoices workout={workout} className="border-t border-line pt-1" />
    </View>
  );
}
