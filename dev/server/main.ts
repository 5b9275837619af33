import { migrateDatabase } from '@lucerna/server/database/migrate';
import { exitWithError } from '@lucerna/server/operator-error';
import { handleShutdownSignals, startServer } from '@lucerna/server/start-server';

import { startPreviewServer } from '../preview/vite-server';
import { createDevServer } from './create-dev-server';
import { connectOrCreateDatabase } from './database-admin';
import { seedDemoData } from './demo/seed-demo-data';
import { TEST_LOGINS, TEST_PASSWORD } from './demo/test-logins';
import { readDevConfig } from './dev-config';

async function main(): Promise<void> {
  const config = readDevConfig();
  const database = await connectOrCreateDatabase(config.databaseUrl);
  await migrateDatabase(database);
  await seedDemoData(database, config);

  const server = await createDevServer(database, config);
  const stopServer = await startServer(server, config);
  const apiUrl = server.app.listeningOrigin;
  const preview = process.argv.includes('--preview')
    ? await startPreviewServer(apiUrl, Number(process.env.PREVIEW_PORT ?? 5173))
    : null;

  handleShutdownSignals(async () => {
    await preview?.stop();
    await stopServer();
    await database.$client.end();
  });

  console.log(`\nAPI:     ${apiUrl}`);
  if (preview) console.log(`Preview: ${preview.url}`);
  console.log(`\nTest logins, all with the password ${TEST_PASSWORD}:`);
  for (const { email, role } of Object.values(TEST_LOGINS)) console.log(`  ${email.padEnd(22)}${role}`);
}

main().catch(exitWithError);
