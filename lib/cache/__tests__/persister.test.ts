import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate, QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { range, sum } from 'es-toolkit';

import { routes } from '@/contract/routes';
import { beginSession } from '@/lib/session/session';
import { anAccount, aSession, RIDER_ID } from '@/test/builders/account';
import { aRide } from '@/test/builders/ride';
import { aPlan } from '@/test/builders/training';

import { createPersister } from '../persister';

const aSeason = (changes = {}) => routes.getSeason.reply.parse(aPlan(changes));

/** A launch: it restores what the device holds. */
async function launch() {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const options = { queryClient, persister: createPersister(RIDER_ID) };
  await persistQueryClientRestore(options);
  async function save() {
    await persistQueryClientSave(options);
    await jest.advanceTimersByTimeAsync(1000);
  }
  return { client: queryClient, save };
}

async function keptAfter(fill: (client: QueryClient) => void) {
  const { client, save } = await launch();
  fill(client);
  await save();
  return (await launch()).client;
}

const keysIn = (client: QueryClient) => dehydrate(client).queries.map(({ queryKey }) => queryKey.join(' '));

beforeEach(async () => {
  jest.useFakeTimers();
  await beginSession(aSession());
});

test('a long list is stored as its first pages, with their cursors', async () => {
  const pages = range(100).map((page) => ({ rides: [], nextCursor: String(page) }));
  const kept = await keptAfter((client) =>
    client.setQueryData(['getRides'], { pages, pageParams: range(100) }),
  );
  expect(kept.getQueryData(['getRides'])).toEqual({ pages: pages.slice(0, 6), pageParams: range(6) });
});

test('opening many rides drops the oldest of them, and never the plan', async () => {
  const kept = await keptAfter((client) => {
    client.setQueryData(['getSeason'], aSeason(), { updatedAt: 1 });
    for (const id of range(40)) client.setQueryData(['getRide', id], aRide(), { updatedAt: 1000 - id });
  });
  expect(keysIn(kept)).toEqual(['getSeason', ...range(30).map((id) => `getRide ${id}`)]);
});

test('a long plan and long rides stay within what Android can store and read back', async () => {
  const kept = await keptAfter((client) => {
    client.setQueryData(['getSeason'], aSeason({ failure: 'x'.repeat(1e6) }), {
      updatedAt: 1,
    });
    client.setQueryData(['getRide', 'huge'], aRide({ name: 'x'.repeat(2e6) }));
    for (const id of range(30)) client.setQueryData(['getRide', id], aRide({ name: 'x'.repeat(2e5) }));
  });
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(sum(stored.map(([, json]) => json?.length ?? 0))).toBeLessThanOrEqual(2e6);
  expect(keysIn(kept)).toEqual(['getSeason', ...range(4).map((id) => `getRide ${id}`)]);
});

test('only a reply that has changed is written again, after a restart too', async () => {
  await keptAfter((client) => client.setQueryData(['getSeason'], aSeason()));
  const { client, save } = await launch();
  jest.mocked(AsyncStorage.setItem).mockClear();
  client.setQueryData(['getSeason'], aSeason());
  client.setQueryData(['getAccount'], anAccount());
  await save();
  expect(jest.mocked(AsyncStorage.setItem).mock.calls.map(([key]) => key)).toEqual([
    `cache:${RIDER_ID}:["getAccount"]`,
  ]);
});

test('a damaged value and a reply of another shape are cleared away, and cost nothing else', async () => {
  await keptAfter((client) => {
    client.setQueryData(['getAccount'], anAccount());
    client.setQueryData(['getSeason'], { ...aSeason(), weeks: 'of another version' });
  });
  await AsyncStorage.setItem(`cache:${RIDER_ID}:["getToday"]`, '{"queryKey": ["getTo');
  expect(keysIn(await keptAfter(() => {}))).toEqual(['getAccount']);
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('cache:'))).toHaveLength(1);
});
