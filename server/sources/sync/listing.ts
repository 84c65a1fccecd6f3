import { addDays } from 'date-fns/addDays';
import { subDays } from 'date-fns/subDays';
import { gt, ne } from 'drizzle-orm';

import { type ConnectionRow, deliveries } from '@/server/db/schema/sources';
import { enqueue } from '@/server/jobs/job';
import type { RiderScope } from '@/server/riders/rider-scope';

import { CONFIRM_DELETION, linkPayload } from '../job-kinds';
import { type Link, updateConnection } from '../links/link';
import type { SourceRide } from '../ride-source';
import { deliveriesOf } from './deliveries';

export const HISTORY_DAYS = 90;
const BREAK_DAYS = 7;

export interface Listing {
  rides: SourceRide[];
  since: Date;
}

/** When the link was last listed, if it has been broken or its rider away since then. */
export function startOfBreak({ listedAt }: ConnectionRow, now: Date): Date | null {
  return listedAt && listedAt < subDays(now, BREAK_DAYS) ? listedAt : null;
}

/**
 * Lists 90 days, and the whole of any break. Sources filter by a ride's start, so listing only what is newer than
 * the last listing would miss a late upload.
 */
export async function listRides({ ctx, source, connection, api }: Link): Promise<Listing> {
  const now = ctx.clock.now();
  const since = subDays(startOfBreak(connection, now) ?? now, HISTORY_DAYS);
  return { rides: await source.listRides(api, since, now), since };
}

/** Has the source asked about each ride that it once had and no longer lists. */
export async function saveListing(
  { tx, now }: RiderScope,
  link: Link,
  { rides, since }: Listing,
): Promise<void> {
  const { source, connection } = link;
  if (source.history !== 'listed') return;

  const listedIds = new Set(rides.map((ride) => ride.externalId));
  const expected = await tx
    .select({ externalId: deliveries.externalId })
    .from(deliveries)
    // Our start and the source's can differ a little, so the edge of the listing proves nothing.
    .where(
      deliveriesOf(connection, ne(deliveries.outcome, 'refused'), gt(deliveries.startAt, addDays(since, 1))),
    );
  for (const { externalId } of expected) {
    if (!listedIds.has(externalId))
      await enqueue(tx, CONFIRM_DELETION, { ...linkPayload(connection), externalId });
  }
  await updateConnection(tx, connection, { listedAt: now });
}
