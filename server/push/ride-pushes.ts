import { and, eq, isNotNull, not } from 'drizzle-orm';

import { announcementOf } from '@/domain/records/announcement';

import type { ServerContext } from '../context';
import { devices } from '../db/schema/auth';
import { pushes } from '../db/schema/records';
import { profiles } from '../db/schema/riders';
import { enqueue, type JobKind } from '../jobs/job';
import type { RideNews } from '../records/ride-news';
import type { RiderScope } from '../riders/rider-scope';
import { PushNotSent } from './push-sender';

/** Tried for some ten hours, after which a record is old news. */
export const SEND_PUSH: JobKind<{ riderId: string; pushId: string }> = {
  name: 'send_push',
  lane: 'messages',
  maxAttempts: 11,
};

/** Records one push for each ride and phone, in the transaction that saves the records. */
export async function queuePushes(
  { ctx, tx, riderId, profile }: RiderScope,
  news: RideNews[],
): Promise<void> {
  if (news.length === 0 || !ctx.push || !profile.notificationsOn) return;
  const phones = await tx
    .select({ deviceId: devices.id })
    .from(devices)
    .where(and(eq(devices.userId, riderId), isNotNull(devices.pushToken)));

  for (const { rideId, records } of news) {
    for (const { deviceId } of phones) {
      const [push] = await tx
        .insert(pushes)
        .values({ ...announcementOf(records, profile.units), userId: riderId, rideId, deviceId })
        .returning();
      await enqueue(tx, SEND_PUSH, { riderId, pushId: push.id });
    }
  }
}

/** Sends at most once: the push is claimed first, and given back only when it certainly didn't go out. */
export async function sendPush({ db, push, log }: ServerContext, pushId: string): Promise<void> {
  const [claimed] = await db
    .update(pushes)
    .set({ isClaimed: true })
    .from(devices)
    .innerJoin(profiles, eq(profiles.userId, devices.userId))
    .where(
      and(
        eq(pushes.id, pushId),
        not(pushes.isClaimed),
        eq(devices.id, pushes.deviceId),
        profiles.notificationsOn,
      ),
    )
    .returning({
      token: devices.pushToken,
      platform: devices.pushPlatform,
      title: pushes.title,
      body: pushes.body,
      rideId: pushes.rideId,
    });
  if (!claimed?.token || !claimed.platform) return;

  const { token, platform, title, body, rideId } = claimed;
  try {
    await push?.send({ token, platform, title, body, data: { rideId } });
  } catch (err) {
    if (!(err instanceof PushNotSent)) return log.warn({ err }, 'A push may not have arrived');
    await db.update(pushes).set({ isClaimed: false }).where(eq(pushes.id, pushId));
    throw err;
  }
}
