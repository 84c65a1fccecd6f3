import { getUnixTime } from 'date-fns/getUnixTime';
import type { FastifyInstance } from 'fastify';

import type { Athlete } from '../athletes';
import type { Protocol, Site, WithFields } from '../site';
import { holderOf, isOurClient, issueTokens, redeemCode, tokenReply } from '../tokens';
import { ACCESS_SEC, READ_RIDES, registerStravaApi, SPORT_TYPES, stravaError } from './strava-api';

const RENEWED_WITHIN_SEC = 3600;

function registerOAuth(app: FastifyInstance, site: Site): void {
  app.post<WithFields>('/oauth/token', async ({ body }, reply) => {
    const refuse = (resource: string, field: string): unknown =>
      reply.code(400).send(stravaError('Bad Request', resource, field));
    if (!isOurClient(site, body)) return refuse('Application', 'client_id');

    if (body.grant_type === 'authorization_code') {
      const athlete = redeemCode(site, body.code)?.athlete;
      if (!athlete) return refuse('RequestToken', 'code');
      const scope = ['read', ...athlete.scopes].join(' ');
      return {
        ...tokenReply(issueTokens(site, athlete), ACCESS_SEC),
        scope,
        athlete: { id: BigInt(athlete.id) },
      };
    }
    const holder = holderOf(site, 'refresh', body.refresh_token);
    if (!holder) return refuse('RefreshToken', 'refresh_token');
    const leftSec = ACCESS_SEC - holder.ageSec;
    return leftSec > RENEWED_WITHIN_SEC
      ? tokenReply(holder.pair, leftSec)
      : tokenReply(issueTokens(site, holder.athlete), ACCESS_SEC);
  });

  app.post<WithFields>('/oauth/revoke', async ({ headers, body }, reply) => {
    const [client_id, client_secret] = atob(headers.authorization?.replace('Basic ', '') ?? '').split(':');
    if (!isOurClient(site, { client_id, client_secret })) return reply.code(401).send();
    const holder = holderOf(site, 'refresh', body.token) ?? holderOf(site, 'access', body.token);
    if (holder) holder.athlete.tokens = [];
    return reply.send();
  });
}

function event({ clock }: Site, { id }: Athlete, fields: object): object {
  return {
    owner_id: BigInt(id),
    subscription_id: 1,
    event_time: getUnixTime(clock.now()),
    updates: {},
    ...fields,
  };
}

export const stravaProtocol: Protocol = {
  provider: 'strava',
  name: 'Strava',
  consentPath: '/oauth/authorize',
  permissions: [{ label: 'View your rides', scopes: [READ_RIDES] }],
  environment: (site) => ({
    STRAVA_OAUTH_URL: `${site.url()}/oauth`,
    STRAVA_API_URL: `${site.url()}/api/v3`,
  }),

  register(app, site) {
    registerOAuth(app, site);
    app.register(async (api) => registerStravaApi(api, site), { prefix: '/api/v3' });
    app.get('/activities/:id', async () => "On Strava itself, this is the ride's page.");
  },

  rideNotices(site, athlete, { id, outing, sport = 'ride' }, change) {
    const aspect = {
      create: { aspect_type: 'create' },
      delete: { aspect_type: 'delete' },
      rename: { aspect_type: 'update', updates: { title: outing.name } },
      retype: { aspect_type: 'update', updates: { type: SPORT_TYPES[sport] } },
    }[change];
    return [event(site, athlete, { object_type: 'activity', object_id: BigInt(id), ...aspect })];
  },

  accessNotices(site, athlete) {
    const revocation = {
      object_type: 'athlete',
      object_id: BigInt(athlete.id),
      aspect_type: 'update',
      updates: { authorized: 'false' },
    };
    return athlete.tokens.length === 0 ? [event(site, athlete, revocation)] : [];
  },
};
