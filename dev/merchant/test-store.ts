import { payOrder } from '@sycee/domain/api/merchant-checkout';
import {
  createOrder,
  getOrder,
  type OrderRequest,
  type PaymentOrder,
} from '@sycee/domain/api/merchant-orders';
import { getStore, registerStore, type StoreProfile } from '@sycee/domain/api/merchant-store';
import { mineUntil } from '../custody/faucet';
import { apiClient, type CallOptions } from '../world/api-client';
import type { TestUser } from '../world/test-user';
import type { World } from '../world/world';

const DEFAULT_PROFILE: StoreProfile = {
  name: 'Corner Coffee',
  category: 'food',
  settlementAsset: 'usdt',
  acceptedAssets: ['usdc', 'eth', 'btc'],
};

export type TestStore = Awaited<ReturnType<typeof createTestStore>>;

/** Registers a store through the API, for `options.owner` or for a new user. */
export async function createTestStore(
  world: World,
  options: Partial<StoreProfile> & { owner?: TestUser } = {},
) {
  const { owner = await world.signUp(), ...profile } = options;
  const { apiKey } = await owner.call(registerStore, { body: { ...DEFAULT_PROFILE, ...profile } });
  const { store } = await owner.call(getStore);
  if (!store) throw new Error(`User ${owner.id} has no store after registration`);
  const readOrder = ({ id }: { id: string }) => owner.call(getOrder, { params: { id } });

  return {
    ...store,
    owner,
    apiKey,
    callWithKey: apiClient(world.url, apiKey),
    createOrder: (body: OrderRequest) => owner.call(createOrder, { body }),
    readOrder,
    /** Pays the order's address, mines until that payment is credited, and returns the order. */
    async payOnChain(order: PaymentOrder, amount = order.amount, asset = order.asset) {
      const txHash = await sendOnChain(world, order, amount, asset);
      const isCredited = async () =>
        (await readOrder(order)).payments.some(
          (payment) => payment.txHash === txHash && payment.status === 'credited',
        );
      await mineUntil(world, isCredited, [world.chain(String(order.chain))]);
      return readOrder(order);
    },
  };
}

/** Sends from the faucet to the order's address, without waiting for confirmations. */
export function sendOnChain(
  world: World,
  order: PaymentOrder,
  amount = order.amount,
  asset = order.asset,
): Promise<string> {
  const { id, chain, depositAddress } = order;
  if (!chain || !depositAddress) throw new Error(`Order ${id} has no deposit address`);
  return world.chain(chain).pay(depositAddress, asset, amount);
}

export const payFromBalance = (
  payer: TestUser,
  { id, amount }: Pick<PaymentOrder, 'id' | 'amount'>,
  options?: CallOptions,
) => payer.call(payOrder, { params: { id }, body: { amount } }, options);

/** A new user with a ledger balance that no chain backs. */
export async function createPayer(world: World, amount: string, asset = 'usdt') {
  const payer = await world.signUp({ displayName: 'Tea House' });
  await world.credit(payer, asset, amount);
  return payer;
}
