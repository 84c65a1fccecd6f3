import { mapValues } from 'es-toolkit';

import type { Reading } from './packets';
import type { SensorKind } from './profiles';

export type Measure = keyof Reading;
/** What the sensors say at one moment. A reading that none gives is null, never 0. */
export type Sample = Record<Measure, number | null>;

const STALE_MS = 3000;
/** Best first. A power meter is what the rider has outdoors too, so their FTP is in its watts. */
const SOURCES: Record<Measure, SensorKind[]> = {
  power: ['meter', 'trainer'],
  hr: ['strap', 'trainer'],
  cadence: ['meter', 'trainer'],
};

interface LatestReadings {
  add(kind: SensorKind, reading: Reading, atMs: number): void;
  sampleAt(ms: number, only?: SensorKind): Sample;
}

/** Each measure ages alone, because a trainer may spread one second's readings over several packets. */
export function latestReadings(): LatestReadings {
  const latest = new Map<string, { value: number; atMs: number }>();
  return {
    add(kind, reading, atMs) {
      for (const [measure, value] of Object.entries(reading)) {
        if (value !== undefined) latest.set(`${kind} ${measure}`, { value, atMs });
      }
    },
    sampleAt: (ms, only) =>
      mapValues(SOURCES, (kinds, measure) => {
        const heard = (only ? [only] : kinds).map((kind) => latest.get(`${kind} ${measure}`));
        return heard.find((reading) => reading && Math.abs(ms - reading.atMs) <= STALE_MS)?.value ?? null;
      }),
  };
}
