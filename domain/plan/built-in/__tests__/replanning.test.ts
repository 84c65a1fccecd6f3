import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { daysBetween, plusDays } from '@/domain/calendar';
import { sumOf } from '@/domain/numbers';
import { advanceBrief } from '@/domain/plan/advance-brief';
import type { PlanBrief } from '@/domain/plan/coach';
import { isHard, workSec } from '@/domain/plan/intensity';
import { findDraftViolations } from '@/domain/plan/safety/violations';
import type { DatedWorkout } from '@/domain/plan/workout';
import { TIME_OFF_KINDS } from '@/domain/rider';
import { buildBrief, eventOnDay, seasonDay } from '@/test/builders/plan-brief';
import { variedBriefs } from '@/test/builders/varied-briefs';

import { draftPlan } from '../built-in-coach';

const season = buildBrief({ goal: eventOnDay(118) });
const original = draftPlan(season);

function replanFrom(day: number, changes: Partial<PlanBrief> = {}) {
  return draftPlan({ ...advanceBrief(season, original.workouts, seasonDay(day - 1)), ...changes });
}

const between = (workouts: DatedWorkout[], first: number, last: number) =>
  workouts.filter(({ date }) => date >= seasonDay(first) && date <= seasonDay(last));
const tssOf = (workouts: DatedWorkout[]) => sumOf(workouts, ({ plannedTss }) => plannedTss);

const upsets = fc.record({
  pctOfSeason: fc.integer({ min: 0, max: 100 }),
  pctOfLoadRidden: fc.constantFrom(0, 60, 100, 100, 150),
  factorPct: fc.integer({ min: 80, max: 110 }),
  absences: fc.array(
    fc.record({
      kind: fc.constantFrom(...TIME_OFF_KINDS),
      inDays: fc.integer({ min: -12, max: 30 }),
      days: fc.nat(20),
    }),
    { maxLength: 3 },
  ),
  changedRider: fc.option(variedBriefs, { freq: 2 }),
});

describe('replanning from mid-season', () => {
  it.each([30, 58, 65, 108, 114])(
    'keeps the outline, the sessions and the load when nothing has changed by day %i',
    (day) => {
      const { outline, workouts } = replanFrom(day);
      const expected = between(original.workouts, day, 118);
      const hardDays = (list: DatedWorkout[]) =>
        list.filter(isHard).map(({ date, family }) => `${date} ${family}`);

      expect(outline).toEqual(original.outline);
      expect(hardDays(workouts)).toEqual(hardDays(expected));
      expect(Math.abs(tssOf(workouts) - tssOf(expected))).toBeLessThan(Math.max(25, 0.03 * tssOf(expected)));
    },
  );

  it('carries the progression on from what was ridden, and starts it again where nothing was', () => {
    const firstSweetSpotMinutes = ({ workouts }: { workouts: DatedWorkout[] }) =>
      workSec(workouts.filter(({ family }) => family === 'sweet_spot')[0].steps) / 60;

    expect(firstSweetSpotMinutes(replanFrom(63))).toBeGreaterThanOrEqual(36);
    expect(firstSweetSpotMinutes(replanFrom(63, { recentDays: [] }))).toBe(30);
  });

  it('clears five days of illness, then comes back by way of an easy, light week', () => {
    const { workouts } = replanFrom(58, {
      timeOff: [{ kind: 'ill', from: seasonDay(58), to: seasonDay(62) }],
    });
    const [firstWeek, secondWeek] = [between(workouts, 63, 69), between(workouts, 70, 76)];

    expect(between(workouts, 58, 62)).toEqual([]);
    expect(between(workouts, 63, 67).filter(isHard)).toEqual([]);
    expect(firstWeek.length).toBeGreaterThanOrEqual(2);
    expect(tssOf(firstWeek)).toBeLessThan(0.6 * tssOf(between(original.workouts, 51, 57)));
    expect(tssOf(secondWeek)).toBeGreaterThan(tssOf(firstWeek));
    expect(tssOf(secondWeek)).toBeLessThan(tssOf(between(original.workouts, 70, 76)));
  });

  it('spreads a first week back that begins on a Sunday, and lets the comeback stand for a recovery week', () => {
    const { workouts, outline } = replanFrom(7, {
      timeOff: [{ kind: 'ill', from: seasonDay(7), to: seasonDay(12) }],
    });
    const minutes = between(workouts, 13, 19).map(({ plannedSec }) => plannedSec / 60);

    expect(minutes).toHaveLength(4);
    expect(Math.max(...minutes) - Math.min(...minutes)).toBeLessThanOrEqual(10);
    expect([original.outline[3].isRecovery, outline[3].isRecovery]).toEqual([true, false]);
  });

  it('moves a test that a trip would have wiped out', () => {
    const { workouts } = replanFrom(26, {
      timeOff: [{ kind: 'away', from: seasonDay(28), to: seasonDay(34) }],
    });
    expect(between(workouts, 35, 48).map(({ family }) => family)).toContain('test');
  });

  it('stays safe after any mix of illness, travel, new training days, a new factor and off-plan riding', () => {
    fc.assert(
      fc.property(variedBriefs, upsets, (brief, upset) => {
        const daysRidden = Math.floor((daysBetween(brief.start, brief.end) * upset.pctOfSeason) / 100);
        const ridden = draftPlan(brief).workouts.map((workout) => ({
          ...workout,
          plannedTss: (workout.plannedTss * upset.pctOfLoadRidden) / 100,
        }));
        const now = advanceBrief(brief, ridden, plusDays(brief.start, daysRidden - 1));
        const { level, personaId, availability, calibration } = upset.changedRider ?? brief;
        const changed = {
          ...now,
          level,
          personaId,
          availability,
          calibration: { ...calibration, factor: upset.factorPct / 100 },
          timeOff: upset.absences.map(({ kind, inDays, days }) => ({
            kind,
            from: plusDays(now.from, inDays),
            to: plusDays(now.from, inDays + days),
          })),
        };

        expect(findDraftViolations(changed, draftPlan(changed).workouts)).toEqual([]);
      }),
      { numRuns: 80 },
    );
  });
});
