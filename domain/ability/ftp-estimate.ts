// A rider who only follows the plan never shows their limit, so the predicted FTP would feed on our own targets and
// sink. The estimate therefore falls only as far as heart rate or a break says that it should. It moves once a week,
// and once more for today: moved after every ride, it follows real riders less well.
import { inRange, sumBy } from 'es-toolkit';

import { daysBetween, latestOf, type LocalDate, mondayOf, plusDays } from '../calendar';
import { type DatedThreshold, thresholdsOn } from '../load/thresholds';
import { EVIDENCE_DAYS, type RideEvidence } from './evidence';
import { LEAST_CHANGE } from './offer';
import { KEPT_PER_DAY, predictedPower, RIDES_FOR_ESTIMATE, showsPower } from './predicted-power';
import { wattsPerBeatOf } from './watts-per-beat';

const BREAK_DAYS = 14;
const SETTLING_DAYS = 28;
const AFTER_TEST_DAYS = 14;

export interface FtpEstimate {
  date: LocalDate;
  watts: number;
  /** What last moved it. It follows the FTP in use until something has. */
  basis: 'in_use' | 'rides' | 'test' | 'break' | 'watts_per_beat';
  movedOn: LocalDate;
  /** As they stood at that move, or when first known after it. */
  wattsPerBeat: number | null;
}

interface History {
  /** Oldest first. */
  rides: RideEvidence[];
  thresholdEntries: DatedThreshold[];
}

/** The days since `since` that lie in a break. */
function breakDays(rides: RideEvidence[], since: LocalDate, date: LocalDate): number {
  return sumBy(rides, (ride, index) => {
    const end = rides.at(index + 1)?.date ?? date;
    if (end <= since || daysBetween(ride.date, end) < BREAK_DAYS) return 0;
    return daysBetween(latestOf(ride.date, since), end);
  });
}

/**
 * Watts per beat lag by weeks. A test after illness has measured the loss already, so their catching up with it is no
 * further fall: the rides just after the test show where they really stood.
 */
function wattsPerBeatBehind(
  { basis, movedOn, wattsPerBeat }: FtpEstimate,
  rides: RideEvidence[],
): number | null {
  if (basis !== 'test' || !wattsPerBeat) return wattsPerBeat;
  const justAfter = rides.filter(({ date }) => inRange(daysBetween(movedOn, date), AFTER_TEST_DAYS));
  return Math.min(wattsPerBeat, wattsPerBeatOf(justAfter)?.(movedOn) ?? Infinity);
}

/** The estimate once the rides of `date` are in, carrying on from the last Sunday's. Null with too few rides. */
export function estimateOn(date: LocalDate, weekly: FtpEstimate[], history: History): FtpEstimate | null {
  const [oldest, lastSunday] = [plusDays(date, -EVIDENCE_DAYS), plusDays(mondayOf(date), -1)];
  const before = weekly.findLast((estimate) => estimate.date === lastSunday);
  const rides = history.rides.filter((ride) => ride.date > oldest && ride.date <= date);
  const test = rides.findLast(({ testResult }) => testResult?.kind === 'ftp');
  const predicted = predictedPower(test ? rides.filter((ride) => ride.date > test.date) : rides, date)?.ftp;
  const wattsPerBeat = wattsPerBeatOf(rides)?.(date) ?? null;
  const movedTo = (watts: number, basis: FtpEstimate['basis'], movedOn = date): FtpEstimate => ({
    date,
    watts,
    basis,
    movedOn,
    wattsPerBeat,
  });

  function guarded(held: FtpEstimate): FtpEstimate {
    if (predicted && predicted >= held.watts * (1 + LEAST_CHANGE)) return movedTo(predicted, 'rides');
    const then = wattsPerBeatBehind(held, rides);
    const byHeartRate = wattsPerBeat && then ? Math.min(1, wattsPerBeat / then) : 1;
    const byBreaks = KEPT_PER_DAY ** breakDays(rides, held.movedOn, date);
    const lowered = Math.max(predicted ?? 0, held.watts * byHeartRate * byBreaks);
    return lowered <= held.watts * (1 - LEAST_CHANGE)
      ? movedTo(lowered, byBreaks < byHeartRate ? 'break' : 'watts_per_beat')
      : { ...held, date, wattsPerBeat: held.wattsPerBeat ?? wattsPerBeat };
  }

  if (test?.testResult)
    return guarded(
      before && before.date >= test.date ? before : movedTo(test.testResult.value, 'test', test.date),
    );
  if (!predicted) return null;

  // Imported rides that followed none of our targets have nothing to be guarded against.
  const imported = rides.filter((ride) => ride.isHistory && !ride.workoutId && showsPower(ride));
  const isImporting = before
    ? imported.some((ride) => ride.date > before.date) && !rides.some(({ workoutId }) => workoutId)
    : imported.length >= RIDES_FOR_ESTIMATE;
  if (isImporting) return movedTo(predicted, 'rides');
  if (before && before.basis !== 'in_use') return guarded(before);

  const inUse = thresholdsOn(history.thresholdEntries, date).ftpW;
  if (!inUse) return movedTo(predicted, 'rides');
  return guarded(before ? { ...before, watts: inUse } : movedTo(inUse, 'in_use', rides[0].date));
}

/**
 * `kept`, carried on with the estimate for each Sunday from `from` to yesterday. A rider's first four weeks have none.
 * `history` reaches EVIDENCE_DAYS back from `from`.
 */
export function weeklyEstimates(
  { from, firstRideDate, today }: { from: LocalDate; firstRideDate: LocalDate; today: LocalDate },
  kept: FtpEstimate[],
  history: History,
): FtpEstimate[] {
  const weekly = [...kept];
  const start = latestOf(from, plusDays(firstRideDate, SETTLING_DAYS));
  for (let sunday = plusDays(mondayOf(start), 6); sunday < today; sunday = plusDays(sunday, 7)) {
    const estimate = estimateOn(sunday, weekly, history);
    if (estimate) weekly.push(estimate);
  }
  return weekly;
}
