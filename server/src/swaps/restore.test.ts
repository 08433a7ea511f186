import { closeIncident, type Incident, listIncidents } from '@sycee/domain/api/custody-console';
import { cancelSwap, getSwap, type SwapDetail } from '@sycee/domain/api/swaps';
import { DAY } from '@sycee/domain/time';
import { beforeAll, describe, expect, test } from 'vitest';
import { mineUntilIdle } from '../../../dev/custody/checks';
import { depositAll, gasPayments, runCustody } from '../../../dev/custody/faucet';
import { conversionDesk } from '../../../dev/prices/conversion-desk';
import { createSwapClient } from '../../../dev/swaps/swap-client';
import { createBackup, hasPgDump } from '../../../dev/world/backup';
import { outcomeOf } from '../../../dev/world/outcome';
import type { TestUser } from '../../../dev/world/test-user';
import { testWorld } from '../../../dev/world/test-world';
import type { World } from '../../../dev/world/world';
import { SETTLE_LOOP } from './records';
import { MARKET_TIMEOUT_MS } from './settle';

const CHAINS = ['ethereum', 'base'];

describe.runIf(hasPgDump())('a day-old backup with swaps that closed after it', () => {
  const world = testWorld({ chains: CHAINS, env: { ROLE: 'api' } });
  let restored: World;
  let user: TestUser;
  let operator: TestUser;
  let paidSwap: SwapDetail;
  let refundedSwap: SwapDetail;
  let unsettledSwap: { id: string };

  const readSwap = ({ id }: { id: string }) => user.call(getSwap, { params: { id } });
  const readIncidents = async () => (await operator.call(listIncidents, { query: {} })).items;
  const closeOne = ({ id, amount }: Incident) =>
    operator.call(closeIncident, { params: { id }, body: { amount, note: 'Restored' } });

  async function runWorker(): Promise<void> {
    for (const chain of CHAINS) await runCustody(restored, chain);
    await restored.runLoop(SETTLE_LOOP);
  }

  beforeAll(async () => {
    const { setPrice } = conversionDesk(world);
    for (const chain of CHAINS) await runCustody(world, chain);
    await depositAll(world, [
      ...gasPayments(world),
      ['reserve', 'usdc', '5000', 'base'],
      ['reserve', 'usdt', '5000', 'ethereum'],
    ]);
    const client = await createSwapClient(world, await world.signUp());
    async function openSwap(amount: string) {
      const swap = await client.openSwap(['usdt', 'ethereum'], ['usdc', 'base'], amount);
      const sendPayment = () => world.chain('ethereum').pay(swap.depositAddress, 'usdt', amount);
      return { id: swap.id, sendPayment };
    }
    const swaps = [await openSwap('100'), await openSwap('200'), await openSwap('300')] as const;
    const restoreBackup = await createBackup(world);

    await setPrice('usdc', '1.002');
    await swaps[0].sendPayment();
    paidSwap = await client.mineUntilClosed(swaps[0].id);
    await setPrice('usdc', '1.01');
    await swaps[1].sendPayment();
    refundedSwap = await client.mineUntilClosed(swaps[1].id);
    await swaps[2].sendPayment();
    unsettledSwap = swaps[2];
    await mineUntilIdle(world, 'ethereum');

    restored = await restoreBackup();
    restored.clock.advance(DAY);
    user = await restored.signUp(client.user);
    operator = await restored.signUp({ role: 'operator' });
    return restored.stop;
  });

  test('a swap cannot be cancelled', async () => {
    const cancellation = user.call(cancelSwap, { params: { id: paidSwap.id } });
    expect(await outcomeOf(cancellation)).toBe('withdrawals_paused');
  });

  test('a swap does not expire before its payment is rescanned', async () => {
    await restored.runLoop(SETTLE_LOOP);
    expect((await readSwap(paidSwap)).status).toBe('awaiting_payment');
  });

  test('its payout cannot be booked as a loss', async () => {
    await runCustody(restored, 'base');
    const spends = (await readIncidents()).filter(({ amount }) => amount === paidSwap.amountOut);
    const outcomes = await Promise.all(spends.map((spend) => outcomeOf(closeOne(spend))));
    expect(outcomes).toEqual(['incident_claimed']);
  });

  test('a paid swap completes with its original transaction', async () => {
    await runWorker();
    expect(await readSwap(paidSwap)).toMatchObject({
      status: 'completed',
      amountOut: paidSwap.amountOut,
      payout: { txHash: paidSwap.payout?.txHash },
    });
  });

  test('a refunded swap fails with its original refund', async () => {
    expect(await readSwap(refundedSwap)).toMatchObject({
      status: 'failed',
      credits: [],
      payout: { status: 'confirmed', txHash: refundedSwap.payout?.txHash },
    });
  });

  test('a swap with no second leg is not refunded while the restore is open', async () => {
    restored.clock.advance(MARKET_TIMEOUT_MS);
    await runWorker();
    expect(await readSwap(unsettledSwap)).toMatchObject({ status: 'awaiting_payment' });
  });

  test('no loss remains to be booked', async () => {
    expect((await readIncidents()).filter(({ amount }) => amount !== '0')).toEqual([]);
    expect(await restored.mismatches()).toEqual([]);
  });

  test('the swap with no second leg executes once the incidents are closed', async () => {
    for (const incident of await readIncidents()) await closeOne(incident);
    await conversionDesk(restored).setPrice('usdc', '1');
    await runWorker();
    expect((await readSwap(unsettledSwap)).status).toBe('paying_out');
  });
});
