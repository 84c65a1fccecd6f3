import { type ReactNode, useState } from 'react';

import { type SheetRequest, WorkoutSheet } from '@/components/training/actions/workout-sheet';
import { ResumeRide } from '@/components/training/player/resume-ride';
import { TimeOffButtons } from '@/components/training/time-off/time-off-buttons';
import { QueryView } from '@/components/ui/query-view';
import { TabScreen } from '@/components/ui/tab-screen';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { formatDate } from '@/lib/format/dates';

import { DayCards } from './sections/day-cards';
import { EventCountdown } from './sections/event-countdown';
import { FitnessCard } from './sections/fitness-card';
import { LatestChange } from './sections/latest-change';
import { LatestRide } from './sections/latest-ride';
import { Notices } from './sections/notices';
import { useTodayScreen } from './use-today-screen';

export function TodayScreen(): ReactNode {
  const { query, date, agenda } = useTodayScreen();
  const isNarrow = useIsNarrow();
  const [request, setRequest] = useState<SheetRequest | null>(null);

  return (
    <TabScreen
      title="Today"
      subtitle={formatDate(date, isNarrow ? 'mediumWithWeekday' : 'longWithWeekday')}
      accessory={query.data && <EventCountdown goal={query.data.plan.goal} date={date} />}
    >
      <QueryView query={query} skeleton={[330, 104, 86]}>
        {(today) => (
          <>
            <Notices today={today}>
              <DayCards today={today} date={date} agenda={agenda} onOpen={setRequest} />
            </Notices>
            <ResumeRide />
            {today.latestChange && <LatestChange change={today.latestChange} />}
            <FitnessCard fitness={today.fitness} />
            <LatestRide ride={today.latestRide} date={date} />
            {today.plan.isInForce && date < today.plan.end && !today.timeOff && (
              <TimeOffButtons planEnd={today.plan.end} />
            )}
          </>
        )}
      </QueryView>
      {request && <WorkoutSheet {...request} onClose={() => setRequest(null)} />}
    </TabScreen>
  );
}
