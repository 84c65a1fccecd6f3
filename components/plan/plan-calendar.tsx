import type { ReactNode } from 'react';
import { View } from 'react-native';

import { openCoaching } from '@/components/training/links';
import { planDay } from '@/components/training/plan-day';
import { TimeOffButtons } from '@/components/training/time-off/time-off-buttons';
import { TimeOffNotice } from '@/components/training/time-off/time-off-notice';
import { Button } from '@/components/ui/button';
import { Deferred } from '@/components/ui/deferred';
import { datesThrough, plusDays } from '@/domain/calendar';
import { useCurrentDate } from '@/hooks/use-current-date';
import type { ShownPlan } from '@/hooks/use-plan';

import { AboutPlan } from './sections/about-plan';
import { DayRow } from './sections/day-row';
import { ProgressCard } from './sections/progress-card';
import { WeekMix } from './sections/week-mix';
import { WeekSwitcher } from './sections/week-switcher';
import { useShownWeek } from './use-shown-week';

export function PlanCalendar({ plan }: { plan: ShownPlan }): ReactNode {
  const today = useCurrentDate();
  const shown = useShownWeek(plan.weeks, today);
  const week = plan.weeks[shown.index];
  const dates = datesThrough(week.monday, plusDays(week.monday, 6)).filter(
    (date) => plan.start <= date && date <= plan.end,
  );

  return (
    <>
      <ProgressCard plan={plan} shown={shown} />
      <View className="gap-2">
        <WeekSwitcher {...shown} />
        {dates.map((date) => (
          <DayRow key={date} day={planDay(plan, date)} isToday={date === today} />
        ))}
      </View>
      <Deferred>
        <WeekMix week={week} />
        {plan.timeOff.map(
          (timeOff) =>
            timeOff.to >= today && <TimeOffNotice key={timeOff.id} timeOff={timeOff} planEnd={plan.end} />,
        )}
        {today < plan.end && <TimeOffButtons planEnd={plan.end} />}
        {today > plan.end && <Button label="Create a plan" onPress={openCoaching} />}
        <AboutPlan plan={plan} />
      </Deferred>
    </>
  );
}
