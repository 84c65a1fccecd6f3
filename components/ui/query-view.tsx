import type { FetchStatus } from '@tanstack/react-query';
import type { ReactNode } from 'react';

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
  children: (data: Data) => ReactNode;
}

/** A query as the rider sees it: a skeleton, then its content or the reason why there is none. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  const { data, error, fetchStatus, refetch } = query;
  const retry = { label: 'Retry', onPress: refetch, busy: fetchStatus === 'fetching' };
  const isWaitingForNetwork = fetchStatus === 'paused';
  const isGone = hasCode(error, 'not_found');
  useFailedRefresh(data !== undefined && error !== null && !isGone);

  if (isGone) {
    return <EmptyState icon="search-outline" tone="ink" title="No longer here" message={messageOf(error)} />;
  }
  if (data !== undefined) return children(data);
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
