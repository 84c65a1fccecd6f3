import { eq } from 'drizzle-orm';

import type { DayAvailability } from '@/domain/rider';

import type { Queryable } from '../db/database';
import { availability } from '../db/schema/riders';
import type { RiderScope } from './rider-scope';

export async function readAvailability(db: Queryable, riderId: string): Promise<DayAvailability[]> {
  const { weekday, minutes, isGroupRide } = availability;
  return db
    .select({ weekday, minutes, isGroupRide })
    .from(availability)
    .where(eq(availability.userId, riderId))
    .orderBy(weekday);
}

export async function saveAvailability({ tx, riderId }: RiderScope, days: DayAvailability[]): Promise<void> {
  await tx.delete(availability).where(eq(availability.userId, riderId));
  await tx.insert(availability).values(days.map((day) => ({ ...day, userId: riderId })));
}
