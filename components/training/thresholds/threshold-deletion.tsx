import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { ConnectionNote } from '@/components/ui/connection-note';
import { Text } from '@/components/ui/text';
import type { ThresholdEntry } from '@/contract/fitness';
import { useApiMutation } from '@/hooks/use-api';

import { useThresholdEffect } from './threshold-effect';
import { THRESHOLD_WORDS } from './threshold-words';

interface ThresholdDeletionProps {
  entry: ThresholdEntry;
  onDeleted: () => void;
  onCancel: () => void;
}

/** Asked inside the sheet, because iOS leaves a sheet stuck if a dialog over it closes at the same moment. */
export function ThresholdDeletion({
  entry: { id, kind, value },
  onDeleted,
  onCancel,
}: ThresholdDeletionProps): ReactNode {
  const deleting = useApiMutation('deleteThreshold');
  const effect = useThresholdEffect(kind, id);
  return (
    <>
      <Text
        role="alert"
        variant="rowTitle"
      >{`Delete the ${value} ${THRESHOLD_WORDS[kind].unit} entry?`}</Text>
      <Text variant="secondary" className="pb-1">
        {effect}
      </Text>
      <ConnectionNote error={deleting.error} />
      <Button
        variant="danger"
        label="Delete"
        busy={deleting.isPending}
        onPress={() => deleting.mutate({ params: { id } }, { onSuccess: onDeleted })}
      />
      <Button variant="plain" label="Cancel" onPress={onCancel} />
    </>
  );
}
