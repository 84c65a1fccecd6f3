import type { planRoutes } from '@/contract/plans';
import { requireDayAhead } from '@/domain/planner/actions';

import { found } from '../http/api-error';
import type { Handlers } from '../http/handler';
import { changeRider, withRider } from '../riders/rider-scope';
import { answerLegs, answerOffer } from './answers';
import { readChanges, undo } from './changes';
import { readCalendar, readPlan, readSeason } from './read-plan';
import { dropPlanRequest, requestPlan } from './request-plan';
import { addTimeOff, changeAvailability, endTimeOff, timeOffCovering } from './schedule';
import { stateFact } from './state-fact';

export const planHandlers: Handlers<typeof planRoutes> = {
  getPlan: ({ ctx, rider }) => readPlan(ctx.db, rider.id, rider.today),
  getSeason: ({ ctx, rider }) => readSeason(ctx.db, rider.id, rider.today),
  getCalendar: ({ ctx, rider, query }) => readCalendar(ctx.db, rider.id, query),

  changeCoaching: ({ ctx, rider, body }) => withRider(ctx, rider.id, (scope) => requestPlan(scope, body)),
  dropPlanRequest: ({ ctx, rider }) => changeRider(ctx, rider.id, dropPlanRequest),

  changeAvailability: ({ ctx, rider, body }) =>
    changeRider(ctx, rider.id, (scope) => changeAvailability(scope, body.availability)),
  setDay: (call) =>
    stateFact(call, async (_scope, moment) => {
      const { date } = call.params;
      const { minutes, isGroupRide = false } = call.body;
      requireDayAhead(date, moment);
      return { cause: { kind: 'day', date, minutes, isGroupRide: isGroupRide && minutes > 0 }, date };
    }),
  async addTimeOff({ ctx, rider, body }) {
    await changeRider(ctx, rider.id, (scope) => addTimeOff(scope, body));
    return found(await timeOffCovering(ctx.db, rider.id, body), 'time off');
  },
  endTimeOff: ({ ctx, rider, params }) => changeRider(ctx, rider.id, (scope) => endTimeOff(scope, params.id)),

  answerLegs: ({ ctx, rider, params, body }) =>
    changeRider(ctx, rider.id, (scope) => answerLegs(scope, params.date, body.legs)),
  answerOffer: ({ ctx, rider, params, body }) =>
    changeRider(ctx, rider.id, (scope) => answerOffer(scope, params.kind, body)),

  getPlanChanges: ({ ctx, rider, query }) => readChanges(ctx.db, rider.id, rider.today, query.cursor),
  undoPlanChange: ({ ctx, rider, params }) => changeRider(ctx, rider.id, (scope) => undo(scope, params.id)),
};
