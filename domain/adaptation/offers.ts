// Changes that the coach proposes and the rider decides.
import { FACTOR_RANGE } from './factor';
import { isRunning, type Offer, type OfferKind, type PlanState, remember } from './plan-state';
import { fitnessPicture, isFarFrom } from './planning-fitness';
import { PlanRefusal } from './refusal';
import { cutTargets } from './score-rules';
import { endOfRides, isDeliveredUnder, SCORES_TO_ACT, scoreWindow, WINDOW_DAYS } from './score-window';

const SHORT_DELIVERY = 0.96;
/** With this many workouts eased, a fresh plan serves better than a trimmed one. */
const MANY_EASED = 8;

function cutOffer(state: PlanState): Offer | null {
  const { factor, declinedUntilMs } = state.memory;
  const short = scoreWindow(state).filter(
    (ride) => ride.canTrigger && ride.startMs >= declinedUntilMs && isDeliveredUnder(ride, SHORT_DELIVERY),
  );
  if (short.length < SCORES_TO_ACT || factor === FACTOR_RANGE.min) return null;
  return {
    kind: 'lower_targets',
    title: 'Lower your targets by 5%?',
    reason: `Your efforts fell short of their targets in ${short.length} hard workouts in the last ${WINDOW_DAYS} days.`,
  };
}

function rebuildOffer(state: PlanState): Offer | null {
  const { uneased, declinedCtl } = state.memory;
  const { fitness, importedCtl } = fitnessPicture(state);
  if (importedCtl === null && uneased.length < MANY_EASED) return null;
  if (declinedCtl !== null && !isFarFrom(importedCtl ?? fitness.ctl, declinedCtl)) return null;
  return {
    kind: 'rebuild',
    title: 'Rebuild your plan from your real fitness?',
    reason:
      importedCtl === null
        ? `${uneased.length} coming workouts have had to be eased. A rebuilt plan would start from where you are now.`
        : `Your rides show a fitness of ${Math.round(importedCtl)}, where this plan assumes ${Math.round(fitness.ctl)}.`,
  };
}

export function offersFor(state: PlanState): Offer[] {
  return isRunning(state) ? [cutOffer(state), rebuildOffer(state)].filter((offer) => offer !== null) : [];
}

/** An accepted rebuild changes nothing yet: the caller asks a coach for the new plan. */
export function answerOffer(state: PlanState, kind: OfferKind, isAccepted: boolean): PlanState {
  const offer = offersFor(state).find((open) => open.kind === kind);
  if (!offer) throw new PlanRefusal('not_offered', 'That offer is no longer open.');

  if (kind === 'lower_targets') {
    return isAccepted
      ? cutTargets(state, 'rider', `${offer.reason} You agreed to lower them.`)
      : remember(state, { declinedUntilMs: endOfRides(scoreWindow(state)) });
  }
  const { fitness, importedCtl } = fitnessPicture(state);
  return isAccepted ? state : remember(state, { declinedCtl: importedCtl ?? fitness.ctl });
}
