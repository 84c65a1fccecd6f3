import { desc, eq, inArray, lt, type SQL, sql } from 'drizzle-orm';

import type { Queryable } from '../db/database';
import { devices, endedSecrets, sessions } from '../db/schema/auth';
import { ApiError, signedOut } from '../http/api-error';
import { hashSecret, newSecret } from './secrets';

/** A token lives only as long as the app stays in memory, so this outlasts any normal use. */
const SESSION_DAYS = 90;
export const DEVICE_IDLE_DAYS = 365;
/** Each launch of the app, and each browser tab, gets its own. */
const SESSIONS_PER_DEVICE = 100;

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

/** The refusal for a token or device credential that opens nothing. */
export async function whySignedOut(db: Queryable, secret: string): Promise<ApiError> {
  return (await db.$count(endedSecrets, eq(endedSecrets.hash, hashSecret(secret))))
    ? new ApiError('signed_out', 'Your password was changed on another device. Sign in with the new one.')
    : signedOut();
}

export function renewSession(db: Queryable, credential: string): Promise<IssuedSession> {
  return db.transaction(async (tx) => {
    const [device] = await tx
      .update(devices)
      .set({ lastUsedAt: sql`now()` })
      .where(eq(devices.credentialHash, hashSecret(credential)))
      .returning();
    if (!device) throw await whySignedOut(tx, credential);

    const oldest = tx
      .select({ tokenHash: sessions.tokenHash })
      .from(sessions)
      .where(eq(sessions.deviceId, device.id))
      .orderBy(desc(sessions.createdAt))
      .offset(SESSIONS_PER_DEVICE - 1);
    await tx.delete(sessions).where(inArray(sessions.tokenHash, oldest));
    return issueSession(tx, device, credential);
  });
}

/** Its sessions and its push token go with it. */
export async function signOutDevice(db: Queryable, deviceId: string): Promise<void> {
  await db.delete(devices).where(eq(devices.id, deviceId));
}

/** For a changed password. */
export async function signOutEverywhere(db: Queryable, riderId: string): Promise<void> {
  await db.insert(endedSecrets).select(sql`
    select ${devices.credentialHash}, ${devices.userId}, now() from ${devices} where ${devices.userId} = ${riderId}
    union all
    select ${sessions.tokenHash}, ${sessions.userId}, now() from ${sessions} where ${sessions.userId} = ${riderId}`);
  await db.delete(devices).where(eq(devices.userId, riderId));
}

export async function removeStaleSessions(db: Queryable): Promise<void> {
  const daysAgo = (days: number): SQL => sql`now() - make_interval(days => ${days})`;
  await db.delete(sessions).where(lt(sessions.createdAt, daysAgo(SESSION_DAYS)));
  await db.delete(endedSecrets).where(lt(endedSecrets.endedAt, daysAgo(SESSION_DAYS)));
  await db.delete(devices).where(lt(devices.lastUsedAt, daysAgo(DEVICE_IDLE_DAYS)));
}
