// The calendar that the planner works on: one entry a day, in whole weeks, from four weeks ago to the plan's end.
import { groupBy, keyBy, sumBy } from 'es-toolkit';

import { datesThrough, earliestOf, latestOf, type LocalDate, mondayOf, plusDays } from '../calendar';
import { recoveryDays } from '../events/recovery';
import { afterRest, loadAfter, NO_FITNESS } from '../load/fitness';
import { CHOICE_KINDS, inForce, type OriginalWorkout, ownWorkout } from '../plan/changes';
import { type GoalTable, goalTable } from '../plan/goals';
import { LEVEL_LIMITS, type LevelLimits } from '../plan/level-limits';
import { type Persona, PERSONAS } from '../plan/personas';
import type { LoadedDay, Violation } from '../plan/safety';
import type { Phase } from '../plan/season';
import { type Calibration, isLost, type Recipe, type WorkoutFamily } from '../plan/workout';
import { type DayAvailability, RANGES, type SeasonEvent, timeOffOn } from '../rider';
import { workoutOf } from '../workouts/build';
import { idOf } from '../workouts/library';
import type { NotedWorkout } from '../workouts/notes';
import { fixedWorkouts, lookBackFrom, newWorkout } from './choices';
import { calibrationOn } from './factor';
import { morningFitness } from './fitness';
import { type DraftDay, type PlanWorkout, type Replanning, rideOf } from './state';
import { timeOffOf } from './time-off';

/** `basics` is a beginner's first fortnight, and `easing` the week before a taper. */
export type Stage = 'loading' | 'basics' | 'comeback' | 'recovery' | 'easing' | 'taper';

/** What the coach means a day for, before any figure is known. */
export interface Slot {
  family: WorkoutFamily;
  /** Its place on the week's menu, which a test or a gentler workout may fill. */
  purpose: WorkoutFamily;
  minutes: number;
  isKey: boolean;
  mayBeHard: boolean;
}

export interface Day extends LoadedDay {
  index: number;
  event: SeasonEvent | undefined;
  /** What its weekday holds in the rider's usual week. */
  usual: DayAvailability | undefined;
  /** The rider gave this very date its minutes. */
  isOneOff: boolean;
  /** Past, ridden, or the rider's own. */
  fixed: PlanWorkout[];
  /** The load of its rides, its event and its fixed workouts. */
  fixedTss: number;
  /** What the rider's facts leave for the coach. It stays once the day is past, so that its week stays as it was. */
  openMinutes: number;
  /** The same, while the day is still to be ridden. */
  freeMinutes: number;

  phase: Phase;
  stage: Stage;
  /** How many loading weeks have gone before. */
  turn: number;
  ceiling: 'none' | 'not_hard' | 'easy';
  slot: Slot | null;

  /** The coach's workout. */
  session: NotedWorkout | null;
  /** Where the session was written before. */
  drafted: DraftDay | undefined;
  /** The difficulty that the rider's level calls for. */
  asked: number | undefined;
  /** The day has begun, so only the rider changes it. */
  isLocked: boolean;
  makesUp: OriginalWorkout | undefined;
  /** The rules for which the session was eased. */
  easedFor: Violation[];
}

export interface Planning {
  state: Replanning;
  days: Day[];
  todayIndex: number;
  /** Those before the first day too. */
  fixed: PlanWorkout[];
  limits: LevelLimits;
  persona: Persona;
  goal: GoalTable;
  goalEvent: SeasonEvent | undefined;
  /** Of a usual week's six longest days. */
  weekMinutes: number;
  /** From tomorrow on. */
  calibration: Calibration;
  prescribed(recipe: Recipe, date: LocalDate): NotedWorkout;
  /** A workout keeps its id while its day and family stay, also if it goes and comes back. */
  idFor(date: LocalDate, family: WorkoutFamily): string;
}

