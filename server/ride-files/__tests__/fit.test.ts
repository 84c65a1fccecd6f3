import FitParser from 'fit-file-parser';
import { FitBaseType } from 'fit-file-parser/encoder';
import { describe, expect, it } from 'vitest';

import { deviceRide } from '@/bench/device-rides';
import { choice, text, uint8, uint16, uint32 } from '@/domain/fit/fields';
import { trainingStress } from '@/domain/load/tss';
import { pointsOf, RIDE_START } from '@/test/builders/recording';
import { fit, FIT_SPORT, FIT_TYPE, fitActivity, fitFile, travelling } from '@/test/builders/ride-files';

import { fitContents } from '../fit-contents';
import { readRideFile } from '../read-ride-file';
import { readRide } from './read-ride';

const minute = pointsOf([{ sec: 60, power: 200, hr: 140 }]);
const hour = { sec: 3600, power: 200 };

/** Adds raw messages and leaves the size unwritten, as a device does that loses power. */
function unfinished(file: Buffer, more: ArrayLike<number> = []) {
  return Buffer.concat([file.subarray(0, -2), new Uint8Array(more)]).fill(0, 4, 8);
}

describe('faults seen in other products', () => {
  it.each([
    ['writes nothing', { gapSec: 3600 }],
    ['goes on writing zeros', { sec: 3600, power: 0 }],
  ])('leaves a stopped timer out of TSS when the device %s', async (_, pause) => {
    const timer = [fit.timer(RIDE_START + 3599, 'stop'), fit.timer(RIDE_START + 7200, 'start')];
    const { durationSec, np } = await readRide(
      fitFile([fit.id(), ...fit.records(pointsOf([hour, pause, hour])), ...timer]),
    );
    expect(durationSec).toBe(7200);
    expect(trainingStress(durationSec, np! / 250)).toBeCloseTo(128);
  });

  it("doesn't join two efforts across a stop into one best power", async () => {
    const effort = { sec: 150, power: 400 };
    const { bestPower } = await readRide(fitActivity(pointsOf([effort, { gapSec: 120 }, effort])));
    expect(bestPower).toContainEqual({ sec: 300, watts: 240 });
  });

  it("counts coasting although the device's average omits it", async () => {
    const points = pointsOf(
      Array.from({ length: 60 }, (_, index) => ({ sec: 60, power: index % 2 ? 0 : 300 })),
    );
    const { avgPower, np } = await readRide(fitActivity(points, FIT_SPORT.cycling, uint16(20, 300)));
    expect([avgPower, Math.round(np!), Math.round(trainingStress(3600, np! / 250))]).toEqual([150, 231, 85]);
  });

  it('keeps a spike out of best power and TSS', async () => {
    const half = { sec: 1800, power: 200 };
    const { bestPower, np } = await readRide(fitActivity(pointsOf([half, { sec: 1, power: 16_000 }, half])));
    expect(bestPower).toContainEqual({ sec: 5, watts: 200 });
    expect(trainingStress(3600, np! / 250)).toBeCloseTo(64);
  });

  it('reads "no value" codes as absent', async () => {
    const ride = await readRide(
      fitActivity(
        pointsOf([
          { sec: 600, power: 65_535, hr: 255 },
          { sec: 3000, power: 65_535, hr: 144 },
        ]),
      ),
    );
    expect(ride).toMatchObject({ np: null, bestPower: [], isPowerStream: false });
    expect(trainingStress(ride.durationSec, ride.avgHr! / 160)).toBeCloseTo(81);
  });

  it('refuses a run that has power', async () => {
    const run = fitActivity(pointsOf([{ sec: 2700, power: 330 }]), FIT_SPORT.running);
    await expect(readRide(run)).rejects.toThrow('This is a run, not a ride.');
  });
});

