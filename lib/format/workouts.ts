import type { Workout } from '@/contract/workouts';
import { daysBetween, type LocalDate } from '@/domain/calendar';

import { formatDate } from './dates';
import { formatDuration } from './durations';

/** Leaves out the facts that don't apply. */
export function joinFacts(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

/** "1h 15m · 91 TSS". */
export function formatWorkoutSize({
  plannedSec,
  plannedTss,
}: Pick<Workout, 'plannedSec' | 'plannedTss'>): string {
  return joinFacts(formatDuration(plannedSec), `${plannedTss} TSS`);
}

export function formatWorkoutRole({ isTest, isKey }: Workout): string | null {
  if (isTest) return 'Test';
  return isKey ? 'Key workout' : null;
}

/** "Sunday" within a week of `from`, and "23 May" beyond, where a weekday would be ambiguous. */
function formatNearDay(date: LocalDate, from: LocalDate, style: 'weekday' | 'shortWeekday'): string {
  return formatDate(date, Math.abs(daysBetween(from, date)) < 7 ? style : 'short');
}

export function formatMove({ date, madeUpOn, movedFrom }: Workout): string | null {
  if (madeUpOn) return `Moved to ${formatNearDay(madeUpOn, date, 'weekday')}`;
  return movedFrom && `From ${formatNearDay(movedFrom, date, 'shortWeekday')}`;
}

/** "13 May", "10–16 May" or "31 May – 6 Jun". */
export function formatDateRange(from: LocalDate, to: LocalDate): string {
  const end = formatDate(to, 'short');
  if (from === to) return end;
  return formatDate(from, 'month') === formatDate(to, 'month')
    ? `${formatDate(from, 'day')}–${end}`
    : `${formatDate(from, 'short')} – ${end}`;
}
