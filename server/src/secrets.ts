import { createHash, randomBytes } from 'node:crypto';

export function generateSecret(byteCount = 32): string {
  return randomBytes(byteCount).toString('base64url');
}

export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}
