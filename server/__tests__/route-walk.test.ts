import { merge } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { errorSchema } from '@/contract/errors';
import type { Route } from '@/contract/route';
import { routes } from '@/contract/routes';
import { uploadForm } from '@/test/builders/ride-files';
import { apiClient } from '@/test/server/api-client';
import { rowsMentioning } from '@/test/server/catalogue';
import { accountInputs } from '@/test/server/route-inputs/account';
import { connectionInputs } from '@/test/server/route-inputs/connections';
import { eventInputs } from '@/test/server/route-inputs/events';
import { planInputs } from '@/test/server/route-inputs/plans';
import { progressInputs } from '@/test/server/route-inputs/progress';
import { rideInputs } from '@/test/server/route-inputs/rides';
import { startTestServer, TEST_START, type TestServer } from '@/test/server/test-server';
import { riderInTraining } from '@/test/server/training';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const routesWhere = (keep: (route: Route) => unknown) =>
  Object.keys(routes).filter((name) => keep(routes[name]));
const JSON_ROUTES = routesWhere(({ body }) => typeof body === 'object');

/**
 * A rider with one of everything that a path can name, and a well-formed input for every route. Each subject gives
 * `ids` by a path's first part, other `params`, `fields` by name, and `fieldsOf` a first part where they differ.
 */
async function riderWithEverything() {
  const rider = await riderInTraining(server);
  const given = { ids: {}, params: {}, fields: {}, fieldsOf: {} };
  for (const inputs of [accountInputs, connectionInputs, planInputs, rideInputs, progressInputs, eventInputs])
    merge(given, await inputs(rider));

  function inputFor(name) {
    const { path, query, body } = routes[name];
    const resource = path.split('/')[1];
    const fields = { ...given.fields, ...given.fieldsOf[resource] };
    const pick = (schema) => {
      const { shape } = schema?.options?.[0] ?? schema ?? {};
      return shape && Object.fromEntries(Object.keys(shape).map((field) => [field, fields[field]]));
    };
    return {
      params: { id: given.ids[resource], ...given.params },
      query: pick(query),
      body: body === 'multipart' ? uploadForm({ 'ride.fit': '' }) : pick(body),
    };
  }
  return { ...rider, inputFor };
}

function outcomeOf(response) {
  return { status: response.statusCode, code: errorSchema.strict().parse(response.json()).code };
}

describe('who may call', () => {
  let owner, intruder, newcomer;
  beforeAll(async () => {
    [owner, intruder, newcomer] = [
      await riderWithEverything(),
      await riderWithEverything(),
      await server.signUp(),
    ];
  });

  test.each(routesWhere(({ access }) => access !== 'public'))(
    '%s answers 401 with no token or a made-up one',
    async (name) => {
      for (const caller of [server.stranger, apiClient(server.api, 'made-up')]) {
        expect(outcomeOf(await caller.send(name, owner.inputFor(name)))).toEqual({
          status: 401,
          code: 'signed_out',
        });
      }
    },
  );

  test.each(routesWhere(({ access }) => ['rider', 'subscriber'].includes(access)))(
    '%s answers 409 before onboarding',
    async (name) => {
      expect(outcomeOf(await newcomer.send(name, owner.inputFor(name)))).toEqual({
        status: 409,
        code: 'onboarding_required',
      });
    },
  );

  test.each(routesWhere(({ path }) => path.includes(':id')))(
    "%s answers 404 for another rider's id, and changes nothing of theirs",
    async (name) => {
      const before = await rowsMentioning(server.ctx.db, owner.id);
      expect(outcomeOf(await intruder.send(name, owner.inputFor(name)))).toEqual({
        status: 404,
        code: 'not_found',
      });
      expect(await rowsMentioning(server.ctx.db, owner.id)).toEqual(before);
    },
  );

  test("a ride can't be linked to another rider's workout, nor a list paged from another's cursor", async () => {
    const link = { ...intruder.inputFor('linkRide'), body: owner.inputFor('linkRide').body };
    expect((await intruder.send('linkRide', link)).statusCode).toBe(404);

    const [{ id }] = (await owner.call('getPlanChanges')).changes;
    expect((await intruder.send('getPlanChanges', { query: { cursor: id } })).statusCode).toBe(404);
  });

  test('an ended trial answers 402 everywhere but sign-in, settings, links, export and deletion', async () => {
    const rider = await riderWithEverything();
    const staysOpen =
      /^\/(health|ready|features|reminder|rides\/recorded|auth|account|onboarding|profile|availability|thresholds|push-token|subscription|connections)/;
    server.setNow('2027-03-16T08:00:00Z');
    for (const name of routesWhere(
      ({ path, method }) => path !== '/auth/logout' && `${method} ${path}` !== 'DELETE /account',
    )) {
      const { statusCode } = await rider.send(name, rider.inputFor(name));
      expect([name, statusCode === 402, statusCode < 500]).toEqual([
        name,
        !staysOpen.test(routes[name].path),
        name !== 'getReadiness',
      ]);
    }
    expect((await rider.send('deleteAccount')).statusCode).toBe(204);
    server.setNow(TEST_START);
  });
});

