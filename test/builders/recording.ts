import { cleanRide } from '@/domain/ride/clean-ride';
import type { RecordedPoint, Recording } from '@/domain/ride/recording';
import { isRefusal } from '@/domain/ride/refusal';

/** Unix seconds: the morning before the test server's clock starts. */
export const RIDE_START = Date.parse('2027-02-28T09:00:00Z') / 1000;

/** Steady riding, recorded every `everySec`, or a gap in which nothing is recorded. */
export type Spell =
  { sec: number; power?: number | null; hr?: number | null; everySec?: number } | { gapSec: number };

export function pointsOf(spells: Spell[], start = RIDE_START) {
  const points: RecordedPoint[] = [];
  let time = start;
  for (const spell of spells) {
    if ('gapSec' in spell) {
      time += spell.gapSec;
      continue;
    }
    const { sec, power = null, hr = null, everySec = 1 } = spell;
    for (let at = 0; at < sec; at += everySec) points.push({ time: time + at, power, hr });
    time += sec;
  }
  return points;
}

export function recordingOf(
  spells: Spell[],
  { start, ...changes }: Partial<Recording> & { start?: number } = {},
): Recording {
  return {
    name: null,
    device: null,
    isEbike: false,
    utcOffsetSec: null,
    points: pointsOf(spells, start),
    timerStops: [],
    timerSec: null,
    distanceM: null,
    elevationM: null,
    ...changes,
  };
}

/** Throws the reason if the recording is refused. */
export function cleaned(recording: Recording) {
  const ride = cleanRide(recording);
  if (isRefusal(ride)) throw new Error(ride.refusal);
  return ride;
}
