import { eq } from 'drizzle-orm';
import { asyncNoop } from 'es-toolkit';

import { unsettledDays } from '../db/schema/training';
import { type Job, job } from '../jobs/job';
import { SEND_PUSH, sendPush } from '../push/ride-pushes';
import { changeRider, withRider } from '../riders/rider-scope';
import { RECOMPUTE } from '../rides/changed-days';
import { RESCORE, rescore } from '../scores/rescoring';

export const trainingJobs: Job[] = [
  job(RECOMPUTE, async (ctx, { riderId }) => {
    const leftovers = await ctx.db.$count(unsettledDays, eq(unsettledDays.userId, riderId));
    if (leftovers > 0) await changeRider(ctx, riderId, asyncNoop);
  }),
  job(RESCORE, (ctx, { riderId, from, to }) => withRider(ctx, riderId, (scope) => rescore(scope, from, to))),
  job(SEND_PUSH, (ctx, { pushId }) => sendPush(ctx, pushId)),
];
