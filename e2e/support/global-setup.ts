import { fileURLToPath } from 'node:url';

import { buildPreview } from '../../dev/preview/vite-server';

export const PREVIEW_DIRECTORY = fileURLToPath(new URL('../../.cache/preview', import.meta.url));

export default async function buildTestPreview() {
  // The development build reports React's warnings, and each of them fails a test.
  process.env.NODE_ENV = 'development';
  await buildPreview(PREVIEW_DIRECTORY);
}
