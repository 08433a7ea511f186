import * as api from '@sycee/domain/api/dex';
import { getCallFacts } from '@sycee/domain/api/wallets';
import {
  ORDER_SALT_BYTES,
  planOrderFunding,
  prepareCancellation,
  prepareLimitOrder,
  signLimitOrder,
} from '@sycee/domain/dex/limit-order';
import {
  type MarketTrade,
  prepareMarketTrade,
  serializeMarketTrade,
} from '@sycee/domain/dex/market-trade';
import type { TradeSide } from '@sycee/domain/dex/pairs';
import { DEFAULT_SLIPPAGE_BPS } from '@sycee/domain/dex/slippage';
import { type PricedSteps, planSteps } from '@sycee/domain/dex/steps';
import type { EvmPlan } from '@sycee/domain/evm/plan';
import { signEvm } from '@sycee/domain/evm/sign';
import { parseAmount } from '@sycee/domain/money/parse-amount';
import { RATE_DECIMALS, toDecimal } from '@sycee/domain/money/units';
import { DAY } from '@sycee/domain/time';
import type { Token } from '@sycee/domain/tokens/token';
import { verifiedOn } from '@sycee/domain/tokens/verified';
import { randomBytes } from 'ethers';
import { nodeOf } from '../../server/src/chains/chain-nodes';
import { createEvmNode } from '../../server/src/chains/evm/evm-node';
import { scanLoopName } from '../../server/src/chains/watcher';
import { getDexLoopName } from '../../server/src/dex/orders';
import { quoteTrade } from '../../server/src/dex/quote';
import { requireTrade } from '../../server/src/dex/trade';
import { localEvm } from '../chains/evm/local-evm-chain';
import { privateKeysOf } from '../world/test-keys';
import type { TestUser } from '../world/test-user';
import { openWallet } from '../world/test-wallet';
import type { World } from '../world/world';
import { startRoundTripProxy } from './round-trip-proxy';

type TraderWorld = Pick<World, 'signUp' | 'chain' | 'ctx' | 'runLoop'>;
export type TestTrader = Awaited<ReturnType<typeof connectTrader>>;

/** Signs up a new user with `balances` in self-custody. */
export async function createTrader(
  world: TraderWorld,
  chainKey: string,
  balances: Record<string, string> = {},
) {
  const trader = await connectTrader(world, chainKey, await world.signUp());
  for (const [asset, amount] of Object.entries(balances)) {
    await world.chain(chainKey).pay(trader.address, asset, amount);
  }
  return trader;
}

