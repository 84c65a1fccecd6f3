import type { UseQueryResult } from '@tanstack/react-query';
import { compact, uniqBy } from 'es-toolkit';
import { useState } from 'react';

import type { RideSummary } from '@/contract/rides';
import type { Today } from '@/contract/today';
import { type LocalDate, plusDays } from '@/domain/calendar';
import { timeOffOn } from '@/domain/rider';
import { useCalendar } from '@/hooks/use-calendar';
import { useCurrentDate } from '@/hooks/use-current-date';
import { useIsOnline } from '@/hooks/use-is-online';
import { useSeason } from '@/hooks/use-season';
import { useToday } from '@/hooks/use-today';
import { useUnsentChanges } from '@/hooks/use-unsent-changes';

import { type Agenda, workoutsFor } from './agenda';

interface TodayState {
  query: UseQueryResult<Today>;
  agenda: Agenda;
  /** The server's sentences may no longer be true: a day has begun, or the rider has acted, since it was last in reach. */
  isOvertaken: boolean;
  rideToRate: RideSummary | undefined;
  onRate: () => void;
}

/**
 * An unrated ride of today or yesterday. A key workout comes before a later ride, because its rating sizes the next
 * one. An answer given here doesn't take the question away, until a new day or ride.
 */
function useRideToRate(today: Today | undefined, date: LocalDate): Pick<TodayState, 'rideToRate' | 'onRate'> {
  const recent = compact([today?.keyRide, today?.latestRide]).filter(
    ({ localDate }) => localDate >= plusDays(date, -1),
  );
  const occasion = [date, ...recent.map(({ id }) => id)].join();
  const [answered, setAnswered] = useState<{ occasion: string; id: string | undefined }>();
  const rideToRate = recent.find(({ id, feel }) =>
    answered?.occasion === occasion ? id === answered.id : !feel,
  );
  return { rideToRate, onRate: () => setAnswered({ occasion, id: rideToRate?.id }) };
}

export function useTodayScreen(): TodayState {
  const query = useToday();
  const date = useCurrentDate();
  const unsent = useUnsentChanges();
  const calendar = useCalendar(date, plusDays(date, 7)).data;
  const season = useSeason().data;
  const isOnline = useIsOnline();
  const today = query.data;
  const rating = useRideToRate(today, date);
  const isCurrent = today?.date === date;

  // The reply knows nothing of a workout moved here offline, nor of a day that has begun since. The calendar does.
  const listed = today?.workouts.concat(today.nextWorkout ?? []) ?? [];
  const known = calendar && (unsent.hasAny || !isCurrent) ? calendar.workouts : listed.map(unsent.applyTo);
  // The calendar hears of a new ride after Today does, and must not move the screen a second time.
  const rides = uniqBy(compact([today?.latestRide, ...(calendar?.rides ?? [])]), ({ id }) => id);
  return {
    query,
    ...rating,
    isOvertaken: !isOnline && (!isCurrent || unsent.hasAny),
    agenda: {
      date,
      event: today?.events.find((event) => event.date === date),
      timeOff: isCurrent ? (today.timeOff ?? undefined) : timeOffOn(season?.timeOff ?? [], date),
      rides: rides.filter(({ localDate }) => localDate === date),
      setDay: calendar?.setDays.find((setDay) => setDay.date === date),
      ...workoutsFor(date, known),
    },
  };
}
