import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { BackButton } from '@/components/ui/header-parts';
import { Headline } from '@/components/ui/headline';
import { InlineError } from '@/components/ui/inline-error';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { RESET_CODE_DIGITS, resetRequestSchema } from '@/contract/auth';
import { useApiMutation } from '@/hooks/use-api';
import { featuresQuery } from '@/hooks/use-server-features';
import { contactOperator, operatorName } from '@/lib/operator';

import { useResetEmail } from './reset-email';
import { EmailField } from './sections/credential-fields';

const A_CODE = `a ${RESET_CODE_DIGITS}-digit code to set a new one`;

export function RequestCodeStep({ onNext }: { onNext: (code: 'sent' | 'held') => void }): ReactNode {
  const features = useQuery(featuresQuery);
  const canSend = features.data?.hasMail;
  const request = useApiMutation('requestResetCode');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(resetRequestSchema),
    defaultValues: { email: useResetEmail() },
  });
  const sendCode = handleSubmit((body) => {
    useResetEmail.setState(body.email);
    request.mutate({ body }, { onSuccess: () => onNext('sent') });
  });
  const enterCode = handleSubmit(({ email }) => {
    useResetEmail.setState(email);
    onNext('held');
  });

  const footer = (
    <>
      {canSend && <Button label="Send code" busy={request.isPending} onPress={sendCode} />}
      <Button variant={canSend ? 'plain' : 'primary'} label="I have a code" onPress={enterCode} />
    </>
  );
  return (
    <Screen header={<BackButton />} footer={features.data && footer}>
      <QueryView query={features} skeleton={[88, 78]}>
        {({ contact }) => (
          <>
            <Headline
              title="Forgot your password?"
              lead={canSend ? `We'll email you ${A_CODE}.` : `Ask ${operatorName(contact)} for ${A_CODE}.`}
            />
            {!canSend && contact && (
              <Button
                variant="quiet"
                label="Get in touch"
                className="self-start"
                onPress={() => contactOperator(contact)}
              />
            )}
            <EmailField
              control={control}
              name="email"
              returnKeyType={canSend ? 'send' : 'next'}
              onSubmitEditing={() => (canSend ? sendCode() : enterCode())}
            />
            <InlineError message={request.error?.message} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
