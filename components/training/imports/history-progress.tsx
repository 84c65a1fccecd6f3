import type { ReactNode } from 'react';

import type { Connection } from '@/contract/connections';
import { formatCount, formatWhole } from '@/lib/format/numbers';
import { SOURCE_NAMES } from '@/lib/format/origins';

import { ImportProgress } from './import-progress';

type Importing = Connection & { history: NonNullable<Connection['history']> };

export function isImportingHistory(connection: Connection): connection is Importing {
  return (
    connection.status === 'linked' && connection.history !== null && connection.history.status !== 'done'
  );
}

export function HistoryProgress({ connection: { provider, history } }: { connection: Importing }): ReactNode {
  const source = SOURCE_NAMES[provider];
  const read = history.added + history.duplicates + history.refused.length;
  const count =
    history.found > 0
      ? `${formatWhole(read)} of ${formatCount(history.found, 'ride')} read`
      : 'Looking for rides from the last 90 days';
  return (
    <ImportProgress
      title={`Importing from ${source}`}
      share={read / Math.max(1, history.found, read)}
      note={
        history.status === 'waiting' ? `Waiting for ${source}. The import will carry on by itself.` : count
      }
    />
  );
}
