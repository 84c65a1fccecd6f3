import { getUnixTime } from 'date-fns/getUnixTime';
import { z } from 'zod';

import { stagesOf } from '@/domain/ride/tours';

import type { RideSource, SourceRide } from '../ride-source';
import { NO_SAMPLES, NOT_A_RIDE } from '../wire/ride-download';
import { RideNotReady } from '../wire/source-errors';
import { isGone, readReply, type SourceApi, withQuery } from '../wire/source-http';
import { readableItems } from '../wire/source-json';
import { type Activity, activitySchema, isCycling, recordingOf, streamsSchema } from './strava-activity';
import type { StravaSettings } from './strava-settings';

const MAX_PAGES = 20;
const STREAMS = { keys: 'time,watts,heartrate,cadence,moving', key_by_type: 'true' };

function sourceRideOf(activity: Activity): SourceRide {
  return {
    externalId: activity.id,
    name: activity.name,
    startAt: new Date(activity.start_date),
    summary: activity,
  };
}

export function stravaRides({
  apiUrl,
}: StravaSettings): Pick<RideSource, 'listRides' | 'fetchStreams' | 'onDeleted'> {
  async function findRide(api: SourceApi, id: string): Promise<Activity | null> {
    const reply = await api({ url: `${apiUrl}/activities/${id}` });
    if (isGone(reply)) return null;
    const activity = readReply(reply, activitySchema);
    return isCycling(activity) ? activity : null;
  }

  return {
    async listRides(api, since) {
      const activities: Activity[] = [];
      // A page can be short without being the last, so only an empty one ends the list.
      for (let page = 1; page <= MAX_PAGES; page++) {
        const query = { after: String(getUnixTime(since)), page: String(page), per_page: '200' };
        const reply = await api({ url: withQuery(`${apiUrl}/athlete/activities`, query) });
        const listed = readReply(reply, readableItems(activitySchema));
        if (listed.length === 0) break;
        activities.push(...listed);
      }
      return activities.filter(isCycling).map(sourceRideOf);
    },

    async fetchStreams(api, { externalId, name, summary, failures }) {
      const known = z.nullable(activitySchema).parse(summary);
      const activity = known ? { ...known, name: name ?? known.name } : await findRide(api, externalId);
      if (!activity) return NOT_A_RIDE;
      if (activity.manual) return NO_SAMPLES;

      const reply = await api({ url: withQuery(`${apiUrl}/activities/${externalId}/streams`, STREAMS) });
      // Streams can lag behind a webhook, but a ride that was first met in a listing has all that it will get.
      if (isGone(reply) && known && failures === 0) return NO_SAMPLES;
      if (isGone(reply)) throw new RideNotReady(sourceRideOf(activity));
      return stagesOf(recordingOf(activity, readReply(reply, streamsSchema)));
    },

    onDeleted: async (api, externalId) => (await findRide(api, externalId)) === null,
  };
}
