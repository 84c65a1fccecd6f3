import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';

import type { WorkoutActionProps } from './action-row';
import { shorterTimes } from './shorter-times';

/** What a rider does on the way out of the door. It goes at the foot of a card. */
export function BeforeRiding({ workout, onOpen }: WorkoutActionProps): ReactNode {
  return (
    <View className="-mb-3 flex-row flex-wrap gap-x-2">
      {shorterTimes(workout).length > 0 && (
        <Button
          variant="plain"
          className="grow"
          icon="timer-outline"
          label="Short on time"
          onPress={() => onOpen({ sheet: 'shorten', workout })}
        />
      )}
      <Button
        variant="plain"
        className="grow"
        icon="share-outline"
        label="Send to bike"
        onPress={() => onOpen({ sheet: 'send', workout })}
      />
    </View>
  );
}
