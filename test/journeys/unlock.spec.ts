import { expect, test } from '@playwright/test';
import { button, enterPin, field, tab, tap, text } from '../support/actions';
import { browserWorld } from '../support/browser-world';
import { answerQuiz, choosePin, readPhrase, signIn } from '../support/onboarding';
import { shoot } from '../support/shoot';

const world = browserWorld();

const enrol = (page, finger) =>
  page.evaluate((value) => localStorage.setItem('first/sensor/enrolled', value), finger);

async function reinstall(page) {
  await page.evaluate(async () => {
    const { storage } = window.sycee.device;
    for (const key of await storage.keys()) await storage.remove(key);
  });
  await page.reload();
}

/** Moves the monotonic clock only. */
const letPass = (page, minutes) =>
  page.evaluate((ms) => {
    const { monotonicMs } = window.sycee.device;
    window.sycee.device.monotonicMs = () => monotonicMs() + ms;
  }, minutes * 60_000);

async function leaveFor(page, minutes) {
  const become = (value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  };
  await page.evaluate(become, 'hidden');
  await letPass(page, minutes);
  await page.evaluate(become, 'visible');
}

test('killed at each step, onboarding resumes; when fingerprints change, the PIN still works', async () => {
  const page = await world.open();
  await enrol(page, 'thumb');
  await tap(page, 'Create wallet');
  const phrase = await readPhrase(page);
  await page.reload();
  expect(await readPhrase(page)).toBe(phrase);
  await tap(page, 'I have written them down');
  await answerQuiz(page, phrase);
  await tap(page, 'Continue');
  await expect(text(page, 'Choose a PIN')).toBeVisible();

  await page.reload();
  await choosePin(page);
  await expect(text(page, 'Unlock faster')).toBeVisible();
  await shoot(page, 'onboarding-biometrics');
  await tap(page, 'Turn on biometrics');
  await expect(field(page, 'Email')).toBeVisible();

  await page.reload();
  await signIn(page, world, 'resumed@sycee.test');

  await enrol(page, 'another thumb');
  await tab(page, 'Profile').click();
  await tap(page, 'Backup phrase');
  await expect(text(page, 'biometrics changed')).toBeInViewport();
  await shoot(page, 'pin-prompt');
  await enterPin(page);
  expect(await readPhrase(page)).toBe(phrase);
});

test('five wrong PINs lock the app through a reinstall and a moved clock, for five minutes', async () => {
  const page = await world.open(await world.signUp());
  await tab(page, 'Profile').click();
  await tap(page, 'Backup phrase');
  for (const warning of [
    '4 tries left',
    '3 tries left',
    '2 tries left',
    'One more',
    'Try again in',
  ]) {
    await enterPin(page, '000000');
    await expect(text(page, warning)).toBeVisible();
  }
  await expect(tab(page, 'Profile')).toBeHidden();

  await page.clock.setSystemTime(Date.now() + 3_600_000);
  await reinstall(page);
  await expect(text(page, 'from an earlier install')).toBeVisible();
  await expect(button(page, '2')).toBeDisabled();
  await shoot(page, 'unlock-locked-out');
  await letPass(page, 5);
  await enterPin(page);
  await expect(tab(page, 'Wallet')).toBeVisible();
});

test('auto-lock hides the app and gives it back as it was', async () => {
  const page = await world.open(await world.signUp());
  await tab(page, 'Profile').click();
  await tap(page, /^Theme/);
  await leaveFor(page, 2);
  await expect(text(page, 'Unlock Sycee')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await shoot(page, 'unlock');
  await enterPin(page);
  await tap(page, 'Dark');

  await tap(page, 'Change email');
  await field(page, 'Email').fill('half-typed');
  await leaveFor(page, 0.1);
  await expect(field(page, 'Email')).toBeVisible();
  await leaveFor(page, 2);
  await expect(field(page, 'Email')).toBeHidden();
  await enterPin(page);
  await expect(field(page, 'Email')).toHaveValue('half-typed');
  await tap(page, 'Back');
  await expect(button(page, 'Sessions')).toBeVisible();
});

test('a forgotten PIN is reset with the first phrase, or by a confirmed erase', async () => {
  const user = await world.signUp();
  const page = await world.open(user);
  await expect(tab(page, 'Wallet')).toBeVisible();
  await page.reload();
  await tap(page, 'Forgot PIN?');
  await field(page, 'Recovery phrase').fill(`${'abandon '.repeat(11)}about`);
  await tap(page, 'Continue');
  await expect(text(page, 'does not match the first wallet')).toBeVisible();
  await shoot(page, 'unlock-reset');
  await field(page, 'Recovery phrase').fill(user.phrase);
  await tap(page, 'Continue');
  await choosePin(page, '975310');
  await expect(tab(page, 'Wallet')).toBeVisible();

  await leaveFor(page, 2);
  await tap(page, 'Forgot PIN?');
  await tap(page, 'Erase and start over');
  await expect(button(page, 'Erase everything')).toBeDisabled();
  await page.getByRole('switch').click();
  await shoot(page, 'unlock-erase');
  await tap(page, 'Erase everything');
  await expect(button(page, 'Create wallet')).toBeVisible();
  expect(await page.evaluate(() => window.sycee.device.keychain.keys())).toEqual(['pin-attempts']);
  await expect(user.balance('usdt')).rejects.toMatchObject({ code: 'unauthorized' });
});
