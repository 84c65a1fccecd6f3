import type { SeasonEvent } from '../rider';

/** The easy days that follow an event. */
export function recoveryDays({ priority, tss }: Pick<SeasonEvent, 'priority' | 'tss'>): number {
  if (priority === 'A') return 7;
  if (tss < 150) return 1;
  if (tss < 300) return 2;
  return tss < 450 ? 3 : 5;
}
