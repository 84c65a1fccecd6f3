// An untested threshold is tested by the fifth week, and then every six to ten, in a recovery week where there is one.
import { intersection, maxBy, minBy, sumBy } from 'es-toolkit';

import { daysBetween, latestOf, type LocalDate, plusDays } from '../calendar';
import { inForce } from '../plan/changes';
import { SHORTEST_TEST_MINUTES } from '../workouts/refit';
import { type Day, type Planning, type Slot, weekOf } from './days';
import { CALM_DAYS, type Draft } from './draft';
import { hardDaysLeft, isFixedHard, isMeantHard } from './layout';
import { TAPER_DAYS } from './outline';

/** The first and last day for a test, counted from the rider's first day or from the test before. */
const DUE_DAYS = { first: [7, 34], later: [42, 70] };
/** After a missed test the next is due this much sooner: in the following recovery week, and not at once. */
const MISSED_SOONER_DAYS = 28;
/** A test that is brought forward leaves the coming week alone. */
const NOTICE_DAYS = CALM_DAYS + 1;
const FULL_TEST_MINUTES = 40;
/** Where a test can only follow the long ride, that ride gives way. */
const EVE_MINUTES = 60;
const TEST = { family: 'test', isKey: true, mayBeHard: true } as const;
const EASY = { family: 'endurance', isKey: false, mayBeHard: false } as const;

/** A higher threshold that rides have shown counts as a test. A lower one is only a guess, which a test should check. */
function lastTestedOn({ state, fixed }: Planning): LocalDate | null {
  const tests = fixed.filter((workout) => (workout.original ?? workout).recipe.family === 'test');
  const shown = inForce(state.changes, 'thresholds').filter(
    ({ cause: { source, before, after } }) => source === 'rides' && Number(after.ftpW) >= Number(before.ftpW),
  );
  // A rider who is back from a long silence needs some weeks of training first.
  const restartedOn = inForce(state.changes, 'restart').at(-1)?.cause.from ?? '';
  const dates = [
    ...tests.map(({ date, status }) =>
      status === 'missed' && date > restartedOn ? plusDays(date, -MISSED_SOONER_DAYS) : date,
    ),
    ...shown.map(({ madeOn }) => madeOn),
  ];
  return dates.length > 0 ? latestOf(...dates) : null;
}

/** In a loading week it takes a hard workout's place. In a recovery week it is the one hard day. */
function canHoldTest(planning: Planning, day: Day): boolean {
  const { slot, stage, ceiling, date, index } = day;
  const { end, goal } = planning.state.plan;
  if (!slot || slot.minutes < SHORTEST_TEST_MINUTES || ceiling !== 'none') return false;
  if (goal.kind === 'event' && daysBetween(date, end) <= TAPER_DAYS) return false;
  // The coach's intervals on the day after can give way.
  if (stage === 'recovery')
    return (
      hardDaysLeft(planning, weekOf(planning, day)) > 0 &&
      !isMeantHard(planning, planning.days[index - 1]) &&
      !isFixedHard(planning, planning.days[index + 1])
    );
  return (stage === 'loading' || stage === 'easing') && slot.mayBeHard;
}

/** A day that is rested, long enough for the full test, clear of races, and not the longest that could hold it. */
function merit(planning: Planning, week: Day[], day: Day): number {
  const { index, slot, minutes, stage } = day;
  const eve = planning.days[index - 1];
  const isTiring = (other: Day): boolean => isMeantHard(planning, other) || other.minutes >= 150;
  const rivals = stage === 'recovery' ? week : week.filter((other) => isMeantHard(planning, other));
  const isLongest = rivals.every((other) => other === day || other.minutes < minutes);
  return (
    (minutes >= FULL_TEST_MINUTES ? 100 : 0) -
    (isMeantHard(planning, planning.days[index - 2]) ? 200 : 0) -
    (planning.days.at(index + 2)?.hasEvent ? 120 : 0) -
    (planning.days.slice(index, index + 4).some(({ hasEvent }) => hasEvent) ? 80 : 0) -
    (eve.slot?.purpose === 'long_ride' ? (eve.slot.isKey ? 400 : 200) : 0) -
    (isMeantHard(planning, planning.days[index + 1]) ? 300 : 0) -
    (slot?.family === 'long_ride' ? 300 : isLongest ? 50 : 0) -
    (isTiring(eve) ? 20 : 0) +
    (index % 7)
  );
}

