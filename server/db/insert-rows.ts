import type { PgInsertValue, PgTable } from 'drizzle-orm/pg-core';
import { chunk } from 'es-toolkit';

import type { Transaction } from './database';

/** Keeps a statement under PostgreSQL's limit on parameters. */
const ROWS_PER_INSERT = 1000;

/** Inserts any number of rows, none included. */
export async function insertRows<Table extends PgTable>(
  tx: Transaction,
  table: Table,
  rows: PgInsertValue<Table>[],
): Promise<void> {
  for (const batch of chunk(rows, ROWS_PER_INSERT)) await tx.insert(table).values(batch);
}
