import type { accountRoutes } from '@/contract/account';

import type { Handlers } from '../http/handler';
import { changeRider } from '../riders/rider-scope';
import { deleteAccount } from './deletion';
import { exportAccount } from './export';
import { onboard } from './onboarding';
import { changeProfile } from './profile-change';
import { savePushToken } from './push-token';
import { readAccount } from './read-account';

export const accountHandlers: Handlers<typeof accountRoutes> = {
  getAccount: ({ ctx, rider }) => readAccount(ctx, rider.id),

  async onboard({ ctx, rider, body }) {
    await onboard(ctx, rider.id, body);
    return readAccount(ctx, rider.id);
  },

  async changeProfile({ ctx, rider, body }) {
    await changeRider(ctx, rider.id, (scope) => changeProfile(scope, body));
    return readAccount(ctx, rider.id);
  },

  savePushToken: ({ ctx, rider, body }) => savePushToken(ctx.db, rider.deviceId, body.token, body.platform),
  exportAccount: ({ ctx, rider }) => exportAccount(ctx, rider.id),
  deleteAccount: ({ ctx, rider }) => deleteAccount(ctx, rider.id),
};
