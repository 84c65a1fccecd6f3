import type { Ride } from '@/contract/rides';

import { idOf } from './training';

export const RIDE_ID = idOf(201);

/** An unplanned hour at an FTP of 250 W. */
export function aRide(changes: Partial<Ride> = {}): Ride {
  const origin = { provider: 'garmin', device: 'Garmin Edge 530' } as const;
  return {
    ...origin,
    id: RIDE_ID,
    name: 'Evening ride',
    localDate: '2027-05-11',
    localTime: '18:05',
    startAt: '2027-05-11T17:05:00.000Z',
    sources: [{ ...origin, url: null }],
    isEbike: false,
    isIndoor: false,
    isVirtual: false,
    feel: null,
    note: null,
    isPowerExcluded: false,
    isHrExcluded: false,
    durationSec: 3600,
    distanceM: 38_400,
    elevationM: 312,
    avgPower: 240,
    np: 250,
    avgHr: 144,
    isHrPatchy: false,
    eventId: null,
    avgCadence: 88,
    tss: 100,
    tssBasis: 'power',
    working: { threshold: 250, intensity: 1, sec: 3600 },
    bestPower: [{ sec: 1200, watts: 300 }],
    zoneTime: { basis: 'power', sec: [0, 900, 0, 2700, 0, 0, 0] },
    chart: { stepSec: 900, power: [160, 300, null, 260], hr: [120, 150, 152, 154] },
    plannedWorkoutId: null,
    workout: null,
    linkableWorkouts: [],
    joined: null,
    score: null,
    noScoreReason: 'No workout was planned for this day.',
    hasRecord: false,
    records: [],
    celebration: null,
    ...changes,
  };
}
