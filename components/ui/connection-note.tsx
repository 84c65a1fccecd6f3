import type { ReactNode } from 'react';

import { useIsOnline } from '@/hooks/use-is-online';
import { hasCode, messageOf } from '@/lib/backend/api-error';

import { InlineError } from './inline-error';
import { StatusMark } from './status-mark';

/** For a sheet whose action can't be queued: says why it is unavailable, or why it failed. */
export function ConnectionNote({ error }: { error: Error | null }): ReactNode {
  if (!useIsOnline())
    return <StatusMark icon="cloud-offline-outline" tone="caution" label="This needs a connection." />;
  return error && !hasCode(error, 'unreachable') && <InlineError message={messageOf(error)} />;
}
