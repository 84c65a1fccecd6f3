// The two rules by which scores move the factor, and the bounds that stop them compounding.
import { daysBetween, type LocalDate, mondayOf } from '../calendar';
import { changeFactor, FACTOR_RANGE, scaledFactor, withFactor } from './factor';
import { scheduleTest } from './ftp-test';
import { type Change, type PlanState, remember } from './plan-state';
import { harmCheck } from './safety-check';
import {
  endOfRides,
  isDeliveredUnder,
  SCORES_TO_ACT,
  scoreWindow,
  WINDOW_DAYS,
  type WindowScore,
} from './score-window';
import { latestTestResult } from './test-result';

const LOW_SCORE = 60;
const HIGH_SCORE = 90;
const CUT = 0.95;
/** The full raise, then the smaller ones to try where it isn't safe. */
const RAISES = [1.03, 1.02, 1.01];
const NO_RAISE_DAYS = { afterChange: 14, afterCut: 42, beforeEvent: 7 } as const;
const FULL_DELIVERY = 0.98;
/** What a rider may plausibly gain between two tests. */
const MOST_OVER_TEST = 1.05;

export function spendScores(state: PlanState): PlanState {
  return remember(state, {
    spentUntilMs: Math.max(state.memory.spentUntilMs, endOfRides(scoreWindow(state))),
  });
}

function scoresSentence(scores: WindowScore[]): string {
  const figures = new Intl.ListFormat('en-GB').format(
    scores.slice(-SCORES_TO_ACT).map(({ score }) => String(score)),
  );
  return `You scored ${figures} in the last ${WINDOW_DAYS} days.`;
}

export function afterCut({ memory }: PlanState): number {
  return scaledFactor(memory.factor, CUT);
}

export function cutTargets(
  state: PlanState,
  factor: number,
  madeBy: Change['madeBy'],
  cause: string,
): PlanState {
  return changeFactor(remember(spendScores(state), { cutOn: state.today }), factor, madeBy, cause);
}

function isTapering({ season, today }: PlanState): boolean {
  const isEventNear =
    season.goal.kind === 'event' && daysBetween(today, season.end) <= NO_RAISE_DAYS.beforeEvent;
  const monday = mondayOf(today);
  return isEventNear || season.outline.some((week) => week.monday === monday && week.phase === 'taper');
}

/** Easy rides can't outvote a failed hard one, and neither can the easy riding around its efforts. */
function vetoesRaise(ride: WindowScore): boolean {
  const fellShort = ride.score <= HIGH_SCORE || !ride.didTheWork;
  return ride.score < LOW_SCORE || (fellShort && isDeliveredUnder(ride, FULL_DELIVERY));
}

function mayRaise(state: PlanState, window: WindowScore[]): boolean {
  const { factorChangedOn, cutOn } = state.memory;
  const isWithin = (date: LocalDate | null, days: number): boolean =>
    date !== null && daysBetween(date, state.today) <= days;
  return (
    !isWithin(factorChangedOn, NO_RAISE_DAYS.afterChange) &&
    !isWithin(cutOn, NO_RAISE_DAYS.afterCut) &&
    !isTapering(state) &&
    !window.some(vetoesRaise)
  );
}

/** The factors that a raise could bring, highest first. */
function raisedFactors(state: PlanState): number[] {
  const { factor } = state.memory;
  const ceiling = MOST_OVER_TEST * (latestTestResult(state)?.factor ?? Infinity);
  return RAISES.map((ratio) => scaledFactor(factor, ratio)).filter(
    (raised) => raised > factor && raised <= ceiling,
  );
}

/** The scores are spent even where no raise is safe, so that nothing but new scores can bring one later. */
function raiseTargets(state: PlanState, scores: WindowScore[]): PlanState {
  const candidates = raisedFactors(state);
  if (candidates.length === 0) return state;
  const harmOf = harmCheck(state);
  const factor = candidates.find((candidate) => harmOf(withFactor(state, candidate)).length === 0);
  if (factor === undefined) return spendScores(state);

  const verdict =
    factor === candidates[0]
      ? 'You are ready for more.'
      : 'This is as much more as the coming weeks can safely take.';
  const raised = changeFactor(spendScores(state), factor, 'coach', `${scoresSentence(scores)} ${verdict}`);
  return factor === FACTOR_RANGE.max ? scheduleTest(raised) : raised;
}

export function followScores(state: PlanState): PlanState {
  const window = scoreWindow(state);
  const low = window.filter(({ canTrigger, score }) => canTrigger && score < LOW_SCORE);
  if (low.length >= SCORES_TO_ACT) {
    return cutTargets(
      state,
      afterCut(state),
      'coach',
      `${scoresSentence(low)} Lower targets will let you finish the work.`,
    );
  }
  const high = window.filter(({ canTrigger, score }) => canTrigger && score > HIGH_SCORE);
  return high.length >= SCORES_TO_ACT && mayRaise(state, window) ? raiseTargets(state, high) : state;
}
