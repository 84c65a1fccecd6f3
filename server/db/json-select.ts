// Turns selects into JSON-valued subqueries, so that a screen's many small reads travel as one statement.
import { type ColumnsSelection, getViewSelectedFields, type SQL, sql } from 'drizzle-orm';
import { pgView } from 'drizzle-orm/pg-core';
import type { TypedQueryBuilder } from 'drizzle-orm/query-builders/query-builder';

/** A Drizzle select of flat fields. Instants arrive as text, so select none. */
type Select<Row> = TypedQueryBuilder<ColumnsSelection, Row[]>;

function asRows<Row>(select: Select<Row>): SQL {
  // Drizzle lists a view's fields, but not a select's. This view is only described, never created.
  const fields = getViewSelectedFields(pgView('found').as(select));
  const names = Object.keys(fields).map((name) => sql.identifier(name));
  return sql`${select} as found(${sql.join(names, sql`, `)})`;
}

/** The select must give one row at most. */
export function jsonRow<Row>(select: Select<Row>): SQL<Row | null> {
  return sql`(select row_to_json(found) from ${asRows(select)})`;
}

export function jsonRows<Row>(select: Select<Row>): SQL<Row[]> {
  return sql`(select coalesce(json_agg(found), '[]') from ${asRows(select)})`;
}
