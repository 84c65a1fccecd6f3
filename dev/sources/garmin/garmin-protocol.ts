import { hash } from 'node:crypto';

import type { FastifyInstance } from 'fastify';

import type { Athlete } from '../athletes';
import { countCall, type Fields, type Protocol, type Site, type WithFields } from '../site';
import { admitBearer, callerOf, holderOf, isOurClient, issueTokens, redeemCode, tokenReply } from '../tokens';
import { fileNotice, registerGarminRides, summaryNotice } from './garmin-rides';
import { registerGarminTraining } from './garmin-training';

const ACCESS_SEC = 24 * 3600;
const REFRESH_SEC = 90 * ACCESS_SEC;
/** Garmin's Starter tier has no history, so a new athlete's device syncs their last few rides instead. */
const FIRST_SYNC = { rides: 3, delayMs: 2000 };
const NEEDED_PERMISSIONS = [
  { route: /activityFile/, permission: 'ACTIVITY_EXPORT', label: 'View your rides' },
  { route: /backfill/, permission: 'HISTORICAL_DATA_EXPORT', label: 'View your past rides' },
  { route: /workout|schedule/, permission: 'WORKOUT_IMPORT', label: 'Send workouts to your calendar' },
];

function grantee(site: Site, form: Fields): Athlete | undefined {
  if (form.grant_type === 'refresh_token') {
    const holder = holderOf(site, 'refresh', form.refresh_token);
    return holder && holder.ageSec < REFRESH_SEC ? holder.athlete : undefined;
  }
  const { athlete, query } = redeemCode(site, form.code) ?? {};
  const isProven =
    query?.code_challenge === hash('sha256', form.code_verifier, 'base64url') &&
    form.code_verifier.length >= 43;
  return isProven && query.redirect_uri === form.redirect_uri ? athlete : undefined;
}

function syncDeviceSoon(site: Site, athlete: Athlete): void {
  const activityFiles = athlete.rides.slice(-FIRST_SYNC.rides).map((ride) => fileNotice(site, athlete, ride));
  if (activityFiles.length > 0)
    setTimeout(() => site.notify({ activityFiles }).catch(console.warn), FIRST_SYNC.delayMs);
}

function registerApi(api: FastifyInstance, site: Site): void {
  api.addHook('onRequest', async (request, reply) => {
    const { isRefused, resetSec } = countCall(site, 60);
    if (isRefused)
      return reply.code(429).header('retry-after', resetSec).send({ errorMessage: 'Too many requests' });
    const athlete = admitBearer(site, request, ACCESS_SEC)?.athlete;
    if (!athlete) return reply.code(401).send({ errorMessage: 'Token is not active' });
    const needed = NEEDED_PERMISSIONS.find(({ route }) => route.test(request.url))?.permission;
    if (needed && !athlete.scopes.includes(needed))
      return reply.code(412).send({ errorMessage: `${needed} is required` });
  });

  api.get('/partner-gateway/rest/user/id', async (request) => {
    syncDeviceSoon(site, callerOf(request));
    return { userId: callerOf(request).id };
  });
  api.get('/partner-gateway/rest/user/permissions', async (request) => {
    const permissions = callerOf(request).scopes;
    return site.window.calls % 2 ? permissions : { permissions };
  });
  api.delete('/partner-gateway/rest/user/registration', async (request, reply) => {
    callerOf(request).tokens = [];
    return reply.code(204).send();
  });
  registerGarminRides(api, site);
  registerGarminTraining(api);
}

export const garminProtocol: Protocol = {
  provider: 'garmin',
  name: 'Garmin',
  consentPath: '/oauth2Confirm',
  permissions: NEEDED_PERMISSIONS.map(({ label, permission }) => ({ label, scopes: [permission] })),
  environment: ({ url, switches }) => ({
    GARMIN_TOKEN_URL: `${url()}/di-oauth2-service/oauth/token`,
    GARMIN_API_URL: url(),
    GARMIN_TIER: switches.isEnterprise ? 'enterprise' : 'starter',
  }),

  register(app, site) {
    app.post<WithFields>('/di-oauth2-service/oauth/token', async ({ body }, reply) => {
      if (!isOurClient(site, body)) return reply.code(401).send({ error: 'invalid_client' });
      const athlete = grantee(site, body);
      return athlete
        ? tokenReply(issueTokens(site, athlete), ACCESS_SEC)
        : reply.code(400).send({ error: 'invalid_grant' });
    });
    app.register(async (api) => registerApi(api, site));
  },

  rideNotices(site, athlete, ride, change) {
    if (change === 'delete') return [];
    if (change !== 'create') return [{ manuallyUpdatedActivities: [summaryNotice(athlete, ride)] }];
    const activityFiles = ride.isManual ? [] : [fileNotice(site, athlete, ride)];
    return [{ activityFiles }, { activities: [summaryNotice(athlete, ride)] }];
  },

  accessNotices: (_site, { id: userId, tokens, scopes }) => [
    tokens.length === 0
      ? { deregistrations: [{ userId }] }
      : { userPermissionsChange: [{ userId, permissions: scopes }] },
  ],
};
