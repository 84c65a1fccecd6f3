import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { useIsNarrow } from '@/hooks/use-room-for-text';
import type { ShownWorkout } from '@/lib/offline/workout-action';

import type { SheetRequest } from './workout-sheet';

const ACTIONS = [
  { sheet: 'skip', label: 'Skip', icon: 'play-skip-forward-outline' },
  { sheet: 'swap', label: 'Swap', icon: 'swap-horizontal-outline' },
  { sheet: 'reschedule', label: 'Reschedule', icon: 'calendar-clear-outline' },
  { sheet: 'more', label: 'More', icon: 'ellipsis-horizontal' },
] as const;

export interface WorkoutActionProps {
  workout: ShownWorkout;
  onOpen: (request: SheetRequest) => void;
}

export function ActionRow({ workout, onOpen }: WorkoutActionProps): ReactNode {
  // Without their icons the four still fit on one line.
  const hasIcons = !useIsNarrow();
  return (
    <View className="-mx-2 flex-row flex-wrap gap-x-2">
      {ACTIONS.map(({ sheet, label, icon }) => (
        <Button
          key={sheet}
          variant="plain"
          className="grow"
          label={label}
          icon={hasIcons ? icon : undefined}
          onPress={() => onOpen({ sheet, workout })}
        />
      ))}
    </View>
  );
}
