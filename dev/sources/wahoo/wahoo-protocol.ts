import type { FastifyInstance } from 'fastify';

import { encodeFitActivity } from '@/dev/rides/fit-activity';

import type { Athlete } from '../athletes';
import { countCall, type Fields, type Protocol, type Site, STAND_IN_KEYS, type WithFields } from '../site';
import { failsToFetch, recordingOf } from '../stand-in-ride';
import { admitBearer, callerOf, holderOf, isOurClient, issueTokens, redeemCode, tokenReply } from '../tokens';
import { registerWahooPlans } from './wahoo-plans';
import { registerWahooWorkouts, riddenWorkout } from './wahoo-workouts';

const ACCESS_SEC = 2 * 3600;
const REFRESH_SEC = 60 * 24 * 3600;
const MAX_TOKENS = 10;

function grantee(site: Site, form: Fields): Athlete | undefined {
  if (form.grant_type === 'refresh_token') {
    const holder = holderOf(site, 'refresh', form.refresh_token);
    return holder && holder.ageSec < REFRESH_SEC ? holder.athlete : undefined;
  }
  const consent = redeemCode(site, form.code);
  return consent?.query.redirect_uri === form.redirect_uri ? consent.athlete : undefined;
}

function registerApi(api: FastifyInstance, site: Site): void {
  api.addHook('onRequest', async (request, reply) => {
    const { calls, isRefused, resetSec } = countCall(site, 5 * 60);
    const limits = [25, 5, 1].map((times) => times * site.switches.callLimit);
    reply.headers({
      'x-ratelimit-limit': limits.join(', '),
      'x-ratelimit-remaining': limits.map((limit) => Math.max(0, limit - calls)).join(', '),
      'x-ratelimit-reset': isRefused ? resetSec : 0,
    });
    if (isRefused) return reply.code(429).send({ error: 'Too Many Requests' });

    const holder = admitBearer(site, request, ACCESS_SEC);
    if (!holder) return reply.code(401).send({ error: 'Access token has expired' });
    const { athlete, pair } = holder;
    // Older pairs die only now, at the first call with a newer one.
    athlete.tokens = athlete.tokens.slice(athlete.tokens.indexOf(pair));

    const resource = /^\/v1\/(user|workouts|plans)/.exec(request.url)?.[1];
    const scope = resource && `${resource}_${request.method === 'GET' ? 'read' : 'write'}`;
    if (scope && !athlete.scopes.includes(scope))
      return reply.code(403).send({ error: `${scope} is required` });
  });

  api.get('/user', async (request) => ({ id: BigInt(callerOf(request).id) }));
  api.delete('/permissions', async (request) => {
    callerOf(request).tokens = [];
    return {};
  });
  registerWahooWorkouts(api, site);
  registerWahooPlans(api);
}

export const wahooProtocol: Protocol = {
  provider: 'wahoo',
  name: 'Wahoo',
  consentPath: '/oauth/authorize',
  permissions: [
    { label: 'View your rides', scopes: ['user_read', 'workouts_read', 'offline_data'] },
    { label: 'Send workouts to your calendar', scopes: ['plans_read', 'plans_write', 'workouts_write'] },
  ],
  environment: ({ url }) => ({ WAHOO_API_URL: url(), WAHOO_FILE_ORIGINS: url() }),

  register(app, site) {
    app.post<WithFields>('/oauth/token', async ({ body }, reply) => {
      if (!isOurClient(site, body)) return reply.code(401).send({ error: 'invalid_client' });
      const athlete = grantee(site, body);
      if (!athlete) return reply.code(400).send({ error: 'invalid_grant' });
      if (athlete.tokens.length >= MAX_TOKENS)
        return reply.code(400).send({ error: 'Too many unrevoked access tokens' });
      return {
        ...tokenReply(issueTokens(site, athlete, athlete.tokens), ACCESS_SEC),
        scope: athlete.scopes.join(' '),
      };
    });
    app.get<WithFields>('/files/:athleteId/:rideId', async ({ params }, reply) => {
      const ride = site.athletes.get(params.athleteId)?.rides.find(({ id }) => id === params.rideId);
      return !ride || failsToFetch(ride) ? reply.code(404).send() : encodeFitActivity(recordingOf(ride));
    });
    app.register(async (api) => registerApi(api, site), { prefix: '/v1' });
  },

  rideNotices(site, athlete, ride, change) {
    if (change === 'delete') return [];
    const { workout_summary, ...workout } = riddenWorkout(site, athlete, ride);
    const notice = {
      event_type: 'workout_summary',
      webhook_token: STAND_IN_KEYS.webhookSecret,
      user: { id: BigInt(athlete.id) },
      workout_summary: { ...workout_summary, workout },
    };
    // Wahoo repeats itself whenever it touches the ride's file.
    return [notice, notice];
  },

  accessNotices: () => [],
};
