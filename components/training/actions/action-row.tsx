import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/button';
import type { ShownWorkout } from '@/lib/offline/workout-action';

import type { SheetRequest } from './workout-sheet';

const ACTIONS = [
  { sheet: 'skip', label: 'Skip', icon: 'play-skip-forward-outline' },
  { sheet: 'swap', label: 'Swap', icon: 'swap-horizontal-outline' },
  { sheet: 'reschedule', label: 'Reschedule', icon: 'calendar-clear-outline' },
] as const;

/** On a narrower phone the three fit on one line only without their icons. */
const ROOM_FOR_ICONS = 390;

export interface WorkoutActionProps {
  workout: ShownWorkout;
  onOpen: (request: SheetRequest) => void;
}

export function ActionRow({ workout, onOpen }: WorkoutActionProps): ReactNode {
  const hasIcons = useWindowDimensions().width >= ROOM_FOR_ICONS;
  return (
    <View className="flex-row flex-wrap gap-2">
      {ACTIONS.map(({ sheet, label, icon }) => (
        <Button
          key={sheet}
          variant="quiet"
          className="grow"
          label={label}
          icon={hasIcons ? icon : undefined}
          onPress={() => onOpen({ sheet, workout })}
        />
      ))}
    </View>
  );
}
