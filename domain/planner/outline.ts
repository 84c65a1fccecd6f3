// The season's shape: its phases, which weeks load and which recover, and the days that must stay easy.
import { chunk, maxBy } from 'es-toolkit';

import { daysBetween, type LocalDate, mondayOf, plusDays } from '../calendar';
import { recoveryDays } from '../events/recovery';
import { inForce } from '../plan/changes';
import { AFTER_ILLNESS, easyDaysAfter, illnessBefore } from '../plan/safety';
import type { OutlineWeek, Phase } from '../plan/season';
import type { Day, Planning, Stage } from './days';
import { timeOffOf } from './time-off';

export const TAPER_DAYS = 7;
/** The least of a full week's time that a taper keeps. */
export const LEAST_TAPER_SHARE = 0.46;
export const BASICS_DAYS = 14;
/** A break this long is followed by a gentle week. */
export const LONG_BREAK_DAYS = 14;
/** A break this long stands in for a recovery week. */
const RESTFUL_BREAK_DAYS = 5;
const MOST_LOADING_WEEKS = 3;
const FROM_WEEK_MINUTES = { recoveryWeeks: 180, easing: 360 };
/** Counted from the rider's first. A week too small to need recovery eases only then, for a test on fresh legs. */
const TEST_WEEKS = { first: 4, every: 9 };
const EASING_FROM_DAY_MINUTES = 120;
/** The share of the plan at which each phase ends. */
const PHASE_ENDS = { base: 0.4, build: 0.75 };
const EASY_DAYS_BEFORE = { A: 2, B: 3, C: 1 };
export const LOADING_STAGES: Stage[] = ['loading', 'basics'];

function mark(days: Day[], from: number, count: number, change: Partial<Day>): void {
  for (const day of days.slice(Math.max(0, from), Math.max(0, from + count))) Object.assign(day, change);
}

/** Later marks outrank earlier ones. */
function markDays({ state, days, weekMinutes }: Planning): void {
  const { plan, changes, memory, level } = state;
  const indexOf = (date: string): number => daysBetween(days[0].date, date);
  const end = indexOf(plan.end);

  if (level === 'beginner') mark(days, indexOf(memory.firstDay), BASICS_DAYS, { stage: 'basics' });
  for (const { kind, from, to } of timeOffOf(changes)) {
    const isLong =
      daysBetween(from, to) + 1 >= (kind === 'ill' ? AFTER_ILLNESS.lightFromDays : LONG_BREAK_DAYS);
    if (isLong) mark(days, indexOf(to) + 1, 7, { stage: 'comeback' });
  }
  const restarts = inForce(changes, 'restart').map(({ cause }) => cause);
  for (const { from } of restarts) mark(days, indexOf(from), 7, { stage: 'comeback' });
  for (const { cause } of inForce(changes, 'recovery_week'))
    mark(days, indexOf(cause.from), 7, { stage: 'recovery', ceiling: 'not_hard' });
  if (plan.goal.kind === 'focus')
    mark(days, indexOf(mondayOf(plusDays(plan.end, -3))), 10, { stage: 'recovery' });
  else {
    if (
      weekMinutes >= FROM_WEEK_MINUTES.easing ||
      state.availability.some(({ minutes }) => minutes > EASING_FROM_DAY_MINUTES)
    )
      mark(days, end - 2 * TAPER_DAYS, TAPER_DAYS, { stage: 'easing' });
    mark(days, end - TAPER_DAYS, TAPER_DAYS + 1, { stage: 'taper' });
  }

  const events = days.flatMap(({ event, index }) => (event ? { ...event, index } : []));
  for (const event of events) mark(days, event.index + 1, recoveryDays(event), { ceiling: 'not_hard' });
  for (const event of events) {
    const { index, priority } = event;
    mark(days, index - EASY_DAYS_BEFORE[priority], EASY_DAYS_BEFORE[priority], { ceiling: 'easy' });
    if (priority !== 'C') mark(days, index + 1, recoveryDays(event), { ceiling: 'easy' });
    if (priority === 'A') mark(days, index + 1, recoveryDays(event), { stage: 'recovery' });
  }
  for (const { cause } of inForce(changes, 'skip', 'ease')) {
    const isSore = cause.kind === 'skip' ? cause.isTired : cause.legs === 'sore';
    if (isSore) mark(days, indexOf(cause.date) + 1, 1, { ceiling: 'easy' });
  }
  for (const day of days) {
    const isRestarting = restarts.some(({ from, to }) => from <= day.date && day.date <= to);
    if (isRestarting && day.stage !== 'comeback' && day.ceiling === 'none') day.ceiling = 'not_hard';
    const illness = illnessBefore(days, day.index);
    if (illness && illness.dayBack <= easyDaysAfter(illness.length)) day.ceiling = 'easy';
  }
}

function isMostly(week: Day[], isSo: (day: Day) => boolean): boolean {
  return week.filter(isSo).length > week.length / 2;
}

