import { MINUTE, SECOND } from '@sycee/domain/time';
import type { ChainNode, NodeOf } from '../chains/chain-nodes';
import { isFollowing, scanStates } from '../chains/scan-state';
import { within } from '../chains/within';
import { type Context, fromNow, perServer } from '../runtime/context';
import { announce, chainsOfWallet } from './accounts';
import { readBalances } from './holdings';
import type { Wallet, WalletChain } from './tables';

const NODE_WAIT_MS = 2.5 * SECOND;
// Balances also change with no transfer to see: rebasing, wrapping, staking rewards.
const MAX_AGE_MS = 2 * MINUTE;

export interface Freshness {
  node: ChainNode;
  watch: WalletChain;
  updatedAt: Date | null;
  outOfDate: boolean;
}

const readsUnderWay = perServer(() => new Map<string, Promise<Date | undefined>>());

/** Undefined if the node failed or is slow. A slow one's answer is announced when it comes. */
function readInTime(
  ctx: Context,
  wallet: Wallet,
  node: NodeOf<'evm' | 'tron'>,
  watch: WalletChain,
) {
  const { chain, changes } = watch;
  const underWay = readsUnderWay(ctx);
  const key = `${wallet.id}/${chain}/${changes}`;
  const joined = underWay.get(key);
  if (joined) return joined;

  const reading = readBalances(ctx, wallet, node, watch).catch((error) => {
    ctx.log.warn({ err: error, chain }, 'balances were not read');
    return undefined;
  });
  const inTime = within(NODE_WAIT_MS, reading);
  underWay.set(key, inTime);
  void Promise.all([reading, inTime]).then(([read, timely]) => {
    underWay.delete(key);
    if (read && !timely) announce(ctx, wallet, chain);
  });
  return inTime;
}

/** Reads, all at once, the chains on which the wallet changed; or also the old ones; or all. */
export async function freshen(
  ctx: Context,
  wallet: Wallet,
  which: 'changed' | 'old' | 'all',
): Promise<Freshness[]> {
  const [watches, scans] = await Promise.all([chainsOfWallet(ctx, wallet), scanStates(ctx)]);
  const isDue = ({ changes, changesRead, readAt }: WalletChain) =>
    which === 'all' ||
    changesRead < changes ||
    (which === 'old' && !!readAt && readAt < fromNow(ctx, -MAX_AGE_MS));

  async function freshenChain(node: ChainNode, watch: WalletChain): Promise<Freshness> {
    const scan = scans.get(watch.chain);
    const state = {
      node,
      watch,
      updatedAt: watch.readAt,
      outOfDate: !isFollowing(ctx, node.chain, scan),
    };
    if (node.family === 'utxo') return { ...state, updatedAt: scan?.caughtUpAt ?? null };
    if (!isDue(watch)) return state;
    const reading = readInTime(ctx, wallet, node, watch);
    // Nobody waits long for a node that the scanner cannot reach either.
    const readAt = await (!scan || scan.failing ? within(NODE_WAIT_MS / 10, reading) : reading);
    return readAt ? { ...state, updatedAt: readAt } : { ...state, outOfDate: true };
  }

  return Promise.all(
    ctx.chains.enabled.flatMap((node) => {
      const watch = watches.get(node.chain.key);
      return watch ? [freshenChain(node, watch)] : [];
    }),
  );
}
