import { z } from 'zod';

import type { Recording } from '@/domain/ride/recording';

import { orNull, sourceId } from '../wire/source-json';

const UNASSISTED_SPORTS = [
  'Ride',
  'VirtualRide',
  'GravelRide',
  'MountainBikeRide',
  'Handcycle',
  'Velomobile',
];
const EBIKE_SPORTS = ['EBikeRide', 'EMountainBikeRide'];

export const activitySchema = z.object({
  id: sourceId,
  name: orNull(z.string()),
  sport_type: z.string(),
  start_date: z.iso.datetime(),
  /** The wall clock, with a false Z. */
  start_date_local: orNull(z.iso.datetime()),
  distance: orNull(z.number()),
  total_elevation_gain: orNull(z.number()),
  device_name: orNull(z.string()),
  /** Without it, any watts are Strava's estimate. */
  device_watts: orNull(z.boolean()),
  manual: orNull(z.boolean()),
  trainer: orNull(z.boolean()),
});
export type Activity = z.output<typeof activitySchema>;

const readings = z.object({ data: z.array(z.number().nullable()) }).optional();
export const streamsSchema = z.object({
  time: z.object({ data: z.array(z.number()) }).optional(),
  watts: readings,
  heartrate: readings,
  cadence: readings,
  moving: z.object({ data: z.array(z.boolean().nullable()) }).optional(),
});

export function isCycling({ sport_type }: Activity): boolean {
  return UNASSISTED_SPORTS.includes(sport_type) || EBIKE_SPORTS.includes(sport_type);
}

export function recordingOf(
  activity: Activity,
  { time, watts, heartrate, cadence, moving }: z.output<typeof streamsSchema>,
): Recording {
  const start = Date.parse(activity.start_date) / 1000;
  const measured = activity.device_watts ? watts : undefined;
  return {
    name: activity.name,
    device: activity.device_name,
    isEbike: EBIKE_SPORTS.includes(activity.sport_type),
    isIndoor: activity.trainer ?? false,
    isVirtual: activity.sport_type === 'VirtualRide',
    utcOffsetSec: activity.start_date_local ? Date.parse(activity.start_date_local) / 1000 - start : null,
    points: (time?.data ?? []).map((sec, index) => ({
      time: start + sec,
      power: measured?.data[index] ?? null,
      hr: heartrate?.data[index] ?? null,
      cadence: cadence?.data[index] ?? null,
      isStill: moving?.data[index] === false,
    })),
    timerStops: [],
    // Strava's moving time goes by speed, so it is not the device's timer.
    timerSec: null,
    distanceM: activity.distance,
    elevationM: activity.total_elevation_gain,
  };
}
