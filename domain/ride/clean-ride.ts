import { meanBy } from 'es-toolkit';

import { cleanPoints, isRealTime, MAX_HR, MAX_WATTS } from './clean-points';
import { cleanLabel } from './label';
import { PAUSE_GAP_SEC, secondsIn, splitAtPauses } from './pauses';
import type { RecordedPoint, RecordedSummary, Recording } from './recording';
import { isRefusal, type Refusal } from './refusal';
import { resample } from './resample';
import { elapsedSecOf, type RideSamples } from './samples';
import { settingOf } from './setting';

const MAX_RIDING_HOURS = 72;
export const MAX_RIDING_SEC = MAX_RIDING_HOURS * 3600;
const MIN_RIDING_SEC = 10;
const TOO_SHORT: Refusal = {
  refusal: `This recording lasts under ${MIN_RIDING_SEC} seconds, so it isn't a ride.`,
};
const NO_DATE: Refusal = { refusal: "This ride has no usable date: the device's clock wasn't set." };
const NO_SAMPLES: Refusal = { refusal: 'This activity has no recorded samples.' };
const TOO_LONG: Refusal = { refusal: `A ride can be at most ${MAX_RIDING_HOURS} hours long.` };
/** Metres a second, as is the rate of climbing. */
export const MAX_SPEED = 50;
const MAX_CLIMB_RATE = 3;
const MAX_CADENCE = 250;
const MAX_UTC_OFFSET_SEC = 14 * 3600;
const QUARTER_HOUR_SEC = 900;
/** A device reads its local and its UTC clock up to this far apart. */
export const CLOCK_SLIP_SEC = 120;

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
  /** Riding time: the device's timer less standing, or else the number of samples. */
  durationSec: number;
  /** 0 when unknown, as is `elevationM`. */
  distanceM: number;
  elevationM: number;
  samples: RideSamples;
  /** The device's own, for a ride that it kept no samples of. */
  averages?: Pick<RecordedSummary, 'avgPower' | 'np' | 'avgHr'>;
}

type Ridden = Pick<CleanedRide, 'durationSec' | 'avgCadence' | 'samples' | 'averages'>;

function wholeWithin(value: number | null, min: number, max: number): number | null {
  return value !== null && value >= min && value <= max ? Math.round(value) : null;
}

/** Every real offset is in quarter hours. */
function cleanUtcOffset(offsetSec: number | null): number | null {
  if (offsetSec === null) return null;
  const nearest = Math.floor(offsetSec / QUARTER_HOUR_SEC + 0.5) * QUARTER_HOUR_SEC;
  if (Math.abs(nearest - offsetSec) > CLOCK_SLIP_SEC) return null;
  return wholeWithin(nearest, -MAX_UTC_OFFSET_SEC, MAX_UTC_OFFSET_SEC);
}

/** Coasting is left out, as bike computers do. */
function pedallingCadence(points: readonly RecordedPoint[]): number | null {
  const pedalling = points.filter(({ cadence }) => cadence && cadence > 0 && cadence <= MAX_CADENCE);
  return pedalling.length > 0 ? Math.round(meanBy(pedalling, ({ cadence }) => cadence ?? 0)) : null;
}

function lengthProblem(sec: number): Refusal | null {
  if (sec > MAX_RIDING_SEC) return TOO_LONG;
  return sec >= MIN_RIDING_SEC ? null : TOO_SHORT;
}

function fromPoints({ points, timerStops, timerSec }: Recording): Ridden | Refusal {
  const riding = splitAtPauses(cleanPoints(points), timerStops);
  if (riding.runs.length === 0) return NO_DATE;
  const sampledSec = secondsIn(riding.runs);
  const problem = lengthProblem(sampledSec);
  if (problem) return problem;

  const samples = resample(riding);
  // Sparse records mark moments, so the last of them opens no further second.
  const clockSec = riding.ordinaryGapSec > PAUSE_GAP_SEC ? sampledSec - 1 : sampledSec;
  // A timer can outrun the samples, as when a file is cut off, but one far beyond them is damage.
  const longestSec = 2 * elapsedSecOf(samples.stretches) + QUARTER_HOUR_SEC + riding.standingSec;
  const timedSec = wholeWithin(timerSec, Math.ceil(sampledSec / 4), longestSec) ?? clockSec;
  // Some timers leave standing out themselves.
  const durationSec = Math.max(timedSec - riding.standingSec, Math.min(timedSec, sampledSec));
  return {
    samples,
    durationSec: durationSec > MAX_RIDING_SEC ? sampledSec : durationSec,
    avgCadence: pedallingCadence(points),
  };
}

function fromSummary({ summary }: Recording): Ridden | Refusal {
  if (!summary) return NO_SAMPLES;
  if (!isRealTime(summary.start)) return NO_DATE;
  const sec = Math.round(summary.sec);
  const avgPower = wholeWithin(summary.avgPower, 1, MAX_WATTS);
  return (
    lengthProblem(sec) ?? {
      samples: { stretches: [{ start: Math.floor(summary.start), sec }], power: null, hr: null },
      durationSec: sec,
      avgCadence: wholeWithin(summary.avgCadence, 1, MAX_CADENCE),
      averages: {
        avgPower,
        np: wholeWithin(summary.np, 1, MAX_WATTS) ?? avgPower,
        avgHr: wholeWithin(summary.avgHr, 1, MAX_HR),
      },
    }
  );
}

export function cleanRide(recording: Recording): CleanedRide | Refusal {
  const ridden = recording.points.length > 0 ? fromPoints(recording) : fromSummary(recording);
  if (isRefusal(ridden)) return ridden;

  const { stretches } = ridden.samples;
  const travelSec = Math.max(ridden.durationSec, Math.min(elapsedSecOf(stretches), MAX_RIDING_SEC));
  return {
    ...ridden,
    ...settingOf(recording),
    name: cleanLabel(recording.name),
    device: cleanLabel(recording.device),
    isEbike: recording.isEbike,
    startAt: new Date(stretches[0].start * 1000),
    endAt: new Date((stretches[0].start + elapsedSecOf(stretches)) * 1000),
    utcOffsetSec: cleanUtcOffset(recording.utcOffsetSec),
    distanceM: wholeWithin(recording.distanceM, 0, travelSec * MAX_SPEED) ?? 0,
    elevationM: wholeWithin(recording.elevationM, 0, travelSec * MAX_CLIMB_RATE) ?? 0,
  };
}
