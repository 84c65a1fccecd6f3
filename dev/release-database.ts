import { eq, getTableName, sql, type Table } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';

import { users } from '@/server/db/schema/users';
import { releases } from '@/server/db/schema/workers';
import { SetupError } from '@/server/settings';

import { DEMO_LOGIN } from './demo/demo-login';

/** It only reads, and comes before the migrations, which would already change that database. */
export async function refuseReleaseDatabase(url: string): Promise<void> {
  const db = drizzle(url);
  const has = async (table: Table): Promise<boolean> =>
    (await db.$count(sql`pg_tables`, sql`tablename = ${getTableName(table)}`)) > 0;

  async function isRelease(): Promise<boolean> {
    if (await has(releases)) return (await db.$count(releases)) > 0;
    // Version 1.0 left no mark, but its dev databases all hold the demo rider.
    const hasRiders = (await has(users)) && (await db.$count(users)) > 0;
    return hasRiders && (await db.$count(users, eq(users.email, DEMO_LOGIN.email))) === 0;
  }

  if (await isRelease().finally(() => db.$client.end())) {
    throw new SetupError(
      "A release has used this database, so the dev server won't open it. Unset DATABASE_URL, or name another database.",
    );
  }
}
