// Thresholds and the stated level never change by themselves. The coach offers one change at a time.
import { maxBy } from 'es-toolkit';

import { daysBetween, type LocalDate } from '../calendar';
import type { ThresholdKind } from '../load/thresholds';
import { LEVEL_LIMITS } from '../plan/level-limits';
import { DETECTION_DAYS, impliedFtp } from '../records/detected-ftp';
import { type Level, LEVELS, RANGES } from '../rider';
import { confirms } from '../score/test-result';
import type { Evidence, WorkoutEvidence } from './evidence';
import type { FtpEstimate } from './ftp-estimate';
import {
  type AbilityOffer,
  type DetectedFtp,
  LEAST_CHANGE,
  type LevelOffer,
  type OfferAnswer,
  type ThresholdOffer,
} from './offer';
import { outcomeOf, setsTheNext, stepAfter } from './outcome';
import { estimatedThresholdHr } from './threshold-hr';

/** How long a test, a workout or an accepted offer speaks for the rider as they are. */
const RECENT_DAYS = 28;
/** How long a refusal holds, and a fall in the estimate can be named as a cause. */
const REMEMBERED_DAYS = 56;
/** Workouts at a level's cap vary in shape, down to this share of its minutes. */
const AT_CAP_SHARE = 0.9;
const WORKOUTS_AT_CAP = 3;
const MOST_BEATS_LOWERED = 7;

export interface OfferEvidence extends Evidence {
  answers: OfferAnswer[];
  /** The highest detected FTP that the rider has turned down, or 0. */
  declinedFtpW: number;
}

/** The highest FTP that a recent ride's best 20 minutes imply, if above both the rider's own and any that they declined. */
export function detectedFtp({
  today,
  rides,
  calibration,
  answers,
  declinedFtpW,
}: OfferEvidence): DetectedFtp | null {
  // Or else a rider who agreed to a lower FTP would at once be offered the one that they have lost.
  const lowered = answers.findLast(
    ({ offer, isAccepted }) => isAccepted && offer.kind === 'ftp' && offer.value < (offer.current ?? 0),
  );
  const candidates = rides
    .filter(({ date }) => daysBetween(date, today) < DETECTION_DAYS && (!lowered || date >= lowered.date))
    .map(({ id, date, bestWatts }) => ({ watts: impliedFtp(bestWatts) ?? 0, rideId: id, date }))
    .filter(({ watts }) => watts > Math.max(calibration.ftpW ?? 0, declinedFtpW));
  return maxBy(candidates, ({ watts }) => watts) ?? null;
}

export function detectedOffer({ watts, date }: DetectedFtp, current: number | null): ThresholdOffer {
  return { kind: 'ftp', value: watts, current, cause: 'best_20_minutes', date };
}

function inUse(kind: ThresholdKind, { calibration }: Pick<Evidence, 'calibration'>): number | null {
  return kind === 'ftp' ? calibration.ftpW : calibration.thresholdHr;
}

function recentIntervalWorkouts({ workouts, today }: Evidence): WorkoutEvidence[] {
  return workouts.filter(({ zone, date }) => zone !== 'endurance' && daysBetween(date, today) < RECENT_DAYS);
}

function testOffer(kind: ThresholdKind, evidence: Evidence): ThresholdOffer | null {
  const { rides, today, thresholdEntries } = evidence;
  const test = rides.findLast(({ testResult }) => testResult?.kind === kind);
  if (!test?.testResult || daysBetween(test.date, today) >= RECENT_DAYS) return null;
  if (thresholdEntries.some((entry) => entry.kind === kind && entry.effectiveDate > test.date)) return null;
  const [{ value }, current] = [test.testResult, inUse(kind, evidence)];
  // Any gain in FTP would be detected from the best 20 minutes, so it had better be offered as the test's.
  const isFtpGain = kind === 'ftp' && value > Number(current);
  if (confirms(test.testResult, current) && !isFtpGain) return null;
  return { kind, value, current, cause: 'test', date: test.date };
}

/** Two workouts that fell short at the threshold in use. */
function failures(kind: ThresholdKind, evidence: Evidence): Pick<ThresholdOffer, 'cause' | 'date'> | null {
  if (kind === 'threshold_hr' && evidence.calibration.ftpW) return null;
  const failed = recentIntervalWorkouts(evidence).filter(
    (workout) =>
      workout.score && inUse(kind, workout) === inUse(kind, evidence) && outcomeOf(workout) === 'failed',
  );
  return failed.length >= 2 ? { cause: 'failed_workouts', date: failed[failed.length - 1].date } : null;
}

