// The Bluetooth SIG's layouts. Numbers are little-endian, and a packet's flags say which fields follow.

/** Watts, beats a minute and revolutions a minute. What a packet doesn't hold, or holds cut off, is left out. */
export interface Reading {
  power?: number;
  hr?: number;
  cadence?: number;
}

/** One device's packets, in order. */
export type PacketReader = (packet: Uint8Array, atMs: number) => Reading;

/** Anything higher is a device's way of saying "unknown", or a counter that was reset. */
const MAX = { power: 3000, hr: 250, cadence: 250 };
const CRANK_TICKS_A_MINUTE = 60 * 1024;
const COUNTER_MASK = 0xffff;
const CRANKS_STILL_MS = 3000;

type Field = number | undefined;

interface Fields {
  isSet(bit: number): boolean;
  take(size: number): Field;
  /** Takes the field only if its flag is set. */
  optional(bit: number, size: number): Field;
}

/** Sizes are in bytes. */
function fieldsOf(packet: Uint8Array, flagsSize: number): Fields {
  let offset = 0;
  function take(size: number): Field {
    const bytes = packet.subarray(offset, (offset += size));
    return bytes.length === size ? bytes.reduceRight((value, byte) => value * 256 + byte, 0) : undefined;
  }
  const flags = take(flagsSize) ?? 0;
  const isSet = (bit: number): boolean => (flags & (1 << bit)) !== 0;
  return { isSet, take, optional: (bit, size) => (isSet(bit) ? take(size) : undefined) };
}

function signed16(value: number): number {
  return (value << 16) >> 16;
}

function upTo(max: number, value: Field): Field {
  return value !== undefined && value <= max ? Math.round(value) : undefined;
}

/** Back-pedalling can read below zero. */
function wattsOf(field: Field): Field {
  return upTo(MAX.power, field && Math.max(0, signed16(field)));
}

/** A device that finds no pulse sends 0. */
function beatsOf(field: Field): Field {
  return upTo(MAX.hr, field) || undefined;
}

export function readIndoorBikeData(packet: Uint8Array): Reading {
  const { isSet, take, optional } = fieldsOf(packet, 2);
  const { halfRpm, power, hr }: Record<string, Field> = {
    // The one flag that is clear when its field is there.
    speed: isSet(0) ? undefined : take(2),
    meanSpeed: optional(1, 2),
    halfRpm: optional(2, 2),
    meanCadence: optional(3, 2),
    distance: optional(4, 3),
    resistance: optional(5, 2),
    power: optional(6, 2),
    meanPower: optional(7, 2),
    energy: optional(8, 5),
    hr: optional(9, 1),
  };
  return { power: wattsOf(power), hr: beatsOf(hr), cadence: upTo(MAX.cadence, halfRpm && halfRpm / 2) };
}

export function readHeartRate(packet: Uint8Array): Reading {
  const { isSet, take } = fieldsOf(packet, 1);
  const isOffTheSkin = isSet(2) && !isSet(1);
  return isOffTheSkin ? {} : { hr: beatsOf(take(isSet(0) ? 2 : 1)) };
}

/** A power meter counts crank turns and stamps the latest, so cadence takes two packets. Both counters wrap. */
export function powerMeterReader(): PacketReader {
  let last: { turns: number; ticks: number; atMs: number; cadence?: number } | undefined;

  function cadenceAt(turns: number, ticks: number, atMs: number): Field {
    if (turns === last?.turns) return atMs - last.atMs > CRANKS_STILL_MS ? 0 : last.cadence;
    const turnsATick = last && ((turns - last.turns) & COUNTER_MASK) / ((ticks - last.ticks) & COUNTER_MASK);
    last = {
      turns,
      ticks,
      atMs,
      cadence: upTo(MAX.cadence, turnsATick && turnsATick * CRANK_TICKS_A_MINUTE),
    };
    return last.cadence;
  }

  return (packet, atMs) => {
    const { take, optional } = fieldsOf(packet, 2);
    const { power, turns, ticks }: Record<string, Field> = {
      power: take(2),
      balance: optional(0, 1),
      torque: optional(2, 2),
      wheel: optional(4, 6),
      turns: optional(5, 2),
      ticks: optional(5, 2),
    };
    const hasCranks = turns !== undefined && ticks !== undefined;
    return { power: wattsOf(power), cadence: hasCranks ? cadenceAt(turns, ticks, atMs) : undefined };
  };
}

/** The watts that a trainer can hold. */
export function readPowerRange(packet: Uint8Array): { min: number; max: number } | null {
  const { take } = fieldsOf(packet, 0);
  const [min, max] = [take(2), take(2)].map((field) => signed16(field ?? 0));
  return max > Math.max(0, min) ? { min, max } : null;
}
