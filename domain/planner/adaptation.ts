// Scores move the target factor: three over 90 in 14 days raise it, and three under 60 cut it. Left alone the raises
// would compound without end, so one waits while the evidence is against it, and says why.
import { clamp, sortBy, uniqBy } from 'es-toolkit';

import { EASY, HARD, VERY_HARD } from '../ability/outcome';
import { daysBetween, type LocalDate, mondayOf, plusDays } from '../calendar';
import { type Cause, type CauseOf, type Change, type HeldBecause, inForce } from '../plan/changes';
import { isHard } from '../plan/intensity';
import { LEAST_W_PRIME, lowestWPrime } from '../plan/safety';
import type { Calibration } from '../plan/workout';
import type { Thresholds } from '../rider';
import { SAME_THRESHOLD_WITHIN } from '../score/test-result';
import { calibrationOn, FACTOR_RANGE, scaledFactor } from './factor';
import { TAPER_DAYS } from './outline';
import { type MatchedRide, type PlanState, type PlanWorkout, rideOf } from './state';

const SCORE_DAYS = 14;
export const SCORES_TO_ACT = 3;
export const CUT = 0.95;
const SCORE = { low: 60, high: 90 };
/** The full raise, then the smaller ones to try where that would go too far. */
const RAISES = [1.03, 1.02, 1.01];
const FULL_DELIVERY = 0.98;
/** A test speaks for the rider until the next is overdue. */
const TEST_DAYS = 70;
const UNTESTED_CEILING = RAISES[0] ** 2;
/** Copies of one ride, from two sources, start within this of each other. */
const SAME_START_MS = 15 * 60_000;

type Held = Omit<CauseOf<'raise_held'>, 'kind'>;

export function recentRides({ rides, today }: PlanState): MatchedRide[] {
  return sortBy(
    rides.filter(({ date }) => date <= today && daysBetween(date, today) < SCORE_DAYS),
    ['startMs'],
  );
}

/** Scores are spent by time, so a ride stays spent under a new id, from another source or linked to another workout. */
function unspent(state: PlanState, counts: (score: number) => boolean): MatchedRide[] {
  return recentRides(state).filter(
    ({ score, isHistory, startMs }) =>
      score !== null &&
      counts(score) &&
      !isHistory &&
      state.memory.spentMs.every((ms) => Math.abs(ms - startMs) > SAME_START_MS),
  );
}

/** A hard workout with targets to be held to. */
export function isGraded(workout: PlanWorkout): boolean {
  return isHard(workout) && workout.family !== 'test' && workout.family !== 'group_ride';
}

/** The latest hard workout of each zone, newest first. */
function latestHard({ today }: PlanState, workouts: PlanWorkout[]): PlanWorkout[] {
  const due = workouts.filter(
    (workout) =>
      ['done', 'missed'].includes(workout.status) &&
      daysBetween(workout.date, today) < SCORE_DAYS &&
      isGraded(workout),
  );
  return uniqBy(sortBy(due, ['date']).reverse(), ({ zone }) => zone);
}

function thresholdTarget({ ftpW, thresholdHr, factor }: Calibration): number {
  return Number(ftpW ?? thresholdHr) * factor;
}

/**
 * A raise lifts every zone, so neither easy rides nor a good day at sweet spot can outvote a bad one at threshold. Any
 * later hard workout does speak for one that was missed, or was ridden at targets that have since come down.
 */
function contradictions(state: PlanState, workouts: PlanWorkout[]): Held[] {
  const target = thresholdTarget(calibrationOn(state, state.today));
  return latestHard(state, workouts).flatMap((workout, index) => {
    const isMissed = workout.status === 'missed';
    if (index > 0 && (isMissed || thresholdTarget(workout.calibration) > target)) return [];
    const { workDelivered, gaveOut, feel } = rideOf(state, workout) ?? {};
    const held = (because: HeldBecause): Held => ({ because, title: workout.title });
    if (isMissed) return held('missed');
    if ((workDelivered ?? 1) < FULL_DELIVERY || (gaveOut && !feel)) return held('fell_short');
    return (feel ?? 0) >= VERY_HARD ? held('very_hard') : [];
  });
}

function isTapering({ plan, today }: PlanState): boolean {
  const isEventNear = plan.goal.kind === 'event' && daysBetween(today, plan.end) <= TAPER_DAYS;
  return (
    isEventNear || plan.outline.some(({ monday, phase }) => monday === mondayOf(today) && phase === 'taper')
  );
}

/** A threshold that the rider has shown, as the factor that would put their targets on it. */
interface Measurement {
  date: LocalDate;
  factor: number;
}

/** A heart-rate target moves half as far as the effort behind it. */
function factorFor({ thresholds }: PlanState, thresholdRatio: number): number {
  return thresholds.ftpW === null ? 2 * thresholdRatio - 1 : thresholdRatio;
}

function measurement(state: PlanState, date: LocalDate, shown: Omit<Thresholds, 'maxHr'>): Measurement[] {
  const key = state.thresholds.ftpW === null ? 'thresholdHr' : 'ftpW';
  return shown[key] ? [{ date, factor: factorFor(state, shown[key] / Number(state.thresholds[key])) }] : [];
}

/** A test that the rider says left much to spare has not found their limit. */
function testsAmong(state: PlanState, rides: MatchedRide[]): Measurement[] {
  return rides
    .filter(({ feel }) => !feel || feel >= HARD)
    .flatMap(({ date, testedFtpW, testedHr }) =>
      measurement(state, date, { ftpW: testedFtpW, thresholdHr: testedHr }),
    );
}

