import type { subscriptionRoutes } from '@/contract/subscription';

import { readOutlook } from '../fitness/fitness-report';
import type { Handlers } from '../http/handler';
import { countPurchase } from './purchases';

export const subscriptionHandlers: Handlers<typeof subscriptionRoutes> = {
  async getSubscription({ ctx, rider }) {
    return { ...rider.subscription, outlook: await readOutlook(ctx.db, rider.id, rider.today) };
  },

  submitReceipt: ({ ctx, rider, body }) => countPurchase(ctx, rider.id, body.receipt),
};
