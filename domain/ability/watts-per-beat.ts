// Power over heart rate rises and falls with fitness on easy days too, so it can date an effort that was all out.
import { daysBetween, type LocalDate } from '../calendar';
import { bestWattsFor } from '../records/power-curve';
import type { RideEvidence } from './evidence';

const RESTING_HR = 50;
const LEAST_HR = 100;
const SMOOTHING_DAYS = 21;
const RIDES_NEEDED = 5;

export type WattsPerBeat = (date: LocalDate) => number;

interface Reading {
  day: number;
  log: number;
  weight: number;
}

export function hasWattsPerBeat({ hrAtBest10Min, bestWatts }: RideEvidence): boolean {
  return (hrAtBest10Min ?? 0) > LEAST_HR && bestWattsFor(bestWatts, 600) > 0;
}

function seenFrom(day: number, sum: Reading | undefined): Omit<Reading, 'day'> {
  if (!sum) return { log: 0, weight: 0 };
  const kept = Math.exp(-Math.abs(day - sum.day) / SMOOTHING_DAYS);
  return { log: sum.log * kept, weight: sum.weight * kept };
}

/** At each reading, the weighted sum of it and all that precede it. */
function runningSums(readings: Reading[]): Reading[] {
  const sums: Reading[] = [];
  for (const { day, log, weight } of readings) {
    const carried = seenFrom(day, sums.at(-1));
    sums.push({ day, log: log + carried.log, weight: weight + carried.weight });
  }
  return sums;
}

/** For any date, the geometric mean over `rides`, the nearer weighing more. Null with too few that have both sensors. */
export function wattsPerBeatOf(rides: RideEvidence[]): WattsPerBeat | null {
  const dayOf = (date: LocalDate): number => daysBetween(rides[0].date, date);
  const readings = rides.filter(hasWattsPerBeat).map(({ date, bestWatts, hrAtBest10Min }) => ({
    day: dayOf(date),
    log: Math.log(bestWattsFor(bestWatts, 600) / (Number(hrAtBest10Min) - RESTING_HR)),
    weight: 1,
  }));
  if (readings.length < RIDES_NEEDED) return null;

  const upTo = runningSums(readings);
  const from = runningSums(readings.toReversed()).reverse();
  return (date) => {
    const day = dayOf(date);
    const last = readings.findLastIndex((reading) => reading.day <= day);
    const [earlier, later] = [seenFrom(day, upTo[last]), seenFrom(day, from[last + 1])];
    return Math.exp((earlier.log + later.log) / (earlier.weight + later.weight));
  };
}
