import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { usePlanRetry } from '@/hooks/use-plan-retry';
import { apiQuery } from '@/lib/backend/api-query';

/** Follows a plan that is being rebuilt. Until there is a first plan, Today and Plan say so themselves. */
export function PlanStatusChip(): ReactNode {
  const plan = useQuery(apiQuery('getToday')).data?.plan;
  const retry = usePlanRetry();
  const hasFailed = plan?.status === 'failed';
  if (!plan?.isInForce || !(hasFailed || plan.status === 'generating')) return null;

  return (
    <View className="mx-5 my-2 min-h-14 flex-row items-center gap-3 rounded-row border border-line bg-card py-1.5 pl-4 pr-2">
      {hasFailed ? <Icon name="alert-circle" size={22} tone="bad" /> : <Spinner tone="accent" />}
      <View accessible role="status" className="flex-1">
        <Text variant="secondary" weight="bold" tone="ink">
          {hasFailed ? "The new plan couldn't be built" : 'Rebuilding your plan'}
        </Text>
        <Text variant="caption">Your current plan stays for now</Text>
      </View>
      {hasFailed && <Button variant="quiet" label="Retry" {...retry} />}
    </View>
  );
}
