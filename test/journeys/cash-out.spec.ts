import { expect, type Page, test } from '@playwright/test';
import { requestCashOut } from '@sycee/domain/api/cashout';
import { decideCashOut } from '@sycee/domain/api/cashout-console';
import { decideKyc } from '@sycee/domain/api/kyc';
import { deposit } from '../../dev/custody/faucet';
import { addSampleBankAccount, SAMPLE_IBAN } from '../../dev/kyc/sample-bank-account';
import { approveKyc, samplePhoto, submitSampleKyc } from '../../dev/kyc/sample-identity';
import { conversionDesk } from '../../dev/prices/conversion-desk';
import { button, detail, enterPin, field, tab, tap, text } from '../support/actions';
import { browserWorld } from '../support/browser-world';
import { pickFile, sharedText } from '../support/files';
import { shoot } from '../support/shoot';

const world = browserWorld({ chains: ['ethereum'] });

async function openConsole() {
  const operator = await world.signUp({ role: 'operator', displayName: 'Day Desk' });
  const desk = await world.open(operator);
  await tab(desk, 'Profile').click();
  await tap(desk, 'Operator console');
  return { operator, desk };
}

async function see(page: Page, words: string | RegExp, screen: string) {
  await expect(text(page, words)).toBeVisible();
  await shoot(page, screen);
}

async function takeSelfie(page: Page) {
  await page
    .locator('video')
    .evaluate((preview) => new Promise((shown) => preview.requestVideoFrameCallback(shown)));
  await tap(page, 'Take selfie');
}

async function submitIdentity(page: Page) {
  await see(page, 'What you need', 'kyc-start');
  await tap(page, 'Start');
  await tap(page, 'Continue');
  await see(page, 'Choose where your ID was issued.', 'kyc-details-refused');
  await field(page, 'Full legal name').fill('Lantern Books');
  await tap(page, /^Country or region/);
  await page.getByRole('searchbox').fill('germ');
  await tap(page, 'Germany');
  await tap(page, /^Date of birth/);
  await page.locator('input[type=date]').fill('1990-04-12');
  await page.keyboard.press('Enter');
  await page.getByRole('radio', { name: 'ID card' }).click();
  await field(page, 'ID number').fill('T22000129');
  await see(page, '12 Apr 1990', 'kyc-details');
  await tap(page, 'Continue');

  await tap(page, /^Front of ID/);
  await pickFile(page, 'Choose from photos', 'front.jpg', await samplePhoto('front'));
  await tap(page, /^Back of ID/);
  await pickFile(page, 'Choose a file', 'notes.txt', 'Not a photo');
  await see(page, 'This is not a photo', 'kyc-photos');
  await tap(page, /^Back of ID/);
  await pickFile(page, 'Choose a file', 'back.jpg', await samplePhoto('back'));
  await tap(page, 'Continue');
  await takeSelfie(page);
  await see(page, 'Retake', 'kyc-selfie');
  await tap(page, 'Submit for review');
  await see(page, 'We are checking', 'kyc-pending');
}

async function addBankAccount(page: Page, email: string) {
  await tap(page, 'Add bank account');
  await field(page, 'IBAN').fill('DE89 3704 0044 0532 0130 01');
  await tap(page, 'Continue');
  await see(page, 'This IBAN does not check out', 'cash-out-add-account');
  await field(page, 'IBAN').fill('de89 3704 0044 0532 0130 00');
  await tap(page, 'Continue');
  await see(page, 'Check your email', 'cash-out-code');
  await field(page, 'Code').fill(world.inbox.latestCode(email));
}

