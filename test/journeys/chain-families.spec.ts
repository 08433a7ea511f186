import { expect, test } from '@playwright/test';
import { fundGas, mineUntil } from '../../dev/custody/faucet';
import { openWallet } from '../../dev/world/test-wallet';
import { button, detail, tab, text } from '../support/actions';
import { browserWorld } from '../support/browser-world';
import { shoot } from '../support/shoot';
import {
  confirmSend,
  expectConfirmedAndLeave,
  readReceiveAddress,
  receiveAddress,
  review,
  startWith,
} from '../support/wallet';

const world = browserWorld({ chains: ['ethereum', 'bitcoin', 'litecoin', 'tron'] });
test.beforeAll(() => fundGas(world));

const coins = [
  { chain: 'ethereum', symbol: 'ETH', received: '2', sent: '0.1' },
  { chain: 'bitcoin', symbol: 'BTC', received: '0.1', sent: '0.01' },
  { chain: 'litecoin', symbol: 'LTC', received: '5', sent: '1.5' },
  { chain: 'tron', symbol: 'TRX', received: '900', sent: '120' },
];

for (const { chain, symbol, received, sent } of coins) {
  test(`${symbol} is received and sent on both sides`, async () => {
    const asset = symbol.toLowerCase();
    const local = world.chain(chain);
    const user = await world.signUp();
    const [first, second] = [
      await openWallet(await world.signUp()),
      await openWallet(await world.signUp()),
    ];
    const page = await world.open(user);
    const holding = button(page, new RegExp(`^${symbol} ${received} ·`));

    const address = await receiveAddress(page, symbol);
    await local.pay(address, asset, received);
    await expect(holding).toBeVisible();
    if (local.chain.family === 'utxo')
      await expect.poll(() => receiveAddress(page, symbol)).not.toBe(address);
    await review(page, symbol, await first.address(chain), sent);
    if (chain === 'tron')
      await expect(detail(page, 'Of which activation')).toContainText('1.1 TRX');
    await shoot(page, `send-review-${chain}`);
    await confirmSend(page);
    await expectConfirmedAndLeave(page);
    await expect.poll(() => first.balance(chain, asset)).toBe(sent);

    if (chain === 'tron') {
      await local.pay(address, 'usdt', '75.5');
      await expect(button(page, /^USDT 75.5 · TRON/)).toBeVisible();
      await review(page, 'USDT TRON', first.keys.tron, 'Max');
      await expect(detail(page, 'Of which energy')).toContainText('13 TRX');
      await confirmSend(page);
      await expectConfirmedAndLeave(page);
      await expect.poll(() => first.balance(chain, 'usdt')).toBe('75.5');
    }

    await tab(page, 'Custodial').click();
    await startWith(page, 'Receive', symbol);
    await expect(text(page, /The minimum is/)).toBeVisible();
    await shoot(page, `receive-custodial-${chain}`);
    await local.pay(await readReceiveAddress(page), asset, received);
    await mineUntil(world, async () => (await user.balance(asset)) === received, [local]);
    await expect(holding).toBeVisible();
    await review(page, symbol, await second.address(chain), sent);
    await expect(detail(page, 'Network fee')).toContainText(symbol);
    await confirmSend(page);
    await mineUntil(world, () => text(page, /^Confirmed$/).isVisible(), [local]);
    await expect.poll(() => second.balance(chain, asset)).toBe(sent);
    await expect.poll(world.mismatches).toEqual([]);
  });
}
