import { randomUUID } from 'node:crypto';

import { and, eq, inArray } from 'drizzle-orm';
import { compact, partition, uniq } from 'es-toolkit';

import { groupCopies } from '@/domain/ride/duplicates';

import { importedFiles } from '../db/schema/imports';
import { type CopyRow, rideCopies, type RideRow, rides } from '../db/schema/rides';
import type { RiderScope } from '../riders/rider-scope';
import { readEntries } from '../thresholds/entries';
import { markDaysChanged } from './changed-days';
import { readCopies } from './copies';
import { countedRide } from './counted-ride';

/** The earliest ride lives on, with whatever the rider chose for, or was told about, any of them. */
function joined(parts: RideRow[]): RideRow {
  const firstGiven = <Key extends keyof RideRow>(key: Key): RideRow[Key] =>
    (parts.find((part) => part[key]) ?? parts[0])[key];
  return {
    ...parts[0],
    ownName: firstGiven('ownName'),
    note: uniq(compact(parts.map(({ note }) => note))).join('\n\n') || null,
    feel: firstGiven('feel'),
    linkedWorkoutId: firstGiven('linkedWorkoutId'),
    isPowerExcluded: firstGiven('isPowerExcluded'),
    isHrExcluded: firstGiven('isHrExcluded'),
    isFtpDeclined: firstGiven('isFtpDeclined'),
    isAnnounced: firstGiven('isAnnounced'),
  };
}

/** What was logged by hand overlaps nothing, and stays with the first. */
function ridesAmong(copies: CopyRow[]): CopyRow[][] {
  const [logged, recorded] = partition(copies, ({ provider }) => provider === 'manual');
  const [first = [], ...rest] = groupCopies(recorded);
  return [[...first, ...logged], ...rest];
}

/**
 * Works a ride out again from its copies, and returns its id. Several ids are rides that a new copy has shown to
 * be one. A ride comes apart again when the copy that joined its halves is gone.
 */
export async function recount(scope: RiderScope, rideIds: string[]): Promise<string> {
  const { tx, riderId } = scope;
  const parts = await tx.select().from(rides).where(inArray(rides.id, rideIds)).orderBy(rides.startAt);
  const thresholds = await readEntries(tx, riderId);
  const kept = joined(parts);
  const dates = parts.map(({ localDate }) => localDate);

  for (const [index, copies] of ridesAmong(await readCopies(tx, rideIds)).entries()) {
    const ride = {
      ...kept,
      ...countedRide(copies, thresholds, kept),
      id: index === 0 ? kept.id : randomUUID(),
    };
    const copyIds = copies.map(({ id }) => id);
    await tx.insert(rides).values(ride).onConflictDoUpdate({ target: rides.id, set: ride });
    await tx.update(rideCopies).set({ rideId: ride.id }).where(inArray(rideCopies.id, copyIds));
    dates.push(ride.localDate);
  }
  const absorbed = rideIds.filter((id) => id !== kept.id);
  if (absorbed.length > 0) {
    const namesOne = and(eq(importedFiles.userId, riderId), inArray(importedFiles.rideId, absorbed));
    await tx.update(importedFiles).set({ rideId: kept.id }).where(namesOne);
    await tx.delete(rides).where(inArray(rides.id, absorbed));
  }
  await markDaysChanged(scope, dates);
  return kept.id;
}
