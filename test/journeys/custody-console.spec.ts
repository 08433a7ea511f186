import { expect, test } from '@playwright/test';
import { listNetworks } from '@sycee/domain/api/custody';
import { parseEther, toQuantity } from 'ethers';
import { localEvm } from '../../dev/chains/evm/local-evm-chain';
import { mineUntilIdle, newRecipient, withdrawTo } from '../../dev/custody/checks';
import { deposit, fundGas, mineUntil } from '../../dev/custody/faucet';
import { hotAddressOf } from '../../server/src/custody/addresses';
import { button, detail, field, tab, tap, text } from '../support/actions';
import { browserWorld } from '../support/browser-world';
import { shoot } from '../support/shoot';

const chain = 'ethereum';
const world = browserWorld({ chains: [chain, 'tron'] });
test.beforeAll(() => fundGas(world));

async function openConsole(row: RegExp) {
  const page = await world.open(await world.signUp({ role: 'operator' }));
  await tab(page, 'Profile').click();
  await tap(page, /^Operator console/);
  await tap(page, row);
  return page;
}

const networkOf = async (id: string) =>
  (await world.call(listNetworks)).find(({ asset }) => asset === id);

test('an operator approves a large withdrawal and raises the threshold, both in the audit log', async () => {
  const user = await world.signUp({ displayName: 'Lantern Imports' });
  await deposit(world, user, 'usdt', '20000', chain);
  const { address: to, payments } = await newRecipient(world, chain);
  const { state } = await withdrawTo(user, { asset: 'usdt', chain, to, amount: '12500' });

  const page = await openConsole(/^Withdrawal reviews/);
  await expect(button(page, /12,500 USDT/)).toBeVisible();
  await shoot(page, 'custody-reviews');
  await tap(page, /12,500 USDT/);
  await expect(detail(page, 'To')).toContainText(to.slice(-4));
  await shoot(page, 'custody-review');
  await tap(page, 'Approve');
  await expect(text(page, 'No withdrawal or deposit is waiting.')).toBeVisible();
  await mineUntil(world, async () => (await state()).status === 'paid');
  expect(await payments('usdt')).toEqual(['12500']);

  await tap(page, 'Limits');
  await field(page, 'Review above').fill('20,000');
  await tap(page, 'Save');
  await expect(text(page, /can be read two ways/)).toBeVisible();
  await shoot(page, 'custody-withdrawal-limits');
  await field(page, 'Review above').fill('20000');
  await tap(page, 'Save');
  await expect(text(page, 'Limits saved')).toBeVisible();
  const next = await withdrawTo(user, { asset: 'usdt', chain, to, amount: '100' });
  expect((await next.state()).status).not.toBe('review');

  await tap(page, 'Back');
  await tap(page, 'Audit log');
  await tap(page, /^Settings changed Withdrawal limits/);
  await expect(detail(page, 'Review above (USD)')).toContainText('20,000');
  await shoot(page, 'console-audit-settings');
  await tap(page, 'Close');
  await tap(page, /^Withdrawal approved/);
  await expect(detail(page, 'Amount')).toContainText('12,500 USDT');
  await expect(detail(page, 'Chain')).toContainText('Ethereum');
  await shoot(page, 'console-audit-withdrawal');
});

test('an operator sees reserves against what is owed, pauses an asset and lists another', async () => {
  const user = await world.signUp();
  await deposit(world, user, 'usdt', '900', chain);
  const { address: to } = await newRecipient(world, 'tron');
  await withdrawTo(user, { asset: 'usdt', chain: 'tron', to, amount: '400' });

  const page = await openConsole(/^Assets and reserves/);
  await expect(button(page, /^USDT/)).toBeVisible();
  await shoot(page, 'custody-assets');
  await tap(page, /^USDT/);
  await expect(detail(page, 'Ethereum')).toContainText('Covered');
  await shoot(page, 'custody-asset');
  await expect(detail(page, 'TRON')).toContainText('1 withdrawal of 400 USDT is waiting.');
  await tap(detail(page, 'TRON'), 'Deposit to the reserve');
  const reserve = hotAddressOf(world.ctx, world.chain('tron').chain);
  await expect(detail(page, 'Reserve address on TRON')).toContainText(reserve.slice(0, 4));
  await shoot(page, 'custody-reserve-address');
  await tap(page, 'Close');
  await shoot(page, 'custody-asset-waiting');

  await tap(page, 'Limits');
  await field(page, 'Minimum deposit').fill('2,5');
  await shoot(page, 'custody-asset-limits');
  await tap(page, 'Save');
  await tap(page, 'Pause');
  await field(page, 'Note').fill('Issuer notice');
  await shoot(page, 'custody-pause');
  await tap(page.getByRole('dialog'), 'Pause');
  await tap(page, 'Resume');
  expect(await networkOf('usdt')).toMatchObject({ paused: true, minDeposit: '2.5' });
  await tap(page.getByRole('dialog'), 'Resume');
  await expect.poll(() => networkOf('usdt')).toMatchObject({ paused: false });

  await tap(page, 'Back');
  await tap(page, 'List a token');
  await page.getByRole('searchbox').fill('link');
  await tap(page, /^LINK/);
  await shoot(page, 'custody-list-token');
  await tap(page, 'List LINK');
  await expect.poll(() => networkOf('link')).toMatchObject({ chain });
});

test('an operator books a shortfall, and withdrawals resume', async () => {
  const local = localEvm(world.chain(chain));
  const hot = hotAddressOf(world.ctx, local.chain);
  await mineUntilIdle(world, chain);
  const left = (await local.provider.getBalance(hot)) - parseEther('0.25');
  await local.provider.send('anvil_setBalance', [hot, toQuantity(left)]);
  await world.runLoop('custody.audit.ethereum');
  expect(await networkOf('eth')).toMatchObject({ paused: true });

  const page = await openConsole(/^Incidents/);
  await expect(button(page, /^Shortfall/)).toContainText('0.25 ETH');
  await shoot(page, 'custody-incidents');
  await tap(page, /^Shortfall/);
  await field(page, 'Note').fill('Written off');
  await shoot(page, 'custody-incident');
  await tap(page, 'Close incident');
  await expect(text(page, 'Nothing has stopped withdrawals.')).toBeVisible();
  expect(await networkOf('eth')).toMatchObject({ paused: false });
  expect(await world.mismatches()).toEqual([]);
});
