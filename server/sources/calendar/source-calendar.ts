import type { LocalDate } from '@/domain/calendar';
import type { Block } from '@/domain/player/device-blocks';
import type { ExportedStep } from '@/server/workout-files/exported-workout';

import type { SourceApi } from '../wire/source-http';

export interface CalendarWorkout {
  /** A digest of everything else here. The source keeps it, so its calendar says which version it holds. */
  mark: string;
  date: LocalDate;
  noon: Date;
  title: string;
  note: string;
  plannedSec: number;
  blocks: Block<ExportedStep>[];
}

export interface CalendarEntry {
  mark: string;
  /** Deleting these, in order, removes the entry. */
  urls: string[];
}

export interface SourceCalendar {
  maxSteps: number;
  /** Only the entries that Pacewright put there. */
  list(api: SourceApi, from: LocalDate, to: LocalDate): Promise<CalendarEntry[]>;
  add(api: SourceApi, workout: CalendarWorkout, now: Date): Promise<void>;
}
