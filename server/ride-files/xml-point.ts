import type { Activity } from './activity';
import type { TrackPoint } from './track';

const ISO_TIME = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d(?:\.\d+)?) ?(?:Z|UTC|([+-])(\d\d):?(\d\d)?)?$/i;

/** The elements of a TCX or GPX point, and of the extensions in use, with what each holds. */
const POINT_FIELDS = new Map<string, Exclude<keyof TrackPoint, 'time' | 'isStill'>>([
  ['watts', 'power'],
  ['power', 'power'],
  ['powerinwatts', 'power'],
  ['hr', 'hr'],
  ['heartrate', 'hr'],
  ['heartratebpm', 'hr'],
  ['cad', 'cadence'],
  ['cadence', 'cadence'],
  ['distancemeters', 'odometerM'],
  ['altitudemeters', 'altitudeM'],
  ['ele', 'altitudeM'],
  ['latitudedegrees', 'lat'],
  ['longitudedegrees', 'lon'],
]);

/** Some tools write numbers with their locale's decimal comma. */
export function xmlNumber(text = ''): number | null {
  const value = Number(text.replace(',', '.'));
  return text !== '' && Number.isFinite(value) ? value : null;
}

export function blankPoint(): TrackPoint {
  return {
    time: NaN,
    power: null,
    hr: null,
    cadence: null,
    isStill: false,
    odometerM: null,
    altitudeM: null,
    lat: null,
    lon: null,
  };
}

/**
 * Unix seconds, or NaN. Notes the local offset where there is one: both formats mean UTC where they name no zone,
 * and a time in UTC says nothing of the local clock.
 */
export function readTime(activity: Activity, text = ''): number {
  const match = ISO_TIME.exec(text);
  if (!match) return NaN;
  const [, date, clock, sign, hours = 0, minutes = 0] = match;
  const offsetSec = (sign === '-' ? -1 : 1) * (Number(hours) * 3600 + Number(minutes) * 60);
  activity.utcOffsetSec ??= offsetSec || null;
  return Date.parse(`${date}T${clock}Z`) / 1000 - offsetSec;
}

export function readPointElement(activity: Activity, point: TrackPoint, name: string, text: string): void {
  const field = POINT_FIELDS.get(name);
  if (field) point[field] ??= xmlNumber(text);
  else if (name === 'time' && Number.isNaN(point.time)) point.time = readTime(activity, text);
}
