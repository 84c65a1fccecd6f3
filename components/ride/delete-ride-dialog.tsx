import type { ReactNode } from 'react';

import { Dialog } from '@/components/ui/dialog';
import type { Ride } from '@/contract/rides';
import { isSource } from '@/domain/ride/recording';
import { useRideDeletion } from '@/hooks/use-rides';
import { goBack } from '@/lib/go-back';
import { showToast } from '@/lib/toast';

export function DeleteRideDialog({ ride, onClose }: { ride: Ride; onClose: () => void }): ReactNode {
  const deletion = useRideDeletion(ride.id);
  const isSynced = ride.sources.some(({ provider }) => isSource(provider));
  const afterwards = isSynced ? " It stays at its source, and syncing won't bring it back." : '';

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
      message={`Your fitness and records are worked out again without it.${afterwards}`}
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
