import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { BackButton } from '@/components/ui/header-parts';
import { Headline } from '@/components/ui/headline';
import { InlineError } from '@/components/ui/inline-error';
import { Screen } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import { resetPasswordSchema } from '@/contract/auth';
import { useApiMutation } from '@/hooks/use-api';
import { useNewSession } from '@/hooks/use-new-session';
import { showFailure, showToast } from '@/lib/toast';

import { useResetEmail } from './reset-email';
import { PasswordField } from './sections/credential-fields';

export function NewPasswordStep({ onBack }: { onBack: () => void }): ReactNode {
  const email = useResetEmail();
  const session = useNewSession('resetPassword');
  const request = useApiMutation('requestResetCode');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(resetPasswordSchema),
    defaultValues: { email, code: '', password: '' },
  });
  const submit = handleSubmit((body) => session.mutate(body));
  const sendAgain = (): void =>
    request.mutate(
      { body: { email } },
      { onSuccess: () => showToast('A new code is on its way.'), onError: showFailure },
    );

  const footer = (
    <>
      <Button label="Save and sign in" busy={session.isPending} onPress={submit} />
      <Button variant="plain" label="Send a new code" busy={request.isPending} onPress={sendAgain} />
    </>
  );
  return (
    <Screen header={<BackButton onPress={onBack} />} footer={footer}>
      <Headline title="Check your email" lead={`If ${email} has an account, we've sent it a code.`} />
      <TextField
        control={control}
        name="code"
        label="Code"
        hint="It works once, for 10 minutes."
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <PasswordField
        isNew
        control={control}
        name="password"
        label="New password"
        onSubmitEditing={() => submit()}
      />
      <InlineError message={session.error?.message} />
    </Screen>
  );
}
