import { expect, test } from '@playwright/test';
import { openWallet } from '../../dev/world/test-wallet';
import { button, field } from '../support/actions';
import { browserWorld } from '../support/browser-world';
import { shoot } from '../support/shoot';
import { startWith } from '../support/wallet';

const world = browserWorld({ chains: ['ethereum'] });

test('with ETH selected, "0x12" is an invalid address and confirming is disabled', async () => {
  const wallet = await openWallet(await world.signUp());
  await world.chain('ethereum').pay(wallet.keys.evm, 'eth', '1');
  const page = await world.open(wallet.user);
  await expect(button(page, /^ETH 1 ·/)).toBeVisible();
  await startWith(page, 'Send', 'ETH');
  await field(page, 'Amount').fill('0.1');
  await field(page, 'To').fill(`0x${'12'.repeat(20)}`);
  await expect(button(page, 'Review and confirm')).toBeEnabled();

  await field(page, 'To').fill('0x12');
  await expect(page.getByRole('alert')).toContainText(/valid Ethereum address/);
  await expect(button(page, 'Review and confirm')).toBeDisabled();
  await shoot(page, 'send-bad-address');
});
