import { and, eq, sql } from 'drizzle-orm';

import type { recordRoutes } from '@/contract/records';

import { celebrations } from '../db/schema/records';
import { found } from '../http/api-error';
import type { Handlers } from '../http/handler';
import { withRider } from '../riders/rider-scope';
import { readRecords } from './read-records';

export const recordHandlers: Handlers<typeof recordRoutes> = {
  getRecords: ({ ctx, rider }) => readRecords(ctx.db, rider.id, rider.today),

  async markCelebration({ ctx, rider, params, body }) {
    const { id, userId, state } = celebrations;
    const [marked] = await withRider(ctx, rider.id, ({ tx }) =>
      tx
        .update(celebrations)
        // A "seen" that arrives late must not bring a dismissed banner back.
        .set({ state: sql`case ${state} when 'dismissed' then ${state} else ${body.state} end` })
        .where(and(eq(id, params.id), eq(userId, rider.id)))
        .returning({ id }),
    );
    found(marked, 'celebration');
  },
};
