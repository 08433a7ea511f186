import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('app/src', import.meta.url)) } },
  test: {
    include: ['{app/src,domain,server,dev,test}/**/*.test.ts'],
    setupFiles: ['test/support/vitest-setup.ts'],
    // Nothing is made at import, so files can share a worker's loaded modules.
    isolate: false,
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
