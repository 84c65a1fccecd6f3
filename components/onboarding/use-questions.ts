import { zodResolver } from '@hookform/resolvers/zod';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { BackHandler, Platform } from 'react-native';
import type { z } from 'zod';

import { goalSetOn, weightTypedIn } from '@/components/rider-forms/schemas';
import { newProfileSchema, onboardingSchema } from '@/contract/account';
import type { LocalDate } from '@/domain/calendar';
import { useAccount } from '@/hooks/use-account';
import { useOnboard } from '@/hooks/use-account-change';

import { type Answers, type Draft, keepDraft } from './draft';
import { useFollowingEstimates } from './estimates';

export const STEPS = ['profile', 'availability', 'goal', 'personaId'] as const;

type CheckedAnswers = z.output<typeof onboardingSchema>;

interface Questions {
  form: UseFormReturn<Answers, unknown, CheckedAnswers>;
  step: number;
  isLast: boolean;
  back: () => void;
  next: () => Promise<void>;
  isSending: boolean;
  error: string | undefined;
}

export function useQuestions(draft: Draft, today: LocalDate): Questions {
  const riderId = useAccount().id;
  const onboard = useOnboard();
  const [step, setStep] = useState(draft.step);
  const isLast = step === STEPS.length - 1;
  const form = useForm<Answers, unknown, CheckedAnswers>({
    defaultValues: draft.answers,
    resolver(answers, context, options) {
      const profile = newProfileSchema.safeExtend({
        weightKg: weightTypedIn(answers.profile.units ?? 'metric'),
      });
      return zodResolver(onboardingSchema.extend({ profile, goal: goalSetOn(today, null) }))(
        answers,
        context,
        options,
      );
    },
  });
  const { getValues, subscribe } = form;
  useFollowingEstimates(form);

  useEffect(() => {
    const keep = (): void => void keepDraft(riderId, { step, answers: getValues() });
    keep();
    return subscribe({ formState: { values: true }, callback: keep });
  }, [getValues, subscribe, riderId, step]);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || step === 0) return;
      const presses = BackHandler.addEventListener('hardwareBackPress', () => {
        setStep(step - 1);
        return true;
      });
      return () => presses.remove();
    }, [step]),
  );

  const submit = form.handleSubmit(
    (body) => onboard.mutate({ body }),
    // An earlier answer can go stale while a draft waits: the event may have come too near.
    (errors) => setStep(STEPS.findIndex((name) => name in errors)),
  );

  async function next(): Promise<void> {
    onboard.reset();
    // A failed submit focuses the first wrong field, and from then on each is checked as it is typed.
    if (isLast || !(await form.trigger(STEPS[step]))) return submit();
    form.clearErrors();
    setStep(step + 1);
  }

  return {
    form,
    step,
    isLast,
    back: () => setStep(step - 1),
    next,
    isSending: onboard.isPending,
    error: onboard.error?.message,
  };
}
