import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';

import { resolveServerPath } from '../../src/server-path';

/** A sibling of dist/, so that `resolveServerPath` works and a running server's build is not replaced. */
export const BUILD_DIRECTORY = resolveServerPath('.cache');

/** Vitest's global set-up. */
export default function buildServer() {
  const npmArguments = ['run', 'build', '--', `--outdir=${BUILD_DIRECTORY}`];
  execFileSync('npm', npmArguments, { cwd: resolveServerPath('') });
  return () => rmSync(BUILD_DIRECTORY, { recursive: true, force: true });
}
