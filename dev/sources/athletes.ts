import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';

import type { LocalDate } from '@/domain/calendar';
import type { SourceProvider } from '@/domain/ride/recording';

import type { RideUpload, StandInRide } from './stand-in-ride';

const SAVE_DELAY_MS = 500;

export interface TokenPair {
  access: string;
  refresh: string;
  issuedAt: Date;
}

export interface CalendarItem {
  id: string;
  date: LocalDate;
  /** A key of the athlete's `library`. */
  libraryId: string;
  /** What else the source keeps with it. */
  fields?: Record<string, string>;
}

export interface Athlete {
  id: string;
  scopes: string[];
  /** Oldest first. */
  tokens: TokenPair[];
  rides: StandInRide[];
  /** Structured workouts, in the source's own format. */
  library: Map<string, Record<string, unknown>>;
  calendar: CalendarItem[];
}

export interface AthleteStore {
  athletes: Record<SourceProvider, Map<string, Athlete>>;
  saveSoon(): void;
  save(): void;
}

let lastId = BigInt(Date.now()) * 10_000n;

/** Above 2^53, where `JSON.parse` rounds. */
export function newId(): string {
  return String(++lastId);
}

export function withNewId(upload: RideUpload): StandInRide {
  return { ...upload, id: newId() };
}

export function addAthlete(athletes: Map<string, Athlete>, rides: StandInRide[]): Athlete {
  const athlete = { id: newId(), scopes: [], tokens: [], rides, library: new Map(), calendar: [] };
  athletes.set(athlete.id, athlete);
  return athlete;
}

/** With a file, athletes and their tokens outlast a restart. */
export function openAthleteStore(file?: string): AthleteStore {
  const athletes: AthleteStore['athletes'] =
    file && existsSync(file)
      ? deserialize(readFileSync(file))
      : { strava: new Map(), garmin: new Map(), wahoo: new Map() };
  let timer: ReturnType<typeof setTimeout> | undefined;

  function save(): void {
    clearTimeout(timer);
    timer = undefined;
    if (!file) return;
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(`${file}.new`, serialize(athletes));
    renameSync(`${file}.new`, file);
  }
  return { athletes, save, saveSoon: () => void (timer ??= setTimeout(save, SAVE_DELAY_MS)) };
}
