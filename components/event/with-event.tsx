import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { QueryView } from '@/components/ui/query-view';
import type { RiderEvent } from '@/contract/events';
import { useEvents } from '@/hooks/use-events';

interface WithEventProps {
  id: string;
  children: (event: RiderEvent, all: RiderEvent[]) => ReactNode;
}

/** Stands in for an event's screen until that event is at hand. */
export function WithEvent({ id, children }: WithEventProps): ReactNode {
  const { data: events, error, fetchStatus, refetch } = useEvents();
  const event = events?.find((each) => each.id === id);
  if (events && event) return children(event, events);

  // A list that is still to be refreshed may only be too old to hold it.
  const data = fetchStatus === 'idle' && !error ? events : undefined;
  return (
    <PushedScreen title="Event">
      <QueryView query={{ data, error, fetchStatus, refetch }} skeleton={[270, 140, 220]}>
        {() => (
          <EmptyState
            icon="flag-outline"
            tone="ink"
            title="No longer here"
            message="That event has been removed."
          />
        )}
      </QueryView>
    </PushedScreen>
  );
}
