import type { LocalDate } from '../calendar';

/** Why the plan is being looked at again. */
export type Cause =
  | { kind: 'event'; action: 'added' | 'changed' | 'removed'; eventId: string; name: string; date: LocalDate }
  | { kind: 'rating'; feel: number; rideName: string };
