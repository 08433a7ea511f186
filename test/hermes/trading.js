import { parseAmount } from '@sycee/domain';
import { knownChains } from '@sycee/domain/chains/chains';
import { ORDER_SALT_BYTES, prepareLimitOrder, signLimitOrder } from '@sycee/domain/dex/limit-order';
import { planMarketTrade, prepareMarketTrade } from '@sycee/domain/dex/market-trade';
import { hashOrder } from '@sycee/domain/dex/order-protocol';
import { listDexPairs } from '@sycee/domain/dex/pairs';
import { parseSlippage } from '@sycee/domain/dex/slippage';
import { signEvm } from '@sycee/domain/evm/sign';
import { estimateOrder } from '@sycee/domain/exchange/estimate';
import { parsePairRules } from '@sycee/domain/exchange/pair';
import { exchangePolicySchema } from '@sycee/domain/exchange/policy';
import { toDecimal } from '@sycee/domain/money/units';
import { parseFeePercent } from '@sycee/domain/otc/fee-rate';
import { calculateFee, priceOrder } from '@sycee/domain/otc/pricing';
import { priceSwap } from '@sycee/domain/swaps/price-swap';
import { recoverAddress } from 'ethers';

const NOW_MS = Date.UTC(2030, 0, 1);
const USDT = { decimals: 18, precision: 6 };
const BTC = { decimals: 8, precision: 8 };
const ETHEREUM_FACTS = {
  family: 'evm',
  chainId: 1,
  nonce: 4,
  balance: '1000000000000000000',
  gas: '70000',
  baseFee: '9000000000',
  tips: { slow: '1000000000', normal: '1000000000', fast: '1000000000' },
  l1Fee: '0',
  token: null,
};

const [ethUsdtPair] = listDexPairs([...knownChains], 'eth', 'usdt');
const parseUnits = (text) => parseAmount(text, 18);

export function signDexOrder(maker, getPrivateKey) {
  const { order } = prepareLimitOrder(
    {
      pair: ethUsdtPair,
      side: 'buy',
      amount: parseUnits('1.5'),
      price: parseUnits('3000'),
      maker,
      expiresAt: new Date(NOW_MS),
    },
    {
      domain: { name: '1inch Limit Order Protocol', version: '4' },
      filler: '0x9d8A62f656a8d1615C1294fd71e9CFb3E4855A4F',
      balance: '5000000000',
      allowance: '0',
      committed: '0',
      openOrders: [],
      facts: ETHEREUM_FACTS,
    },
    NOW_MS,
  );
  const signed = signLimitOrder(order, new Uint8Array(ORDER_SALT_BYTES).fill(7), getPrivateKey);
  const signer = recoverAddress(hashOrder({ ...order, salt: signed.salt }), signed.signature);
  return { ...signed, signer };
}

export function signDexSwap(owner, getPrivateKey) {
  const [{ chain, base: usdc, quote: usdt }] = listDexPairs([ethUsdtPair.chain], 'usdc', 'usdt');
  const request = {
    chain,
    owner,
    from: usdt,
    to: usdc,
    amount: 15_000_000n,
    fixedSide: 'from',
    slippageBps: parseSlippage('0,5%'),
  };
  const quote = {
    amountIn: '15000000',
    amountOut: '14990000',
    route: [{ version: 'v3', fee: 100, tokenOut: usdc.contract }],
    priceImpactBps: 0,
    balance: '100000000',
    allowance: '0',
    facts: ETHEREUM_FACTS,
  };
  const trade = prepareMarketTrade(request, quote, NOW_MS);
  const plans = planMarketTrade(trade, { quote, facts: ETHEREUM_FACTS, nowMs: NOW_MS });
  return {
    nonces: plans.map(({ nonce }) => nonce),
    transactions: plans.map((plan) => signEvm(plan, getPrivateKey).signed),
  };
}

function calculateExchangeTotal() {
  const marketBuy = {
    pair: parsePairRules({
      base: { id: 'eth', symbol: 'ETH', decimals: 18 },
      quote: { id: 'usdt', symbol: 'USDT', decimals: 18 },
      tickSize: '0.01',
      lotSize: '0.0001',
      minTotal: '1',
    }),
    policy: exchangePolicySchema.parse({}),
    side: 'buy',
    kind: 'market',
    limitPrice: parseUnits('3090'),
    levels: [
      { price: parseUnits('3000'), amount: parseUnits('1') },
      { price: parseUnits('3050'), amount: parseUnits('1') },
    ],
  };
  return estimateOrder(marketBuy, parseUnits('1.5')).netTotal;
}

export function calculateTradeAmounts() {
  const advert = {
    ...USDT,
    side: 'sell',
    fiat: 'EUR',
    price: parseUnits('0.9215'),
    minFiat: 50_00n,
    maxFiat: 5000_00n,
  };
  const swapPricing = {
    from: USDT,
    to: BTC,
    rate: parseUnits('0.00002'),
    feeBasisPoints: 50,
    networkFee: 700n,
  };
  const otcFee = calculateFee(USDT, parseUnits('1000'), parseFeePercent('0.1'));
  return {
    otcCrypto: toDecimal(priceOrder(advert, '100', 'fiat').cryptoAmount, USDT.decimals),
    otcFee: toDecimal(otcFee, USDT.decimals),
    exchangeTotal: toDecimal(calculateExchangeTotal(), USDT.decimals),
    swapOutput: toDecimal(priceSwap(swapPricing, parseUnits('1000')).amountOut, BTC.decimals),
  };
}
