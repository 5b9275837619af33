import { ApiError } from '@lucerna/contract';
import type * as z from 'zod';

import { systemClock } from '../clock';
import { parseConfig, type ServerConfig } from '../config';
import type { OperationContext } from '../context';
import { connectDatabase } from '../database/connection';
import { migrateDatabase } from '../database/migrate';
import { OperatorError } from '../operator-error';

export interface CommandContext extends OperationContext {
  config: ServerConfig;
}

function createOptionError(issues: [optionName: string, message: string][]): OperatorError {
  const formatFlag = (optionName: string): string => `--${optionName.replace(/[A-Z]/g, '-$&').toLowerCase()}`;
  return new OperatorError(
    issues.map(([optionName, message]) => `${formatFlag(optionName)}: ${message}`).join('; '),
  );
}

/** Runs `command` on the migrated database of the server's settings. */
export async function runCommand<Result>(
  command: (context: CommandContext) => Promise<Result>,
): Promise<Result> {
  const config = parseConfig(process.env);
  const database = await connectDatabase(config.databaseUrl);
  try {
    await migrateDatabase(database);
    return await command({ config, database, now: systemClock.getCurrentTime() });
  } catch (error) {
    throw error instanceof ApiError && error.body.fields
      ? createOptionError(Object.entries(error.body.fields))
      : error;
  } finally {
    await database.$client.end();
  }
}

/** Validates commander's camelCase `options`. An error names the command-line flag. */
export function parseOptions<Schema extends z.ZodType>(schema: Schema, options: unknown): z.output<Schema> {
  const result = schema.safeParse(options);
  if (result.success) return result.data;
  throw createOptionError(result.error.issues.map(({ path, message }) => [String(path[0]), message]));
}
