// FIT's wire format. fit-file-parser decodes every field of every message and keeps them all, which costs five times
// the time and has no bound on memory. So we walk the messages, and take only the profile's names from it.

const DATA_SIZE_OFFSET = 4;
const CHECKSUM_BYTES = 2;
const COMPRESSED_TIME_BIT = 0x80;
const DEFINITION_BIT = 0x40;
const DEVELOPER_FIELDS_BIT = 0x20;
const FIELD_DEFINITION_BYTES = 3;
const TIMESTAMP_FIELD = 253;
/** Unix seconds. */
const FIT_EPOCH = Date.UTC(1989, 11, 31) / 1000;

interface IntegerType {
  bytes: number;
  /** Stands for "no value". */
  invalid: number;
  isSigned: boolean;
}

const unsigned = (bytes: number, invalid = 256 ** bytes - 1): IntegerType => ({
  bytes,
  invalid,
  isSigned: false,
});
const signed = (bytes: number): IntegerType => ({ bytes, invalid: 256 ** bytes / 2 - 1, isSigned: true });

/** By base type number. A ride needs no field of any other type, text aside. */
const INTEGER_TYPES: Record<number, IntegerType | undefined> = {
  0: unsigned(1),
  1: signed(1),
  2: unsigned(1),
  3: signed(2),
  4: unsigned(2),
  5: signed(4),
  6: unsigned(4),
  10: unsigned(1, 0),
  11: unsigned(2, 0),
  12: unsigned(4, 0),
  13: unsigned(1),
};

/** The layout of the data messages that follow it. Offsets and `bytes` count the message's header byte. */
interface Definition {
  kind: number;
  bytes: number;
  isLittleEndian: boolean;
  fields: Map<number, { offset: number; bytes: number; type?: IntegerType }>;
}

/** A field that is missing, or holds "no value", reads as null. */
export class FitMessage {
  /** Unix seconds. */
  time: number | null;

  constructor(
    private readonly data: Buffer,
    private readonly start: number,
    private readonly definition: Definition,
  ) {
    this.time = this.instant(TIMESTAMP_FIELD);
  }

  /** Its global message number. */
  get kind(): number {
    return this.definition.kind;
  }

  /** `scale` and `offset` are the profile's. */
  number(fieldNumber: number, scale = 1, offset = 0): number | null {
    const field = this.definition.fields.get(fieldNumber);
    if (!field?.type || field.bytes < field.type.bytes) return null;
    const { bytes, invalid, isSigned } = field.type;
    const at = this.start + field.offset;
    let raw = 0;
    for (let byte = 0; byte < bytes; byte++) {
      raw = raw * 256 + this.data[at + (this.definition.isLittleEndian ? bytes - 1 - byte : byte)];
    }
    if (raw === invalid) return null;
    return (isSigned && raw > invalid ? raw - 2 * (invalid + 1) : raw) / scale - offset;
  }

  /** Unix seconds. */
  instant(fieldNumber: number): number | null {
    return this.number(fieldNumber, 1, -FIT_EPOCH);
  }

  text(fieldNumber: number): string | null {
    const field = this.definition.fields.get(fieldNumber);
    if (!field) return null;
    const at = this.start + field.offset;
    return this.data.toString('utf8', at, at + field.bytes).split('\0')[0];
  }
}

export function isFit(bytes: Buffer): boolean {
  return (bytes[0] === 12 || bytes[0] === 14) && bytes.toString('latin1', 8, 12) === '.FIT';
}

/** The data of each of the FIT files chained in `bytes`. */
export function* chainedFiles(bytes: Buffer): Generator<Buffer> {
  for (let rest = bytes; isFit(rest);) {
    const headerBytes = rest[0];
    // A device that lost power never went back to write the size.
    const end = headerBytes + (rest.readUInt32LE(DATA_SIZE_OFFSET) || rest.length);
    yield rest.subarray(headerBytes, end);
    rest = rest.subarray(end + CHECKSUM_BYTES);
  }
}

/** Developer fields are passed over, so an app's estimate can't replace measured power. */
function definitionAt(data: Buffer, start: number): { definition: Definition; end: number } | null {
  const fields: Definition['fields'] = new Map();
  let end = start + 5;
  let bytes = 1;
  for (const isNative of data[start] & DEVELOPER_FIELDS_BIT ? [true, false] : [true]) {
    for (let count = data[end++]; count > 0; count--, end += FIELD_DEFINITION_BYTES) {
      const size = data[end + 1];
      if (isNative)
        fields.set(data[end], { offset: bytes, bytes: size, type: INTEGER_TYPES[data[end + 2] & 0x1f] });
      bytes += size;
    }
  }
  const architecture = data[start + 2];
  if (end > data.length || architecture > 1) return null;
  const isLittleEndian = architecture === 0;
  const kind = isLittleEndian ? data.readUInt16LE(start + 3) : data.readUInt16BE(start + 3);
  return { definition: { kind, bytes, isLittleEndian, fields }, end };
}

/** A file's messages, up to where it ends or is damaged. A definition gives null. */
export function* messagesIn(data: Buffer): Generator<FitMessage | null> {
  const definitions: (Definition | undefined)[] = [];
  let lastTime: number | null = null;
  for (let start = 0; start < data.length;) {
    const header = data[start];
    const isTimeCompressed = header & COMPRESSED_TIME_BIT;
    if (!isTimeCompressed && header & DEFINITION_BIT) {
      const defined = definitionAt(data, start);
      if (!defined) return;
      definitions[header & 0x0f] = defined.definition;
      start = defined.end;
      yield null;
      continue;
    }
    if (!isTimeCompressed && header & DEVELOPER_FIELDS_BIT) return;
    const definition = definitions[isTimeCompressed ? (header >> 5) & 0x03 : header & 0x0f];
    if (!definition || start + definition.bytes > data.length) return;

    const message = new FitMessage(data, start, definition);
    // The header holds the time's last five bits. FIT's epoch is a multiple of 32 s, so Unix time shares them.
    if (isTimeCompressed && lastTime !== null) message.time = lastTime + ((header - lastTime) & 0x1f);
    lastTime = message.time ?? lastTime;
    start += definition.bytes;
    yield message;
  }
}
