import { availableParallelism } from 'node:os';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    include: ['{domain,contract,server,dev,bench,scripts}/**/__tests__/*.test.ts'],
    setupFiles: ['test/seed-properties.ts'],
    // Each file has its own database and mocks no module, so loading the server once per process is safe.
    isolate: false,
    // Each process may hold ten connections, and PostgreSQL allows 100 by default.
    maxWorkers: Math.min(4, availableParallelism()),
    // These only catch a hang. On a busy machine, a property test takes ten times as long as usual.
    testTimeout: 180_000,
    hookTimeout: 180_000,
  },
});
