import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IntervalThumbnail } from '@/components/charts/interval-thumbnail';
import { LevelChip } from '@/components/training/level-chip';
import { ChoiceCard } from '@/components/ui/choice-card';
import { EmptyState } from '@/components/ui/empty-state';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import type { ReplyOf } from '@/contract/routes';
import type { Workout } from '@/contract/workouts';
import { ZONE_NAMES } from '@/domain/ability/zone-names';
import { formatCount } from '@/lib/format/numbers';
import { formatWorkoutSize } from '@/lib/format/workouts';

/** Levels closer than this feel alike. */
const SAME_LEVEL_WITHIN = 0.15;

function progressionOf(gap: number): Workout['progression'] {
  if (Math.abs(gap) < SAME_LEVEL_WITHIN) return 'same';
  return gap > 0 ? 'up' : 'down';
}

interface LibraryListProps {
  library: ReplyOf<'getLibrary'>;
  chosenId: string | undefined;
  onChoose: (id: string) => void;
}

export function LibraryList({
  library: { level, workouts },
  chosenId,
  onChoose,
}: LibraryListProps): ReactNode {
  if (workouts.length === 0) {
    return (
      <EmptyState
        icon="options-outline"
        tone="ink"
        title="Nothing fits"
        message="No workout like that is safe for you in that time. Try another length or difficulty."
      />
    );
  }
  return (
    <>
      <View className="mt-1 flex-row flex-wrap justify-between gap-x-3">
        <SectionLabel>{formatCount(workouts.length, 'workout')}</SectionLabel>
        <Text variant="caption">{`Your ${ZONE_NAMES[workouts[0].zone]} level is ${level.toFixed(1)}`}</Text>
      </View>
      <View role="radiogroup" aria-label="Workout" className="gap-3">
        {workouts.map((workout) => (
          <ChoiceCard
            key={workout.id}
            title={workout.title}
            subtitle={formatWorkoutSize(workout)}
            chosen={workout.id === chosenId}
            onPress={() => onChoose(workout.id)}
          >
            <View className="flex-row items-end gap-3">
              <View className="flex-1">
                <LevelChip workout={{ ...workout, progression: progressionOf(workout.level - level) }} />
              </View>
              <IntervalThumbnail workout={workout} />
            </View>
          </ChoiceCard>
        ))}
      </View>
    </>
  );
}
