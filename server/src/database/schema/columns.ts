/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle infers each column's type from its builder. */
import { sql } from 'drizzle-orm';
import { type AnyPgColumn, index, timestamp, uuid } from 'drizzle-orm/pg-core';

export const createIdColumn = () => uuid().primaryKey().defaultRandom();

export const createInstantColumn = () => timestamp({ withTimezone: true, precision: 3 });

/** A reference whose row is deleted with its target. */
export const createOwnerColumn = (getTarget: () => AnyPgColumn) =>
  uuid().references(getTarget, { onDelete: 'cascade' });

/** A reference that becomes NULL when its target is deleted. */
export const createWeakReferenceColumn = (getTarget: () => AnyPgColumn) =>
  uuid().references(getTarget, { onDelete: 'set null' });

/** An index on the non-null values of `column`. */
export const createSparseIndex = (name: string, column: AnyPgColumn) =>
  index(name)
    .on(column)
    .where(sql`${column} is not null`);
