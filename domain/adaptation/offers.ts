// Changes that the coach proposes and the rider decides.
import { factorStep, scaledFactor } from './factor';
import { isRunning, type Offer, type OfferKind, type PlanState, remember } from './plan-state';
import { fitnessPicture, isFarFrom } from './planning-fitness';
import { PlanRefusal } from './refusal';
import { afterCut, cutTargets } from './score-rules';
import { endOfRides, isDeliveredUnder, SCORES_TO_ACT, scoreWindow, WINDOW_DAYS } from './score-window';
import { latestTestResult } from './test-result';

const SHORT_DELIVERY = 0.96;
const TOO_FAR_OVER_TEST = 1.08;
/** With this many workouts eased, a fresh plan serves better than a trimmed one. */
const MANY_EASED = 8;

interface Proposal {
  offer: Offer;
  answer(isAccepted: boolean): PlanState;
}

function groundsForCut(state: PlanState): { factor: number; reason: string } | null {
  const { factor, declinedUntilMs } = state.memory;
  const unanswered = scoreWindow(state).filter((ride) => ride.canTrigger && ride.startMs >= declinedUntilMs);
  const test = latestTestResult(state);
  if (
    test &&
    factor > TOO_FAR_OVER_TEST * test.factor &&
    unanswered.some(({ workoutId }) => workoutId === test.workoutId)
  ) {
    return {
      factor: scaledFactor(test.factor, 1),
      reason: `Your test points to an FTP of ${test.ftpW} W, and your targets are set well above that.`,
    };
  }
  const short = unanswered.filter((ride) => isDeliveredUnder(ride, SHORT_DELIVERY));
  if (short.length < SCORES_TO_ACT) return null;
  return {
    factor: afterCut(state),
    reason: `Your efforts fell short of their targets in ${short.length} hard workouts in the last ${WINDOW_DAYS} days.`,
  };
}

function cutProposal(state: PlanState): Proposal | null {
  const grounds = groundsForCut(state);
  if (!grounds || grounds.factor === state.memory.factor) return null;
  const { factor, reason } = grounds;
  return {
    offer: { kind: 'lower_targets', title: `Lower your targets by ${factorStep(state, factor)}?`, reason },
    answer: (isAccepted) =>
      isAccepted
        ? cutTargets(state, factor, 'rider', `${reason} You agreed to lower them.`)
        : remember(state, { declinedUntilMs: endOfRides(scoreWindow(state)) }),
  };
}

function rebuildProposal(state: PlanState): Proposal | null {
  const { uneased, declinedCtl } = state.memory;
  const { fitness, importedCtl } = fitnessPicture(state);
  const ctl = importedCtl ?? fitness.ctl;
  if (importedCtl === null && uneased.length < MANY_EASED) return null;
  if (declinedCtl !== null && !isFarFrom(ctl, declinedCtl)) return null;
  const reason =
    importedCtl === null
      ? `${uneased.length} coming workouts have had to be eased. A rebuilt plan would start from where you are now.`
      : `Your rides show a usual load of ${Math.round(importedCtl)} TSS a day, where this plan assumes ${Math.round(fitness.ctl)}.`;
  return {
    offer: { kind: 'rebuild', title: 'Rebuild your plan from your real fitness?', reason },
    answer: (isAccepted) => (isAccepted ? state : remember(state, { declinedCtl: ctl })),
  };
}

function proposals(state: PlanState): Proposal[] {
  return isRunning(state) ? [cutProposal(state), rebuildProposal(state)].filter((open) => open !== null) : [];
}

export function offersFor(state: PlanState): Offer[] {
  return proposals(state).map(({ offer }) => offer);
}

/** An accepted rebuild changes nothing yet: the caller asks a coach for the new plan. */
export function answerOffer(state: PlanState, kind: OfferKind, isAccepted: boolean): PlanState {
  const proposal = proposals(state).find(({ offer }) => offer.kind === kind);
  if (!proposal) throw new PlanRefusal('not_offered', 'That offer is no longer open.');
  return proposal.answer(isAccepted);
}