describe('what counts as a ride', () => {
  it.each([
    ['a swim', fitActivity(minute, FIT_SPORT.swimming)],
    ['motorcycling', fitActivity(minute, 22)],
    ['tennis', fitActivity(minute, 8)],
    ['elliptical', fitActivity(minute, FIT_SPORT.gym, choice(6, 15))],
    ['a run', fitFile([fit.id(), [12, choice(0, FIT_SPORT.running)], ...fit.records(minute)])],
    ['a course', fitFile([fit.id(FIT_TYPE.course), ...fit.records(minute)])],
    ['a workout file', fitFile([fit.id(FIT_TYPE.workout)])],
    ['health data', fitFile([fit.id(FIT_TYPE.monitoring)])],
    ['no recorded activity', fitFile([fit.id(), fit.session(RIDE_START, FIT_SPORT.cycling)])],
  ])('refuses %s by name', async (reason, file) => {
    await expect(readRide(file)).rejects.toThrow(reason);
  });

  it.each([
    ['no sport', fitActivity(minute, FIT_SPORT.generic), false],
    ['a gym bike', fitActivity(minute, FIT_SPORT.gym, choice(6, 6)), false],
    ['e-biking', fitActivity(minute, FIT_SPORT.eBiking), true],
    ['an electric mountain bike', fitActivity(minute, FIT_SPORT.cycling, choice(6, 47)), true],
  ])('takes an activity that names %s', async (_, file, isEbike) => {
    expect(await readRide(file)).toMatchObject({ isEbike, avgHr: 140 });
  });

  it('refuses two hours at 2.7 km/h that name no sport, and takes them at 20 km/h or with power', async () => {
    const unnamed = (kmh, power) =>
      readRide(
        fitActivity(
          travelling(pointsOf([{ sec: 7200, hr: 120, power, everySec: 5 }]), kmh),
          FIT_SPORT.generic,
        ),
      );
    await expect(unnamed(2.7, null)).rejects.toThrow('too slow to be a ride');
    expect(await unnamed(20, null)).toMatchObject({ avgHr: 120 });
    expect(await unnamed(2.7, 200)).toMatchObject({ avgPower: 200 });
  });

  it('leaves out a leg that names no sport when it sits beside a bike leg', async () => {
    const legs = [FIT_SPORT.generic, FIT_SPORT.cycling].map((sport, leg) =>
      fit.session(RIDE_START + 60 * leg, sport),
    );
    const file = fitFile([fit.id(), ...fit.records(pointsOf([{ sec: 120 }])), ...legs]);
    expect(await readRideFile(file)).toMatchObject([
      { points: { length: 60, 0: { time: RIDE_START + 60 } } },
    ]);
  });

  it.each([
    ['road', 7, { isIndoor: false, isVirtual: false }],
    ['indoor cycling', 6, { isIndoor: true, isVirtual: false }],
    ['virtual activity', 58, { isIndoor: true, isVirtual: true }],
  ])('knows where "%s" was ridden', async (_, subSport, setting) => {
    expect(await readRide(fitActivity(minute, FIT_SPORT.cycling, choice(6, subSport)))).toMatchObject(
      setting,
    );
  });

  it('takes only the bike leg of a triathlon', async () => {
    const points = pointsOf([{ sec: 60 }, { sec: 60, power: 180 }, { sec: 60, power: 330 }]);
    const legs = [FIT_SPORT.swimming, FIT_SPORT.cycling, FIT_SPORT.running];
    const file = fitFile([
      fit.id(),
      ...fit.records(points),
      ...legs.map((sport, leg) => fit.session(RIDE_START + 60 * leg, sport)),
    ]);
    expect(await readRide(file)).toMatchObject({
      startAt: new Date('2027-02-28T09:01:00Z'),
      durationSec: 60,
      avgPower: 180,
    });
  });

  it('reads each ride of a chain of files', async () => {
    const nextDay = fitActivity(pointsOf([{ sec: 60 }], RIDE_START + 86_400));
    const chain = Buffer.concat([fitActivity(minute), fitFile([fit.id(FIT_TYPE.monitoring)]), nextDay]);
    expect(await readRideFile(chain)).toHaveLength(2);
  });
});

