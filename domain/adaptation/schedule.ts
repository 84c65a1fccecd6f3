// Time off and weekly availability. Each edit replans from the first day that it touches.
import { daysBetween, earliestOf, latestOf, type LocalDate, plusDays, WEEKDAY_NAMES } from '../calendar';
import { timeOffOn } from '../plan/safety/day-rules';
import { illnesses } from '../plan/safety/illness';
import { dayName } from '../plan/safety/timeline';
import type { DayAvailability, TimeOff } from '../rider';
import { closeUndos, logChange } from './change-log';
import { type BookedTimeOff, type ChangeWords, isRunning, type PlanState, type Schedule } from './plan-state';
import { applyEdit, plannedFrom } from './plan-workouts';
import { PlanRefusal } from './refusal';
import { replan } from './replan';
import { markStatuses } from './statuses';
import { loadLine, spanName } from './wording';

const LONGEST_TIME_OFF_DAYS = 365;

export function withSchedule(state: PlanState, schedule: Partial<Schedule>, from: LocalDate): PlanState {
  const next = markStatuses({ ...closeUndos(state, ({ kind }) => kind === 'schedule'), ...schedule });
  const isNewlyOff = (date: LocalDate): boolean =>
    !timeOffOn(state.timeOff, date) && !!timeOffOn(next.timeOff, date);
  const cleared = plannedFrom(next, from).filter(({ date }) => isNewlyOff(date));
  return replan(applyEdit(next, { before: cleared, after: [] }), from);
}

function logged(state: PlanState, next: PlanState, from: LocalDate, words: ChangeWords): PlanState {
  const before = { availability: state.availability, timeOff: state.timeOff };
  return isRunning(state) ? logChange(next, 'rider', words, { kind: 'schedule', from, before }) : next;
}

/** Compares the days off and the week after them. */
function loadAround(
  state: PlanState,
  next: PlanState,
  timeOff: TimeOff,
): Pick<ChangeWords, 'before' | 'after'> {
  const from = latestOf(timeOff.from, state.today);
  const to = plusDays(latestOf(timeOff.to, state.today), 7);
  return { before: loadLine(state, from, to), after: loadLine(next, from, to) };
}

function careAfter(timeOff: TimeOff): string {
  const [illness] = illnesses([timeOff]);
  if (!illness)
    return 'Those days are clear, and the plan picks up from the fitness you will have when you are back.';
  const lighter = illness.lightThrough ? ' Your first week back is lighter.' : '';
  return `Rest comes first: nothing is made up, and no day is hard until after ${dayName(illness.easyThrough)}.${lighter}`;
}

/** Time off of the same kind that it touches merges into it, so booking the same days twice changes nothing. */
export function addTimeOff(
  state: PlanState,
  { kind, from, to }: TimeOff,
): { state: PlanState; entry: BookedTimeOff } {
  if (
    daysBetween(from, to) >= LONGEST_TIME_OFF_DAYS ||
    daysBetween(from, state.today) > LONGEST_TIME_OFF_DAYS
  ) {
    throw new PlanRefusal(
      'invalid_input',
      `Time off can last at most ${LONGEST_TIME_OFF_DAYS} days, and begin at most that long ago.`,
    );
  }
  const touching = state.timeOff.filter(
    (other) => other.kind === kind && other.from <= plusDays(to, 1) && other.to >= plusDays(from, -1),
  );
  const covering = touching.find((other) => other.from <= from && other.to >= to);
  if (covering) return { state, entry: covering };

  const dates = [from, to, ...touching.flatMap((other) => [other.from, other.to])];
  const entry = {
    id: touching.at(0)?.id ?? state.newId(),
    kind,
    from: earliestOf(...dates),
    to: latestOf(...dates),
  };
  const next = withSchedule(
    state,
    { timeOff: [...state.timeOff.filter((other) => !touching.includes(other)), entry] },
    from,
  );
  const title = `${kind === 'ill' ? 'Unwell' : 'Away'} ${spanName(entry.from, entry.to)}`;
  return {
    state: logged(state, next, from, { title, cause: careAfter(entry), ...loadAround(state, next, entry) }),
    entry,
  };
}

/** Makes today the first day back, or cancels time off that hasn't begun. */
export function endTimeOff(state: PlanState, entry: BookedTimeOff): PlanState {
  const { today } = state;
  if (entry.to < today) return state;
  const taken = entry.from < today ? [{ ...entry, to: plusDays(today, -1) }] : [];
  const next = withSchedule(
    state,
    { timeOff: [...state.timeOff.filter(({ id }) => id !== entry.id), ...taken] },
    entry.from,
  );
  return logged(state, next, entry.from, {
    title: taken.length > 0 ? 'Back to training early' : 'Time off cancelled',
    cause: `You are no longer ${entry.kind} ${spanName(latestOf(entry.from, today), entry.to)}, so those days are planned again.`,
    ...loadAround(state, next, entry),
  });
}

function weekLine(availability: DayAvailability[]): string {
  return [...availability]
    .sort((a, b) => (a.weekday || 7) - (b.weekday || 7))
    .map(
      ({ weekday, minutes, isGroupRide }) =>
        `${WEEKDAY_NAMES[weekday].slice(0, 3)} ${minutes} min${isGroupRide ? ' (group ride)' : ''}`,
    )
    .join(', ');
}

export function changeAvailability(state: PlanState, availability: DayAvailability[]): PlanState {
  const [before, after] = [weekLine(state.availability), weekLine(availability)];
  if (before === after) return state;
  return logged(state, withSchedule(state, { availability }, state.today), state.today, {
    title: 'Plan refitted to your week',
    cause: 'You changed your training days. Past workouts and your progress are kept.',
    before,
    after,
  });
}
