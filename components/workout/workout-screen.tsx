import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { ActionRow } from '@/components/training/actions/action-row';
import { type SheetRequest, WorkoutSheet } from '@/components/training/actions/workout-sheet';
import { StartButton } from '@/components/training/player/start-button';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { QueryView } from '@/components/ui/query-view';
import { daysBetween } from '@/domain/calendar';
import { useCurrentDate } from '@/hooks/use-current-date';
import { useDays } from '@/hooks/use-days';
import { useWorkout } from '@/hooks/use-workout';
import { hasCode } from '@/lib/backend/api-error';
import { formatDay } from '@/lib/format/dates';
import { joinFacts } from '@/lib/format/facts';
import { formatWorkoutRole } from '@/lib/format/workouts';

import { CatchUp } from './sections/catch-up';
import { WorkoutDetails } from './workout-details';

export function WorkoutScreen(): ReactNode {
  const query = useWorkout(useLocalSearchParams<{ id: string }>().id);
  const today = useCurrentDate();
  const [request, setRequest] = useState<SheetRequest | null>(null);
  const shown = hasCode(query.error, 'not_found') ? undefined : query.data;
  const date = shown?.date ?? today;
  const days = useDays(date, date);

  const isAhead = shown?.status === 'planned' && shown.date >= today;
  const isOwed = shown && shown.status !== 'done' && shown.date <= today;
  const actions = shown && (isAhead || isOwed) && (
    <>
      {/* A ride counts for a workout up to a day away. */}
      {shown.status !== 'skipped' && Math.abs(daysBetween(today, shown.date)) <= 1 && (
        <StartButton workout={shown} />
      )}
      {isAhead ? (
        <ActionRow workout={shown} onOpen={setRequest} />
      ) : (
        <CatchUp workout={shown} onOpen={setRequest} />
      )}
    </>
  );

  return (
    <PushedScreen
      title={shown?.title ?? 'Workout'}
      subtitle={shown && joinFacts(formatDay(shown.date, today), formatWorkoutRole(shown))}
      footer={actions}
    >
      <QueryView query={query} isWaiting={days.isLoading} skeleton={[230, 108, 260]}>
        {(workout) => <WorkoutDetails workout={workout} day={days.data?.[0]} />}
      </QueryView>
      {request && <WorkoutSheet {...request} onClose={() => setRequest(null)} />}
    </PushedScreen>
  );
}
