import { pipeline } from 'node:stream';
import { createInflateRaw } from 'node:zlib';

import { DrizzleQueryError } from 'drizzle-orm';

import type { RangeReader } from './chunks';
import type { FoundFile } from './pending-files';

/** The file's own bytes. It fails as soon as they pass the size it declared, which is what the limits checked. */
export async function* contentOf(read: RangeReader, file: FoundFile): AsyncGenerator<Buffer> {
  const stored = read(file.start, file.end);
  // The pipeline's errors reach the loop below, so its callback has nothing to do.
  const pieces: AsyncIterable<Buffer> =
    file.packing === 'deflate'
      ? pipeline(stored, createInflateRaw({ chunkSize: 2 ** 17 }), () => {})
      : stored;
  let size = 0;
  for await (const piece of pieces) {
    size += piece.length;
    if (size > file.unpackedBytes) throw new RangeError('An entry is larger than it declared.');
    yield piece;
  }
}

/** For `catch`: blames the bytes for any failure but the database's, which is worth another try. */
export function ifDamaged<Result>(result: Result): (error: unknown) => Result {
  return (error) => {
    if (error instanceof DrizzleQueryError) throw error;
    return result;
  };
}
