import type { ReactNode } from 'react';

import { ChartFrame } from '@/components/charts/chart-frame';
import { Card } from '@/components/ui/card';
import { SectionLabel } from '@/components/ui/section-label';
import { formatDate } from '@/lib/format/dates';
import { formatWhole } from '@/lib/format/numbers';

import { type Outlook, OUTLOOK_HEIGHT, OutlookChart } from './outlook-chart';

interface OutlookCardProps {
  outlook: Outlook;
  eventName: string | undefined;
}

export function OutlookCard({ outlook, eventName }: OutlookCardProps): ReactNode {
  const now = outlook.days.at(-1);
  const end = outlook.forecast.at(-1);
  if (!now || !end) return null;

  const summary = `Your fitness is ${formatWhole(now.ctl)} today. Riding the plan takes it to ${formatWhole(end.ctl)} by ${formatDate(end.date, 'long')}.`;
  const endLabel = eventName ? 'Event day' : formatDate(end.date, 'short');
  return (
    <Card className="gap-1">
      <SectionLabel>{eventName ?? 'Your fitness'}</SectionLabel>
      <ChartFrame summary={summary} height={OUTLOOK_HEIGHT}>
        {(width) => <OutlookChart {...outlook} endLabel={endLabel} width={width} />}
      </ChartFrame>
    </Card>
  );
}
