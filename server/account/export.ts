import { Readable } from 'node:stream';
import { setImmediate as giveWay } from 'node:timers/promises';

import { eq, sql } from 'drizzle-orm';
import { ZipFile } from 'yazl';

import type { ServerContext } from '../context';
import { type Database, oncePerDatabase } from '../db/database';
import { rideCopies } from '../db/schema/rides';
import { readLoads } from '../fitness/loads';
import type { Download } from '../http/handler';
import { unpackSamples } from '../rides/streams';
import { type Pages, samplesFile, tableFiles } from './export-files';
import { EXPORTED_TABLES } from './exported-tables';
import { readAccount } from './read-account';

/** The usual level takes four times the CPU for a slightly smaller file. */
const PACKING = { compressionLevel: 1 };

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

async function* givingWay(pieces: AsyncIterable<string>): AsyncGenerator<string> {
  for await (const piece of pieces) yield await giveWay(piece);
}

/** Each file is read and written as the download reaches it. */
export async function exportAccount(ctx: ServerContext, riderId: string): Promise<Download> {
  const { db } = ctx;
  const zip = new ZipFile();
  const body = zip.outputStream as Readable;
  function addFile(name: string, pieces: AsyncIterable<string>): void {
    zip.addReadStreamLazy(name, PACKING, (give) => {
      const content = Readable.from(givingWay(pieces)).on('error', (error) => body.destroy(error));
      give(null, content);
    });
  }
  function addTable(name: string, pages: Pages): void {
    const { json, csv } = tableFiles(pages);
    addFile(`${name}.json`, json);
    addFile(`${name}.csv`, csv);
  }

  const account = await readAccount(ctx, riderId);
  const { firstRideDate } = await readLoads(db, riderId, account.today, account.today);
  const loads = firstRideDate ? (await readLoads(db, riderId, firstRideDate, account.today)).days : [];
  const copies = await db
    .select({ id: rideCopies.id })
    .from(rideCopies)
    .where(eq(rideCopies.userId, riderId));

  zip.addBuffer(Buffer.from(JSON.stringify(account, null, 2)), 'account.json');
  for (const [name, read] of Object.entries(EXPORTED_TABLES)) addTable(name, () => read(db, riderId));
  addTable('daily-load', () => [loads]);
  for (const { id } of copies) addFile(`samples/${id}.csv`, readSamplesFile(db, id));
  zip.end();
  return { name: `pacewright-${account.today}.zip`, type: 'application/zip', body };
}
