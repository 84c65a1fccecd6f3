import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { AvailabilityField } from '@/components/rider-forms/availability-field';
import { GoalFields } from '@/components/rider-forms/goal-fields';
import { PersonaField } from '@/components/rider-forms/persona-field';
import { Button } from '@/components/ui/button';
import { BackButton, ProfileButton } from '@/components/ui/header-parts';
import { Headline } from '@/components/ui/headline';
import { InlineError } from '@/components/ui/inline-error';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useCurrentDate } from '@/hooks/use-current-date';

import type { Draft } from './draft';
import { ProfileStep } from './sections/profile-step';
import { StepBar } from './sections/step-bar';
import { STEPS, useQuestions } from './use-questions';

const PAGES = {
  profile: { title: 'About you', lead: 'So every target fits your legs.', Fields: ProfileStep },
  availability: {
    title: 'When can you ride?',
    lead: 'The most time you have on each day.',
    Fields: AvailabilityField,
  },
  goal: { title: 'Set your goal', lead: 'Work on one strength, or aim at a date.', Fields: GoalFields },
  personaId: {
    title: 'Choose your coach',
    lead: 'Switch any time and keep your progress.',
    Fields: PersonaField,
  },
};

export function Questions({ draft }: { draft: Draft }): ReactNode {
  const today = useCurrentDate();
  const { form, step, isLast, back, next, isSending, error } = useQuestions(draft, today);
  const { title, lead, Fields } = PAGES[STEPS[step]];

  const header = (
    <>
      {step > 0 ? <BackButton onPress={back} /> : <ProfileButton />}
      <StepBar step={step + 1} of={STEPS.length} />
    </>
  );
  const footer = isLast ? (
    <>
      <InlineError message={error} />
      <Button label="Build my plan" busy={isSending} onPress={next} />
      <Text variant="caption" className="pt-1 text-center">
        This starts your free trial.
      </Text>
    </>
  ) : (
    <Button label="Continue" onPress={next} />
  );

  return (
    <FormProvider {...form}>
      <Screen scrollKey={STEPS[step]} header={header} footer={footer}>
        <Headline title={title} lead={lead} />
        <Fields today={today} units={form.getValues('profile.units') ?? 'metric'} />
      </Screen>
    </FormProvider>
  );
}
