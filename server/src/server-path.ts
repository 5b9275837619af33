import { fileURLToPath } from 'node:url';

/** Resolves `relativePath` against server/, the parent of both src/ and the bundled dist/. */
export function resolveServerPath(relativePath: string): string {
  return fileURLToPath(new URL(`../${relativePath}`, import.meta.url));
}
