import type { CurvePoint, FitnessReport, ThresholdEntry } from '@/contract/fitness';
import type { Celebration, RideRecord } from '@/contract/records';
import { plusDays } from '@/domain/calendar';

import { TODAY } from './account';
import { RIDE_ID } from './ride';
import { aToday, idOf } from './training';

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
