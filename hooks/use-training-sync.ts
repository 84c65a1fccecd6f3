import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { JOB_POLL_MS } from '@/constants/timeouts';
import type { Today } from '@/contract/today';
import { hasCode } from '@/lib/backend/api-error';
import { allBut, apiQuery } from '@/lib/backend/api-query';
import { useQueuedActions } from '@/lib/offline/action-queue';
import { replayActions } from '@/lib/offline/replay';

import { useAccount } from './use-account';
import { upcomingAlternativesQuery } from './use-alternatives';
import { planQuery } from './use-plan';

const TODAY_POLL_MS = 10_000;
const REPLAY_RETRY_MS = 3000;

function isBuilding(plan: Today['plan'] | undefined): boolean {
  return plan?.status === 'generating';
}

/** A ride that arrives, or a plan that changes, shows on Today. When Today changes, so may everything else. */
function useTodayWatch(enabled: boolean): Today | undefined {
  const client = useQueryClient();
  const { data: today } = useQuery({
    ...apiQuery('getToday'),
    enabled,
    refetchInterval: ({ state }) => state.data && (isBuilding(state.data.plan) ? JOB_POLL_MS : TODAY_POLL_MS),
  });
  const lastSeen = useRef(today);

  useEffect(() => {
    if (lastSeen.current && lastSeen.current !== today) {
      void client.invalidateQueries(allBut('getToday'));
    }
    lastSeen.current = today;
  }, [client, today]);
  return today;
}

function useReplay(riderId: string, enabled: boolean): void {
  const client = useQueryClient();
  const newestId = useQueuedActions(riderId).at(-1)?.actionId;
  const { mutate: replay } = useMutation({
    mutationFn: () => replayActions(riderId, () => client.invalidateQueries()),
    // Mutations that share a scope run one at a time.
    scope: { id: 'replay' },
    networkMode: 'online',
    retry: (_, error) => !hasCode(error, 'signed_out', 'subscription_required'),
    retryDelay: REPLAY_RETRY_MS,
  });

  useEffect(() => {
    if (enabled && newestId) replay();
  }, [enabled, newestId, replay]);
}

/** Keeps the device's copy of the training fresh and whole, and sends what the rider did offline. */
export function useTrainingSync(): void {
  const { id, subscription } = useAccount();
  const enabled = subscription?.state !== 'expired';
  const today = useTodayWatch(enabled);
  useQuery({ ...planQuery, enabled, refetchInterval: ({ state }) => isBuilding(state.data) && JOB_POLL_MS });
  useQuery({ ...upcomingAlternativesQuery, enabled: enabled && today?.plan.isInForce === true });
  useReplay(id, enabled);
}
