import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { seasonDay } from '@/test/builders/plan-brief';
import { breaches, freshPlan, onDay, regenerated, rideUntil, withLoad } from '@/test/builders/plan-state';

import { adapt } from '../adapt';
import { answerOffer, offersFor } from '../offers';
import { assumedFitness, fitnessPicture, measuredFitness } from '../planning-fitness';

const plan = freshPlan();

function imported(daysAgo: number[], tss: number) {
  return adapt(daysAgo.reduce((state, ago) => withLoad(state, seasonDay(-ago), tss), plan));
}

test('fitness is measured from 21 days of rides, with the slow start corrected', () => {
  expect(measuredFitness(imported(range(1, 21), 60))).toBeNull();
  expect(measuredFitness(imported(range(1, 22), 60))).toEqual({
    ctl: expect.closeTo(60),
    atl: expect.closeTo(60),
  });
});

test.each([
  ['a few stray files', [30, 45, 60]],
  ['a season that ended months ago, and one new ride', [1, ...range(200, 300)]],
])('%s are not taken for a history', (_, daysAgo) => {
  expect(measuredFitness(imported(daysAgo, 100))).toBeNull();
});

test('until then the assumed fitness is carried forward', () => {
  expect(fitnessPicture(onDay(plan, 7)).fitness.ctl).toBeCloseTo(plan.season.assumed.ctl * (41 / 42) ** 7);
});

test('a ride with no sensors counts as its planned load', () => {
  expect(assumedFitness(rideUntil(plan, 14, () => ({ tss: 0 })))).toEqual(
    assumedFitness(rideUntil(plan, 14)),
  );
});

test.each([10, 60])(
  'an import that shows a fitness of %d brings an offer, and changes nothing by itself',
  (ctl) => {
    const state = imported(range(1, 60), ctl);
    expect(state.workouts).toEqual(plan.workouts);
    expect(offersFor(state)).toMatchObject([
      { kind: 'rebuild', reason: expect.stringContaining(`${ctl} TSS a day`) },
    ]);
    expect(offersFor(answerOffer(state, 'rebuild', false))).toEqual([]);

    const rebuilt = regenerated(state);
    expect(rebuilt.season.assumed.ctl).toBeCloseTo(ctl);
    expect([...offersFor(rebuilt), ...breaches(rebuilt)]).toEqual([]);
  },
);

test('an import that agrees with the plan brings no offer', () => {
  expect(offersFor(imported(range(1, 60), plan.season.assumed.ctl + 2))).toEqual([]);
});
