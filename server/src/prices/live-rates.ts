import { RATE_ONE } from '@sycee/domain/convert/rates';
import { MINUTE, SECOND } from '@sycee/domain/time';
import { min } from 'date-fns/min';
import { nodesOf } from '../chains/chain-nodes';
import type { EvmNode } from '../chains/evm/evm-node';
import type { Context } from '../runtime/context';
import { readFeeds } from './chain/feeds';
import { readPools } from './chain/pools';
import { priceSettings, priceSources } from './chain/sources';
import { readSupplies } from './chain/supplies';
import { judge } from './judge';
import type { Observation, RateSource } from './rate-source';
import { observationCache } from './sound-prices';

/** Counted from the node's newest block, so a halted chain or a lagging node prices nothing. */
const TRUSTED_FOR_MS = 3 * MINUTE;

/** One node's failure leaves the other chains' prices standing. */
const orNothing = <Value>(ctx: Context, node: EvmNode, reading: Promise<Value>) =>
  reading.catch((error) => {
    ctx.log.warn({ err: error, chain: node.chain.key }, 'cannot read prices');
    return undefined;
  });

async function readChain(ctx: Context, node: EvmNode, sources: ReturnType<typeof priceSources>) {
  const feeds = sources.feeds.filter(({ chain }) => chain === node.chain.key);
  const pools = sources.pools.filter(({ chain }) => chain === node.chain.key);
  if (feeds.length + pools.length === 0) return { feeds: [], pools: [] };
  const now = ctx.clock.now();
  const reading = Promise.all([
    node.rpc<{ timestamp: string }>('eth_getBlockByNumber', ['latest', false]),
    readFeeds(node, feeds, now),
    readPools(node, pools),
  ]);
  const [block, rounds, averages] = (await orNothing(ctx, node, reading)) ?? [];
  const observedAt = min([now, block ? Number(block.timestamp) * SECOND : now]);
  const expiresAt = new Date(observedAt.getTime() + TRUSTED_FOR_MS);
  const unread = { place: node.chain.name, usd: null, observedAt, expiresAt };
  return {
    feeds: feeds.map(({ id }, index): Observation => {
      const round = rounds?.[index];
      const until = min([expiresAt, round?.expiresAt ?? expiresAt]);
      return { ...unread, ...round, id, kind: 'feed', expiresAt: until };
    }),
    pools: pools.map(({ id, quote }, index) => ({
      unread: { ...unread, id, kind: 'pool' } satisfies Observation,
      average: averages?.[index],
      quote,
    })),
  };
}

async function read(ctx: Context): Promise<Observation[]> {
  const settings = priceSettings(ctx.env);
  const sources = priceSources(settings);
  const chains = await Promise.all(
    nodesOf(ctx, 'evm').map((node) => readChain(ctx, node, sources)),
  );
  const feeds = chains.flatMap((chain) => chain.feeds);
  const stored = [...(await observationCache.get(ctx)).values()].flat();
  // A pool's other token is never priced by a pool, so pools cannot prop each other up.
  const anchors = [...feeds, ...stored.filter(({ kind }) => kind === 'operator')];
  const pools = chains
    .flatMap((chain) => chain.pools)
    .map(({ unread, average, quote }): Observation => {
      const ofQuote = anchors.filter(({ id }) => id === quote);
      const { price } = judge(ofQuote, ctx.clock.now());
      if (!average || !price) return unread;
      const depthUsd = (average.depth * price.mid) / RATE_ONE / RATE_ONE;
      const usd = (average.price * price.mid) / RATE_ONE || null;
      return { ...unread, usd, thin: depthUsd < settings.PRICE_POOL_MIN_DEPTH_USD };
    });
  return [...feeds, ...pools];
}

async function supplies(ctx: Context): Promise<Map<string, number>> {
  const chains = await Promise.all(
    nodesOf(ctx, 'evm').map((node) => orNothing(ctx, node, readSupplies(node))),
  );
  return new Map(chains.flatMap((found) => found ?? []));
}

/** Price feeds and DEX pools, read through the operator's own nodes. */
export const liveRates = (): RateSource => ({ read, supplies });
