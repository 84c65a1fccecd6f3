import { getUnixTime } from 'date-fns/getUnixTime';

import type { RideSource } from '../ride-source';
import { downloadRideFile, readDownload } from '../wire/ride-download';
import { RideLost, RideNotReady, unlessForbidden } from '../wire/source-errors';
import { expectSuccess, isGone, type SourceApi, withQuery } from '../wire/source-http';
import type { GarminSettings } from './garmin-settings';
import { EBIKE_TYPES, fileNotice } from './garmin-webhook';

const BACKFILL_WINDOW_SEC = 30 * 24 * 3600;
const ONE_RIDE_WINDOW_SEC = 60;
/** A window that is older than the agreement allows, and one that was asked for before. */
const NOTHING_TO_BACKFILL = [400, 409];

export function garminRides({
  apiUrl,
  hasBackfill,
}: GarminSettings): Pick<RideSource, 'listRides' | 'fetchStreams' | 'onDeleted'> {
  /** Asks Garmin to announce again the rides that start between two Unix times. */
  async function backfill(api: SourceApi, start: number, end: number): Promise<void> {
    const url = withQuery(`${apiUrl}/wellness-api/rest/backfill/activities`, {
      summaryStartTimeInSeconds: String(start),
      summaryEndTimeInSeconds: String(end),
    });
    // History has its own tick on the consent page, and new rides arrive without it.
    const reply = await unlessForbidden(api({ url }));
    if (reply && !NOTHING_TO_BACKFILL.includes(reply.status)) expectSuccess(reply);
  }

  return {
    async listRides(api, since, now) {
      const end = getUnixTime(now);
      for (let start = getUnixTime(since); start < end; start += BACKFILL_WINDOW_SEC) {
        await backfill(api, start, Math.min(end, start + BACKFILL_WINDOW_SEC));
      }
      return [];
    },

    async fetchStreams(api, { name, summary, failures, downloadOnce }) {
      const { callbackURL, deviceName, activityType, startTimeInSeconds: start } = fileNotice.parse(summary);
      const renewingSpentLink: SourceApi = async (request) => {
        const reply = await api(request);
        if (!isGone(reply) && !(reply.status === 400 && reply.body.includes('download token'))) return reply;
        if (!hasBackfill) throw new RideLost();
        // Garmin refuses a window that it has seen, so each try's is a second longer.
        await backfill(api, start, start + ONE_RIDE_WINDOW_SEC + failures);
        throw new RideNotReady();
      };
      const file = await downloadOnce(() => downloadRideFile(renewingSpentLink, callbackURL, [apiUrl]));
      const device = deviceName?.replace(/^(garmin )?/i, 'Garmin ') ?? null;
      return readDownload(file, { name, device, isEbike: EBIKE_TYPES.includes(activityType) });
    },

    // Garmin neither reports a deletion nor lets one be discovered.
    onDeleted: async () => false,
  };
}
