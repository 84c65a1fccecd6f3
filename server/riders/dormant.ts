import { subDays } from 'date-fns/subDays';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { subscriptions } from '../db/schema/riders';

const DORMANT_AFTER_DAYS = 30;

/** The rider's access ended long ago, so work that can be made up for on their return is left until then. */
export function isDormant(riderId: SQLWrapper | string, now: Date): SQL<boolean> {
  const { userId, trialEndsAt, renewsAt } = subscriptions;
  const hasLongEnded = sql`greatest(${trialEndsAt}, ${renewsAt}) < ${subDays(now, DORMANT_AFTER_DAYS)}`;
  return sql`exists (${sql`select from ${subscriptions} where ${userId} = ${riderId} and ${hasLongEnded}`})`;
}
