import { getUnixTime } from 'date-fns/getUnixTime';

import type { RideSource } from '../ride-source';
import { downloadRideFile, readDownload } from '../wire/ride-download';
import { unlessForbidden } from '../wire/source-errors';
import { expectSuccess, withQuery } from '../wire/source-http';
import type { GarminSettings } from './garmin-settings';
import { EBIKE_TYPES, fileNotice } from './garmin-webhook';

const BACKFILL_WINDOW_SEC = 30 * 24 * 3600;
/** A window that is older than the agreement allows, and one that was asked for before. */
const NOTHING_TO_BACKFILL = [400, 409];

export function garminRides({
  apiUrl,
}: GarminSettings): Pick<RideSource, 'listRides' | 'fetchStreams' | 'onDeleted'> {
  return {
    async listRides(api, since, now) {
      const end = getUnixTime(now);
      for (let start = getUnixTime(since); start < end; start += BACKFILL_WINDOW_SEC) {
        const url = withQuery(`${apiUrl}/wellness-api/rest/backfill/activities`, {
          summaryStartTimeInSeconds: String(start),
          summaryEndTimeInSeconds: String(Math.min(end, start + BACKFILL_WINDOW_SEC)),
        });
        // History has its own tick on the consent page, and new rides arrive without it.
        const reply = await unlessForbidden(api({ url }));
        if (reply && !NOTHING_TO_BACKFILL.includes(reply.status)) expectSuccess(reply);
      }
      return [];
    },

    async fetchStreams(api, { name, summary, downloadOnce }) {
      const { callbackURL, deviceName, activityType } = fileNotice.parse(summary);
      const file = await downloadOnce(() => downloadRideFile(api, callbackURL, [apiUrl]));
      const device = deviceName?.replace(/^(garmin )?/i, 'Garmin ') ?? null;
      return readDownload(file, { name, device, isEbike: EBIKE_TYPES.includes(activityType) });
    },

    // Garmin neither reports a deletion nor lets one be discovered.
    onDeleted: async () => false,
  };
}
