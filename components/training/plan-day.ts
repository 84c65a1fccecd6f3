import type { Plan, TimeOffEntry } from '@/contract/plans';
import type { Workout } from '@/contract/workouts';
import type { LocalDate } from '@/domain/calendar';

export interface PlanDay<Session extends Workout> {
  date: LocalDate;
  workouts: Session[];
  timeOff: TimeOffEntry | undefined;
  eventName: string | undefined;
  isInPlan: boolean;
}

/** Everything that the plan holds for one date. */
export function planDay<Held extends Plan>(plan: Held, date: LocalDate): PlanDay<Held['workouts'][number]> {
  const { goal } = plan;
  return {
    date,
    workouts: plan.workouts.filter((workout) => workout.date === date),
    timeOff: plan.timeOff.find(({ from, to }) => from <= date && date <= to),
    eventName: goal.kind === 'event' && goal.eventDate === date ? goal.eventName : undefined,
    isInPlan: plan.start <= date && date <= plan.end,
  };
}
