import type { Review } from '@/contract/ability';
import type { CurvePoint, FitnessReport, ThresholdEntry } from '@/contract/fitness';
import type { Celebration, RideRecord } from '@/contract/records';
import type { ReplyOf } from '@/contract/routes';
import { datesThrough, mondayOf, plusDays } from '@/domain/calendar';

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
    forecastFromCtl: null,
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

export function anAbility(changes: Partial<ReplyOf<'getAbility'>> = {}): ReplyOf<'getAbility'> {
  const trend = (...values: number[]) =>
    values.map((value, index) => ({ date: plusDays(TODAY, 7 * (index + 1 - values.length)), value }));
  return {
    estimatedFtpW: 254,
    estimateHistory: trend(240, 240, 254),
    estimatedThresholdHr: 161,
    levels: [
      { zone: 'sweet_spot', level: 4.6, isAssumed: false, change: 0.8 },
      { zone: 'sprint', level: 2.9, isAssumed: true, change: null },
    ],
    predictedBests: [{ sec: 300, watts: 310 }],
    wattsPerBeat: trend(2, 2.04, 2.1),
    offer: null,
    ...changes,
  };
}

export function aReview(): Review {
  const monday = plusDays(mondayOf(TODAY), -7);
  return {
    monday,
    personaId: 'data',
    headline: 'A strong week: seven rides, and your best 20 minutes yet.',
    days: datesThrough(monday, plusDays(monday, 6)).map((date) => ({
      date,
      ridden: { sec: 3600, tss: 60 },
      planned: { sec: 1800, tss: 50 },
    })),
    records: [{ metric: 'p20m', before: 266, after: 273 }],
    levels: [{ zone: 'endurance', before: 5.1, after: 5.8 }],
    focus: { title: 'Start easier.', text: 'On Saturday the early watts cost you later.' },
    ahead: { workouts: 4, sec: 25200, text: 'Sweet spot 3 × 12 is on Tuesday.' },
  };
}
