import { eq } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, expect, it } from 'vitest';

import { LIMITS } from '@/contract/limits';
import { rideImports } from '@/server/db/schema/imports';
import { fitActivity, zipFile } from '@/test/builders/ride-files';
import { startTestServer, type TestServer } from '@/test/server/test-server';

import { added, daysAgo, importFor, refused, upload } from './importing';

const USUAL_LIMITS = { ...LIMITS };
const FILES = { 'ride.fit': fitActivity(daysAgo(1)) };

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterEach(() => void Object.assign(LIMITS, USUAL_LIMITS));
afterAll(() => server.close());

it('stores nothing of an inner archive that is out of all proportion to its upload, and imports the rest', async () => {
  const inner = await zipFile({ 'zeros.fit': Buffer.alloc(20_000_000) }, { compress: false });
  const { rider, files } = await importFor(server, {
    'outer.zip': await zipFile({ 'inner.zip': inner, ...FILES }),
  });
  expect(files).toEqual([refused('inner.zip', '50 times'), added('ride.fit')]);
  const [{ storedBytes }] = await server.ctx.db
    .select()
    .from(rideImports)
    .where(eq(rideImports.userId, rider.id));
  expect(storedBytes).toBeLessThan(30_000);
});

it('says so of an archive with no rides, also beside other files', async () => {
  const { files } = await importFor(server, {
    'notes.zip': await zipFile({ 'notes.md': 'Pump tyres' }),
    ...FILES,
  });
  expect(files).toEqual([refused('notes.zip', 'holds no FIT'), added('ride.fit')]);
});

it.each([{ waitingUploads: 1 }, { waitingBytes: 100 }])(
  "makes one rider's upload wait at %o",
  async (limit) => {
    const [rider, other] = [await server.onboard(), await server.onboard()];
    await upload(rider, FILES);
    Object.assign(LIMITS, limit);
    await expect(upload(rider, FILES)).rejects.toMatchObject({
      status: 429,
      message: expect.stringContaining('can wait'),
    });
    await upload(other, { 'empty.fit': '' });
    await server.drain();
    await upload(rider, { 'empty.fit': '' });
  },
);

it.each([{ storedRecordings: 1 }, { storedBytes: 10 }])(
  'takes no more rides from an account at %o',
  async (limit) => {
    const { rider } = await importFor(server, FILES);
    const params = await upload(rider, FILES);
    Object.assign(LIMITS, limit);
    await server.drain();
    expect((await rider.call('getRideImport', { params })).files).toEqual([
      refused('ride.fit', 'Delete some rides'),
    ]);
    await expect(upload(rider, FILES)).rejects.toMatchObject({ status: 413 });
  },
);

it('stops reading an upload whose result is full, and says so', async () => {
  const rider = await server.onboard();
  const params = await upload(rider, FILES);
  Object.assign(LIMITS, { uploadActivities: 0 });
  await server.drain();
  expect(await rider.call('getRideImport', { params })).toMatchObject({
    status: 'done',
    files: [refused('The remaining files', 'Add them in parts')],
  });
});
