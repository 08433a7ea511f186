import { getBytes, type Result } from 'ethers';
import { describe, expect, test } from 'vitest';
import type { DexOrder, DexQuote, OrderFacts } from '../api/dex';
import { knownChains } from '../chains/chains';
import { orRefusal } from '../errors';
import { approveCall } from '../evm/calls';
import type { EvmFacts } from '../evm/facts';
import { pow10 } from '../money/units';
import { DAY } from '../time';
import { getDexContracts, ORDER_PROTOCOL } from './contracts';
import {
  type LimitRequest,
  planOrderFunding,
  prepareCancellation,
  prepareLimitOrder,
  signLimitOrder,
} from './limit-order';
import { type MarketRequest, planMarketTrade, prepareMarketTrade } from './market-trade';
import { hashOrder } from './order-protocol';
import { listDexPairs } from './pairs';
import { routerInterface } from './router';
import { parseSlippage } from './slippage';

type OpenOrder = OrderFacts['openOrders'][number];

const OWNER = '0x9d8A62f656a8d1615C1294fd71e9CFb3E4855A4F';
const OTHER_ADDRESS = '0x9858EfFD232B4033E47d90003D41EC34EcaEda94';
const NOW_MS = Date.UTC(2030, 0, 1);
const GWEI = pow10(9);
const getPrivateKey = () => getBytes(`0x${'46'.repeat(32)}`);

const [{ chain, base: usdc, quote: usdt }] = listDexPairs([...knownChains], 'usdc', 'usdt');
const [ethPair] = listDexPairs([chain], 'eth', 'usdt');
const { router, wrappedCoin } = getDexContracts(chain);
const facts: EvmFacts = {
  family: 'evm',
  chainId: 1,
  nonce: 4,
  balance: String(pow10(19)),
  gas: '70000',
  baseFee: String(9n * GWEI),
  tips: { slow: String(GWEI), normal: String(GWEI), fast: String(GWEI) },
  l1Fee: '0',
  token: null,
};

