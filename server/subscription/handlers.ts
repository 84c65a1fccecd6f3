import type { subscriptionRoutes } from '@/contract/subscription';

import type { Handlers } from '../http/handler';
import { countPurchase } from './purchases';

export const subscriptionHandlers: Handlers<typeof subscriptionRoutes> = {
  async getSubscription({ rider }) {
    return { ...rider.subscription, outlook: null };
  },

  submitReceipt: ({ ctx, rider, body }) => countPurchase(ctx, rider.id, body.receipt),
};
