import { sumOf } from '@/domain/numbers';
import { MAX_RIDING_SEC } from '@/domain/ride/clean-ride';
import type { RecordedPoint, Recording } from '@/domain/ride/recording';
import type { Refusal } from '@/domain/ride/refusal';

import { REFUSALS } from './refusals';
import type { Sport } from './sport';
import { trackClimbingM, trackDistanceM, type TrackPoint } from './track';

/** Readers stop here, which bounds their memory. Some devices write several records a second. */
export const MAX_RECORDS = 4 * MAX_RIDING_SEC;
export const MAX_RIDES = 1000;
const SAME_RIDE_WITHIN_SEC = 3600;

/** A FIT session, a TCX activity or a GPX track. Its totals are the device's own. */
export interface Activity extends Partial<Omit<Recording, 'points' | 'isEbike'>> {
  sport: Sport;
  track: TrackPoint[];
}

export function isRecorded({ track }: Activity): boolean {
  return track.length > 0;
}

function continues(earlier: Activity, later: Activity): boolean {
  const gapSec = later.track[0].time - earlier.track[earlier.track.length - 1].time;
  return later.sport === earlier.sport && gapSec >= 0 && gapSec <= SAME_RIDE_WITHIN_SEC;
}

/** Some devices begin a new track or session at every stop. */
function groupParts(activities: Activity[]): Activity[][] {
  const groups: Activity[][] = [];
  activities.forEach((activity, index) => {
    if (index > 0 && continues(activities[index - 1], activity)) groups[groups.length - 1].push(activity);
    else groups.push([activity]);
  });
  return groups;
}

function toRecording(parts: Activity[]): Recording {
  const [{ name = null, device = null, utcOffsetSec = null, sport }] = parts;
  const points: RecordedPoint[] = [];
  for (const { track } of parts) for (const { time, power, hr } of track) points.push({ time, power, hr });
  return {
    name,
    device,
    utcOffsetSec,
    isEbike: sport === 'ebike',
    points,
    timerStops: parts.flatMap(({ timerStops }) => timerStops ?? []),
    timerSec: parts.every(({ timerSec }) => timerSec) ? sumOf(parts, ({ timerSec }) => timerSec ?? 0) : null,
    distanceM: sumOf(parts, ({ distanceM, track }) => distanceM || trackDistanceM(track)),
    elevationM: sumOf(parts, ({ elevationM, track }) => elevationM ?? trackClimbingM(track)),
  };
}

/** The rides among a file's activities, or why there is none. */
export function ridesAmong(activities: Activity[]): Recording[] | Refusal {
  const recorded = groupParts(activities.filter(isRecorded));
  const rides = recorded.filter(([{ sport }]) => typeof sport === 'string');
  if (rides.length > MAX_RIDES) return { refusal: `One file can hold at most ${MAX_RIDES} rides.` };
  if (rides.length > 0) return rides.map(toRecording);
  return (
    activities.map(({ sport }) => sport).find((sport) => typeof sport !== 'string') ?? REFUSALS.noActivity
  );
}
