import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { WorkoutActionProps } from '@/components/training/actions/action-row';
import { Button } from '@/components/ui/button';

/** For a workout whose day has come, and that no ride has completed. */
export function CatchUp({ workout, onOpen }: WorkoutActionProps): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="quiet"
        className="grow"
        icon="checkmark-circle-outline"
        label="I did this"
        onPress={() => onOpen({ sheet: 'log', workout })}
      />
      {workout.status !== 'skipped' && !workout.madeUpOn && (
        <Button
          variant="quiet"
          className="grow"
          icon="calendar-clear-outline"
          label="Reschedule"
          onPress={() => onOpen({ sheet: 'reschedule', workout })}
        />
      )}
    </View>
  );
}
