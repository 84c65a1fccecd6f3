import { fromUnixTime } from 'date-fns/fromUnixTime';
import type { FitEncoderField } from 'fit-file-parser/encoder';

import type { RecordedPoint, Recording } from '../ride/recording';
import { choice, FIT_CYCLING, instant, startFitFile, uint8, uint16, uint32 } from './fields';

const ACTIVITY_FILE = 4;
const MESSAGE = { session: 18, lap: 19, record: 20, event: 21, activity: 34 };
const E_BIKING = 21;
const SUB_SPORT = { generic: 0, indoor: 6 };
const TIMER = { event: 0, start: 0, stop: 4 };
const NO_VALUE = { uint8: 0xff, uint16: 0xffff, uint32: 0xffffffff };
const RECORDS_AT_A_TIME = 300;

type Point = Pick<RecordedPoint, 'time' | 'power' | 'hr'> & { cadence?: number | null };

/** A FIT activity has no field for the ride's name. */
export interface FitActivity extends Pick<
  Recording,
  'isEbike' | 'utcOffsetSec' | 'timerStops' | 'timerSec' | 'distanceM' | 'elevationM'
> {
  points: Point[];
  isIndoor?: boolean;
  productName?: string;
  /** The index of each point that ends a lap. */
  lapEnds?: number[];
}

/** Yields every few hundred records, so that a caller with a screen to draw can take its time. */
export function* writeFitActivity(activity: FitActivity): Generator<void, Uint8Array<ArrayBuffer>> {
  const { points, timerSec, distanceM, elevationM, utcOffsetSec, productName } = activity;
  const start = points[0].time;
  const end = points[points.length - 1].time;
  const stops = new Set([...activity.timerStops, end]);
  const lapEnds = new Set(activity.lapEnds);
  const file = startFitFile({
    type: ACTIVITY_FILE,
    serialNumber: 1,
    createdAt: fromUnixTime(start),
    productName,
  });

  function write(message: number, time: number, fields: Record<string, FitEncoderField>): void {
    file.writeMessage(message, [instant(253, fromUnixTime(time)), ...Object.values(fields)]);
  }
  function writeTimer(time: number, type: number): void {
    write(MESSAGE.event, time, { event: choice(0, TIMER.event), type: choice(1, type) });
  }

  let lapStart = 0;
  for (const [index, { time, power, hr, cadence }] of points.entries()) {
    if (index === 0 || stops.has(points[index - 1].time)) writeTimer(time, TIMER.start);
    write(MESSAGE.record, time, {
      hr: uint8(3, hr ?? NO_VALUE.uint8),
      cadence: uint8(4, cadence ?? NO_VALUE.uint8),
      power: uint16(7, power ?? NO_VALUE.uint16),
    });
    if (stops.has(time)) writeTimer(time, TIMER.stop);
    if (lapEnds.has(index)) {
      write(MESSAGE.lap, time, spanFields(points[lapStart].time, time, index - lapStart + 1));
      lapStart = index + 1;
    }
    if (index % RECORDS_AT_A_TIME === 0 || time === end) yield;
  }
  write(MESSAGE.session, end, {
    ...spanFields(start, end, timerSec),
    sport: choice(5, activity.isEbike ? E_BIKING : FIT_CYCLING),
    subSport: choice(6, activity.isIndoor ? SUB_SPORT.indoor : SUB_SPORT.generic),
    distanceCm: uint32(9, distanceM === null ? NO_VALUE.uint32 : Math.round(distanceM * 100)),
    ascentM: uint16(22, Math.round(elevationM ?? NO_VALUE.uint16)),
  });
  write(MESSAGE.activity, end, {
    sessions: uint16(1, 1),
    localTime:
      utcOffsetSec === null ? uint32(5, NO_VALUE.uint32) : instant(5, fromUnixTime(end + utcOffsetSec)),
  });
  return new Uint8Array(file.close());
}

function spanFields(start: number, end: number, timerSec: number | null): Record<string, FitEncoderField> {
  return {
    start: instant(2, fromUnixTime(start)),
    elapsedMs: uint32(7, (end - start + 1) * 1000),
    timerMs: uint32(8, timerSec === null ? NO_VALUE.uint32 : Math.round(timerSec * 1000)),
  };
}