const ODD_VALUES = [
  null,
  '',
  'nul\0',
  '\ud800',
  "'; --",
  'x'.repeat(3000),
  '0000-01-01',
  '2027-02-30',
  '1990-01-01',
  '2099-12-31',
  -1,
  0.5,
  2 ** 31,
  1e300,
  [],
  {},
];

/** Copies of `value`, each with one field, at any depth, replaced by an odd value. */
function oddVersions(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.keys(value).flatMap((key) =>
    [...ODD_VALUES, ...oddVersions(value[key])].map((odd) =>
      Object.assign(structuredClone(value), { [key]: odd }),
    ),
  );
}

describe('bad input', () => {
  let rider;
  beforeAll(async () => void (rider = await riderWithEverything()));

  function sendRaw(name, payload, type = 'application/json') {
    const { method, path } = routes[name];
    const url = path.replace(/:(\w+)/, (_, param) => rider.inputFor(name).params[param]);
    return server.api.inject({
      method,
      url,
      payload,
      headers: { authorization: `Bearer ${rider.token}`, 'content-type': type },
    });
  }

  test.each(JSON_ROUTES)('%s refuses a malformed, mistyped or oversized body', async (name) => {
    for (const payload of ['{"a":', '[]', 'null', ''])
      expect(outcomeOf(await sendRaw(name, payload))).toEqual({ status: 400, code: 'invalid_input' });
    expect(outcomeOf(await sendRaw(name, '<a/>', 'application/xml'))).toEqual({
      status: 415,
      code: 'unsupported_type',
    });

    const oversized = await sendRaw(name, JSON.stringify({ padding: 'x'.repeat(300_000) }));
    expect([oversized.statusCode, oversized.json().message]).toEqual([
      413,
      'A request can be at most 256 KB.',
    ]);
  });

  test('an upload that is not multipart, or is cut short, is refused', async () => {
    const cutShort = '--b\r\ncontent-disposition: form-data; name="file"; filename="a.fit"\r\n\r\nabc';
    expect((await sendRaw('importRides', '{}')).statusCode).toBe(415);
    expect((await sendRaw('importRides', cutShort, 'multipart/form-data; boundary=b')).statusCode).toBe(400);
    expect((await sendRaw('importRides', cutShort, 'multipart/form-data')).statusCode).toBe(400);
  });

  test.each(routesWhere(({ params }) => params))('%s answers 400 for a malformed path', async (name) => {
    const params = { id: "1'\0", provider: 'polar', kind: 'constructor' };
    expect(outcomeOf(await rider.send(name, { ...rider.inputFor(name), params }))).toEqual({
      status: 400,
      code: 'invalid_input',
    });
  });

  test.each(routesWhere(({ body, query }) => typeof body === 'object' || query))(
    '%s never fails on an odd value in any field',
    async (name) => {
      const input = rider.inputFor(name);
      for (const part of ['body', 'query']) {
        for (const odd of oddVersions(input[part])) {
          const { statusCode } = await rider.send(name, { ...input, [part]: odd });
          expect(statusCode, JSON.stringify(odd).slice(0, 300)).toBeLessThan(500);
        }
      }
    },
  );
});

test('the release server has no dev routes', async () => {
  for (const [method, url] of [
    ['PUT', '/dev/clock'],
    ['GET', '/dev/pushes'],
    ['POST', '/dev/receipts'],
    ['GET', '/dev'],
  ]) {
    expect(outcomeOf(await server.api.inject({ method, url }))).toEqual({ status: 404, code: 'not_found' });
  }
});