export function setSession({ prescribed }: Planning, day: Day, recipe: Recipe | null): void {
  day.session = recipe && prescribed(recipe, day.date);
  const own = day.fixed.filter((workout) => !isLost(workout));
  day.workouts = day.session ? [...own, day.session] : own;
  day.tss = day.fixedTss + (day.session?.plannedTss ?? 0);
}

/** Runs the load of these days forward from the evening before them. */
export function project(days: Day[], [first, last]: [number, number]): void {
  for (let index = first; index <= last && index < days.length; index++) {
    const day = days[index];
    ({ ctl: day.ctl, atl: day.atl } = loadAfter(days[index - 1], day.date, day.tss));
  }
}

export const hasGroupRide = ({ fixed }: Day): boolean => fixed.some(({ family }) => family === 'group_ride');

export function weekOf({ days }: Planning, { index }: Day): Day[] {
  return days.slice(index - (index % 7), index - (index % 7) + 7);
}

function namer(state: Replanning, fixed: PlanWorkout[]): Planning['idFor'] {
  const chosen = inForce(state.changes, ...CHOICE_KINDS).map(({ cause }) => cause.original);
  const taken = new Set([...fixed, ...chosen].map(({ id }) => id));
  const storedOn = groupBy(state.workouts, ({ date }) => date);
  return (date, family) => {
    let id = storedOn[date]?.find((each) => each.family === family && !each.original)?.id;
    for (let name = `${date} ${family}`; !id || taken.has(id); name += '+') id = state.newId(name);
    return id;
  };
}

function prescriber(state: Replanning): Pick<Planning, 'calibration' | 'prescribed'> {
  const [todays, calibration] = [0, 1].map((days) => calibrationOn(state, plusDays(state.today, days)));
  const known = new Map<string, NotedWorkout>();
  return {
    calibration,
    prescribed(recipe, date) {
      const isToday = date === state.today;
      const key = `${idOf(recipe)} ${recipe.carbsG} ${isToday || recipe.written ? date : ''}`;
      let workout = known.get(key);
      if (!workout) known.set(key, (workout = workoutOf(recipe, isToday ? todays : calibration)));
      return workout;
    },
  };
}

function fixedTssOf(state: Replanning, date: LocalDate, fixed: PlanWorkout[], event?: SeasonEvent): number {
  const ridden = state.ridden.get(date)?.tss ?? 0;
  const unmeasured = fixed.filter((workout) => !isLost(workout) && !rideOf(state, workout)?.tss);
  return (
    Math.max(ridden, event && date >= state.today ? event.tss : 0) +
    sumBy(unmeasured, (each) => each.plannedTss)
  );
}

/** Works back from this morning, so that the rules can see how fast fitness has lately risen. */
function projectBack(state: Replanning, past: Day[]): void {
  const { knownFrom, ...morning } = morningFitness(state);
  let { ctl } = morning;
  for (const day of past.toReversed()) {
    Object.assign(day, { ctl, atl: morning.atl });
    if (day.date < knownFrom) continue;
    ctl = (ctl - loadAfter(NO_FITNESS, day.date, day.tss).ctl) / afterRest({ ctl: 1, atl: 1 }, 1).ctl;
  }
}

