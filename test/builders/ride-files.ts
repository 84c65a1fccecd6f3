import { buffer } from 'node:stream/consumers';

import { fromUnixTime } from 'date-fns/fromUnixTime';
import { FitEncoder, type FitEncoderField } from 'fit-file-parser/encoder';
import { ZipFile } from 'yazl';

import { choice, instant, uint8, uint16, uint32 } from '@/domain/fit/fields';
import type { RecordedPoint } from '@/domain/ride/recording';

export const FIT_SPORT = {
  generic: 0,
  running: 1,
  cycling: 2,
  transition: 3,
  gym: 4,
  swimming: 5,
  eBiking: 21,
};
export const FIT_TYPE = { activity: 4, workout: 5, course: 6, monitoring: 32 };

export type FitMessage = [number: number, ...fields: FitEncoderField[]];

const at = (field: number, time: number) => instant(field, fromUnixTime(time));

export const fit = {
  id: (type = FIT_TYPE.activity, ...more: FitEncoderField[]): FitMessage => [0, choice(0, type), ...more],
  records: (points: PlacedPoint[], ...more: FitEncoderField[]) =>
    points.map(({ time, power, hr, cadence, northM }): FitMessage => [
      20,
      at(253, time),
      uint16(7, power ?? 0xffff),
      uint8(3, hr ?? 0xff),
      ...(cadence === undefined ? [] : [uint8(4, cadence ?? 0xff)]),
      ...(northM === undefined ? [] : [uint32(5, Math.round(100 * northM))]),
      ...more,
    ]),
  timer: (time: number, type: 'start' | 'stop'): FitMessage => [
    21,
    at(253, time),
    choice(0, 0),
    choice(1, type === 'start' ? 0 : 4),
  ],
  session: (start: number, sport: number, ...more: FitEncoderField[]): FitMessage => [
    18,
    at(2, start),
    choice(5, sport),
    ...more,
  ],
  activity: (time: number, offsetSec: number): FitMessage => [34, at(253, time), at(5, time + offsetSec)],
};

export function fitFile(messages: FitMessage[]) {
  const encoder = new FitEncoder();
  for (const [number, ...fields] of messages) encoder.writeMessage(number, fields);
  return Buffer.from(encoder.close());
}

export function fitActivity(points: PlacedPoint[], sport = FIT_SPORT.cycling, ...summary: FitEncoderField[]) {
  return fitFile([fit.id(), ...fit.records(points), fit.session(points[0].time, sport, ...summary)]);
}

const element = (name: string, value: unknown) => (value === null ? '' : `<${name}>${value}</${name}>`);
const iso = (time: number) => fromUnixTime(time).toISOString();
/** Unless a point says otherwise, each is 10 m north of the last and half a metre higher. */
export type PlacedPoint = RecordedPoint & { northM?: number; altitudeM?: number };
const latitude = (northM: number) => (45 + northM * 0.000008993).toFixed(7);

/** The points, travelling at a steady speed. */
export function travelling(points: RecordedPoint[], kmh: number): PlacedPoint[] {
  return points.map((point) => ({ ...point, northM: ((point.time - points[0].time) * kmh) / 3.6 }));
}

export function tcxFile(points: PlacedPoint[], { sport = 'Biking', distanceM = 10 * points.length } = {}) {
  const track = points.map(
    ({ time, power, hr, cadence = null, northM, altitudeM }, index) => `
      <Trackpoint>
        <Time>${iso(time)}</Time>
        <Position><LatitudeDegrees>${latitude(northM ?? 10 * index)}</LatitudeDegrees><LongitudeDegrees>6.5</LongitudeDegrees></Position>
        <AltitudeMeters>${altitudeM ?? 100 + index / 2}</AltitudeMeters>
        ${element('HeartRateBpm', hr && element('Value', hr))}
        ${element('Cadence', cadence)}
        <Extensions><ns3:TPX>${element('ns3:Watts', power)}</ns3:TPX></Extensions>
      </Trackpoint>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<TrainingCenterDatabase xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2" xmlns:ns3="http://www.garmin.com/xmlschemas/ActivityExtension/v2">
  <Activities><Activity Sport="${sport}">
    <Lap>
      <DistanceMeters>${distanceM}</DistanceMeters>
      <AverageHeartRateBpm><Value>99</Value></AverageHeartRateBpm>
      <Track>${track.join('')}</Track>
    </Lap>
    <Creator><Name>Edge 705</Name></Creator>
  </Activity></Activities>
</TrainingCenterDatabase>
`;
}

export function gpxFile(
  points: PlacedPoint[],
  { type = 'cycling', name = 'Col de Joux', creator = 'StravaGPX' } = {},
) {
  const track = points.map(
    ({ time, power, hr, cadence = null, northM, altitudeM }, index) => `
    <trkpt lat="${latitude(northM ?? 10 * index)}" lon="6.5">
      <ele>${altitudeM ?? 100 + index / 2}</ele>
      <time>${iso(time)}</time>
      <extensions>${element('power', power)}<gpxtpx:TrackPointExtension>${element('gpxtpx:hr', hr)}${element('gpxtpx:cad', cadence)}</gpxtpx:TrackPointExtension></extensions>
    </trkpt>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="${creator}" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1">
  <trk><name>${name}</name><type>${type}</type><trkseg>${track.join('')}</trkseg></trk>
</gpx>
`;
}

export type NamedFiles = Record<string, Buffer | string>;

export function zipFile(files: NamedFiles, { compress = true } = {}) {
  const zip = new ZipFile();
  for (const [path, content] of Object.entries(files))
    zip.addBuffer(Buffer.from(content), path, { compress });
  zip.end();
  return buffer(zip.outputStream);
}

export function uploadForm(files: NamedFiles) {
  const form = new FormData();
  for (const [name, content] of Object.entries(files))
    form.append('file', new Blob([Buffer.from(content)]), name);
  return form;
}
