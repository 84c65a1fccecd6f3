import { sortBy } from 'es-toolkit';

import type { ThresholdKind } from '@/contract/fitness';
import { type DatedThreshold, type Period, periodsChanged } from '@/domain/load/thresholds';
import { useCurrentDate } from '@/hooks/use-current-date';
import { useThresholds } from '@/hooks/use-progress';
import { formatDateFrom } from '@/lib/format/dates';

/** Says which rides change if the entry `withoutId` goes and `added` comes. */
export function useThresholdEffect(kind: ThresholdKind, withoutId?: string, added?: DatedThreshold): string {
  const today = useCurrentDate();
  const newestFirst = useThresholds().data?.entries;
  if (!newestFirst) return 'The rides that it applies to get a new TSS.';

  const before = [...newestFirst].reverse();
  const kept = before.flatMap((entry) => (entry.id === withoutId ? (added ?? []) : entry));
  const after = sortBy(added && !withoutId ? [...kept, added] : kept, ['effectiveDate']);
  const periods = periodsChanged(before, after, kind);
  if (periods.length === 0) return 'No ride changes.';

  function inWords(period: Period): string {
    const [from, to] = [period.from, period.to].map((date) =>
      date === today ? 'today' : date && formatDateFrom(today, date, 'short'),
    );
    if (!from) return to ? `from your very first up to ${to}` : 'from your very first on';
    if (!to) return `from ${from} on`;
    return from === to ? `on ${from}` : `from ${from} to ${to}`;
  }
  const rides = kind === 'ftp' ? 'Rides with power' : 'Rides by heart rate';
  return `${rides} get a new TSS, ${periods.map(inWords).join(' and ')}. Scores stay as they are.`;
}
