import type { FetchStatus } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { type ReactNode, useDeferredValue, useState } from 'react';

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

interface NoContentProps {
  query: QueryState<unknown>;
  /** The heights of the cards to come. */
  skeleton: number[];
}

function NoContent({ query: { error, fetchStatus, refetch }, skeleton }: NoContentProps): ReactNode {
  if (hasCode(error, 'not_found')) {
    return <EmptyState icon="search-outline" tone="ink" title="No longer here" message={messageOf(error)} />;
  }
  if (fetchStatus === 'paused') {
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
        action={{ label: 'Retry', onPress: refetch, busy: fetchStatus === 'fetching' }}
      />
    );
  }
  return <Skeleton heights={skeleton} />;
}

interface QueryViewProps<Data> extends NoContentProps {
  query: QueryState<Data>;
  /** Another reply that the content shows is on its way. Coming later, it would move things under a finger. */
  isWaiting?: boolean;
  children: (data: Data) => ReactNode;
}

/** A query as the rider sees it: a skeleton, then its content or the reason why there is none. */
export function QueryView<Data>({ query, skeleton, isWaiting, children }: QueryViewProps<Data>): ReactNode {
  const { data, error } = query;
  const hasContent = data !== undefined && !hasCode(error, 'not_found');
  const isWhole = hasContent && !isWaiting;
  const [hasShown, setHasShown] = useState(isWhole);
  if (isWhole && !hasShown) setHasShown(true);
  useFailedRefresh(hasContent && error !== null);

  const content = hasContent && hasShown ? children(data) : <NoContent query={query} skeleton={skeleton} />;
  // A reply redraws every mounted screen that shows it. For those out of sight, that work gives way to touches.
  const deferred = useDeferredValue(content);
  return useNavigation().isFocused() ? content : deferred;
}
