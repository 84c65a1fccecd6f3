import { dehydrate, QueryClient } from '@tanstack/react-query';

import { trimCache } from '../trim-cache';

const upTo = (length: number) => Array.from({ length }, (_, index) => index);

function storedAfter(fill: (client: QueryClient) => void) {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  fill(client);
  return trimCache({ timestamp: 0, buster: '', clientState: dehydrate(client) }).clientState.queries;
}

test('a long list is stored as its first pages, with their cursors', () => {
  const [list] = storedAfter((client) =>
    client.setQueryData(['getRides'], { pages: upTo(100), pageParams: upTo(100) }),
  );
  expect(list.state.data).toEqual({ pages: upTo(6), pageParams: upTo(6) });
});

test('opening many rides drops the oldest of them, and never the plan', () => {
  const stored = storedAfter((client) => {
    client.setQueryData(['getPlan'], 'plan', { updatedAt: 1 });
    for (const id of upTo(100)) client.setQueryData(['getRide', id], id, { updatedAt: 1000 - id });
  });
  expect(stored.map(({ state }) => state.data)).toEqual([...upTo(30), 'plan']);
});
