import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { PERSONA_ICONS } from '@/components/rider-forms/wording';
import { ActionRow } from '@/components/training/actions/action-row';
import { type SheetRequest, WorkoutSheet } from '@/components/training/actions/workout-sheet';
import { CoachCard } from '@/components/training/coach-card';
import { statusLook } from '@/components/training/workout-status';
import { Chip } from '@/components/ui/chip';
import { Deferred } from '@/components/ui/deferred';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { QueryView } from '@/components/ui/query-view';
import { Text } from '@/components/ui/text';
import { PERSONAS } from '@/domain/plan/personas';
import { useProfile } from '@/hooks/use-account';
import { useCurrentDate } from '@/hooks/use-current-date';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { useWorkout } from '@/hooks/use-workout';
import { formatDay } from '@/lib/format/dates';
import { joinFacts } from '@/lib/format/facts';
import { formatWorkoutRole } from '@/lib/format/workouts';

import { CatchUp } from './sections/catch-up';
import { Outcome } from './sections/outcome';
import { ProfileCard } from './sections/profile-card';
import { StepList } from './sections/step-list';

export function WorkoutScreen(): ReactNode {
  const query = useWorkout(useLocalSearchParams<{ id: string }>().id);
  const today = useCurrentDate();
  const { personaId } = useProfile();
  const isNarrow = useIsNarrow();
  const [request, setRequest] = useState<SheetRequest | null>(null);
  const shown = query.data;
  const isPlanned = shown?.status === 'planned';
  const catchUp = shown && shown.status !== 'done' && shown.date <= today && (
    <CatchUp workout={shown} onOpen={setRequest} />
  );

  return (
    <PushedScreen
      title={shown?.title ?? 'Workout'}
      subtitle={shown && joinFacts(formatDay(shown.date, today), formatWorkoutRole(shown))}
      accessory={shown && !isNarrow && <Chip {...statusLook(shown)} />}
      footer={isPlanned ? <ActionRow workout={shown} onOpen={setRequest} /> : catchUp}
    >
      <QueryView query={query} skeleton={[230, 108, 260]}>
        {(workout) => (
          <>
            {isNarrow && <Chip className="self-start" {...statusLook(workout)} />}
            <Outcome workout={workout} today={today} />
            <ProfileCard workout={workout} onOpen={setRequest} />
            <CoachCard label={PERSONAS[personaId].name} icon={PERSONA_ICONS[personaId]}>
              <Text variant="secondary" tone="ink">
                {workout.note}
              </Text>
            </CoachCard>
            <Deferred>
              {workout.family !== 'group_ride' && <StepList workout={workout} />}
              {isPlanned && catchUp}
            </Deferred>
          </>
        )}
      </QueryView>
      {request && <WorkoutSheet {...request} onClose={() => setRequest(null)} />}
    </PushedScreen>
  );
}
