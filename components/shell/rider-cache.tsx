import type { DehydrateOptions } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactNode, useEffect, useState } from 'react';

import { routes } from '@/contract/routes';
import { createPersister } from '@/lib/cache/persister';
import { createQueryClient } from '@/lib/cache/query-client';
import { useSession } from '@/lib/session/session';

const EVERY_REPLY: DehydrateOptions = {
  shouldDehydrateQuery: ({ queryKey: [name], state }) =>
    state.data !== undefined && (name === 'remembered' || String(name) in routes),
};

interface RiderCacheProps {
  riderId: string | null;
  children: ReactNode;
}

/** One rider's server data, removed when their session ends. Key it by the rider, so that no two share it. */
export function RiderCache({ riderId, children }: RiderCacheProps): ReactNode {
  const [client] = useState(createQueryClient);
  const [persister] = useState(() => createPersister(riderId));

  useEffect(
    () =>
      useSession.subscribe((session) => {
        if (session.riderId !== riderId) void persister.removeClient();
      }),
    [persister, riderId],
  );

  return (
    <PersistQueryClientProvider client={client} persistOptions={{ persister, dehydrateOptions: EVERY_REPLY }}>
      {children}
    </PersistQueryClientProvider>
  );
}
