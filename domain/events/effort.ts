// How hard a rider can go for how long. Intensities are fractions of FTP.
import { raceIntensity } from '../load/tss';
import { estimateFtp } from '../plan/estimates';
import type { EventType, Level, Thresholds } from '../rider';

const UNRACED_SHARE = 0.9;
const SETTLING_STEPS = 8;

/** A climb is ridden at `multiple` times the event's intensity, but at no more than `most`. */
const CLIMB_EFFORTS = [
  { minutes: 2, multiple: 1.2, most: 1.3 },
  { minutes: 5, multiple: 1.2, most: 1.12 },
  { minutes: 10, multiple: 1.15, most: 1.02 },
  { minutes: 20, multiple: 1.15, most: 0.95 },
  { minutes: 40, multiple: 1.1, most: 0.9 },
];

export interface EventRider extends Thresholds {
  weightKg: number;
  level: Level;
  isByFeel?: boolean;
}

/** For timing only, where the rider has none. */
export function assumedFtp({ ftpW, level, weightKg }: EventRider): number {
  return ftpW ?? estimateFtp(level, weightKg);
}

export function eventIntensity(type: EventType, sec: number): number {
  return raceIntensity(sec) * (type === 'race' ? 1 : UNRACED_SHARE);
}

/** Reads between the table's rows, so that a climb a few seconds longer isn't ridden much easier. */
export function climbIntensity(overall: number, sec: number): number {
  const minutes = sec / 60;
  const shorter = CLIMB_EFFORTS.findLast((row) => row.minutes <= minutes) ?? CLIMB_EFFORTS[0];
  const longer = CLIMB_EFFORTS.find((row) => row.minutes > minutes) ?? shorter;
  const share = longer === shorter ? 0 : (minutes - shorter.minutes) / (longer.minutes - shorter.minutes);
  const read = (key: 'multiple' | 'most'): number => shorter[key] + share * (longer[key] - shorter[key]);
  return Math.min(overall * read('multiple'), read('most'));
}

/** The effort sets the time and the time sets the effort. `secAfter` goes once round that loop. */
export function settledSec(secAfter: (sec: number) => number): number {
  let sec = 3600;
  for (let step = 0; step < SETTLING_STEPS; step++) sec = secAfter(sec);
  return sec;
}
