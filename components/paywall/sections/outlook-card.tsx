import type { ReactNode } from 'react';

import { ChartFrame } from '@/components/charts/chart-frame';
import { Card } from '@/components/ui/card';
import { SectionLabel } from '@/components/ui/section-label';
import { daysBetween } from '@/domain/calendar';
import { formatDate } from '@/lib/format/dates';
import { formatWhole } from '@/lib/format/numbers';

import { type Outlook, OUTLOOK_HEIGHT, OutlookChart } from './outlook-chart';

const MOST_DAILY_GAIN = 6;

interface OutlookCardProps {
  outlook: Outlook;
  eventName: string | undefined;
}

export function OutlookCard({ outlook, eventName }: OutlookCardProps): ReactNode {
  const { forecast } = outlook;
  const recorded = outlook.days.at(-1);
  const end = forecast.at(-1);
  if (!recorded || !end) return null;

  // With few rides, the forecast starts from the coach's estimate. Joined to them, it would promise a leap overnight.
  const isEstimate =
    forecast[0].ctl - recorded.ctl > MOST_DAILY_GAIN * daysBetween(recorded.date, forecast[0].date);
  const now = isEstimate ? { ...recorded, ctl: forecast[0].ctl } : recorded;
  const days = isEstimate ? [now] : outlook.days;
  const fitness = `${isEstimate ? 'about ' : ''}${formatWhole(now.ctl)}`;
  const summary = `Your fitness is ${fitness} today. Riding the plan takes it to ${formatWhole(end.ctl)} by ${formatDate(end.date, 'long')}.`;
  const endLabel = eventName ? 'Event day' : formatDate(end.date, 'short');
  return (
    <Card className="gap-1">
      <SectionLabel>{eventName ?? 'Your fitness'}</SectionLabel>
      <ChartFrame summary={summary} height={OUTLOOK_HEIGHT}>
        {(width) => (
          <OutlookChart
            days={days}
            forecast={forecast}
            nowLabel={`Fitness ${fitness}`}
            endLabel={endLabel}
            width={width}
          />
        )}
      </ChartFrame>
    </Card>
  );
}
