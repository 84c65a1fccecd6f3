import { type ReactNode, useState } from 'react';

import { AccessNotice, isAccessEnding } from '@/components/training/access-notice';
import { type SheetRequest, WorkoutSheet } from '@/components/training/actions/workout-sheet';
import { EventCountdown } from '@/components/training/events/event-countdown';
import { ResumeRide } from '@/components/training/player/resume-ride';
import { TimeOffButtons } from '@/components/training/time-off/time-off-buttons';
import { QueryView } from '@/components/ui/query-view';
import { TabScreen } from '@/components/ui/tab-screen';
import { useIsNarrow } from '@/hooks/use-room-for-text';
import { formatDate } from '@/lib/format/dates';

import { LegsCard } from './legs-card';
import { NewsRows } from './news-rows';
import { DayCards } from './sections/day-cards';
import { FitnessCard } from './sections/fitness-card';
import { LatestChange } from './sections/latest-change';
import { LatestRide } from './sections/latest-ride';
import { LinkNotice } from './sections/link-notice';
import { useTodayScreen } from './use-today-screen';

export function TodayScreen(): ReactNode {
  const { query, agenda, isOvertaken, rideToRate, onRate } = useTodayScreen();
  const isNarrow = useIsNarrow();
  const [request, setRequest] = useState<SheetRequest | null>(null);
  const { date, timeOff } = agenda;
  const isIll = timeOff?.kind === 'ill';
  const asked = isIll ? undefined : rideToRate;
  const asksOfLatest = !!asked && asked.id === query.data?.latestRide?.id;

  return (
    <TabScreen
      title="Today"
      subtitle={formatDate(date, isNarrow ? 'mediumWithWeekday' : 'longWithWeekday')}
      scrollKey={timeOff?.kind}
      accessory={query.data && <EventCountdown events={query.data.events} date={date} />}
    >
      <QueryView query={query} skeleton={[380, 62, 104, 86]}>
        {(today) => (
          <>
            <LinkNotice today={today} />
            <DayCards today={today} agenda={agenda} onOpen={setRequest} />
            <ResumeRide />
            <LegsCard today={today} agenda={agenda} />
            <FitnessCard fitness={today.fitness} hasReading={!isOvertaken} />
            {asked && (
              <LatestRide
                onRate={onRate}
                lead={asksOfLatest ? undefined : 'Key workout'}
                ride={asked}
                date={date}
              />
            )}
            {!isIll && <NewsRows today={today} agenda={agenda} />}
            {isAccessEnding(today.subscription) && <AccessNotice subscription={today.subscription} />}
            {today.latestChange && !isOvertaken && !today.planSummary && (
              <LatestChange change={today.latestChange} date={date} />
            )}
            {!asksOfLatest && <LatestRide ride={today.latestRide} date={date} />}
            {today.plan.isInForce && date < today.plan.end && !timeOff && (
              <TimeOffButtons planEnd={today.plan.end} />
            )}
          </>
        )}
      </QueryView>
      {request && <WorkoutSheet {...request} onClose={() => setRequest(null)} />}
    </TabScreen>
  );
}
