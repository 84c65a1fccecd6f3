import type { SeasonEvent } from '../rider';

export const RECOVERY_DAYS_AFTER_A = 7;

/** The easy days that follow an event. */
export function recoveryDays({ priority, tss }: Pick<SeasonEvent, 'priority' | 'tss'>): number {
  if (priority === 'A') return RECOVERY_DAYS_AFTER_A;
  if (tss < 150) return 1;
  if (tss < 300) return 2;
  return tss < 450 ? 3 : 5;
}

/** A smaller ride may be only the warm-up, or half of a split recording, so it never shortens the recovery. */
export function loadToRecoverFrom(expectedTss: number, ride: { tss: number } | null): number {
  return Math.max(expectedTss, Math.round(ride?.tss ?? 0));
}
