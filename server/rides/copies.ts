import { and, eq, inArray, type SQL } from 'drizzle-orm';

import type { RideProvider } from '@/domain/ride/recording';

import type { Queryable } from '../db/database';
import { type CopyRow, deletedCopies, rideCopies } from '../db/schema/rides';

/** Names one copy among a rider's. */
export interface CopyOrigin {
  provider: RideProvider;
  externalId: string;
}

export type NewCopy = Omit<CopyRow, 'id' | 'rideId'>;
export type CopyTable = typeof rideCopies | typeof deletedCopies;

export function isSameOrigin(a: CopyOrigin, b: CopyOrigin): boolean {
  return a.provider === b.provider && a.externalId === b.externalId;
}

/** A rider's copies from one provider: all of them, or those with the given ids. */
export function copiesFrom(
  table: CopyTable,
  riderId: string,
  provider: RideProvider,
  externalIds?: string[],
): SQL | undefined {
  return and(
    eq(table.userId, riderId),
    eq(table.provider, provider),
    externalIds && inArray(table.externalId, externalIds),
  );
}

/** Earliest first, and in the same order however they arrived. */
export async function readCopies(db: Queryable, rideIds: string[]): Promise<CopyRow[]> {
  return db
    .select()
    .from(rideCopies)
    .where(inArray(rideCopies.rideId, rideIds))
    .orderBy(rideCopies.startAt, rideCopies.provider, rideCopies.externalId);
}

/** Those of `externalIds` that need no download, being stored already or deleted by the rider. */
export async function knownExternalIds(
  db: Queryable,
  riderId: string,
  provider: RideProvider,
  externalIds: string[],
): Promise<Set<string>> {
  const [stored, deleted] = [rideCopies, deletedCopies].map((table) =>
    db
      .select({ id: table.externalId })
      .from(table)
      .where(copiesFrom(table, riderId, provider, externalIds)),
  );
  return new Set((await stored.union(deleted)).map(({ id }) => id));
}
