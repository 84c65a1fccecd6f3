import { clamp, maxBy, sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { POWER_ZONES, zoneColor, zoneFill } from '@/components/charts/zone-colors';
import { emptyDayName } from '@/components/training/day/day-words';
import { TIME_OFF_WORDS } from '@/components/training/time-off/time-off-words';
import { PENDING_LOOK, RIDE_LOOK, statusLook } from '@/components/training/workout-status';
import { Icon } from '@/components/ui/icon';
import type { StatusLook } from '@/components/ui/status-mark';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MAX_DISPLAY_SCALE } from '@/constants/typography';
import type { Workout } from '@/contract/workouts';
import type { LocalDate } from '@/domain/calendar';
import { isLost } from '@/domain/plan/workout';
import type { Zone } from '@/domain/plan/zones';
import { useColors } from '@/hooks/use-colors';
import type { Day } from '@/hooks/use-days';
import { formatDate } from '@/lib/format/dates';
import { formatDuration } from '@/lib/format/durations';

/** In points. A bar is as tall as its day's riding is long. */
const BAR_HEIGHT = { perHour: 9, least: 6, most: 28 };

/** What the day is remembered for: what was ridden, else what is to be, else what wasn't. */
function gistOf({ workouts, rides }: Day): {
  sec: number;
  workout: Workout | undefined;
  mark: StatusLook | null;
} {
  const kept = workouts.filter((workout) =>
    rides.length > 0 ? workout.status === 'done' : !isLost(workout),
  );
  const shown = rides.length > 0 || kept.length > 0 ? kept : workouts;
  const workout = maxBy(shown, ({ plannedTss }) => plannedTss);
  const sec = sumBy(rides, ({ durationSec }) => durationSec) || sumBy(shown, ({ plannedSec }) => plannedSec);
  if (!workout) return { sec, workout, mark: rides.length > 0 ? RIDE_LOOK : null };
  if (workout.isPending) return { sec, workout, mark: PENDING_LOOK };
  return { sec, workout, mark: workout.status === 'planned' ? null : statusLook(workout) };
}

function zoneOfDay(workout: Workout | undefined): Zone {
  return workout?.family === 'recovery' ? 1 : POWER_ZONES[workout?.zone ?? 'endurance'];
}

function Bar({ sec, workout }: { sec: number; workout: Workout | undefined }): ReactNode {
  const colors = useColors();
  const zone = zoneOfDay(workout);
  const height = clamp((sec / 3600) * BAR_HEIGHT.perHour, BAR_HEIGHT.least, BAR_HEIGHT.most);
  if (workout && isLost(workout))
    return <View className="w-6 rounded-bar border border-dashed border-edge" style={{ height }} />;
  const paint =
    workout?.status === 'planned'
      ? { borderWidth: 1.5, borderColor: colors[zoneColor(zone)], backgroundColor: `${zoneFill(zone)}40` }
      : { backgroundColor: zoneFill(zone) };
  return <View className="w-6 rounded-bar" style={{ height, ...paint }} />;
}

function describeDay(day: Day, today: LocalDate): string {
  return [
    `${day.date === today ? 'Today, ' : ''}${formatDate(day.date, 'longWithWeekday')}`,
    emptyDayName(day, today),
    day.event && `${day.event.priority} event: ${day.event.name}`,
    ...day.rides.map(({ durationSec }) => `You rode ${formatDuration(durationSec)}`),
    ...day.workouts.map(
      (workout) => `${workout.title}, ${formatDuration(workout.plannedSec)}: ${statusLook(workout).label}`,
    ),
  ]
    .filter(Boolean)
    .join('. ');
}

interface MonthCellProps {
  day: Day;
  today: LocalDate;
  isInMonth: boolean;
  onPress: () => void;
}

export function MonthCell({ day, today, isInMonth, onPress }: MonthCellProps): ReactNode {
  const { date, event, timeOff } = day;
  const { sec, workout, mark } = gistOf(day);
  const shownSec = sec + (event?.expected?.movingSec ?? 0);
  const tone = isInMonth ? 'ink' : 'muted';
  return (
    <Touchable
      aria-label={describeDay(day, today)}
      onPress={onPress}
      className={`flex-1 items-center rounded-field border-2 ${date === today ? 'border-accent' : 'border-transparent'} ${timeOff ? 'bg-well' : ''}`}
    >
      <Text
        variant="secondary"
        weight={isInMonth ? 'bold' : 'medium'}
        tone={date === today ? 'accent' : tone}
        maxFontSizeMultiplier={MAX_DISPLAY_SCALE}
      >
        {formatDate(date, 'day')}
      </Text>
      <View className="h-[30px] flex-row items-end">
        {event && <Icon name="flag" size={16} tone="accent" />}
        {event && (
          <Text variant="axis" weight="bold" tone="accent">
            {event.priority}
          </Text>
        )}
        {!event && sec > 0 && <Bar sec={sec} workout={workout} />}
        {!event && sec === 0 && timeOff && (
          <Icon name={TIME_OFF_WORDS[timeOff.kind].icon} size={16} tone="muted" />
        )}
      </View>
      <View className="min-h-5 justify-center">
        {mark && <Icon name={mark.icon} size={14} tone={mark.tone} />}
        {!mark && shownSec > 0 && (
          <Text variant="axis" numberOfLines={1} adjustsFontSizeToFit>
            {formatDuration(shownSec).replace(/ (\d+)m/, (_, minutes: string) => minutes.padStart(2, '0'))}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