/** A recent test's result, or a lower threshold that rides have led to. */
function latestLimit(state: PlanState): Measurement | undefined {
  const lowerings = inForce(state.changes, 'thresholds').flatMap(({ madeOn, cause }) => {
    const [[before], [after]] = [cause.before, cause.after].map((each) => measurement(state, madeOn, each));
    return cause.source === 'rides' && before && after && after.factor < before.factor ? after : [];
  });
  return sortBy([...testsAmong(state, state.rides), ...lowerings], ['date']).findLast(
    ({ date }) => daysBetween(date, state.today) <= TEST_DAYS,
  );
}

/** A high score says only that targets were followed. To pass a measured limit, a full workout must have had more in it. */
function hasOutgrown(state: PlanState, workouts: PlanWorkout[], limit: Measurement, factor: number): boolean {
  return latestHard(state, workouts).some((workout) => {
    const { feel, workDelivered } = rideOf(state, workout) ?? {};
    const isTelling = workout.date > limit.date && !workout.isEased && workout.calibration.factor >= factor;
    return isTelling && (feel === EASY || (workDelivered ?? 0) >= RAISES[0]);
  });
}

/** The ratio of the raise that can be given, or why none can. */
function raiseOf(state: PlanState, workouts: PlanWorkout[], factor: number): number | Held {
  const { today } = state;
  if (isTapering(state)) return { because: 'taper', title: null };

  const limit = latestLimit(state);
  const isBound = limit && !hasOutgrown(state, workouts, limit, factor);
  const ceiling = clamp(limit?.factor ?? 1, isBound ? 1 : UNTESTED_CEILING, FACTOR_RANGE.max);
  const allowed = RAISES.filter((ratio) => factor * ratio <= ceiling + 1e-4);
  if (allowed.length === 0) return { because: isBound ? 'tested' : 'untested', title: null };
  // After the ceiling, or the rider would be promised a raise for a better workout, and not get it.
  const [contradicted] = contradictions(state, workouts);
  if (contradicted) return contradicted;

  const coming = state.workouts.filter((workout) => workout.date > today && isGraded(workout));
  const canBeRidden = (ratio: number): boolean =>
    coming.every(({ steps }) => lowestWPrime(steps, factor * ratio) >= LEAST_W_PRIME);
  return allowed.find(canBeRidden) ?? { because: 'unrideable', title: null };
}

function isRaise({ cause }: Change): boolean {
  return cause.kind === 'targets' && cause.ratio > 1;
}

/** A ride brings its raise before it can be rated. This is today's raise, if a rating has since spoken against it. */
export function hastyRaise(state: PlanState, workouts: PlanWorkout[]): Change | undefined {
  const latest = inForce(state.changes, 'targets', 'thresholds').at(-1);
  const isTodaysRaise = latest?.madeOn === state.today && isRaise(latest);
  return isTodaysRaise && contradictions(state, workouts).some(({ because }) => because === 'very_hard')
    ? latest
    : undefined;
}

/**
 * Accepting a test's result ends earlier raises and cuts. A test that bears out the threshold in use may leave nothing
 * to accept, so it ends them itself, unless the targets have moved since.
 */
function isOverruledByTest(state: PlanState, factor: number): boolean {
  const test = testsAmong(
    state,
    recentRides(state).filter(({ isHistory }) => !isHistory),
  ).at(-1);
  if (!test || factor === 1) return false;
  const hasMovedSince = inForce(state.changes, 'targets', 'thresholds').some(
    (change) => change.madeOn > test.date || (change.madeOn === test.date && !isRaise(change)),
  );
  const confirmedFrom = factorFor(state, 1 - SAME_THRESHOLD_WITHIN);
  return !hasMovedSince && (factor > 1 ? test.factor < (1 + factor) / 2 : test.factor >= confirmedFrom);
}

/** What the scores call for, if anything, and the rides whose scores that spends. `workouts` have current statuses. */
export function followScores(
  state: PlanState,
  workouts: PlanWorkout[],
): { cause: Cause; spent: MatchedRide[] } | undefined {
  const before = calibrationOn(state, plusDays(state.today, 1));
  if (isOverruledByTest(state, before.factor)) {
    const { thresholds } = state;
    const cause: Cause = { kind: 'thresholds', before: thresholds, after: thresholds, source: 'test' };
    return { cause, spent: recentRides(state) };
  }

  const change = (ratio: number, rides: MatchedRide[]): Cause => ({
    kind: 'targets',
    ratio,
    before,
    scores: rides.slice(-SCORES_TO_ACT).map(({ score }) => Number(score)),
  });
  const low = unspent(state, (score) => score < SCORE.low);
  const high = unspent(state, (score) => score > SCORE.high);
  if (low.length >= SCORES_TO_ACT && scaledFactor(before.factor, CUT) < before.factor)
    return { cause: change(CUT, low), spent: [...low, ...high] };
  // On a plan's last day there is nothing left to raise.
  if (high.length < SCORES_TO_ACT || state.today === state.plan.end) return undefined;

  const raise = raiseOf(state, workouts, before.factor);
  return typeof raise === 'number'
    ? { cause: change(raise, high), spent: high }
    : { cause: { kind: 'raise_held', ...raise }, spent: [] };
}
