import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/chip';
import { daysBetween, type LocalDate } from '@/domain/calendar';
import type { Goal } from '@/domain/rider';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { formatCount } from '@/lib/format/numbers';

export function EventCountdown({ goal, date }: { goal: Goal; date: LocalDate }): ReactNode {
  const isNarrow = useIsNarrow();
  if (goal.kind !== 'event' || goal.eventDate <= date) return null;
  const days = formatCount(daysBetween(date, goal.eventDate), 'day');
  return <Chip icon="flag" iconTone="accent" label={isNarrow ? days : `${days} to go`} className="min-h-9" />;
}
