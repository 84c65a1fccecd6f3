import { z } from 'zod';

import { dateField, instantField, riderText } from './fields';
import type { Routes } from './route';

export const SUBSCRIPTION_STATES = ['trial', 'active', 'grace', 'expired'] as const;
export type SubscriptionState = (typeof SUBSCRIPTION_STATES)[number];

export const subscriptionSchema = z.object({
  state: z.enum(SUBSCRIPTION_STATES),
  trialEndsAt: instantField,
  renewsAt: instantField.nullable(),
  isGranted: z
    .boolean()
    .default(false)
    .describe('The operator set `renewsAt`, and nothing was bought. Such access has no grace.'),
  daysLeft: z.int().describe('Days until this state ends, rounded up; 0 once expired.'),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

const ctlPoints = z.array(z.object({ date: dateField, ctl: z.number() }));

const subscriptionOfferSchema = subscriptionSchema.extend({
  outlook: z
    .object({ days: ctlPoints, forecast: ctlPoints })
    .nullable()
    .describe('Recent and forecast fitness for the Paywall, because analytics are locked by then.'),
});
export type SubscriptionOffer = z.infer<typeof subscriptionOfferSchema>;

export const subscriptionRoutes = {
  getSubscription: {
    method: 'GET',
    path: '/subscription',
    summary: 'The trial or subscription',
    access: 'rider',
    reply: subscriptionOfferSchema,
  },
  submitReceipt: {
    method: 'POST',
    path: '/subscription/receipts',
    summary: 'Have a purchase checked and counted',
    access: 'rider',
    body: z.object({ receipt: riderText('The receipt', 100_000).min(1) }),
    reply: subscriptionSchema,
  },
} as const satisfies Routes;
