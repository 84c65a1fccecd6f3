import { FOCUS_CHOICES } from '@/components/rider-forms/wording';
import type { Goal } from '@/domain/rider';

export function goalName(goal: Goal): string {
  return goal.kind === 'event' ? goal.eventName : FOCUS_CHOICES[goal.focus].title;
}