describe("the device's own figures", () => {
  it('takes the timer, distance and climbing from the session', async () => {
    const file = fitActivity(minute, FIT_SPORT.cycling, uint32(8, 58_200), uint32(9, 51_234), uint16(22, 12));
    expect(await readRide(file)).toMatchObject({ durationSec: 58, distanceM: 512, elevationM: 12 });
  });

  it.each([
    [-7 * 3600, -105, -7 * 3600],
    [0, -2, 0],
    [0, -105, null],
  ])('reads an offset of %i s at longitude %i as %s', async (offsetSec, degrees, utcOffsetSec) => {
    const longitude = {
      number: 1,
      size: 4,
      baseType: FitBaseType.Sint32,
      value: Math.round((degrees / 180) * 2 ** 31),
    };
    const file = fitFile([fit.id(), ...fit.records(minute, longitude), fit.activity(RIDE_START, offsetSec)]);
    expect(await readRide(file)).toMatchObject({ utcOffsetSec });
  });

  it.each([
    ['Garmin Edge 530', [uint16(1, 1), uint16(2, 3121)]],
    ['Wahoo ELEMNT', [uint16(1, 32), text(8, 'ELEMNT')]],
    ['COROS DURA', [uint16(1, 294), text(8, 'COROS DURA')]],
    ['Zwift', [uint16(1, 260), text(8, '2\uFFFD')]],
    [null, []],
  ])('names the device %s', async (device, fields) => {
    expect(
      await readRide(fitFile([fit.id(FIT_TYPE.activity, ...fields), ...fit.records(minute)])),
    ).toMatchObject({ device });
  });
});

describe('framing', () => {
  const recordsOnly = fitFile([fit.id(), ...fit.records(minute)]);

  it.each([
    ['is cut off inside a record', recordsOnly.subarray(0, -5), 59],
    ['never had its size written', unfinished(recordsOnly), 60],
    ['ends in noise', unfinished(recordsOnly, [0x0e, 1, 2, 3]), 60],
  ])('keeps the whole records of a file that %s', async (_, file, durationSec) => {
    expect(await readRide(file)).toMatchObject({ durationSec, avgPower: 200 });
  });

  it('reads big-endian records with compressed timestamps', async () => {
    const definition = [0x41, 0, 1, 0, 20, 1, 7, 2, FitBaseType.Uint16];
    const record = [0xa0 | ((RIDE_START + 60) % 32), 0x01, 0x2c];
    const { samples } = await readRide(unfinished(recordsOnly, [...definition, ...record]));
    expect([...samples.power!.subarray(59)]).toEqual([200, 300]);
  });

  it("ignores an app's own field that is also called power", async () => {
    const described = fitFile([
      fit.id(),
      [206, uint8(0, 0), uint8(1, 0), uint8(2, FitBaseType.Uint8), text(3, 'power')],
      ...fit.records(minute),
    ]);
    const definition = [0x61, 0, 0, 20, 0, 1, 7, 2, FitBaseType.Uint16, 1, 0, 1, 0];
    const record = [0xa0 | ((RIDE_START + 60) % 32), 200, 0, 77];
    expect(await readRide(unfinished(described, [...definition, ...record]))).toMatchObject({
      powerSec: 61,
      avgPower: 200,
    });
  });

  it("reads the same records as fit-file-parser's own decoder", async () => {
    const file = deviceRide(new Date('2027-02-28T09:00Z'), 600, 1);
    const { records } = await new FitParser().parseAsync(file);
    expect((await fitContents([file]))[0].track).toEqual(
      records.map((record) => ({
        time: record.timestamp / 1000,
        power: record.power ?? null,
        hr: record.heart_rate ?? null,
        cadence: record.cadence,
        isStill: false,
        odometerM: expect.closeTo(record.distance),
        altitudeM: expect.closeTo(record.altitude),
        lat: expect.closeTo(record.position_lat, 6),
        lon: expect.closeTo(record.position_long, 6),
      })),
    );
  });
});
