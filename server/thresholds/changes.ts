import { and, eq } from 'drizzle-orm';
import type { z } from 'zod';

import { thresholdsProblem } from '@/contract/account';
import type { newThresholdSchema, ThresholdEntry } from '@/contract/fitness';
import type { LocalDate } from '@/domain/calendar';
import { thresholdsOn } from '@/domain/load/thresholds';

import { thresholdEntries } from '../db/schema/training';
import { ApiError, found } from '../http/api-error';
import { type RiderScope, updateProfile } from '../riders/rider-scope';
import { readEntries } from './entries';
import { recalculateTss } from './recalculate-tss';

type NewEntry = z.output<typeof newThresholdSchema>;

export async function addEntry(
  scope: RiderScope,
  { kind, value, effectiveDate = scope.today }: NewEntry,
  source: ThresholdEntry['source'],
): Promise<void> {
  const { tx, riderId } = scope;
  refuseFuture(scope, effectiveDate);
  const entries = await readEntries(tx, riderId);
  const thatDay = entries.findLast((entry) => entry.kind === kind && entry.effectiveDate === effectiveDate);
  // A request that is sent twice adds one entry.
  if (thatDay?.value === value) return;

  await tx.insert(thresholdEntries).values({ userId: riderId, kind, value, source, effectiveDate });
  await followEntries(scope);
}

export async function correctEntry(
  scope: RiderScope,
  id: string,
  { kind, value, effectiveDate }: NewEntry,
): Promise<void> {
  const entry = await readEntry(scope, id);
  if (kind !== entry.kind)
    throw new ApiError('invalid_input', "An entry can't change between FTP and heart rate.");
  if (effectiveDate) refuseFuture(scope, effectiveDate);

  const source = value === entry.value ? entry.source : 'manual';
  await scope.tx
    .update(thresholdEntries)
    .set({ value, effectiveDate, source })
    .where(eq(thresholdEntries.id, entry.id));
  await followEntries(scope);
}

export async function deleteEntry(scope: RiderScope, id: string): Promise<void> {
  const entry = await readEntry(scope, id);
  await scope.tx.delete(thresholdEntries).where(eq(thresholdEntries.id, entry.id));
  await followEntries(scope);
}

async function readEntry({ tx, riderId }: RiderScope, id: string): Promise<ThresholdEntry> {
  const [entry] = await tx
    .select()
    .from(thresholdEntries)
    .where(and(eq(thresholdEntries.id, id), eq(thresholdEntries.userId, riderId)));
  return found(entry, 'entry');
}

function refuseFuture({ today }: RiderScope, date: LocalDate): void {
  if (date > today) throw new ApiError('invalid_input', "The date can't be in the future.");
}

/** Carries changed entries through to the profile and the rides. A refusal here undoes the change. */
async function followEntries(scope: RiderScope): Promise<void> {
  const entries = await readEntries(scope.tx, scope.riderId);
  const latest = entries.at(-1);
  if (!latest)
    throw new ApiError(
      'invalid_input',
      'Your plan needs an FTP or a threshold heart rate. Correct this entry instead.',
    );
  const current = thresholdsOn(entries, latest.effectiveDate);
  const problem = thresholdsProblem({ ...scope.profile, ...current });
  if (problem) throw new ApiError('invalid_input', problem.message);

  await updateProfile(scope, { ...current, isByFeel: scope.profile.isByFeel && current.ftpW === null });
  await recalculateTss(scope, entries);
}
