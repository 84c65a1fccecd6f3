import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';

import { ConnectionNote } from '@/components/ui/connection-note';
import { Dialog } from '@/components/ui/dialog';
import { useApiMutation } from '@/hooks/use-api';
import { useIsOnline } from '@/hooks/use-is-online';

import type { ActionSheetProps } from './action-sheet-props';

export function CompleteDialog({ workout, onClose }: ActionSheetProps): ReactNode {
  const completion = useApiMutation('completeWorkout');
  const isOnline = useIsOnline();
  const [actionId] = useState(randomUUID);
  return (
    <Dialog
      icon="checkmark-circle-outline"
      title="Mark it as done?"
      message={`${workout.title} will count as done. It gets a score and TSS only if a recording of it arrives.`}
      onClose={onClose}
      confirm={{
        label: 'Mark as done',
        busy: completion.isPending,
        disabled: !isOnline,
        onPress: () =>
          completion.mutate({ params: { id: workout.id }, body: { actionId } }, { onSuccess: onClose }),
      }}
    >
      <ConnectionNote error={completion.error} />
    </Dialog>
  );
}
