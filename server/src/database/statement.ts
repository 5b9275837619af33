import { ApiError } from '@lucerna/contract';
import { type SQL, sql } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';

import type { Database } from './connection';

const dialect = new PgDialect();
let statementCount = 0;

export type Placeholders<Parameters> = Record<keyof Parameters | 'now', SQL>;

export type Statement<Parameters, Row> = (
  context: { database: Database; now: Date },
  parameters: Parameters,
) => Promise<Row[]>;

/**
 * Compiles a statement once; PostgreSQL then prepares it once per connection. Unlike Drizzle's
 * `prepare`, it runs on the connection in `context`, and so inside the caller's transaction.
 * The `now` placeholder is bound to `context.now`, and an undefined parameter is bound to NULL.
 */
export function defineStatement<Parameters extends object, Row = never>(
  buildSql: (placeholders: Placeholders<Parameters>) => SQL,
): Statement<Parameters, Row> {
  const parameterNames: string[] = [];
  const placeholders = new Proxy({} as Placeholders<Parameters>, {
    get: (_target, parameterName: string) => {
      if (!parameterNames.includes(parameterName)) parameterNames.push(parameterName);
      return sql.raw(
        `$${parameterNames.indexOf(parameterName) + 1}${parameterName === 'now' ? '::timestamptz' : ''}`,
      );
    },
  });
  const text = dialect.sqlToQuery(buildSql(placeholders)).sql;
  statementCount += 1;
  const name = `statement_${statementCount}`;

  return async ({ database, now }, parameters) => {
    const values = parameterNames.map((parameterName) =>
      parameterName === 'now' ? now.toISOString() : parameters[parameterName as keyof Parameters],
    );
    const result = await database.$client.query({ name, text, values });
    return result.rows as Row[];
  };
}

/** Returns the first row, or throws `notFound` if the record does not exist or was deleted concurrently. */
export function requireRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new ApiError('notFound');
  return row;
}