/** The rides on either side give way to it. */
function holdTest({ days }: Planning, day: Day, slot: Slot): void {
  const [eve, next] = [days[day.index - 1], days.at(day.index + 1)];
  day.slot = { ...slot, ...TEST };
  if (eve.slot?.family === 'long_ride') eve.slot = { ...eve.slot, ...EASY, minutes: EVE_MINUTES };
  if (next?.slot?.family === 'long_ride') next.slot.mayBeHard = false;
  if (next?.slot?.mayBeHard) next.slot = { ...next.slot, ...EASY };
}

/** The best day of the first recovery week that comes in time, or else of the last loading week. */
function dueDay(planning: Planning, open: Day[], since: LocalDate | null): Day | undefined {
  const { memory, plan, changes, availability } = planning.state;
  const [from, by] = DUE_DAYS[since ? 'later' : 'first'].map((days) =>
    plusDays(since ?? memory.firstDay, days),
  );
  const inTime = open.filter(({ date }) => date >= from && date <= by);
  const isNeeded = !since || by < plusDays(plan.end, -TAPER_DAYS);
  const bestNear = (days: Day[], day = days.at(0)): Day[] => {
    const week = day ? weekOf(planning, day) : [];
    const best = maxBy(intersection(week, days), (each) => merit(planning, week, each));
    return best ? [best] : [];
  };

  // Where group rides are most of the riding, a test would leave no recovery in a recovery week.
  const groupMinutes = sumBy(availability, ({ minutes, isGroupRide }) => (isGroupRide ? minutes : 0));
  const resting =
    groupMinutes <= planning.weekMinutes / 2 && inTime.find(({ stage }) => stage === 'recovery');
  const usual = resting || (isNeeded && inTime.findLast(({ stage }) => stage === 'loading'));
  const held = inForce(changes, 'raise_held').find(
    ({ cause, madeOn }) => cause.because === 'untested' && (!since || madeOn > plusDays(since, NOTICE_DAYS)),
  );
  const firstFrom = (first: LocalDate): Day[] => bestNear(open.filter(({ date }) => date >= first));
  const due = usual ? bestNear(inTime, usual) : isNeeded ? firstFrom(from) : [];
  const early = held ? firstFrom(plusDays(held.madeOn, NOTICE_DAYS)) : [];
  return minBy([...due, ...early], ({ index }) => index);
}

export function placeTests(planning: Planning, { seen }: Draft): void {
  const { state, days } = planning;
  if (state.thresholds.isByFeel) return;
  const suitable = days.filter((day) => canHoldTest(planning, day));
  // In the week that the rider has seen, a test keeps its day while it can, and none comes unannounced.
  const calmEnd = plusDays(state.today, CALM_DAYS);
  const announced = seen.find(
    ({ slot, date }) => slot?.startsWith('test ') && date >= state.today && date <= calmEnd,
  );
  const kept = suitable.find(({ date }) => date === announced?.date);
  const isClosed = seen.length > 0 && announced?.recipe?.family !== 'test';
  const open = isClosed ? suitable.filter(({ date }) => date > calmEnd) : suitable;

  for (let since = lastTestedOn(planning); ;) {
    const isKept = kept && (!since || kept.date > plusDays(since, NOTICE_DAYS));
    const day: Day | undefined = isKept ? kept : dueDay(planning, open, since);
    if (!day?.slot) return;
    holdTest(planning, day, day.slot);
    since = day.date;
  }
}
