import type { ReactNode } from 'react';

import { openConnect } from '@/components/training/links';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import type { Connection } from '@/contract/connections';

interface NoRidesProps {
  /** One for each source that the server offers. */
  connections?: Connection[];
  areComing: boolean;
  onAddFile: () => void;
  onLog: () => void;
}

export function NoRides({ connections = [], areComing, onAddFile, onLog }: NoRidesProps): ReactNode {
  if (areComing) {
    return (
      <EmptyState
        icon="bicycle-outline"
        title="Your rides are on their way"
        message="They appear here once they are read."
      />
    );
  }

  const empty = { icon: 'bicycle-outline', title: 'No rides yet' } as const;
  const addFile = { label: 'Add a ride file', onPress: onAddFile };
  const log = <Button variant="plain" label="Log a ride by hand" onPress={onLog} />;
  const isLinked = connections.some(({ status }) => status === 'linked');
  if (isLinked || connections.length === 0) {
    const message = isLinked
      ? 'Your next ride will arrive by itself. Older ones can come from files.'
      : 'Add a FIT, TCX or GPX file, or a whole Strava or Garmin export.';
    return (
      <EmptyState {...empty} message={message} action={addFile}>
        {log}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      {...empty}
      message="Link a ride source to see rides."
      action={{ label: 'Connect rides', onPress: openConnect }}
    >
      <Button variant="plain" {...addFile} />
      {log}
    </EmptyState>
  );
}
