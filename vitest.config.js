import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '#test': fileURLToPath(new URL('./test/harness', import.meta.url)) } },
  test: {
    include: ['{packages,apps/server,dev/server,test}/**/*.test.ts'],
    // Each file has its own database and server, so files can share loaded modules.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
