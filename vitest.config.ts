import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,server,dev}/**/*.test.ts'],
    globalSetup: 'server/tests/support/production-build.ts',
    // A zone that no test parish uses exposes any dependence on the server's own zone.
    env: { TZ: 'Asia/Tokyo' },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
