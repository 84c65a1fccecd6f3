import { and, eq, ne, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { SourceProvider } from '@/domain/ride/recording';

import { connections, missedRides } from '../db/schema/sources';
import { isStillMissed } from './sync/missed-rides';

/** The sources whose link has expired or was revoked. */
export function reconnectPart(riderId: SQLWrapper): SQL<SourceProvider[]> {
  const { provider, userId, status } = connections;
  const isLost = and(eq(userId, riderId), ne(status, 'linked'));
  return sql`to_json(array(select ${provider} from ${connections} where ${isLost} order by 1))`;
}

/** The sources that have rides which couldn't be fetched. */
export function missingFromPart(riderId: SQLWrapper): SQL<SourceProvider[]> {
  const providers = sql`select distinct ${missedRides.provider} from ${missedRides} where ${isStillMissed(riderId)}`;
  return sql`to_json(array(${providers} order by 1))`;
}
