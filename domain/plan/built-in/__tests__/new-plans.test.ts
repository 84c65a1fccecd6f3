import { describe, expect, it } from 'vitest';

import { weekdayOf } from '@/domain/calendar';
import { advanceBrief } from '@/domain/plan/advance-brief';
import type { PlanBrief } from '@/domain/plan/coach';
import { isHard } from '@/domain/plan/intensity';
import { EVENT_TYPES, FOCUSES, type Goal } from '@/domain/rider';
import { buildBrief, BY_HEART_RATE, eventOnDay, seasonDay, weekOf } from '@/test/builders/plan-brief';

import { draftPlan } from '../built-in-coach';

const planFor = (rider: Partial<PlanBrief> = {}) => draftPlan(buildBrief(rider));
const inGroupOn = (...weekdays: number[]) =>
  weekOf(0, 60, 0, 60, 0, 90, 120).map((day) => ({ ...day, isGroupRide: weekdays.includes(day.weekday) }));

describe('a new plan from the built-in coach', () => {
  it('is the same every time', () => {
    expect(planFor()).toEqual(planFor());
  });

  it('runs through base, build, peak and taper, with recovery weeks, and leaves the event its day', () => {
    const { outline, workouts } = planFor({ goal: eventOnDay(90) });

    expect(outline.map(({ phase, isRecovery }) => (isRecovery ? 'rest' : phase)).join(' ')).toBe(
      'base base base rest build build build rest peak peak peak taper taper',
    );
    expect(workouts.at(-1)).toMatchObject({ date: seasonDay(89), family: 'openers' });
  });

  it('closes a 12-week focus with a full test, even on three rides of 45 minutes', () => {
    const { outline, workouts } = planFor({ level: 'beginner', availability: weekOf(0, 45, 0, 45, 0, 45) });

    expect(outline).toHaveLength(12);
    expect(workouts.at(-1)).toMatchObject({ date: seasonDay(82), title: 'Threshold test' });
  });

  it.each(['data', 'polarized'] as const)(
    'holds different key sessions for each goal with the %s coach',
    (personaId) => {
      const goals = [
        ...FOCUSES.map((focus): Goal => ({ kind: 'focus', focus })),
        ...EVENT_TYPES.map((type) => eventOnDay(90, type)),
      ];
      const keySessions = goals.map((goal) =>
        planFor({ goal, personaId })
          .workouts.filter(({ isKey, date }) => isKey && date < seasonDay(77))
          .map(({ family }) => family)
          .join(),
      );
      expect(new Set(keySessions).size).toBe(goals.length);
    },
  );

  it('gives a heart-rate rider no workout that is built on quick changes of pace', () => {
    const families = planFor({ calibration: BY_HEART_RATE, personaId: 'polarized' }).workouts.map(
      ({ family }) => family,
    );

    expect(families).toContain('vo2_long');
    expect(families.filter((family) => ['vo2_short', 'over_unders', 'anaerobic'].includes(family))).toEqual(
      [],
    );
  });

  it('starts higher for a rider whose history shows more fitness', () => {
    const firstWeekTss = (ctl: number) =>
      planFor({ fitness: { ctl, atl: ctl } })
        .workouts.filter(({ date }) => date < seasonDay(7))
        .reduce((sum, { plannedTss }) => sum + plannedTss, 0);
    expect(firstWeekTss(45)).toBeGreaterThan(1.15 * firstWeekTss(15));
  });

  it('raises the fitness of a rider who already uses most of their time', () => {
    const brief = buildBrief({
      availability: weekOf(0, 75, 75, 0, 75, 90, 180),
      fitness: { ctl: 50, atl: 50 },
    });
    expect(advanceBrief(brief, draftPlan(brief).workouts, brief.end).fitness.ctl).toBeGreaterThan(52);
  });

  it('keeps intervals out of an all-day ride', () => {
    const { workouts } = planFor({
      level: 'advanced',
      goal: eventOnDay(160),
      availability: weekOf(0, 0, 0, 0, 0, 480, 60),
    });
    const allDayRides = workouts.filter(({ plannedSec }) => plannedSec > 5 * 3600);

    expect(allDayRides.length).toBeGreaterThan(0);
    expect(allDayRides.filter(isHard)).toEqual([]);
  });

  it('names both paces in the note of a ride with brisker stretches', () => {
    const rolling = planFor().workouts.find(({ title }) => title === 'Rolling endurance');
    expect(rolling?.note).toMatch(/138–188 W.*150–200 W/);
  });

  it("makes a beginner's group ride the hard day, adds a light taste of the goal's work, and says so", () => {
    const { workouts, tradeOffs } = planFor({ level: 'beginner', availability: inGroupOn(6) });
    const firstWeek = workouts.filter(({ date }) => date < seasonDay(7));

    expect(firstWeek.filter(isHard)).toMatchObject([
      { family: 'group_ride', date: seasonDay(5), plannedSec: 5400 },
    ]);
    expect(firstWeek.map(({ family }) => family)).toContain('sweet_spot');
    expect(tradeOffs).toContainEqual(expect.stringContaining('Group riding takes up your hard days'));
  });

  it('plans one of two back-to-back group rides as an easy ride, and says so', () => {
    const { workouts, tradeOffs } = planFor({ availability: inGroupOn(6, 0) });
    const groupDays = workouts
      .filter(({ family }) => family === 'group_ride')
      .map(({ date }) => weekdayOf(date));

    expect(new Set(groupDays).size).toBe(1);
    expect(tradeOffs).toContainEqual(expect.stringContaining('group ride is planned as an easy ride'));
  });

  it('leaves a rider who is free every day a day off that can take a make-up', () => {
    const firstWeek = planFor({ availability: weekOf(...Array(7).fill(90)) }).workouts.slice(0, 6);

    expect(firstWeek.map(({ date }) => weekdayOf(date))).toEqual([1, 2, 3, 4, 6, 0]);
    expect(firstWeek.filter(isHard).map(({ date }) => weekdayOf(date))).toEqual([1, 3]);
  });

  it('tells a rider who is free all day, every day, what it held back', () => {
    expect(planFor({ level: 'beginner', availability: weekOf(...Array(7).fill(480)) }).tradeOffs).toEqual(
      expect.arrayContaining([
        'Friday is kept free, because every week needs a day off.',
        'Weeks stop at 8 hours, the most that is safe at your level.',
      ]),
    );
  });
});
