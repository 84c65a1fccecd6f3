import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/hooks/use-is-online';
import { hasCode, messageOf } from '@/lib/backend/api-error';

import { InlineError } from './inline-error';
import { StatusMark } from './status-mark';

/** For a sheet whose action can't be queued: says why it is unavailable, or why it failed. Its line is always kept free. */
export function ConnectionNote({ error }: { error: Error | null }): ReactNode {
  return (
    <View className="min-h-5">
      {useIsOnline() ? (
        <InlineError message={error && !hasCode(error, 'unreachable') ? messageOf(error) : null} />
      ) : (
        <StatusMark icon="cloud-offline-outline" tone="caution" label="This needs a connection." />
      )}
    </View>
  );
}
