import { type LocalDate, plusDays } from '../calendar';
import type { Goal } from '../rider';

export const PHASES = ['base', 'build', 'peak', 'taper'] as const;
export const COACH_KINDS = ['built_in', 'model'] as const;
export const FOCUS_PLAN_WEEKS = 12;

export type Phase = (typeof PHASES)[number];
export type CoachKind = (typeof COACH_KINDS)[number];

export interface OutlineWeek {
  monday: LocalDate;
  phase: Phase;
  isRecovery: boolean;
  /** Whether it was its turn to recover, whatever else may make it light. */
  isDue?: boolean;
}

export function planEnd(goal: Goal, start: LocalDate): LocalDate {
  return goal.kind === 'event' ? goal.eventDate : plusDays(start, FOCUS_PLAN_WEEKS * 7 - 1);
}
