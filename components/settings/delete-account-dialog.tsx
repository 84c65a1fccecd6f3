import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Dialog } from '@/components/ui/dialog';
import { TextField } from '@/components/ui/text-field';
import { useAccount } from '@/hooks/use-account';
import { api } from '@/lib/backend/api';
import { forgetRidesOf } from '@/lib/player/kept-rides';
import { wipeDevice } from '@/lib/session/sign-out';
import { showToast } from '@/lib/toast';

const WORD = 'DELETE';

export function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { id, subscription } = useAccount();
  const { control } = useForm({ defaultValues: { word: '' } });
  const isConfirmed = useWatch({ control, name: 'word' }).trim() === WORD;
  const deletion = useMutation({
    mutationFn: () => api('deleteAccount'),
    async onSuccess() {
      await forgetRidesOf(id);
      await wipeDevice(id);
      showToast('Your account and all its data are deleted.');
    },
  });
  const hasBought = subscription?.renewsAt && !subscription.isGranted;
  const storeNote = hasBought ? ' A subscription has to be cancelled in the store.' : '';

  return (
    <Dialog
      destructive
      icon="trash-outline"
      title="Delete your account?"
      message={`This removes your plans, rides and records and unlinks every source. It can't be undone.${storeNote}`}
      confirm={{
        label: deletion.isPending ? 'Deleting' : 'Delete everything',
        onPress: deletion.mutate,
        busy: deletion.isPending,
        disabled: !isConfirmed,
      }}
      error={deletion.error?.message}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="word"
        label={`Type ${WORD} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Dialog>
  );
}
