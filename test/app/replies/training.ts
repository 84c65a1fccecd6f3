import type { Plan } from '@/contract/plans';
import type { Workout } from '@/contract/workouts';
import { TODAY } from '@/test/builders/account';
import { HARD_WORKOUTS } from '@/test/builders/scoring';
import { anAlternative, aPlan, aToday } from '@/test/builders/training';

import type { Replies } from './replies';

/** Remembers what is done to each workout, so that screens show what they sent. */
export function trainingReplies(plan: Plan = aPlan()): Replies {
  let { workouts } = plan;
  const alternatives = [
    anAlternative({ id: 'sweet-spot', title: 'Sweet spot 5 × 10', steps: HARD_WORKOUTS['sweet spot'].steps }),
    anAlternative({ id: 'vo2', title: 'VO2 max 5 × 4', steps: HARD_WORKOUTS['VO2 max'].steps }),
  ];

  function change({ id }: { id: string }, changes: Partial<Workout> | undefined) {
    workouts = workouts.map((workout) => (workout.id === id ? { ...workout, ...changes, id } : workout));
    return { warnings: [] };
  }

  return {
    getPlan: () => ({ ...plan, workouts }),
    getToday: () =>
      aToday({
        workouts: workouts.filter(({ date }) => date === TODAY),
        nextWorkout: workouts.find(({ date }) => date > TODAY) ?? null,
      }),
    getAlternatives: { alternatives },
    getUpcomingAlternatives: { workouts: workouts.map(({ id }) => ({ workoutId: id, alternatives })) },
    getPlanChanges: { changes: [], nextCursor: null },
    skipWorkout: ({ params, body }) => change(params, { status: 'skipped', skipReason: body.reason ?? null }),
    swapWorkout: ({ params, body }) =>
      change(
        params,
        alternatives.find(({ id }) => id === body.alternativeId),
      ),
    rescheduleWorkout: ({ params, body }) => change(params, { date: body.date }),
    shortenWorkout: ({ params, body }) => change(params, { plannedSec: body.minutes * 60 }),
    completeWorkout: ({ params }) => change(params, { status: 'done' }),
  };
}
