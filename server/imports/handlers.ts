import type { importRoutes } from '@/contract/imports';

import type { Handlers } from '../http/handler';
import { readImport } from './results';
import { receiveUpload } from './upload';

export const importHandlers: Handlers<typeof importRoutes> = {
  importRides: async ({ ctx, rider, request }) => ({ id: await receiveUpload(ctx, rider.id, request) }),
  getRideImport: ({ ctx, rider, params }) => readImport(ctx.db, rider.id, params.id),
};
