import { type BrowserContextOptions, expect, type Page, test } from '@playwright/test';
import { serveBuild } from '../../dev/bundler/serve-build';
import { startWorld, type World, type WorldOptions } from '../../dev/world/world';
import { drainExternalHosts } from './external-hosts';

export interface BrowserWorld extends World {
  appUrl: string;
  /** A phone of its own: freshly installed, or unlocked and signed in as the user. */
  open(user?: { phrase: string; token: string }, options?: BrowserContextOptions): Promise<Page>;
}

// The browser's own notes on refused or offline requests, which journeys cause on purpose.
const NETWORK_NOTE = /Failed to load resource|WebSocket connection to/;

/** A world for one spec file. A test fails if a page logs an error or calls another host. */
export function browserWorld(options?: WorldOptions): BrowserWorld {
  const world = {} as BrowserWorld;
  const pages: Page[] = [];
  const problems: string[] = [];
  let app: Awaited<ReturnType<typeof serveBuild>> | undefined;

  test.beforeAll(async ({ browser }) => {
    Object.assign(world, await startWorld(options));
    app = await serveBuild(world.url);
    world.appUrl = app.url;
    world.open = async (user, contextOptions) => {
      const context = await browser.newContext({
        viewport: { width: 390, height: 844 },
        reducedMotion: 'reduce',
        permissions: ['clipboard-read', 'clipboard-write', 'camera', 'microphone'],
        ...contextOptions,
      });
      const page = await context.newPage();
      pages.push(page);
      page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_NOTE.test(message.text()))
          problems.push(message.text());
      });
      page.on('request', (request) => {
        if (/^https?:\/\/(?!127\.0\.0\.1)/.test(request.url()))
          problems.push(`Called ${request.url()}`);
      });
      const login = user && new URLSearchParams({ phrase: user.phrase, token: user.token });
      await page.goto(login ? `${world.appUrl}#${login}` : world.appUrl);
      return page;
    };
  });

  test.afterEach(async () => {
    await Promise.all(pages.splice(0).map((page) => page.context().close()));
    expect(problems.splice(0)).toEqual([]);
    expect(drainExternalHosts(), 'hosts outside the settings').toEqual([]);
  });

  test.afterAll(async () => {
    await app?.stop();
    await world.stop?.();
  });
  return world;
}
