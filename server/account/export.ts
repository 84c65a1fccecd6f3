import { Readable } from 'node:stream';

import { eq, sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';
import { ZipFile } from 'yazl';

import type { ServerContext } from '../context';
import { type Database, oncePerDatabase } from '../db/database';
import { giveWay } from '../db/polls';
import { rideCopies } from '../db/schema/rides';
import { readLoads } from '../fitness/loads';
import type { Download } from '../http/handler';
import { replanIfNewDay } from '../plans/midnight';
import { unpackSamples } from '../rides/streams';
import { type PagedTable, samplesFile, tableFiles } from './export-files';
import { EXPORTED_TABLES } from './exported-tables';
import { readAccount } from './read-account';

/** The quickest. The usual level makes the file only a sixth smaller. */
const PACKING_LEVEL = 1;
const PACKED_AT_ONCE_BYTES = 250_000;
const WORTH_PACKING_ROWS = 20;

const storedSamples = oncePerDatabase((db) => {
  const { id, stretches, powerStream, hrStream } = rideCopies;
  return db
    .select({ stretches, powerStream, hrStream })
    .from(rideCopies)
    .where(eq(id, sql.placeholder('id')))
    .prepare('exported_samples');
});

async function* readSamplesFile(db: Database, id: string): AsyncGenerator<string> {
  for (const copy of await storedSamples(db).execute({ id })) yield* samplesFile(unpackSamples(copy));
}

/**
 * Gives way after each piece, and joins the pieces, since each hand-over to zlib's thread costs. They wait as bytes:
 * text that was built by appending is thousands of objects, which each garbage collection would copy.
 */
async function* givingWay({ pollDb }: ServerContext, pieces: AsyncIterable<string>): AsyncGenerator<Buffer> {
  const held: Buffer[] = [];
  for await (const piece of pieces) {
    held.push(Buffer.from(piece));
    if (sumBy(held, ({ length }) => length) >= PACKED_AT_ONCE_BYTES) yield Buffer.concat(held.splice(0));
    await giveWay(pollDb);
  }
  yield Buffer.concat(held);
}

/** Samples and long tables are read as the download reaches them. */
export async function exportAccount(ctx: ServerContext, riderId: string): Promise<Download> {
  const { db } = ctx;
  const zip = new ZipFile();
  const body = zip.outputStream as Readable;
  function addFile(name: string, pieces: AsyncIterable<string>, compressionLevel = PACKING_LEVEL): void {
    zip.addReadStreamLazy(name, { compressionLevel }, (give) => {
      const content = Readable.from(givingWay(ctx, pieces)).on('error', (error) => body.destroy(error));
      give(null, content);
    });
  }
  function addTable(name: string, table: PagedTable): void {
    const level = table.firstPage.length < WORTH_PACKING_ROWS ? 0 : PACKING_LEVEL;
    const { json, csv } = tableFiles(table);
    addFile(`${name}.json`, json, level);
    addFile(`${name}.csv`, csv, level);
  }

  const account = await readAccount(ctx, riderId);
  if (account.profile) await replanIfNewDay(ctx, { id: riderId, today: account.today });
  const { firstRideDate } = await readLoads(db, riderId, account.today, account.today);
  const loads = firstRideDate ? (await readLoads(db, riderId, firstRideDate, account.today)).days : [];
  const copies = await db
    .select({ id: rideCopies.id })
    .from(rideCopies)
    .where(eq(rideCopies.userId, riderId));

  zip.addBuffer(Buffer.from(JSON.stringify(account, null, 2)), 'account.json');
  for (const [name, read] of Object.entries(EXPORTED_TABLES)) {
    await giveWay(ctx.pollDb);
    addTable(name, await read(db, riderId));
  }
  addTable('daily-load', { firstPage: loads });
  for (const { id } of copies) addFile(`samples/${id}.csv`, readSamplesFile(db, id));
  zip.end();
  return { name: `pacewright-${account.today}.zip`, type: 'application/zip', body };
}
