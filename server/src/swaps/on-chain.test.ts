import { uploadScreeningList } from '@sycee/domain/api/aml';
import { decideReview, listReviews, setAssetPaused } from '@sycee/domain/api/custody-console';
import { cancelSwap } from '@sycee/domain/api/swaps';
import { toDecimal } from '@sycee/domain/money/units';
import { HOUR, MINUTE, SECOND } from '@sycee/domain/time';
import { sql } from 'kysely';
import { afterEach, beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { depositAll, gasPayments, runCustody } from '../../../dev/custody/faucet';
import { conversionDesk } from '../../../dev/prices/conversion-desk';
import { createSwapClient, type SwapClient, type TokenName } from '../../../dev/swaps/swap-client';
import { outcomeOf } from '../../../dev/world/outcome';
import type { TestUser } from '../../../dev/world/test-user';
import { testWorld } from '../../../dev/world/test-world';
import { requireNetwork } from '../assets/networks';
import { updateUser } from '../auth/users';
import { nodeOf } from '../chains/chain-nodes';
import { scanLoopName } from '../chains/watcher';
import { transact } from '../db/transact';
import { reserveAccount } from '../ledger/accounts';
import { readBalance } from '../ledger/balances';
import { SETTLE_LOOP } from './records';
import { MARKET_TIMEOUT_MS } from './settle';

const world = testWorld({ chains: ['ethereum', 'base'], env: { ROLE: 'api' } });
const { setPrice } = conversionDesk(world);

const USDT: TokenName = ['usdt', 'ethereum'];
const USDC: TokenName = ['usdc', 'base'];
const PAYMENT_WINDOW_MS = 15 * MINUTE;
let operator: TestUser;

beforeAll(async () => {
  operator = await world.signUp({ role: 'operator' });
  await runLoops();
  await depositAll(world, [
    ...gasPayments(world),
    ['reserve', 'usdc', '10000', 'base'],
    ['reserve', 'usdt', '1000', 'ethereum'],
    ['reserve', 'dai', '1000', 'ethereum'],
  ]);
});
beforeEach(() => setPrice('usdc', '1'));
afterEach(async () => expect(await world.mismatches()).toEqual([]));

/** One turn of the worker, without mining. */
async function runLoops(): Promise<void> {
  await runCustody(world, 'ethereum');
  await world.runLoop(SETTLE_LOOP);
  await runCustody(world, 'base');
}

async function finalizePayments(): Promise<void> {
  await world.chain('ethereum').finalize();
  await runLoops();
}

async function advanceClock(ms: number): Promise<void> {
  world.clock.advance(ms);
  await runLoops();
}

const createClient = async () => createSwapClient(world, await world.signUp());

/** A user with 500 USDT, and an unpaid swap of 100 USDT on Ethereum to USDC on Base. */
async function setUpSwap() {
  const client = await createClient();
  await world.chain('ethereum').pay(client.wallet.keys.evm, 'eth', '0.1');
  await world.chain('ethereum').pay(client.wallet.keys.evm, 'usdt', '500');
  const swap = await client.openSwap(USDT, USDC, '100');
  return { client, ...swap, getSwap: () => client.getSwap(swap.id) };
}

async function readChainBalance({ wallet }: SwapClient, [asset, chain]: TokenName) {
  const { contract, decimals } = await requireNetwork(world.ctx, asset, chain);
  const node = nodeOf(world.ctx, chain, 'evm');
  const [units] = await node.balances([{ address: wallet.keys.evm, contract }]);
  return toDecimal(units ?? 0n, decimals);
}

const readReserve = () => readBalance(world.ctx, reserveAccount('usdc'));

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
      await operator.call(setAssetPaused, { params: { id: 'usdc' }, body: { paused } });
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

describe('reservations', () => {
  test('a reserve held on another chain does not cover a quote', async () => {
    const { obstacle } = await (await createClient()).quoteOnChain(USDT, ['dai', 'base'], '100');
    expect(obstacle?.code).toBe('convert_reserves_short');
  });

  test('concurrent unpaid swaps hold at most half of a reserve', async () => {
    const clients = [await createClient(), await createClient(), await createClient()];
    const outcomes = await Promise.all(
      clients.map((client) => outcomeOf(client.openSwap(USDC, ['dai', 'ethereum'], '200'))),
    );
    expect(outcomes.sort()).toEqual(['accepted', 'accepted', 'convert_reserves_short']);
  });

  test('a user has at most three unpaid swaps', async () => {
    const client = await createClient();
    const attempts = Array.from({ length: 4 }, () => outcomeOf(client.openSwap(USDT, USDC, '10')));
    const refusals = (await Promise.all(attempts)).filter((outcome) => outcome !== 'accepted');
    expect(refusals).toEqual(['swap_too_many_unpaid']);
  });

  test('a quote accepted twice at once reserves once', async () => {
    const client = await createClient();
    const quote = await client.quoteOnChain(USDT, USDC, '100');
    const reserveBefore = await readReserve();
    await Promise.all([client.acceptQuote(quote), client.acceptQuote(quote)]);
    expect(toDecimal(reserveBefore - (await readReserve()), 18)).toBe('100');
  });

  test('cancelling twice releases the reservation once', async () => {
    const reserveBefore = await readReserve();
    const { client, id } = await setUpSwap();
    const cancel = () => client.user.call(cancelSwap, { params: { id } });
    await Promise.all([cancel(), cancel()]);
    expect(await readReserve()).toBe(reserveBefore);
  });

  test('a swap whose payment was broadcast cannot be cancelled', async () => {
    const { client, id, sendPayment } = await setUpSwap();
    await sendPayment();
    const outcome = await outcomeOf(client.user.call(cancelSwap, { params: { id } }));
    expect(outcome).toBe('swap_not_cancellable');
  });

  test('another user can neither read nor cancel a swap', async () => {
    const { id } = await setUpSwap();
    const other = await createClient();
    expect(await outcomeOf(other.getSwap(id))).toBe('not_found');
    expect(await outcomeOf(other.user.call(cancelSwap, { params: { id } }))).toBe('not_found');
  });
});

describe('irregular payments', () => {
  test('partial payments add up', async () => {
    const { sendPayment, getSwap } = await setUpSwap();
    await sendPayment('60');
    await sendPayment('40');
    await finalizePayments();
    expect(await getSwap()).toMatchObject({ status: 'paying_out', credits: [] });
  });

  test('a short payment is credited to the account at the deadline', async () => {
    const { client, sendPayment, getSwap } = await setUpSwap();
    await sendPayment('60');
    await finalizePayments();
    await advanceClock(PAYMENT_WINDOW_MS);
    expect(await getSwap()).toMatchObject({ status: 'failed', failure: 'underpaid' });
    expect(await client.user.balance('usdt')).toBe('60');
  });

  test('an excess is credited to the account', async () => {
    const { client, sendPayment, getSwap } = await setUpSwap();
    await sendPayment('130');
    await finalizePayments();
    expect(await getSwap()).toMatchObject({ status: 'paying_out', credits: [{ amount: '30' }] });
    expect(await client.user.balance('usdt')).toBe('30');
  });

  test('a payment after expiry is credited to the account', async () => {
    const { client, sendPayment, getSwap } = await setUpSwap();
    await advanceClock(PAYMENT_WINDOW_MS);
    await sendPayment();
    await finalizePayments();
    expect(await getSwap()).toMatchObject({ failure: 'expired', payout: null });
    expect(await client.user.balance('usdt')).toBe('100');
  });

  test('a payment mined in time may become final after the deadline', async () => {
    const { depositAddress, getSwap } = await setUpSwap();
    await world.chain('ethereum').pay(depositAddress, 'usdt', '100');
    await advanceClock(PAYMENT_WINDOW_MS);
    await finalizePayments();
    expect((await getSwap()).status).toBe('paying_out');
  });

  test('a payment that never becomes final times out', async () => {
    const { depositAddress, getSwap } = await setUpSwap();
    await world.chain('ethereum').pay(depositAddress, 'usdt', '100');
    await advanceClock(PAYMENT_WINDOW_MS + 6 * HOUR);
    expect(await getSwap()).toMatchObject({ status: 'failed', failure: 'expired' });
  });

  test.each([
    ['dai', 'ethereum'],
    ['usdt', 'base'],
  ])('%s on %s is credited to the account and does not fund the swap', async (asset, chain) => {
    const { client, depositAddress, getSwap } = await setUpSwap();
    await world.chain(chain).pay(depositAddress, asset, '100');
    await world.chain(chain).finalize();
    await runLoops();
    expect((await getSwap()).payment?.status).toBe('unsent');
    expect(await client.user.balance(asset)).toBe('100');
  });

  test('a payment that is reorganised away pays nothing', async () => {
    const { depositAddress, getSwap } = await setUpSwap();
    await finalizePayments();
    const node = nodeOf(world.ctx, 'ethereum');
    const { height } = await node.head();
    await world.chain('ethereum').pay(depositAddress, 'usdt', '100');
    await world.runLoop(scanLoopName('ethereum'));
    expect((await getSwap()).payment?.status).toBe('confirming');
    await world.chain('ethereum').reorganize((await node.head()).height - height);
    await finalizePayments();
    expect(await getSwap()).toMatchObject({ payment: { status: 'unsent' }, payout: null });
  });
});

describe('screening', () => {
  async function listAddress({ wallet }: SwapClient): Promise<void> {
    const body = Buffer.from(`address\n${wallet.keys.evm}`);
    await operator.call(uploadScreeningList, { query: { name: 'Sanctions' }, body });
  }

  async function decideCase({ user }: SwapClient, decision: 'approve' | 'reject') {
    const { items } = await operator.call(listReviews, { query: {} });
    const id = String(items.find(({ account }) => account.publicId === user.publicId)?.id);
    await operator.call(decideReview, { params: { id }, body: { decision, note: 'Checked' } });
  }

  async function setUpScreenedPayment() {
    const swap = await setUpSwap();
    await listAddress(swap.client);
    await swap.sendPayment();
    await finalizePayments();
    return swap;
  }

  test('a payment from a listed address executes only after approval', async () => {
    const { client, getSwap } = await setUpScreenedPayment();
    expect(await getSwap()).toMatchObject({ payment: { status: 'review' }, payout: null });
    await decideCase(client, 'approve');
    await runLoops();
    expect((await getSwap()).status).toBe('paying_out');
  });

  test('a rejected payment fails the swap and credits nothing', async () => {
    const { client, getSwap } = await setUpScreenedPayment();
    await decideCase(client, 'reject');
    expect(await getSwap()).toMatchObject({ failure: 'rejected', payout: null, credits: [] });
  });

  test('a rejected payout is credited to the account with its network fee', async () => {
    const { client, depositAddress, getSwap } = await setUpSwap();
    await listAddress(client);
    await world.chain('ethereum').pay(depositAddress, 'usdt', '100');
    await finalizePayments();
    await decideCase(client, 'reject');
    expect(await getSwap()).toMatchObject({ status: 'failed', failure: 'undeliverable' });
    expect(await client.user.balance('usdc')).toBe('99.5');
  });
});

test('a worker killed between the legs pays each swap exactly once', {
  timeout: 3 * MINUTE,
}, async () => {
  const polling = { timeout: 40 * SECOND };
  async function countBlockedQueries(): Promise<number> {
    const { rows } = await sql`select from pg_stat_activity
      where datname = current_database() and wait_event = 'advisory'`.execute(world.ctx.db);
    return rows.length;
  }
  const [broadcastSwap, uncommittedSwap] = [await setUpSwap(), await setUpSwap()];
  await broadcastSwap.sendPayment();
  await uncommittedSwap.sendPayment();
  await world.chain('ethereum').finalize();

  // Holding the second user's payout lock stops the worker inside that swap's settlement.
  await transact(world.ctx, async (tx) => {
    const lockName = `payouts.${uncommittedSwap.client.user.id}`;
    await sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(tx.db);
    const worker = await world.spawnServer({ ROLE: 'all' });
    await expect
      .poll(broadcastSwap.getSwap, polling)
      .toMatchObject({ payout: { status: 'confirming' } });
    await expect.poll(countBlockedQueries, polling).toBe(1);
    await worker.kill();
  });

  for (const { client, id } of [broadcastSwap, uncommittedSwap]) {
    const { status, amountOut } = await client.mineUntilClosed(id);
    expect([status, await readChainBalance(client, USDC)]).toEqual(['completed', amountOut]);
  }
});
