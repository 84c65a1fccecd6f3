import { gzipSync } from 'node:zlib';

import { eq, sql } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, expect, it, vi } from 'vitest';

import { rideImports } from '@/server/db/schema/imports';
import { fitActivity, gpxFile, zipFile } from '@/test/builders/ride-files';
import { startTestServer, type TestServer } from '@/test/server/test-server';

import { chunkReader } from '../chunks';
import { importFiles } from '../import-file';
import { holdFiles, nextFiles } from '../pending-files';
import { runImportSlice } from '../run-import';
import { added, chunksOf, daysAgo, refused, upload } from './importing';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterEach(() => void vi.restoreAllMocks());
afterAll(() => server.close());

const NAMES = ['0.fit', '1.fit', '2.fit'];

async function uploadArchive() {
  const rider = await server.onboard();
  const archive = await zipFile(
    Object.fromEntries(NAMES.map((name, days) => [name, fitActivity(daysAgo(days))])),
  );
  const params = await upload(rider, { 'export.zip': archive });
  return {
    rider,
    ref: { riderId: rider.id, importId: params.id },
    result: () => rider.call('getRideImport', { params }),
  };
}

const sliceOf = ({ importId }) => ({
  ctx: server.ctx,
  read: chunkReader(server.ctx.db, importId),
  isOver: () => true,
});

/** Every reading of the clock is 500 ms after the last, so a slice has time for one file. */
function slowDown() {
  let now = 0;
  vi.spyOn(performance, 'now').mockImplementation(() => (now += 500));
}

it('gives way after each slice, with progress that only rises', async () => {
  const { ref, result } = await uploadArchive();
  const seen = [];
  for (let slice = 0; slice < 4; slice++) {
    slowDown();
    await runImportSlice(server.ctx, ref);
    vi.restoreAllMocks();
    seen.push(await result());
  }
  expect(seen.map(({ files }) => files.length)).toEqual([0, 1, 2, 3]);
  expect(seen.map(({ progress }) => Math.round(progress * 3))).toEqual([0, 1, 2, 3]);
  expect(seen.map(({ status }) => status)).toEqual(['running', 'running', 'running', 'done']);
});

it('records each file once when two workers race', async () => {
  const { ref, result } = await uploadArchive();
  await Promise.all([runImportSlice(server.ctx, ref), runImportSlice(server.ctx, ref)]);
  await server.drain();
  expect((await result()).files).toEqual(NAMES.map(added));
});

it('takes over the file of a worker that went silent, and ignores that worker when it wakes', async () => {
  const { ref, result } = await uploadArchive();
  const files = await nextFiles(server.ctx.db, ref.importId);
  await holdFiles(server.ctx.db, files);
  await server.drain();
  await importFiles(sliceOf(ref), files);
  expect((await result()).files).toEqual(NAMES.map(added));
});

it("doesn't blame an archive or its entries when the database fails while they are read", async () => {
  const { db } = server.ctx;
  const { ref, result } = await uploadArchive();
  const readNext = async () => importFiles(sliceOf(ref), await nextFiles(db, ref.importId));
  for (let depth = 0; depth < 2; depth++) {
    await db.execute(sql`alter table import_chunks rename column user_id to away`);
    await expect(readNext()).rejects.toThrow('Failed query');
    await db.execute(sql`alter table import_chunks rename column away to user_id`);
    await readNext();
  }
  await server.drain();
  expect((await result()).files).toEqual(NAMES.map(added));
});

it('gives up on a file that fails every time, and imports the rest', async () => {
  const { rider, ref, result } = await uploadArchive();
  const check = `user_id <> '${rider.id}' or name <> '1.fit' or outcome = 'refused'`;
  await server.ctx.db.execute(sql.raw(`alter table imported_files add check (${check})`));
  for (let attempt = 0; attempt < 6; attempt++) await Promise.allSettled([runImportSlice(server.ctx, ref)]);
  await server.drain();
  expect((await result()).files).toEqual([
    added('0.fit'),
    refused('1.fit', 'went wrong on our side'),
    added('2.fit'),
  ]);
  expect((await rider.call('getRides', { query: {} })).rides).toHaveLength(2);
});

it('reads a file that a worker died holding only if it is too small to have been the cause', async () => {
  const { db } = server.ctx;
  const rider = await server.onboard();
  const params = await upload(rider, {
    'large.gpx.gz': gzipSync(gpxFile(daysAgo(1, 6 * 3600))),
    'small.fit': fitActivity(daysAgo(2)),
  });
  await holdFiles(db, await nextFiles(db, params.id));
  await server.drain();
  expect((await rider.call('getRideImport', { params })).files).toEqual([
    refused('large.gpx.gz', 'went wrong on our side'),
    added('small.fit'),
  ]);
});

it('leaves no row or job when the account is deleted in the middle', async () => {
  const { db } = server.ctx;
  const { rider } = await uploadArchive();
  server.logs.length = 0;
  await Promise.all([server.drain(), rider.call('deleteAccount')]);
  const jobs = await db.execute(
    sql`select from graphile_worker._private_jobs where payload ->> 'riderId' = ${rider.id}`,
  );
  const imports = await db.$count(rideImports, eq(rideImports.userId, rider.id));
  expect([jobs.rowCount, imports, await chunksOf(server, rider)]).toEqual([0, 0, 0]);
  expect(server.logs.join()).not.toContain('failed');
});
