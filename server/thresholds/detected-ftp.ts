import { and, between, desc, eq, gt, max, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { DetectedFtp } from '@/contract/fitness';
import type { LocalDate } from '@/domain/calendar';
import { DETECTION_DAYS } from '@/domain/records/detected-ftp';

import type { Queryable } from '../db/database';
import { jsonRow } from '../db/json-select';
import { profiles } from '../db/schema/riders';
import { rides } from '../db/schema/rides';
import { selectOnce, subquery } from '../db/subquery';

/**
 * The highest FTP that a recent ride suggests, if it is above both the rider's own and any that they declined.
 * A refusal is kept on its ride, so it goes when that ride's power turns out to be faulty.
 */
export function detectedFtp(
  riderId: string | SQLWrapper,
  today: LocalDate | SQLWrapper,
): SQL<DetectedFtp | null> {
  const { id, userId, localDate, startAt, impliedFtpW, isFtpDeclined } = rides;
  const own = alias(profiles, 'own_profile');
  const current = subquery.select({ watts: own.ftpW }).from(own).where(eq(own.userId, riderId));
  const declined = subquery
    .select({ watts: max(impliedFtpW) })
    .from(rides)
    .where(and(eq(userId, riderId), isFtpDeclined));
  const isRecent = between(
    localDate,
    sql`${today}::date - ${DETECTION_DAYS - 1}::int`,
    sql`${today}::date + 1`,
  );
  return jsonRow(
    subquery
      .select({ watts: sql<number>`${impliedFtpW}`, rideId: id, date: localDate })
      .from(rides)
      .where(and(eq(userId, riderId), isRecent, gt(impliedFtpW, sql`greatest(0, ${current}, ${declined})`)))
      .orderBy(desc(impliedFtpW), startAt)
      .limit(1),
  );
}

export async function readDetectedFtp(
  db: Queryable,
  riderId: string,
  today: LocalDate,
): Promise<DetectedFtp | null> {
  return (await selectOnce(db, { detected: detectedFtp(riderId, today) })).detected;
}
