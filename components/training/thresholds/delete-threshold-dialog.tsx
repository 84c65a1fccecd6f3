import type { ReactNode } from 'react';

import { Dialog } from '@/components/ui/dialog';
import type { ThresholdEntry } from '@/contract/fitness';
import { useApiMutation } from '@/hooks/use-api';

import { THRESHOLD_WORDS } from './threshold-words';

interface DeleteThresholdDialogProps {
  entry: ThresholdEntry;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteThresholdDialog({
  entry: { id, kind, value },
  onDeleted,
  onClose,
}: DeleteThresholdDialogProps): ReactNode {
  const deleting = useApiMutation('deleteThreshold');
  return (
    <Dialog
      destructive
      icon="trash-outline"
      title={`Delete the ${value} ${THRESHOLD_WORDS[kind].unit} entry?`}
      message="The rides that used it are worked out again without it."
      confirm={{
        label: 'Delete',
        busy: deleting.isPending,
        onPress: () => deleting.mutate({ params: { id } }, { onSuccess: onDeleted }),
      }}
      error={deleting.error?.message}
      onClose={onClose}
    />
  );
}
