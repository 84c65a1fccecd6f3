import type { ReactNode } from 'react';

import { Text } from '@/components/ui/text';
import type { Workout } from '@/contract/workouts';

/** Fills its row, and is struck through once the workout is skipped. */
export function WorkoutTitle({ workout, size }: { workout: Workout; size: 'title' | 'rowTitle' }): ReactNode {
  const isSkipped = workout.status === 'skipped';
  return (
    <Text
      variant={size}
      tone={isSkipped ? 'muted' : 'ink'}
      className={`flex-1 ${isSkipped ? 'line-through' : ''}`}
    >
      {workout.title}
    </Text>
  );
}
