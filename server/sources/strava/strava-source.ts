import { z } from 'zod';

import type { RateUsage, RideSource } from '../ride-source';
import { consentUrl, exchangeCode, readTokens, refreshTokens } from '../wire/oauth';
import { expectSuccess, headerNumbers, readReply, send } from '../wire/source-http';
import { orNull, sourceId } from '../wire/source-json';
import { stravaRides } from './strava-rides';
import type { StravaSettings } from './strava-settings';
import { answerStravaHandshake, readStravaWebhook } from './strava-webhook';

const LIMIT_WINDOWS_SEC = [15 * 60, 24 * 3600];
const grantReply = z.object({ athlete: z.object({ id: sourceId }), scope: orNull(z.string()) });

function rateUsage(headers: Headers): RateUsage {
  const windows = ['x-ratelimit', 'x-readratelimit'].flatMap((prefix) => {
    const limits = headerNumbers(headers, `${prefix}-limit`);
    const usage = headerNumbers(headers, `${prefix}-usage`);
    return usage.map((used, index) => ({ sec: LIMIT_WINDOWS_SEC[index], usedShare: used / limits[index] }));
  });
  return { windows, waitSec: 0 };
}

export function stravaSource(settings: StravaSettings): RideSource {
  const { clientId, clientSecret, webhookSecret } = settings;
  return {
    provider: 'strava',
    history: 'listed',
    ...stravaRides(settings),
    pageUrl: (externalId) => new URL(`/activities/${externalId}`, settings.authorizeUrl).href,

    // Unless forced, a rider who once unticked their rides is never asked again.
    authorizeUrl: (consent) =>
      consentUrl(settings, consent, { approval_prompt: 'force', scope: 'activity:read_all' }),

    async exchange(code, _consent, returnedScope) {
      const reply = await exchangeCode(settings, code);
      const { athlete, scope } = readReply(reply, grantReply);
      if (!(scope ?? returnedScope)?.includes('activity:read')) return null;
      return { tokens: readTokens(reply), athleteId: athlete.id, mayWriteWorkouts: false };
    },

    refresh: (refreshToken) =>
      refreshTokens(settings, refreshToken, (body) => body.includes('"RefreshToken"')),

    async revoke(_api, { refreshToken }) {
      const authorization = `Basic ${btoa(`${clientId}:${clientSecret}`)}`;
      const form = { token: refreshToken, token_type_hint: 'refresh_token' };
      expectSuccess(await send({ method: 'POST', url: settings.revokeUrl, authorization, form }));
    },

    async checkAccess(api) {
      expectSuccess(await api({ url: `${settings.apiUrl}/athlete/activities?per_page=1` }));
    },

    webhookSecret,
    readWebhook: readStravaWebhook,
    answerHandshake: (query) => answerStravaHandshake(query, webhookSecret),

    lacksPermission: ({ status, body }) => status === 401 && body.includes('activity:read_permission'),
    limitsCallsOf: 'everyone',
    rateUsage,
  };
}
