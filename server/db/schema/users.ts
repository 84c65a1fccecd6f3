import { pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

export const ownId = () => uuid().primaryKey().defaultRandom();
export const instant = () => timestamp({ withTimezone: true });

export const users = pgTable('users', {
  id: ownId(),
  /** Trimmed and in lower case. */
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  createdAt: instant().notNull(),
});

/** Every table of riders' data has this as `userId`, so that deleting the user leaves nothing. */
export const riderColumn = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
