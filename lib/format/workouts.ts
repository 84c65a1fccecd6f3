import type { Workout } from '@/contract/workouts';
import { daysBetween, type LocalDate } from '@/domain/calendar';

import { formatDate } from './dates';
import { formatDuration } from './durations';
import { joinFacts } from './facts';
import { formatTss } from './numbers';

/** "1h 15m · 91 TSS". */
export function formatWorkoutSize({
  plannedSec,
  plannedTss,
}: Pick<Workout, 'plannedSec' | 'plannedTss'>): string {
  return joinFacts(formatDuration(plannedSec), formatTss(plannedTss));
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
