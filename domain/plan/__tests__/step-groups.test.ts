import '@/test/seed-properties';

import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { step } from '@/test/builders/scoring';

import { prescribe } from '../prescribe';
import { type LabelledPart, labelSteps, labelStructure } from '../step-groups';
import type { Part } from '../workout';

const CALIBRATION = { ftpW: 250, thresholdHr: null, maxHr: null, factor: 1.03 };
const prescribed = (structure: Part[]) =>
  prescribe({ title: '', family: 'threshold', structure }, CALIBRATION);

function outline(part: LabelledPart): string {
  if (!('times' in part)) return `${part.label} ${part.interval.sec}`;
  return `${part.times} × (${part.parts.map(outline).join(', ')})${part.rest ? ` / ${outline(part.rest)}` : ''}`;
}

test('sets of repeats read as they were written', () => {
  const set = { times: 10, parts: [step(30, 110, 120)], rest: step(15, 40, 60, 'recovery') };
  const workout = prescribed([
    step(900, 50, 70, 'warm_up'),
    { times: 3, parts: [set], rest: step(240, 40, 60, 'recovery') },
    { times: 1, parts: [step(600, 88, 94)], rest: step(300, 40, 60, 'recovery') },
    step(600, 40, 60, 'cool_down'),
  ]);

  expect(labelStructure(workout).map(outline)).toEqual([
    'Warm-up 900',
    '3 × (10 × (VO2 max 30) / Recover 15) / Recover 240',
    'Sweet spot 600',
    'Cool-down 600',
  ]);
});

test('steady riding split at the hour is one step, unless the coach has something new to say', () => {
  const hour = step(3600, 56, 75);
  const workout = prescribed([{ ...hour, cue: 'Settle in.' }, hour, { ...hour, sec: 1800, cue: 'Eat now.' }]);

  expect(labelStructure(workout).map(outline)).toEqual(['Endurance 7200', 'Endurance 1800']);
});

test("a step is named by the coach's word, else by its role, else by its target", () => {
  const workout = prescribed([
    step(60, 100, 110, 'warm_up'),
    { ...step(120, 102, 108), label: 'Over' },
    step(600, 95, 105),
    step(600, 40, 55),
  ]);

  expect(labelSteps(workout).map(({ label }) => label)).toEqual([
    'Warm-up',
    'Over',
    'Threshold',
    'Easy spin',
  ]);
});

test('any structure reads as the same work as its flat intervals', () => {
  const aStep = fc
    .tuple(fc.integer({ min: 10, max: 900 }), fc.integer({ min: 40, max: 130 }))
    .map(([sec, pct]) => step(sec, pct, pct + 10));
  const repeatOf = (part: fc.Arbitrary<Part>): fc.Arbitrary<Part> =>
    fc.oneof(
      aStep,
      fc.record({
        times: fc.integer({ min: 1, max: 3 }),
        parts: fc.array(part, { minLength: 1, maxLength: 2 }),
        rest: fc.option(aStep, { nil: undefined }),
      }),
    );
  const workOf = (part: LabelledPart): number =>
    'times' in part
      ? part.times * sumBy(part.parts, workOf) + (part.rest ? (part.times - 1) * workOf(part.rest) : 0)
      : part.interval.sec * part.interval.targetLowPct;

  fc.assert(
    fc.property(fc.array(repeatOf(repeatOf(aStep)), { minLength: 1, maxLength: 3 }), (structure) => {
      const workout = prescribed(structure);
      expect(sumBy(labelStructure(workout), workOf)).toBe(
        sumBy(workout.intervals, ({ sec, targetLowPct }) => sec * targetLowPct),
      );
    }),
  );
});
