import type { Calendar, Plan } from '@/contract/plans';
import type { Workout } from '@/contract/workouts';
import { TODAY } from '@/test/builders/account';
import { HARD_WORKOUTS } from '@/test/builders/scoring';
import { anActionResult, anAlternative, aPlan, aToday } from '@/test/builders/training';

import type { Replies } from './replies';

interface Sent {
  params: { id: string };
  body: { actionId: string };
}

/** Remembers what is done to each workout until it is undone, so that screens show what they sent. */
export function trainingReplies(plan: Plan = aPlan(), calendar: Partial<Calendar> = {}): Replies {
  const { rides = [], setDays = [], warnings = [] } = calendar;
  const chosen = new Map<string, (workout: Workout) => Workout>();
  const workouts = () => [...chosen.values()].reduce((list, apply) => list.map(apply), plan.workouts);
  const alternatives = [
    anAlternative({ id: 'sweet-spot', title: 'Sweet spot 5 × 10', ...HARD_WORKOUTS['sweet spot'] }),
    anAlternative({ id: 'vo2', title: 'VO2 max 5 × 4', ...HARD_WORKOUTS['VO2 max'] }),
  ];

  function choose(
    kind: Workout['choices'][number]['kind'],
    { params: { id }, body }: Sent,
    changes?: Partial<Workout>,
  ) {
    const choice = { changeId: body.actionId, kind, canUndo: true };
    chosen.set(body.actionId, (workout) =>
      workout.id === id ? { ...workout, ...changes, id, choices: [...workout.choices, choice] } : workout,
    );
    return anActionResult({ changeId: body.actionId });
  }

  return {
    getPlan: () => ({ ...plan, workouts: workouts() }),
    getSeason: plan,
    getCalendar({ query: { from, to } }) {
      const isWithin = ({ date }: { date: string }) => from <= date && date <= to;
      return {
        workouts: workouts().filter(isWithin),
        rides: rides.filter(({ localDate }) => isWithin({ date: localDate })),
        setDays: setDays.filter(isWithin),
        warnings: warnings.filter(isWithin),
      };
    },
    getToday: () =>
      aToday({
        workouts: workouts().filter(({ date }) => date === TODAY),
        nextWorkout: workouts().find(({ date }) => date > TODAY) ?? null,
      }),
    getWorkout: ({ params }) => workouts().find(({ id }) => id === params.id) as Workout,
    getAlternatives: { alternatives },
    getUpcomingAlternatives: { workouts: plan.workouts.map(({ id }) => ({ workoutId: id, alternatives })) },
    getLibrary: ({ query }) => ({
      level: 4.2,
      workouts: alternatives.filter(({ zone }) => zone === query.zone),
    }),
    getPlanChanges: { changes: [], nextCursor: null },
    setDay: anActionResult(),
    addWorkout: anActionResult(),
    resizeWorkout: anActionResult(),
    skipWorkout: (sent) => choose('skip', sent, { status: 'skipped', skipReason: sent.body.reason ?? null }),
    swapWorkout: (sent) =>
      sent.body.isPreview
        ? anActionResult()
        : choose(
            'swap',
            sent,
            alternatives.find(({ id }) => id === sent.body.alternativeId),
          ),
    rescheduleWorkout: (sent) => choose('move', sent, { date: sent.body.date }),
    undoPlanChange: ({ params }) => void chosen.delete(params.id),
  };
}