test('a deposit is converted and, after KYC, cashed out until it is paid', async () => {
  await conversionDesk(world).openReserves({ EUR: '10000' });
  const user = await world.signUp({ displayName: 'Lantern', email: 'lantern@sycee.test' });
  const page = await world.open(user);
  await tab(page, 'Custodial').click();
  await deposit(world, user, 'usdt', '500');
  await expect(button(page, /USDT/)).toBeVisible();

  await tap(page, 'Convert');
  await tap(page, 'Currency: USD');
  await tap(page, /^EUR/);
  await tap(page, 'Max');
  await tap(page, 'Convert to €457.70');
  await enterPin(page);
  await tap(page, 'Cash out');
  await see(page, 'Verify your identity once', 'cash-out-unverified');
  await tap(page, 'Verify identity');
  await submitIdentity(page);

  const { desk } = await openConsole();
  await see(desk, '1 case is waiting', 'console');
  await tap(desk, /^Identity checks/);
  await see(desk, 'Lantern Books', 'console-kyc-queue');
  await tap(desk, /^Lantern Books/);
  await expect(desk.getByRole('img', { name: 'Selfie' })).toBeAttached();
  await see(desk, 'T22000129', 'console-kyc-case');
  await tap(desk, 'Zoom in');
  await shoot(desk, 'console-kyc-zoom');
  await tap(desk, 'Approve');
  await see(page, 'You are all set', 'kyc-approved');
  await tap(page, 'Done');

  await addBankAccount(page, user.email);
  await tap(page, 'Max');
  await see(page, 'Your bank gets', 'cash-out');
  await tap(page, 'Review');
  await see(page, 'DE89 3704 0044 0532 0130 00', 'cash-out-review');
  await tap(page, 'Cash out €457.70');
  await enterPin(page);
  await see(page, 'Cancel cash-out', 'cash-out-requested');

  await tap(desk, 'Back');
  await tap(desk, /^Cash-outs/);
  await see(desk, '€457.70', 'console-cash-outs');
  await tap(desk, /^Lantern Books/);
  await see(desk, 'DE89 •••• 3000', 'console-cash-out-case');
  await tap(desk, 'Approve');
  await see(page, 'On its way', 'cash-out-on-its-way');
  await expect(button(page, 'Cancel cash-out')).toBeHidden();

  await tap(desk, 'Back');
  await tap(desk, /^Bank batches/);
  await see(desk, 'Ready for the bank', 'console-batches');
  await tap(desk, 'Export EUR');
  expect(await sharedText(desk, 'Get the CSV file')).toContain(
    `Lantern Books,${SAMPLE_IBAN},,,,457.70,EUR`,
  );
  await shoot(desk, 'console-batch');
  await tap(desk, /^Lantern Books/);
  await tap(desk, 'Mark paid');
  await see(desk, 'Enter the bank’s reference', 'console-settle');
  await field(desk, 'Bank reference or reason').fill('TRF-804417');
  await tap(desk, 'Mark paid');

  await expect(detail(page, 'Bank reference')).toContainText('TRF-804417');
  await shoot(page, 'cash-out-paid');
  await tap(page, 'Share');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain('€457.70 · Paid');
  expect([await user.balance('EUR'), await world.mismatches()]).toEqual(['0', []]);

  await tap(page, 'Done');
  await tab(page, 'Profile').click();
  await tap(page, 'Statement');
  await see(page, 'This month', 'cash-out-statement');
  expect(await sharedText(page, 'Export CSV')).toMatch(
    /Deposit,Completed,,,500,USDT.*Conversion,Completed,500,USDT,457.7,EUR,2.3,EUR,0.92,.*Cash-out,Completed,457.7,EUR/s,
  );

  await tap(desk, /^Lantern Books.*Paid/);
  await field(desk, 'Bank reference or reason').fill('The account is closed.');
  await tap(desk, 'Mark returned');
  await enterPin(desk);
  await expect(button(desk, /^Lantern Books.*Returned/)).toBeVisible();
  expect(await user.balance('EUR')).toBe('457.7');
});

test('a fee is shown first, and a cancelled or rejected cash-out comes back whole', async () => {
  const { operator, desk } = await openConsole();
  await tap(desk, 'Cash-out fees');
  await tap(desk, /^USD/);
  await field(desk, 'Fee').fill('1,5');
  await shoot(desk, 'console-cash-out-fee');
  await tap(desk, 'Save');
  await see(desk, '$1.50', 'console-cash-out-fees');

  const user = await world.signUp();
  await approveKyc(world, user, 'Maple Desk');
  await world.credit(user, 'USD', '200');
  const account = await addSampleBankAccount(world, user, 'USD', {
    kind: 'local',
    accountNumber: '000123456789',
    bankCode: '110000000',
  });
  const params = await user.call(requestCashOut, {
    body: { bankAccountId: account.id, amount: '50', maxFee: '1.5' },
  });
  await operator.call(decideCashOut, {
    params,
    body: { decision: 'reject', note: 'The bank code is not in use.' },
  });

  const page = await world.open(user);
  await tab(page, 'Custodial').click();
  await tap(page, 'Cash out');
  await field(page, 'You cash out').fill('5');
  await expect(page.getByRole('alert')).toHaveText('The least you can cash out is 10 USD.');
  await field(page, 'You cash out').fill('100');
  await expect(detail(page, 'Your bank gets')).toContainText('$98.50');
  await tap(page, 'Review');
  await tap(page, 'Cash out $100.00');
  await enterPin(page);
  await tap(page, 'Cancel cash-out');
  await tap(page.getByRole('dialog'), 'Cancel cash-out');
  await expect(text(page, '$100.00 is back in your cash.')).toBeVisible();
  expect(await user.balance('USD')).toBe('200');

  await tap(page, 'Done');
  await tap(page, 'Cash out');
  await tap(page, 'Cash-outs');
  await see(page, 'Rejected', 'cash-out-history');
  await tap(page, /Rejected/);
  await see(page, 'The bank code is not in use.', 'cash-out-rejected');
  for (const step of ['Done', 'Back', 'Back']) await tap(page, step);
  await tab(page, 'Profile').click();
  await tap(page, 'Bank accounts');
  await see(page, 'USD · Maple Desk', 'cash-out-accounts');
  await tap(page, 'Remove •••• 6789');
  await tap(page, 'Remove');
  await expect(text(page, 'Add an account in your own name')).toBeVisible();
});