/** Trades for `user` through the API, with the same domain functions as the app. */
export async function connectTrader(world: TraderWorld, chainKey: string, user: TestUser) {
  const wallet = await openWallet(user);
  const local = localEvm(world.chain(chainKey));
  const node = nodeOf(world.ctx, chainKey, 'evm');
  const { chain } = node;
  const address = wallet.keys.evm;
  const privateKeyAt = privateKeysOf(user);

  function getToken(asset: string): Token {
    const token = verifiedOn(chain).find((candidate) => candidate.asset === asset);
    if (!token) throw new Error(`Chain ${chainKey} has no verified token for asset ${asset}`);
    return token;
  }
  const getNowMs = () => world.ctx.clock.now().getTime();
  const buildTradeBody = (fromAsset: string, toAsset: string) => ({
    ...wallet.params,
    from: getToken(fromAsset).id,
    to: getToken(toAsset).id,
  });
  const fetchFacts = () =>
    user.call(getCallFacts, {
      params: wallet.params,
      body: { chain: chainKey, to: address, value: '0', data: '0x' },
    });

  /** Signs and broadcasts the plans, waits until they are mined, and returns the last hash. */
  async function sendPlans(plans: EvmPlan[]) {
    let lastHash = '';
    for (const plan of plans) {
      const { hash, signed } = signEvm(plan, privateKeyAt);
      await wallet.broadcast({ chain: chainKey, signed });
      lastHash = hash;
    }
    if (lastHash) await local.waitForReceipt(lastHash);
    return lastHash;
  }

  async function sendSteps({ sender, steps, fundsError }: PricedSteps) {
    if (fundsError) throw fundsError;
    return sendPlans(planSteps(sender, steps, await fetchFacts()));
  }

  return {
    user,
    wallet,
    address,
    getToken,
    async getBalance(asset: string, owner = address) {
      const { contract, decimals } = getToken(asset);
      const [units] = await node.balances([{ address: owner, contract }]);
      return toDecimal(units ?? 0n, decimals);
    },
    /** Runs the scanner and the DEX loops once, then fetches the order. */
    async syncOrder({ id, kind }: Pick<api.DexOrder, 'id' | 'kind'>) {
      await world.runLoop(scanLoopName(chainKey));
      await world.runLoop(getDexLoopName(chainKey, kind));
      return user.call(api.getDexOrder, { params: { id } });
    },
    async prepareTrade(
      from: string,
      to: string,
      amount: string,
      fixedSide: 'from' | 'to' = 'from',
    ) {
      const body = { ...buildTradeBody(from, to), amount, fixedSide };
      const quote = await user.call(api.quoteDex, { body });
      const tokens = { from: getToken(from), to: getToken(to) };
      const request = {
        ...tokens,
        chain,
        owner: address,
        amount: parseAmount(amount, tokens[fixedSide].decimals),
        fixedSide,
        slippageBps: DEFAULT_SLIPPAGE_BPS,
      };
      return prepareMarketTrade(request, quote, getNowMs());
    },
    /** Unlike the app, this does not quote again, so a stale `trade` reaches the chain. */
    async sendTrade(trade: MarketTrade, side: TradeSide | null = null) {
      const txHash = await sendSteps(trade);
      const body = { ...wallet.params, ...serializeMarketTrade(trade), side, txHash };
      return user.call(api.registerDexTrade, { body });
    },
    /** Places an order for the native coin against USDT. The result includes the request `body`. */
    async placeLimitOrder(side: TradeSide, amount: string, price: string, lifetimeMs = DAY) {
      const coin = chain.coin.asset;
      const request = {
        pair: { chain, base: getToken(coin), quote: getToken('usdt') },
        side,
        amount: parseAmount(amount, chain.coin.decimals),
        price: parseAmount(price, RATE_DECIMALS),
        maker: address,
        expiresAt: new Date(getNowMs() + lifetimeMs),
      };
      const facts = await user.call(api.getOrderFacts, {
        body: side === 'buy' ? buildTradeBody('usdt', coin) : buildTradeBody(coin, 'usdt'),
      });
      const prepared = prepareLimitOrder(request, facts, getNowMs());
      if (prepared.fundsError) throw prepared.fundsError;
      await sendPlans(planOrderFunding(prepared, await fetchFacts()));
      const signedOrder = signLimitOrder(
        prepared.order,
        randomBytes(ORDER_SALT_BYTES),
        privateKeyAt,
      );
      const body = { ...wallet.params, ...signedOrder, side };
      return { ...(await user.call(api.placeDexOrder, { body })), body };
    },
    sendCancellation: async (order: api.DexOrder) =>
      sendSteps(prepareCancellation(order, { chain, maker: address, facts: await fetchFacts() })),
    async countQuoteRoundTrips(from: string, to: string, amount: string): Promise<number> {
      const trade = await requireTrade(world.ctx, user.id, buildTradeBody(from, to));
      const proxy = await startRoundTripProxy(local.url);
      try {
        const proxiedNode = createEvmNode(chain, proxy.url);
        await proxiedNode.verify();
        return await proxy.countRoundTrips(() =>
          quoteTrade(world.ctx, { ...trade, node: proxiedNode }, { fixedSide: 'from', amount }),
        );
      } finally {
        proxy.stop();
      }
    },
  };
}
