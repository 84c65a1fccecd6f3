import type { FetchStatus } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { hasCode, messageOf } from '@/lib/backend/api-error';

import { Button } from './button';
import { EmptyState } from './empty-state';
import { Skeleton } from './skeleton';
import { Text } from './text';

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

  if (hasCode(error, 'not_found')) {
    return <EmptyState icon="search-outline" tone="ink" title="No longer here" message={messageOf(error)} />;
  }
  if (data !== undefined) {
    return (
      <>
        {error && !isWaitingForNetwork && (
          <View className="flex-row items-center gap-3 rounded-row bg-well px-4">
            <Text role="alert" variant="caption" tone="soft" className="flex-1 py-2">
              {"Couldn't refresh. This may be out of date."}
            </Text>
            <Button variant="plain" {...retry} />
          </View>
        )}
        {children(data)}
      </>
    );
  }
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
