import type { planRoutes } from '@/contract/plans';
import { answerOffer } from '@/domain/adaptation/offers';
import { addTimeOff, changeAvailability, endTimeOff } from '@/domain/adaptation/schedule';

import { found } from '../http/api-error';
import type { Handlers } from '../http/handler';
import { withRider } from '../riders/rider-scope';
import { readChanges, undo } from './changes';
import { editPlan } from './edit-plan';
import { readPlan } from './read-plan';
import { requestPlan } from './request-plan';

export const planHandlers: Handlers<typeof planRoutes> = {
  getPlan: ({ ctx, rider }) => readPlan(ctx.db, rider.id, rider.today),
  changeCoaching: ({ ctx, rider, body }) => withRider(ctx, rider.id, (scope) => requestPlan(scope, body)),

  changeAvailability: ({ ctx, rider, body }) =>
    withRider(ctx, rider.id, async (scope) => {
      await editPlan(scope, (state) => ({ state: changeAvailability(state, body.availability) }));
    }),

  addTimeOff: ({ ctx, rider, body }) =>
    withRider(
      ctx,
      rider.id,
      async (scope) => (await editPlan(scope, (state) => addTimeOff(state, body))).entry,
    ),

  endTimeOff: ({ ctx, rider, params }) =>
    withRider(ctx, rider.id, async (scope) => {
      await editPlan(scope, (state) => {
        const entry = state.timeOff.find(({ id }) => id === params.id);
        return { state: endTimeOff(state, found(entry, 'time off')) };
      });
    }),

  answerOffer: ({ ctx, rider, params: { kind }, body: { accept } }) =>
    withRider(ctx, rider.id, async (scope) => {
      await editPlan(scope, (state) => ({ state: answerOffer(state, kind, accept) }));
      if (kind === 'rebuild' && accept) await requestPlan(scope, {});
    }),

  getPlanChanges: ({ ctx, rider, query }) => readChanges(ctx.db, rider.id, rider.today, query.cursor),
  undoPlanChange: ({ ctx, rider, params }) => withRider(ctx, rider.id, (scope) => undo(scope, params.id)),
};
