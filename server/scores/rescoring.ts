import { isNull } from 'drizzle-orm';

import { datesThrough, type LocalDate } from '@/domain/calendar';

import { rides } from '../db/schema/rides';
import { enqueue, type JobKind, PRIORITY } from '../jobs/job';
import type { RiderScope } from '../riders/rider-scope';
import { scoreRides } from './scoring';

export const RESCORE: JobKind<{ riderId: string; from: LocalDate; to: LocalDate }> = {
  name: 'rescore',
  priority: PRIORITY.bulk,
};
/** Twice as far back as adaptation looks, and quick enough for a request. */
const DAYS_AT_ONCE = 28;

/** Scores the rides that lacked a threshold until now: a span's last weeks at once, and the rest in a job. */
export async function rescore(scope: RiderScope, from: LocalDate, to: LocalDate): Promise<void> {
  const dates = datesThrough(from, to);
  await scoreRides(scope, dates.slice(-DAYS_AT_ONCE), isNull(rides.score));
  const rest = dates.at(-DAYS_AT_ONCE - 1);
  if (rest) await enqueue(scope.tx, RESCORE, { riderId: scope.riderId, from, to: rest });
}
