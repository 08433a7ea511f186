import { uploadScreeningList } from '@sycee/domain/api/aml';
import { cancelWithdrawal, quoteWithdrawal } from '@sycee/domain/api/custody';
import { decideReview, listReviews } from '@sycee/domain/api/custody-console';
import {
  keepPayment,
  listOrders,
  type RefundDestination,
  refundPayment,
} from '@sycee/domain/api/merchant-orders';
import { CONFIRMATION_TIMEOUT_MS, ORDER_LIFETIME_MS } from '@sycee/domain/merchant/order';
import { MINUTE } from '@sycee/domain/time';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { localEvm } from '../../../dev/chains/evm/local-evm-chain';
import { faucetAddress } from '../../../dev/chains/utxo/faucet';
import { localUtxo } from '../../../dev/chains/utxo/start-utxo-chain';
import { newRecipient, withdrawTo } from '../../../dev/custody/checks';
import { depositAll, gasPayments, mineUntil, runCustody } from '../../../dev/custody/faucet';
import { createPayer, createTestStore, sendOnChain } from '../../../dev/merchant/test-store';
import type { CallOptions } from '../../../dev/world/api-client';
import { blockBroadcasts, blockWrites, killAt } from '../../../dev/world/breakpoints';
import { outcomeOf } from '../../../dev/world/outcome';
import { pauseAssetDuringTest } from '../../../dev/world/pause-asset';
import { testWorld } from '../../../dev/world/test-world';
import { updateUser } from '../auth/users';

const world = testWorld({ chains: ['ethereum', 'bitcoin', 'tron'], env: { ROLE: 'api' } });
const getFaucetAddress = () => localEvm(world.chain('ethereum')).faucet.address;

beforeAll(() =>
  depositAll(world, [...gasPayments(world), ['reserve', 'usdt', '1000', 'ethereum']]),
);
afterAll(async () => expect(await world.mismatches()).toEqual([]));

async function createOrderOf50() {
  const store = await createTestStore(world);
  return { store, order: await store.createOrder({ amount: '50' }) };
}

describe('payments', () => {
  test('each order has its own address', async () => {
    const { store, order } = await createOrderOf50();
    const second = await store.createOrder({ amount: '50' });
    expect(order.depositAddress).toMatch(/^0x[0-9a-fA-F]{40}$/);
    expect(second.depositAddress).not.toBe(order.depositAddress);
  });

  test('an order on TRON is paid', async () => {
    const store = await createTestStore(world);
    const order = await store.createOrder({ amount: '50', chain: 'tron' });
    expect(await store.payOnChain(order)).toMatchObject({ status: 'paid', chain: 'tron' });
  });

  test('a payment in bitcoin is settled into the settlement asset', async () => {
    const store = await createTestStore(world);
    await store.payOnChain(await store.createOrder({ asset: 'btc', amount: '0.001' }));
    expect(await store.owner.balance('usdt')).toBe('63.891935');
  });

  test('a frozen account is credited, and its coin is not converted', async () => {
    const store = await createTestStore(world);
    const order = await store.createOrder({ asset: 'btc', amount: '0.001' });
    await updateUser(world.ctx, store.owner.id, { frozen: true });
    await store.payOnChain(order);
    expect(await store.owner.balance('btc')).toBe('0.001');
  });

  test('an order below the minimum deposit has no address', async () => {
    const store = await createTestStore(world);
    expect(await store.createOrder({ amount: '0.5' })).toMatchObject({ depositAddress: null });
  });

  test('49 of 50 is underpaid with 1 due, and 1 more makes it paid', async () => {
    const { store, order } = await createOrderOf50();
    expect(await store.payOnChain(order, '49')).toMatchObject({ status: 'underpaid', due: '1' });
    expect(await store.payOnChain(order, '1')).toMatchObject({ status: 'paid', refundDue: false });
    expect(await store.owner.balance('usdt')).toBe('50');
  });

  test('40 in time and 30 at minute 16 credits 70 and flags the late 30', async () => {
    const { store, order } = await createOrderOf50();
    await store.payOnChain(order, '40');
    world.clock.advance(16 * MINUTE);
    expect(await store.payOnChain(order, '30')).toMatchObject({
      status: 'expired',
      received: '40',
      refundDue: true,
      payments: [{ refund: null }, { refund: { reason: 'late', amount: '30', status: 'due' } }],
    });
    expect(await store.owner.balance('usdt')).toBe('70');
  });

  test('a payment seen in time pays the order when it confirms after the deadline', async () => {
    const { store, order } = await createOrderOf50();
    await sendOnChain(world, order);
    await runCustody(world, 'ethereum');
    world.clock.advance(30 * MINUTE);
    await world.runLoop('merchant.expire');
    expect(await store.readOrder(order)).toMatchObject({
      status: 'awaiting',
      pending: '50',
      due: '0',
    });
    await world.chain('ethereum').finalize();
    await runCustody(world, 'ethereum');
    expect(await store.readOrder(order)).toMatchObject({ status: 'paid', pending: '0' });
  });

  test('an unconfirmed payment that is replaced is shown as seen and never credited', async () => {
    const bitcoin = localUtxo(world.chain('bitcoin'));
    const store = await createTestStore(world, { settlementAsset: 'btc' });
    const order = await store.createOrder({ amount: '0.01' });
    await bitcoin.setAutomine(false);
    const txHash = await sendOnChain(world, order);
    await world.runLoop('coins.mempool.bitcoin');
    expect((await store.readOrder(order)).payments).toMatchObject([{ txHash, status: 'seen' }]);

    await bitcoin.takeBack(txHash);
    await bitcoin.setAutomine(true);
    await bitcoin.finalize();
    await runCustody(world, 'bitcoin');
    expect(await store.readOrder(order)).toMatchObject({
      status: 'awaiting',
      due: '0.01',
      payments: [{ txHash, status: 'dropped' }],
    });
    expect(await store.owner.balance('btc')).toBe('0');
  });

  test('another asset is credited and flagged, and does not pay the order', async () => {
    const { store, order } = await createOrderOf50();
    expect(await store.payOnChain(order, '50', 'dai')).toMatchObject({
      status: 'awaiting',
      payments: [{ refund: { reason: 'wrong_asset', amount: '50' } }],
    });
    expect(await store.owner.balance('dai')).toBe('50');
  });
});

