import type { Plan } from '@/contract/plans';
import type { Workout } from '@/contract/workouts';
import type { LocalDate } from '@/domain/calendar';
import { timeOffOn } from '@/domain/plan/safety/day-rules';
import type { TimeOff } from '@/domain/rider';

export interface PlanDay<Session extends Workout> {
  date: LocalDate;
  workouts: Session[];
  timeOff: TimeOff | undefined;
  eventName: string | undefined;
}

/** Everything that the plan holds for one date. */
export function planDay<Held extends Plan>(plan: Held, date: LocalDate): PlanDay<Held['workouts'][number]> {
  const { goal } = plan;
  return {
    date,
    workouts: plan.workouts.filter((workout) => workout.date === date),
    timeOff: timeOffOn(plan.timeOff, date),
    eventName: goal.kind === 'event' && goal.eventDate === date ? goal.eventName : undefined,
  };
}
