import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import type { ServerConfig } from '@lucerna/server/config';
import type { PooledDatabase } from '@lucerna/server/database/connection';
import { migrateDatabase } from '@lucerna/server/database/migrate';

import { createDevServer, type DevServer } from '../server/create-dev-server';
import { connectOrCreateDatabase, dropDatabase, replaceDatabaseName } from '../server/database-admin';
import { readDevConfig } from '../server/dev-config';

/** Monday, 10:00 in New York. Tests start here, so that no result depends on the day on which they run. */
export const TEST_START_TIME = '2027-10-04T14:00:00Z';

export interface TemporaryDatabase {
  databaseUrl: string;
  database: PooledDatabase;
  dropDatabase: () => Promise<void>;
}

export interface TestServer extends DevServer {
  database: PooledDatabase;
  baseUrl: string;
  stop(): Promise<void>;
}

/** Creates an empty database on the server of `DATABASE_URL`. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseUrl = replaceDatabaseName(
    readDevConfig().databaseUrl,
    `lucerna_test_${randomUUID().replaceAll('-', '')}`,
  );
  const database = await connectOrCreateDatabase(databaseUrl);
  return {
    databaseUrl,
    database,
    dropDatabase: async () => {
      await database.$client.end();
      await dropDatabase(databaseUrl);
    },
  };
}

/** Starts the dev server on a free loopback port and a temporary database. Jobs run only through `runJobs`. */
export async function startTestServer(configOverrides: Partial<ServerConfig> = {}): Promise<TestServer> {
  const temporaryDatabase = await createTemporaryDatabase();
  const { database, databaseUrl } = temporaryDatabase;
  await migrateDatabase(database);

  const config: ServerConfig = {
    ...readDevConfig(),
    databaseUrl,
    logLevel: 'error',
    liturgicalCalendar: 'general-roman',
    ...configOverrides,
  };
  const server = await createDevServer(database, config);
  server.clock.setCurrentTime(TEST_START_TIME);
  const baseUrl = await server.app.listen({ host: '127.0.0.1', port: 0 });
  config.publicUrl = baseUrl;

  return {
    ...server,
    database,
    baseUrl,
    async stop() {
      server.app.server.closeAllConnections();
      await server.app.close();
      // The handler of a disconnected request keeps running, and can start further statements.
      while (database.$client.idleCount < database.$client.totalCount) await setTimeout(10);
      await temporaryDatabase.dropDatabase();
    },
  };
}
