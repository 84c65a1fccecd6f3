import { useMutation, useQueryClient } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';
import { type ReactNode, useState } from 'react';

import { type DayEdits, editWeek, WeekEditor } from '@/components/rider-forms/availability-field';
import { EditorScreen } from '@/components/ui/editor-screen';
import { useAccount } from '@/hooks/use-account';
import { api } from '@/lib/backend/api';
import { goBack } from '@/lib/go-back';
import { showToast } from '@/lib/toast';

/** Another device may change the week meanwhile, so only the days edited here are laid over the server's. */
export function AvailabilityScreen(): ReactNode {
  const client = useQueryClient();
  const { availability } = useAccount();
  const [edits, setEdits] = useState<DayEdits>(new Map());
  const week = editWeek(availability, edits);
  const isChanged = !isEqual(week, availability);
  const change = useMutation({
    async mutationFn() {
      const latest = await api('getAccount');
      await api('changeAvailability', { body: { availability: editWeek(latest.availability, edits) } });
    },
    onSuccess: () => void client.invalidateQueries(),
  });

  return (
    <EditorScreen
      title="Availability"
      subtitle="The most you can ride each day"
      save={{ label: 'Save', onPress: change.mutate, busy: change.isPending, disabled: !isChanged }}
      error={change.error?.message}
      isChanged={isChanged}
      isSaved={change.isSuccess}
      onSaved={() => {
        showToast('Saved. Your coming workouts follow the new week.');
        goBack();
      }}
    >
      <WeekEditor week={week} setDay={(weekday, day) => setEdits(new Map(edits).set(weekday, day))} />
    </EditorScreen>
  );
}
