import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { AvailabilityField } from '@/components/rider-forms/availability-field';
import { EditorScreen } from '@/components/ui/editor-screen';
import { routes } from '@/contract/routes';
import { useAccount } from '@/hooks/use-account';
import { useApiMutation } from '@/hooks/use-api';
import { goBack } from '@/lib/go-back';
import { showToast } from '@/lib/toast';

export function AvailabilityScreen(): ReactNode {
  const { availability } = useAccount();
  const change = useApiMutation('changeAvailability');
  const form = useForm({
    resolver: zodResolver(routes.changeAvailability.body),
    defaultValues: { availability },
  });
  const submit = form.handleSubmit((body) => change.mutate({ body }));

  return (
    <EditorScreen
      title="Availability"
      subtitle="The most you can ride each day"
      save={{ label: 'Save', onPress: submit, busy: change.isPending, disabled: !form.formState.isDirty }}
      error={change.error?.message}
      isChanged={form.formState.isDirty}
      isSaved={change.isSuccess}
      onSaved={() => {
        showToast('Saved. Your coming workouts follow the new week.');
        goBack();
      }}
    >
      <FormProvider {...form}>
        <AvailabilityField />
      </FormProvider>
    </EditorScreen>
  );
}
