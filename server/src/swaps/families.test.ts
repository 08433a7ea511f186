import { afterEach, beforeAll, expect, test } from 'vitest';
import { holdingsOf, mineUntilIdle, withdrawTo } from '../../../dev/custody/checks';
import { depositAll, gasPayments, runCustody } from '../../../dev/custody/faucet';
import { conversionDesk } from '../../../dev/prices/conversion-desk';
import { createSwapClient, type TokenName } from '../../../dev/swaps/swap-client';
import { testWorld } from '../../../dev/world/test-world';

const world = testWorld({ chains: ['bitcoin', 'tron'], env: { ROLE: 'api' } });

const BTC: TokenName = ['btc', 'bitcoin'];
const TRX: TokenName = ['trx', 'tron'];
const USDT: TokenName = ['usdt', 'tron'];

beforeAll(async () => {
  for (const { chain } of world.chains) await runCustody(world, chain.key);
  await depositAll(world, [...gasPayments(world), ['reserve', 'usdt', '5000', 'tron']]);
});
afterEach(async () => expect(await world.mismatches()).toEqual([]));

async function setUpPaidSwap(from: TokenName, balance: string, amount: string) {
  const [asset, chain] = from;
  const client = await createSwapClient(world, await world.signUp());
  await world.chain(chain).pay(await client.wallet.address(chain), asset, balance);
  await runCustody(world, chain);
  const swap = await client.openSwap(from, USDT, amount);
  await swap.sendPayment();
  return { client, id: swap.id };
}

test.each([
  { from: BTC, balance: '0.02', amount: '0.01' },
  { from: TRX, balance: '1000', amount: '500' },
])('swaps $from to USDT on TRON', async ({ from, balance, amount }) => {
  const { client, id } = await setUpPaidSwap(from, balance, amount);
  const { status, amountOut } = await client.mineUntilClosed(id);
  expect([status, await client.wallet.balance('tron', 'usdt')]).toEqual(['completed', amountOut]);
});

test.each([
  { from: BTC, balance: '0.02', amount: '0.01' },
  { from: TRX, balance: '1000', amount: '500' },
])(
  '$from withdrawn to a quote’s address before its acceptance returns to the hot wallet',
  async ({ from, balance, amount }) => {
    const [asset, chain] = from;
    const client = await createSwapClient(world, await world.signUp());
    await world.credit(client.user, asset, balance);
    await mineUntilIdle(world, chain);
    const { unswept } = await holdingsOf(world, asset, chain);
    const quote = await client.quoteOnChain(from, USDT, amount);
    await withdrawTo(client.user, { asset, chain, amount, to: String(quote.addresses?.deposit) });
    await client.acceptQuote(quote);

    await mineUntilIdle(world, chain);

    expect(await client.user.balance(asset)).toBe(balance);
    expect(await holdingsOf(world, asset, chain)).toMatchObject({ unswept, surplus: '0' });
  },
);

test('a Bitcoin refund appears in the wallet’s history as part of the swap', async () => {
  const { client, id } = await setUpPaidSwap(BTC, '0.02', '0.01');
  await conversionDesk(world).setPrice('btc', '63000');
  await client.mineUntilClosed(id);
  expect(await client.wallet.history()).toContainEqual(
    expect.objectContaining({ type: 'swap', direction: 'in', amount: '0.01', reference: id }),
  );
});
