import FitParser, { type ParsedFit } from 'fit-file-parser';

import { isRefusal, type Refusal } from '@/domain/ride/refusal';

import type { Activity } from './activity';
import { fitDeviceName } from './fit-device';
import { trimFitFiles } from './fit-framing';
import { fitTrack, numberIn, secondsAt, timerPauses } from './fit-track';
import { REFUSALS } from './refusals';
import { ANOTHER_SPORT, type Sport, sportNamed } from './sport';
import type { TrackPoint } from './track';

/** No country further than this from Greenwich keeps UTC. */
const UTC_WITHIN_DEGREES = 35;

type Session = Partial<NonNullable<ParsedFit['sessions']>[number]>;

function sportOf({ sport = 'generic', sub_sport = 'generic' }: Session): Sport {
  // A gym bike is "fitness equipment", and only its sub-sport says cycling.
  const kind = sportNamed(String(sub_sport));
  if (kind === 'ebike' || (kind === 'cycling' && sport === 'fitness_equipment')) return kind;
  return typeof sport === 'string' ? sportNamed(sport) : ANOTHER_SPORT;
}

/** In order of start. A file cut off before its summary has none, but may have named its sport earlier. */
function sessionsOf({ sessions = [], sports = [], laps = [] }: ParsedFit): Session[] {
  const { sport, sub_sport } = sports[0] ?? laps[0] ?? {};
  if (sessions.length === 0) return [{ sport, sub_sport }];
  const byStart = new Map(sessions.map((session) => [secondsAt(session.start_time) || 0, session]));
  return [...byStart].sort(([a], [b]) => a - b).map(([, session]) => ({ sport, ...session }));
}

function utcOffsetOf(fit: Partial<ParsedFit>, track: TrackPoint[]): number | null {
  const offsetSec = numberIn(secondsAt(fit.activity?.local_timestamp) - secondsAt(fit.activity?.timestamp));
  // Some watches write UTC as their local time wherever they are.
  const isFalseUtc = offsetSec === 0 && track.some(({ lon }) => Math.abs(lon ?? 0) > UTC_WITHIN_DEGREES);
  return isFalseUtc ? null : offsetSec;
}

/** Deals `items` out to the sessions, each of which runs until the next one starts. */
function bySession<Item>(sessions: Session[], items: Item[], timeOf: (item: Item) => number): Item[][] {
  const starts = sessions.map(({ start_time }) => secondsAt(start_time));
  const dealt = sessions.map((): Item[] => []);
  let current = 0;
  for (const item of items) {
    while (current + 1 < starts.length && timeOf(item) >= starts[current + 1]) current++;
    dealt[current].push(item);
  }
  return dealt;
}

function activitiesOf(fit: ParsedFit): Activity[] {
  const sessions = sessionsOf(fit);
  const pauses = timerPauses(fit);
  const track = fitTrack(fit, pauses);
  const origin = { device: fitDeviceName(fit), utcOffsetSec: utcOffsetOf(fit, track) };
  const tracks = bySession(sessions, track, ({ time }) => time);
  const stops = bySession(sessions, pauses, ({ from }) => from);
  return sessions.map((session, index) => ({
    ...origin,
    sport: sportOf(session),
    track: tracks[index],
    timerStops: stops[index].map(({ from }) => from),
    timerSec: numberIn(session.total_timer_time),
    distanceM: numberIn(session.total_distance),
    elevationM: numberIn(session.total_ascent),
  }));
}

function typeOf(fit: ParsedFit): string | number {
  return fit.file_ids?.[0]?.type ?? 'activity';
}

export async function readFit(bytes: Buffer): Promise<Activity[] | Refusal> {
  const files = trimFitFiles(bytes);
  if (isRefusal(files)) return files;
  const parser = new FitParser({ force: true });
  const fits = await Promise.all(files.map((file) => parser.parseAsync(file))).catch(() => REFUSALS.damaged);
  if (isRefusal(fits)) return fits;

  const recorded = fits.filter((fit) => typeOf(fit) === 'activity');
  if (recorded.length > 0) return recorded.flatMap(activitiesOf);
  const type = typeOf(fits[0]);
  return type === 'course' || type === 'workout' ? REFUSALS[type] : REFUSALS.deviceData;
}
