import { Readable } from 'node:stream';

import { stringify } from 'csv-stringify/sync';
import { eq } from 'drizzle-orm';
import { flattenObject, mapValues, uniq } from 'es-toolkit';
import { ZipFile } from 'yazl';

import { NO_HR, NO_POWER, type RideSamples } from '@/domain/ride/samples';

import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { rideCopies } from '../db/schema/rides';
import { readLoads } from '../fitness/loads';
import type { Download } from '../http/handler';
import { unpackSamples } from '../rides/streams';
import { EXPORTED_TABLES } from './exported-tables';
import { readAccount } from './read-account';

/** An object's fields each get a column, such as `score.total`; a list stays in one cell as JSON. */
function cellsOf(row: object): object {
  return flattenObject(mapValues(row, (value) => (Array.isArray(value) ? JSON.stringify(value) : value)));
}

/** Text that a spreadsheet would run as a formula is escaped, while a negative number stays a number. */
function spreadsheet(rows: object[], columns: string[]): string {
  return stringify(rows, {
    columns,
    header: true,
    bom: true,
    escape_formulas: true,
    cast: {
      date: (date) => date.toISOString(),
      boolean: String,
      number: (number) => ({ value: String(number), escape_formulas: false }),
    },
  });
}

function sampleRows({ stretches, power, hr }: RideSamples): object[] {
  const elapsed = stretches.flatMap(({ start, sec }) =>
    Array.from({ length: sec }, (_, offset) => start - stretches[0].start + offset),
  );
  return elapsed.map((sec, index) => ({
    sec,
    watts: power?.[index] === NO_POWER ? null : power?.[index],
    bpm: hr?.[index] === NO_HR ? null : hr?.[index],
  }));
}

async function* samplesFile(db: Database, recordingId: string): AsyncGenerator<string> {
  for (const copy of await db.select().from(rideCopies).where(eq(rideCopies.id, recordingId))) {
    yield spreadsheet(sampleRows(unpackSamples(copy)), ['sec', 'watts', 'bpm']);
  }
}

/** Samples are read a ride at a time as the download proceeds, so memory doesn't grow with them. */
export async function exportAccount(ctx: ServerContext, riderId: string): Promise<Download> {
  const { db } = ctx;
  const zip = new ZipFile();
  const body = zip.outputStream as Readable;
  const addJson = (name: string, value: unknown): void =>
    zip.addBuffer(Buffer.from(JSON.stringify(value, null, 2)), `${name}.json`);
  function addTable(name: string, rows: object[]): void {
    const cells = rows.map(cellsOf);
    addJson(name, rows);
    zip.addBuffer(Buffer.from(spreadsheet(cells, uniq(cells.flatMap(Object.keys)))), `${name}.csv`);
  }

  const account = await readAccount(ctx, riderId);
  addJson('account', account);
  for (const [name, read] of Object.entries(EXPORTED_TABLES)) addTable(name, await read(db, riderId));

  const { firstRideDate } = await readLoads(db, riderId, account.today, account.today);
  addTable(
    'daily-load',
    firstRideDate ? (await readLoads(db, riderId, firstRideDate, account.today)).days : [],
  );

  for (const { id } of await db
    .select({ id: rideCopies.id })
    .from(rideCopies)
    .where(eq(rideCopies.userId, riderId))) {
    zip.addReadStreamLazy(`samples/${id}.csv`, (give) =>
      give(
        null,
        Readable.from(samplesFile(db, id)).on('error', (error) => body.destroy(error)),
      ),
    );
  }
  zip.end();
  return { name: `pacewright-${account.today}.zip`, type: 'application/zip', body };
}
