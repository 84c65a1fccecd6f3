import { setImmediate as letOthersRun } from 'node:timers/promises';

import { MB } from '@/contract/limits';
import type { Refusal } from '@/domain/ride/refusal';

import { chainedFiles, type FitMessage, messagesIn } from './fit-messages';
import type { Pieces } from './pieces';
import { FILE_LIMITS, REFUSALS } from './refusals';
import type { TrackPoint } from './track';

const MESSAGE = {
  fileId: 0,
  sport: 12,
  session: 18,
  lap: 19,
  record: 20,
  event: 21,
  device: 23,
  course: 31,
  activity: 34,
};
const RECORD = {
  lat: 0,
  lon: 1,
  altitude: 2,
  hr: 3,
  cadence: 4,
  distance: 5,
  power: 7,
  enhancedAltitude: 78,
};
const EVENT = { subject: 0, type: 1 };
const TIMER = { subject: 0, start: 0, stops: [1, 4, 8, 9] };
const DEVICE_INDEX = { field: 0, creator: 0 };
const SEMICIRCLES_PER_DEGREE = 2 ** 31 / 180;
/** Some devices write heartbeats, satellites and gears beside each record. */
const MAX_MESSAGES = 6 * FILE_LIMITS.points;
const MESSAGES_AT_ONCE = 20_000;

/** What a ride needs of one FIT file. */
export interface FitContents {
  fileId?: FitMessage;
  creator?: FitMessage;
  sport?: FitMessage;
  firstLap?: FitMessage;
  activity?: FitMessage;
  course?: FitMessage;
  sessions: FitMessage[];
  timer: { time: number; isStop: boolean }[];
  track: TrackPoint[];
}

function pointOf(record: FitMessage): TrackPoint {
  return {
    time: record.time ?? NaN,
    power: record.number(RECORD.power),
    hr: record.number(RECORD.hr),
    cadence: record.number(RECORD.cadence),
    isStill: false,
    odometerM: record.number(RECORD.distance, 100),
    altitudeM: record.number(RECORD.enhancedAltitude, 5, 500) ?? record.number(RECORD.altitude, 5, 500),
    lat: record.number(RECORD.lat, SEMICIRCLES_PER_DEGREE),
    lon: record.number(RECORD.lon, SEMICIRCLES_PER_DEGREE),
  };
}

function keepEvent({ timer }: FitContents, event: FitMessage): void {
  const type = event.number(EVENT.type);
  if (event.number(EVENT.subject) !== TIMER.subject || event.time === null || type === null) return;
  const isStop = TIMER.stops.includes(type);
  if (isStop || type === TIMER.start) timer.push({ time: event.time, isStop });
}

function keep(file: FitContents, message: FitMessage): void {
  const { kind } = message;
  if (kind === MESSAGE.record) file.track.push(pointOf(message));
  else if (kind === MESSAGE.event) keepEvent(file, message);
  else if (kind === MESSAGE.session) file.sessions.push(message);
  else if (kind === MESSAGE.fileId) file.fileId ??= message;
  else if (kind === MESSAGE.sport) file.sport ??= message;
  else if (kind === MESSAGE.lap) file.firstLap ??= message;
  else if (kind === MESSAGE.course) file.course = message;
  else if (kind === MESSAGE.activity) file.activity = message;
  else if (kind === MESSAGE.device && message.number(DEVICE_INDEX.field) === DEVICE_INDEX.creator) {
    file.creator ??= message;
  }
}

/** Null if it is too large. */
async function wholeFile(pieces: Pieces): Promise<Buffer | null> {
  const held: Buffer[] = [];
  let size = 0;
  for await (const piece of pieces) {
    size += piece.length;
    if (size > FILE_LIMITS.fitMb * MB) return null;
    held.push(piece);
  }
  return Buffer.concat(held);
}

/** One for each of the FIT files that are chained in this one. The limits hold for them all together. */
export async function fitContents(pieces: Pieces): Promise<FitContents[] | Refusal> {
  const bytes = await wholeFile(pieces);
  if (!bytes) return REFUSALS.fitTooLarge;
  const files: FitContents[] = [];
  const earlier = { points: 0, activities: 0 };
  let messages = 0;
  for (const data of chainedFiles(bytes)) {
    const file: FitContents = { sessions: [], timer: [], track: [] };
    for (const message of messagesIn(data)) {
      if (message) keep(file, message);
      if (++messages % MESSAGES_AT_ONCE === 0) await letOthersRun();
      const points = earlier.points + file.track.length + file.timer.length;
      if (points > FILE_LIMITS.points || messages > MAX_MESSAGES) return REFUSALS.tooManyPoints;
      if (file.sessions.length > FILE_LIMITS.activities) break;
    }
    earlier.points += file.track.length + file.timer.length;
    earlier.activities += file.sessions.length || 1;
    if (earlier.activities > FILE_LIMITS.activities) return REFUSALS.tooManyActivities;
    files.push(file);
  }
  return files;
}
