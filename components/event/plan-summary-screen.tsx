import { Redirect } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { goalName } from '@/components/rider-forms/wording';
import { useEvents } from '@/hooks/use-events';
import { useToday } from '@/hooks/use-today';

import { DebriefScreen } from './debrief-screen';
import { EventPage } from './event-screen';

/** It keeps to the plan that it opened with, also once the next has been asked for. */
export function PlanSummaryScreen(): ReactNode {
  const [today] = useState(useToday().data);
  const event = useEvents().data?.find(({ priority, date }) => priority === 'A' && date === today?.plan.end);
  if (!today?.planSummary) return <Redirect href="/" />;
  if (event) return <EventPage event={event} />;
  return <DebriefScreen title={goalName(today.plan.goal)} subtitle="Plan complete" date={today.plan.end} />;
}