function isTaperWeek(week: Day[]): boolean {
  const tapers = (day?: Day): boolean => day?.stage === 'taper' || day?.stage === 'easing';
  return isMostly(week, tapers) || tapers(maxBy(week.toReversed(), ({ minutes }) => minutes));
}

/** The weeks that are light for a reason of their own. A break that straddles two weeks makes one of them so. */
function lightWeeks({ state }: Planning, weeks: Day[][]): Set<Day[]> {
  const light = weeks.filter(
    (week) =>
      isTaperWeek(week) ||
      week.filter(({ timeOff }) => timeOff).length >= RESTFUL_BREAK_DAYS ||
      isMostly(
        week.filter(({ timeOff }) => !timeOff),
        ({ stage }) => !LOADING_STAGES.includes(stage),
      ),
  );
  const straddled = timeOffOf(state.changes)
    .filter(({ from, to }) => daysBetween(from, to) + 1 >= RESTFUL_BREAK_DAYS)
    .flatMap(({ from, to }) => {
      const daysOff = (week: Day[]): number => week.filter(({ date }) => from <= date && date <= to).length;
      const most = maxBy(weeks, daysOff);
      return most && daysOff(most) >= 3 ? [most] : [];
    });
  return new Set([...light, ...straddled]);
}

/** Shares the weeks before the next light one evenly among as few blocks as will do. */
function blockLength(weeks: number): number {
  const recoveryWeeks = Math.floor(weeks / (MOST_LOADING_WEEKS + 1));
  return Math.ceil((weeks - recoveryWeeks) / (recoveryWeeks + 1));
}

/** `run` loading weeks have gone before, and `weeksLeft` remain until a light one. */
function isRecoveryDue(
  { weekMinutes, state }: Planning,
  monday: LocalDate,
  run: number,
  weeksLeft: number,
): boolean {
  if (weekMinutes >= FROM_WEEK_MINUTES.recoveryWeeks) return run >= blockLength(run + weeksLeft);
  const week = daysBetween(mondayOf(state.memory.firstDay), monday) / 7;
  return (
    !state.thresholds.isByFeel && week % TEST_WEEKS.every === TEST_WEEKS.first && Math.min(run, weeksLeft) > 2
  );
}

function phaseOf({ state: { plan } }: Planning, week: Day[]): Phase {
  if (isTaperWeek(week)) return 'taper';
  const share =
    daysBetween(plan.goalStart, week[week.length - 1].date) / daysBetween(plan.goalStart, plan.end);
  if (share <= PHASE_ENDS.base) return 'base';
  return share <= PHASE_ENDS.build ? 'build' : 'peak';
}

/** Marks each day's phase, stage and ceiling, and returns the plan's weeks. Past weeks stay as they were. */
export function outlineSeason(planning: Planning): OutlineWeek[] {
  const { plan, today } = planning.state;
  markDays(planning);
  const weeks = chunk(planning.days, 7)
    .map((week) => week.filter(({ date }) => date >= plan.start && date <= plan.end))
    .filter((week) => week.length > 0);
  const light = lightWeeks(planning, weeks);
  const [startMonday, thisMonday] = [mondayOf(plan.start), mondayOf(today)];
  const outline = plan.outline.filter(({ monday }) => monday >= startMonday && monday < thisMonday);
  const firstMonday = planning.days[0].date;
  let turn = outline.filter(({ monday, isRecovery }) => monday < firstMonday && !isRecovery).length;
  let run = 0;

  for (const [place, week] of weeks.entries()) {
    const monday = mondayOf(week[0].date);
    const nextLight = weeks.findIndex((other, index) => index >= place && light.has(other));
    // Nothing that is booked for later changes the kind of a week that has begun.
    const begun = week[0].date < today && plan.outline.find((stored) => stored.monday === monday);
    const isDue = begun
      ? (begun.isDue ?? begun.isRecovery)
      : isRecoveryDue(planning, monday, run, (nextLight < 0 ? weeks.length : nextLight) - place);
    let entry = outline.find((past) => past.monday === monday);
    if (!entry) {
      const phase = phaseOf(planning, week);
      entry = { monday, phase, isRecovery: phase !== 'taper' && (light.has(week) || isDue), isDue };
      outline.push(entry);
    }
    for (const day of week) {
      day.phase = entry.phase;
      day.turn = turn;
      if (!entry.isRecovery || !LOADING_STAGES.includes(day.stage)) continue;
      if (day.stage === 'basics' && day.ceiling === 'none') day.ceiling = 'not_hard';
      day.stage = 'recovery';
    }
    // A plan that begins on a Sunday has not yet had a loading week.
    const counts = week.length > 1 || plusDays(monday, 6) !== plan.start;
    run = entry.isRecovery || light.has(week) ? 0 : run + Number(counts);
    if (!entry.isRecovery) turn++;
  }
  return outline.sort((a, b) => a.monday.localeCompare(b.monday));
}
