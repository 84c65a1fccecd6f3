import { queryOptions, useQueries, useQueryClient } from '@tanstack/react-query';
import { difference, meanBy, partition } from 'es-toolkit';

import { JOB_POLL_MS } from '@/constants/timeouts';
import type { ImportedFile, RideImport } from '@/contract/imports';
import { api } from '@/lib/backend/api';
import { hasCode } from '@/lib/backend/api-error';
import { allBut } from '@/lib/backend/api-query';

import { useWhileOnShow } from './use-api';
import { useRemembered } from './use-remembered';

const MOST_FOLLOWED = 20;

interface RideImports {
  /** The files of every finished import, newest import first. */
  files: ImportedFile[];
  finishedCount: number;
  isReading: boolean;
  /** From 0 to 1, over the imports that are still being read. */
  progress: number;
  /** Why one of those couldn't be checked on. */
  error: Error | null;
  retry: () => void;
  follow: (id: string) => void;
  dismiss: (which: 'finished' | 'failed') => void;
}

function isDone(reply: RideImport | undefined): boolean {
  return reply?.status === 'done';
}

/** Follows every upload's import, and keeps its result until the rider dismisses it or the server forgets it. */
export function useRideImports(): RideImports {
  const client = useQueryClient();
  const whileOnShow = useWhileOnShow();
  // Version 1.0 remembered a single id.
  const [remembered, remember] = useRemembered<string[] | string | null>('latest-import');
  const ids = [remembered ?? []].flat();

  async function check(id: string): Promise<RideImport> {
    const wasDone = isDone(client.getQueryData(['getRideImport', id]));
    const reply = await api('getRideImport', { params: { id } });
    if (isDone(reply) && !wasDone) void client.invalidateQueries(allBut('getRideImport'));
    return reply;
  }

  const imports = useQueries({
    queries: ids.map((id) =>
      queryOptions({
        queryKey: ['getRideImport', id],
        queryFn: () => check(id),
        // A result changes only when one of its rides is deleted.
        staleTime: ({ state }) => (isDone(state.data) ? Infinity : 0),
        enabled: (query) => whileOnShow(query) || !isDone(query.state.data),
        refetchInterval: ({ state }) => !isDone(state.data) && !state.error && JOB_POLL_MS,
      }),
    ),
  })
    .map(({ data, error, refetch }, index) => ({ id: ids[index], data, error, refetch }))
    .filter(({ error }) => !hasCode(error, 'not_found'));

  const [finished, unfinished] = partition(imports, ({ data }) => isDone(data));
  const [failed, reading] = partition(unfinished, ({ error }) => error !== null);
  const idsOf = (some: typeof imports): string[] => some.map(({ id }) => id);
  return {
    files: finished.flatMap(({ data }) => data?.files ?? []),
    finishedCount: finished.length,
    isReading: reading.length > 0,
    progress: meanBy(reading, ({ data }) => data?.progress ?? 0),
    error: failed.at(0)?.error ?? null,
    retry: () => failed.forEach(({ refetch }) => void refetch()),
    follow: (id) => remember((earlier) => [id, earlier ?? []].flat().slice(0, MOST_FOLLOWED)),
    dismiss: (which) => remember(difference(idsOf(imports), idsOf({ finished, failed }[which]))),
  };
}
