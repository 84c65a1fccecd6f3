import { uniq } from 'es-toolkit';

import { latestOf, type LocalDate, plusDays } from '../calendar';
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

/** Both ends included. A null end is open. */
export interface Period {
  from: LocalDate | null;
  to: LocalDate | null;
}

/** The periods to which two lists of entries give different values, oldest first. */
export function periodsChanged(
  before: readonly DatedThreshold[],
  after: readonly DatedThreshold[],
  kind: ThresholdKind,
): Period[] {
  const dates = uniq([...before, ...after].map(({ effectiveDate }) => effectiveDate)).sort();
  const isChanged = dates.map((date) => valueOn(before, kind, date) !== valueOn(after, kind, date));
  return dates.flatMap((date, index) => {
    if (!isChanged[index] || isChanged[index - 1]) return [];
    const next = isChanged.indexOf(false, index);
    return { from: index === 0 ? null : date, to: next < 0 ? null : plusDays(dates[next], -1) };
  });
}
