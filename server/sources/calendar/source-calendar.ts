import type { LocalDate } from '@/domain/calendar';
import type { LabelledStep } from '@/domain/plan/step-groups';
import type { TargetBasis } from '@/domain/plan/workout';

import type { SourceApi } from '../wire/source-http';

export interface CalendarStep extends Pick<LabelledStep, 'role' | 'label'> {
  sec: number;
  basis: TargetBasis;
  /** Watts or beats, so that the FTP set on the device plays no part. */
  low: number;
  high: number;
}

export interface CalendarWorkout {
  /** A digest of everything else here. The source keeps it, so its calendar says which version it holds. */
  mark: string;
  date: LocalDate;
  noon: Date;
  title: string;
  note: string;
  steps: CalendarStep[];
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
