import { and, between, eq, exists, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { LocalDate } from '@/domain/calendar';

import { abilities } from '../db/schema/ability';
import { workouts } from '../db/schema/plans';
import { dailyLoads } from '../db/schema/training';
import { subquery } from '../db/subquery';

/** Today offers the review until Wednesday. */
const LAST_ISO_WEEKDAY = 3;

/** Last week's Monday, if the rider both had a plan and rode in that week. A silent week gets a check-in instead. */
export function unreadReview(riderId: SQLWrapper, today: SQLWrapper): SQL<LocalDate | null> {
  const weekday = sql`extract(isodow from ${today}::date)::int`;
  const [monday, sunday] = [sql`${today}::date - ${weekday} - 6`, sql`${today}::date - ${weekday}`];
  const lastWeekHas = (table: typeof workouts | typeof dailyLoads): SQL =>
    exists(
      subquery
        .select({ date: table.date })
        .from(table)
        .where(and(eq(table.userId, riderId), between(table.date, monday, sunday))),
    );
  return sql`${subquery
    .select({ monday })
    .from(abilities)
    .where(
      and(
        eq(abilities.userId, riderId),
        sql`${weekday} <= ${LAST_ISO_WEEKDAY}`,
        sql`${abilities.reviewedWeek} is distinct from ${monday}`,
        lastWeekHas(dailyLoads),
        lastWeekHas(workouts),
      ),
    )}`;
}
