import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Spinner } from '@/components/ui/spinner';
import type { Plan } from '@/contract/plans';
import { usePlanRetry } from '@/hooks/use-plan-retry';

import { openCoaching } from './links';

/** In place of the plan, while the first one is being built or after it has failed. */
export function NoPlan({ status, failure }: Pick<Plan, 'status' | 'failure'>): ReactNode {
  const retry = usePlanRetry();
  if (status === 'generating') {
    return (
      <EmptyState
        icon="construct-outline"
        title="Building your plan"
        message="It will appear here as soon as it's ready."
      >
        <Spinner tone="muted" />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="calendar-clear-outline"
      title="No plan yet"
      message={failure ?? 'Choose a goal and a coach to get one.'}
      action={{ label: 'Create a plan', onPress: openCoaching }}
    >
      {status === 'failed' && <Button variant="plain" label="Retry with the same answers" {...retry} />}
    </EmptyState>
  );
}
