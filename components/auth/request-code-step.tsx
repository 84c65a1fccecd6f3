import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { BackButton } from '@/components/ui/header-parts';
import { Headline } from '@/components/ui/headline';
import { InlineError } from '@/components/ui/inline-error';
import { Screen } from '@/components/ui/screen';
import { RESET_CODE_DIGITS, resetRequestSchema } from '@/contract/auth';
import { useApiMutation } from '@/hooks/use-api';

import { useResetEmail } from './reset-email';
import { EmailField } from './sections/credential-fields';

export function RequestCodeStep({ onSent }: { onSent: () => void }): ReactNode {
  const request = useApiMutation('requestResetCode');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(resetRequestSchema),
    defaultValues: { email: useResetEmail() },
  });
  const submit = handleSubmit((body) => {
    useResetEmail.setState(body.email);
    request.mutate({ body }, { onSuccess: onSent });
  });

  return (
    <Screen
      header={<BackButton />}
      footer={<Button label="Send code" busy={request.isPending} onPress={submit} />}
    >
      <Headline
        title="Forgot your password?"
        lead={`We'll email you a ${RESET_CODE_DIGITS}-digit code to set a new one.`}
      />
      <EmailField control={control} name="email" returnKeyType="send" onSubmitEditing={() => submit()} />
      <InlineError message={request.error?.message} />
    </Screen>
  );
}
