import { existsSync } from 'node:fs';

import { parseConfig, type ServerConfig } from '@lucerna/server/config';
import { resolveServerPath } from '@lucerna/server/server-path';

const ENVIRONMENT_FILE = resolveServerPath('../.env');

/** Reads the environment and the optional .env file, with defaults for a developer's machine. */
export function readDevConfig(): ServerConfig {
  if (existsSync(ENVIRONMENT_FILE)) process.loadEnvFile(ENVIRONMENT_FILE);
  return parseConfig({
    DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/lucerna_dev',
    // Shorter than the production minimum, so that production refuses it.
    JWT_SECRET: 'lucerna-dev-secret',
    PUBLIC_URL: `http://localhost:${process.env.PORT ?? 3000}`,
    LOG_LEVEL: 'warn',
    ...process.env,
  });
}
