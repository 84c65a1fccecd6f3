import { eq, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { DayAvailability } from '@/domain/rider';

import type { Queryable } from '../db/database';
import { jsonRows } from '../db/json-select';
import { availability } from '../db/schema/riders';
import { selectOnce, subquery } from '../db/subquery';
import type { RiderScope } from './rider-scope';

export function availabilityOf(riderId: string | SQLWrapper): SQL<DayAvailability[]> {
  const { weekday, minutes, isGroupRide } = availability;
  return jsonRows(
    subquery
      .select({ weekday, minutes, isGroupRide })
      .from(availability)
      .where(eq(availability.userId, riderId))
      .orderBy(weekday),
  );
}

export async function readAvailability(db: Queryable, riderId: string): Promise<DayAvailability[]> {
  return (await selectOnce(db, { days: availabilityOf(riderId) })).days;
}

export async function saveAvailability({ tx, riderId }: RiderScope, days: DayAvailability[]): Promise<void> {
  await tx.delete(availability).where(eq(availability.userId, riderId));
  await tx.insert(availability).values(days.map((day) => ({ ...day, userId: riderId })));
}
