import { millisecondsInDay } from 'date-fns/constants';

import type { Subscription, SubscriptionState } from '@/contract/subscription';

/** Full access goes on for this long after a renewal fails to arrive. A trial has no grace. */
const GRACE_DAYS = 7;

export interface PaidTerms {
  trialEndsAt: Date;
  renewsAt: Date | null;
}

/** Whole 24-hour days, so that the server's own time zone plays no part. */
export function daysAfter(instant: Date, days: number): Date {
  return new Date(instant.getTime() + days * millisecondsInDay);
}

export function subscriptionAt(now: Date, { trialEndsAt, renewsAt }: PaidTerms): Subscription {
  const periods: [SubscriptionState, Date | null][] = [
    ['active', renewsAt],
    ['trial', trialEndsAt],
    ['grace', renewsAt && daysAfter(renewsAt, GRACE_DAYS)],
  ];
  const [state, endsAt] = periods.find(([, end]) => end && now < end) ?? ['expired', null];
  return {
    state,
    trialEndsAt: trialEndsAt.toISOString(),
    renewsAt: renewsAt?.toISOString() ?? null,
    daysLeft: endsAt ? Math.ceil((endsAt.getTime() - now.getTime()) / millisecondsInDay) : 0,
  };
}
