import { and, eq, ne, sql } from 'drizzle-orm';

import type { Subscription } from '@/contract/subscription';

import type { ServerContext } from '../context';
import { subscriptions } from '../db/schema/riders';
import { users } from '../db/schema/users';
import { ApiError, found } from '../http/api-error';
import { daysAfter, subscriptionAt } from './subscription-state';

export async function countPurchase(
  ctx: ServerContext,
  riderId: string,
  receipt: string,
): Promise<Subscription> {
  if (!ctx.receipts) throw new ApiError('purchase_refused', 'Purchases are unavailable on this server.');
  const purchase = await ctx.receipts.check(receipt);
  if (!purchase)
    throw new ApiError('purchase_refused', "The purchase couldn't be confirmed. Nothing has changed.");

  const isClaimed = await ctx.db.$count(
    subscriptions,
    and(eq(subscriptions.purchaseId, purchase.id), ne(subscriptions.userId, riderId)),
  );
  if (isClaimed)
    throw new ApiError('purchase_refused', 'That purchase belongs to another Pacewright account.');

  const [terms] = await ctx.db
    .update(subscriptions)
    // An older receipt, sent late, must not shorten what a newer one paid for.
    .set({
      purchaseId: purchase.id,
      renewsAt: sql`greatest(${subscriptions.renewsAt}, ${purchase.paidUntil})`,
    })
    .where(eq(subscriptions.userId, riderId))
    .returning();
  return subscriptionAt(ctx.clock.now(), found(terms, 'account'));
}

/** Adds days to whatever access the rider has left. Returns its new end, or null if no such rider has onboarded. */
export async function extendAccess(ctx: ServerContext, email: string, days: number): Promise<Date | null> {
  const [rider] = await ctx.db
    .select({ terms: subscriptions })
    .from(subscriptions)
    .innerJoin(users, eq(users.id, subscriptions.userId))
    .where(eq(users.email, email));
  if (!rider) return null;

  const { userId, trialEndsAt, renewsAt } = rider.terms;
  const from = new Date(Math.max(ctx.clock.now().getTime(), trialEndsAt.getTime(), renewsAt?.getTime() ?? 0));
  const until = daysAfter(from, days);
  await ctx.db.update(subscriptions).set({ renewsAt: until }).where(eq(subscriptions.userId, userId));
  return until;
}
