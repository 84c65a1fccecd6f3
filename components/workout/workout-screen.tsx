import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { PERSONA_ICONS } from '@/components/rider-forms/wording';
import { ActionRow } from '@/components/training/actions/action-row';
import { type SheetRequest, WorkoutSheet } from '@/components/training/actions/workout-sheet';
import { CoachCard } from '@/components/training/coach-card';
import { statusLook } from '@/components/training/workout-status';
import { Chip } from '@/components/ui/chip';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { QueryView } from '@/components/ui/query-view';
import { Text } from '@/components/ui/text';
import { PERSONAS } from '@/domain/plan/personas';
import { useProfile } from '@/hooks/use-account';
import { useCurrentDate } from '@/hooks/use-current-date';
import { useWorkout } from '@/hooks/use-workout';
import { formatDay } from '@/lib/format/dates';
import { formatWorkoutRole, joinFacts } from '@/lib/format/workouts';

import { MoreActions } from './sections/more-actions';
import { Outcome } from './sections/outcome';
import { ProfileCard } from './sections/profile-card';
import { StepList } from './sections/step-list';

export function WorkoutScreen(): ReactNode {
  const query = useWorkout(useLocalSearchParams<{ id: string }>().id);
  const today = useCurrentDate();
  const { personaId } = useProfile();
  const [request, setRequest] = useState<SheetRequest | null>(null);
  const shown = query.data;

  return (
    <PushedScreen
      title={shown?.title ?? 'Workout'}
      subtitle={shown && joinFacts(formatDay(shown.date, today), formatWorkoutRole(shown))}
      accessory={shown && <Chip {...statusLook(shown)} />}
      footer={shown?.status === 'planned' && <ActionRow workout={shown} onOpen={setRequest} />}
    >
      <QueryView query={query} skeleton={[230, 108, 260]}>
        {(workout) => (
          <>
            <Outcome workout={workout} />
            <ProfileCard workout={workout} />
            <CoachCard label={PERSONAS[personaId].name} icon={PERSONA_ICONS[personaId]}>
              <Text variant="secondary" tone="ink">
                {workout.note}
              </Text>
            </CoachCard>
            <StepList workout={workout} />
            <MoreActions workout={workout} today={today} onOpen={setRequest} />
          </>
        )}
      </QueryView>
      {request && <WorkoutSheet {...request} onClose={() => setRequest(null)} />}
    </PushedScreen>
  );
}
