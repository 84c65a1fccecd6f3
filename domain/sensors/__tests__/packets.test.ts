import { range } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { latestReadings } from '../latest-readings';
import { powerMeterReader, readHeartRate, readIndoorBikeData, readPowerRange } from '../packets';
import { COMMANDS } from '../trainer-commands';

const hex = (bytes: string) => Uint8Array.from(Buffer.from(bytes.replaceAll(' ', ''), 'hex'));
const anyBytes = fc.uint8Array({ minLength: 40, maxLength: 40 });

/** Lays the named values over `filler`, and says where each field ends. */
function packetOf(sizes: Record<string, number>, values: Record<string, number>, filler: Uint8Array) {
  const bytes = Buffer.from(filler);
  const ends: Record<string, number> = {};
  let offset = 0;
  for (const [name, size] of Object.entries(sizes)) {
    if (size > 0 && name in values) bytes.writeUIntLE(values[name], offset, size);
    offset += size;
    ends[name] = size > 0 ? offset : Infinity;
  }
  return { bytes: bytes.subarray(0, offset), ends };
}

// Captured from real devices, as recorded in the Auuki project's tests and source.
describe('bytes from real devices', () => {
  it.each([
    ['an Elite Suito', '54 08 b9 06 b0 00 86 0d 00 45 00 20 01', { cadence: 88, power: 69 }],
    [
      'a trainer that relays a strap',
      '54 02 ca 0c a0 00 d3 a4 00 2c 01 8f',
      { cadence: 80, power: 300, hr: 143 },
    ],
  ])('reads %s', (_, bytes, reading) => {
    expect(readIndoorBikeData(hex(bytes))).toEqual(reading);
  });

  it('reads power, and the cranks behind the wheel', () => {
    const read = powerMeterReader();
    expect(read(hex('30 00 5e 00 03 00 00 00 16 0b 01 00 0a 03'), 0)).toEqual({ power: 94 });
    // The same packet, one turn and 683/1024 s on.
    expect(read(hex('30 00 5e 00 03 00 00 00 16 0b 02 00 b5 05'), 700)).toEqual({ power: 94, cadence: 90 });
    expect(read(hex('30 00 21 00 2a 00 00 00 c4 60 12 00 f7 04'), 900).power).toBe(33);
  });

  it('reads a strap that adds beat intervals', () => {
    expect(readHeartRate(hex('10 44 72 03 8a 03'))).toEqual({ hr: 68 });
  });

  it('reads a power range', () => {
    expect(readPowerRange(hex('00 00 20 03 01 00'))).toEqual({ min: 0, max: 800 });
    expect(readPowerRange(hex('00 00 20'))).toBeNull();
  });
});

describe('every combination of flags, cut off at every byte', () => {
  const watts = fc.integer({ min: 0, max: 2500 });
  const beats = fc.integer({ min: 1, max: 230 });
  const rpm = fc.integer({ min: 20, max: 160 });

  it('Indoor Bike Data', () => {
    const property = fc.property(anyBytes, watts, beats, rpm, (filler, power, hr, cadence) =>
      range(2 ** 13).every((flags) => {
        const bit = (place: number) => (flags >> place) & 1;
        const sizes = {
          flags: 2,
          speed: 2 - 2 * bit(0),
          meanSpeed: 2 * bit(1),
          cadence: 2 * bit(2),
          meanCadence: 2 * bit(3),
          distance: 3 * bit(4),
          resistance: 2 * bit(5),
          power: 2 * bit(6),
          meanPower: 2 * bit(7),
          energy: 5 * bit(8),
          hr: bit(9),
          metabolic: bit(10),
          elapsed: 2 * bit(11),
          remaining: 2 * bit(12),
        };
        const { bytes, ends } = packetOf(sizes, { flags, power, hr, cadence: 2 * cadence }, filler);
        return range(bytes.length + 1).every((length) => {
          const read = readIndoorBikeData(bytes.subarray(0, length));
          return Object.entries({ power, hr, cadence }).every(
            ([name, value]) => read[name as 'hr'] === (ends[name] <= length ? value : undefined),
          );
        });
      }),
    );
    fc.assert(property, { numRuns: 3 });
  });

  it('Cycling Power, wherever the counters wrap', () => {
    const counter = fc.integer({ min: 65_000, max: 65_535 });
    const property = fc.property(anyBytes, watts, rpm, counter, (filler, power, cadence, ticks) =>
      range(2 ** 13).every((flags) => {
        const bit = (place: number) => (flags >> place) & 1;
        const sizes = {
          flags: 2,
          power: 2,
          balance: bit(0),
          torque: 2 * bit(2),
          wheel: 6 * bit(4),
          turns: 2 * bit(5),
          ticks: 2 * bit(5),
          forces: 4 * bit(6),
        };
        const later = { turns: 1, ticks: (ticks + Math.round((2 * 60 * 1024) / cadence)) % 65_536 };
        const first = packetOf(sizes, { flags, power, turns: 65_535, ticks }, filler);
        const { bytes, ends } = packetOf(sizes, { flags, power, ...later }, filler);
        return range(bytes.length + 1).every((length) => {
          const reader = powerMeterReader();
          reader(first.bytes, 0);
          const read = reader(bytes.subarray(0, length), 1000);
          return (
            read.power === (ends.power <= length ? power : undefined) &&
            read.cadence === (ends.ticks <= length ? cadence : undefined)
          );
        });
      }),
    );
    fc.assert(property, { numRuns: 3 });
  });

  it('Heart Rate', () => {
    const property = fc.property(anyBytes, beats, (filler, hr) =>
      range(2 ** 5).every((flags) => {
        const { bytes, ends } = packetOf({ flags: 1, hr: 1 + (flags & 1), more: 6 }, { flags, hr }, filler);
        const isWorn = (flags & 0b110) !== 0b100;
        return range(bytes.length + 1).every(
          (length) =>
            readHeartRate(bytes.subarray(0, length)).hr === (isWorn && ends.hr <= length ? hr : undefined),
        );
      }),
    );
    fc.assert(property);
  });
});

it('makes only plausible whole numbers of any bytes at all', () => {
  const readMeter = powerMeterReader();
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 24 }), (bytes) =>
      [readIndoorBikeData(bytes), readHeartRate(bytes), readMeter(bytes, 0)].every(
        ({ power = 0, hr = 1, cadence = 0 }) =>
          [power, 3000 - power, hr - 1, 250 - hr, cadence, 250 - cadence].every(
            (room) => Number.isInteger(room) && room >= 0,
          ),
      ),
    ),
    { numRuns: 2000 },
  );
});

it('holds cadence between crank turns, and reads 0 once they have stopped', () => {
  const read = powerMeterReader();
  read(hex('2000 c800 0100 0000'), 0);
  const cadences = [1000, 2000, 4500].map((atMs) => read(hex('2000 c800 0200 0004'), atMs).cadence);
  expect(cadences).toEqual([60, 60, 0]);
});

it('writes watts little-endian', () => {
  expect(COMMANDS.setPower(300)).toEqual(hex('05 2c 01'));
});

it('records the meter over the trainer, and nothing that is over 3 s old', () => {
  const readings = latestReadings();
  readings.add('meter', { power: 0 }, 0);
  readings.add('trainer', { power: 210, cadence: 90 }, 1000);
  readings.add('trainer', { cadence: 92 }, 2000);
  expect([3000, 3001, 4001].map((ms) => readings.sampleAt(ms))).toEqual([
    { power: 0, cadence: 92, hr: null },
    { power: 210, cadence: 92, hr: null },
    { power: null, cadence: 92, hr: null },
  ]);
});
