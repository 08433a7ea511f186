import { setAssetPaused } from '@sycee/domain/api/custody-console';
import { describe, expect, onTestFinished, test } from 'vitest';
import { localEvm } from '../../../dev/chains/evm/local-evm-chain';
import { createGasBurner } from '../../../dev/custody/gas-burner';
import { outcomeOf } from '../../../dev/world/outcome';
import { updateUser } from '../../../server/src/auth/users';
import { MARKET_TIMEOUT_MS } from '../../../server/src/swaps/settle';
import { type SwapFixture, USDC, USDT } from './fixture';

export function describeExecution(fixture: SwapFixture): void {
  const {
    world,
    getOperator,
    setPrice,
    runLoops,
    finalizePayments,
    advanceClock,
    createClient,
    setUpSwap,
    readChainBalance,
  } = fixture;

  describe('execution', () => {
    test('pays the quoted output on the other chain', async () => {
      const { client, id, sendPayment, getSwap } = await setUpSwap();
      const { amountOut } = await getSwap();
      await sendPayment();
      expect(await client.mineUntilClosed(id)).toMatchObject({ status: 'completed', fee: '0.5' });
      expect(await readChainBalance(client, USDC)).toBe(amountOut);
    });

    test('stays pending until both legs are final', async () => {
      const { sendPayment, getSwap } = await setUpSwap();
      const { txHash } = await sendPayment();
      await runLoops();
      expect(await getSwap()).toMatchObject({
        status: 'awaiting_payment',
        payment: { status: 'confirming', txHash },
        payout: null,
      });
      await finalizePayments();
      expect(await getSwap()).toMatchObject({
        status: 'paying_out',
        payment: { status: 'confirmed' },
        payout: { status: 'confirming' },
      });
    });

    test('credits the account when the recipient needs far more gas than quoted', async () => {
      const client = await createClient();
      const { id, depositAddress } = await client.openSwap(USDT, ['eth', 'base'], '100');
      await localEvm(world.chain('base')).place(client.wallet.keys.evm, createGasBurner(10));
      await world.chain('ethereum').pay(depositAddress, 'usdt', '100');
      const swap = await client.mineUntilClosed(id);
      expect(swap).toMatchObject({ status: 'failed', failure: 'undeliverable' });
    });

    test('reprices within the slippage tolerance', async () => {
      const { client, id, sendPayment } = await setUpSwap();
      await sendPayment();
      await setPrice('usdc', '1.002');
      const swap = await client.mineUntilClosed(id);
      expect(swap).toMatchObject({ status: 'completed', rate: '0.99800399', fee: '0.499002' });
      expect(await readChainBalance(client, USDC)).toBe(swap.amountOut);
    });

    test('never pays more than the quoted output', async () => {
      const { sendPayment, getSwap } = await setUpSwap();
      const { amountOut } = await getSwap();
      await sendPayment();
      await setPrice('usdc', '0.98');
      await finalizePayments();
      expect(await getSwap()).toMatchObject({ status: 'paying_out', amountOut });
    });

    test('refunds the whole input below the minimum output', async () => {
      const { client, id, sendPayment } = await setUpSwap();
      await sendPayment();
      await setPrice('usdc', '1.01');
      const swap = await client.mineUntilClosed(id);
      expect(swap).toMatchObject({ status: 'failed', failure: 'slippage' });
      expect(await readChainBalance(client, USDT)).toBe('500');
      expect(await readChainBalance(client, USDC)).toBe('0');
    });

    test('refuses a user who has reached the daily refund limit', async () => {
      const { client, sendPayment } = await setUpSwap();
      await sendPayment();
      await setPrice('usdc', '1.01');
      await finalizePayments();
      const server = await world.addServer({ SWAP_MAX_DAILY_REFUNDS: '1' });
      onTestFinished(server.stop);
      const quote = await client.quoteOnChain(USDT, USDC, '100');
      expect(await outcomeOf(client.acceptQuote(quote, server))).toBe('swap_too_many_refunds');
    });

    test('waits for a missing price to return', async () => {
      const { sendPayment, getSwap } = await setUpSwap();
      await sendPayment();
      await setPrice('usdc');
      await finalizePayments();
      expect((await getSwap()).status).toBe('awaiting_payment');
      await setPrice('usdc', '1');
      await runLoops();
      expect((await getSwap()).status).toBe('paying_out');
    });

    test('refunds when the output asset stays paused', async () => {
      async function setPaused(paused: boolean) {
        await getOperator().call(setAssetPaused, { params: { id: 'usdc' }, body: { paused } });
      }
      const { sendPayment, getSwap } = await setUpSwap();
      await sendPayment();
      await setPaused(true);
      onTestFinished(() => setPaused(false));
      await finalizePayments();
      await advanceClock(MARKET_TIMEOUT_MS);
      expect(await getSwap()).toMatchObject({ status: 'refunding', failure: 'unavailable' });
    });

    test('sends nothing for a frozen account', async () => {
      const { client, sendPayment, getSwap } = await setUpSwap();
      await sendPayment();
      await updateUser(world.ctx, client.user.id, { frozen: true });
      await finalizePayments();
      expect(await getSwap()).toMatchObject({ status: 'paying_out', payout: { status: 'unsent' } });
    });
  });
}
