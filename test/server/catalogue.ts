import { sql } from 'drizzle-orm';

import type { Database } from '@/server/db/database';

/** Every row that holds `text` anywhere, in any table that the database's own catalogue lists. */
export async function rowsMentioning(db: Database, text: string) {
  const { rows: tables } = await db.execute<{ name: string }>(sql`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  const searches = tables.map(
    ({ name }) =>
      sql`select ${name}::text as table, whole::text as row from ${sql.raw(name)} as whole where strpos(whole::text, ${text}) > 0`,
  );
  const { rows } = await db.execute<{ table: string; row: string }>(
    sql`${sql.join(searches, sql` union all `)} order by 1, 2`,
  );
  return rows;
}
