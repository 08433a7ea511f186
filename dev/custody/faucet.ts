import { setTimeout as sleep } from 'node:timers/promises';
import { custodyError } from '@sycee/domain/api/custody';
import { SECOND } from '@sycee/domain/time';
import { requireAsset } from '../../server/src/assets/listed-assets';
import { requireNetwork } from '../../server/src/assets/networks';
import { scanLoopName } from '../../server/src/chains/watcher';
import { allocateAddress, hotAddressOf, USER } from '../../server/src/custody/addresses';
import { sendLoopName, settleLoopName } from '../../server/src/custody/loop-names';
import type { LocalChain } from '../chains/local-chain';
import type { World } from '../world/world';

const PATIENCE_MS = 40 * SECOND;
const GAS: Record<string, string> = { btc: '0.05', trx: '5000' };

type Owner = { id: string } | 'reserve';
export type Payment = [owner: Owner, asset: string, amount: string, chainKey?: string];

/** Has the server read and book a chain now, and sign what is due unless a worker does that. */
export async function runCustody(world: World, chainKey: string): Promise<void> {
  await world.runLoop(scanLoopName(chainKey));
  await world.runLoop(settleLoopName(chainKey));
  if (world.env.ROLE === 'api') await world.runLoop(sendLoopName(chainKey));
}

export async function mineUntil(
  world: World,
  isDone: () => Promise<boolean>,
  chains: LocalChain[] = world.chains,
): Promise<void> {
  const deadline = performance.now() + PATIENCE_MS;
  while (!(await isDone())) {
    if (performance.now() > deadline) throw new Error(`Mining did not bring about ${isDone}`);
    await Promise.all(
      chains.map(async (local) => {
        await local.finalize();
        await runCustody(world, local.chain.key);
      }),
    );
    await sleep(10);
  }
}

async function pay(world: World, [owner, asset, amount, chainKey]: Payment) {
  const { ctx } = world;
  const { symbol } = await requireAsset(ctx, asset);
  const local = chainKey
    ? world.chain(chainKey)
    : (world.chains.find(({ chain }) => chain.coin.asset === asset) ??
      world.chains.find(({ assets }) => assets.includes(asset)));
  if (!local) throw custodyError('network_unknown', { symbol, chain: 'the local chains' });
  const { chain } = await requireNetwork(ctx, asset, local.chain.key);
  const address =
    owner === 'reserve'
      ? hotAddressOf(ctx, chain)
      : await allocateAddress(ctx, chain.key, { purpose: USER, ownerId: owner.id });
  return { local, hash: await local.pay(address, asset, amount) };
}

/** Real deposits, mined together. One below the minimum is left waiting, as it would be. */
export async function depositAll(world: World, payments: Payment[]): Promise<string[]> {
  const paid = await Promise.all(payments.map((payment) => pay(world, payment)));
  const hashes = paid.map(({ hash }) => hash);
  const decided = world.ctx.db
    .selectFrom('custodyDeposits')
    .select('txHash')
    .distinct()
    .where('txHash', 'in', hashes)
    .where('status', '<>', 'seen');
  const areDecided = async () => (await decided.execute()).length === hashes.length;
  if (paid.length > 0) {
    await mineUntil(world, areDecided, [...new Set(paid.map(({ local }) => local))]);
  }
  return hashes;
}

/** Pays a user's deposit address, or the reserve's, and mines until it is credited. */
export const deposit = async (world: World, ...payment: Payment): Promise<string> =>
  (await depositAll(world, [payment])).join();

export const gasPayments = ({ chains }: World): Payment[] =>
  chains.map(({ chain: { key, coin } }) => ['reserve', coin.asset, GAS[coin.asset] ?? '5', key]);

/** Nothing is swept or withdrawn until the operator has deposited gas. */
export const fundGas = (world: World) => depositAll(world, gasPayments(world));
