import { describe, expect, it } from 'vitest';

import { rideWorkout } from '@/dev/rides/workout-ride';
import { PERSONA_IDS } from '@/domain/rider';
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

const sweetSpot = repeats('sweet_spot', 3, step(900, 85, 95), 300);
const endurance = workoutOf('endurance', [step(3600, 60, 80)]);

function withEfforts(workout: typeof sweetSpot, watts: number[]): Block[] {
  return blocksOf(workout).map(([sec, planned], index) => [sec, watts[(index - 1) / 2] ?? planned]);
}

const seesaw = blocksOf(sweetSpot).flatMap(([sec, watts]): Block[] =>
  watts === 180
    ? [
        [450, 200],
        [450, 160],
      ]
    : [[sec, watts]],
);
const hardRecoveries = blocksOf(sweetSpot).map(([sec, watts]): Block => [sec, sec === 300 ? 135 : watts]);

describe('feedback', () => {
  it.each<[string, typeof sweetSpot, Block[], string]>([
    ['every effort completed', sweetSpot, blocksOf(sweetSpot), 'You completed 3 of 3 efforts.'],
    [
      'completed 2 of 3 efforts',
      sweetSpot,
      withEfforts(sweetSpot, [180, 130, 180]),
      'Effort 2 averaged 130 W for a target of 170–190 W.',
    ],
    [
      'completed 1 of 3 efforts',
      sweetSpot,
      blocksOf(sweetSpot).slice(0, 3),
      'lasted 35 min against 80 min planned',
    ],
    ['faded in the last effort', sweetSpot, withEfforts(sweetSpot, [186, 180, 165]), 'slipped to 165 W'],
    ['under target', sweetSpot, withEfforts(sweetSpot, [166, 164, 166]), 'Effort 2 averaged 164 W'],
    ['over target', sweetSpot, withEfforts(sweetSpot, [200, 200, 205]), 'Effort 3 averaged 205 W'],
    ['unevenly paced', sweetSpot, seesaw, 'was right on average'],
    ['easy riding too hard', sweetSpot, hardRecoveries, 'averaged 135 W for a target of 80–120 W'],
    ['kept it easy', endurance, [[3600, 135]], 'averaged 135 W'],
    ['15 min short', endurance, [[2700, 140]], '15 min at 140 W'],
    ['20 min over', endurance, [[4800, 140]], 'lasted 80 min'],
  ])('says "%s" with the measured facts, in three voices', (summary, workout, blocks, fact) => {
    const scores = PERSONA_IDS.map((personaId) => scored(workout, riddenAs(blocks), { personaId }));
    for (const score of scores)
      expect(score).toMatchObject({ summary, feedback: expect.stringContaining(fact) });
    expect(new Set(scores.map(({ feedback }) => feedback)).size).toBe(3);
  });

  it.each([
    [
      'an FTP test',
      repeats('test', 1, step(1200, 100, 110), 300),
      [250],
      'The effort beat its target at 250 W.',
    ],
    [
      'sprints',
      repeats('sprints', 2, step(30, 160, 200), 270),
      [700, 760],
      'Effort 2 beat its target at 760 W.',
    ],
  ])('finds no fault in beating the target of %s', (_, workout, watts, fact) => {
    const score = scored(workout, riddenAs(withEfforts(workout, watts)));
    expect(score).toMatchObject({
      total: 100,
      summary: 'beat the target',
      feedback: expect.stringContaining(fact),
    });
  });

  it('suggests a lower threshold after an honest low test, but not after a spin', () => {
    const test = repeats('test', 1, step(1200, 100, 110), 300);
    const [honest, spin] = [185, 120].map((watts) => scored(test, riddenAs(withEfforts(test, [watts]))));
    expect(honest.feedback).toContain('If 185 W was your limit');
    expect(spin).toMatchObject({ summary: 'fell short of the effort', didTheWork: false });
  });

  it('sets no heart rate to chase when sprints were left out', () => {
    const spin = cleaned(rideWorkout(workoutOf('recovery', [step(4230, 45, 65)]), 'exact', outing(1)));
    expect(scored(HARD_WORKOUTS.sprints, spin, { basis: 'hr' }).feedback).toContain('Effort 1 barely showed');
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
    const [long, short] = [sweetSpot, HARD_WORKOUTS.sprints].map(
      (workout) =>
        scored(workout, cleaned(rideWorkout(workout, 'trainer', outing(1))), { basis: 'hr' }).feedback,
    );
    expect(long).toContain('144–160 bpm');
    expect(long).not.toContain('by feel');
    expect(short).toMatch(/\d bpm.*too slow to judge efforts under 3 min/);
  });
});
