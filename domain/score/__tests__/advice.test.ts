import { describe, expect, it } from 'vitest';

import { rideWorkout } from '@/dev/rides/workout-ride';
import { plusDays } from '@/domain/calendar';
import { PERSONA_IDS, type PersonaId } from '@/domain/rider';
import {
  type Block,
  blocksOf,
  cleaned,
  HARD_WORKOUTS,
  outing,
  repeats,
  riddenAs,
  scored,
  step,
  workoutOf,
} from '@/test/builders/scoring';

import { sentencesOf } from '../advice/advise';
import type { PastRide } from '../advice/evidence';
import type { ScoredWorkout } from '../bands';

const sweetSpot = repeats('sweet_spot', 3, step(900, 85, 95), 300);
const endurance = workoutOf('endurance', [step(3600, 60, 80)]);
const longRide = workoutOf('long_ride', [
  step(3600, 55, 75),
  step(3600, 55, 75),
  step(1200, 80, 90),
  step(600, 40, 60),
]);
const test = repeats('test', 1, step(1200, 100, 110), 300);

function withEfforts(workout: ScoredWorkout, watts: number[], bpm?: number): Block[] {
  return blocksOf(workout).map(([sec, planned], index) => [sec, watts[(index - 1) / 2] ?? planned, bpm]);
}

/** Scores a ride a day from 1 March, each with the memory of those before it. */
function days(rides: [ScoredWorkout, Block[]][], personaId: PersonaId = 'data') {
  const past: PastRide[] = [];
  for (const [day, [workout, blocks]] of rides.entries()) {
    const date = plusDays('2027-03-01', day);
    const score = scored(workout, riddenAs(blocks), { personaId, memory: { date, rides: [...past] } });
    past.unshift({ date, family: workout.family, score });
  }
  return past.map(({ score }) => score.feedback).reverse();
}

const seesaw = blocksOf(sweetSpot).flatMap(([sec, watts]): Block[] =>
  watts === 180 ? [200, 160].map((half) => [450, half]) : [[sec, watts]],
);
const hardRecoveries = blocksOf(sweetSpot).map(([sec, watts]): Block => [sec, sec === 300 ? 135 : watts]);
const blownUp = [195, 160, 100].map((watts): Block => [3000, watts]);

