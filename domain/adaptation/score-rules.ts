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

const LOW_SCORE = 60;
const HIGH_SCORE = 90;
const CUT = 0.95;
/** The full raise, then the smaller ones to try where it isn't safe. */
const RAISES = [1.03, 1.02, 1.01];
const NO_RAISE_DAYS = { afterChange: 14, afterCut: 42, beforeEvent: 7 } as const;
const FULL_DELIVERY = 0.98;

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

export function cutTargets(state: PlanState, madeBy: Change['madeBy'], cause: string): PlanState {
  const spent = remember(spendScores(state), { cutOn: state.today });
  return changeFactor(spent, scaledFactor(state.memory.factor, CUT), madeBy, cause);
}

function isTapering({ season, today }: PlanState): boolean {
  const isEventNear =
    season.goal.kind === 'event' && daysBetween(today, season.end) <= NO_RAISE_DAYS.beforeEvent;
  const monday = mondayOf(today);
  return isEventNear || season.outline.some((week) => week.monday === monday && week.phase === 'taper');
}

/** Easy rides can't outvote a failed hard one. */
function vetoesRaise(ride: WindowScore): boolean {
  return ride.score < LOW_SCORE || (ride.score <= HIGH_SCORE && isDeliveredUnder(ride, FULL_DELIVERY));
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

/** The scores are spent even where no raise is safe, so that nothing but new scores can bring one later. */
function raiseTargets(state: PlanState, scores: WindowScore[]): PlanState {
  const harmOf = harmCheck(state);
  const candidates = RAISES.map((ratio) => scaledFactor(state.memory.factor, ratio));
  const factor = candidates.find((candidate) => harmOf(withFactor(state, candidate)).length === 0);
  if (factor === undefined || factor === state.memory.factor) return spendScores(state);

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
    return cutTargets(state, 'coach', `${scoresSentence(low)} Lower targets will let you finish the work.`);
  }
  const high = window.filter(({ canTrigger, score }) => canTrigger && score > HIGH_SCORE);
  return high.length >= SCORES_TO_ACT && mayRaise(state, window) ? raiseTargets(state, high) : state;
}
