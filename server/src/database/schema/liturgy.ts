import { date, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { createIdColumn, createOwnerColumn } from './columns';

/** The operator's translation. There is at most one row, and each import has a new id. */
export const bibleImports = pgTable('bible_imports', { id: createIdColumn(), name: text().notNull() });

export const bibleBooks = pgTable(
  'bible_books',
  {
    importId: createOwnerColumn(() => bibleImports.id).notNull(),
    code: text().notNull(),
    verses: json().notNull(),
  },
  (table) => [primaryKey({ columns: [table.importId, table.code] })],
);

/** Generated days. A row is current only while its `sourceVersion` and `bibleImportId` both are. */
export const liturgyDays = pgTable('liturgy_days', {
  date: date().primaryKey(),
  sourceVersion: text().notNull(),
  bibleImportId: uuid(),
  content: json().notNull(),
});
