import { expect, test } from '@playwright/test';
import { seedHistory } from '../../dev/prices/sample-history';
import { button, enterPin, tab, text } from '../support/actions';
import { browserWorld } from '../support/browser-world';
import { shoot } from '../support/shoot';

const world = browserWorld();
test.beforeAll(() => seedHistory(world.ctx));

test('after 11 minutes offline, prices are marked stale, with their time', async () => {
  const page = await world.open(await world.signUp());
  async function restartIntoMarkets() {
    await page.goto(world.appUrl);
    await enterPin(page);
    await tab(page, 'Markets').click();
    await expect(button(page, /^BTC.*\$64,213\.00/)).toBeVisible();
  }
  await tab(page, 'Markets').waitFor();
  await page.clock.install();
  await restartIntoMarkets();
  await expect(text(page, /as of/)).toBeHidden();

  await page.context().setOffline(true);
  await page.clock.fastForward('09:00');
  await expect(text(page, /as of/)).toHaveText(/^No connection · prices as of [^·]+$/);
  await page.clock.fastForward('02:00');
  await expect(text(page, /prices as of .+ · stale/)).toBeVisible();
  await expect(button(page, /^BTC.*\$64,213\.00/)).toBeVisible();
  await shoot(page, 'markets-stale');

  // The app itself can load again, as on a phone, but its server stays out of reach.
  await page.route('**/api/**', (route) => route.abort());
  await page.routeWebSocket(/./, (socket) => socket.close());
  await page.goto('about:blank');
  await page.context().setOffline(false);
  await restartIntoMarkets();
  await expect(text(page, /prices as of .+ · stale/)).toBeVisible();
});
