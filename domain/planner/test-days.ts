// An untested threshold is tested by the fifth week, and then every six to ten, in a recovery week where there is one.
import { chunk, minBy, sortBy } from 'es-toolkit';

import { daysBetween, latestOf, type LocalDate, mondayOf, plusDays } from '../calendar';
import { inForce } from '../plan/changes';
import { isIntervalFamily } from '../workouts/interval-families';
import { SHORTEST_TEST_MINUTES } from '../workouts/refit';
import type { Day, Planning } from './days';
import { hardDaysLeft, hasHardNeighbour, isMeantHard } from './layout';
import { TAPER_DAYS } from './outline';

const DAYS_APART = { fewest: 42, most: 70 };
const FIRST_TEST = { notBeforeDays: 7, byWeek: 5 };
/** A test that is brought forward leaves the coming week alone. */
const NOTICE_DAYS = 8;
const FULL_TEST_MINUTES = 40;
/** Where a test can only follow the long ride, that ride gives way. */
const EVE_MINUTES = 60;

/** An FTP that the rider accepted from their rides counts as a test. */
function lastTestedOn({ state, fixed }: Planning): LocalDate | null {
  const tests = fixed.filter((workout) => (workout.original ?? workout).recipe.family === 'test');
  const accepted = inForce(state.changes, 'thresholds').filter(({ cause }) => cause.source === 'rides');
  const dates = [...tests.map(({ date }) => date), ...accepted.map(({ madeOn }) => madeOn)];
  return dates.length > 0 ? latestOf(...dates) : null;
}

/** In a loading week it takes a hard workout's place. In a recovery week it is the one hard day. */
function canHoldTest(planning: Planning, week: Day[], day: Day): boolean {
  const { slot, stage, ceiling, date } = day;
  const { end, goal } = planning.state.plan;
  if (!slot || slot.minutes < SHORTEST_TEST_MINUTES || ceiling !== 'none') return false;
  if (goal.kind === 'event' && daysBetween(date, end) <= TAPER_DAYS) return false;
  if (stage === 'recovery') return hardDaysLeft(planning, week) > 0 && !hasHardNeighbour(planning, day);
  return (stage === 'loading' || stage === 'easing') && slot.mayBeHard;
}

/** A day that is rested, long enough for the full test, clear of races, and not the week's long ride. */
function merit(planning: Planning, week: Day[], day: Day): number {
  const { index, slot, minutes, stage } = day;
  const isTiring = (other: Day): boolean => isMeantHard(planning, other) || other.minutes >= 150;
  const isLongest =
    stage === 'recovery'
      ? week.every((other) => other === day || other.minutes < minutes)
      : !isIntervalFamily(slot?.family ?? 'long_ride');
  return (
    (minutes >= FULL_TEST_MINUTES ? 100 : 0) -
    (isMeantHard(planning, planning.days[index - 2]) ? 200 : 0) -
    (planning.days.at(index + 2)?.hasEvent ? 120 : 0) -
    (planning.days.slice(index, index + 4).some(({ hasEvent }) => hasEvent) ? 80 : 0) -
    (planning.days[index - 1].slot?.purpose === 'long_ride' ? 200 : 0) -
    (isLongest ? 50 : 0) -
    (isTiring(planning.days[index - 1]) ? 20 : 0) +
    (index % 7)
  );
}

export function placeTests(planning: Planning): void {
  const { state, days } = planning;
  if (state.thresholds.isByFeel) return;
  const { firstDay } = state.memory;
  const rankedWeeks = chunk(days, 7).map((week) => {
    const suitable = week.filter((day) => canHoldTest(planning, week, day));
    return sortBy(suitable, [(day) => -merit(planning, week, day)]);
  });
  const bestDaysFrom = (first: LocalDate): Day[] =>
    rankedWeeks.flatMap((week) => week.find(({ date }) => date >= first) ?? []);
  const heldOn = inForce(state.changes, 'raise_held')
    .filter(({ cause }) => cause.because === 'untested')
    .map(({ madeOn }) => madeOn);

  for (let last = lastTestedOn(planning); ;) {
    const since = last;
    const wanted = heldOn.find((date) => !since || date > plusDays(since, NOTICE_DAYS));
    const from = since ? plusDays(since, DAYS_APART.fewest) : plusDays(firstDay, FIRST_TEST.notBeforeDays);
    const by = since
      ? plusDays(since, DAYS_APART.most)
      : plusDays(mondayOf(firstDay), 7 * FIRST_TEST.byWeek - 1);
    const candidates = bestDaysFrom(from);
    const inTime = candidates.filter(({ date }) => date <= by);
    const isNeeded = !since || by < plusDays(state.plan.end, -TAPER_DAYS);
    const usual =
      inTime.find(({ stage }) => stage === 'recovery') ??
      (isNeeded ? (inTime.findLast(({ stage }) => stage === 'loading') ?? candidates.at(0)) : undefined);
    const early = wanted && bestDaysFrom(plusDays(wanted, NOTICE_DAYS)).at(0);
    const day = minBy(
      [usual, early].flatMap((each) => each || []),
      ({ index }) => index,
    );
    if (!day?.slot) return;
    day.slot = { ...day.slot, family: 'test', isKey: true, mayBeHard: true };
    const eve = days[day.index - 1];
    if (eve.slot?.family === 'long_ride')
      eve.slot = { ...eve.slot, family: 'endurance', minutes: EVE_MINUTES, isKey: false };
    last = day.date;
  }
}
