import { type SQL, sql } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';

import { CASING, type Queryable } from './database';

/** Builds selects that run only inside another statement. */
export const subquery = new QueryBuilder({ casing: CASING });

/** What to select from when every field is a subquery. */
export const ONE_ROW = sql`(select) as once`;

export type Subqueries<Row> = { [Field in keyof Row]: SQL<Row[Field]> };

/** Runs several subqueries as one statement. */
export async function selectOnce<Row>(db: Queryable, fields: Subqueries<Row>): Promise<Row> {
  const [row] = await db.select(fields as Record<string, SQL>).from(ONE_ROW);
  return row as Row;
}
