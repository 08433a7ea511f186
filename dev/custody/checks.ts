import { secp256k1 } from '@noble/curves/secp256k1.js';
import { addressOfPublicKey } from '@sycee/domain/addresses/from-public-key';
import {
  getDepositAddress,
  getWithdrawal,
  quoteWithdrawal,
  withdraw,
} from '@sycee/domain/api/custody';
import { sum, toDecimal } from '@sycee/domain/money/units';
import { requireNetwork } from '../../server/src/assets/networks';
import { nodeOf } from '../../server/src/chains/chain-nodes';
import { measure } from '../../server/src/custody/holdings';
import { openSends } from '../../server/src/custody/sends/queries';
import { openTreasury } from '../../server/src/custody/treasury';
import type { TestUser } from '../world/test-user';
import type { World } from '../world/world';
import { mineUntil, runCustody } from './faucet';

type Caller = Pick<TestUser, 'call'>;

export const depositAddressOf = async (user: Caller, chain: string) =>
  (await user.call(getDepositAddress, { params: { chain } })).address;

/** A new outside address, with what the chain's own blocks say that it has been paid. */
export async function newRecipient(world: World, chainKey: string) {
  const node = nodeOf(world.ctx, chainKey);
  const address = addressOfPublicKey(secp256k1.keygen().publicKey, node.chain);
  const { height: born } = await node.head();
  async function payments(asset: string): Promise<string[]> {
    const { contract, decimals } = await requireNetwork(world.ctx, asset, chainKey);
    const length = (await node.head()).height - born;
    const blocks = Array.from({ length }, (_, index) => node.readBlock(born + 1 + index));
    return (await Promise.all(blocks))
      .flatMap(({ transactions }) => transactions.flatMap(({ transfers }) => transfers))
      .filter((transfer) => transfer.to === address && transfer.contract === contract)
      .map(({ amount }) => toDecimal(amount, decimals));
  }
  return { address, payments };
}

/** Quotes a withdrawal and makes it at that fee. */
export async function withdrawTo(
  user: Caller,
  request: { asset: string; chain: string; to: string; amount: string },
) {
  const { fee } = await user.call(quoteWithdrawal, { body: request });
  const { transactionId: id } = await user.call(withdraw, { body: { ...request, maxFee: fee } });
  return { id, fee, state: () => user.call(getWithdrawal, { params: { id } }) };
}

/** Mines until custody has nothing more to send on a chain and all that it sent is booked. */
export async function mineUntilIdle(world: World, chainKey: string): Promise<void> {
  const local = world.chain(chainKey);
  const { db } = world.ctx;
  const pockets = db.selectFrom('custodyPockets').selectAll().where('chain', '=', chainKey);
  const unswept = () => pockets.where('amount', '>', 0n).where('sweepAt', '<=', world.clock.now());
  let lastUnswept = -1;
  async function isIdle() {
    await runCustody(world, chainKey);
    const before = lastUnswept;
    lastUnswept = (await unswept().execute()).length;
    const open = await openSends(world.ctx, chainKey).select('id').executeTakeFirst();
    return !open && (lastUnswept === 0 || lastUnswept === before);
  }
  await local.finalize();
  await mineUntil(world, isIdle, [local]);
}

/** What the node says is where, and by how much that is above the books. */
export async function holdingsOf(world: World, asset: string, chainKey: string) {
  const network = await requireNetwork(world.ctx, asset, chainKey);
  const { booked, held } = await measure(await openTreasury(world.ctx, network.chain), network);
  const text = (amount: bigint) => toDecimal(amount, network.asset.decimals);
  return {
    hot: text(held.hot),
    cold: text(held.cold),
    unswept: text(held.unswept),
    surplus: text(sum(Object.values(held)) - booked),
  };
}
