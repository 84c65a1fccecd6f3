import { sumBy } from 'es-toolkit';

import { CLOCK_SLIP_SEC, MAX_RIDING_SEC } from '@/domain/ride/clean-ride';
import type { RecordedPoint, RecordedSummary, Recording } from '@/domain/ride/recording';
import type { Refusal } from '@/domain/ride/refusal';
import { settingOf } from '@/domain/ride/setting';
import { stagesOf } from '@/domain/ride/tours';

import { FILE_LIMITS, REFUSALS } from './refusals';
import { ANOTHER_SPORT, isNamedRide, type Sport } from './sport';
import {
  averagesRidingPace,
  holdsRidingPace,
  markStillness,
  trackClimbingM,
  trackDistanceM,
  type TrackPoint,
} from './track';

const SAME_RIDE_WITHIN_SEC = 3600;
/** Metres a second. A GPS left on beside a trainer wanders more slowly. */
const MIN_TRAVEL_SPEED = 0.4;
/** Every country that keeps UTC lies between these longitudes. */
const UTC_DEGREES = { west: -32, east: 2 };

/** A FIT session, a TCX activity or a GPX track. Its totals are the device's own. */
export interface Activity extends Partial<Omit<Recording, 'points' | 'isEbike' | 'isIndoor' | 'isVirtual'>> {
  sport: Sport;
  track: TrackPoint[];
}

function inTimeOrder(activity: Activity): Activity {
  const track = activity.track.filter(({ time }) => !Number.isNaN(time)).sort((a, b) => a.time - b.time);
  const isCourse = track.length === 0 && activity.track.length > 0 && !activity.summary;
  return { ...activity, track, sport: isCourse ? REFUSALS.course : activity.sport };
}

function elapsedSec(points: RecordedPoint[], summary?: RecordedSummary): number {
  return points.length > 0 ? points[points.length - 1].time - points[0].time : (summary?.sec ?? 0);
}

function continues(earlier: Activity, later: Activity): boolean {
  const gapSec = Number(later.track.at(0)?.time) - Number(earlier.track.at(-1)?.time);
  return later.sport === earlier.sport && gapSec >= 0 && gapSec <= SAME_RIDE_WITHIN_SEC;
}

/** Some devices begin a new track or session at every stop. */
function joinParts(activities: Activity[]): Activity[] {
  const groups: Activity[][] = [];
  activities.forEach((activity, index) => {
    if (index > 0 && continues(activities[index - 1], activity)) groups[groups.length - 1].push(activity);
    else groups.push([activity]);
  });
  return groups.map((parts) => ({
    ...parts[0],
    track: parts[0].track.concat(...parts.slice(1).map(({ track }) => track)),
    timerStops: parts.flatMap(({ timerStops }) => timerStops ?? []),
    timerSec: parts.every(({ timerSec }) => timerSec) ? sumBy(parts, ({ timerSec }) => timerSec ?? 0) : null,
    distanceM: sumBy(parts, ({ distanceM, track }) => distanceM || trackDistanceM(track)),
    elevationM: sumBy(parts, ({ elevationM, track }) => elevationM ?? trackClimbingM(track)),
  }));
}

function isOnFoot(activity: Activity): boolean {
  const { track, summary } = activity;
  const [distanceM, sec] = [activity.distanceM ?? 0, activity.timerSec ?? elapsedSec(track, summary)];
  const hasPower = Boolean(summary?.avgPower) || track.some(({ power }) => power);
  const isSlow = !averagesRidingPace(distanceM, sec) && !holdsRidingPace(track);
  return !hasPower && isSlow && distanceM > MIN_TRAVEL_SPEED * sec;
}

/** Beside a named bike leg, an activity with no sport is a transition or another leg. */
function likelySport(activity: Activity, hasBikeLeg: boolean): Sport {
  if (activity.sport !== 'unnamed') return activity.sport;
  if (hasBikeLeg) return ANOTHER_SPORT;
  return isOnFoot(activity) ? REFUSALS.tooSlow : 'cycling';
}

/** Many devices and apps write UTC as their local time wherever they are, so only a real position can bear it out. */
function believedOffset({ utcOffsetSec = null, track }: Activity, isIndoor: boolean): number | null {
  if (utcOffsetSec === null || Math.abs(utcOffsetSec) > CLOCK_SLIP_SEC) return utcOffsetSec;
  return !isIndoor && track.some(({ lon }) => lon && lon > UTC_DEGREES.west && lon < UTC_DEGREES.east)
    ? 0
    : null;
}

function toRecordings(activity: Activity): Recording[] {
  const { sport, track, summary, name = null, device = null, timerStops = [] } = activity;
  const { timerSec = null, distanceM = null, elevationM = null } = activity;
  const setting = settingOf({ device, isIndoor: sport === 'indoor', isVirtual: sport === 'virtual' });
  if (!setting.isIndoor) markStillness(track);
  const stages = stagesOf({
    ...{ name, device, summary, timerStops, timerSec, distanceM, elevationM, ...setting },
    isEbike: sport === 'ebike',
    utcOffsetSec: believedOffset(activity, setting.isIndoor),
    points: track,
  });
  return stages.map((stage) => ({
    ...stage,
    ...(stages.length > 1 && {
      distanceM: trackDistanceM(stage.points) || stage.distanceM,
      elevationM: trackClimbingM(stage.points) || stage.elevationM,
    }),
    points: stage.points.map(({ time, power, hr, cadence, isStill }) => ({
      time,
      power,
      hr,
      cadence,
      isStill,
    })),
  }));
}

/** The rides among a file's activities, or why there is none. */
export function ridesAmong(found: Activity[]): Recording[] | Refusal {
  const activities = found.map(inTimeOrder);
  const recorded = joinParts(activities.filter(({ track, summary }) => track.length > 0 || summary));
  const hasBikeLeg = recorded.some(({ sport }) => isNamedRide(sport));
  const judged = recorded.map((activity) => ({ ...activity, sport: likelySport(activity, hasBikeLeg) }));
  const rides = judged.filter(({ sport }) => isNamedRide(sport)).flatMap(toRecordings);

  const totalSec = sumBy(rides, ({ points, summary }) =>
    Math.min(elapsedSec(points, summary), MAX_RIDING_SEC),
  );
  if (totalSec > FILE_LIMITS.hours * 3600) return REFUSALS.tooManyHours;
  if (rides.length > FILE_LIMITS.activities) return REFUSALS.tooManyActivities;
  if (rides.length > 0) return rides;
  const reasons = [...judged, ...activities].map(({ sport }) => sport);
  return reasons.find((sport) => typeof sport !== 'string') ?? REFUSALS.noActivity;
}
