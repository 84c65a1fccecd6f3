import { expect, test } from 'vitest';

import { freshPlan } from '@/test/builders/plan-state';

import { swapChoices, swapWorkout } from '../actions';
import { riderOf } from '../plan-workouts';

const plan = freshPlan();
const choicesFor = (workout) => swapChoices(workout, riderOf(plan), plan.availability);

test('a swap chosen offline applies although an earlier swap has taken it off the list', () => {
  const overtaken = plan.workouts.slice(0, 8).flatMap((workout, index) => {
    const [furthest, ...others] = choicesFor(workout).reverse();
    const { state } = swapWorkout(plan, workout, furthest.id);
    const offered = choicesFor(state.workouts[index]).map(({ id }) => id);
    return others.filter(({ id }) => !offered.includes(id)).map((choice) => ({ state, index, choice }));
  });

  expect(overtaken).not.toEqual([]);
  for (const { state, index, choice } of overtaken) {
    const swapped = swapWorkout(state, state.workouts[index], choice.id).state.workouts[index];
    expect(swapped.intervals).toEqual(choice.intervals);
  }
});
