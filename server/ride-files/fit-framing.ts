// The decoder takes only whole files, and keeps every message of one in memory. So a file is first cut down
// to the messages that a ride needs, up to the point where it ends or is damaged.
import { TOO_LONG } from '@/domain/ride/clean-ride';
import type { Refusal } from '@/domain/ride/refusal';

import { MAX_RECORDS, MAX_RIDES } from './activity';

// Without their descriptions, developer fields are skipped, so an app's estimate can't replace measured power.
const NEEDED = new Set(
  Object.values({
    fileId: 0,
    sport: 12,
    session: 18,
    lap: 19,
    record: 20,
    event: 21,
    deviceInfo: 23,
    activity: 34,
  }),
);
const DATA_SIZE_OFFSET = 4;
const CHECKSUM_BYTES = 2;
const COMPRESSED_TIME_BIT = 0x80;
const DEFINITION_BIT = 0x40;
const DEVELOPER_FIELDS_BIT = 0x20;
const FIELD_DEFINITION_BYTES = 3;

interface Frame {
  bytes: number;
  isNeeded: boolean;
}

export function isFit(bytes: Buffer): boolean {
  return (bytes[0] === 12 || bytes[0] === 14) && bytes.toString('latin1', 8, 12) === '.FIT';
}

/** The message at `start`. A definition also enters the frame of its data messages in `defined`. */
function frameAt(data: Buffer, start: number, defined: Frame[]): Frame | undefined {
  const header = data[start];
  if (header & COMPRESSED_TIME_BIT) return defined[(header >> 5) & 0x03];
  if (!(header & DEFINITION_BIT)) return header & DEVELOPER_FIELDS_BIT ? undefined : defined[header & 0x0f];

  let end = start + 5;
  let dataBytes = 1;
  for (let lists = header & DEVELOPER_FIELDS_BIT ? 2 : 1; lists > 0; lists--) {
    for (let fields = data[end++]; fields > 0; fields--, end += FIELD_DEFINITION_BYTES)
      dataBytes += data[end + 1];
  }
  const architecture = data[start + 2];
  if (end > data.length || architecture > 1) return undefined;
  const isNeeded = NEEDED.has(
    architecture === 0 ? data.readUInt16LE(start + 3) : data.readUInt16BE(start + 3),
  );
  defined[header & 0x0f] = { bytes: dataBytes, isNeeded };
  return { bytes: end - start, isNeeded };
}

function trimFile(header: Buffer, data: Buffer): { file: Buffer<ArrayBuffer>; messages: number } {
  const file = Buffer.alloc(header.length + data.length);
  const defined: Frame[] = [];
  let size = header.copy(file);
  let messages = 0;
  for (let start = 0; start < data.length && messages <= MAX_RECORDS;) {
    const frame = frameAt(data, start, defined);
    if (!frame || start + frame.bytes > data.length) break;
    if (frame.isNeeded) {
      size += data.copy(file, size, start, start + frame.bytes);
      messages++;
    }
    start += frame.bytes;
  }
  file.writeUInt32LE(size - header.length, DATA_SIZE_OFFSET);
  return { file: file.subarray(0, size), messages };
}

/** Each of the FIT files chained in `bytes`, trimmed and without a checksum. */
export function trimFitFiles(bytes: Buffer): Buffer<ArrayBuffer>[] | Refusal {
  const files: Buffer<ArrayBuffer>[] = [];
  let total = 0;
  for (let rest = bytes; isFit(rest) && files.length <= MAX_RIDES;) {
    const headerBytes = rest[0];
    // A device that lost power never went back to write the size.
    const end = headerBytes + (rest.readUInt32LE(DATA_SIZE_OFFSET) || rest.length);
    const { file, messages } = trimFile(rest.subarray(0, headerBytes), rest.subarray(headerBytes, end));
    total += messages;
    if (total > MAX_RECORDS) return TOO_LONG;
    files.push(file);
    rest = rest.subarray(end + CHECKSUM_BYTES);
  }
  return files;
}
