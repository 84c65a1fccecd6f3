import { z } from 'zod';

import type { RateUsage, RideSource } from '../ride-source';
import { consentUrl, exchangeCode, readTokens, refreshTokens } from '../wire/oauth';
import { deleteIfThere, expectSuccess, headerNumbers, readReply, withBearer } from '../wire/source-http';
import { orNull, sourceId } from '../wire/source-json';
import { wahooCalendar } from './wahoo-calendar';
import { wahooRides } from './wahoo-rides';
import type { WahooSettings } from './wahoo-settings';

const RIDE_SCOPES = ['user_read', 'workouts_read', 'offline_data'];
const CALENDAR_SCOPES = ['plans_read', 'plans_write', 'workouts_write'];
const SCOPES = [...RIDE_SCOPES, ...CALENDAR_SCOPES];
const LIMIT_WINDOWS_SEC = [24 * 3600, 3600, 5 * 60];

function rateUsage(headers: Headers): RateUsage {
  const limits = headerNumbers(headers, 'x-ratelimit-limit');
  const windows = headerNumbers(headers, 'x-ratelimit-remaining').map((remaining, index) => ({
    sec: LIMIT_WINDOWS_SEC[index],
    usedShare: 1 - remaining / limits[index],
  }));
  return { windows, waitSec: Number(headers.get('x-ratelimit-reset')) || 0 };
}

export function wahooSource(settings: WahooSettings): RideSource {
  const { apiUrl } = settings;
  return {
    provider: 'wahoo',
    history: 'listed',
    calendar: wahooCalendar(settings),
    ...wahooRides(settings),

    authorizeUrl: (consent) => consentUrl(settings, consent, { scope: SCOPES.join(' ') }),

    async exchange(code, { redirectUri }) {
      const reply = await exchangeCode(settings, code, { redirect_uri: redirectUri });
      const granted = readReply(reply, z.object({ scope: orNull(z.string()) })).scope?.split(' ') ?? SCOPES;
      const hasAll = (scopes: string[]): boolean => scopes.every((scope) => granted.includes(scope));
      if (!hasAll(RIDE_SCOPES)) return null;

      const tokens = readTokens(reply);
      const user = await withBearer(tokens.accessToken)({ url: `${apiUrl}/user` });
      const athleteId = readReply(user, z.object({ id: sourceId })).id;
      return { tokens, athleteId, mayWriteWorkouts: hasAll(CALENDAR_SCOPES) };
    },

    // Wahoo doesn't always say `invalid_grant` of a dead token.
    refresh: (refreshToken) =>
      refreshTokens(settings, refreshToken, (body) => !body.includes('invalid_client')),
    revoke: (api) => deleteIfThere(api, `${apiUrl}/permissions`),

    async checkAccess(api) {
      expectSuccess(await api({ url: `${apiUrl}/workouts?per_page=1` }));
    },

    webhookSecret: settings.webhookSecret,
    // A 403 that is a web page comes from the firewall in front of the API.
    lacksPermission: ({ status, headers }) =>
      status === 403 && !headers.get('content-type')?.includes('html'),
    limitsCallsOf: 'everyone',
    rateUsage,
  };
}
