import { closeStaleUndos } from './change-log';
import { keepSafe, restoreEased } from './easing';
import { linkMakeUps, placeMakeUps, withdrawMakeUps } from './make-ups';
import { isRunning, type PlanState } from './plan-state';
import { followScores } from './score-rules';
import { markStatuses } from './statuses';

type Step = (state: PlanState) => PlanState;

/** Brings the plan in line with the rides and the date. A second run changes nothing. */
export function adapt(state: PlanState): PlanState {
  const coaching: Step[] = isRunning(state) ? [followScores, restoreEased, placeMakeUps, keepSafe] : [];
  const steps = [markStatuses, withdrawMakeUps, ...coaching, closeStaleUndos];
  return steps.reduce((next, step) => linkMakeUps(step(next)), state);
}
