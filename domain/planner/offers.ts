// Changes that the coach proposes and the rider decides, the most pressing first.
import { sortBy } from 'es-toolkit';

import { daysBetween, latestOf, type LocalDate, plusDays } from '../calendar';
import { type Cause, inForce, type Offer, type OfferKind } from '../plan/changes';
import { minutesText } from '../plan/warnings';
import { build } from '../workouts/build';
import { lightened } from '../workouts/refit';
import { about } from './actions';
import { CUT, isGraded, SCORES_TO_ACT } from './adaptation';
import { lastRiddenOn, wasOffLately } from './causes';
import { TIRED_SHARE } from './choices';
import { calibrationOn, FACTOR_RANGE } from './factor';
import { type PlanState, rideOf } from './state';

const SHORT_DELIVERY = 0.96;
const TIRED_DAYS = 3;
const SILENT_DAYS = 7;

/** With no `cause`, accepting it only takes the rider to where they can act. */
export interface Proposal extends Offer {
  cause?: Cause;
}

function easierDay({ workouts, memory, today }: PlanState): Proposal | undefined {
  const legs = memory.legs[today];
  const workout = workouts.find(
    ({ date, status, family }) => date === today && status === 'planned' && family !== 'recovery',
  );
  if (legs !== 'tired' && legs !== 'sore') return undefined;
  if (!workout || workout.choices.some(({ kind }) => kind === 'ease')) return undefined;
  const cause: Cause = { ...about(workout), kind: 'ease', legs };
  if (legs === 'sore') {
    const spin = `A recovery spin would replace ${workout.title}`;
    const reason = workout.isKey ? `${spin}, which moves to another day if one is safe.` : `${spin}.`;
    return { kind: 'easy_day', title: 'Make today an easy day?', reason, cause };
  }
  const easier = lightened(workout.recipe, TIRED_SHARE);
  const { title } = build(easier);
  const isSame = title === workout.title && easier.minutes === workout.recipe.minutes;
  const reason = `${workout.title} would ${title === workout.title ? `be cut to ${minutesText(easier.minutes)}` : `become ${title}`}.`;
  return isSame ? undefined : { kind: 'easier_today', title: 'Ride an easier version today?', reason, cause };
}

function recoveryWeek({ memory, changes, plan, today }: PlanState): Proposal | undefined {
  const isThisWeek = (date: LocalDate): boolean => date <= today && daysBetween(date, today) < 7;
  const tiredDates = new Set(
    [
      ...Object.keys(memory.legs).filter((date) => ['tired', 'sore'].includes(memory.legs[date])),
      ...inForce(changes, 'skip').flatMap(({ cause }) => (cause.isTired ? cause.date : [])),
    ].filter(isThisWeek),
  );
  const isLightAlready =
    plan.outline.some(
      ({ monday, isRecovery, phase }) =>
        (isRecovery || phase === 'taper') && isThisWeek(plusDays(monday, -1)),
    ) || inForce(changes, 'recovery_week').some(({ cause }) => daysBetween(cause.to, today) < 7);
  if (tiredDates.size < TIRED_DAYS || isLightAlready || isThisWeek(memory.answeredOn.recovery_week ?? '9999'))
    return undefined;
  return {
    kind: 'recovery_week',
    title: 'Take a recovery week now?',
    reason: `Your legs have been tired or sore on ${tiredDates.size} of the last 7 days.`,
    cause: { kind: 'recovery_week', from: today, to: plusDays(today, 6) },
  };
}

/** Failed workouts rarely score low enough for a cut, so this looks at the work delivered instead. */
function lowerTargets(state: PlanState): Proposal | undefined {
  const { workouts, changes, memory, today } = state;
  const lowered = inForce(changes, 'targets', 'thresholds').filter(
    ({ cause }) => cause.kind === 'thresholds' || cause.ratio < 1,
  );
  const since = latestOf(memory.answeredOn.lower_targets ?? '', ...lowered.map(({ madeOn }) => madeOn));
  const delivered = sortBy(workouts, ['date'])
    .filter((workout) => workout.date > since && workout.status === 'done' && isGraded(workout))
    .flatMap((workout) => rideOf(state, workout)?.workDelivered ?? [])
    .slice(-SCORES_TO_ACT);
  const before = calibrationOn(state, plusDays(today, 1));
  if (
    delivered.length < SCORES_TO_ACT ||
    delivered.some((share) => share >= SHORT_DELIVERY) ||
    before.factor === FACTOR_RANGE.min
  )
    return undefined;
  return {
    kind: 'lower_targets',
    title: 'Lower your targets by 5%?',
    reason:
      'Your efforts averaged below the middle of their targets in each of your last three hard workouts.',
    cause: { kind: 'targets', ratio: CUT, before, scores: [] },
  };
}

function checkIn(state: PlanState): Proposal | undefined {
  const last = lastRiddenOn(state);
  const days = daysBetween(last, state.today);
  const hasMissed = state.workouts.some(({ status, date }) => status === 'missed' && date >= last);
  const isAnswered = (state.memory.answeredOn.check_in ?? '') > last;
  if (days < SILENT_DAYS || !hasMissed || wasOffLately(state) || isAnswered) return undefined;
  const reason = `No ride has arrived for ${days} days.`;
  return { kind: 'check_in', title: 'Is everything all right?', reason };
}

/** `hoursAdvice` is set where the rider's hours can't hold their fitness. */
export function proposals(state: PlanState, hoursAdvice?: string): Proposal[] {
  const { plan, memory, today } = state;
  if (today > plan.end) return [];
  const isAnsweredSince = (kind: OfferKind, date: LocalDate): boolean =>
    (memory.answeredOn[kind] ?? '') >= date;
  const moreHours: Proposal | undefined =
    hoursAdvice && !isAnsweredSince('more_hours', plan.goalStart)
      ? { kind: 'more_hours', title: 'Can you find more time?', reason: hoursAdvice }
      : undefined;
  return [easierDay(state), recoveryWeek(state), lowerTargets(state), checkIn(state), moreHours].flatMap(
    (proposal) => (proposal && !isAnsweredSince(proposal.kind, today) ? proposal : []),
  );
}
