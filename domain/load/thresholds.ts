import { latestOf, type LocalDate } from '../calendar';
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
  const inForceOn = latestOf(date, ofKind.at(0)?.effectiveDate ?? date);
  return ofKind.findLast(({ effectiveDate }) => effectiveDate <= inForceOn)?.value ?? null;
}

/**
 * `entries` are oldest first. Days before the first entry of a kind take the last one made for its date, so that
 * imported history follows a figure that was corrected on the day.
 */
export function thresholdsOn(entries: readonly DatedThreshold[], date: LocalDate): LoadThresholds {
  return { ftpW: valueOn(entries, 'ftp', date), thresholdHr: valueOn(entries, 'threshold_hr', date) };
}
