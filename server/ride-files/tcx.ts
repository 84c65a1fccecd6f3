import { sumBy } from 'es-toolkit';

import type { RecordedSummary } from '@/domain/ride/recording';
import { isRefusal, type Refusal } from '@/domain/ride/refusal';

import type { Activity } from './activity';
import type { Pieces } from './pieces';
import { REFUSALS } from './refusals';
import { sportNamed } from './sport';
import type { TrackPoint } from './track';
import { readXml } from './xml';
import { blankPoint, readPointElement, readTime, xmlNumber } from './xml-point';

const LAP_FIELDS = new Map<string, keyof RecordedSummary>([
  ['totaltimeseconds', 'sec'],
  ['averageheartratebpm', 'avgHr'],
  ['cadence', 'avgCadence'],
  ['avgwatts', 'avgPower'],
]);

function blankLap(start: number): RecordedSummary {
  return { start, sec: 0, avgPower: null, np: null, avgHr: null, avgCadence: null };
}

function withLap(earlier: RecordedSummary, lap: RecordedSummary): RecordedSummary {
  function meanOf(field: keyof RecordedSummary): number | null {
    const given = [earlier, lap].filter((part) => part[field]);
    return sumBy(given, (part) => Number(part[field]) * part.sec) / sumBy(given, ({ sec }) => sec) || null;
  }
  return {
    ...earlier,
    sec: earlier.sec + lap.sec,
    avgPower: meanOf('avgPower'),
    avgHr: meanOf('avgHr'),
    avgCadence: meanOf('avgCadence'),
  };
}

/** Many devices count their stops in a lap's time, so that serves only for an activity with no points. */
export async function readTcx(file: Pieces): Promise<Activity[] | Refusal> {
  const activities: Activity[] = [];
  let activity: Activity | null = null;
  let lap: RecordedSummary | null = null;
  let point: TrackPoint | null = null;
  let hasWorkout = false;

  function readLapElement(into: Activity, current: RecordedSummary, name: string, text: string): void {
    const field = LAP_FIELDS.get(name);
    if (field) current[field] ||= xmlNumber(text) ?? 0;
    else if (name === 'distancemeters') into.distanceM = (into.distanceM ?? 0) + (xmlNumber(text) ?? 0);
    else if (name === 'lap') {
      if (current.sec > 0) into.summary = into.summary ? withLap(into.summary, current) : current;
      lap = null;
    }
  }

  const read = await readXml(file, {
    activities,
    open({ name }, { Sport = '', StartTime }) {
      hasWorkout ||= name === 'workout';
      if (name === 'trackpoint') point = blankPoint();
      else if (name === 'lap') lap = activity && blankLap(readTime(activity, StartTime));
      else if (name === 'activity' || name === 'course') {
        activity = { sport: name === 'course' ? REFUSALS.course : sportNamed(Sport), track: [] };
        activities.push(activity);
      }
    },
    close({ name, parent }, text) {
      const subject = name === 'value' ? parent : name;
      if (name === 'trackpoint') {
        if (point) activity?.track.push(point);
        point = null;
      } else if (!activity || name === 'activity' || name === 'course') activity = null;
      else if (point) readPointElement(activity, point, subject, text);
      else if (lap) readLapElement(activity, lap, subject, text);
      else if (name === 'name' && parent === 'creator') activity.device = text;
      else if (name === 'name' && parent === 'course') activity.name = text;
    },
  });
  return hasWorkout && !isRefusal(read) && read.length === 0 ? REFUSALS.workout : read;
}
