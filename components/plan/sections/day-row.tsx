import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PlanDay } from '@/components/training/plan-day';
import { TIME_OFF_WORDS } from '@/components/training/time-off/time-off-words';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { MAX_DISPLAY_SCALE } from '@/constants/typography';
import type { LocalDate } from '@/domain/calendar';
import { formatDate } from '@/lib/format/dates';
import type { ShownWorkout } from '@/lib/offline/workout-action';

import { WorkoutRow } from './workout-row';

const REST = { icon: 'moon-outline', name: 'Rest day' } as const;

function DateMark({ date, isToday }: { date: LocalDate; isToday: boolean }): ReactNode {
  return (
    <View
      accessible
      role="heading"
      aria-level={2}
      aria-label={`${isToday ? 'Today, ' : ''}${formatDate(date, 'longWithWeekday')}`}
      className="w-9 items-center"
    >
      <Text variant="axis" weight={isToday ? 'bold' : 'medium'} tone={isToday ? 'accent' : 'muted'}>
        {formatDate(date, 'shortWeekday')}
      </Text>
      <View
        className={
          isToday ? 'mt-0.5 h-9 w-9 items-center justify-center rounded-full border-2 border-accent' : ''
        }
      >
        <Text variant="rowTitle" maxFontSizeMultiplier={MAX_DISPLAY_SCALE}>
          {formatDate(date, 'day')}
        </Text>
      </View>
    </View>
  );
}

function EventRow({ name }: { name: string }): ReactNode {
  return (
    <View accessible className="flex-row items-center gap-3 rounded-row border border-accent px-3.5 py-2.5">
      <View className="flex-1">
        <Text variant="rowTitle">{name}</Text>
        <Text variant="chip" tone="accent">
          Event day
        </Text>
      </View>
      <Icon name="flag" size={22} tone="accent" />
    </View>
  );
}

function FreeRow({ timeOff }: PlanDay<ShownWorkout>): ReactNode {
  const { icon, name } = timeOff ? TIME_OFF_WORDS[timeOff.kind] : REST;
  return (
    <View className="flex-row items-center gap-2 px-3.5">
      <Icon name={icon} size={16} tone="muted" />
      <Text variant="secondary" tone="muted" className="shrink">
        {name}
      </Text>
    </View>
  );
}

export function DayRow({ day, isToday }: { day: PlanDay<ShownWorkout>; isToday: boolean }): ReactNode {
  const { date, workouts, eventName } = day;
  return (
    <View role="group" aria-label={formatDate(date, 'weekday')} className="flex-row items-center gap-2.5">
      <DateMark date={date} isToday={isToday} />
      <View className="flex-1 gap-1">
        {workouts.map((workout) => (
          <WorkoutRow key={workout.id} workout={workout} isToday={isToday} />
        ))}
        {eventName ? <EventRow name={eventName} /> : workouts.length === 0 && <FreeRow {...day} />}
      </View>
    </View>
  );
}
