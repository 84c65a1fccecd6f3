import { sortBy } from 'es-toolkit';
import { getFitSportName, getFitSubSportName } from 'fit-file-parser/profile';

import type { RecordedSummary } from '@/domain/ride/recording';
import { isRefusal, type Refusal } from '@/domain/ride/refusal';
import { dealByTime } from '@/domain/ride/tours';

import type { Activity } from './activity';
import { type FitContents, fitContents } from './fit-contents';
import { fitDeviceName } from './fit-device';
import type { FitMessage } from './fit-messages';
import type { Pieces } from './pieces';
import { REFUSALS } from './refusals';
import { ANOTHER_SPORT, type Sport, sportNamed } from './sport';
import type { TrackPoint } from './track';

const FILE_TYPE = { field: 0, activity: 4, workout: 5, course: 6 };
const SESSION = {
  ...{ start: 2, sport: 5, subSport: 6, elapsed: 7, timer: 8, distance: 9, ascent: 22 },
  ...{ avgHr: 16, avgCadence: 18, avgPower: 20, np: 34 },
};
const SPORT = { sport: 0, subSport: 1 };
const LAP = { sport: 25, subSport: 39 };
const LOCAL_TIME_FIELD = 5;
const COURSE_NAME_FIELD = 5;

/** A file cut off before its summary has no session, but may have named its sport earlier. */
function sportOf({ sport, firstLap }: FitContents, session?: FitMessage): Sport {
  const idOf = (field: keyof typeof SPORT): number =>
    session?.number(SESSION[field]) ?? sport?.number(SPORT[field]) ?? firstLap?.number(LAP[field]) ?? 0;
  const name = getFitSportName(idOf('sport'));
  const detail = getFitSubSportName(idOf('subSport')) ?? 'generic';
  if (name === 'cycling') return sportNamed(`${name} ${detail}`);
  // A gym bike is "fitness equipment", and only its sub-sport says cycling.
  const isVague = (name === 'generic' || name === 'fitness_equipment') && detail !== 'generic';
  return name ? sportNamed(isVague ? detail : name) : ANOTHER_SPORT;
}

function summaryOf(session: FitMessage): RecordedSummary | undefined {
  const start = session.instant(SESSION.start);
  const sec = session.number(SESSION.timer, 1000) || session.number(SESSION.elapsed, 1000);
  if (!start || !sec) return undefined;
  return {
    start,
    sec,
    avgPower: session.number(SESSION.avgPower),
    np: session.number(SESSION.np),
    avgHr: session.number(SESSION.avgHr),
    avgCadence: session.number(SESSION.avgCadence),
  };
}

/** The records in time order, less those that some devices go on writing while the timer is off. */
function timedTrack(track: TrackPoint[], timer: FitContents['timer']): TrackPoint[] {
  let next = 0;
  return track
    .filter(({ time }) => !Number.isNaN(time))
    .sort((a, b) => a.time - b.time)
    .filter(({ time }) => {
      while (next < timer.length && timer[next].time <= time) next++;
      const isStopped = next > 0 && timer[next - 1].isStop && time > timer[next - 1].time;
      // Without a restart, the stop says nothing of the records that follow it.
      return !isStopped || next === timer.length || timer[next].isStop;
    });
}

function utcOffsetOf({ activity }: FitContents): number | null {
  const localTime = activity?.instant(LOCAL_TIME_FIELD);
  return localTime && activity?.time ? localTime - activity.time : null;
}

/** Each session runs until the next one starts. */
function activitiesOf(file: FitContents): Activity[] {
  const startOf = (session: FitMessage): number => session.instant(SESSION.start) ?? 0;
  const byStart = new Map(file.sessions.map((session) => [startOf(session), session]));
  const [first, ...later] = sortBy([...byStart.values()], [startOf]);
  const timer = sortBy(file.timer, ['time']);
  const tracks = dealByTime(later.map(startOf), timedTrack(file.track, timer), ({ time }) => time);
  const timers = dealByTime(later.map(startOf), timer, ({ time }) => time);
  return [first, ...later].map((session: FitMessage | undefined, index) => ({
    device: fitDeviceName(file),
    utcOffsetSec: utcOffsetOf(file),
    sport: sportOf(file, session),
    track: tracks[index],
    summary: session && summaryOf(session),
    timerStops: timers[index].filter(({ isStop }) => isStop).map(({ time }) => time),
    timerSec: session?.number(SESSION.timer, 1000),
    distanceM: session?.number(SESSION.distance, 100),
    elevationM: session?.number(SESSION.ascent),
  }));
}

function typeOf({ fileId }: FitContents): number {
  return fileId?.number(FILE_TYPE.field) ?? FILE_TYPE.activity;
}

export async function readFit(pieces: Pieces): Promise<Activity[] | Refusal> {
  const files = await fitContents(pieces);
  if (isRefusal(files)) return files;
  const recorded = files.filter((file) => typeOf(file) === FILE_TYPE.activity);
  if (recorded.length > 0) return recorded.flatMap(activitiesOf);

  const [file] = files;
  if (typeOf(file) === FILE_TYPE.course) {
    return [{ sport: REFUSALS.course, name: file.course?.text(COURSE_NAME_FIELD), track: file.track }];
  }
  return typeOf(file) === FILE_TYPE.workout ? REFUSALS.workout : REFUSALS.deviceData;
}
