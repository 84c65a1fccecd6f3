import { meanBy } from 'es-toolkit';

import { cleanPoints } from './clean-points';
import { cleanLabel } from './label';
import type { RecordedPoint, Recording } from './recording';
import type { Refusal } from './refusal';
import { resample, splitAtPauses, stretchOf } from './resample';
import { elapsedSecOf, type RideSamples, ridingSecOf } from './samples';
import { settingOf } from './setting';

const MAX_RIDING_HOURS = 72;
export const MAX_RIDING_SEC = MAX_RIDING_HOURS * 3600;
export const TOO_LONG: Refusal = { refusal: `A ride can be at most ${MAX_RIDING_HOURS} hours long.` };
/** Metres a second, as is the rate of climbing. */
export const MAX_SPEED = 50;
const MAX_CLIMB_RATE = 3;
const MAX_CADENCE = 250;
const MAX_UTC_OFFSET_SEC = 14 * 3600;
const QUARTER_HOUR_SEC = 900;

/** A ride that is safe to store: every number is whole and within reason. */
export interface CleanedRide {
  name: string | null;
  device: string | null;
  isEbike: boolean;
  isIndoor: boolean;
  isVirtual: boolean;
  avgCadence: number | null;
  startAt: Date;
  /** The end of the last stretch. */
  endAt: Date;
  utcOffsetSec: number | null;
  /** Riding time: the device's timer, or else the number of samples. */
  durationSec: number;
  /** 0 when unknown, as is `elevationM`. */
  distanceM: number;
  elevationM: number;
  samples: RideSamples;
}

function wholeWithin(value: number | null, min: number, max: number): number | null {
  return value !== null && value >= min && value <= max ? Math.round(value) : null;
}

/** A device reads its two clocks a moment apart, and every real offset is in quarter hours. */
function cleanUtcOffset(offsetSec: number | null): number | null {
  if (offsetSec === null) return null;
  const nearest = Math.floor(offsetSec / QUARTER_HOUR_SEC + 0.5) * QUARTER_HOUR_SEC;
  return wholeWithin(nearest, -MAX_UTC_OFFSET_SEC, MAX_UTC_OFFSET_SEC);
}

/** Coasting is left out, as bike computers do. */
function pedallingCadence(points: readonly RecordedPoint[]): number | null {
  const pedalling = points.filter(({ cadence }) => cadence && cadence > 0 && cadence <= MAX_CADENCE);
  return pedalling.length > 0 ? Math.round(meanBy(pedalling, ({ cadence }) => cadence ?? 0)) : null;
}

export function cleanRide(recording: Recording): CleanedRide | Refusal {
  if (recording.points.length === 0) return { refusal: 'This activity has no recorded samples.' };
  const runs = splitAtPauses(cleanPoints(recording.points), recording.timerStops);
  if (runs.length === 0) return { refusal: "This ride has no usable date: the device's clock wasn't set." };

  const stretches = runs.map(stretchOf);
  const ridingSec = ridingSecOf(stretches);
  if (ridingSec > MAX_RIDING_SEC) return TOO_LONG;

  // A timer can outrun the samples, as when a file is cut off, but a summary far beyond them is damage.
  const longestSec = Math.min(2 * elapsedSecOf(stretches) + QUARTER_HOUR_SEC, MAX_RIDING_SEC);
  const durationSec = wholeWithin(recording.timerSec, Math.ceil(ridingSec / 4), longestSec) ?? ridingSec;
  const travelSec = Math.max(durationSec, Math.min(elapsedSecOf(stretches), MAX_RIDING_SEC));
  const samples = resample(runs);
  return {
    name: cleanLabel(recording.name),
    device: cleanLabel(recording.device),
    isEbike: recording.isEbike,
    ...settingOf(recording),
    avgCadence: pedallingCadence(recording.points),
    startAt: new Date(stretches[0].start * 1000),
    endAt: new Date((stretches[0].start + elapsedSecOf(stretches)) * 1000),
    utcOffsetSec: cleanUtcOffset(recording.utcOffsetSec),
    durationSec,
    distanceM: wholeWithin(recording.distanceM, 0, travelSec * MAX_SPEED) ?? 0,
    elevationM: wholeWithin(recording.elevationM, 0, travelSec * MAX_CLIMB_RATE) ?? 0,
    samples,
  };
}
