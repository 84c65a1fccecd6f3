// When the rider can train: their usual week, and time off.
import { randomUUID } from 'node:crypto';

import { and, eq, gte, lte } from 'drizzle-orm';
import { isEqual, pick, sortBy } from 'es-toolkit';

import type { TimeOffEntry } from '@/contract/plans';
import { daysBetween } from '@/domain/calendar';
import { inForce } from '@/domain/plan/changes';
import { timeOffOf } from '@/domain/planner/time-off';
import type { DayAvailability, TimeOff } from '@/domain/rider';

import type { Queryable } from '../db/database';
import { timeOff } from '../db/schema/plans';
import { ApiError, found } from '../http/api-error';
import { readAvailability, saveAvailability } from '../riders/availability';
import type { RiderScope } from '../riders/rider-scope';
import { loadPlan } from './load-plan';

const LONGEST_TIME_OFF_DAYS = 365;

export const timeOffFields = pick(timeOff, ['id', 'kind', 'from', 'to']);

export async function changeAvailability(scope: RiderScope, days: DayAvailability[]): Promise<void> {
  const [before, after] = [await readAvailability(scope.tx, scope.riderId), sortBy(days, ['weekday'])];
  if (isEqual(before, after)) return;
  await saveAvailability(scope, after);
  scope.causes.push({ kind: 'availability', before, after });
}

export async function timeOffCovering(
  db: Queryable,
  riderId: string,
  { kind, from, to }: TimeOff,
): Promise<TimeOffEntry | undefined> {
  const [entry] = await db
    .select(timeOffFields)
    .from(timeOff)
    .where(
      and(eq(timeOff.userId, riderId), eq(timeOff.kind, kind), lte(timeOff.from, from), gte(timeOff.to, to)),
    );
  return entry;
}

/** Booking the same days twice changes nothing. */
export async function addTimeOff(scope: RiderScope, entry: TimeOff): Promise<void> {
  const { kind, from, to } = entry;
  if (
    daysBetween(from, to) >= LONGEST_TIME_OFF_DAYS ||
    daysBetween(from, scope.today) > LONGEST_TIME_OFF_DAYS
  ) {
    throw new ApiError(
      'invalid_input',
      `Time off can last at most ${LONGEST_TIME_OFF_DAYS} days, and begin at most that long ago.`,
    );
  }
  if (await timeOffCovering(scope.tx, scope.riderId, entry)) return;
  scope.causes.push({ kind: 'time_off', timeOffId: randomUUID(), reason: kind, from, to });
}

/** Makes today the first day back. Time off that hasn't begun is taken back altogether. */
export async function endTimeOff(scope: RiderScope, timeOffId: string): Promise<void> {
  const { today, causes } = scope;
  const { changes } = (await loadPlan(scope)).state;
  const { kind, from, to } = found(
    timeOffOf(changes).find(({ id }) => id === timeOffId.toLowerCase()),
    'time off',
  );
  if (to < today) return;
  if (from < today)
    return void causes.push({ kind: 'time_off_ended', timeOffId, reason: kind, from: today, to });

  const bookings = inForce(changes, 'time_off').filter(
    ({ cause }) => cause.reason === kind && cause.from >= from && cause.to <= to,
  );
  for (const { id } of bookings) causes.push({ kind: 'undo', changeId: id });
}
