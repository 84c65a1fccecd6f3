import { randomBytes } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { LIMITS } from '@/contract/limits';
import { rideImports } from '@/server/db/schema/imports';
import { fit, FIT_TYPE, fitActivity, fitFile, gpxFile, tcxFile, zipFile } from '@/test/builders/ride-files';
import { startTestServer, type TestServer } from '@/test/server/test-server';

import { added, chunksOf, daysAgo, importFor, refused, upload } from './importing';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const ride = (days: number) => fitActivity(daysAgo(days));
const monitoring = fitFile([fit.id(FIT_TYPE.monitoring)]);

/** Offsets within an entry's record in the ZIP's directory. */
const RECORD = { flags: 8, unpackedSize: 24, headerOffset: 42, name: 46 };
function rewrite(zip: Buffer, name: string, field: number, value: number) {
  zip.writeUInt32LE(value, zip.lastIndexOf(name) - RECORD.name + field);
}

describe('export archives', () => {
  it.each([
    ['English', 'Activity ID,Activity Date,Activity Name,Activity Type,Activity Description,Filename'],
    ['German', 'Aktivitäts-ID,Aktivitätsdatum,Name der Aktivität,Aktivitätsart,Beschreibung,Dateiname'],
  ])("imports a Strava export in %s with the rides' names, and lists no photos", async (_, header) => {
    const archive = await zipFile({
      'activities/11.fit.gz': gzipSync(ride(1)),
      'media/summit.jpg': randomBytes(1_500_000),
      'activities/12.tcx.gz': gzipSync(`     ${tcxFile(daysAgo(2))}`),
      'activities/13.gpx': gpxFile(daysAgo(3), { type: '' }),
      '__MACOSX/activities/._11.fit.gz': 'shadow',
      'activities.csv': [
        `\uFEFF${header}`,
        '1,"Feb 27, 2027","Côte, ""twice""",Ride,"Two\nlines",activities/11.fit.gz',
        '2,"Feb 26, 2027",Home,Ride,,activities/12.tcx.gz',
        '3,"Feb 25, 2027",Jog,Run,,activities/13.gpx',
        '4,"Feb 24, 2027",Typed in,Ride,,',
      ].join('\r\n'),
    });
    const { rider, files } = await importFor(server, { 'export.zip': archive });
    expect(files).toEqual([
      added('activities/11.fit.gz'),
      added('activities/12.tcx.gz'),
      refused('activities/13.gpx', 'a run'),
    ]);
    const { rides } = await rider.call('getRides', { query: {} });
    expect(rides.map(({ name }) => name)).toEqual(['Côte, "twice"', 'Home']);
  });

  it.each([true, false])(
    'finds the rides in a Garmin export (deflated: %s), and logs no file name',
    async (compress) => {
      const folder = 'DI_CONNECT/DI-Connect-Uploaded-Files';
      const contents = {
        [`${folder}/Part1.zip`]: await zipFile({
          'jo@example.com_1.fit': monitoring,
          'jo@example.com_2.fit': ride(1),
        }),
        [`${folder}/Part2.zip`]: await zipFile({
          'filler.bin': randomBytes(1_500_000),
          'jo@example.com_3.fit': ride(2),
        }),
        'DI_CONNECT/DI-Connect-Device/backup.zip': await zipFile({ 'settings.json': '{}' }),
      };
      const { rider, files } = await importFor(server, { download: await zipFile(contents, { compress }) });
      expect(files).toEqual([added('jo@example.com_2.fit'), added('jo@example.com_3.fit')]);
      expect(await chunksOf(server, rider)).toBe(0);
      expect(server.logs.join()).not.toContain('jo@');
    },
  );

  it.each([{ 'photo.jpg': 'x' }, { 'day.fit': monitoring }])(
    'says so when an archive holds no activities (%#)',
    async (contents) => {
      const { files } = await importFor(server, { 'export.zip': await zipFile(contents) });
      expect(files).toMatchObject([{ reason: expect.stringContaining('holds no FIT, TCX or GPX') }]);
    },
  );
});

