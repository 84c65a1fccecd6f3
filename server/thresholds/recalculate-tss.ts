import { eq, sql } from 'drizzle-orm';
import { isEqual, pick } from 'es-toolkit';

import { type DatedThreshold, thresholdsOn } from '@/domain/load/thresholds';
import { rideStress } from '@/domain/load/tss';

import { rides } from '../db/schema/rides';
import { rebuildLoads } from '../fitness/loads';
import type { RiderScope } from '../riders/rider-scope';
import { rescore } from '../scores/rescoring';

/** Gives a new TSS and load to each ride for which `entries` now say something else. A score, once given, stands. */
export async function recalculateTss(scope: RiderScope, entries: readonly DatedThreshold[]): Promise<void> {
  const { id, localDate, plannedWorkoutId, tssBasis, working } = rides;
  const measures = pick(rides, ['durationSec', 'np', 'avgHr', 'powerSec', 'hrSec', 'isPowerStream', 'feel']);
  const all = await scope.tx
    .select({ id, localDate, plannedWorkoutId, tssBasis, working, ...measures })
    .from(rides)
    .where(eq(rides.userId, scope.riderId))
    .orderBy(localDate);
  const changed = all.flatMap((ride) => {
    const revised = { ...ride, ...rideStress(ride, thresholdsOn(entries, ride.localDate)) };
    return revised.tssBasis === ride.tssBasis && isEqual(revised.working, ride.working) ? [] : [revised];
  });
  if (changed.length === 0) return;

  await scope.tx
    .update(rides)
    .set({ tss: sql`revised.tss`, tssBasis: sql`revised."tssBasis"`, working: sql`revised.working` })
    .from(
      sql`jsonb_to_recordset(${JSON.stringify(changed)}) as revised(id uuid, tss float8, "tssBasis" text, working jsonb)`,
    )
    .where(eq(id, sql`revised.id`));
  const [from, to] = [changed[0].localDate, changed[changed.length - 1].localDate];
  await rebuildLoads(scope, from);
  scope.causes.push({ kind: 'rides', from, to });

  const matched = changed.filter((ride) => ride.plannedWorkoutId);
  if (matched.length > 0) await rescore(scope, matched[0].localDate, matched[matched.length - 1].localDate);
}
