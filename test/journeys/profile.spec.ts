import { expect, test } from '@playwright/test';
import { getMe } from '@sycee/domain/api/auth';
import { DAY } from '@sycee/domain/time';
import { phraseOf } from '../../dev/logins';
import { identityOf, registerIdentity } from '../../dev/world/test-keys';
import { button, enterPin, field, tab, tap, text } from '../support/actions';
import { browserWorld } from '../support/browser-world';
import { choosePin, confirmEmail, readPhrase } from '../support/onboarding';
import { shoot } from '../support/shoot';

const world = browserWorld({ env: { SIGN_IN_WAIT_HOURS: '24' } });

const withMailboxOnly = async ({ email }) => ({
  ...(await world.signUp({ email })),
  phrase: phraseOf(`not ${email}`),
});

test('name, email, PIN, currency and language change, and the backup opens signed out and offline', async () => {
  const user = await world.signUp();
  const page = await world.open(user);
  await tab(page, 'Profile').click();
  await shoot(page, 'profile');
  await tap(page, 'Change display name');
  await field(page, 'Display name').fill('Harbour Books');
  await shoot(page, 'profile-name');
  await tap(page, 'Save');

  await tap(page, /^Currency/);
  await expect(button(page, /EUR/)).toBeVisible();
  await shoot(page, 'profile-currency');
  await tap(page, /EUR/);

  await tap(page, 'Change PIN');
  await enterPin(page);
  await choosePin(page, '975310');

  await tap(page, 'Change email');
  await field(page, 'Email').fill('harbour@sycee.test');
  await shoot(page, 'profile-email');
  await tap(page, 'Send code');
  await enterPin(page, '975310');
  await expect(field(page, 'Code')).toBeVisible();
  await field(page, 'Code').fill(world.inbox.latestCode('harbour@sycee.test'));

  await tap(page, /^Language/);
  await tap(page, '中文');
  await expect
    .poll(() => user.call(getMe))
    .toMatchObject({
      displayName: 'Harbour Books',
      email: 'harbour@sycee.test',
      fiatCurrency: 'EUR',
      language: 'zh',
    });
  await tap(page, /^语言/);
  await tap(page, 'English');
  await button(page, 'Sign out').scrollIntoViewIfNeeded();
  await shoot(page, 'profile-settings');

  await tap(page, 'Sign out');
  await tap(page.getByRole('dialog'), 'Sign out');
  await expect(field(page, 'Email')).toBeVisible();
  await expect(user.call(getMe)).rejects.toMatchObject({ code: 'unauthorized' });

  await page.context().setOffline(true);
  await expect(button(page, 'No connection')).toBeDisabled();
  await tap(page, 'Backup phrase');
  await enterPin(page, '975310');
  expect(await readPhrase(page)).toBe(user.phrase);
  await expect(page.locator('html')).toHaveAttribute('data-screen-protected');
  await shoot(page, 'profile-backup');
  await tap(page, 'Done');

  await page.context().setOffline(false);
  await confirmEmail(page, world, 'harbour@sycee.test');
  await tab(page, 'Profile').click();
  await expect(text(page, 'Harbour Books')).toBeVisible();
  await expect(text(page, 'cannot move custodial funds')).toBeHidden();
});

test('a sign-in with the mailbox alone waits, and the owner is told and ends it', async () => {
  const owner = await world.signUp();
  const ownerPage = await world.open(owner);
  await expect(tab(ownerPage, 'Wallet')).toBeVisible();
  const strangerPage = await world.open(await withMailboxOnly(owner));
  await expect(text(strangerPage, 'cannot move custodial funds until')).toBeVisible();

  await expect(text(ownerPage, 'signed in without your wallet')).toBeVisible();
  await shoot(ownerPage, 'sessions-notice');
  await tap(ownerPage, 'Details');
  await expect(text(ownerPage, 'Not verified with your wallet')).toBeVisible();
  await shoot(ownerPage, 'sessions');
  await tap(ownerPage, 'Sign out Dev tools');
  await tap(ownerPage, 'Sign out');
  await expect(text(ownerPage, 'Not verified with your wallet')).toBeHidden();
  await expect(field(strangerPage, 'Email')).toBeVisible();
});

test('importing the first wallet ends the wait', async () => {
  const owner = await world.signUp();
  await registerIdentity(owner);
  const newPhone = await withMailboxOnly(owner);
  const page = await world.open(newPhone);
  await tap(page, 'Details');
  await expect(text(page, 'Import it to end the safety wait')).toBeVisible();
  await shoot(page, 'sessions-waiting');
  await tap(page, 'Import that wallet');
  await field(page, 'Recovery phrase').fill(owner.phrase);
  await tap(page, 'Continue');
  await enterPin(page);
  await expect(tab(page, 'Wallet')).toBeVisible();
  await expect(text(page, 'cannot move custodial funds')).toBeHidden();
  expect(await newPhone.call(getMe)).toMatchObject({
    waitsUntil: null,
    chatPublicKey: identityOf(owner).chatPublicKey,
  });
});

test('with the first wallet lost, another replaces it once the wait is over', async () => {
  const owner = await world.signUp();
  await registerIdentity(owner);
  const newPhone = await withMailboxOnly(owner);
  world.clock.advance(DAY);
  const page = await world.open(newPhone);
  await tap(page, 'Details');
  await expect(text(page, 'earlier messages stay unreadable')).toBeVisible();
  await shoot(page, 'sessions-replace');
  await tap(page, 'Use this wallet instead');
  await enterPin(page);
  await expect(text(page, 'this sign-in is verified')).toBeVisible();
  expect((await owner.call(getMe)).chatPublicKey).toBe(identityOf(newPhone).chatPublicKey);
});
