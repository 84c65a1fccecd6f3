import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { DaySheet } from '@/components/training/day/day-sheet';
import { QueryView } from '@/components/ui/query-view';
import type { Season } from '@/contract/plans';
import { latestOf, type LocalDate, mondayOf, plusDays } from '@/domain/calendar';
import { useDays } from '@/hooks/use-days';

import type { Period } from './period';
import { DayRow } from './sections/day-row';
import { MonthGrid } from './sections/month-grid';
import { WeekMix } from './sections/week-mix';
import { WeekSummary } from './sections/week-summary';

interface PlanCalendarProps {
  period: Period;
  season: Season;
  today: LocalDate;
  /** What follows the calendar. It waits for the days, whose height isn't known until they come. */
  children: ReactNode;
}

export function PlanCalendar({ period, season, today, children }: PlanCalendarProps): ReactNode {
  const query = useDays(mondayOf(period.from), plusDays(mondayOf(period.to), 6));
  const [openDate, setOpenDate] = useState<LocalDate | null>(null);
  const week = season.weeks.find(({ monday }) => monday === period.from);
  const isMonth = period.unit === 'month';

  return (
    <>
      <QueryView query={query} skeleton={isMonth ? [440] : [96, 62, 62, 62, 62, 62]}>
        {(days) =>
          isMonth ? (
            <MonthGrid days={days} month={period} today={today} onOpen={setOpenDate} />
          ) : (
            <>
              <WeekSummary days={days} hasBegun={period.from <= today} />
              <View className="gap-2">
                {days
                  .filter(({ date, event }) => date <= latestOf(season.end, today) || event)
                  .map((day) => (
                    <DayRow key={day.date} day={day} today={today} onOpen={() => setOpenDate(day.date)} />
                  ))}
              </View>
              {week && period.to >= today && <WeekMix week={week} days={days} />}
            </>
          )
        }
      </QueryView>
      {!query.isLoading && children}
      {openDate && <DaySheet date={openDate} onClose={() => setOpenDate(null)} />}
    </>
  );
}
