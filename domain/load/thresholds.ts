import type { LocalDate } from '../calendar';
import type { LoadThresholds } from './tss';

export const THRESHOLD_KINDS = ['ftp', 'threshold_hr'] as const;
export type ThresholdKind = (typeof THRESHOLD_KINDS)[number];

export interface DatedThreshold {
  kind: ThresholdKind;
  /** Watts or bpm. */
  value: number;
  effectiveDate: LocalDate;
}

function valueOn(entries: readonly DatedThreshold[], kind: ThresholdKind, date: LocalDate): number | null {
  const ofKind = entries.filter((entry) => entry.kind === kind);
  return (ofKind.findLast(({ effectiveDate }) => effectiveDate <= date) ?? ofKind.at(0))?.value ?? null;
}

/** `entries` are oldest first. A date before the first entry of a kind takes that entry. */
export function thresholdsOn(entries: readonly DatedThreshold[], date: LocalDate): LoadThresholds {
  return { ftpW: valueOn(entries, 'ftp', date), thresholdHr: valueOn(entries, 'threshold_hr', date) };
}
