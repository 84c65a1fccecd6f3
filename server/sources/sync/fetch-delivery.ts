import { retry } from 'es-toolkit';

import { cleanLabel } from '@/domain/ride/label';
import type { Recording } from '@/domain/ride/recording';
import { isRefusal, type Refusal } from '@/domain/ride/refusal';
import { isDatabaseOutage } from '@/server/db/connection-fault';
import { deliveries, type DeliveryRow } from '@/server/db/schema/sources';
import { ServiceFault } from '@/server/log';
import { REFUSALS } from '@/server/ride-files/refusals';
import type { RiderScope } from '@/server/riders/rider-scope';

import { type Link, updateConnection } from '../links/link';
import type { AwaitedRide } from '../ride-source';
import { ELSEWHERE, NOT_A_RIDE, TOO_LARGE } from '../wire/ride-download';
import { PermissionMissing, RideLost, RideNotReady } from '../wire/source-errors';
import { deliveryOf, isNotStored } from './deliveries';
import { removeLegs, storeLegs } from './legs';
import { forgetMissedRide, noteMissedRide } from './missed-rides';

/** After each failure of one ride. Every try spends a rate limit that all riders share, so there are few. */
export const RETRY_WAITS_SEC = [10, 30, 120, 300, 900, 1800];
/** The downloaded copy is the only one, so it waits a minute for the database. */
const UNTIL_SAVED = { retries: 60, delay: 1000, shouldRetry: isDatabaseOutage };
const WITHHELD: Refusal = { refusal: "The source didn't hand over this ride's samples." };
/** The ride exists, and its own file would bring it in. */
const MISSED: Refusal[] = [
  WITHHELD,
  ELSEWHERE,
  REFUSALS.empty,
  REFUSALS.damaged,
  REFUSALS.unknownFormat,
  TOO_LARGE,
];

type Fetched = Recording[] | Refusal;

/** An outage throws for as long as it lasts. A ride that fails on its own gives null, until it is refused. */
export async function fetchDelivery(
  { ctx, source, connection, api }: Link,
  delivery: DeliveryRow,
): Promise<Fetched | null> {
  const save = (change: Partial<DeliveryRow>): Promise<unknown> =>
    ctx.db
      .update(deliveries)
      .set(change)
      .where(deliveryOf(connection, delivery.externalId, isNotStored));

  const downloadOnce: AwaitedRide['downloadOnce'] = async (download) => {
    if (delivery.file) return delivery.file;
    const file = await download();
    if (!isRefusal(file)) await retry(() => save({ file }), UNTIL_SAVED);
    return file;
  };

  try {
    return await source.fetchStreams(api, { ...delivery, downloadOnce });
  } catch (error) {
    // In an outage or on lost access this throws too, and the failure isn't counted against the ride.
    if (error instanceof ServiceFault || error instanceof PermissionMissing) await source.checkAccess(api);
    else if (!(error instanceof RideNotReady || error instanceof RideLost)) throw error;

    const failures = delivery.failures + 1;
    const learned = error instanceof RideNotReady && error.learned;
    await save({ failures, ...(learned && { ...learned, name: cleanLabel(learned.name ?? null) }) });
    // Not at the first sign: a repeated webhook's job may be the one that spent the link, and about to save the file.
    if (error instanceof RideLost && failures > 1) return WITHHELD;
    return failures > RETRY_WAITS_SEC.length ? WITHHELD : null;
  }
}

/** Does nothing if the link has gone, or another worker has stored the ride, since it was fetched. */
export async function storeDelivery(
  scope: RiderScope,
  link: Link,
  externalId: string,
  fetched: Fetched,
): Promise<void> {
  const isAwaited = deliveryOf(link.connection, externalId, isNotStored);
  if ((await scope.tx.$count(deliveries, isAwaited)) === 0) return;

  const result: Partial<DeliveryRow> = isRefusal(fetched)
    ? { outcome: 'refused', reason: fetched.refusal }
    : await storeLegs(scope, link, externalId, fetched);
  const [delivery] = await scope.tx
    .update(deliveries)
    .set({ file: null, reason: null, ...result })
    .where(isAwaited)
    .returning();

  // The rider may have marked a stored ride as another sport.
  if (fetched === NOT_A_RIDE) await removeLegs(scope, link, externalId);
  if (isRefusal(fetched) && MISSED.includes(fetched)) return noteMissedRide(scope, link.connection, delivery);
  if (delivery.failures > 0) await forgetMissedRide(scope, link.connection, externalId);
  await updateConnection(scope.tx, link.connection, { lastSyncAt: scope.now });
}
