import { useEffect, useState } from 'react';

import type { QueryState } from '@/components/ui/query-view';
import type { Connection } from '@/contract/connections';
import type { RideSummary } from '@/contract/rides';
import type { LocalDate } from '@/domain/calendar';
import { useConnections } from '@/hooks/use-connections';
import { useCurrentDate } from '@/hooks/use-current-date';
import { useIsOnline } from '@/hooks/use-is-online';
import { useRides } from '@/hooks/use-rides';
import { formatLastSync, SOURCE_NAMES } from '@/lib/format/origins';

export type OlderRides = 'none' | 'coming' | 'offline' | 'failed';

interface RidesScreenState {
  query: QueryState<RideSummary[]>;
  older: OlderRides;
  reachEnd: () => void;
  retryOlder: () => void;
  connections: Connection[] | undefined;
  syncNote: string | undefined;
}

function describeSync(connections: Connection[], today: LocalDate): string | undefined {
  const broken = connections.find(({ status }) => status === 'expired' || status === 'revoked');
  if (broken) return `${SOURCE_NAMES[broken.provider]} needs reconnecting`;
  const linked = connections.filter(({ status }) => status === 'linked');
  if (linked.length === 0) return connections.length > 0 ? 'No source linked' : undefined;
  return formatLastSync(
    linked
      .flatMap(({ lastSyncAt }) => lastSyncAt ?? [])
      .sort()
      .at(-1) ?? null,
    today,
  );
}

export function useRidesScreen(): RidesScreenState {
  const { data, error, fetchStatus, refetch, hasNextPage, fetchNextPage, isFetchNextPageError } = useRides();
  const connections = useConnections().data;
  const today = useCurrentDate();
  const isOnline = useIsOnline();

  // Asking for a page would cancel a refresh, so reaching the end is noted and acted on once the list is idle.
  const [lastReachedId, setLastReachedId] = useState<string>();
  const lastId = data?.at(-1)?.id;
  const isPageDue = lastReachedId === lastId && hasNextPage && fetchStatus === 'idle' && !error;
  useEffect(() => {
    if (isPageDue) void fetchNextPage();
  }, [isPageDue, lastId, fetchNextPage]);

  function olderRides(): OlderRides {
    if (!hasNextPage) return 'none';
    if (!isOnline) return 'offline';
    return error && fetchStatus === 'idle' ? 'failed' : 'coming';
  }

  return {
    query: { data, error: isFetchNextPageError ? null : error, fetchStatus, refetch },
    older: olderRides(),
    reachEnd: () => setLastReachedId(lastId),
    retryOlder: () => void fetchNextPage(),
    connections,
    syncNote: connections && describeSync(connections, today),
  };
}
