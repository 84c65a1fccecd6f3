import { fromUnixTime } from 'date-fns/fromUnixTime';
import { z } from 'zod';

import type { SourceEvent } from '../ride-source';
import { orNull, readableItems, sourceId } from '../wire/source-json';

export const EBIKE_TYPES = ['E_BIKE_FITNESS', 'E_BIKE_MOUNTAIN', 'E_ENDURO_MTB'];
const CYCLING_TYPES = [
  ...EBIKE_TYPES,
  'CYCLING',
  'ROAD_BIKING',
  'GRAVEL_CYCLING',
  'MOUNTAIN_BIKING',
  'INDOOR_CYCLING',
  'VIRTUAL_RIDE',
  'CYCLOCROSS',
  'TRACK_CYCLING',
  'RECUMBENT_CYCLING',
  'DOWNHILL_BIKING',
  'ENDURO_MTB',
  'BMX',
  'HANDCYCLING',
  'INDOOR_HANDCYCLING',
  // Its file may hold a bike leg.
  'MULTI_SPORT',
];

export const fileNotice = z.object({
  userId: sourceId,
  activityId: sourceId,
  activityType: z.enum(CYCLING_TYPES),
  activityName: orNull(z.string()),
  deviceName: orNull(z.string().refine((name) => name !== 'unknown')),
  startTimeInSeconds: z.uint32(),
  callbackURL: z.url(),
});
const editNotice = z.object({ userId: sourceId, activityId: sourceId, activityName: z.string() });
const userNotice = z.object({ userId: sourceId });

const batchSchema = z.object({
  activityFiles: readableItems(fileNotice).default([]),
  manuallyUpdatedActivities: readableItems(editNotice).default([]),
  deregistrations: readableItems(userNotice).default([]),
  userPermissionsChange: readableItems(userNotice).default([]),
});

/** A ride's file holds all that its summary does, so the summary feeds are passed over. */
export function readGarminWebhook(body: unknown): SourceEvent[] {
  const batch = batchSchema.parse(body);
  const rides = batch.activityFiles.map((notice): SourceEvent => ({
    kind: 'ride',
    athleteId: notice.userId,
    ride: {
      externalId: notice.activityId,
      name: notice.activityName,
      startAt: fromUnixTime(notice.startTimeInSeconds),
      summary: notice,
    },
  }));
  const edits = batch.manuallyUpdatedActivities.map(({ userId, activityId, activityName }): SourceEvent => ({
    kind: 'renamed',
    athleteId: userId,
    externalId: activityId,
    name: activityName,
  }));
  const accessChanges = [...batch.deregistrations, ...batch.userPermissionsChange].map(
    ({ userId }): SourceEvent => ({ kind: 'access_changed', athleteId: userId }),
  );
  return [...rides, ...edits, ...accessChanges];
}
