// How much a stretch of days should hold. These are the coach's aims: the safety rules are checked afterwards.
import { chunk, groupBy, partition, sumBy } from 'es-toolkit';

import { daysBetween, plusDays } from '../calendar';
import { afterRest } from '../load/fitness';
import { cappedHardSec } from '../plan/intensity';
import { checkLoad } from '../plan/safety';
import type { PrescribedWorkout } from '../plan/workout';
import { type Day, hasGroupRide, type Planning, type Stage } from './days';
import { ease, type Excess, spanOf } from './ease';
import { LEAST_TAPER_SHARE, LOADING_STAGES, TAPER_DAYS } from './outline';
import { LESS_TIME, LESS_WORK, LIGHT_WEEK, REMEDIES, TAPER, TAPER_WITH_GROUP } from './remedies';

/** Loading weeks stay this far inside the limits, so that an ordinary ride's extra load changes nothing. */
const MARGIN = { rampShare: 0.9, tsb: 1.5 };
/** Of the biggest loading week's TSS. */
const RECOVERY_SHARE = 0.65;
/** Of the biggest week's time. The figures rest on a meta-analysis by Bosquet and others, 2007. */
const TIME_SHARES = { easing: 0.85, taper: 0.59 };
/** A small week leaves little fatigue to shed, and little fitness to spare. */
const SMALL_WEEK = { underMinutes: 240, taperShare: 0.74 };
/** Form on the event's morning. A rider with little fitness has little fatigue to shed. */
const EVENT_TSB = { fromCtl: 38, fit: 6, unfit: -2 };

/** A make-up that is fixed already is extra to its week. */
function totalOf(measure: (workout: PrescribedWorkout) => number): (days: Day[]) => number {
  return (days) => {
    let total = 0;
    for (const { fixed, session } of days) {
      for (const workout of fixed) if (!workout.makeUpFor) total += measure(workout);
      if (session) total += measure(session);
    }
    return total;
  };
}

const tssOf = totalOf(({ plannedTss }) => plannedTss);
const secOf = totalOf(({ plannedSec }) => plannedSec);
const hardSecOf = totalOf(cappedHardSec);

function excess(days: Day[], remedies: Excess['remedies'], minutes = 0): Excess {
  return { from: days[0].date, to: days[days.length - 1].date, remedies, minutes };
}

/** The minutes that go are easy ones, so they are at least the same share of the time. */
function overTss(days: Day[], mostTss: number, remedies: Excess['remedies']): Excess | false {
  const tss = tssOf(days);
  return tss > mostTss && excess(days, remedies, ((1 - mostTss / tss) * secOf(days)) / 60);
}

/** How much of a usual week's riding time these days are. */
function weekShare({ weekMinutes }: Planning, days: Day[]): number {
  return Math.min(
    1,
    sumBy(days, ({ usual, timeOff }) => (usual && !timeOff ? usual.minutes : 0)) / weekMinutes,
  );
}

/** The week's TSS that raises fitness from `ctl` by `rise`. */
function weekTssFor(ctl: number, rise: number): number {
  return 7 * (ctl + rise / (1 - afterRest({ ctl: 1, atl: 1 }, 7).ctl));
}

function weeksBefore({ days }: Planning, { index }: Day): Day[][] {
  return chunk(days.slice(0, index - (index % 7)), 7);
}

/** A weekly race is part of a usual week, but the easy days around a bigger event are not. */
function isEasedForEvent({ ceiling }: Day, place: number, week: Day[]): boolean {
  return ceiling === 'easy' && week[(place + 1) % 7].event?.priority !== 'C';
}

/** The most TSS of the whole loading weeks that have just ended. */
function loadingTss(planning: Planning, first: Day): number {
  const isLoading = ({ stage, date, timeOff }: Day): boolean =>
    LOADING_STAGES.includes(stage) && date >= planning.state.plan.start && !timeOff;
  const weeks = weeksBefore(planning, first).slice(-3);
  const block = weeks
    .slice(weeks.findLastIndex((week) => !week.some(isLoading)) + 1)
    .filter((week) => week.every(isLoading) && !week.some(isEasedForEvent));
  return block.length > 0 ? Math.max(...block.map(tssOf)) : weekTssFor(planning.days[first.index - 1].ctl, 0);
}

type Aim = () => Excess | false;

