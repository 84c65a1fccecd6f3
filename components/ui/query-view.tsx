import type { FetchStatus } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { hasCode, messageOf } from '@/lib/backend/api-error';

import { EmptyState } from './empty-state';
import { useFailedRefresh } from './freshness-strip';
import { Skeleton } from './skeleton';

export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  fetchStatus: FetchStatus;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  /** The heights of the cards to come. */
  skeleton: number[];
  /** Another reply that the content shows is on its way. Coming later, it would move things under a finger. */
  isWaiting?: boolean;
  children: (data: Data) => ReactNode;
}

/** A query as the rider sees it: a skeleton, then its content or the reason why there is none. */
export function QueryView<Data>({ query, skeleton, isWaiting, children }: QueryViewProps<Data>): ReactNode {
  const { data, error, fetchStatus, refetch } = query;
  const retry = { label: 'Retry', onPress: refetch, busy: fetchStatus === 'fetching' };
  const isWaitingForNetwork = fetchStatus === 'paused';
  const isGone = hasCode(error, 'not_found');
  const isWhole = data !== undefined && !isWaiting;
  const [hasShown, setHasShown] = useState(isWhole);
  if (isWhole && !hasShown) setHasShown(true);
  useFailedRefresh(data !== undefined && error !== null && !isGone);

  if (isGone) {
    return <EmptyState icon="search-outline" tone="ink" title="No longer here" message={messageOf(error)} />;
  }
  if (data !== undefined) return hasShown ? children(data) : <Skeleton heights={skeleton} />;
  if (isWaitingForNetwork) {
    const message = "It isn't saved on this device yet, and will load as soon as you're connected.";
    return (
      <EmptyState icon="cloud-offline-outline" tone="ink" title="This needs a connection" message={message} />
    );
  }
  if (error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="bad"
        title="That didn't load"
        message={messageOf(error)}
        action={retry}
      />
    );
  }
  return <Skeleton heights={skeleton} />;
}
