import { fileURLToPath } from 'node:url';
import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/chromium';

const at = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig({
  testDir: at('test'),
  testMatch: '**/*.spec.ts',
  outputDir: at('test-results'),
  globalSetup: at('test/support/build-app.ts'),
  tsconfig: at('app/tsconfig.json'),
  forbidOnly: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 25_000 },
  reporter: 'list',
  use: {
    actionTimeout: 25_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--use-fake-device-for-media-stream',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      ],
    },
  },
});
