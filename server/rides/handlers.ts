import type { rideRoutes } from '@/contract/rides';

import type { RideRow } from '../db/schema/rides';
import type { Call, Handlers } from '../http/handler';
import { refuseWhenFull } from '../imports/quota';
import { changeRider, type RiderScope } from '../riders/rider-scope';
import { linkRide } from '../scores/link-ride';
import { chooseFor, editRide, rateRide } from './edits';
import { logRide, receiveRecording, saveRecordedRide } from './own-rides';
import { deleteRide } from './removal';
import { readRide, readRideRow } from './ride-detail';
import { readRidePage } from './ride-list';

function changeRide(
  { ctx, rider, params }: Call<typeof rideRoutes.getRide>,
  change: (scope: RiderScope, ride: RideRow) => Promise<void>,
): Promise<void> {
  return changeRider(ctx, rider.id, async (scope) => {
    await change(scope, await readRideRow(scope.tx, rider.id, params.id));
  });
}

export const rideHandlers: Handlers<typeof rideRoutes> = {
  getRides: ({ ctx, rider, query }) => readRidePage(ctx.db, rider.id, query.cursor),
  getRide: async ({ ctx, rider, params }) =>
    readRide(ctx.db, await readRideRow(ctx.db, rider.id, params.id), rider.today),
  deleteRide: (call) => changeRide(call, deleteRide),
  async logRide({ ctx, rider, body }) {
    await refuseWhenFull(ctx.db, rider.id);
    return changeRider(ctx, rider.id, (scope) => logRide(scope, body));
  },
  async saveRide({ ctx, rider, query, request }) {
    await refuseWhenFull(ctx.db, rider.id);
    const arrivals = await receiveRecording(request, query.name);
    return changeRider(ctx, rider.id, (scope) => saveRecordedRide(scope, arrivals, query));
  },
  editRide: (call) => changeRide(call, (scope, ride) => editRide(scope, ride, call.body)),
  rateRide: (call) => changeRide(call, (scope, ride) => rateRide(scope, ride, call.body)),
  excludeRidePower: (call) =>
    changeRide(call, (scope, { id }) => chooseFor(scope, id, { isPowerExcluded: call.body.isExcluded })),
  excludeRideHr: (call) =>
    changeRide(call, (scope, { id }) => chooseFor(scope, id, { isHrExcluded: call.body.isExcluded })),
  linkRide: (call) => changeRide(call, (scope, ride) => linkRide(scope, ride, call.body)),
};
