// A zone's level is replayed from the evidence each time, so a late, rated or deleted ride comes out right.
import { clamp, mapValues, sortBy } from 'es-toolkit';

import { daysBetween, type LocalDate } from '../calendar';
import { INTERVAL_ZONES, repeatsDifficulty } from '../plan/difficulty';
import { firstDifficulty } from '../plan/level-limits';
import type { TrainingZone } from '../plan/workout';
import { CURVE_DURATIONS_SEC } from '../ride/best-power';
import type { Thresholds } from '../rider';
import type { Evidence, RideEvidence, WorkoutEvidence } from './evidence';
import { lastAllOut, outcomeOf, ownRides, setsTheNext, stepAfter } from './outcome';

const HARDEST_OF_DAYS = 42;
const IDLE = { graceDays: 21, keptPerWeek: 0.9 };
const ILLNESS = { fromDays: 4, kept: 0.8 };
/** Of the first dose. Neither idleness nor illness takes a zone lower. */
const LEAST_SHARE = 0.5;
/** Of the level. Almost any ride holds a moment in every zone, which doesn't keep that zone trained. */
const WORK_FROM_SHARE = 0.5;
/** Of the difficulty expected. A workout that the rider swaps in is seldom an exact match. */
const FULL_FROM_SHARE = 0.8;

const ONE_EFFORT = mapValues(INTERVAL_ZONES, (_, zone) =>
  CURVE_DURATIONS_SEC.map((sec) => repeatsDifficulty(zone, 1, sec)),
);

export interface ZoneAbility {
  /** Of the hardest workout completed lately, faded. */
  difficulty: number;
  /** Of the next key workout. */
  next: number;
  /** Nothing has been completed lately, so `difficulty` is only the next one's. */
  isUnproven?: true;
  /** Steps are smaller for some weeks after it. */
  allOutOn?: LocalDate;
}

interface Standing {
  /** The hardest is first, and each of the rest is the hardest since the one before. */
  completed: { date: LocalDate; difficulty: number }[];
  next: number;
  workedOn: LocalDate;
}

/**
 * The thresholds to judge a day's riding by. A lower FTP usually corrects a figure that was too high all along. One
 * that follows lost fitness doesn't, and would credit the rider with what they could do only before the loss.
 */
function judgingThresholds(date: LocalDate, { calibration, answers = [] }: Evidence): Thresholds {
  const kept = answers.reduce((share, { offer, isAccepted, date: answeredOn }) => {
    const isLoss = offer.kind === 'ftp' && (offer.cause === 'break' || offer.cause === 'watts_per_beat');
    return isLoss && isAccepted && answeredOn >= date ? (share * offer.value) / Number(offer.current) : share;
  }, 1);
  return { ...calibration, ftpW: calibration.ftpW && calibration.ftpW / kept };
}

/**
 * What the workout amounts to at today's FTP. The factor counts only where it absorbed a change of FTP: a raise or a
 * cut is meant to make workouts harder or easier. Watts that the rider didn't deliver earn nothing.
 */
function workoutDifficulty(workout: WorkoutEvidence, now: Thresholds): number {
  const { zone, difficulty, score, calibration: then } = workout;
  if (!then.ftpW || !now.ftpW || zone === 'sprint') return difficulty;
  const ftpRatio = then.ftpW / now.ftpW;
  const ridden = ftpRatio * then.factor * Math.min(1, score?.workDelivered ?? 1);
  const ratio = clamp(ridden, Math.min(ftpRatio, 1), Math.max(ftpRatio, 1));
  return difficulty * ratio ** (zone === 'endurance' ? 2 : 8);
}

/** The longest time for which the ride held the zone's power, as one effort. */
function rideDifficulty(ride: RideEvidence, zone: TrainingZone, { ftpW }: Thresholds): number {
  if (zone === 'endurance') return ride.tss;
  if (zone === 'sprint' || !ftpW) return 0;
  const watts = (ftpW * INTERVAL_ZONES[zone].referencePct) / 100;
  return ONE_EFFORT[zone][ride.bestWatts.findLastIndex((best) => best >= watts)] ?? 0;
}

