import { once } from 'node:events';
import { type IncomingMessage, request } from 'node:http';
import { json } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';

import { eq, sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { rideImports } from '@/server/db/schema/imports';
import { enqueue } from '@/server/jobs/job';
import { FIT_SPORT, fitActivity, gpxFile, tcxFile } from '@/test/builders/ride-files';
import { startTestServer, type TestRider, type TestServer } from '@/test/server/test-server';

import { TIDY_IMPORTS } from '../jobs';
import { added, chunksOf, daysAgo, importFor, refused, upload } from './importing';

let server: TestServer;
let url: string;
beforeAll(async () => {
  server = await startTestServer();
  url = await server.api.listen({ port: 0, host: '127.0.0.1' });
});
afterAll(() => server.close());

/** An upload over a real socket, sent as far as its first file's header. */
function beginUpload(rider: TestRider, headers = {}) {
  const call = request(`${url}/ride-imports`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${rider.token}`,
      'content-type': 'multipart/form-data; boundary=edge',
      ...headers,
    },
  });
  call.on('error', () => call.destroy());
  call.write('--edge\r\nContent-Disposition: form-data; name="file"; filename="ride.fit"\r\n\r\n');
  return call;
}

describe('importing files', () => {
  it('lists each file as added, already there or refused, and keeps none of them', async () => {
    const { rider, files } = await importFor(server, {
      'notes.txt': 'Buy tyres',
      'MONDAY.FIT': fitActivity(daysAgo(1)),
      'Côte 🚴.gpx': gpxFile(daysAgo(1)),
      'empty.fit': '',
      'named%20wrongly.jpg': gzipSync(tcxFile(daysAgo(2))),
      'run.fit': fitActivity(daysAgo(3), FIT_SPORT.running),
    });
    expect(files).toEqual([
      refused('notes.txt', "isn't a FIT, TCX or GPX file"),
      added('MONDAY.FIT'),
      { name: 'Côte 🚴.gpx', outcome: 'duplicate', rideId: files[1].rideId },
      refused('empty.fit', 'empty'),
      added('named wrongly.jpg'),
      refused('run.fit', 'a run'),
    ]);
    expect(await chunksOf(server, rider)).toBe(0);
  });

  it('is done only once records reflect the ride', async () => {
    const rider = await server.onboard();
    const params = await upload(rider, { 'hour.fit': fitActivity(daysAgo(0, 3600)) });
    expect(await rider.call('getRideImport', { params })).toEqual({
      status: 'running',
      progress: 0,
      files: [],
    });

    await server.drain();
    expect(await rider.call('getRideImport', { params })).toMatchObject({ status: 'done', progress: 1 });
    expect((await rider.call('getRecords')).records).toContainEqual(
      expect.objectContaining({ metric: 'p60m', value: 250 }),
    );
  });

  it('refuses a file over 100 MB and imports the one after it', async () => {
    const { files } = await importFor(server, {
      'huge.gpx': Buffer.alloc(100 * 2 ** 20 + 1),
      'ride.fit': fitActivity(daysAgo(1)),
    });
    expect(files).toEqual([refused('huge.gpx', 'at most 100 MB'), added('ride.fit')]);
  });

  it('takes more than a thousand files at once', async () => {
    const rider = await server.onboard();
    const many = Object.fromEntries(Array.from({ length: 1100 }, (_, index) => [`${index}.fit`, 'x']));
    await expect(upload(rider, many)).resolves.toHaveProperty('id');
    await server.ctx.db.delete(rideImports).where(eq(rideImports.userId, rider.id));
  });

  it("hides one rider's import from another", async () => {
    const params = await upload(await server.onboard(), { 'ride.fit': fitActivity(daysAgo(1)) });
    await expect((await server.onboard()).call('getRideImport', { params })).rejects.toMatchObject({
      status: 404,
    });
  });
});

describe('bad uploads', () => {
  it('refuses a form without files, and a body that is no form', async () => {
    const rider = await server.onboard();
    const body = new FormData();
    body.append('file', 'only text');
    await expect(rider.call('importRides', { body })).rejects.toMatchObject({
      message: 'Choose at least one file to import.',
    });
    expect((await rider.send('importRides', { body: { file: 'x' } })).statusCode).toBe(415);
  });

  it('refuses over 2 GB before the bytes arrive', async () => {
    const call = beginUpload(await server.onboard(), { 'content-length': 3 * 2 ** 30 });
    const [response]: IncomingMessage[] = await once(call, 'response');
    expect(await json(response)).toEqual({
      code: 'too_large',
      message: expect.stringContaining('at most 2 GB'),
    });
    call.destroy();
  });

  it('refuses a form that ends inside a file, and keeps nothing', async () => {
    const rider = await server.onboard();
    const [response]: IncomingMessage[] = await once(
      beginUpload(rider).end(Buffer.alloc(3_000_000)),
      'response',
    );
    expect(await json(response)).toMatchObject({ message: expect.stringContaining("didn't arrive whole") });
    expect(await chunksOf(server, rider)).toBe(0);
  });

  it('keeps nothing when the connection drops', async () => {
    const rider = await server.onboard();
    const call = beginUpload(rider);
    call.write(Buffer.alloc(3_000_000));
    await expect.poll(() => chunksOf(server, rider), { timeout: 10_000 }).toBeGreaterThan(0);
    call.destroy();
    await expect.poll(() => chunksOf(server, rider), { timeout: 10_000 }).toBe(0);
  });

  it('sweeps up after a killed API, and spares an upload that is still arriving', async () => {
    const { db } = server.ctx;
    const { id: userId } = await server.onboard();
    const [, arriving] = await db
      .insert(rideImports)
      .values([
        { userId, status: 'receiving', activeAt: sql`now() - interval '20 minutes'` },
        { userId, status: 'receiving' },
      ])
      .returning();
    await enqueue(db, TIDY_IMPORTS, {});
    await server.drain();
    expect(await db.select().from(rideImports).where(eq(rideImports.userId, userId))).toEqual([arriving]);
  });
});
