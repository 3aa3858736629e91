import { randomInt } from 'node:crypto';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages/domain,apps/server,dev,scripts}/**/*.test.ts'],
    globalSetup: 'apps/server/test/templateDatabase.ts',
    // Each test starts its own server, so files can share a process and load the code once.
    isolate: false,
    // Expo's push SDK reads this as it loads, so no test can reach the real service.
    env: { EXPO_BASE_URL: `http://127.0.0.1:${randomInt(26_000, 30_000)}` },
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
