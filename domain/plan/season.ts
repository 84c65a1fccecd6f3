import { type LocalDate, plusDays } from '../calendar';
import type { Goal } from '../rider';

export const FOCUS_PLAN_WEEKS = 12;

export function planEnd(goal: Goal, start: LocalDate): LocalDate {
  return goal.kind === 'event' ? goal.eventDate : plusDays(start, FOCUS_PLAN_WEEKS * 7 - 1);
}
