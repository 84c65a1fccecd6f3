import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import formBody from '@fastify/formbody';
import { fastify, type FastifyInstance } from 'fastify';
import { stringify } from 'lossless-json';

import type { Clock } from '@/server/services';
import type { Environment } from '@/server/settings';
import { expectSuccess, send } from '@/server/sources/wire/source-http';
import { parseSourceJson } from '@/server/sources/wire/source-json';

import { type AthleteControls, athleteControls } from './athlete-controls';
import type { AthleteStore } from './athletes';
import { registerConsentPage } from './consent-page';
import { type Protocol, type Site, STAND_IN_KEYS, type Switches } from './site';

const LOOPBACK = '127.0.0.1';
const USUAL_SWITCHES: Switches = {
  isDown: false,
  delayMs: 0,
  refusesOurKeys: false,
  dropsWebhooks: false,
  callLimit: 1_000_000,
  stockDays: 100,
  isEnterprise: false,
};

export interface StandInOptions {
  clock: Clock;
  /** Where webhooks go. A function serves when the API's port isn't known yet. */
  apiUrl: string | (() => string);
  /** This machine's address on its network, so that a phone can open the consent pages. */
  networkHost?: string;
  /** Keeps athletes and their tokens across restarts. */
  stateFile?: string;
  switches?: Partial<Switches>;
}

export interface StandIn extends AthleteControls, Pick<Site, 'url' | 'switches' | 'notify'> {
  environment: Environment;
  /** The method and route of each request so far. */
  requests: string[];
  close(): Promise<void>;
}

async function createServer({ switches }: Site, requests: string[]): Promise<FastifyInstance> {
  const app = fastify({ forceCloseConnections: true });
  await app.register(formBody);
  app.decorateRequest('athlete', null);
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    async (_request: unknown, text: string) => parseSourceJson(text),
  );
  app.setReplySerializer((reply) => stringify(reply) ?? '');
  app.addHook('onRequest', async ({ method, routeOptions }, reply) => {
    requests.push(`${method} ${routeOptions.url}`);
    if (switches.delayMs) await sleep(switches.delayMs);
    if (switches.isDown) return reply.code(503).type('text/html').send('<h1>Service unavailable</h1>');
  });
  return app;
}

export async function startStandIn(
  protocol: Protocol,
  store: AthleteStore,
  options: StandInOptions,
): Promise<StandIn> {
  const { clock, apiUrl, networkHost } = options;
  const urlAt = (host: string): string => `http://${host}:${(app.server.address() as AddressInfo).port}`;
  const site: Site = {
    url: () => urlAt(LOOPBACK),
    clock,
    switches: { ...USUAL_SWITCHES, ...options.switches },
    athletes: store.athletes[protocol.provider],
    consents: new Map(),
    window: { index: 0, calls: 0 },
    async notify(json) {
      if (site.switches.dropsWebhooks) return;
      const url = `${typeof apiUrl === 'string' ? apiUrl : apiUrl()}/webhooks/${protocol.provider}/${STAND_IN_KEYS.webhookSecret}`;
      expectSuccess(await send({ method: 'POST', url, json }));
    },
  };

  const requests: string[] = [];
  const app = await createServer(site, requests);
  app.addHook('onResponse', async () => store.saveSoon());
  registerConsentPage(app, site, protocol);
  protocol.register(app, site);
  await app.listen({ port: 0, host: networkHost ? '0.0.0.0' : LOOPBACK });

  const prefix = protocol.provider.toUpperCase();
  return {
    ...athleteControls(site, protocol, store),
    url: site.url,
    switches: site.switches,
    notify: site.notify,
    requests,
    environment: {
      [`${prefix}_CLIENT_ID`]: STAND_IN_KEYS.clientId,
      [`${prefix}_CLIENT_SECRET`]: STAND_IN_KEYS.clientSecret,
      [`${prefix}_WEBHOOK_SECRET`]: STAND_IN_KEYS.webhookSecret,
      [`${prefix}_AUTHORIZE_URL`]: urlAt(networkHost ?? LOOPBACK) + protocol.consentPath,
      ...protocol.environment(site),
    },
    close: () => app.close(),
  };
}