export function zoneAbility(zone: TrainingZone, evidence: Evidence): ZoneAbility | undefined {
  const { today } = evidence;
  const first = firstDifficulty(evidence.level, zone);

  function reduced(standing: Standing, kept: number): Standing {
    const lower = (value: number): number => Math.max(value * kept, Math.min(value, LEAST_SHARE * first));
    const completed = standing.completed.map(({ date, difficulty }) => ({
      date,
      difficulty: lower(difficulty),
    }));
    return { ...standing, completed, next: lower(standing.next) };
  }

  function fadedTo(date: LocalDate, standing: Standing): Standing {
    const idleWeeks = Math.ceil((daysBetween(standing.workedOn, date) - IDLE.graceDays) / 7);
    return idleWeeks > 0 ? reduced(standing, IDLE.keptPerWeek ** idleWeeks) : standing;
  }

  function worked(before: Standing | undefined, date: LocalDate, difficulty: number, next: number): Standing {
    const harder = (before?.completed ?? []).filter(
      (earlier) => earlier.difficulty > difficulty && daysBetween(earlier.date, date) < HARDEST_OF_DAYS,
    );
    return { completed: difficulty > 0 ? [...harder, { date, difficulty }] : harder, next, workedOn: date };
  }

  function afterWorkout(workout: WorkoutEvidence, standing?: Standing): Standing {
    const before = standing && fadedTo(workout.date, standing);
    const expected = before?.next ?? first;
    const difficulty = workoutDifficulty(workout, judgingThresholds(workout.date, evidence));
    // Kept gentle on purpose, it can't show a first level, which would then be under the one assumed.
    const isTooGentle =
      workout.isEased && difficulty < FULL_FROM_SHARE * expected && !before?.completed.length;
    const completed = outcomeOf(workout) === 'completed' && !isTooGentle ? difficulty : 0;
    const step = stepAfter(workout, evidence.workouts);
    // A short day may have held it under what was expected. Doing it well is then no reason to expect less.
    const least = setsTheNext(workout) && step <= 1 ? 0 : expected;
    return worked(before, workout.date, completed, Math.max(least, difficulty * step));
  }

  /** A ride with no targets shows the least that the rider can do, never the most. */
  function afterRide(ride: RideEvidence, standing?: Standing): Standing | undefined {
    const before = standing && fadedTo(ride.date, standing);
    const difficulty = rideDifficulty(ride, zone, judgingThresholds(ride.date, evidence));
    const unknownFrom = zone === 'endurance' ? 0 : first;
    if (difficulty <= (before ? WORK_FROM_SHARE * hardest(before) : unknownFrom)) return standing;
    return worked(before, ride.date, difficulty, Math.max(before?.next ?? first, difficulty));
  }

  const events = [
    ...evidence.illnesses
      .filter(({ from, to }) => daysBetween(from, to) + 1 >= ILLNESS.fromDays)
      .map(({ from }) => ({
        date: from,
        apply: (standing?: Standing) => standing && reduced(standing, ILLNESS.kept),
      })),
    ...ownRides(evidence).map((ride) => ({
      date: ride.date,
      apply: (standing?: Standing) => afterRide(ride, standing),
    })),
    ...evidence.workouts
      .filter((workout) => workout.zone === zone)
      .map((workout) => ({
        date: workout.date,
        apply: (standing?: Standing) => afterWorkout(workout, standing),
      })),
  ];
  const latest = sortBy(events, ['date'])
    .filter(({ date }) => date <= today)
    .reduce<Standing | undefined>((standing, { apply }) => apply(standing), undefined);
  const standing = latest && fadedTo(today, latest);
  if (!standing) return undefined;
  return {
    difficulty: hardest(standing),
    next: standing.next,
    allOutOn: lastAllOut(zone, evidence.workouts),
    ...(standing.completed.length === 0 && { isUnproven: true }),
  };
}

function hardest({ completed, next }: Standing): number {
  return completed.at(0)?.difficulty ?? next;
}
