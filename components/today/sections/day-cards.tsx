import type { ReactNode } from 'react';

import type { SheetRequest } from '@/components/training/actions/workout-sheet';
import { NoPlan } from '@/components/training/no-plan';
import { TimeOffNotice } from '@/components/training/time-off/time-off-notice';
import { Card } from '@/components/ui/card';
import type { Today } from '@/contract/today';
import type { LocalDate } from '@/domain/calendar';

import type { Agenda } from '../agenda';
import { ComingWorkout } from './coming-workout';
import { EventDay } from './event-day';
import { PlanSummary } from './plan-summary';
import { RestDay } from './rest-day';
import { WorkoutCard } from './workout-card';

interface DayCardsProps {
  today: Today;
  date: LocalDate;
  agenda: Agenda;
  onOpen: (request: SheetRequest) => void;
}

/** What the plan asks of the rider today. */
export function DayCards({
  today,
  date,
  agenda: { workouts, next, movedAway },
  onOpen,
}: DayCardsProps): ReactNode {
  const { plan, planSummary } = today;
  if (!plan.isInForce) {
    return (
      <Card>
        <NoPlan status={plan.status} failure={plan.failure} />
      </Card>
    );
  }
  if (planSummary) return <PlanSummary plan={plan} summary={planSummary} />;

  const event = plan.goal.kind === 'event' && plan.goal.eventDate === date ? plan.goal : null;
  const timeOff = today.timeOff && today.timeOff.to >= date ? today.timeOff : null;
  const isRestDay = workouts.length === 0 && !event && !timeOff;
  return (
    <>
      {event && <EventDay name={event.eventName} type={event.eventType} />}
      {timeOff && <TimeOffNotice timeOff={timeOff} planEnd={plan.end} />}
      {workouts.map((workout) => (
        <WorkoutCard key={workout.id} workout={workout} onOpen={onOpen} />
      ))}
      {isRestDay ? (
        <RestDay next={next} date={date} />
      ) : (
        next && <ComingWorkout lead="Next" workout={next} date={date} />
      )}
      {movedAway.map((workout) => (
        <ComingWorkout key={workout.id} lead="Moved" workout={workout} date={date} />
      ))}
    </>
  );
}
