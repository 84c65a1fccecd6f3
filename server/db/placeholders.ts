import { type Column, type SQL, sql } from 'drizzle-orm';
import { mapValues } from 'es-toolkit';

/**
 * The values of a prepared insert or update, each named as its field. Drizzle's own placeholders hand a null to the
 * column's encoder, which would store JSON's null and not SQL's.
 */
export function placeholdersFor<Field extends string>(columns: Record<Field, Column>): Record<Field, SQL> {
  return mapValues(columns, (column, field) => {
    const mapToDriverValue = (value: unknown): unknown =>
      value == null ? null : column.mapToDriverValue(value);
    return sql`${sql.param(sql.placeholder(field), { mapToDriverValue })}`;
  });
}
