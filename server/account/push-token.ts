import { eq, sql } from 'drizzle-orm';

import type { PushPlatform } from '@/contract/account';

import type { Database } from '../db/database';
import { devices } from '../db/schema/auth';

/** A token belongs to one rider at a time: whoever signed in on that phone last. */
export function savePushToken(
  db: Database,
  deviceId: string,
  pushToken: string,
  pushPlatform: PushPlatform,
): Promise<void> {
  return db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${pushToken}))`);
    await tx
      .update(devices)
      .set({ pushToken: null, pushPlatform: null })
      .where(eq(devices.pushToken, pushToken));
    await tx.update(devices).set({ pushToken, pushPlatform }).where(eq(devices.id, deviceId));
  });
}
