import type { planRoutes } from '@/contract/plans';
import { answerOffer } from '@/domain/adaptation/offers';
import type { PlanState } from '@/domain/adaptation/plan-state';
import { addTimeOff, changeAvailability, endTimeOff } from '@/domain/adaptation/schedule';

import type { ServerContext } from '../context';
import { found } from '../http/api-error';
import type { Handlers } from '../http/handler';
import { withRider } from '../riders/rider-scope';
import { readChanges, undo } from './changes';
import { editPlan } from './edit-plan';
import { readPlan } from './read-plan';
import { requestPlan } from './request-plan';

function changePlan(
  { ctx, rider }: { ctx: ServerContext; rider: { id: string } },
  change: (state: PlanState) => PlanState,
): Promise<void> {
  return withRider(ctx, rider.id, async (scope) => {
    await editPlan(scope, (state) => ({ state: change(state) }));
  });
}

export const planHandlers: Handlers<typeof planRoutes> = {
  getPlan: ({ ctx, rider }) => readPlan(ctx.db, rider.id, rider.today),
  changeCoaching: ({ ctx, rider, body }) => withRider(ctx, rider.id, (scope) => requestPlan(scope, body)),

  changeAvailability: (call) =>
    changePlan(call, (state) => changeAvailability(state, call.body.availability)),

  addTimeOff: ({ ctx, rider, body }) =>
    withRider(
      ctx,
      rider.id,
      async (scope) => (await editPlan(scope, (state) => addTimeOff(state, body))).entry,
    ),

  endTimeOff: (call) =>
    changePlan(call, (state) => {
      const entry = state.timeOff.find(({ id }) => id === call.params.id);
      return endTimeOff(state, found(entry, 'time off'));
    }),

  answerOffer: ({ ctx, rider, params: { kind }, body: { accept } }) =>
    withRider(ctx, rider.id, async (scope) => {
      await editPlan(scope, (state) => ({ state: answerOffer(state, kind, accept) }));
      if (kind === 'rebuild' && accept) await requestPlan(scope, {});
    }),

  getPlanChanges: ({ ctx, rider, query }) => readChanges(ctx.db, rider.id, rider.today, query.cursor),
  undoPlanChange: ({ ctx, rider, params }) => withRider(ctx, rider.id, (scope) => undo(scope, params.id)),
};
