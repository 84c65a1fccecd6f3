import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { NoPlan } from '@/components/training/no-plan';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { Wordmark } from '@/components/ui/wordmark';
import { JOB_POLL_MS } from '@/constants/timeouts';
import type { PersonaId } from '@/domain/rider';
import { useScreenQuery } from '@/hooks/use-api';
import { describeWait, usePlanRequest } from '@/hooks/use-plan-request';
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
  const {
    data: plan,
    error,
    refetch,
    isFetching,
  } = useScreenQuery({
    ...apiQuery('getPlan'),
    refetchInterval: ({ state }) => state.data?.status === 'generating' && !state.error && JOB_POLL_MS,
  });
  const { builtIn } = usePlanRequest(plan);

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

  const isBuilding = !error && plan?.status !== 'failed';
  const footer = (
    <>
      {isBuilding && builtIn && <Button variant="quiet" {...builtIn} />}
      <Button variant="plain" label="Look around meanwhile" onPress={openToday} />
    </>
  );
  return (
    <Screen header={<Wordmark />} footer={footer}>
      {isBuilding && <BuildingPlan personaId={personaId} wait={plan && describeWait(plan)} />}
      {!error && plan?.status === 'failed' && <NoPlan plan={plan} />}
      {error && (
        <EmptyState
          icon="alert-circle-outline"
          tone="bad"
          title="We couldn't load your plan"
          message={`${error.message} Your answers are saved.`}
          action={{ label: 'Retry', onPress: refetch, busy: isFetching }}
        />
      )}
    </Screen>
  );
}
