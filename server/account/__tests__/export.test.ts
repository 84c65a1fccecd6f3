import { text } from 'node:stream/consumers';

import { parse } from 'csv-parse/sync';
import { range } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { fromBufferPromise } from 'yauzl';

import { missedRides } from '@/server/db/schema/sources';
import { type SourceServer, startSourceServer } from '@/test/server/sources';
import { hourAt, rideAt, riderInTraining } from '@/test/server/training';

const FORMULA = '=HYPERLINK("x"), Étape';

let server: SourceServer;
const files = {};
const rowsOf = (name) => parse(files[name], { bom: true, columns: true });

beforeAll(async () => {
  server = await startSourceServer();
  const [rider, other] = [await riderInTraining(server), await riderInTraining(server)];
  await server.link(rider, 'wahoo');
  const spells = [{ sec: 1800, power: 200, hr: 140 }, { gapSec: 600 }, { sec: 1800, power: 200 }];
  await rider.ride(rideAt('2027-02-27T09:00:00Z', spells, { name: FORMULA }));
  await other.ride(hourAt('2027-02-27T09:00:00Z', 200, { name: 'Not this rider' }));
  const missed = { userId: rider.id, provider: 'wahoo' };
  await server.ctx.db
    .insert(missedRides)
    .values(range(450).map((index) => ({ ...missed, externalId: String(index), from: new Date(index % 3) })));
  server.setNow('2027-04-01T08:00:00Z');

  const zip = await fromBufferPromise((await rider.send('exportAccount')).rawPayload);
  for await (const entry of zip.eachEntry())
    files[entry.fileName] = await text(await zip.openReadStreamPromise(entry));
});
afterAll(() => server.close());

test('the export opens after the trial, with the account, plans, rides and loads', () => {
  expect(JSON.parse(files['account.json'])).toMatchObject({
    profile: { ftpW: 250 },
    subscription: { state: 'expired' },
  });
  expect(JSON.parse(files['rides.json'])).toMatchObject([
    { name: FORMULA, durationSec: 3600, tss: expect.closeTo(64) },
  ]);
  expect(rowsOf('goals.csv')).toMatchObject([{ 'goal.kind': 'event' }]);
  expect(rowsOf('connections.csv')).toMatchObject([{ provider: 'wahoo' }]);
  expect(rowsOf('daily-load.csv')).toHaveLength(34);
});

test('samples keep their pauses, and leave an absent reading blank', () => {
  const samples = rowsOf(`samples/${rowsOf('recordings.csv')[0].id}.csv`);
  expect(samples).toHaveLength(3600);
  expect(samples.slice(1799, 1801)).toEqual([
    { sec: '1799', watts: '200', bpm: '140' },
    { sec: '2400', watts: '200', bpm: '' },
  ]);
});

test("a spreadsheet reads a rider's formula as text, and negative form as a number", () => {
  expect(rowsOf('rides.csv')[0].name).toBe(`'${FORMULA}`);
  expect(Number(rowsOf('daily-load.csv')[1].tsb)).toBeCloseTo(64 / 42 - 64 / 7);
});

test("it holds no secret and nothing of another rider's", () => {
  expect(Object.values(files).join()).not.toMatch(/Not this rider|token|hash|argon/i);
});

test('a table of several pages has each row once, in both forms', () => {
  for (const rows of [rowsOf('missed-rides.csv'), JSON.parse(files['missed-rides.json'])])
    expect(rows.map(({ externalId }) => Number(externalId)).sort((a, b) => a - b)).toEqual(range(450));
});
