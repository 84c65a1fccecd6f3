import { callbackify } from 'node:util';

import {
  type Entry,
  fromRandomAccessReaderPromise,
  getFileNameLowLevel,
  RandomAccessReader,
  type ZipFile,
} from 'yauzl';

import type { RangeReader } from './chunks';
import type { FoundFile } from './pending-files';

const PACKING_BY_METHOD: Record<number, FoundFile['packing'] | undefined> = { 0: 'none', 8: 'deflate' };

/** yauzl only lists the archive through this. Entries are read later, by their addresses. */
class StoredArchive extends RandomAccessReader {
  constructor(
    private readonly range: RangeReader,
    private readonly start: number,
  ) {
    super();
  }

  override read = callbackify(async (target: Buffer, offset: number, length: number, position: number) => {
    let filled = 0;
    const from = this.start + position;
    for await (const piece of this.range(from, from + length)) filled += piece.copy(target, offset + filled);
    return filled;
  });
}

/** Names are left undecoded because yauzl would fail the whole archive over one, and none is used as a path. */
export function openZip(read: RangeReader, { start, end }: FoundFile): Promise<ZipFile> {
  return fromRandomAccessReaderPromise(new StoredArchive(read, start), end - start, {
    decodeStrings: false,
    validateEntrySizes: false,
  });
}

export function pathOf({ generalPurposeBitFlag, fileNameRaw, extraFields }: Entry): string {
  return getFileNameLowLevel(generalPurposeBitFlag, fileNameRaw, extraFields, false);
}

export function packingOf(entry: Entry): FoundFile['packing'] {
  return (!entry.isEncrypted() && PACKING_BY_METHOD[entry.compressionMethod]) || 'unreadable';
}
