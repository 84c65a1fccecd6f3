// Scores move the target factor: three over 90 in 14 days raise it, and three under 60 cut it. Left alone the raises
// would compound without end, so one waits while the evidence is against it, and says why.
import { sortBy } from 'es-toolkit';

import { VERY_HARD } from '../ability/outcome';
import { daysBetween, mondayOf, plusDays } from '../calendar';
import { type Cause, type CauseOf, type Change, type HeldBecause, inForce } from '../plan/changes';
import { isHard } from '../plan/intensity';
import { LEAST_W_PRIME, lowestWPrime } from '../plan/safety';
import type { Thresholds } from '../rider';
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
const TEST = { countsForDays: 56, mostOver: 1.03 };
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

/** Easy rides can't outvote the latest hard workout. */
function contradiction(state: PlanState, workouts: PlanWorkout[]): Held | undefined {
  const latest = sortBy(workouts, ['date']).findLast(
    (workout) =>
      isGraded(workout) &&
      ['done', 'missed'].includes(workout.status) &&
      daysBetween(workout.date, state.today) < SCORE_DAYS,
  );
  if (!latest) return undefined;
  const { workDelivered, gaveOut, feel } = rideOf(state, latest) ?? {};
  const held = (because: HeldBecause): Held => ({ because, title: latest.title });
  if (latest.status === 'missed') return held('missed');
  if ((workDelivered ?? 1) < FULL_DELIVERY || (gaveOut && !feel)) return held('fell_short');
  return (feel ?? 0) >= VERY_HARD ? held('very_hard') : undefined;
}

function isTapering({ plan, today }: PlanState): boolean {
  const isEventNear = plan.goal.kind === 'event' && daysBetween(today, plan.end) <= TAPER_DAYS;
  return (
    isEventNear || plan.outline.some(({ monday, phase }) => monday === mondayOf(today) && phase === 'taper')
  );
}

/** The factor that would put targets on a recent test's result, or on a lower threshold that rides have led to. */
function measuredFactor({ rides, changes, thresholds, today }: PlanState): number | undefined {
  const byPower = thresholds.ftpW !== null;
  const valueOf = ({ ftpW, thresholdHr }: Thresholds): number => Number(byPower ? ftpW : thresholdHr);
  const tests = rides.map(({ date, testedFtpW, testedHr }) => ({
    date,
    value: byPower ? testedFtpW : testedHr,
  }));
  const lowerings = inForce(changes, 'thresholds')
    .filter(({ cause }) => cause.source === 'rides' && valueOf(cause.after) < valueOf(cause.before))
    .map(({ madeOn, cause }) => ({ date: madeOn, value: valueOf(cause.after) }));
  const latest = sortBy([...tests, ...lowerings], ['date']).findLast(
    ({ date, value }) => value && daysBetween(date, today) <= TEST.countsForDays,
  );
  if (!latest?.value) return undefined;
  const ratio = latest.value / valueOf(thresholds);
  // A heart-rate target moves half as far as the effort behind it.
  return byPower ? ratio : 2 * ratio - 1;
}

/** The ratio of the raise that can be given, or why none can. */
function raiseOf(state: PlanState, workouts: PlanWorkout[], factor: number): number | Held {
  const { today } = state;
  const contradicted = contradiction(state, workouts);
  if (isTapering(state)) return { because: 'taper', title: null };
  if (contradicted) return contradicted;

  const tested = measuredFactor(state);
  const ceiling = Math.min(FACTOR_RANGE.max, tested ? TEST.mostOver * tested : UNTESTED_CEILING);
  const allowed = RAISES.filter((ratio) => factor * ratio <= ceiling + 1e-4);
  if (allowed.length === 0) return { because: tested ? 'tested' : 'untested', title: null };

  const coming = state.workouts.filter((workout) => workout.date > today && isGraded(workout));
  const canBeRidden = (ratio: number): boolean =>
    coming.every(({ steps }) => lowestWPrime(steps, factor * ratio) >= LEAST_W_PRIME);
  return allowed.find(canBeRidden) ?? { because: 'unrideable', title: null };
}

/** A ride brings its raise before it can be rated. This is today's raise, if a rating has since spoken against it. */
export function hastyRaise(state: PlanState, workouts: PlanWorkout[]): Change | undefined {
  const latest = inForce(state.changes, 'targets', 'thresholds').at(-1);
  const isTodaysRaise =
    latest?.madeOn === state.today && latest.cause.kind === 'targets' && latest.cause.ratio > 1;
  return isTodaysRaise && contradiction(state, workouts)?.because === 'very_hard' ? latest : undefined;
}

/** What the scores call for, if anything, and the rides whose scores that spends. `workouts` have current statuses. */
export function followScores(
  state: PlanState,
  workouts: PlanWorkout[],
): { cause: Cause; spent: MatchedRide[] } | undefined {
  const before = calibrationOn(state, plusDays(state.today, 1));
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
