import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type Persister, removeOldestQuery } from '@tanstack/react-query-persist-client';
import { shallow } from 'zustand/shallow';

import { useSession } from '@/lib/session/session';

import { trimCache } from './trim-cache';

const SAVE_EVERY_MS = 500;

/** Keeps one rider's cache on the device, and writes only while that rider is signed in. */
export function createPersister(riderId: string | null): Persister {
  const persister = createAsyncStoragePersister({
    storage: riderId ? AsyncStorage : null,
    key: `cache:${riderId}`,
    throttleTime: SAVE_EVERY_MS,
    serialize: (cache) => JSON.stringify(trimCache(cache)),
    retry: removeOldestQuery,
  });
  let saved: unknown[] = [];
  return {
    ...persister,
    async persistClient(cache) {
      // Most polls bring nothing new, and an unchanged reply keeps its identity.
      const replies = cache.clientState.queries.map(({ state }) => state.data);
      if (shallow(replies, saved)) return;
      saved = replies;
      if (useSession.getState().riderId === riderId) await persister.persistClient(cache);
    },
  };
}
