import type { ReactNode } from 'react';

import { goalName } from '@/components/training/goal-name';
import { NoPlan } from '@/components/training/no-plan';
import { QueryView } from '@/components/ui/query-view';
import { TabScreen } from '@/components/ui/tab-screen';
import type { Plan } from '@/contract/plans';
import { usePlan } from '@/hooks/use-plan';
import { formatDate } from '@/lib/format/dates';
import { joinFacts } from '@/lib/format/facts';

import { PlanCalendar } from './plan-calendar';

function subtitleOf({ goal, end }: Plan): string {
  const lastDay = formatDate(end, 'long');
  return joinFacts(goalName(goal), goal.kind === 'event' ? lastDay : `to ${lastDay}`);
}

export function PlanScreen(): ReactNode {
  const query = usePlan();
  return (
    <TabScreen title="Plan" subtitle={query.data && subtitleOf(query.data)}>
      <QueryView query={query} skeleton={[132, 44, 62, 62, 62, 62]}>
        {(plan) =>
          plan.isInForce ? (
            <PlanCalendar plan={plan} />
          ) : (
            <NoPlan status={plan.status} failure={plan.failure} />
          )
        }
      </QueryView>
    </TabScreen>
  );
}
