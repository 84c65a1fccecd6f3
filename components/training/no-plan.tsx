import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Spinner } from '@/components/ui/spinner';
import type { Today } from '@/contract/today';
import { describeWait, usePlanRequest } from '@/hooks/use-plan-request';

import { openCoaching } from './links';

/** In place of the plan, while the first one is being built or after it has failed. */
export function NoPlan({ plan }: { plan: Today['plan'] }): ReactNode {
  const { retry, builtIn } = usePlanRequest(plan);
  if (plan.status === 'generating') {
    return (
      <EmptyState
        icon="construct-outline"
        title="Building your plan"
        message={describeWait(plan) ?? "It will appear here as soon as it's ready."}
      >
        <Spinner tone="muted" />
        {builtIn && <Button variant="quiet" className="mt-2" {...builtIn} />}
      </EmptyState>
    );
  }
  if (plan.status === 'failed') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="bad"
        title="We couldn't build your plan"
        message={plan.failure ?? undefined}
        action={builtIn ?? retry}
      >
        {builtIn && <Button variant="plain" {...retry} />}
        <Button variant="plain" label="Change goal or coach" onPress={openCoaching} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="calendar-clear-outline"
      title="No plan yet"
      message="Choose a goal and a coach to get one."
      action={{ label: 'Create a plan', onPress: openCoaching }}
    />
  );
}
