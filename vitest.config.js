import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '#test': fileURLToPath(new URL('./test/harness', import.meta.url)) } },
  test: {
    // Each file has its own database and server, so files can share loaded modules.
    isolate: false,
    // A server opens up to 16 connections, and PostgreSQL allows 100 by default.
    maxWorkers: Math.min(availableParallelism(), 4),
    testTimeout: 120_000,
    hookTimeout: 180_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'server',
          globalSetup: 'test/harness/template-database.ts',
          include: ['{packages,apps/server,dev/server,test}/**/*.test.ts'],
          exclude: ['**/node_modules/**', 'test/production/**'],
        },
      },
      // These need `npm run build`, Kannel and SeaweedFS.
      { extends: true, test: { name: 'production', include: ['test/production/*.test.ts'] } },
    ],
  },
});
