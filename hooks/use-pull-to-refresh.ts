import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useIsOnline } from './use-is-online';

/** Props for a RefreshControl or a list. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const client = useQueryClient();
  const isOnline = useIsOnline();
  const [isPulled, setIsPulled] = useState(false);
  return {
    refreshing: isPulled && isOnline,
    onRefresh() {
      setIsPulled(true);
      void client.invalidateQueries().finally(() => setIsPulled(false));
    },
  };
}
