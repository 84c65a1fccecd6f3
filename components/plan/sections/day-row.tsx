import { partition } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DayChoice } from '@/components/training/choices';
import { longestUnplanned } from '@/components/training/count-ride';
import { emptyDayName } from '@/components/training/day/day-words';
import { Warnings } from '@/components/training/effects';
import { TIME_OFF_WORDS } from '@/components/training/time-off/time-off-words';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MAX_DISPLAY_SCALE } from '@/constants/typography';
import type { LocalDate } from '@/domain/calendar';
import { isLost } from '@/domain/plan/workout';
import type { Day } from '@/hooks/use-days';
import { formatDate } from '@/lib/format/dates';

import { EventRow } from './event-row';
import { RideRow, UnsentRideRow } from './ride-row';
import { WorkoutRow } from './workout-row';

interface DayRowProps {
  day: Day;
  today: LocalDate;
  /** Opens the day's sheet. */
  onOpen: () => void;
}

function DateButton({ day: { date }, today, onOpen }: DayRowProps): ReactNode {
  const isToday = date === today;
  return (
    <Touchable
      aria-label={`${isToday ? 'Today, ' : ''}${formatDate(date, 'longWithWeekday')}`}
      onPress={onOpen}
      className={`items-center justify-center self-stretch rounded-field border-2 py-0.5 ${isToday ? 'border-accent' : 'border-well bg-well'}`}
    >
      <Text variant="axis" weight={isToday ? 'bold' : 'medium'} tone={isToday ? 'accent' : 'muted'}>
        {formatDate(date, 'shortWeekday')}
      </Text>
      <Text variant="rowTitle" maxFontSizeMultiplier={MAX_DISPLAY_SCALE}>
        {formatDate(date, 'day')}
      </Text>
    </Touchable>
  );
}

function Entries({ day, today, onOpen }: DayRowProps): ReactNode {
  const { event, timeOff } = day;
  const emptyName = emptyDayName(day, today);
  if (emptyName) {
    return (
      <Touchable className="flex-row items-center gap-2 px-3.5" onPress={onOpen}>
        <Icon name={timeOff ? TIME_OFF_WORDS[timeOff.kind].icon : 'moon-outline'} size={16} tone="muted" />
        <Text variant="secondary" tone="muted" className="flex-1">
          {emptyName}
        </Text>
        <Icon name="add" size={22} />
      </Touchable>
    );
  }

  const shownElsewhere = [event?.ride, ...day.workouts.map(({ ride }) => ride)].map((ride) => ride?.id);
  const ownRides = day.rides.filter(({ id }) => !shownElsewhere.includes(id));
  const standIn = longestUnplanned(ownRides);
  const [replaced, listed] = partition(day.workouts, (workout) => standIn && isLost(workout));
  return (
    <>
      {event && <EventRow event={event} />}
      {ownRides.map((ride) => (
        <RideRow key={ride.id} ride={ride} workouts={ride === standIn ? replaced : []} />
      ))}
      {day.unsentRides.map((ride) => (
        <UnsentRideRow key={ride.id} ride={ride} />
      ))}
      {listed.map((workout) => (
        <WorkoutRow
          key={workout.id}
          workout={workout}
          ride={day.rides.find(({ id }) => id === workout.ride?.id)}
          isToday={day.date === today}
        />
      ))}
    </>
  );
}

export function DayRow(props: DayRowProps): ReactNode {
  const { date, setDay, timeOff, warnings } = props.day;
  return (
    <View className="flex-row items-center gap-2">
      <DateButton {...props} />
      <View role="group" aria-label={formatDate(date, 'weekday')} className="flex-1 gap-1">
        <Entries {...props} />
        {((setDay && !timeOff) || warnings.length > 0) && (
          <View className="px-3.5">
            <Warnings warnings={warnings} />
            {setDay && <DayChoice setDay={setDay} />}
          </View>
        )}
      </View>
    </View>
  );
}
