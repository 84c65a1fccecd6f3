import fc from 'fast-check';
import { expect, test } from 'vitest';

import { freeRide } from '@/dev/rides/free-ride';
import { cleaned } from '@/test/builders/recording';

import { packSamples, unpackSamples } from '../streams';

test('any samples come back as they were stored', () => {
  const streams = fc.record({
    power: fc.option(fc.int16Array({ min: -1, max: 2500 })),
    hr: fc.option(fc.uint8Array()),
  });
  fc.assert(
    fc.property(streams, (given) => {
      const samples = { stretches: [], ...given };
      expect(unpackSamples(packSamples(samples))).toEqual(samples);
    }),
  );
});

test('an hour outdoors with power and heart rate takes under 7 KB', () => {
  const { samples } = cleaned(
    freeRide({ sec: 3600, intensity: 0.8 }, { start: new Date('2027-03-01'), seed: 1, ftpW: 300 }),
  );
  const { powerStream, hrStream } = packSamples(samples);
  expect(powerStream!.length + hrStream!.length).toBeLessThan(7000);
});
