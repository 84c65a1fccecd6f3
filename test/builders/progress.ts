import type { Connection } from '@/contract/connections';
import type { CurvePoint, FitnessReport, ThresholdEntry } from '@/contract/fitness';
import type { Celebration, RideRecord } from '@/contract/records';
import type { Ride } from '@/contract/rides';
import { plusDays } from '@/domain/calendar';
import type { ExecutionScore } from '@/domain/score/execution-score';

import { TODAY } from './account';
import { step } from './scoring';
import { aToday, idOf } from './training';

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
    isPowerExcluded: false,
    durationSec: 3600,
    distanceM: 38_400,
    elevationM: 312,
    avgPower: 240,
    np: 250,
    avgHr: 144,
    tss: 100,
    tssBasis: 'power',
    working: { threshold: 250, intensity: 1, sec: 3600 },
    bestPower: [{ sec: 1200, watts: 300 }],
    zoneTime: { basis: 'power', sec: [0, 900, 0, 2700, 0, 0, 0] },
    chart: { stepSec: 900, power: [160, 300, null, 260], hr: [120, 150, 152, 154] },
    plannedWorkoutId: null,
    workout: null,
    linkableWorkouts: [],
    score: null,
    noScoreReason: 'No workout was planned for this day.',
    hasRecord: false,
    records: [],
    celebration: null,
    ...changes,
  };
}

/** A warm-up and three efforts: one on target, one under it and one with no data. */
export function aScoredRide(changes: Partial<ExecutionScore> = {}): Ride {
  const effort = { sec: 900, targetLow: 238, targetHigh: 263 };
  const steps = [step(900, 55, 70), ...Array.from({ length: 3 }, () => step(900, 95, 105))];
  return aRide({
    plannedWorkoutId: idOf(1),
    workout: { id: idOf(1), title: 'Threshold 3 × 15', family: 'threshold', steps },
    noScoreReason: null,
    score: {
      total: 94,
      power: 96,
      duration: 100,
      zones: 84,
      basis: 'power',
      workDelivered: 0.97,
      effortsPlanned: 3,
      effortsCompleted: 3,
      didTheWork: true,
      summary: 'faded in the second effort',
      feedback: 'Open the first effort 5 W easier.',
      intervals: [
        { startSec: 0, sec: 900, targetLow: 138, targetHigh: 175, ridden: 160, inBandPct: 83, verdict: 'in' },
        { ...effort, startSec: 900, ridden: 255, inBandPct: 96, verdict: 'in' },
        { ...effort, startSec: 1800, ridden: 230, inBandPct: 44, verdict: 'under' },
        { ...effort, startSec: 2700, ridden: null, inBandPct: 0, verdict: 'unridden' },
      ],
      ...changes,
    },
  });
}

export function aRecord(changes: Partial<RideRecord> = {}): RideRecord {
  return {
    id: idOf(301),
    metric: 'p20m',
    value: 300,
    previousValue: 280,
    rideId: RIDE_ID,
    setAt: '2027-05-11',
    isNew: true,
    ...changes,
  };
}

export function aRecordCelebration(records = [aRecord()]): Celebration {
  return { id: idOf(401), kind: 'records', isSeen: false, rideId: RIDE_ID, records };
}

/** Six weeks in which fitness rises by one a day to 47, then ten more days to the event. */
export function aFitnessReport(changes: Partial<FitnessReport> = {}): FitnessReport {
  const dayAt = (offset: number) => ({
    date: plusDays(TODAY, offset),
    tss: 60,
    ctl: 47 + offset,
    atl: 55,
    tsb: offset - 4,
  });
  return {
    current: aToday().fitness,
    days: Array.from({ length: 42 }, (_, index) => dayAt(index - 41)),
    forecast: Array.from({ length: 10 }, (_, index) => dayAt(index + 1)),
    event: { name: 'Three Valleys Sportive', date: plusDays(TODAY, 10) },
    detectedFtp: null,
    ...changes,
  };
}

export function aThresholdEntry(changes: Partial<ThresholdEntry> = {}): ThresholdEntry {
  return {
    id: idOf(501),
    kind: 'ftp',
    value: 250,
    source: 'manual',
    effectiveDate: '2027-04-12',
    ...changes,
  };
}

export function aCurve(wattsBySec: Record<number, number> = { 5: 862, 60: 438, 300: 324, 1200: 263 }): {
  points: CurvePoint[];
} {
  return {
    points: Object.entries(wattsBySec).map(([sec, watts]) => ({
      sec: Number(sec),
      watts,
      rideId: RIDE_ID,
      date: '2027-05-11',
    })),
  };
}

export function aConnection(changes: Partial<Connection> = {}): Connection {
  return {
    provider: 'strava',
    status: 'unlinked',
    lastSyncAt: null,
    givesHistory: true,
    takesWorkouts: false,
    sendsWorkouts: false,
    history: null,
    ...changes,
  };
}
