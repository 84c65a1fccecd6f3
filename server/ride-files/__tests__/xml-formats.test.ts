import { describe, expect, it } from 'vitest';

import { pointsOf, RIDE_START } from '@/test/builders/recording';
import { gpxFile, tcxFile, travelling } from '@/test/builders/ride-files';

import { readRideFile } from '../read-ride-file';
import { readRide } from './read-ride';

const points = pointsOf([{ sec: 61, power: 200, hr: 140 }]).map((point, sec) => ({
  ...point,
  cadence: sec % 2 ? 0 : 90,
}));
const figures = {
  startAt: new Date('2027-02-28T09:00:00Z'),
  utcOffsetSec: null,
  durationSec: 61,
  elevationM: 30,
  avgPower: 200,
  avgHr: 140,
  avgCadence: 90,
};

describe.each([
  ['TCX', tcxFile(points), { ...figures, distanceM: 610, device: 'Edge 705' }],
  ['GPX', gpxFile(points), { ...figures, distanceM: 600, device: 'Strava', name: 'Col de Joux' }],
])('%s', (_, xml, expected) => {
  it.each([
    ['nothing changed', xml],
    ['a byte-order mark', `\uFEFF${xml}`],
    ['leading space', `          ${xml}`],
    ['CRLF line ends', xml.replaceAll('\n', '\r\n')],
    ['no declaration', xml.replace(/<\?.*\?>/, '')],
    ['other prefixes', xml.replace(/<(\/?)(\w+:)?(?=\w)/g, '<$1x-1:')],
    ['padded values', xml.replace(/>([^<\s][^<]*)</g, '>\n  $1\n<')],
    ['CDATA values', xml.replace(/>([^<\s][^<]*)</g, '><![CDATA[$1]]><')],
    ['decimal commas', xml.replace(/(\d\d)\.(\d+[<"])/g, '$1,$2')],
    ['times without a zone', xml.replaceAll('.000Z', '')],
    ['an unknown entity', xml.replace(/<(trk|Activities)>/, '<desc>a&nbsp;b</desc>$&')],
  ])('reads the ride with %s', async (_variant, saved) => {
    expect(await readRide(saved)).toMatchObject(expected);
  });

  it('takes the local offset from the times', async () => {
    const ride = await readRide(xml.replaceAll('.000Z', '-07:00'));
    expect(ride).toMatchObject({ startAt: new Date('2027-02-28T16:00:00Z'), utcOffsetSec: -7 * 3600 });
  });

  it('keeps the whole points of a file that is cut off', async () => {
    expect(await readRide(xml.slice(0, xml.indexOf('09:00:31')))).toMatchObject({ durationSec: 31 });
  });

  it('calls a file damaged when it breaks off before its first point', async () => {
    await expect(readRide(xml.slice(0, xml.indexOf('09:00:00')))).rejects.toThrow('damaged');
  });

  it('reads an empty value as absent, not as 0 W', async () => {
    expect(await readRide(xml.replace('>200<', '><'))).toMatchObject({ powerSec: 60, avgPower: 200 });
  });

  it('keeps no positions', async () => {
    const [recording] = await readRideFile(Buffer.from(xml));
    expect(recording.points).toEqual(points.map((point) => ({ ...point, isStill: false })));
  });
});

describe('TCX', () => {
  const heartOnly = pointsOf([{ sec: 60, hr: 140 }]);

  it.each([
    ['a run', tcxFile(points, { sport: 'Running' })],
    ['too slow', tcxFile(travelling(heartOnly, 3), { sport: 'Other', distanceM: 50 })],
    [
      'a course',
      tcxFile(points)
        .replaceAll('Activities', 'Courses')
        .replace(/(<\/?)Activity\b/g, '$1Course'),
    ],
    [
      'a workout file',
      '<TrainingCenterDatabase><Workouts><Workout Sport="Biking"/></Workouts></TrainingCenterDatabase>',
    ],
  ])('refuses %s by name', async (reason, xml) => {
    await expect(readRide(xml)).rejects.toThrow(reason);
  });

  it('takes "Other" as a ride when it moves at a riding pace', async () => {
    expect(await readRide(tcxFile(heartOnly, { sport: 'Other' }))).toMatchObject({ avgHr: 140 });
  });
});

describe('GPX', () => {
  const withSecondTrack = (afterSec: number) => {
    const [track] = /<trk>.*<\/trk>/s.exec(gpxFile(pointsOf([{ sec: 60 }], RIDE_START + afterSec)))!;
    return Buffer.from(gpxFile(points).replace('</gpx>', `${track}</gpx>`));
  };

  it.each([
    ['a run', gpxFile(points, { type: '9' })],
    ['a run', gpxFile(points, { type: 'trail_running' })],
    [
      'a run',
      gpxFile(points, { creator: 'Runkeeper', name: 'Running 2/28/27' }).replace(/<type>.*<\/type>/, ''),
    ],
    ['a hike', gpxFile(points, { type: 'Hiking' })],
    ['Nordic Ski', gpxFile(points, { type: 'NordicSki' })],
    ['a course', gpxFile(points).replace(/<time>.*<\/time>/g, '')],
    ['a course', '<gpx><rte><rtept lat="1" lon="2"/></rte></gpx>'],
  ])('refuses %s by name (%#)', async (reason, xml) => {
    await expect(readRide(xml)).rejects.toThrow(reason);
  });

  it.each([
    ['1', false],
    ['', false],
    ['road_biking', false],
    ['VirtualRide', false],
    ['Radfahren', false],
    ['EBikeRide', true],
    ['EMountainBikeRide', true],
    ['e_bike_fitness', true],
  ])('takes the type "%s" as a ride, on an e-bike: %s', async (type, isEbike) => {
    expect(await readRide(gpxFile(points, { type }))).toMatchObject({ isEbike });
  });

  it('joins tracks that follow each other, and keeps those of other days apart', async () => {
    expect(await readRide(withSecondTrack(600))).toMatchObject({ durationSec: 121 });
    expect(await readRideFile(withSecondTrack(86_400))).toHaveLength(2);
  });

  it('leaves a wild fix out of distance and climbing', async () => {
    const xml = gpxFile(points).replace(/lat="[\d.]+" lon="6.5">\s*<ele>100</, 'lat="0" lon="0"><ele>-500<');
    expect(await readRide(xml)).toMatchObject({ distanceM: 590, elevationM: 30 });
  });

  it('counts 50 hills of 8 m as 400 m, and nothing for an altimeter that wanders on the flat', async () => {
    const over = (heightM) =>
      pointsOf([{ sec: 5001 }]).map((point, sec) => ({
        ...point,
        altitudeM: 100 + heightM * Math.sin((Math.PI * sec) / 100) ** 2,
      }));
    expect(await readRide(gpxFile(over(8)))).toMatchObject({ elevationM: 400 });
    expect(await readRide(gpxFile(over(2.5)))).toMatchObject({ elevationM: 0 });
  });

  it('leaves out a long stop although the GPS wanders through it', async () => {
    const points = pointsOf([
      { sec: 600, hr: 140 },
      { sec: 1500, hr: 70 },
      { sec: 600, hr: 140 },
    ]).map((point, sec) => ({
      ...point,
      northM: 8 * (Math.min(sec, 600) + Math.max(0, sec - 2100)) + 6 * Math.sin(sec),
    }));
    expect(await readRide(gpxFile(points))).toMatchObject({
      durationSec: expect.closeTo(1200, -1.5),
      avgHr: expect.closeTo(140, 0),
    });
  });

  it('expands no entity that the document defines', async () => {
    const xml = gpxFile(points, { name: '&long;' }).replace(
      '<gpx',
      '<!DOCTYPE gpx [<!ENTITY long "expanded">]><gpx',
    );
    expect(await readRide(xml)).toMatchObject({ name: '&long;' });
  });
});
