import { max } from 'date-fns/max';
import { eq, sql } from 'drizzle-orm';

import type { Subscription } from '@/contract/subscription';

import type { ServerContext } from '../context';
import { subscriptions } from '../db/schema/riders';
import { users } from '../db/schema/users';
import { ApiError } from '../http/api-error';
import { changeRider, type RiderScope } from '../riders/rider-scope';
import { daysAfter, type PaidTerms, subscriptionAt } from './subscription-state';

async function readTerms({ tx, riderId }: RiderScope): Promise<PaidTerms> {
  const [terms] = await tx.select().from(subscriptions).where(eq(subscriptions.userId, riderId));
  return terms;
}

export async function countPurchase(
  ctx: ServerContext,
  riderId: string,
  receipt: string,
): Promise<Subscription> {
  if (!ctx.receipts) throw new ApiError('purchase_refused', 'Purchases are unavailable on this server.');
  const purchase = await ctx.receipts.check(receipt);
  if (!purchase)
    throw new ApiError('purchase_refused', "The purchase couldn't be confirmed. Nothing has changed.");

  return changeRider(ctx, riderId, async (scope) => {
    const { purchaseId } = await readTerms(scope);
    // A purchase that names no buyer can only renew the account that already holds it.
    const isTheirs = purchase.riderId
      ? purchase.riderId.toLowerCase() === riderId
      : purchase.id === purchaseId;
    if (!isTheirs)
      throw new ApiError('purchase_refused', 'That purchase belongs to another Pacewright account.');

    // The App Store keeps a lapsed subscription's id when someone else takes it up on the same phone.
    await scope.tx
      .update(subscriptions)
      .set({ purchaseId: null })
      .where(eq(subscriptions.purchaseId, purchase.id));
    const [terms] = await scope.tx
      .update(subscriptions)
      // An older receipt, sent late, must not shorten what a newer one paid for.
      .set({
        purchaseId: purchase.id,
        renewsAt: sql`greatest(${subscriptions.renewsAt}, ${purchase.paidUntil})`,
      })
      .where(eq(subscriptions.userId, riderId))
      .returning();
    return subscriptionAt(scope.now, terms);
  });
}

/** Adds days to whatever access the rider has left. Returns its new end, or null if no such rider has onboarded. */
export async function extendAccess(ctx: ServerContext, email: string, days: number): Promise<Date | null> {
  const [rider] = await ctx.db
    .select({ id: users.id })
    .from(subscriptions)
    .innerJoin(users, eq(users.id, subscriptions.userId))
    .where(eq(users.email, email));
  if (!rider) return null;

  return changeRider(ctx, rider.id, async (scope) => {
    const terms = await readTerms(scope);
    const renewsAt = daysAfter(max([scope.now, terms.trialEndsAt, terms.renewsAt ?? 0]), days);
    const purchaseId = subscriptionAt(scope.now, terms).state === 'expired' ? null : terms.purchaseId;
    await scope.tx
      .update(subscriptions)
      .set({ renewsAt, purchaseId })
      .where(eq(subscriptions.userId, rider.id));
    return renewsAt;
  });
}
