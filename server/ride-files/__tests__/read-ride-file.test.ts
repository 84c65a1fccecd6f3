import { gzipSync } from 'node:zlib';

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { cleanRide } from '@/domain/ride/clean-ride';
import { measureRide } from '@/domain/ride/measure-ride';
import { isRefusal } from '@/domain/ride/refusal';
import { uint16, uint32 } from '@/server/workout-files/fit-fields';
import { pointsOf } from '@/test/builders/recording';
import { FIT_SPORT, fitActivity, gpxFile, tcxFile } from '@/test/builders/ride-files';

import { readRideFile } from '../read-ride-file';
import { readRide } from './read-ride';

const points = pointsOf([{ sec: 40, power: 200, hr: 140 }]);
const FILES = {
  FIT: fitActivity(points, FIT_SPORT.cycling, uint32(8, 40_000), uint32(9, 40_000), uint16(22, 5)),
  TCX: Buffer.from(tcxFile(points)),
  GPX: Buffer.from(gpxFile(points)),
};

describe('readRideFile', () => {
  it.each(Object.entries(FILES))('reads gzipped %s just as plain', async (_, file) => {
    expect(await readRide(gzipSync(file))).toEqual(await readRide(file));
  });

  it('keeps what it can of a gzip stream that is cut off', async () => {
    expect(await readRide(gzipSync(FILES.GPX).subarray(0, -100))).toMatchObject({ avgPower: 200 });
  });

  it.each([
    ['is empty', ''],
    ["isn't a FIT, TCX or GPX file", '<html><body>Sign in to download</body></html>'],
    ['is damaged', Buffer.from([0x1f, 0x8b, 9, 9, 9, 9, 9, 9, 9, 9, 9, 9])],
    ['at most 100 MB', Buffer.concat(Array(101).fill(gzipSync(Buffer.alloc(2 ** 20))))],
    ["can't be read", `<gpx>${'<a>'.repeat(1_000_000)}`],
  ])('refuses with "%s"', async (reason, file) => {
    await expect(readRide(file)).rejects.toThrow(reason);
  });

  it("takes the name and an e-bike from an export's index", async () => {
    expect(await readRide(FILES.FIT, { name: 'To work', sport: 'E-Bike Ride' })).toMatchObject({
      name: 'To work',
      isEbike: true,
    });
  });

  it("takes the sport from an export's index when the file names none", async () => {
    await expect(readRide(gpxFile(points, { type: '' }), { name: null, sport: 'Run' })).rejects.toThrow(
      'a run',
    );
  });

  it.each(Object.entries({ ...FILES, gzip: gzipSync(FILES.FIT) }))(
    'gives a reason or sane figures for damaged %s',
    async (_, file) => {
      const place = fc.noBias(fc.nat(file.length - 1));
      const damage = fc.tuple(fc.array(fc.tuple(place, fc.nat(255))), fc.option(place, { freq: 2 }));
      const property = fc.asyncProperty(damage, async ([changes, cut]) => {
        const damaged = Buffer.from(file);
        for (const [at, byte] of changes) damaged[at] = byte;
        const recordings = await readRideFile(damaged.subarray(0, cut ?? file.length));
        const ride = isRefusal(recordings) ? recordings : cleanRide(recordings[0]);
        if (isRefusal(ride)) return void expect(ride.refusal).toMatch(/^[A-Z].*\.$/);
        expect(measureRide(ride).np ?? 0).toBeLessThanOrEqual(2500);
        expect(ride.durationSec).toBeLessThan(1500);
        expect(ride.distanceM).toBeLessThan(100_000);
      });
      await fc.assert(property, { numRuns: 300 });
    },
  );
});
