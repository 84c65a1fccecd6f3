import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { Wordmark } from '@/components/ui/wordmark';
import { JOB_POLL_MS } from '@/constants/timeouts';
import type { PersonaId } from '@/domain/rider';
import { useScreenQuery } from '@/hooks/use-api';
import { usePlanRetry } from '@/hooks/use-plan-retry';
import { useServerFeatures } from '@/hooks/use-server-features';
import { apiQuery } from '@/lib/backend/api-query';

import { BuildingPlan } from './sections/building-plan';
import { PlanPreview } from './sections/plan-preview';

const openToday = (): void => router.replace('/');

function connectRides(): void {
  openToday();
  router.push('/connect');
}

export function FirstPlan({ personaId }: { personaId: PersonaId }): ReactNode {
  const { hasSources } = useServerFeatures();
  const rebuild = usePlanRetry();
  const {
    data: plan,
    error,
    refetch,
    isFetching,
  } = useScreenQuery({
    ...apiQuery('getPlan'),
    refetchInterval: ({ state }) => state.data?.status === 'generating' && !state.error && JOB_POLL_MS,
  });

  if (plan?.status === 'active') {
    const footer = (
      <>
        <Button label={hasSources ? 'Connect rides' : 'Add ride files'} onPress={connectRides} />
        <Button variant="plain" label="Not now" onPress={openToday} />
      </>
    );
    return (
      <Screen header={<Wordmark />} footer={footer}>
        <PlanPreview plan={plan} hasSources={hasSources} />
      </Screen>
    );
  }

  const retry = error ? { onPress: refetch, busy: isFetching } : rebuild;
  return (
    <Screen
      header={<Wordmark />}
      footer={<Button variant="plain" label="Look around meanwhile" onPress={openToday} />}
    >
      {error || plan?.status === 'failed' ? (
        <EmptyState
          icon="alert-circle-outline"
          tone="bad"
          title={error ? "We couldn't load your plan" : "We couldn't build your plan"}
          message={[error?.message ?? plan?.failure, 'Your answers are saved.'].join(' ')}
          action={{ label: 'Retry', ...retry }}
        />
      ) : (
        <BuildingPlan personaId={personaId} />
      )}
    </Screen>
  );
}
