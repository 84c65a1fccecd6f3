import { type featureRoutes, OLDEST_API_VERSION } from '@/contract/features';

import type { Handlers } from '../http/handler';

export const featureHandlers: Handlers<typeof featureRoutes> = {
  getFeatures: async ({ ctx }) => ({
    hasSources: Object.values(ctx.sources).some(Boolean),
    hasPurchases: ctx.receipts !== null,
    hasPush: ctx.push !== null,
    hasMail: ctx.mailer !== null,
    contact: ctx.settings.OPERATOR_CONTACT ?? null,
    oldestApiVersion: OLDEST_API_VERSION,
  }),
};
