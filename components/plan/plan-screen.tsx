import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { NoPlan } from '@/components/training/no-plan';
import { Deferred } from '@/components/ui/deferred';
import { QueryView } from '@/components/ui/query-view';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { TabScreen } from '@/components/ui/tab-screen';
import { dateField } from '@/contract/fields';
import type { Season } from '@/contract/plans';
import { daysBetween, type LocalDate } from '@/domain/calendar';
import { useCurrentDate } from '@/hooks/use-current-date';
import { useSeason } from '@/hooks/use-season';
import { formatDate } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/numbers';

import { type Period, PERIOD_NAMES, periodOf } from './period';
import { PlanCalendar } from './plan-calendar';
import { AboutPlan } from './sections/about-plan';
import { PeriodSwitcher } from './sections/period-switcher';
import { ProgressCard } from './sections/progress-card';

function subtitleOf({ goal, end }: Season, today: LocalDate): string {
  if (today > end) return 'Finished';
  if (goal.kind === 'focus') return `Until ${formatDate(end, 'short')}`;
  return today === end ? 'Event day' : `Event in ${formatCount(daysBetween(today, end), 'day')}`;
}

export function PlanScreen(): ReactNode {
  const query = useSeason();
  const today = useCurrentDate();
  const [unit, setUnit] = useState<Period['unit']>('week');
  // The calendar follows today until the rider picks another period.
  const picked = dateField.safeParse(useLocalSearchParams().date).data;
  const setPicked = (date: LocalDate | null): void => router.setParams({ date: date ?? undefined });
  const [chartTaps, setChartTaps] = useState(0);
  const period = periodOf(unit, picked ?? today);
  const inForce = query.data?.isInForce ? query.data : undefined;

  return (
    <TabScreen
      title="Plan"
      subtitle={inForce && subtitleOf(inForce, today)}
      accessory={
        inForce && (
          <SegmentedControl label="Calendar view" options={PERIOD_NAMES} value={unit} onChange={setUnit} />
        )
      }
      scrollKey={`${unit} ${chartTaps}`}
    >
      <QueryView query={query} skeleton={[44, 96, 62, 62, 62, 62]}>
        {(season) =>
          season.isInForce ? (
            <>
              <PeriodSwitcher period={period} season={season} today={today} onShow={setPicked} />
              <PlanCalendar period={period} season={season} today={today}>
                <Deferred>
                  <ProgressCard
                    season={season}
                    period={period}
                    today={today}
                    onShow={(monday) => {
                      setPicked(monday);
                      setChartTaps(chartTaps + 1);
                    }}
                  />
                  <AboutPlan season={season} today={today} />
                </Deferred>
              </PlanCalendar>
            </>
          ) : (
            <NoPlan plan={season} />
          )
        }
      </QueryView>
    </TabScreen>
  );
}
