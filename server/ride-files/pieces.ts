// A file is read a piece at a time, so that its size doesn't set the memory that it takes.
import { pipeline } from 'node:stream';
import { constants, createGunzip } from 'node:zlib';

export type Pieces = AsyncIterable<Buffer>;

const HEAD_BYTES = 2 ** 16;

async function* inPieces(...parts: (Buffer | Pieces)[]): AsyncGenerator<Buffer> {
  for (const part of parts) yield* Buffer.isBuffer(part) ? [part] : part;
}

interface Opened {
  /** Enough of its start to tell the format by. */
  head: Buffer;
  pieces: Pieces;
}

async function peek(file: Buffer | Pieces): Promise<Opened> {
  const rest = inPieces(file);
  const first: Buffer[] = [];
  let size = 0;
  while (size < HEAD_BYTES) {
    const { done, value } = await rest.next();
    if (done) break;
    first.push(value);
    size += value.length;
  }
  return { head: Buffer.concat(first, Math.min(size, HEAD_BYTES)), pieces: inPieces(...first, rest) };
}

/** The file's content, unpacked if it is gzipped. */
export async function openFile(file: Buffer | Pieces): Promise<Opened> {
  const opened = await peek(file);
  if (opened.head[0] !== 0x1f || opened.head[1] !== 0x8b) return opened;
  // With this flush, a stream that was cut off gives what it has instead of failing.
  const gunzip = createGunzip({ finishFlush: constants.Z_SYNC_FLUSH, chunkSize: HEAD_BYTES });
  // The pipeline's errors reach whoever reads from it, so its callback has nothing to do.
  return peek(pipeline(opened.pieces, gunzip, () => {}));
}

export function isUnpackingFault(error: unknown): boolean {
  return String((error as NodeJS.ErrnoException).code).startsWith('Z_');
}
