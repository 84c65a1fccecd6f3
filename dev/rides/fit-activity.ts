import { fromUnixTime } from 'date-fns/fromUnixTime';
import type { FitEncoderField } from 'fit-file-parser/encoder';

import type { Recording } from '@/domain/ride/recording';
import {
  choice,
  FIT_CYCLING,
  instant,
  startFitFile,
  uint8,
  uint16,
  uint32,
} from '@/server/workout-files/fit-fields';

const ACTIVITY_FILE = 4;
const MESSAGE = { session: 18, record: 20, event: 21, activity: 34 };
const E_BIKING = 21;
const TIMER = { event: 0, start: 0, stop: 4 };
const NO_VALUE = { uint8: 0xff, uint16: 0xffff, uint32: 0xffffffff };

/** A FIT activity has no field for the ride's name. */
export function encodeFitActivity(recording: Recording): Buffer<ArrayBuffer> {
  const { points, timerSec, distanceM, elevationM, utcOffsetSec } = recording;
  const start = points[0].time;
  const end = points[points.length - 1].time;
  const stops = new Set([...recording.timerStops, end]);
  const file = startFitFile({ type: ACTIVITY_FILE, serialNumber: 1, createdAt: fromUnixTime(start) });

  function write(message: number, time: number, fields: Record<string, FitEncoderField>): void {
    file.writeMessage(message, [instant(253, fromUnixTime(time)), ...Object.values(fields)]);
  }
  function writeTimer(time: number, type: number): void {
    write(MESSAGE.event, time, { event: choice(0, TIMER.event), type: choice(1, type) });
  }

  points.forEach(({ time, power, hr }, index) => {
    if (index === 0 || stops.has(points[index - 1].time)) writeTimer(time, TIMER.start);
    write(MESSAGE.record, time, {
      hr: uint8(3, hr ?? NO_VALUE.uint8),
      power: uint16(7, power ?? NO_VALUE.uint16),
    });
    if (stops.has(time)) writeTimer(time, TIMER.stop);
  });
  write(MESSAGE.session, end, {
    start: instant(2, fromUnixTime(start)),
    sport: choice(5, recording.isEbike ? E_BIKING : FIT_CYCLING),
    elapsedMs: uint32(7, (end - start + 1) * 1000),
    timerMs: uint32(8, timerSec === null ? NO_VALUE.uint32 : Math.round(timerSec * 1000)),
    distanceCm: uint32(9, distanceM === null ? NO_VALUE.uint32 : Math.round(distanceM * 100)),
    ascentM: uint16(22, Math.round(elevationM ?? NO_VALUE.uint16)),
  });
  write(MESSAGE.activity, end, {
    sessions: uint16(1, 1),
    localTime:
      utcOffsetSec === null ? uint32(5, NO_VALUE.uint32) : instant(5, fromUnixTime(end + utcOffsetSec)),
  });
  return Buffer.from(file.close());
}
