import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FormSheet } from '@/components/training/form-sheet';
import { Button } from '@/components/ui/button';
import { ConnectionNote } from '@/components/ui/connection-note';
import { TextField } from '@/components/ui/text-field';
import { type Ride, rideEditSchema } from '@/contract/rides';
import { useApiMutation } from '@/hooks/use-api';
import { useIsOnline } from '@/hooks/use-is-online';

export function EditRideSheet({ ride, onClose }: { ride: Ride; onClose: () => void }): ReactNode {
  const editing = useApiMutation('editRide');
  const isOnline = useIsOnline();
  const isLogged = ride.provider === 'manual';
  const {
    control,
    handleSubmit,
    formState: { isDirty, dirtyFields },
  } = useForm({
    resolver: zodResolver(rideEditSchema),
    defaultValues: {
      name: ride.name,
      note: ride.note ?? '',
      ...(isLogged && { minutes: String(ride.durationSec / 60) }),
    },
  });

  // Only what was changed is sent, so that an edit made on another device stands.
  const save = handleSubmit((values) => {
    const body = Object.fromEntries(Object.entries(values).filter(([field]) => field in dirtyFields));
    editing.mutate({ params: { id: ride.id }, body }, { onSuccess: onClose });
  });

  const footer = (
    <>
      <ConnectionNote error={editing.error} />
      <Button label="Save" busy={editing.isPending} disabled={!isOnline} onPress={save} />
    </>
  );

  return (
    <FormSheet title="Edit ride" hasTyping={isDirty} footer={footer} onClose={onClose}>
      <TextField control={control} name="name" label="Name" />
      {isLogged && (
        <TextField control={control} name="minutes" label="Riding time" unit="min" inputMode="numeric" />
      )}
      <TextField
        control={control}
        name="note"
        label="Note"
        placeholder="Weather, company, what you ate"
        multiline
      />
    </FormSheet>
  );
}
