import { eq } from 'drizzle-orm';

import { unsettledDays } from '../db/schema/training';
import { type Job, job } from '../jobs/job';
import { SEND_PUSH, sendPush } from '../push/ride-pushes';
import { withRider } from '../riders/rider-scope';
import { RESCORE, rescore } from './rescoring';
import { settle } from './ride-path';
import { SETTLE_LEFTOVERS } from './unsettled-days';

export const trainingJobs: Job[] = [
  job(SETTLE_LEFTOVERS, async (ctx, { riderId }) => {
    const leftovers = await ctx.db.$count(unsettledDays, eq(unsettledDays.userId, riderId));
    if (leftovers > 0) await withRider(ctx, riderId, settle);
  }),
  job(RESCORE, (ctx, { riderId, from, to }) => withRider(ctx, riderId, (scope) => rescore(scope, from, to))),
  job(SEND_PUSH, (ctx, { pushId }) => sendPush(ctx, pushId)),
];
