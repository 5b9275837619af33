import { connectDatabase, type PooledDatabase } from '@lucerna/server/database/connection';
import { getSqlState, SQLSTATE } from '@lucerna/server/database/errors';
import { OperatorError } from '@lucerna/server/operator-error';
import pg from 'pg';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs a statement about the database of `databaseUrl` from the same server's maintenance database. */
export async function runMaintenanceStatement(
  databaseUrl: string,
  buildStatement: (quotedName: string) => string,
): Promise<void> {
  const statement = buildStatement(
    pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1))),
  );
  const { $client: pool } = await connectDatabase(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    await pool.query(statement);
  } catch (error) {
    throw new OperatorError(`Cannot ${statement} on the server of DATABASE_URL: ${(error as Error).message}`);
  } finally {
    await pool.end();
  }
}

export async function connectOrCreateDatabase(databaseUrl: string): Promise<PooledDatabase> {
  try {
    return await connectDatabase(databaseUrl);
  } catch (error) {
    if (getSqlState(error) !== SQLSTATE.invalidCatalogName) throw error;
    await runMaintenanceStatement(
      databaseUrl,
      (name) => `create database ${name} template template0 encoding 'UTF8'`,
    );
    return connectDatabase(databaseUrl);
  }
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runMaintenanceStatement(databaseUrl, (name) => `drop database ${name} with (force)`);
}
