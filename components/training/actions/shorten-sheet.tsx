import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ConnectionNote } from '@/components/ui/connection-note';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useApiMutation } from '@/hooks/use-api';
import { useIsOnline } from '@/hooks/use-is-online';
import { formatDuration } from '@/lib/format/durations';
import { joinFacts } from '@/lib/format/facts';
import { showToast } from '@/lib/toast';

import type { ActionSheetProps } from './action-sheet-props';
import { shorterTimes } from './shorter-times';

export function ShortenSheet({ workout, onClose }: ActionSheetProps): ReactNode {
  const shortening = useApiMutation('shortenWorkout');
  const isOnline = useIsOnline();

  function shortenTo(minutes: number): void {
    shortening.mutate(
      { params: { id: workout.id }, body: { actionId: randomUUID(), minutes } },
      {
        onSuccess({ warnings }) {
          onClose();
          showToast([`Refitted to ${formatDuration(minutes * 60)}.`, ...warnings].join(' '));
        },
      },
    );
  }

  return (
    <Sheet
      title="How long have you got?"
      subtitle={joinFacts(workout.title, formatDuration(workout.plannedSec))}
      onClose={onClose}
    >
      <Text variant="secondary">
        Your coach refits the workout to that time, and keeps as much of its purpose as fits.
      </Text>
      <View className="-m-1 flex-row flex-wrap">
        {shorterTimes(workout).map((minutes) => (
          <View key={minutes} className="w-1/3 p-1">
            <Button
              variant="quiet"
              label={formatDuration(minutes * 60)}
              busy={shortening.isPending && shortening.variables.body.minutes === minutes}
              disabled={!isOnline || shortening.isPending}
              onPress={() => shortenTo(minutes)}
            />
          </View>
        ))}
      </View>
      <ConnectionNote error={shortening.error} />
    </Sheet>
  );
}
