// One activity at a source can hold several rides. The first takes its id, and the others add `:2`, `:3` and so on.
import { fromUnixTime } from 'date-fns/fromUnixTime';
import { and, sql } from 'drizzle-orm';

import type { Recording } from '@/domain/ride/recording';
import { rideCopies } from '@/server/db/schema/rides';
import type { DeliveryRow } from '@/server/db/schema/sources';
import type { RiderScope } from '@/server/riders/rider-scope';
import { copiesFrom } from '@/server/rides/copies';
import { removeCopies } from '@/server/rides/removal';
import { storeRide } from '@/server/rides/store-ride';

import type { Link } from '../links/link';

export async function storeLegs(
  scope: RiderScope,
  { source }: Link,
  externalId: string,
  legs: Recording[],
): Promise<Partial<DeliveryRow>> {
  const origin = { provider: source.provider, url: source.pageUrl?.(externalId), replaces: true };
  const [first, ...later] = legs;
  const stored = await storeRide(scope, { ...origin, externalId, recording: first });
  for (const [index, recording] of later.entries()) {
    await storeRide(scope, { ...origin, externalId: `${externalId}:${index + 2}`, recording });
  }
  if (stored.outcome === 'refused') return stored;
  const start = first.points.at(0)?.time ?? first.summary?.start;
  return { outcome: stored.outcome, startAt: start === undefined ? undefined : fromUnixTime(start) };
}

export async function removeLegs(scope: RiderScope, { source }: Link, externalId: string): Promise<void> {
  const isLeg = sql`split_part(${rideCopies.externalId}, ':', 1) = ${externalId}`;
  const legs = await scope.tx
    .select({ id: rideCopies.externalId })
    .from(rideCopies)
    .where(and(copiesFrom(rideCopies, scope.riderId, source.provider), isLeg));
  const legIds = legs.map(({ id }) => id);
  await removeCopies(scope, source.provider, legIds);
}