/** Lays the rider's facts out day by day. */
export function layFacts(state: Replanning): Planning {
  const { today, plan, availability, changes } = state;
  const { workouts: settled, closedDates } = fixedWorkouts(state);
  // Notes and make-ups are written into these, and the state that was given must stay as it is.
  const fixed = settled.map((workout) => ({ ...workout }));
  const { calibration, prescribed } = prescriber(state);
  const idFor = namer(state, fixed);
  const fixedOn = groupBy(fixed, ({ date }) => date);
  const eventOn = keyBy(state.events, ({ date }) => date);
  const setOn = keyBy(inForce(changes, 'day'), ({ cause }) => cause.date);
  const timeOff = timeOffOf(changes);
  const firstDate = earliestOf(today, plan.start);
  const lastDate = latestOf(today, plan.end, ...Object.keys(fixedOn));

  function groupRide(date: LocalDate, minutes: number): PlanWorkout {
    const recipe: Recipe = { family: 'group_ride', minutes };
    const placed = ownWorkout(idFor(date, recipe.family), date, recipe);
    return newWorkout(state, placed, prescribed(recipe, date));
  }

  /** A group ride that the rider gives to a date opens it again, unless they have decided about that one too. */
  function isClosed(date: LocalDate): boolean {
    if (!closedDates.has(date) || !setOn[date]?.cause.isGroupRide) return closedDates.has(date);
    const later = changes.slice(changes.indexOf(setOn[date]));
    return inForce(later, 'skip', 'move', 'swap', 'resize', 'ease', 'complete').some(
      ({ cause }) => cause.original.date === date && cause.original.purpose === null,
    );
  }

  const days = datesThrough(lookBackFrom(today), plusDays(mondayOf(lastDate), 6)).map((date, index): Day => {
    const usual = availability.find(({ weekday }) => weekday === (index + 1) % 7);
    const given = setOn[date]?.cause ?? usual;
    const minutes = given?.minutes ?? 0;
    const event: SeasonEvent | undefined = eventOn[date];
    const absence = timeOffOn(timeOff, date)?.kind ?? null;
    const own = fixedOn[date] ?? [];
    const isRidden = own.some(({ status, original }) => status === 'done' && !original);
    const isOpen =
      date >= firstDate && date <= plan.end && minutes > 0 && !absence && !event && !isClosed(date);
    const isAhead = date >= today && !isRidden;
    if (isOpen && isAhead && given.isGroupRide) own.push(groupRide(date, minutes));

    const workouts = own.filter((workout) => !isLost(workout));
    // Time that the rider took off a workout isn't the coach's to fill.
    const riders = workouts.filter(({ original, family }) => original || family === 'group_ride');
    const left =
      minutes - sumBy(riders, (each) => Math.max(each.recipe.minutes, each.original?.recipe.minutes ?? 0));
    const openMinutes = isOpen && left >= Math.min(minutes, RANGES.dayMinutes.min) ? Math.floor(left) : 0;
    const fixedTss = fixedTssOf(state, date, own, event);
    return {
      date,
      index,
      minutes,
      usual,
      isOneOff: date in setOn,
      timeOff: absence,
      event,
      hasEvent: !!event,
      isAroundEvent: false,
      isHard: state.ridden.get(date)?.isHard,
      fixed: own,
      workouts,
      fixedTss,
      tss: fixedTss,
      ctl: 0,
      atl: 0,
      openMinutes,
      freeMinutes: isAhead ? openMinutes : 0,
      phase: 'base',
      stage: 'loading',
      turn: 0,
      ceiling: 'none',
      slot: null,
      session: null,
      drafted: undefined,
      asked: undefined,
      isLocked: false,
      makesUp: undefined,
      easedFor: [],
    };
  });

  for (const { event, index } of days) {
    if (event) for (const day of days.slice(index, index + recoveryDays(event) + 1)) day.isAroundEvent = true;
  }
  const todayIndex = days.findIndex(({ date }) => date === today);
  projectBack({ ...state, workouts: settled }, days.slice(0, todayIndex));

  const goalEvent = plan.goal.kind === 'event' ? eventOn[plan.end] : undefined;
  const longestFirst = availability.map(({ minutes }) => minutes).sort((a, b) => b - a);
  return {
    state,
    days,
    todayIndex,
    fixed,
    limits: LEVEL_LIMITS[state.level],
    persona: PERSONAS[plan.personaId],
    goal: goalTable(plan.goal, goalEvent?.movingSec),
    goalEvent,
    weekMinutes: sumBy(longestFirst.slice(0, 6), (each) => each),
    calibration,
    prescribed,
    idFor,
  };
}
