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

export function formatRideSize({ durationSec, tss }: { durationSec: number; tss: number }): string {
  return joinFacts(formatDuration(durationSec), tss > 0 && formatTss(tss));
}

/** "Sunday" within a week of `from`, and "23 May" beyond, where a weekday would be ambiguous. */
export function formatNearDay(date: LocalDate, from: LocalDate): string {
  return formatDate(date, Math.abs(daysBetween(from, date)) < 7 ? 'weekday' : 'short');
}

/** Ties a lost workout and its make-up to each other. */
export function formatMakeUp({ date, madeUpOn, movedFrom, isMakeUp }: Workout): string | null {
  if (madeUpOn) return `Make-up on ${formatNearDay(madeUpOn, date)}`;
  return isMakeUp && movedFrom ? `Make-up for ${formatNearDay(movedFrom, date)}` : null;
}