function fall(
  { basis, movedOn }: FtpEstimate,
  { today, answers }: OfferEvidence,
): Pick<ThresholdOffer, 'cause' | 'date'> | null {
  const isNewlySet = answers.some(
    ({ offer, isAccepted, date }) => isAccepted && offer.kind === 'ftp' && date > movedOn,
  );
  if (basis === 'rides' || basis === 'in_use' || isNewlySet) return null;
  return daysBetween(movedOn, today) < REMEMBERED_DAYS ? { cause: basis, date: movedOn } : null;
}

/** A lower value is offered only with a cause that can be named, since easy riding alone would suggest one. */
function estimateOffer(
  kind: ThresholdKind,
  estimated: number | null | undefined,
  causeOfFall: Pick<ThresholdOffer, 'cause' | 'date'> | null,
  evidence: Evidence,
): ThresholdOffer | null {
  if (!estimated) return null;
  const offer = { kind, value: Math.round(estimated), current: inUse(kind, evidence) };
  const change = offer.current ? offer.value / offer.current - 1 : Infinity;
  if (change >= LEAST_CHANGE) return { ...offer, cause: 'rides', date: evidence.today };
  const cause = failures(kind, evidence) ?? causeOfFall;
  return change <= -LEAST_CHANGE && cause ? { ...offer, ...cause } : null;
}

/** Our own workouts seldom hold threshold for 20 minutes, so they can't give a first value, or lower one by much. */
function heartRateToOffer({ rides, calibration: { thresholdHr } }: Evidence): number | null {
  if (!thresholdHr) return estimatedThresholdHr(rides.filter(({ workoutId }) => !workoutId));
  const estimated = estimatedThresholdHr(rides);
  return estimated && Math.max(estimated, thresholdHr - MOST_BEATS_LOWERED);
}

function isAtCap({ zone, difficulty, effortSec }: WorkoutEvidence, level: Level): boolean {
  const [, most] = LEVEL_LIMITS[level].doses[zone];
  return (zone === 'sprint' ? difficulty : effortSec / 60) >= AT_CAP_SHARE * most;
}

function levelOffer(evidence: Evidence): LevelOffer | null {
  const current = evidence.level;
  const value = LEVELS.at(LEVELS.indexOf(current) + 1);
  const recent = recentIntervalWorkouts(evidence).filter(setsTheNext);
  const atCap = recent.filter((workout) => stepAfter(workout, recent) > 1 && isAtCap(workout, current));
  const hasStruggled = recent.some((workout) => stepAfter(workout, recent) < 1);
  return value && atCap.length >= WORKOUTS_AT_CAP && !hasStruggled ? { kind: 'level', value, current } : null;
}

function canBeEntered({ kind, value, current }: AbilityOffer, { calibration }: Evidence): boolean {
  if (kind === 'level') return true;
  const { min, max } = kind === 'ftp' ? RANGES.ftpW : RANGES.thresholdHr;
  const isUnderMaxHr = kind === 'ftp' || value < (calibration.maxHr ?? Infinity);
  return value !== current && value >= min && value <= max && isUnderMaxHr;
}

/** An answer holds until the figure has moved on from the one that was answered, or a test gives a new one. */
function settles(
  { offer: answered, isAccepted, date }: OfferAnswer,
  offer: AbilityOffer,
  today: LocalDate,
): boolean {
  if (answered.kind !== offer.kind || daysBetween(date, today) >= REMEMBERED_DAYS) return false;
  if (answered.kind === 'level' || offer.kind === 'level') return true;
  if (offer.cause === 'best_20_minutes') return false;
  if (offer.cause === 'test') return answered.value === offer.value && date >= offer.date;
  return !isAccepted && Math.abs(offer.value / answered.value - 1) < LEAST_CHANGE;
}

export function openOffer(evidence: OfferEvidence, estimate: FtpEstimate | null): AbilityOffer | null {
  const { today, calibration, answers } = evidence;
  const detected = detectedFtp(evidence);
  const offers: (AbilityOffer | null)[] = [
    testOffer('ftp', evidence),
    detected && detectedOffer(detected, calibration.ftpW),
    estimateOffer('ftp', estimate?.watts, estimate && fall(estimate, evidence), evidence),
    testOffer('threshold_hr', evidence),
    estimateOffer('threshold_hr', heartRateToOffer(evidence), null, evidence),
    levelOffer(evidence),
  ];
  const isOpen = (offer: AbilityOffer | null): boolean =>
    offer !== null &&
    canBeEntered(offer, evidence) &&
    !answers.some((answer) => settles(answer, offer, today));
  return offers.find(isOpen) ?? null;
}
