import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PersistedClient, Persister } from '@tanstack/react-query-persist-client';
import { throttle } from 'es-toolkit';

import { useSession } from '@/lib/session/session';

import { readStored } from './read-stored';
import { serializeQuery, type StoredQuery, trimCache } from './trim-cache';

const SAVE_EVERY_MS = 500;

/** Keeps one rider's cache on the device, each reply under a key of its own, and writes only while they are signed in. */
export function createPersister(riderId: string | null): Persister {
  const prefix = `cache:${riderId}`;
  const storedKeys = async (): Promise<string[]> =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  /** What the device holds, by key. */
  const stored = new Map<string, string>();
  /** Most polls bring nothing new, and an unchanged reply keeps its identity, so few need serializing again. */
  const serialized = new Map<string, { data: unknown; json: string }>();

  function jsonOf(query: StoredQuery): string {
    const { data } = query.state;
    const known = serialized.get(query.queryHash);
    const json = known && known.data === data ? known.json : serializeQuery(query);
    serialized.set(query.queryHash, { data, json });
    return json;
  }

  function save({ clientState }: PersistedClient): void {
    if (!riderId || useSession.getState().riderId !== riderId) return;
    const kept = trimCache(clientState.queries, (query) => jsonOf(query).length);
    const values = new Map(kept.map((query) => [`${prefix}:${query.queryHash}`, jsonOf(query)]));
    for (const key of stored.keys()) {
      if (!values.has(key) && stored.delete(key)) void AsyncStorage.removeItem(key);
    }
    for (const [key, json] of values) {
      if (stored.get(key) === json) continue;
      stored.set(key, json);
      // On a full device, the next save tries again.
      AsyncStorage.setItem(key, json).catch(() => stored.set(key, ''));
    }
  }

  async function restore(key: string): Promise<StoredQuery[]> {
    stored.set(key, '');
    const json = (await AsyncStorage.getItem(key)) ?? '';
    const queries = readStored(json);
    stored.set(key, json);
    if (key !== prefix)
      for (const { queryHash, state } of queries) serialized.set(queryHash, { data: state.data, json });
    return queries;
  }

  return {
    persistClient: throttle(save, SAVE_EVERY_MS),
    async restoreClient() {
      // A value that can't be read costs only itself.
      const values = await Promise.all((await storedKeys()).map((key) => restore(key).catch(() => [])));
      return { timestamp: Date.now(), buster: '', clientState: { queries: values.flat(), mutations: [] } };
    },
    async removeClient() {
      await Promise.all((await storedKeys()).map((key) => AsyncStorage.removeItem(key)));
    },
  };
}
