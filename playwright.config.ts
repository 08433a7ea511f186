import { fileURLToPath } from 'node:url';
import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/chromium';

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
    launchOptions: getChromiumLaunchOptions(),
  },
});
