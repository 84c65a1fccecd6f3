import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/chip';
import { daysBetween, type LocalDate } from '@/domain/calendar';
import type { Goal } from '@/domain/rider';
import { formatCount } from '@/lib/format/numbers';

export function EventCountdown({ goal, date }: { goal: Goal; date: LocalDate }): ReactNode {
  if (goal.kind !== 'event' || goal.eventDate <= date) return null;
  const label = `${formatCount(daysBetween(date, goal.eventDate), 'day')} to go`;
  return <Chip icon="flag" iconTone="accent" label={label} className="min-h-9" />;
}
