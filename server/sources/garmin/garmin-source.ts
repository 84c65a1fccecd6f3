import { hash } from 'node:crypto';

import { z } from 'zod';

import type { RideSource } from '../ride-source';
import { consentUrl, exchangeCode, readTokens, refreshTokens } from '../wire/oauth';
import { PermissionMissing } from '../wire/source-errors';
import { deleteIfThere, readReply, type SourceApi, withBearer } from '../wire/source-http';
import { sourceId } from '../wire/source-json';
import { garminCalendar } from './garmin-calendar';
import { garminRides } from './garmin-rides';
import type { GarminSettings } from './garmin-settings';
import { readGarminWebhook } from './garmin-webhook';

const READ_RIDES = 'ACTIVITY_EXPORT';
const WRITE_WORKOUTS = 'WORKOUT_IMPORT';
const READ_HISTORY = 'HISTORICAL_DATA_EXPORT';
/** Each Enterprise agreement sets its own reach, of a month or more. */
const LEAST_BACKFILL_DAYS = 30;

// Garmin's guide shows a bare list, while working integrations report a wrapped one.
const permissionsReply = z.union([
  z.array(z.string()),
  z.object({ permissions: z.array(z.string()) }).transform(({ permissions }) => permissions),
]);

export function garminSource(settings: GarminSettings): RideSource {
  const { userUrl } = settings;
  const permissionsOf = async (api: SourceApi): Promise<string[]> =>
    readReply(await api({ url: `${userUrl}/permissions` }), permissionsReply);

  return {
    provider: 'garmin',
    history: settings.hasBackfill ? 'pushed' : 'none',
    calendar: garminCalendar(settings),
    ...garminRides(settings),

    authorizeUrl: (consent) =>
      consentUrl(settings, consent, {
        code_challenge: hash('sha256', consent.verifier, 'base64url'),
        code_challenge_method: 'S256',
      }),

    async exchange(code, { redirectUri, verifier }) {
      const reply = await exchangeCode(settings, code, {
        code_verifier: verifier,
        redirect_uri: redirectUri,
      });
      const tokens = readTokens(reply);
      const api = withBearer(tokens.accessToken);
      const permissions = await permissionsOf(api);
      if (!permissions.includes(READ_RIDES)) return null;
      const { userId } = readReply(await api({ url: `${userUrl}/id` }), z.object({ userId: sourceId }));
      return {
        tokens,
        athleteId: userId,
        mayWriteWorkouts: permissions.includes(WRITE_WORKOUTS),
        resentDays: settings.hasBackfill && permissions.includes(READ_HISTORY) ? LEAST_BACKFILL_DAYS : 0,
      };
    },

    refresh: (refreshToken) =>
      refreshTokens(settings, refreshToken, (body) => body.includes('invalid_grant')),
    revoke: (api) => deleteIfThere(api, `${userUrl}/registration`),

    async checkAccess(api) {
      if (!(await permissionsOf(api)).includes(READ_RIDES)) throw new PermissionMissing();
    },

    webhookSecret: settings.webhookSecret,
    readWebhook: readGarminWebhook,

    // A 403 without Garmin's own error body comes from the firewall in front of it.
    lacksPermission: ({ status, body }) => [403, 412].includes(status) && body.includes('errorMessage'),
    // A 429 doesn't say whether it was the rider's limit or the application's, which is far higher.
    limitsCallsOf: 'each rider',
    rateUsage: (headers) => ({ windows: [], waitSec: Number(headers.get('retry-after')) || 0 }),
  };
}
