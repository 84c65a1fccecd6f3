import { getUnixTime } from 'date-fns/getUnixTime';
import { z } from 'zod';

import type { RideSource } from '../ride-source';
import { NO_SAMPLES } from '../wire/ride-download';
import { isGone, readReply, type SourceApi, withQuery } from '../wire/source-http';
import { readableItems } from '../wire/source-json';
import { type Activity, activitySchema, isCycling, recordingOf, streamsSchema } from './strava-activity';
import type { StravaSettings } from './strava-settings';

const MAX_PAGES = 20;
const STREAMS = { keys: 'time,watts,heartrate,cadence,moving', key_by_type: 'true' };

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
      return activities.filter(isCycling).map((activity) => ({
        externalId: activity.id,
        name: activity.name,
        startAt: new Date(activity.start_date),
        summary: activity,
      }));
    },

    async fetchStreams(api, { externalId, summary }) {
      const listed = z.nullable(activitySchema).parse(summary);
      const activity = listed ?? (await findRide(api, externalId));
      if (!activity) return { refusal: "It isn't a ride." };
      if (activity.manual) return NO_SAMPLES;

      const reply = await api({ url: withQuery(`${apiUrl}/activities/${externalId}/streams`, STREAMS) });
      // Streams can lag behind a webhook, so there a 404 is a failure worth another try.
      if (listed && isGone(reply)) return NO_SAMPLES;
      return [recordingOf(activity, readReply(reply, streamsSchema))];
    },

    onDeleted: async (api, externalId) => (await findRide(api, externalId)) === null,
  };
}