describe('a bitcoin payment that is still in the mempool at the confirmation timeout', () => {
  async function createTimedOutOrder() {
    const bitcoin = localUtxo(world.chain('bitcoin'));
    const store = await createTestStore(world);
    const order = await store.createOrder({ asset: 'btc', amount: '0.01' });
    await bitcoin.setAutomine(false);
    onTestFinished(() => bitcoin.setAutomine(true));
    await sendOnChain(world, order);
    await world.runLoop('coins.mempool.bitcoin');
    world.clock.advance(ORDER_LIFETIME_MS + CONFIRMATION_TIMEOUT_MS);
    await world.runLoop('merchant.expire');
    return { store, order };
  }

  test('no longer keeps the order open', async () => {
    const { store } = await createTimedOutOrder();
    const { items } = await store.owner.call(listOrders, { query: {} });
    expect(items).toMatchObject([{ status: 'expired', pending: '0.01' }]);
  });

  test('is credited unconverted and flagged as late when it confirms', async () => {
    const { store, order } = await createTimedOutOrder();
    await mineUntil(world, async () => (await store.readOrder(order)).pending === '0');
    expect(await store.readOrder(order)).toMatchObject({
      status: 'expired',
      payments: [{ status: 'credited', refund: { reason: 'late', amount: '0.01', status: 'due' } }],
    });
    expect(await store.owner.balance('btc')).toBe('0.01');
  });
});

