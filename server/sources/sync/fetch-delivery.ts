import { retry } from 'es-toolkit';

import type { Recording } from '@/domain/ride/recording';
import { isRefusal, type Refusal } from '@/domain/ride/refusal';
import { isDatabaseOutage } from '@/server/db/connection-fault';
import { deliveries, type DeliveryRow } from '@/server/db/schema/sources';
import { ServiceFault } from '@/server/log';
import type { RiderScope } from '@/server/riders/rider-scope';

import type { Link } from '../links/link';
import type { AwaitedRide } from '../ride-source';
import { PermissionMissing } from '../wire/source-errors';
import { deliveryOf, isNotStored } from './deliveries';
import { storeLegs } from './legs';

/** With the queue's growing waits, about half an hour. */
const MAX_FAILURES = 20;
/** The downloaded copy is the only one, so it waits a minute for the database. */
const UNTIL_SAVED = { retries: 60, delay: 1000, shouldRetry: isDatabaseOutage };
const WITHHELD: Refusal = { refusal: "The source didn't hand over this ride's samples." };

type Fetched = Recording[] | Refusal;

/** An outage throws for as long as it lasts. A ride that fails on its own is refused after a while. */
export async function fetchDelivery(
  { ctx, source, connection, api }: Link,
  delivery: DeliveryRow,
): Promise<Fetched> {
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
    if (!(error instanceof ServiceFault || error instanceof PermissionMissing)) throw error;
    // In an outage or on lost access this throws too, and the failure isn't counted against the ride.
    await source.checkAccess(api);
    const failures = delivery.failures + 1;
    await save({ failures });
    if (failures < MAX_FAILURES)
      throw new ServiceFault(`${source.provider} withheld one ride.`, { cause: error });
    return WITHHELD;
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
  await scope.tx
    .update(deliveries)
    .set({ file: null, reason: null, ...result })
    .where(isAwaited);
}
