import { cleanLabel } from '@/domain/ride/label';
import type { Refusal } from '@/domain/ride/refusal';

import type { Activity } from './activity';
import type { Pieces } from './pieces';
import { REFUSALS } from './refusals';
import { ANOTHER_SPORT, type Sport, sportNamed } from './sport';
import type { TrackPoint } from './track';
import { readXml } from './xml';
import { blankPoint, readPointElement, xmlNumber } from './xml-point';

/** Strava's older exports give the sport as a number. */
const STRAVA_SPORTS: Record<string, string | undefined> = {
  1: 'ride',
  4: 'hike',
  9: 'run',
  10: 'walk',
  16: 'swim',
  17: 'virtual ride',
  18: 'e-bike ride',
};

function sportOf(type: string, creator: string): Sport {
  if (!/^\d+$/.test(type) || !/strava/i.test(creator)) return sportNamed(type);
  const name = STRAVA_SPORTS[type];
  return name ? sportNamed(name) : ANOTHER_SPORT;
}

export function readGpx(file: Pieces): Promise<Activity[] | Refusal> {
  const activities: Activity[] = [];
  let creator = '';
  let point: TrackPoint | null = null;

  return readXml(file, {
    activities,
    open({ name }, attributes) {
      if (name === 'gpx')
        creator ||= cleanLabel(attributes.creator ?? null)?.replace('StravaGPX', 'Strava') ?? '';
      else if (name === 'trk') activities.push({ sport: 'unnamed', device: creator, track: [] });
      else if (name === 'rte') activities.push({ sport: REFUSALS.course, track: [] });
      else if (name === 'trkpt' || name === 'rtept') {
        point = { ...blankPoint(), lat: xmlNumber(attributes.lat), lon: xmlNumber(attributes.lon) };
      }
    },
    close({ name, parent }, text) {
      const activity = activities.at(-1);
      if (!activity) return;
      if (point && (name === 'trkpt' || name === 'rtept')) {
        activity.track.push(point);
        point = null;
      } else if (point) readPointElement(activity, point, name, text);
      else if (name === 'type' && parent === 'trk') activity.sport = sportOf(text, creator);
      else if (name === 'name' && (parent === 'trk' || parent === 'rte')) {
        activity.name = text;
        // Runkeeper writes no type, and names every track after its sport.
        if (/runkeeper/i.test(creator)) activity.sport = sportNamed(text);
      }
    },
  });
}
