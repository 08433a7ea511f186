import { join } from 'node:path';
import { expect, type Page, test } from '@playwright/test';
import { repositoryRoot } from '../../dev/settings';

const FADING_TOAST = '[role=status]';
const EVERY_LOOK = [390, 320].flatMap((width) =>
  ['en', 'zh'].flatMap((language) =>
    ['light', 'dark'].map((theme) => `${width}-${theme}-${language}`),
  ),
);

async function wear(page: Page, look: string) {
  const [width, theme, language] = look.split('-');
  await page.setViewportSize({ width: Number(width), height: width === '320' ? 640 : 844 });
  await page.evaluate((settings) => window.sycee?.settings.setState(settings), { theme, language });
  await page.waitForTimeout(150);
}

async function expectAccessible(page: Page, name: string) {
  const { AxeBuilder } = await import('@axe-core/playwright');
  const { violations } = await new AxeBuilder({ page })
    .exclude(FADING_TOAST)
    .setLegacyMode()
    .analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
  expect.soft(serious, `accessibility of ${name}`).toEqual([]);
}

/** Runs in the page. Returns each text in which an amount is only partly visible. */
function listTruncatedAmounts(): string[] {
  const truncatedTexts: string[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const clipEdge = node.parentElement.getBoundingClientRect().right;
    for (const match of node.textContent.matchAll(/\d+([.,]\d+)+/g)) {
      const range = new Range();
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      const { left, right } = range.getBoundingClientRect();
      if (left < clipEdge && right > clipEdge + 1) truncatedTexts.push(node.textContent);
    }
  }
  return truncatedTexts;
}

/**
 * Marks a screen of a journey. Under `npm run screens` it is saved in every look, or in those
 * that `LOOKS` lists, checked for truncated amounts, and scanned for accessibility in both themes.
 */
export async function shoot(page: Page, name: string) {
  if (!test.info().config.metadata.shoot) return;
  const viewport = page.viewportSize();
  const settings = await page.evaluate(() => window.sycee?.settings.getState());
  for (const look of process.env.LOOKS?.split(',') ?? EVERY_LOOK) {
    await wear(page, look);
    await page.screenshot({ path: join(repositoryRoot, '.screens', look, `${name}.png`) });
    expect
      .soft(await page.evaluate(listTruncatedAmounts), `truncated amounts in ${name} (${look})`)
      .toEqual([]);
    if (/^390-.*-en$/.test(look)) await expectAccessible(page, `${name} (${look})`);
  }
  await page.setViewportSize(viewport);
  await page.evaluate((before) => window.sycee?.settings.setState(before), settings);
}
