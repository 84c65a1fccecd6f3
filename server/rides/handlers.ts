import type { rideRoutes } from '@/contract/rides';

import type { RideRow } from '../db/schema/rides';
import type { Call, Handlers } from '../http/handler';
import { changeRider, type RiderScope } from '../riders/rider-scope';
import { excludePower, linkRide } from './edits';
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
  excludeRidePower: (call) =>
    changeRide(call, (scope, ride) => excludePower(scope, ride, call.body.isExcluded)),
  linkRide: (call) => changeRide(call, (scope, ride) => linkRide(scope, ride, call.body.workoutId)),
};
