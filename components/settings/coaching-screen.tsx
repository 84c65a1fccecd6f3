import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { BLANK_GOAL, GoalFields } from '@/components/rider-forms/goal-fields';
import { PersonaField } from '@/components/rider-forms/persona-field';
import { goalSetOn } from '@/components/rider-forms/schemas';
import { Dialog } from '@/components/ui/dialog';
import { EditorScreen } from '@/components/ui/editor-screen';
import { SectionLabel } from '@/components/ui/section-label';
import { goalSchema, personaIdField } from '@/contract/coaching';
import { PERSONAS } from '@/domain/plan/personas';
import type { Goal } from '@/domain/rider';
import { useAccount, useProfile } from '@/hooks/use-account';
import { useApiMutation } from '@/hooks/use-api';
import { useCurrentDate } from '@/hooks/use-current-date';

export function CoachingScreen(): ReactNode {
  const today = useCurrentDate();
  const lastGoal = useAccount().goal;
  const isOver = lastGoal?.kind === 'event' && lastGoal.eventDate <= today;
  const profile = useProfile();
  const saved = { goal: isOver ? null : lastGoal, personaId: profile.personaId };
  const change = useApiMutation('changeCoaching');
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useForm({
    resolver: zodResolver(z.object({ goal: goalSetOn(today, saved.goal), personaId: personaIdField })),
    values: { ...saved, goal: { ...BLANK_GOAL, ...saved.goal } as Goal },
    resetOptions: { keepDirtyValues: true },
  });

  const personaId = useWatch({ control: form.control, name: 'personaId' });
  // Parsing puts the keys in one order, and drops what is left in the fields of the other kind of goal.
  const goal = goalSchema.safeParse(useWatch({ control: form.control, name: 'goal' })).data;
  const isNewGoal = JSON.stringify(goal) !== JSON.stringify(goalSchema.safeParse(saved.goal).data);
  const isNewCoach = personaId !== saved.personaId;
  const isChanged = isNewGoal || isNewCoach;
  const rebuild = (): void =>
    change.mutate({
      body: { personaId: isNewCoach ? personaId : undefined, goal: isNewGoal ? goal : undefined },
    });
  const ask = form.handleSubmit(() => {
    change.reset();
    setIsConfirming(true);
  });

  return (
    <EditorScreen
      title="Goal & coach"
      subtitle="Only future workouts change"
      save={{ label: isChanged ? 'Save' : 'Build a fresh plan', onPress: ask }}
      error={form.formState.errors.goal && 'Check your goal above.'}
      isChanged={isChanged}
      isSaved={change.isSuccess}
      onSaved={() => router.dismissTo('/plan')}
    >
      <FormProvider {...form}>
        <SectionLabel className="mt-1">Goal</SectionLabel>
        <GoalFields today={today} units={profile.units} />
        <SectionLabel className="mt-3">Coach</SectionLabel>
        <PersonaField />
      </FormProvider>
      {isConfirming && !change.isSuccess && (
        <Dialog
          icon="refresh"
          title="Rebuild your plan?"
          message={`${PERSONAS[personaId].name} will rewrite your future workouts. Past workouts and your progress are kept.`}
          confirm={{ label: 'Rebuild plan', onPress: rebuild, busy: change.isPending }}
          error={change.error?.message}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </EditorScreen>
  );
}
