// A ride's samples are stored in pages, so that a save costs the same in the third hour as in the first.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { range } from 'es-toolkit';

import type { Sample } from '@/domain/sensors/latest-readings';

import { type KeptRide, rideKey } from './kept-rides';

const PAGE_SEC = 300;

export interface TimedSample extends Sample {
  /** Unix seconds. */
  time: number;
}

type Row = [time: number, power: number | null, hr: number | null, cadence: number | null];

/** Pages on their way to storage, or refused by it. */
const unstoredPages = new Map<string, Row[]>();

function pageKey(rideId: string, sec: number): string {
  return `${rideKey(rideId)}:${Math.floor(sec / PAGE_SEC)}`;
}

async function readPage(key: string): Promise<Row[]> {
  return unstoredPages.get(key) ?? JSON.parse((await AsyncStorage.getItem(key)) ?? '[]');
}

export async function readSamples({ id, riddenSec }: KeptRide): Promise<TimedSample[]> {
  const pages = await Promise.all(range(0, riddenSec, PAGE_SEC).map((sec) => readPage(pageKey(id, sec))));
  return pages
    .flat()
    .slice(0, riddenSec)
    .map(([time, power, hr, cadence]) => ({ time, power, hr, cadence }));
}

export interface SampleWriter {
  add(sample: TimedSample): void;
  /** False if the device can't store them. The next save tries again. */
  save(): Promise<boolean>;
}

/** Carries on after the samples that the ride has so far. */
export function sampleWriter(rideId: string, earlier: TimedSample[]): SampleWriter {
  const unsaved = new Map<string, Row[]>();
  let sec = earlier.length - (earlier.length % PAGE_SEC);
  let page: Row[] = [];

  function add({ time, power, hr, cadence }: TimedSample): void {
    if (sec % PAGE_SEC === 0) page = [];
    page.push([time, power, hr, cadence]);
    unsaved.set(pageKey(rideId, sec++), page);
  }
  earlier.slice(sec).forEach(add);

  return {
    add,
    async save() {
      const pages = [...unsaved].map(([key, rows]) => ({ key, rows, length: rows.length }));
      for (const { key, rows } of pages) unstoredPages.set(key, rows);
      const writes = await Promise.allSettled(
        pages.map(({ key, rows }) => AsyncStorage.setItem(key, JSON.stringify(rows))),
      );
      if (writes.some(({ status }) => status === 'rejected')) return false;
      for (const { key } of pages.filter(({ rows, length }) => rows.length === length)) {
        unsaved.delete(key);
        unstoredPages.delete(key);
      }
      return true;
    },
  };
}
