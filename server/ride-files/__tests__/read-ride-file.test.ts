import { gzipSync } from 'node:zlib';

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { uint16, uint32 } from '@/domain/fit/fields';
import { cleanRide } from '@/domain/ride/clean-ride';
import { measureRide } from '@/domain/ride/measure-ride';
import { isRefusal } from '@/domain/ride/refusal';
import { pointsOf } from '@/test/builders/recording';
import {
  fit,
  FIT_SPORT,
  FIT_TYPE,
  fitActivity,
  fitFile,
  gpxFile,
  tcxFile,
  travelling,
} from '@/test/builders/ride-files';

import { readProfile, readRideFile } from '../read-ride-file';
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
    [
      'at most 32 MB',
      Buffer.concat([gzipSync(FILES.FIT), ...Array(33).fill(gzipSync(Buffer.alloc(2 ** 20)))]),
    ],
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

  const listedAs = (sport: string, type = '') => readRide(gpxFile(points, { type }), { name: null, sport });

  it.each([
    ...['Run', 'Workout', 'Sail', 'Virtual Run', 'Lauf', 'Kajak fahren', 'Skifahren', 'Course à pied'],
    ...['Vélo elliptique', 'Carrera', 'Corsa', 'Motociclismo', 'Hardloopsessie', 'Бег', 'ランニング', '跑步'],
  ])('refuses what an export lists as "%s", whatever the file says', async (sport) => {
    for (const type of ['', 'cycling'])
      await expect(listedAs(sport, type)).rejects.toThrow(/not (as )?a ride/);
  });

  it.each([
    [
      'a ride',
      [
        'Ride',
        'Radfahrt',
        'Vélo',
        'Sortie VTT',
        'Bicicleta',
        'Ciclismo',
        'Pedalada',
        'Fietsrit',
        'Велосипед',
        'ライド',
        '骑行',
        'Bersepeda',
      ],
    ],
    [
      'an e-bike',
      [
        'E-Bike-Radfahrt',
        'E-Mountainbike-Fahrt',
        'Vélo électrique',
        'Bicicleta elétrica',
        'Bici elettrica',
        'Электровелосипед',
        'Eバイクライド',
        '电动自行车',
      ],
    ],
    [
      'virtual',
      ['Virtual Ride', 'Virtuelle Radfahrt', 'Sortie virtuelle', 'Pedalada virtual', 'バーチャルライド'],
    ],
  ])('knows %s in the languages of exports, whatever the file says', async (kind, sports) => {
    for (const sport of sports) {
      expect(await listedAs(sport, 'running'), sport).toMatchObject({
        isEbike: kind === 'an e-bike',
        isVirtual: kind === 'virtual',
      });
    }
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
        expect(ride.durationSec).toBeLessThan(ride.averages ? 72 * 3600 : 1500);
        expect(ride.distanceM).toBeLessThan(100_000);
      });
      await fc.assert(property, { numRuns: 300 });
    },
  );
});

describe('a file made to exhaust the server', () => {
  const inGpx = (content: string) => gzipSync(`<gpx>${content}</gpx>`, { level: 1 });
  const [track] = /<trk>.*<\/trk>/s.exec(gpxFile(points.slice(0, 2)))!;
  /** Messages of one kind, each a single byte. */
  const fitOf = (kind: number, count: number) =>
    Buffer.concat([
      Buffer.from(FILES.FIT.subarray(0, 14)).fill(0, 4, 8),
      Buffer.from([0x40, 0, 0, kind, 0, 0]),
      Buffer.alloc(count),
    ]);

  it.each([
    ['1,000 tracks', () => inGpx(track.repeat(1000)), 'at most 200 tracks'],
    [
      'a name of 40 MB',
      () => inGpx(track.replace('Col de Joux', '\r'.repeat(40 * 2 ** 20))),
      "can't be read",
    ],
    ['endless points', () => inGpx(`<trk>${'<trkpt/>'.repeat(310_000)}</trk>`), 'at most 300,000 records'],
    ['endless records', () => fitOf(20, 5e6), 'at most 300,000 records'],
    ['endless laps', () => fitOf(19, 5e6), 'at most 300,000 records'],
    ['endless sessions', () => fitOf(18, 5e6), 'at most 200 tracks'],
  ])('is refused when it holds %s', async (_, file, reason) => {
    await expect(readRide(file())).rejects.toThrow(reason);
  });
});

describe('readProfile', () => {
  const way = travelling(pointsOf([{ sec: 3 }]), 3600);
  const untimed = (xml: string) => xml.replace(/<time>.*<\/time>/gi, '');

  it.each([
    ['a GPX track with no times', untimed(gpxFile(way))],
    ['a GPX track with made-up times', gpxFile(way)],
    [
      'a GPX route',
      untimed(gpxFile(way))
        .replace(/<\/?trkseg>/g, '')
        .replaceAll('trk', 'rte'),
    ],
    ['a TCX course', tcxFile(way).replace(/(<\/?)Activity\b/g, '$1Course')],
    [
      'a FIT course',
      fitFile([
        fit.id(FIT_TYPE.course),
        ...way.flatMap((point, index) => fit.records([point], uint16(2, 3000 + Math.ceil(2.5 * index)))),
      ]),
    ],
  ])('gives the distances and heights of %s', async (_, file) => {
    const { points: profile } = await readProfile(Buffer.from(file), 2 ** 20);
    expect(profile.at(-1)).toEqual({ distanceM: expect.closeTo(2000, 0), altitudeM: 101 });
  });

  it('refuses a file with no route, and one that unpacks past the limit given', async () => {
    expect(await readProfile(FILES.FIT, 2 ** 20)).toEqual({ refusal: 'This file holds no route.' });
    expect(await readProfile(gzipSync(`<gpx>${'<a>text</a>'.repeat(1e5)}`), 2 ** 20)).toEqual({
      refusal: 'A file can be at most 1 MB unpacked.',
    });
  });
});
