import { eq, sql } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';

import { type DatedThreshold, thresholdsOn } from '@/domain/load/thresholds';
import { rideStress } from '@/domain/load/tss';

import { rides } from '../db/schema/rides';
import type { RiderScope } from '../riders/rider-scope';
import { unsettle } from '../training/unsettled-days';

/** Gives a new TSS to each ride for which `entries` now say something else, and leaves the others alone. */
export async function restressRides(scope: RiderScope, entries: readonly DatedThreshold[]): Promise<void> {
  const { id, localDate, durationSec, np, avgHr, powerSec, isPowerStream, working } = rides;
  const all = await scope.tx
    .select({
      id,
      localDate,
      durationSec,
      np,
      avgHr,
      powerSec,
      isPowerStream,
      working,
      tssBasis: rides.tssBasis,
    })
    .from(rides)
    .where(eq(rides.userId, scope.riderId));
  const changed = all.flatMap((ride) => {
    const revised = { ...ride, ...rideStress(ride, thresholdsOn(entries, ride.localDate)) };
    return revised.tssBasis === ride.tssBasis && isEqual(revised.working, ride.working) ? [] : [revised];
  });

  await scope.tx
    .update(rides)
    .set({ tss: sql`revised.tss`, tssBasis: sql`revised."tssBasis"`, working: sql`revised.working` })
    .from(
      sql`jsonb_to_recordset(${JSON.stringify(changed)}) as revised(id uuid, tss float8, "tssBasis" text, working jsonb)`,
    )
    .where(eq(id, sql`revised.id`));
  await unsettle(
    scope,
    changed.map((ride) => ride.localDate),
  );
}