function stageAims(planning: Planning, stage: Stage, days: Day[], isNew: boolean): Aim[] {
  const { limits, persona } = planning;
  const share = weekShare(planning, days);
  if (stage === 'recovery') {
    const mostTss = RECOVERY_SHARE * share * loadingTss(planning, days[0]);
    return [() => overTss(days, mostTss, LIGHT_WEEK)];
  }
  if (stage === 'easing' || stage === 'taper') {
    const isSmall = stage === 'taper' && planning.weekMinutes < SMALL_WEEK.underMinutes;
    const mostSec = (isSmall ? SMALL_WEEK.taperShare : TIME_SHARES[stage]) * share * biggestSec(planning);
    const taper = days.some(hasGroupRide) ? TAPER_WITH_GROUP : TAPER;
    return [() => secOf(days) > mostSec && excess(days, stage === 'taper' ? taper : LESS_TIME)];
  }
  const rise = stage === 'comeback' ? 0 : MARGIN.rampShare * limits.ctlRisePerWeek;
  const mostTss = share * weekTssFor(planning.days[days[0].index - 1].ctl, rise);
  const isWholeWeek = share === 1 && (days[0].index % 7) + days.length <= 7;
  return [
    () => isNew && overTss(days, mostTss, LESS_TIME),
    () =>
      isWholeWeek &&
      persona.mostHardShare < 1 &&
      hardSecOf(days) > (persona.mostHardShare + 0.02) * secOf(days) &&
      excess(days, LESS_WORK),
  ];
}

function biggestSec(planning: Planning): number {
  const { days, state, weekMinutes } = planning;
  const lastFortnight = days[daysBetween(days[0].date, state.plan.end) - 2 * TAPER_DAYS];
  return Math.max(0, ...weeksBefore(planning, lastFortnight).map(secOf)) || weekMinutes * 60;
}

/** If the rider would not be fresh for the event, the taper goes deeper, and then the week before it eases. */
function freshnessAims(planning: Planning, window: Day[]): Aim[] {
  const [taper, before] = partition(window, ({ stage }) => stage === 'taper');
  if (taper.length === 0) return [];
  const eve = planning.days[taper[taper.length - 1].index - 1];
  const isTired = (): boolean =>
    eve.ctl - eve.atl < (eve.ctl >= EVENT_TSB.fromCtl ? EVENT_TSB.fit : EVENT_TSB.unfit);
  // Another event leaves more to recover from than any taper allows for.
  const followsEvent = taper.slice(0, -1).some(({ isAroundEvent }) => isAroundEvent);
  const leastSec = LEAST_TAPER_SHARE * weekShare(planning, taper) * biggestSec(planning);
  return [
    () => isTired() && secOf(taper) > leastSec && excess(taper, LESS_TIME),
    () => isTired() && before.length > 0 && excess(before, LIGHT_WEEK),
    () => isTired() && followsEvent && excess(taper, TAPER),
  ];
}

/** Sizes the workouts that have just been written. Those that the rider has seen already stay as they are. */
export function fitVolume(planning: Planning, window: Day[]): void {
  const { days, limits } = planning;
  const fresh = window.filter(({ session, drafted }) => session && !drafted);
  if (fresh.length === 0) return;
  const isNew = window.every(({ drafted, isLocked }) => !drafted || isLocked);
  const aims = Object.values(groupBy(window, ({ stage }) => (stage === 'basics' ? 'loading' : stage)))
    .flatMap((run) => stageAims(planning, run[0].stage, run, isNew))
    .concat(freshnessAims(planning, window));
  const ctlRisePerWeek = MARGIN.rampShare * limits.ctlRisePerWeek;
  const inside = { ...limits, ctlRisePerWeek, lowestTsb: limits.lowestTsb + MARGIN.tsb };

  ease(planning, window, fresh, function* () {
    for (const aim of aims) {
      const found = aim();
      if (found) yield found;
    }
    if (isNew)
      for (const { from, to, rule } of checkLoad(days, spanOf(window), inside)) {
        if (rule === 'hard_after_big_ride') yield { from, to, remedies: REMEDIES[rule] };
        if (rule === 'ramp') yield { from, to, remedies: LESS_TIME };
        // Fatigue fades within days, so the last few can do the most about it.
        if (rule === 'form') yield { from: plusDays(to, -3), to, remedies: LESS_TIME };
      }
  });
}
