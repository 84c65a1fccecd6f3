import { eq, sql, sum } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { LEAST_TIME_SHARE } from '@/domain/score/score-ride';

import { workouts } from '../db/schema/plans';
import { rides } from '../db/schema/rides';
import { subquery } from '../db/subquery';

const [parts, matched] = [alias(rides, 'parts'), alias(workouts, 'matched')];

const timeShare = subquery
  .select({ share: sql`${sum(parts.durationSec)}::float / ${matched.plannedSec}` })
  .from(matched)
  .innerJoin(parts, eq(parts.plannedWorkoutId, matched.id))
  .where(eq(matched.id, rides.plannedWorkoutId))
  .groupBy(matched.plannedSec);

/** Of a matched ride: what its score found, or without one whether it lasted long enough. */
export const didTheWork = sql<boolean>`coalesce((${rides.score} ->> 'didTheWork')::boolean, ${timeShare} >= ${LEAST_TIME_SHARE})`;