describe('advice', () => {
  it.each<[string, ScoredWorkout, Block[], string]>([
    ['every effort completed', sweetSpot, blocksOf(sweetSpot), 'You banked 45 min of work at 180 W.'],
    [
      'completed 2 of 3 efforts',
      sweetSpot,
      withEfforts(sweetSpot, [180, 130]),
      'effort 2 averaged 130 W for a target of 170–190 W.',
    ],
    [
      'completed 1 of 3 efforts',
      sweetSpot,
      blocksOf(sweetSpot).slice(0, 3),
      'lasted 35 min against 80 min planned',
    ],
    [
      'started too hard',
      sweetSpot,
      withEfforts(sweetSpot, [220, 180, 140]),
      'averaged 220 W for a target of 170–190 W, and the last managed only 140 W',
    ],
    ['low in the band', sweetSpot, withEfforts(sweetSpot, [171, 171, 171]), 'aim for 180 W'],
    ['started too hard', longRide, blownUp, 'The first 50 min averaged 195 W'],
    ['faded in the last effort', sweetSpot, withEfforts(sweetSpot, [186, 180, 165]), 'averaged 165 W'],
    ['under target', sweetSpot, withEfforts(sweetSpot, [166, 164, 165]), 'Your efforts averaged 165 W'],
    ['over target', sweetSpot, withEfforts(sweetSpot, [200, 200, 205]), 'Effort 3 averaged 205 W'],
    ['right watts, high heart rate', sweetSpot, withEfforts(sweetSpot, [], 173), '180 W at 173 bpm'],
    ['unevenly paced', sweetSpot, seesaw, 'only 7% of your efforts'],
    ['easy riding too hard', sweetSpot, hardRecoveries, 'averaged 135 W for a target of 80–120 W'],
    ['kept it easy', endurance, [[3600, 135]], '60 min of easy riding, cruising at 135 W'],
    ['15 min short', endurance, [[2700, 140]], 'the other 15 min'],
    ['20 min over', endurance, [[4800, 140]], 'lasted 80 min'],
    ['tested at 238 W', test, withEfforts(test, [250]), 'an FTP of 238 W, 38 W above'],
    ['tested at 162 W', test, withEfforts(test, [170]), 'an FTP of 162 W, 38 W below'],
  ])('says "%s" with the measured facts, in three voices', (summary, workout, blocks, fact) => {
    const scores = PERSONA_IDS.map((personaId) => scored(workout, riddenAs(blocks), { personaId }));
    for (const score of scores)
      expect(score).toMatchObject({ summary, feedback: expect.stringContaining(fact) });
    expect(new Set(scores.map(({ feedback }) => feedback)).size).toBe(3);
  });

  it('finds no fault with a strong or a weak test, but takes no result from a spin', () => {
    expect([250, 170, 120].map((watts) => scored(test, riddenAs(withEfforts(test, [watts]))))).toMatchObject([
      { total: 100, didTheWork: true, testResult: { kind: 'ftp', value: 238 } },
      { didTheWork: true, testResult: { kind: 'ftp', value: 162 } },
      { summary: 'fell short of the effort', didTheWork: false, testResult: null },
    ]);
  });

  it('reads a threshold heart rate from a test by heart rate', () => {
    const { testResult } = scored(
      test,
      riddenAs([
        [900, 0, 125],
        [1200, 0, 166],
        [600, 0, 120],
      ]),
      { basis: 'hr' },
    );
    expect(testResult).toEqual({ kind: 'threshold_hr', value: 166 });
  });

  it('lets one eager effort in twenty pass', () => {
    const workout = repeats('vo2_short', 20, step(30, 115, 125), 30);
    expect(scored(workout, riddenAs(withEfforts(workout, [265]))).summary).toBe('every effort completed');
  });

  it.each<[string, Block]>([
    ['half as long', [1800, 140]],
    ['far too gently', [3600, 85]],
  ])('does not count an endurance ride as done when ridden %s', (_, block) => {
    expect(scored(endurance, riddenAs([block])).didTheWork).toBe(false);
  });

  it('speaks in beats, and owns up only where heart rate is too slow for the efforts', () => {
    const spin = workoutOf('recovery', [step(4230, 45, 65)]);
    const byHr = (workout: ScoredWorkout, ridden = workout) =>
      scored(workout, cleaned(rideWorkout(ridden, 'trainer', outing(1))), { basis: 'hr' }).feedback;
    expect(byHr(sweetSpot)).toMatch(/^(?!.*by feel).*\d bpm/);
    expect(byHr(HARD_WORKOUTS.sprints)).toMatch(/^All 10 efforts showed.*too slow to measure/);
    expect(byHr(HARD_WORKOUTS.sprints, spin)).toContain('effort 1 barely showed');
  });
});

describe('advice that remembers', () => {
  const at = (bpm?: number, watts: number[] = []): [ScoredWorkout, Block[]] => [
    sweetSpot,
    withEfforts(sweetSpot, watts, bpm),
  ];
  const shorter = repeats('sweet_spot', 3, step(720, 85, 95), 300);

  it.each<[string, [ScoredWorkout, Block[]][]]>([
    ['You completed all 3 efforts, after 2 of 3 on 1 March.', [at(150, [180, 180, 120]), at(150)]],
    ['The work ran to 45 min, 9 min more than on 1 March.', [[shorter, blocksOf(shorter)], at()]],
    ['180 W at 146 bpm, 4 bpm lower than much the same power cost you on 1 March.', [at(150), at(146)]],
    ['180 W at 157 bpm, where your usual for that power is 146 bpm.', [at(145), at(147), at(157)]],
    ['180 W at 136 bpm, where your usual for that power is 146 bpm.', [at(145), at(147), at(136)]],
    ['points to the targets', [at(150, [155, 155, 155]), at(150, [155, 155, 155])]],
    ['the same pattern as on 1 March.', [at(150, [200, 200]), at(150, [200, 200])]],
  ])('says "%s"', (said, rides) => {
    expect(days(rides).at(-1)).toContain(said);
  });

  it.each(PERSONA_IDS)('from %s repeats no sentence in a fortnight of the very same ride', (personaId) => {
    for (const watts of [140, 175]) {
      const feedback = days(Array(20).fill([endurance, [[3600, watts]]]), personaId);
      for (const day of feedback.keys()) {
        const sentences = feedback.slice(day, day + 15).flatMap(sentencesOf);
        expect(new Set(sentences).size).toBe(sentences.length);
      }
    }
  });
});