describe('a swap of 15 USDT with an allowance of 10', () => {
  const hop = { version: 'v3', fee: 100, tokenOut: String(usdc.contract) } as const;
  const request: MarketRequest = {
    chain,
    owner: OWNER,
    from: usdt,
    to: usdc,
    amount: 15_000_000n,
    fixedSide: 'from',
    slippageBps: 50,
  };
  const quote: DexQuote = {
    amountIn: '15000000',
    amountOut: '14990000',
    route: [hop],
    priceImpactBps: 0,
    balance: '100000000',
    allowance: '10000000',
    facts,
  };
  const trade = prepareMarketTrade(request, quote, NOW_MS);
  const planTrade = (quoteChanges: Partial<DexQuote> = {}, factChanges: Partial<EvmFacts> = {}) =>
    planMarketTrade(trade, {
      quote: { ...quote, ...quoteChanges },
      facts: { ...facts, ...factChanges },
      nowMs: NOW_MS,
    });

  test('approves 0, approves 15 and swaps, with consecutive nonces', () => {
    expect(planTrade()).toMatchObject([
      { nonce: 4, call: approveCall(String(usdt.contract), router, 0n) },
      { nonce: 5, call: approveCall(String(usdt.contract), router, 15_000_000n) },
      { nonce: 6, call: { to: router, value: 0n } },
    ]);
  });

  test('includes all three transactions in the fee', () => {
    expect(trade.steps.map(({ fee }) => fee / GWEI)).toEqual([500_000n, 500_000n, 1_600_000n]);
    expect(trade.fee).toBe(2_600_000n * GWEI);
  });

  test('encodes the owner as recipient, the input and the minimum output', () => {
    const [, calls] = routerInterface.decodeFunctionData('multicall', planTrade()[2].call.data);
    const swaps = calls.map(
      (data: string): Result => routerInterface.decodeFunctionData('exactInputSingle', data)[0],
    );
    expect(swaps.map((swap: Result) => [...swap])).toEqual([
      [usdt.contract, usdc.contract, 100n, OWNER, 15_000_000n, 14_915_050n, 0n],
    ]);
  });

  test.each<[string, Partial<DexQuote>]>([
    ['a larger input', { amountIn: '100000000' }],
    ['a zero output', { amountOut: '0' }],
    ['another output token', { route: [{ ...hop, tokenOut: wrappedCoin }] }],
    ['an unlisted intermediate token', { route: [{ ...hop, tokenOut: OTHER_ADDRESS }, hop] }],
    ['an empty route', { route: [], amountOut: '15000000' }],
    ['an output above 2^256', { amountOut: '9'.repeat(78) }],
  ])('rejects a quote with %s', (_, changes) => {
    const result = orRefusal(() => prepareMarketTrade(request, { ...quote, ...changes }, NOW_MS));
    expect(result).toMatchObject({ code: 'dex_quote_mismatch' });
  });

  test.each([{ decimals: 18 }, { contract: OTHER_ADDRESS }])(
    'rejects a verified token that the server describes with %j',
    (changes) => {
      const from = { ...usdt, ...changes };
      const result = orRefusal(() => prepareMarketTrade({ ...request, from }, quote, NOW_MS));
      expect(result).toMatchObject({ code: 'token_decimals_false' });
    },
  );

  test('rejects a fee above the chain’s ceiling', () => {
    const costlyQuote = { ...quote, facts: { ...facts, baseFee: String(100_000n * GWEI) } };
    const result = orRefusal(() => prepareMarketTrade(request, costlyQuote, NOW_MS));
    expect(result).toMatchObject({ code: 'fee_too_high' });
  });

  test('signs the reviewed terms even if the quote at signing time differs', () => {
    const route = [{ ...hop, tokenOut: wrappedCoin }, hop];
    const tips = { ...facts.tips, normal: String(500n * GWEI) };
    expect(planTrade({ amountIn: '99000000', route }, { tips, chainId: 56 })).toEqual(planTrade());
  });

  test.each<[string, Partial<DexQuote>, Partial<EvmFacts>, string]>([
    ['the output is below the minimum', { amountOut: '14915049' }, {}, 'dex_price_changed'],
    ['the base fee exceeds the cap', {}, { baseFee: String(19n * GWEI) }, 'dex_fee_changed'],
    ['the token balance has dropped', { balance: '14999999' }, {}, 'insufficient_funds'],
    [
      'gas covers only the approvals',
      {},
      { balance: String(4_000_000n * GWEI) },
      'insufficient_for_fee',
    ],
  ])('plans nothing if, at signing time, %s', (_, quoteChanges, factChanges, code) => {
    expect(orRefusal(() => planTrade(quoteChanges, factChanges))).toMatchObject({ code });
  });
});

