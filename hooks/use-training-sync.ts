import { useMutation, useQueries, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { JOB_POLL_MS } from '@/constants/timeouts';
import type { Today } from '@/contract/today';
import { type LocalDate, mondayOf, plusDays } from '@/domain/calendar';
import { hasCode } from '@/lib/backend/api-error';
import { allBut, apiQuery } from '@/lib/backend/api-query';
import { fortnightsOver } from '@/lib/cache/fortnights';
import { useQueuedActions } from '@/lib/offline/action-queue';
import { replayActions } from '@/lib/offline/replay';

import { useAccount } from './use-account';
import { fortnightQuery } from './use-calendar';
import { seasonQuery } from './use-season';

const TODAY_POLL_MS = 10_000;
const REPLAY_RETRY_MS = 3000;
/** How far ahead the device's copy follows every change, and how far it is renewed once a day. */
const DAYS_AHEAD = { followed: 14, saved: 42 };

const todayQuery = apiQuery('getToday');

/** A ride that arrives, or a plan that changes, shows on Today. When Today changes, so may everything else. */
function useTodayWatch(enabled: boolean): Today['plan'] | undefined {
  const client = useQueryClient();

  useEffect(() => {
    let state = client.getQueryState(todayQuery.queryKey);
    return client.getQueryCache().subscribe(() => {
      const before = state;
      state = client.getQueryState(todayQuery.queryKey);
      // After a change made on this device, the rest is being refreshed already.
      const isOwnChange = before?.isInvalidated && !before.error;
      if (before?.data && before.data !== state?.data && !isOwnChange) {
        void client.invalidateQueries(allBut('getToday'));
      }
    });
  }, [client]);

  return useQuery({
    ...todayQuery,
    enabled,
    select: ({ plan }) => plan,
    refetchInterval: ({ state: { data } }) =>
      data && (data.plan.status === 'generating' ? JOB_POLL_MS : TODAY_POLL_MS),
  }).data;
}

/** Saves what training offline needs. `version` is that of the plan in force, if there is one. */
function useOfflineCopy(today: LocalDate, version: number | null): void {
  const client = useQueryClient();
  const enabled = version !== null;
  const lastFollowed = plusDays(today, DAYS_AHEAD.followed);
  useQuery({ ...seasonQuery, enabled });
  const swappable = useQueries({
    queries: fortnightsOver(today, lastFollowed).map((monday) => ({ ...fortnightQuery(monday), enabled })),
    combine: (results) =>
      results.every(({ data }) => data) &&
      results
        .flatMap(({ data }) => data?.workouts ?? [])
        .filter(({ date }) => today <= date && date <= lastFollowed)
        .map(({ id, title, plannedSec, calibration }) => JSON.stringify([id, title, plannedSec, calibration]))
        .join(),
  });

  // Alternatives weigh three times what their workouts do, so they are fetched only when those have changed.
  useEffect(() => {
    if (enabled && swappable) void client.prefetchQuery(apiQuery('getUpcomingAlternatives'));
  }, [client, enabled, swappable]);

  useEffect(() => {
    if (version === null) return;
    const monthShownFrom = mondayOf(`${today.slice(0, 7)}-01`);
    for (const monday of fortnightsOver(monthShownFrom, plusDays(today, DAYS_AHEAD.saved))) {
      void client.prefetchQuery(fortnightQuery(monday));
    }
    void client.prefetchQuery(apiQuery('getEvents'));
  }, [client, today, version]);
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

/** Keeps the device's copy of the training fresh, and sends what the rider did offline. */
export function useTrainingSync(): void {
  const { id, subscription, today } = useAccount();
  const enabled = subscription?.state !== 'expired';
  const plan = useTodayWatch(enabled);
  useOfflineCopy(today, enabled && plan?.isInForce ? plan.version : null);
  useReplay(id, enabled);
}