describe('limits', () => {
  it('opens two levels of nesting and refuses a third', async () => {
    let archive = await zipFile({ '3.fit': ride(3) });
    for (const level of [2, 1, 0])
      archive = await zipFile({ [`${level}.fit`]: ride(level), 'inner.zip': archive });
    const { files } = await importFor(server, { 'outer.zip': archive });
    expect(files).toEqual([
      added('0.fit'),
      added('1.fit'),
      added('2.fit'),
      refused('inner.zip', 'at most 2 levels'),
    ]);
  });

  it('refuses an archive that would unpack to over 20 GB', async () => {
    const names = ['a.fit', 'b.fit', 'c.fit', 'd.fit', 'e.fit', 'f.fit'];
    const archive = await zipFile(Object.fromEntries(names.map((name) => [name, 'x'])));
    for (const name of names) rewrite(archive, name, RECORD.unpackedSize, 4e9);
    expect((await importFor(server, { 'big.zip': archive })).files).toEqual([
      refused('big.zip', 'at most 20 GB'),
    ]);
  });

  it('counts the entries of nested archives towards one limit', async () => {
    const rider = await server.onboard();
    const archive = await zipFile({ '1.fit': ride(1), 'inner.zip': await zipFile({ '2.fit': ride(2) }) });
    const params = await upload(rider, { 'outer.zip': archive });
    await server.ctx.db
      .update(rideImports)
      .set({ entries: LIMITS.archiveEntries - 2 })
      .where(eq(rideImports.id, params.id));
    await server.drain();
    const { files } = await rider.call('getRideImport', { params });
    expect(files).toEqual([added('1.fit'), refused('inner.zip', 'at most 200,000 files')]);
  });
});

describe('damage', () => {
  it('refuses a cut-off archive and imports the file beside it', async () => {
    const cut = (await zipFile({ '1.fit': ride(1) })).subarray(0, -30);
    const { files } = await importFor(server, { 'cut.zip': cut, '2.fit': ride(2) });
    expect(files).toEqual([refused('cut.zip', 'damaged or incomplete'), added('2.fit')]);
  });

  it('refuses only the entries that are lost, locked or larger than they declare', async () => {
    const archive = await zipFile({
      'lost.fit': ride(1),
      'locked.fit': ride(2),
      'liar.fit': ride(3),
      'good.fit': ride(4),
    });
    rewrite(archive, 'lost.fit', RECORD.headerOffset, 7);
    rewrite(archive, 'locked.fit', RECORD.flags, 1);
    rewrite(archive, 'liar.fit', RECORD.unpackedSize, 10);
    expect((await importFor(server, { 'export.zip': archive })).files).toEqual([
      refused('lost.fit', 'damaged'),
      refused('locked.fit', 'password'),
      refused('liar.fit', 'damaged'),
      added('good.fit'),
    ]);
  });

  it('finishes with a result whichever bytes of an archive are changed', async () => {
    const rider = await server.onboard();
    const archive = await zipFile({
      'activities.csv': 'a,b',
      '1.fit': ride(1),
      'in.zip': await zipFile({ '2.fit': ride(2) }),
    });
    const changes = fc.array(fc.tuple(fc.noBias(fc.nat(archive.length - 1)), fc.nat(255)), {
      minLength: 1,
      maxLength: 4,
    });
    const copies = fc.sample(changes, 50).map((damage, index) => {
      const copy = Buffer.from(archive);
      for (const [at, byte] of damage) copy[at] = byte;
      return [`${index}.zip`, copy];
    });
    const params = await upload(rider, Object.fromEntries(copies));
    await server.drain();
    expect(await rider.call('getRideImport', { params })).toMatchObject({ status: 'done' });
    expect(await chunksOf(server, rider)).toBe(0);
  });
});