describe('a limit order', () => {
  const request: LimitRequest = {
    pair: ethPair,
    side: 'buy',
    amount: pow10(18),
    price: 3000n * pow10(18),
    maker: OWNER,
    expiresAt: new Date(NOW_MS + DAY),
  };
  const orderFacts: OrderFacts = {
    domain: { name: '1inch Limit Order Protocol', version: '4' },
    filler: OTHER_ADDRESS,
    balance: '5000000000',
    allowance: '0',
    committed: '0',
    openOrders: [],
    facts,
  };
  const salt = new Uint8Array(12).fill(7);
  const { order } = prepareLimitOrder(request, orderFacts, NOW_MS);
  const signed = signLimitOrder(order, salt, getPrivateKey);
  const signing = { ...orderFacts, salt: signed.salt, signature: signed.signature };
  const listedOrder = { ...signed, from: order.from, to: order.to, signing };
  const prepareCancel = (changes: Partial<DexOrder>) =>
    prepareCancellation({ ...listedOrder, ...changes }, { chain, maker: OWNER, facts });

  /** An order that the maker signed earlier, as the server lists it. */
  function signOpenOrder(changes: Partial<typeof order>): OpenOrder {
    const terms = { ...order, ...changes };
    return {
      to: terms.to,
      pay: String(terms.pay),
      minimum: String(terms.minimum),
      expiresAt: terms.expiresAt.toISOString(),
      signing: { ...signing, signature: signLimitOrder(terms, salt, getPrivateKey).signature },
    };
  }
  const openOrder = signOpenOrder({ pay: 500_000_000n });
  const planCalls = (changes: Partial<OrderFacts>, side = request.side) =>
    planOrderFunding(
      prepareLimitOrder({ ...request, side }, { ...orderFacts, ...changes }, NOW_MS),
      facts,
    ).map(({ call }) => call);
  const buildApproval = (amount: bigint) =>
    approveCall(String(usdt.contract), ORDER_PROTOCOL, amount);

  test('approves its own amount plus that of the open orders', () => {
    expect(planCalls({ openOrders: [openOrder] })).toEqual([buildApproval(3_500_000_000n)]);
  });

  test('does not approve more for an overstated committed amount', () => {
    expect(planCalls({ committed: '2000000000' })).toEqual([buildApproval(3_000_000_000n)]);
  });

  test('approves once for an open order that is listed twice', () => {
    const openOrders = [openOrder, openOrder];
    expect(planCalls({ openOrders })).toEqual([buildApproval(3_500_000_000n)]);
  });

  test('does not approve for an order that has expired by the device’s clock', () => {
    const openOrders = [signOpenOrder({ pay: 500_000_000n, expiresAt: new Date(NOW_MS) })];
    expect(planCalls({ openOrders })).toEqual([buildApproval(3_000_000_000n)]);
  });

  test.each<[string, OpenOrder]>([
    ['with a raised amount', { ...openOrder, pay: '600000000' }],
    ['with a later expiry', { ...openOrder, expiresAt: new Date(NOW_MS + 2 * DAY).toISOString() }],
    ['for another token', signOpenOrder({ pay: 500_000_000n, from: usdc })],
  ])('plans nothing if the server lists an open order %s', (_, forgedOrder) => {
    const result = orRefusal(() => planCalls({ openOrders: [forgedOrder] }));
    expect(result).toMatchObject({ code: 'dex_quote_mismatch' });
  });

  test('never wraps more than its own amount', () => {
    const openOrders = [signOpenOrder({ from: ethPair.base, to: usdt, pay: 5n * pow10(18) })];
    const [wrapCall] = planCalls({ balance: '0', openOrders }, 'sell');
    expect(wrapCall).toMatchObject({ to: wrappedCoin, value: pow10(18) });
  });

  test('wraps nothing when it pays with a token', () => {
    const calls = planCalls({ balance: '3000000000', openOrders: [openOrder] });
    expect(calls).toEqual([buildApproval(3_500_000_000n)]);
  });

  test.each([
    ['buy', { pay: 3_000_000_000n }],
    ['sell', { minimum: 3_000_000_001n }],
  ] as const)('rounds a %s in the maker’s favour', (side, expected) => {
    const prepared = prepareLimitOrder(
      { ...request, side, price: request.price + 1n },
      orderFacts,
      NOW_MS,
    );
    expect(prepared.order).toMatchObject(expected);
  });

  test.each([0, 2 ** 40 * 1000])('is not signed with an expiry of %d, which means never', (ms) => {
    const endlessOrder = { ...order, expiresAt: new Date(ms) };
    const result = orRefusal(() => signLimitOrder(endlessOrder, salt, getPrivateKey));
    expect(result).toMatchObject({ code: 'dex_order_expiry_invalid' });
  });

  test('is cancelled by the hash of its own terms', () => {
    const [{ call }] = prepareCancel({}).steps;
    expect(call.to).toBe(ORDER_PROTOCOL);
    expect(`0x${call.data.slice(-64)}`).toBe(hashOrder({ ...order, salt: signed.salt }));
  });

  test.each<[string, Partial<DexOrder>]>([
    ['amount', { pay: '1' }],
    ['salt', { signing: { ...signing, salt: `0x${'08'.repeat(12)}` } }],
  ])('is not cancelled if the server lists another %s', (_, changes) => {
    const result = orRefusal(() => prepareCancel(changes));
    expect(result).toMatchObject({ code: 'dex_order_signature_invalid' });
  });
});

describe('parseSlippage', () => {
  test.each([
    ['0.1', 10],
    ['0,5 %', 50],
    ['5', 500],
  ])('parses %s', (text, expectedBps) => expect(parseSlippage(text)).toBe(expectedBps));

  test.each(['', '0.09', '5.01', '-1', 'abc'])('rejects "%s"', (text) => {
    expect(orRefusal(() => parseSlippage(text))).toMatchObject({ code: 'slippage_out_of_range' });
  });
});
