import { millisecondsInDay } from 'date-fns/constants';

import type { Subscription, SubscriptionState } from '@/contract/subscription';

/** Full access goes on for this long after a renewal fails to arrive. Only what was bought has grace. */
const GRACE_DAYS = 7;

export interface PaidTerms {
  trialEndsAt: Date;
  renewsAt: Date | null;
  purchaseId: string | null;
}

/** Whole 24-hour days, so that the server's own time zone plays no part. */
export function daysAfter(instant: Date, days: number): Date {
  return new Date(instant.getTime() + days * millisecondsInDay);
}

export function subscriptionAt(now: Date, { trialEndsAt, renewsAt, purchaseId }: PaidTerms): Subscription {
  const isGranted = renewsAt !== null && purchaseId === null;
  const periods: [SubscriptionState, Date | null][] = [
    ['active', renewsAt],
    ['trial', trialEndsAt],
    ['grace', renewsAt && !isGranted ? daysAfter(renewsAt, GRACE_DAYS) : null],
  ];
  const [state, endsAt] = periods.find(([, end]) => end && now < end) ?? ['expired', null];
  return {
    state,
    trialEndsAt: trialEndsAt.toISOString(),
    renewsAt: renewsAt?.toISOString() ?? null,
    isGranted,
    daysLeft: endsAt ? Math.ceil((endsAt.getTime() - now.getTime()) / millisecondsInDay) : 0,
  };
}
