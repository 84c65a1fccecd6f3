// The API and the workers may be on different machines, so an upload waits for them in PostgreSQL.
import { and, desc, eq, lte, min, sql } from 'drizzle-orm';

import { MB } from '@/contract/limits';

import type { Database, Transaction } from '../db/database';
import { importChunks, pendingFiles, rideImports } from '../db/schema/imports';
import type { ImportRef } from './import-job';

const CHUNK_BYTES = MB;

export interface ChunkWriter {
  /** The address of the next byte. */
  position(): number;
  write(bytes: Buffer): Promise<void>;
  flush(): Promise<void>;
}

export function chunkWriter(db: Database, { riderId, importId }: ImportRef, from: number): ChunkWriter {
  const held: Buffer[] = [];
  let start = from;
  let end = from;

  async function flush(): Promise<void> {
    if (end === start) return;
    await db
      .insert(importChunks)
      .values({ userId: riderId, importId, start, bytes: Buffer.concat(held.splice(0)) });
    await db
      .update(rideImports)
      .set({ activeAt: sql`now()` })
      .where(eq(rideImports.id, importId));
    start = end;
  }

  return {
    flush,
    position: () => end,
    async write(bytes) {
      for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
        const piece = bytes.subarray(at, at + CHUNK_BYTES);
        held.push(piece);
        end += piece.length;
        if (end - start >= CHUNK_BYTES) await flush();
      }
    },
  };
}

/** The bytes from `start` up to `end`, a piece at a time. */
export type RangeReader = (start: number, end: number) => AsyncGenerator<Buffer>;

interface Chunk {
  start: number;
  bytes: Buffer;
}

export function chunkReader(db: Database, importId: string): RangeReader {
  // Two, because listing an archive goes back and forth between its directory and its entries.
  let recent: Chunk[] = [];

  async function chunkAt(position: number): Promise<Chunk> {
    const holds = ({ start, bytes }: Chunk): boolean => start <= position && position < start + bytes.length;
    const candidates = recent.some(holds)
      ? recent
      : await db
          .select()
          .from(importChunks)
          .where(and(eq(importChunks.importId, importId), lte(importChunks.start, position)))
          .orderBy(desc(importChunks.start))
          .limit(1);
    const chunk = candidates.find(holds);
    if (!chunk) throw new RangeError('No chunk holds this address.');
    if (chunk !== recent[0]) recent = [chunk, ...recent.slice(0, 1)];
    return chunk;
  }

  return async function* (start, end) {
    for (let position = start; position < end;) {
      const chunk = await chunkAt(position);
      const piece = chunk.bytes.subarray(position - chunk.start, end - chunk.start);
      position += piece.length;
      yield piece;
    }
  };
}

/** Files are read in order of address, so nothing before the first pending one is needed again. */
export async function dropReadChunks(tx: Transaction, importId: string): Promise<void> {
  const firstPending = tx
    .select({ start: min(pendingFiles.start) })
    .from(pendingFiles)
    .where(eq(pendingFiles.importId, importId));
  const firstNeeded = sql`coalesce(${firstPending}, ${Number.MAX_SAFE_INTEGER})`;
  const { start, bytes } = importChunks;
  await tx
    .delete(importChunks)
    .where(
      and(
        eq(importChunks.importId, importId),
        lte(start, firstNeeded),
        lte(sql`${start} + length(${bytes})`, firstNeeded),
      ),
    );
}
