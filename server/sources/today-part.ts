import { and, eq, ne, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { SourceProvider } from '@/domain/ride/recording';

import { connections } from '../db/schema/sources';

/** The sources whose link has expired or was revoked. */
export function reconnectPart(riderId: SQLWrapper): SQL<SourceProvider[]> {
  const { provider, userId, status } = connections;
  const isLost = and(eq(userId, riderId), ne(status, 'linked'));
  return sql`to_json(array(select ${provider} from ${connections} where ${isLost} order by 1))`;
}
