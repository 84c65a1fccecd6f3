import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { ConnectionNote } from '@/components/ui/connection-note';
import { DateField } from '@/components/ui/date-field';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { newThresholdSchema, type ThresholdEntry, type ThresholdKind } from '@/contract/fitness';
import { useApiMutation } from '@/hooks/use-api';
import { useCurrentDate } from '@/hooks/use-current-date';
import { useIsOnline } from '@/hooks/use-is-online';
import { showToast } from '@/lib/toast';

import { ThresholdDeletion } from './threshold-deletion';
import { useThresholdEffect } from './threshold-effect';
import { THRESHOLD_WORDS } from './threshold-words';

export interface ThresholdEdit {
  kind: ThresholdKind;
  /** The entry to correct. Without one, a new entry is added. */
  entry?: ThresholdEntry;
}

export function ThresholdSheet({ kind, entry, onClose }: ThresholdEdit & { onClose: () => void }): ReactNode {
  const { title, name, unit, meaning, test } = THRESHOLD_WORDS[kind];
  const today = useCurrentDate();
  const isOnline = useIsOnline();
  const adding = useApiMutation('addThreshold');
  const correcting = useApiMutation('correctThreshold');
  const saving = entry ? correcting : adding;
  const [isDeleting, setIsDeleting] = useState(false);
  const schema = newThresholdSchema.refine(({ effectiveDate = today }) => effectiveDate <= today, {
    path: ['effectiveDate'],
    error: 'Choose today or an earlier date.',
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { kind, value: entry?.value ?? '', effectiveDate: entry?.effectiveDate ?? today },
  });
  const draft = useWatch({ control });
  const effect = useThresholdEffect(kind, entry?.id, {
    kind,
    // Until a value is typed, any new one is assumed.
    value: newThresholdSchema.safeParse({ kind, value: draft.value }).data?.value ?? NaN,
    effectiveDate: draft.effectiveDate || today,
  });

  const save = handleSubmit((body) => {
    function onSuccess(): void {
      onClose();
      showToast(`${title} of ${body.value} ${unit} saved.`);
    }
    if (entry) correcting.mutate({ params: { id: entry.id }, body }, { onSuccess });
    else adding.mutate({ body }, { onSuccess });
  });

  const deletion = entry && (
    <ThresholdDeletion entry={entry} onDeleted={onClose} onCancel={() => setIsDeleting(false)} />
  );
  const actions = (
    <>
      <ConnectionNote error={saving.error} />
      <Button label="Save" busy={saving.isPending} disabled={!isOnline} onPress={save} />
      {entry && (
        <Button
          variant="plain"
          label="Delete this entry"
          disabled={!isOnline}
          onPress={() => setIsDeleting(true)}
        />
      )}
    </>
  );

  return (
    <Sheet
      title={`${entry ? 'Correct' : 'New'} ${name}`}
      footer={isDeleting ? deletion : actions}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="value"
        label={title}
        unit={unit}
        hint={`${meaning} ${test}`}
        inputMode="numeric"
        onSubmitEditing={saving.isPending ? undefined : save}
      />
      <Controller
        control={control}
        name="effectiveDate"
        render={({ field, fieldState }) => (
          <DateField
            label="Applies from"
            hint={effect}
            max={today}
            value={field.value ?? today}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </Sheet>
  );
}
