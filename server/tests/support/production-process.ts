import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { onTestFinished, vi } from 'vitest';

import { startTestServer } from '../../../dev/testing/test-server';
import type { PooledDatabase } from '../../src/database/connection';
import { generateSecret } from '../../src/secrets';
import { BUILD_DIRECTORY } from './production-build';

const APPLICATION_NAME = 'lucerna_test_process';
const JWT_SECRET = generateSecret();

export const POLL_OPTIONS = { timeout: 45_000, interval: 20 };

export function createSettings(databaseUrl: string) {
  return { DATABASE_URL: databaseUrl, JWT_SECRET, PUBLIC_URL: 'https://lucerna.example.org', PORT: '0' };
}

async function waitForExitCode(child: ChildProcess) {
  const [exitCode] = await once(child, 'close');
  return exitCode as number | null;
}

function spawnEntryPoint(fileName: string, commandArguments: string[], settings: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, [join(BUILD_DIRECTORY, fileName), ...commandArguments], {
    env: { ...settings, PGAPPNAME: APPLICATION_NAME },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text: string) => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text: string) => (output.stderr += text));

  const exitCode = waitForExitCode(child);
  const stopProcess = (signal: NodeJS.Signals) => {
    child.kill(signal);
    return exitCode;
  };
  onTestFinished(async () => void (await stopProcess('SIGKILL')));
  return { output, exitCode, stopProcess };
}

/** Runs an entry point of the production build until it exits. */
export async function runEntryPoint(
  fileName: 'main.js' | 'cli.js',
  commandArguments: string[],
  settings: NodeJS.ProcessEnv,
) {
  const { output, exitCode } = spawnEntryPoint(fileName, commandArguments, settings);
  return { exitCode: await exitCode, ...output };
}

/** Starts the production build on a free loopback port. The process is killed when the test ends. */
export async function startServerProcess(settings: NodeJS.ProcessEnv) {
  const { output, exitCode, stopProcess } = spawnEntryPoint('main.js', [], settings);
  const baseUrl = await Promise.race([
    vi.waitUntil(() => /listening at (http:[^"]+)"/.exec(output.stdout)?.[1], POLL_OPTIONS),
    exitCode.then((code) => Promise.reject(new Error(`main.js exited with ${code}: ${output.stderr}`))),
  ]);
  return { baseUrl, output, stopProcess };
}

/** An in-process server that creates test data. Processes started with `settings` share its database and tokens. */
export async function startFixtureServer() {
  const server = await startTestServer({ jwtSecret: JWT_SECRET });
  server.clock.setCurrentTime(Date.now());
  onTestFinished(() => server.stop());
  return { server, settings: createSettings(server.config.databaseUrl) };
}

/** Terminates the connections of the spawned processes to `database`, and returns their count. */
export async function terminateProcessConnections(database: PooledDatabase) {
  const { rowCount } = await database.$client.query(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and application_name = $1`,
    [APPLICATION_NAME],
  );
  return rowCount;
}

export function readPasswordLink(commandOutput: string) {
  return String(/https:\/\/lucerna\.example\.org\/\S+/.exec(commandOutput));
}
