import type { ReactNode } from 'react';

import type { SheetRequest } from '@/components/training/actions/workout-sheet';
import { longestUnplanned } from '@/components/training/count-ride';
import { EventDay } from '@/components/training/events/event-day';
import { openEvent } from '@/components/training/events/event-links';
import { PlanEnd } from '@/components/training/events/plan-end';
import { NoPlan } from '@/components/training/no-plan';
import { SlimRow } from '@/components/training/slim-row';
import { TimeOffNotice } from '@/components/training/time-off/time-off-notice';
import { Card } from '@/components/ui/card';
import type { Today } from '@/contract/today';

import type { Agenda } from '../agenda';
import { ComingWorkout } from './coming-workout';
import { RestDay } from './rest-day';
import { WorkoutCard } from './workout-card';

interface DayCardsProps {
  today: Today;
  agenda: Agenda;
  onOpen: (request: SheetRequest) => void;
}

/** What the plan asks of the rider today. */
export function DayCards({ today, agenda, onOpen }: DayCardsProps): ReactNode {
  const { plan, planSummary } = today;
  const { date, event, timeOff, rides, workouts, next, movedAway } = agenda;
  if (!plan.isInForce) {
    return (
      <Card>
        <NoPlan plan={plan} />
      </Card>
    );
  }
  if (planSummary && !event) return <PlanEnd today={today} date={date} />;

  // Nobody who is ill is told how to race.
  const isSittingOut = timeOff?.kind === 'ill' && !event?.ride;
  const isRestDay = workouts.length === 0 && !event && !timeOff;
  const due = event ? undefined : workouts.find(({ status }) => status === 'planned');
  return (
    <>
      {event && !isSittingOut && <EventDay event={event} />}
      {timeOff && <TimeOffNotice timeOff={timeOff} planEnd={plan.end} />}
      {event && isSittingOut && (
        <SlimRow
          icon="flag"
          label={`${event.name} is today. Sit it out unless you are well.`}
          onPress={() => openEvent(event.id)}
        />
      )}
      {workouts.map((workout) => (
        <WorkoutCard
          key={workout.id}
          workout={workout}
          isDue={workout === due}
          unplanned={event ? undefined : longestUnplanned(rides)}
          onOpen={onOpen}
        />
      ))}
      {isRestDay ? (
        <RestDay agenda={agenda} />
      ) : (
        next && <ComingWorkout lead="Next" workout={next} date={date} />
      )}
      {movedAway.map((workout) => (
        <ComingWorkout key={workout.id} lead="Moved" workout={workout} date={date} />
      ))}
    </>
  );
}
