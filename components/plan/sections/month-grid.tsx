import { chunk } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RIDE_LOOK, STATUS_LOOKS } from '@/components/training/workout-status';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { LocalDate } from '@/domain/calendar';
import type { Day } from '@/hooks/use-days';
import { useIsNarrow } from '@/hooks/use-room-for-text';
import { formatDate } from '@/lib/format/dates';
import { formatDuration } from '@/lib/format/durations';

import type { Period } from '../period';
import { totalsOf } from '../week-totals';
import { MonthCell } from './month-cell';

const LEGEND = [
  STATUS_LOOKS.done,
  RIDE_LOOK,
  STATUS_LOOKS.missed,
  { ...STATUS_LOOKS.planned, icon: 'square-outline' } as const,
];

/** To the half hour, since the column is narrow. */
const formatHours = (sec: number): string => `${Math.round(sec / 1800) / 2}h`;

function WeekHours({
  days,
  today,
  isBeneath,
}: {
  days: Day[];
  today: LocalDate;
  isBeneath: boolean;
}): ReactNode {
  const { planned, ridden } = totalsOf(days);
  const isAhead = days[0].date > today;
  const spoken = `${isAhead ? '' : `${formatDuration(ridden.sec)} ridden, `}${formatDuration(planned.sec)} planned`;
  return (
    <View className={isBeneath ? 'pb-1 pr-2' : 'w-[52px] justify-center border-l border-line'}>
      {planned.sec + ridden.sec > 0 && (
        <View
          accessible
          role="img"
          aria-label={spoken}
          className={isBeneath ? 'flex-row justify-end gap-1' : 'items-end'}
        >
          <Text variant="axis" weight="bold" tone={isAhead ? 'muted' : 'ink'}>
            {formatHours(isAhead ? planned.sec : ridden.sec)}
          </Text>
          {planned.sec > 0 && (
            <Text variant="axis" weight="medium">
              {isAhead ? 'plan' : `of ${formatHours(planned.sec)}`}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

interface MonthGridProps {
  /** Whole weeks. */
  days: Day[];
  month: Period;
  today: LocalDate;
  onOpen: (date: LocalDate) => void;
}

export function MonthGrid({ days, month, today, onOpen }: MonthGridProps): ReactNode {
  // Seven days that a thumb can hit leave a narrow screen no room for a column of totals.
  const isNarrow = useIsNarrow();
  const weeks = chunk(days, 7);
  return (
    <>
      <View className="-mx-2.5">
        <View aria-hidden className="flex-row border-b border-line pb-1.5">
          {weeks[0].map(({ date }) => (
            <Text key={date} variant="axis" className="flex-1 text-center">
              {formatDate(date, 'shortWeekday')}
            </Text>
          ))}
          {!isNarrow && (
            <Text variant="axis" className="w-[52px] text-right">
              Total
            </Text>
          )}
        </View>
        {weeks.map((week) => (
          <View key={week[0].date} className={`border-b border-line ${isNarrow ? '' : 'flex-row'}`}>
            <View className={`flex-row py-1 ${isNarrow ? '' : 'flex-1'}`}>
              {week.map((day) => (
                <MonthCell
                  key={day.date}
                  day={day}
                  today={today}
                  isInMonth={month.from <= day.date && day.date <= month.to}
                  onPress={() => onOpen(day.date)}
                />
              ))}
            </View>
            <WeekHours days={week} today={today} isBeneath={isNarrow} />
          </View>
        ))}
      </View>
      <View aria-hidden className="mb-1 flex-row flex-wrap justify-between gap-x-3">
        {LEGEND.map(({ label, icon, tone }) => (
          <View key={label} className="flex-row items-center gap-1">
            <Icon name={icon} size={15} tone={tone} />
            <Text variant="caption" tone="soft">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}
