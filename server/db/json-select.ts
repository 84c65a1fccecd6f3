// Turns selects into JSON-valued subqueries, so that a screen's many small reads travel as one statement.
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/** A Drizzle select of flat fields. Instants arrive as text, so select none. */
type Select<Row> = SQLWrapper & { _: { result: Row[]; selectedFields: object } };

function asRows<Row>(select: Select<Row>): SQL {
  const names = Object.keys(select._.selectedFields).map((name) => sql.identifier(name));
  return sql`${select} as found(${sql.join(names, sql`, `)})`;
}

/** The select must give one row at most. */
export function jsonRow<Row>(select: Select<Row>): SQL<Row | null> {
  return sql`(select row_to_json(found) from ${asRows(select)})`;
}

export function jsonRows<Row>(select: Select<Row>): SQL<Row[]> {
  return sql`(select coalesce(json_agg(found), '[]') from ${asRows(select)})`;
}
