import type { ReactNode } from 'react';

import { openConnect } from '@/components/training/links';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import type { Connection } from '@/contract/connections';

interface NoRidesProps {
  connections: Connection[] | undefined;
  areComing: boolean;
  onAddFile: () => void;
}

export function NoRides({ connections, areComing, onAddFile }: NoRidesProps): ReactNode {
  const empty = { icon: 'bicycle-outline', title: 'No rides yet' } as const;
  const addFile = { label: 'Add a ride file', onPress: onAddFile };

  if (areComing) {
    return (
      <EmptyState
        {...empty}
        title="Your rides are on their way"
        message="They appear here once they are read."
      />
    );
  }
  if (connections?.length === 0) {
    return (
      <EmptyState
        {...empty}
        message="Add a FIT, TCX or GPX file, or a whole Strava or Garmin export."
        action={addFile}
      />
    );
  }
  if (connections?.some(({ status }) => status === 'linked')) {
    return (
      <EmptyState
        {...empty}
        message="Your next ride will arrive by itself. Older ones can come from files."
        action={addFile}
      />
    );
  }
  return (
    <EmptyState
      {...empty}
      message="Link a ride source to see rides."
      action={{ label: 'Connect rides', onPress: openConnect }}
    >
      <Button variant="plain" {...addFile} />
    </EmptyState>
  );
}
