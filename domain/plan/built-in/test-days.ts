// A threshold test opens every second block, on legs fresh from a recovery week, and closes a focus plan.
import { daysBetween } from '@/domain/calendar';

import type { PlanBrief } from '../coach';
import { FULL_TEST_SEC } from '../note-figures';
import { LEAST_COOL_DOWN_SEC, LEAST_WARM_UP_SEC } from '../safety/session-rules';
import type { PlanDay } from './plan-days';

const FULL_TEST_MINUTES = (LEAST_WARM_UP_SEC + FULL_TEST_SEC + LEAST_COOL_DOWN_SEC) / 60;
const LEAST_DAYS_APART = 42;
const LEAST_DAYS_BEFORE_END = 15;
const EASY_DAYS_BEFORE = 2;
const MOST_TEST_DAY_MINUTES = 120;
const MOST_MINUTES_ON_THE_EVE = 45;

/** Sorts the days that can hold a full test first. */
function byRoom(a: PlanDay, b: PlanDay): number {
  return Number(b.minutes >= FULL_TEST_MINUTES) - Number(a.minutes >= FULL_TEST_MINUTES);
}

/** Sorts first the days where a test displaces least: a day of intervals, then an easy one. */
function byDisruption(a: PlanDay, b: PlanDay): number {
  const cost = ({ role, isLongDay }: PlanDay): number =>
    Number(role !== 'intervals') + 2 * Number(isLongDay || role === 'group');
  return cost(a) - cost(b);
}

/** For each test, the days that could hold it, the best first. */
function testWindows({ goal }: PlanBrief, days: PlanDay[]): PlanDay[][] {
  const open = days.filter((day) => day.minutes > 0 && !day.isComeback);
  const loading = open.filter(
    ({ week, daysToEnd }) => !week.isRecovery && week.phase !== 'taper' && daysToEnd >= LEAST_DAYS_BEFORE_END,
  );
  const blocks = [...new Set(loading.map(({ week }) => week.block))].filter((block) => block % 2 === 1);
  const openings = blocks.map((block) =>
    loading
      .filter(({ week }) => week.block === block)
      .sort((a, b) => a.week.index - b.week.index || byRoom(a, b) || byDisruption(a, b)),
  );
  const closing = open
    .filter(({ daysToEnd }) => daysToEnd < 7)
    .reverse()
    .sort(byRoom);
  return goal.kind === 'focus' ? [...openings, closing] : openings;
}

function chooseTestDays(brief: PlanBrief, days: PlanDay[]): PlanDay[] {
  const ridden = brief.recentDays.filter(({ workouts }) => workouts.some(({ family }) => family === 'test'));
  const chosen: PlanDay[] = [];
  const isWellApart = ({ date }: PlanDay): boolean =>
    [...ridden, ...chosen].every((test) => Math.abs(daysBetween(test.date, date)) >= LEAST_DAYS_APART);
  for (const window of testWindows(brief, days)) {
    const day = window.find(isWellApart);
    if (day) chosen.push(day);
  }
  return chosen;
}

function aroundTest(day: PlanDay, test: PlanDay): PlanDay {
  const daysBefore = day.daysToEnd - test.daysToEnd;
  if (daysBefore === 0)
    return {
      ...day,
      role: 'test',
      minutes: day.isLongDay ? day.minutes : Math.min(day.minutes, MOST_TEST_DAY_MINUTES),
    };
  if (daysBefore === 1 && !day.isLongDay) {
    return { ...day, role: 'spin', minutes: Math.min(day.minutes, MOST_MINUTES_ON_THE_EVE) };
  }
  if (daysBefore >= -1 && daysBefore <= EASY_DAYS_BEFORE)
    return { ...day, role: 'easy', isBeforeHardDay: day.isBeforeHardDay || daysBefore === 1 };
  // On a day that is usually easy, the test would be one hard day too many, so it is the week's only one.
  return test.role === 'easy' && day.week === test.week ? { ...day, role: 'easy' } : day;
}

export function withTests(brief: PlanBrief, days: PlanDay[]): PlanDay[] {
  const tests = chooseTestDays(brief, days);
  return days.map((day) => tests.reduce(aroundTest, day));
}
