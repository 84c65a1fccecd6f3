import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { Headline } from '@/components/ui/headline';
import { InlineError } from '@/components/ui/inline-error';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Wordmark } from '@/components/ui/wordmark';
import { logInSchema, signUpSchema } from '@/contract/auth';
import { useNewSession } from '@/hooks/use-new-session';
import { useSession } from '@/lib/session/session';

import { useResetEmail } from './reset-email';
import { EmailField, PasswordField } from './sections/credential-fields';
import { WorkoutArtwork } from './sections/workout-artwork';

const MODES = {
  logIn: {
    schema: logInSchema,
    title: 'Ride with a plan',
    lead: 'Sign in for training that adapts to every ride.',
    submit: 'Sign in',
    other: 'New here? Sign up',
  },
  signUp: {
    schema: signUpSchema,
    title: 'Start your season',
    lead: 'Four quick steps to a plan, free to try.',
    submit: 'Create account',
    other: 'Have an account? Sign in',
  },
};

export function SignInScreen(): ReactNode {
  const [isNew, setIsNew] = useState(false);
  const route = isNew ? 'signUp' : 'logIn';
  const mode = MODES[route];
  const reason = useSession((state) => state.reason);
  const session = useNewSession(route);
  const { control, handleSubmit, setFocus, getValues, clearErrors } = useForm({
    resolver: zodResolver(mode.schema),
    defaultValues: { email: '', password: '' },
  });
  const submit = handleSubmit((credentials) => session.mutate(credentials));

  function switchMode(): void {
    setIsNew(!isNew);
    clearErrors();
    session.reset();
  }

  const footer = (
    <>
      <Button label={mode.submit} busy={session.isPending} onPress={submit} />
      <Button variant="plain" label={mode.other} onPress={switchMode} />
    </>
  );
  return (
    <Screen header={<Wordmark />} footer={footer}>
      {reason ? (
        <Notice icon="log-out-outline" title="You were signed out" message={reason} />
      ) : (
        <WorkoutArtwork />
      )}
      <Headline title={mode.title} lead={mode.lead} />
      <EmailField
        control={control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label="Password"
        isNew={isNew}
        onSubmitEditing={() => submit()}
      />
      <InlineError message={session.error?.message} />
      {!isNew && (
        <Button
          variant="plain"
          label="Forgot password?"
          className="-mt-1 self-start"
          onPress={() => {
            useResetEmail.setState(getValues('email'));
            router.navigate('/forgot-password');
          }}
        />
      )}
    </Screen>
  );
}
