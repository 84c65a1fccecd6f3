// What a source has and we can't fetch is named to the rider, who can then add its file.
import { subDays } from 'date-fns/subDays';
import { and, eq, gt, isNull, not, notExists, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Queryable } from '@/server/db/database';
import { rideCopies } from '@/server/db/schema/rides';
import { type ConnectionRow, type DeliveryRow, type LinkKey, missedRides } from '@/server/db/schema/sources';
import { subquery } from '@/server/db/subquery';
import type { RiderScope } from '@/server/riders/rider-scope';

function missedBy({ userId, provider }: LinkKey, ...conditions: SQL[]): SQL | undefined {
  return and(eq(missedRides.userId, userId), eq(missedRides.provider, provider), ...conditions);
}

/** The rider hasn't dismissed it and, if it is one ride, that hasn't arrived some other way. */
export function isStillMissed(riderId: SQLWrapper | string): SQL | undefined {
  const { userId, externalId, from, isDismissed } = missedRides;
  const itsCopies = subquery
    .select({ id: rideCopies.id })
    .from(rideCopies)
    .where(
      and(
        eq(rideCopies.userId, userId),
        gt(rideCopies.endAt, from),
        // A source's start and its file's can differ a little.
        sql`${externalId} is not null and ${rideCopies.startAt} < ${from} + interval '10 minutes'`,
      ),
    );
  return and(eq(userId, riderId), not(isDismissed), notExists(itsCopies));
}

export async function noteMissedRide(
  { tx }: RiderScope,
  { userId, provider }: LinkKey,
  { externalId, name, startAt }: DeliveryRow,
): Promise<void> {
  await tx
    .insert(missedRides)
    .values({ userId, provider, externalId, name, from: startAt, to: startAt })
    .onConflictDoNothing();
}

export async function forgetMissedRide({ tx }: RiderScope, link: LinkKey, externalId: string): Promise<void> {
  await tx.delete(missedRides).where(missedBy(link, eq(missedRides.externalId, externalId)));
}

/** For a link that has just been found broken, at a source whose rides can't be listed. */
export async function openGap({ tx }: RiderScope, connection: ConnectionRow): Promise<void> {
  const { userId, provider, lastSyncAt, catchUpQueuedAt } = connection;
  await tx.insert(missedRides).values({ userId, provider, from: lastSyncAt ?? catchUpQueuedAt });
}

/** A gap that lies within the last `resentDays` is filled by the source. */
export async function closeGap({ tx, now }: RiderScope, link: LinkKey, resentDays = 0): Promise<void> {
  const isOpen = isNull(missedRides.to);
  await tx.delete(missedRides).where(missedBy(link, isOpen, gt(missedRides.from, subDays(now, resentDays))));
  await tx.update(missedRides).set({ to: now, isDismissed: false }).where(missedBy(link, isOpen));
}

export async function dismissMissedRides(db: Queryable, link: LinkKey): Promise<void> {
  await db.update(missedRides).set({ isDismissed: true }).where(missedBy(link));
}
