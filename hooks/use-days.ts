import type { RiderEvent } from '@/contract/events';
import type { SetDay, TimeOffEntry } from '@/contract/plans';
import type { RideSummary } from '@/contract/rides';
import { datesThrough, type LocalDate } from '@/domain/calendar';
import { timeOffOn, trainingDayOn } from '@/domain/rider';
import type { ShownWorkout } from '@/lib/offline/workout-action';

import { useAccount } from './use-account';
import { usePendingActions } from './use-actions';
import { type JoinedQuery, joinQueries, useCalendar } from './use-calendar';
import { useEvents } from './use-events';
import { useSeason } from './use-season';

export type DayTime = Pick<SetDay, 'minutes' | 'isGroupRide'>;

/** Logged by hand, and still in the queue. */
export type UnsentRide = Pick<RideSummary, 'id' | 'name' | 'durationSec'>;

/** Everything that the calendar holds for one date. */
export interface Day extends DayTime {
  date: LocalDate;
  isInPlan: boolean;
  usual: DayTime;
  /** The rider's change to the usual time. */
  setDay: SetDay | undefined;
  timeOff: TimeOffEntry | undefined;
  event: RiderEvent | undefined;
  workouts: ShownWorkout[];
  rides: RideSummary[];
  unsentRides: UnsentRide[];
  warnings: string[];
}

const REST_DAY: DayTime = { minutes: 0, isGroupRide: false };

export function useDays(from: LocalDate, to: LocalDate): JoinedQuery<Day[]> {
  const { availability } = useAccount();
  const logged = usePendingActions('logRide');
  const queries = [useCalendar(from, to), useSeason(), useEvents()] as const;
  const [{ data: calendar }, { data: season }, { data: events }] = queries;
  if (!calendar || !season || !events) return joinQueries<Day[]>([...queries], undefined);

  const days = datesThrough(from, to).map((date): Day => {
    const isThatDay = (entry: { date: LocalDate }): boolean => entry.date === date;
    const usual = trainingDayOn(availability, date) ?? REST_DAY;
    const setDay = calendar.setDays.find(isThatDay);
    const { minutes, isGroupRide } = setDay ?? usual;
    return {
      date,
      isInPlan: season.start <= date && date <= season.end,
      minutes,
      isGroupRide,
      usual,
      setDay,
      timeOff: timeOffOn(season.timeOff, date),
      event: events.find(isThatDay),
      workouts: calendar.workouts.filter(isThatDay),
      rides: calendar.rides.filter(({ localDate }) => localDate === date),
      // One that completes a workout shows on that workout.
      unsentRides: logged.flatMap(({ actionId, input: { body } }) =>
        isThatDay(body) && !body.workoutId
          ? { id: actionId, name: body.name || 'Logged ride', durationSec: Number(body.minutes) * 60 }
          : [],
      ),
      warnings: calendar.warnings.filter(isThatDay).map(({ message }) => message),
    };
  });
  return joinQueries([...queries], days);
}
