import type { ParsedFit } from 'fit-file-parser';

import type { TrackPoint } from './track';

/** Unix seconds. Both are the time of the stop when no restart was recorded. */
interface TimerPause {
  from: number;
  to: number;
}

/** A file declares the type of each of its fields, so a damaged one can put anything anywhere. */
export function numberIn(field: unknown): number | null {
  return typeof field === 'number' && Number.isFinite(field) ? field : null;
}

/** Unix seconds, or NaN when the field holds no time. */
export function secondsAt(field: unknown): number {
  return field instanceof Date ? field.getTime() / 1000 : NaN;
}

export function timerPauses({ events = [] }: ParsedFit): TimerPause[] {
  const timer = events
    .filter(({ event, timestamp }) => event === 'timer' && timestamp instanceof Date)
    .map(({ event_type, timestamp }) => ({ type: String(event_type), time: secondsAt(timestamp) }))
    .sort((a, b) => a.time - b.time);
  return timer.flatMap(({ type, time }, index) => {
    const next = timer.at(index + 1);
    return type.startsWith('stop') ? [{ from: time, to: next?.type === 'start' ? next.time : time }] : [];
  });
}

/** The records in time order, less those that some devices go on writing while the timer is off. */
export function fitTrack({ records = [] }: ParsedFit, pauses: TimerPause[]): TrackPoint[] {
  const track = records
    .map((record) => ({
      time: secondsAt(record.timestamp),
      power: numberIn(record.power),
      hr: numberIn(record.heart_rate),
      odometerM: numberIn(record.distance),
      altitudeM: numberIn(record.enhanced_altitude ?? record.altitude),
      lat: numberIn(record.position_lat),
      lon: numberIn(record.position_long),
    }))
    .filter(({ time }) => !Number.isNaN(time))
    .sort((a, b) => a.time - b.time);

  let next = 0;
  return track.filter(({ time }) => {
    while (next < pauses.length && pauses[next].to <= time) next++;
    return next === pauses.length || time <= pauses[next].from;
  });
}
