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
import { useNewSession } from '@/hooks/use-new-session';
import { useServerFeatures } from '@/hooks/use-server-features';

import { useResetEmail } from './reset-email';
import { PasswordField } from './sections/credential-fields';
import { ResendButton } from './sections/resend-button';

export function NewPasswordStep({
  isJustSent,
  onBack,
}: {
  isJustSent: boolean;
  onBack: () => void;
}): ReactNode {
  const email = useResetEmail();
  const session = useNewSession('resetPassword');
  const { hasMail } = useServerFeatures();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(resetPasswordSchema),
    defaultValues: { email, code: '', password: '' },
  });
  const submit = handleSubmit((body) => session.mutate(body));

  const footer = (
    <>
      <Button label="Save and sign in" busy={session.isPending} onPress={submit} />
      {hasMail && <ResendButton email={email} isJustSent={isJustSent} />}
    </>
  );
  return (
    <Screen header={<BackButton onPress={onBack} />} footer={footer}>
      {isJustSent ? (
        <Headline title="Check your email" lead={`If ${email} has an account, we've sent it a code.`} />
      ) : (
        <Headline title="Enter your code" lead={`Then choose a new password for ${email}.`} />
      )}
      <TextField
        control={control}
        name="code"
        label="Code"
        hint={isJustSent ? 'It works once, for 10 minutes.' : 'It works once.'}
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
