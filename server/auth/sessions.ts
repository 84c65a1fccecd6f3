import { eq, lt, sql } from 'drizzle-orm';

import type { Queryable } from '../db/database';
import { devices, sessions } from '../db/schema/auth';
import { signedOut } from '../http/api-error';
import { hashSecret, newSecret } from './secrets';

/** A token lives only as long as the app stays in memory, so this outlasts any normal use. */
const SESSION_DAYS = 90;
export const DEVICE_IDLE_DAYS = 365;

export interface IssuedSession {
  token: string;
  riderId: string;
  deviceCredential: string;
}

async function issueSession(
  db: Queryable,
  device: typeof devices.$inferSelect,
  deviceCredential: string,
): Promise<IssuedSession> {
  const token = newSecret();
  await db
    .insert(sessions)
    .values({ tokenHash: hashSecret(token), userId: device.userId, deviceId: device.id });
  return { token, riderId: device.userId, deviceCredential };
}

export async function signInDevice(db: Queryable, riderId: string): Promise<IssuedSession> {
  const credential = newSecret();
  const [device] = await db
    .insert(devices)
    .values({ userId: riderId, credentialHash: hashSecret(credential) })
    .returning();
  return issueSession(db, device, credential);
}

export function renewSession(db: Queryable, credential: string): Promise<IssuedSession> {
  return db.transaction(async (tx) => {
    const [device] = await tx
      .update(devices)
      .set({ lastUsedAt: sql`now()` })
      .where(eq(devices.credentialHash, hashSecret(credential)))
      .returning();
    if (!device) throw signedOut();
    return issueSession(tx, device, credential);
  });
}

/** Its sessions and its push token go with it. */
export async function signOutDevice(db: Queryable, deviceId: string): Promise<void> {
  await db.delete(devices).where(eq(devices.id, deviceId));
}

export async function signOutEverywhere(db: Queryable, riderId: string): Promise<void> {
  await db.delete(devices).where(eq(devices.userId, riderId));
}

export async function removeStaleSessions(db: Queryable): Promise<void> {
  await db
    .delete(sessions)
    .where(lt(sessions.createdAt, sql`now() - make_interval(days => ${SESSION_DAYS})`));
  await db
    .delete(devices)
    .where(lt(devices.lastUsedAt, sql`now() - make_interval(days => ${DEVICE_IDLE_DAYS})`));
}
