import { sql } from 'drizzle-orm';

import type { todayRoutes } from '@/contract/today';

import { oncePerDatabase } from '../db/database';
import { ONE_ROW } from '../db/subquery';
import { eventPart, finishEventPart } from '../events/today-part';
import type { Handlers } from '../http/handler';
import { finishPlanPart, planPart } from '../plans/today-part';
import { missingFromPart, reconnectPart } from '../sources/today-part';
import { finishTrainingPart, trainingPart } from './training-part';

/** The app's most frequent call, so all of it is one prepared statement. */
export const todayStatement = oncePerDatabase((db) => {
  const [riderId, today] = [sql.placeholder('riderId'), sql.placeholder('today')];
  return db
    .select({
      ...planPart(riderId, today),
      ...trainingPart(riderId, today),
      ...eventPart(riderId, today),
      reconnect: reconnectPart(riderId),
      missingFrom: missingFromPart(riderId),
    })
    .from(ONE_ROW)
    .prepare('today');
});

export const todayHandlers: Handlers<typeof todayRoutes> = {
  async getToday({ ctx, rider: { id, today, subscription } }) {
    const [parts] = await todayStatement(ctx.pollDb).execute({ riderId: id, today });
    const planned = finishPlanPart(parts, today);
    return {
      date: today,
      ...planned,
      ...finishEventPart(parts, planned.plan, today),
      ...finishTrainingPart(parts, today),
      reconnect: parts.reconnect,
      missingFrom: parts.missingFrom,
      subscription,
    };
  },
};