describe('refunds', () => {
  /** An order of 50 that received 80 on chain. */
  async function createOverpaidOrder() {
    const { store, order } = await createOrderOf50();
    const params = { id: String((await store.payOnChain(order, '80')).payments[0]?.id) };
    const sendRefund = (destination: RefundDestination, options?: CallOptions) =>
      store.owner.call(refundPayment, { params, body: { destination } }, options);
    async function quoteDestination(address: string): Promise<RefundDestination> {
      const body = { asset: 'usdt', chain: 'ethereum', to: address };
      const { fee } = await store.owner.call(quoteWithdrawal, { body });
      return { kind: 'address', address, maxFee: fee };
    }
    const refundToAddress = async (address: string) => sendRefund(await quoteDestination(address));
    const readRefund = async () => (await store.readOrder(order)).payments[0]?.refund;
    return { store, order, params, sendRefund, quoteDestination, refundToAddress, readRefund };
  }

  test('the excess is paid to the address that the payer supplied', async () => {
    const { refundToAddress, readRefund } = await createOverpaidOrder();
    const recipient = await newRecipient(world, 'ethereum');
    await refundToAddress(recipient.address);
    expect(await readRefund()).toMatchObject({ reason: 'excess', status: 'sending' });
    await mineUntil(world, async () => (await readRefund())?.status === 'refunded');
    expect(await recipient.payments('usdt')).toEqual(['30']);
  });

  test('the sending address is refused', async () => {
    const { refundToAddress, sendRefund } = await createOverpaidOrder();
    expect(await outcomeOf(refundToAddress(getFaucetAddress().toLowerCase()))).toBe(
      'refund_to_sender',
    );
    expect(await outcomeOf(sendRefund({ kind: 'payer' }))).toBe('refund_destination_invalid');
  });

  test('the sending address of a bitcoin payment is refused', async () => {
    const store = await createTestStore(world, { settlementAsset: 'btc' });
    const { payments } = await store.payOnChain(
      await store.createOrder({ amount: '0.01' }),
      '0.02',
    );
    const address = faucetAddress(localUtxo(world.chain('bitcoin')).chain);
    const refund = store.owner.call(refundPayment, {
      params: { id: String(payments[0]?.id) },
      body: { destination: { kind: 'address', address, maxFee: '0.001' } },
    });
    expect(await outcomeOf(refund)).toBe('refund_to_sender');
  });

  test('a cancelled payout makes the refund due again', async () => {
    const { store, refundToAddress, readRefund } = await createOverpaidOrder();
    const { transactionId } = await refundToAddress(
      (await newRecipient(world, 'ethereum')).address,
    );
    await store.owner.call(cancelWithdrawal, { params: { id: transactionId } });
    expect([(await readRefund())?.status, await store.owner.balance('usdt')]).toEqual([
      'due',
      '80',
    ]);
  });

  test('concurrent refunds to a Sycee ID pay once', async () => {
    const { sendRefund } = await createOverpaidOrder();
    const payer = await world.signUp();
    const destination = { kind: 'account', publicId: payer.publicId } as const;
    const outcomes = await Promise.all(
      [sendRefund(destination), sendRefund(destination)].map(outcomeOf),
    );
    expect(outcomes.toSorted()).toEqual(['accepted', 'refund_not_due']);
    expect(await payer.balance('usdt')).toBe('30');
  });

  test('a refund to a Sycee ID whose process is killed before the commit is paid once', async () => {
    const { store, sendRefund } = await createOverpaidOrder();
    const payer = await world.signUp();
    const destination = { kind: 'account', publicId: payer.publicId } as const;
    const server = await world.spawnServer();
    const breakpoint = await blockWrites(world, 'idempotency_keys');
    const attempt = sendRefund(destination, { idempotencyKey: 'refund', via: server });
    await Promise.all([expect(attempt).rejects.toThrow(), killAt(server, breakpoint)]);

    await sendRefund(destination, { idempotencyKey: 'refund' });

    expect([await payer.balance('usdt'), await store.owner.balance('usdt')]).toEqual(['30', '50']);
  });

  test('a refund to an address whose process is killed at the broadcast is paid once', async () => {
    const { sendRefund, quoteDestination, readRefund } = await createOverpaidOrder();
    const recipient = await newRecipient(world, 'ethereum');
    const destination = await quoteDestination(recipient.address);
    const firstReply = await sendRefund(destination, { idempotencyKey: 'refund' });
    const { env } = await blockBroadcasts([world.chain('ethereum')], 'lose-reply');
    const worker = await world.spawnServer({ ...env, ROLE: 'worker' });
    await killAt(worker, { isHit: async () => (await recipient.payments('usdt')).length > 0 });

    expect(await sendRefund(destination, { idempotencyKey: 'refund' })).toEqual(firstReply);
    world.clock.advance(2 * MINUTE);
    await mineUntil(world, async () => (await readRefund())?.status === 'refunded');

    expect(await recipient.payments('usdt')).toEqual(['30']);
  });

  test('a refund to a Sycee ID is refused while the asset is paused', async () => {
    const { sendRefund } = await createOverpaidOrder();
    const { publicId } = await world.signUp();
    await pauseAssetDuringTest(world, 'usdt');
    expect(await outcomeOf(sendRefund({ kind: 'account', publicId }))).toBe('asset_paused');
  });

  test('another merchant cannot refund the payment', async () => {
    const { params } = await createOverpaidOrder();
    const { owner } = await createTestStore(world);
    const destination = { kind: 'account', publicId: owner.publicId } as const;
    const refund = owner.call(refundPayment, { params, body: { destination } });
    expect(await outcomeOf(refund)).toBe('not_found');
  });

  test('keeping the excess clears the flag', async () => {
    const { store, order, params } = await createOverpaidOrder();
    await store.owner.call(keepPayment, { params });
    expect(await store.readOrder(order)).toMatchObject({
      refundDue: false,
      payments: [{ refund: { status: 'kept' } }],
    });
  });

  test('the excess of a Sycee withdrawal to the address returns to that account', async () => {
    const { store, order } = await createOrderOf50();
    const payer = await createPayer(world, '60');
    const to = String(order.depositAddress);
    await withdrawTo(payer, { asset: 'usdt', chain: 'ethereum', to, amount: '60' });
    const params = { id: String((await store.readOrder(order)).payments[0]?.id) };
    await store.owner.call(refundPayment, { params, body: { destination: { kind: 'payer' } } });
    expect([await payer.balance('usdt'), await store.owner.balance('usdt')]).toEqual(['10', '50']);
  });
});

// Last, because it puts the faucet on a screening list.
describe('a payment from a screened address', () => {
  test.each([
    ['approve', 'paid', '50'],
    ['reject', 'awaiting', '0'],
  ] as const)('waits for review; on %s the order is %s', async (decision, status, balance) => {
    const operator = await world.signUp({ role: 'operator' });
    const body = Buffer.from(`address\n${getFaucetAddress()}`);
    await operator.call(uploadScreeningList, { query: { name: 'Watch' }, body });
    const { store, order } = await createOrderOf50();
    await sendOnChain(world, order);
    const readReview = async () => (await operator.call(listReviews)).items[0];
    await mineUntil(world, async () => (await readReview()) !== undefined);
    const review = await readReview();
    expect(review?.account.publicId).toBe(store.owner.publicId);

    const params = { id: String(review?.id) };
    await operator.call(decideReview, { params, body: { decision, note: 'Checked' } });
    expect(await store.readOrder(order)).toMatchObject({ status, pending: '0' });
    expect(await store.owner.balance('usdt')).toBe(balance);
  });
});
