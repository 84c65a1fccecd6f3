import { sql } from 'drizzle-orm';
import { fastify } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { expect, onTestFinished, test } from 'vitest';

import { releases } from '@/server/db/schema/workers';
import { replyWithError } from '@/server/http/error-replies';
import { startTestServer } from '@/test/server/test-server';

import { DEMO_LOGIN } from '../demo/demo-login';
import { registerDevRoutes } from '../dev-routes';
import { refuseReleaseDatabase } from '../release-database';

const PHONE = { remoteAddress: '192.0.2.7', headers: { host: '192.0.2.1:4000' } };

const api = fastify().setErrorHandler(replyWithError).setValidatorCompiler(validatorCompiler);
registerDevRoutes(api, {
  ctx: { settings: { WEB_ORIGINS: ['http://localhost:8081'] }, clock: { now: () => new Date() } },
  mail: { mails: [] },
  pushGateway: { pushes: [{ token: 'mine' }, { token: 'theirs' }] },
  moveClock: async () => {},
});

test.each([
  ['a script on this machine', true, {}],
  ['their own form', true, { headers: { origin: 'null', 'sec-fetch-site': 'same-origin' } }],
  ['another machine, even one that asks for localhost', false, { remoteAddress: '192.0.2.7' }],
  ["a foreign page's form", false, { headers: { origin: 'https://foreign.example' } }],
  ['a sandboxed page', false, { headers: { origin: 'null', 'sec-fetch-site': 'cross-site' } }],
  ['a foreign name that points here', false, { headers: { host: 'foreign.example:4000' } }],
  ['a tunnel', false, { headers: { 'x-forwarded-for': '192.0.2.7' } }],
])('the controls answer %s: %s', async (_, answers, from) => {
  const replies = await Promise.all([
    api.inject({ ...from, url: '/dev/mails' }),
    api.inject({ ...from, method: 'POST', url: '/dev?action=clock', payload: {} }),
  ]);
  expect(replies.map(({ statusCode }) => statusCode)).toEqual(answers ? [200, 303] : [404, 404]);
});

test('a phone on the network gets its own pushes', async () => {
  const reply = await api.inject({ ...PHONE, url: '/stand-ins/pushes/mine' });
  expect(reply.json()).toEqual({ pushes: [{ token: 'mine' }] });
});

test('a database that a release has used is refused, also one from before releases left a mark', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const { db, settings } = server.ctx;
  const open = () => refuseReleaseDatabase(settings.DATABASE_URL);
  await server.signUp();
  await open();

  await db.insert(releases).values({ version: '2.0.0' });
  await expect(open()).rejects.toThrow('A release has used this database');
  await db.execute(sql`drop table ${releases}`);
  await expect(open()).rejects.toThrow('A release has used this database');
  await server.signUp(DEMO_LOGIN.email);
  await open();
});