test('a rejected user reads why, starts from their old answers, and is helped to allow the camera', async () => {
  const [user, operator] = [await world.signUp(), await world.signUp({ role: 'operator' })];
  const params = { id: await submitSampleKyc(world, user, 'Quiet Bakery') };
  await operator.call(decideKyc, {
    params,
    body: { decision: 'reject', note: 'The back of the ID is blurred.' },
  });
  const page = await world.open(user, { permissions: [] });
  await tab(page, 'Profile').click();
  await tap(page, /^Identity verification/);
  await see(page, 'The back of the ID is blurred.', 'kyc-rejected');
  await tap(page, 'Submit again');
  await expect(field(page, 'Full legal name')).toHaveValue('Quiet Bakery');
  await field(page, 'ID number').fill('T22000130');
  await tap(page, 'Back');
  await see(page, 'What you have entered will be lost.', 'kyc-leave');
  await tap(page, 'Close');
  await tap(page, 'Continue');
  for (const side of [/^Front of ID/, /^Back of ID/]) {
    await tap(page, side);
    await pickFile(page, 'Choose a file', 'id.jpg', await samplePhoto('front'));
  }
  await tap(page, 'Continue');
  await see(page, 'Open Settings with the button below.', 'kyc-camera-denied');
  await page.context().grantPermissions(['camera']);
  await tap(page, 'Retry');
  await takeSelfie(page);
  await tap(page, 'Submit for review');
  await expect(text(page, 'We are checking')).toBeVisible();
});

test('a new list reopens a verified user, whom the operator freezes, all in the audit log', async () => {
  const user = await world.signUp({ displayName: 'Quay Shop', email: 'quay@sycee.test' });
  await approveKyc(world, user, 'North Quay Trading');
  await world.credit(user, 'EUR', '1320');
  const { desk } = await openConsole();
  await tap(desk, 'Screening lists');
  await tap(desk, 'Upload a list');
  await pickFile(desk, /^CSV file/, 'Watch list.csv', 'Name;Wallet\nNorth Quay;0x12');
  await tap(desk, 'Upload');
  await see(desk, 'Line 2, "0x12"', 'console-screening-refused');
  await pickFile(
    desk,
    /^CSV file/,
    'Watch list.csv',
    'January;\n;\nName;Note\nQUAY, North;Fraud report',
  );
  await tap(desk, 'Upload');
  await desk.getByRole('searchbox').fill('north quay');
  await see(desk, 'On Watch list: QUAY, North', 'console-screening');

  await tap(desk, 'Back');
  await tap(desk, /^Identity checks/);
  await tap(desk, /^North Quay Trading.*List match/);
  await tap(desk, 'Approve');
  await see(desk, 'This name is on a screening list', 'console-kyc-match');
  await tap(desk, 'Close');

  await tap(desk, 'Back');
  await tap(desk, 'Accounts');
  await desk.getByRole('searchbox').fill('quay@');
  await see(desk, 'Quay Shop', 'console-accounts');
  await tap(desk, /^Quay Shop/);
  await see(desk, '€1,320.00', 'console-account');
  await tap(desk, 'Freeze account');
  await field(desk, 'Note').fill('On the watch list');
  await shoot(desk, 'console-freeze');
  await tap(desk, 'Freeze account');
  await expect(button(desk, 'Unfreeze account')).toBeVisible();
  await tap(desk, 'Audit log');
  await see(desk, 'Identity reopened', 'console-audit');
  await tap(desk, /^Account frozen/);
  await expect(detail(desk, 'Note')).toContainText('On the watch list');
  await shoot(desk, 'console-audit-entry');
});
