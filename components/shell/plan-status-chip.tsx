import { useQuery } from '@tanstack/react-query';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { describeWait, usePlanRequest } from '@/hooks/use-plan-request';
import { apiQuery } from '@/lib/backend/api-query';

/** Follows a plan that is being rebuilt. Until there is a first plan, Today and Plan say so themselves. */
export function PlanStatusChip(): ReactNode {
  const plan = useQuery(apiQuery('getToday')).data?.plan;
  const { retry, builtIn, keep } = usePlanRequest(plan);
  const hasFailed = plan?.status === 'failed';
  if (!plan?.isInForce || !(hasFailed || plan.status === 'generating')) return null;

  const actions = compact([hasFailed && retry, builtIn]);
  return (
    <View className="mx-5 my-2 gap-2 rounded-row border border-line bg-card px-3 py-2.5">
      <View className="flex-row items-center gap-3">
        {hasFailed ? <Icon name="alert-circle" size={22} tone="bad" /> : <Spinner tone="accent" />}
        <View accessible role="status" className="flex-1">
          <Text variant="secondary" weight="bold" tone="ink">
            {hasFailed ? "The new plan couldn't be built" : 'Rebuilding your plan'}
          </Text>
          <Text variant="caption">
            {(hasFailed ? plan.failure : describeWait(plan)) ?? 'Your current plan stays for now'}
          </Text>
        </View>
        {hasFailed && (
          <IconButton plain icon="close" label={keep.label} disabled={keep.busy} onPress={keep.onPress} />
        )}
      </View>
      {actions.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {actions.map((action) => (
            <Button key={action.label} variant="quiet" className="grow" {...action} />
          ))}
        </View>
      )}
    </View>
  );
}
