import type { ReactNode } from 'react';

import { Dialog } from '@/components/ui/dialog';
import { useRideDeletion } from '@/hooks/use-rides';
import { goBack } from '@/lib/go-back';
import { showToast } from '@/lib/toast';

export function DeleteRideDialog({ rideId, onClose }: { rideId: string; onClose: () => void }): ReactNode {
  const deletion = useRideDeletion(rideId);

  function onSuccess(): void {
    onClose();
    goBack();
    showToast('Ride deleted.');
  }

  return (
    <Dialog
      destructive
      icon="trash-outline"
      title="Delete this ride?"
      message="Your fitness and records are worked out again without it. It stays at its source, and syncing won't bring it back."
      confirm={{
        label: 'Delete',
        busy: deletion.isPending,
        onPress: () => deletion.mutate(undefined, { onSuccess }),
      }}
      error={deletion.error?.message}
      onClose={onClose}
    />
  );
}
