import { describe, expect, test } from 'vitest';

import { PERSONA_IDS } from '@/domain/rider';
import { LESSON_KINDS } from '@/domain/score/advice/lesson';
import { day } from '@/test/builders/ability';

import { reviewOf } from '../review/review';
import type { ReviewFacts, Week } from '../review/week';

/** Tuesday's key workout and Saturday's easy one. */
function weekFrom(days, { ride = {}, workout = {}, ...changes } = {}): Week {
  const dates = [day(days + 1), day(days + 5)];
  return {
    monday: day(days),
    isRecovery: false,
    rides: dates.map((date) => ({
      date,
      durationSec: 3600,
      tss: 60,
      tssBasis: 'power',
      feel: null,
      workoutId: date,
      lesson: null,
      didTheWork: true,
      ...ride,
    })),
    workouts: dates.map((date, index) => ({
      id: date,
      date,
      title: ['Threshold 3 × 8', 'Endurance'][index],
      isKey: index === 0,
      status: 'done',
      plannedSec: 3600,
      plannedTss: 60,
      madeUpOn: null,
      ...workout,
    })),
    timeOff: [],
    events: [],
    ...changes,
  };
}

function review(last = {}, { days = 0, ...changes }: Partial<ReviewFacts> & { days?: number } = {}) {
  return reviewOf({
    today: day(days + 7),
    personaId: 'data',
    hasPlanEnded: false,
    last: weekFrom(days, last),
    current: weekFrom(days + 7, { workout: { status: 'planned' } }),
    records: [],
    levels: [],
    ...changes,
  });
}

describe('the review', () => {
  test('leads with the most telling record, and says what is ahead', () => {
    const records = (['p5s', 'p20m'] as const).map((metric) => ({ metric, before: 266, after: 273 }));
    expect(review({}, { records })).toMatchObject({
      headline: expect.stringMatching(/: two rides, and your best 20 minutes yet\.$/),
      ahead: { workouts: 2, sec: 7200, text: 'Tuesday: Threshold 3 × 8.' },
    });
  });

  test("doesn't call a key workout done that fell short or was put off to the next week", () => {
    expect(review().headline).toContain(', and the key workout done');
    expect(review({ ride: { tss: 30 } }).headline).toContain(', but the key workout done');
    expect(review({ ride: { didTheWork: false } }).headline).toMatch(/(limit|hard week): two rides\.$/);
    expect(review({ workout: { status: 'missed', madeUpOn: day(8) } }).headline).toMatch(
      /(plan|partial week): two rides\.$/,
    );
  });

  test("holds no estimated load against a rider who kept to the plan's time", () => {
    const { headline, focus } = review();
    expect(review({ ride: { tss: 90, tssBasis: 'feel' } })).toMatchObject({ headline, focus });
  });

  test.each([
    [{ ride: { tss: 110 } }, '220 TSS against 120 planned'],
    [{ ride: { lesson: 'easy_too_hard' } }, 'Tuesday and Saturday'],
    [{ workout: { status: 'missed' } }, /Tuesday|Threshold 3 × 8/],
    [{ workout: { status: 'missed' }, timeOff: [{ kind: 'ill', from: day(1), to: day(4) }] }, 'illness'],
  ])('of %j says to work on %s', (last, words) => {
    expect(review(last).focus.text).toMatch(words);
  });

  test('of two weeks alike repeats neither its headline nor its advice', () => {
    const weeks = [
      { rides: [] },
      { workouts: [] },
      { isRecovery: true },
      { ride: { tss: 20 } },
      { ride: { tss: 200 } },
      ...LESSON_KINDS.map((lesson) => ({ ride: { lesson } })),
    ];
    for (const personaId of PERSONA_IDS) {
      for (const week of weeks) {
        const said = [0, 7]
          .map((days) => review(week, { days, personaId }))
          .flatMap(({ headline, focus }) => [headline, focus.title, focus.text]);
        expect(new Set(said).size).toBe(6);
      }
    }
  });
});
