import { z } from 'zod';

import type { RideSource, SourceRide } from '../ride-source';
import { downloadRideFile, NO_SAMPLES, readDownload } from '../wire/ride-download';
import { unlessForbidden } from '../wire/source-errors';
import { expectSuccess, isGone, send } from '../wire/source-http';
import { sourceId } from '../wire/source-json';
import type { WahooSettings } from './wahoo-settings';
import { listWorkouts, summarySchema, type WahooWorkout, workoutSchema } from './wahoo-workouts';

const EBIKE_TYPE = 64;
/** 17 is in Wahoo's biking family too, but is motorcycling. */
const CYCLING_TYPES = [0, 11, 12, 13, 14, 15, 16, 21, 49, 61, EBIKE_TYPE, 68, 70];

const keptSummary = z.object({ fileUrl: z.string().nullable(), isEbike: z.boolean() });

function ridesAmong(workouts: WahooWorkout[]): SourceRide[] {
  return workouts
    .filter((workout) => workout.workout_summary && CYCLING_TYPES.includes(workout.workout_type_id))
    .map(({ id, name, starts, workout_summary, workout_type_id }) => ({
      externalId: id,
      name,
      startAt: starts,
      summary: { fileUrl: workout_summary?.file?.url ?? null, isEbike: workout_type_id === EBIKE_TYPE },
    }));
}

export function wahooRides(
  settings: WahooSettings,
): Pick<RideSource, 'listRides' | 'fetchStreams' | 'onDeleted' | 'readWebhook'> {
  const { apiUrl, fileOrigins, webhookSecret } = settings;
  const eventSchema = z.object({
    webhook_token: z.literal(webhookSecret),
    user: z.object({ id: sourceId }),
    workout_summary: summarySchema.extend({ workout: workoutSchema }),
  });

  return {
    listRides: async (api, since) => ridesAmong(await listWorkouts(api, apiUrl, since)),

    async fetchStreams(_api, { name, summary }) {
      const { fileUrl, isEbike } = keptSummary.parse(summary);
      if (!fileUrl) return NO_SAMPLES;
      // The file host needs no token, so it gets none.
      return readDownload(await downloadRideFile(send, fileUrl, fileOrigins), {
        name,
        device: null,
        isEbike,
      });
    },

    async onDeleted(api, externalId) {
      const reply = await unlessForbidden(api({ url: `${apiUrl}/workouts/${externalId}` }));
      if (!reply) return false;
      if (!isGone(reply)) expectSuccess(reply);
      return isGone(reply);
    },

    readWebhook(body) {
      const { user, workout_summary } = eventSchema.parse(body);
      const rides = ridesAmong([{ ...workout_summary.workout, workout_summary }]);
      return rides.map((ride) => ({ kind: 'ride', athleteId: user.id, ride }));
    },
  };
}
