import { and, eq, gte, lt, max, min, notExists, sql } from 'drizzle-orm';

import { type LocalDate, plusDays } from '@/domain/calendar';
import { isFitnessHigh, NEWS_DAYS } from '@/domain/records/celebrations';

import { celebrations } from '../db/schema/records';
import { dailyLoads } from '../db/schema/training';
import type { RiderScope } from '../riders/rider-scope';

const isHigh = eq(celebrations.kind, 'fitness_high');

/** `date` is a day with a ride. */
export async function celebrateFitnessHigh({ tx, riderId }: RiderScope, date: LocalDate): Promise<void> {
  const own = eq(dailyLoads.userId, riderId);
  const [day] = await tx
    .select()
    .from(dailyLoads)
    .where(and(own, eq(dailyLoads.date, date)));
  const lastHigh = tx
    .select({ date: max(celebrations.date) })
    .from(celebrations)
    .where(and(eq(celebrations.userId, riderId), isHigh));
  const [{ firstRideDate, highestCtl, lastCelebratedOn }] = await tx
    .select({
      firstRideDate: min(dailyLoads.date),
      highestCtl: max(dailyLoads.ctl),
      lastCelebratedOn: sql<LocalDate | null>`${lastHigh}`,
    })
    .from(dailyLoads)
    .where(and(own, lt(dailyLoads.date, date)));

  if (firstRideDate && highestCtl && isFitnessHigh(day, { firstRideDate, highestCtl, lastCelebratedOn })) {
    await tx
      .insert(celebrations)
      .values({ userId: riderId, kind: 'fitness_high', date, figure: Math.round(day.ctl) });
  }
}

/** Takes down a banner that rested on a ride since deleted or corrected. */
export async function withdrawFitnessHighs({ tx, riderId, today }: RiderScope): Promise<void> {
  const { userId, date, figure } = celebrations;
  const itsDay = tx
    .select()
    .from(dailyLoads)
    .where(
      and(
        eq(dailyLoads.userId, riderId),
        eq(dailyLoads.date, date),
        gte(sql`round(${dailyLoads.ctl})`, figure),
      ),
    );
  await tx
    .delete(celebrations)
    .where(and(eq(userId, riderId), gte(date, plusDays(today, -NEWS_DAYS)), isHigh, notExists(itsDay)));
}
