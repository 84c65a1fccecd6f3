import type { Debrief, RiderEvent } from '@/contract/events';
import type { EventFacts } from '@/domain/events/event';

/** A race of unknown size. */
export function anEvent(changes: Partial<RiderEvent> = {}): RiderEvent {
  return {
    id: '00000000-0000-4000-8000-000000000801',
    name: 'Club criterium',
    date: '2027-05-18',
    priority: 'C',
    type: 'race',
    raceFormat: 'criterium',
    distanceM: null,
    climbM: null,
    minutes: null,
    seriesId: null,
    ride: null,
    expected: null,
    tss: 100,
    readiness: 'ready',
    preparation: null,
    profileM: null,
    courseM: null,
    pacing: null,
    fuel: null,
    ...changes,
  };
}

export function aFondo(changes: Partial<RiderEvent> = {}): RiderEvent {
  const target = { pct: 72, watts: 180, bpm: 146 };
  return anEvent({
    id: '00000000-0000-4000-8000-000000000802',
    name: 'Alpine Gran Fondo',
    date: '2027-06-27',
    priority: 'A',
    type: 'gran_fondo',
    raceFormat: null,
    distanceM: 170_000,
    climbM: 3400,
    expected: { movingSec: 29_640, lowSec: 25_194, highSec: 34_086, tss: 354, source: 'ftp' },
    tss: 354,
    readiness: 'hard_finish',
    preparation: {
      longestRideSec: 14_400,
      neededRideSec: 18_000,
      ctl: 53,
      neededCtl: 35.4,
      isAfterPlan: false,
      longerDays: [{ date: '2027-06-05', minutes: 300, replacesGroupRide: false }],
    },
    profileM: [600, 650, 1430, 600, 1790, 700],
    courseM: 170_000,
    pacing: {
      overall: { pct: 66, watts: 164, bpm: 141 },
      anyClimbs: [],
      climbs: [
        { startM: 56_000, lengthM: 12_000, gainM: 780, sec: 4020, target },
        { startM: 119_000, lengthM: 17_000, gainM: 1190, sec: 6060, target },
      ],
    },
    fuel: { carbsG: 60, practisedCarbsG: 80 },
    ...changes,
  });
}

export function aDebrief(changes: Partial<Debrief> = {}): Debrief {
  return {
    pacing: { basis: 'power', thirds: [185, 170, 155], target: 164, lesson: 'You started too hard.' },
    season: {
      start: '2027-01-11',
      ftpW: { before: 240, after: 264 },
      ctl: { before: 38, after: 53 },
      levels: [{ zone: 'endurance', before: 3.4, after: 7.6 }],
      rides: 92,
      riddenSec: 540_000,
    },
    ...changes,
  };
}

export function eventFacts(changes: Partial<EventFacts> = {}): EventFacts {
  return { ...aFondo(), climbs: [], ...changes };
}

/** A road from sea level, as its altitude every 100 m. */
export function roadOf(...stretches: [km: number, gradientPct: number][]) {
  const altitudesM = [0];
  for (const [km, gradientPct] of stretches)
    for (let step = 0; step < Math.round(km * 10); step++)
      altitudesM.push(altitudesM[altitudesM.length - 1] + gradientPct);
  return altitudesM;
}

/** A planned route heading north, with no times. A null leaves the altitude out. */
export function routeGpx(altitudesM: (number | null)[], stepM = 100) {
  const points = altitudesM.map(
    (altitude, step) =>
      `<trkpt lat="${45 + (step * stepM) / 111_195}" lon="6.25">${altitude === null ? '' : `<ele>${altitude}</ele>`}</trkpt>`,
  );
  return `<?xml version="1.0"?><gpx version="1.1"><trk><name>Three Cols</name><trkseg>${points.join('')}</trkseg></trk></gpx>`;
}
