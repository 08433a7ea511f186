import { expect, test } from '@playwright/test';
import { enterPin, field, tap, text } from '../support/actions';
import { browserWorld } from '../support/browser-world';
import { answerQuiz, choosePin, readPhrase } from '../support/onboarding';
import { shoot } from '../support/shoot';

const world = browserWorld({ chains: ['ethereum'] });

test('a new wallet ends on Home, with a zero balance and the empty state', async () => {
  const page = await world.open();
  await expect(text(page, 'Create wallet')).toBeVisible();
  await shoot(page, 'onboarding-start');
  await tap(page, 'Create wallet');

  const phrase = await readPhrase(page);
  expect(phrase.split(' ')).toHaveLength(12);
  await expect(page.locator('html')).toHaveAttribute('data-screen-protected');
  await shoot(page, 'onboarding-phrase');
  await tap(page, 'I have written them down');

  await answerQuiz(page, 'mistaken '.repeat(12));
  await tap(page, 'Continue');
  await expect(page.getByText(/^That is not word \d+/)).toHaveCount(3);
  await shoot(page, 'onboarding-quiz');
  await answerQuiz(page, phrase);
  await tap(page, 'Continue');

  await enterPin(page, '111111');
  await enterPin(page, '222222');
  await expect(text(page, 'The PINs did not match')).toBeVisible();
  await shoot(page, 'onboarding-pin');
  await choosePin(page);

  await field(page, 'Email').fill(' New@Sycee.test ');
  await shoot(page, 'onboarding-email');
  await tap(page, 'Send code');
  await expect(text(page, 'sent to new@sycee.test')).toBeVisible();
  const code = world.inbox.latestCode('new@sycee.test');
  await field(page, 'Code').fill(code === '000000' ? '111111' : '000000');
  await expect(text(page, 'That code is wrong or has expired')).toBeVisible();
  await shoot(page, 'onboarding-code');
  await field(page, 'Code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(text(page, 'Your wallet is ready')).toBeVisible();
  await shoot(page, 'onboarding-ready');
  await tap(page, 'Open my wallet');

  await expect(text(page, '$0.00')).toBeVisible();
  await expect(text(page, 'No assets yet — Receive to get started')).toBeVisible();
  await expect(page.locator('html')).not.toHaveAttribute('data-screen-protected');
});
