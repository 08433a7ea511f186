export interface MarketCoin {
  id: string;
  symbol: string;
  name: string;
  defi: boolean;
  /** Where one contract holds the whole supply. Others' supplies are the operator's to give. */
  issuedOn?: string;
}

const describe =
  (defi: boolean) =>
  (id: string, name: string, issuedOn?: string): MarketCoin => ({
    id,
    symbol: id.toUpperCase(),
    name,
    defi,
    issuedOn,
  });
const coin = describe(false);
const defi = describe(true);

/** In the order in which Markets lists them. */
export const marketCoins: readonly MarketCoin[] = [
  coin('btc', 'Bitcoin'),
  coin('eth', 'Ether'),
  coin('bnb', 'BNB'),
  coin('trx', 'TRON'),
  coin('ltc', 'Litecoin'),
  defi('uni', 'Uniswap', 'ethereum'),
  defi('aave', 'Aave', 'ethereum'),
  coin('sol', 'Solana'),
  coin('xrp', 'XRP'),
  coin('usdt', 'Tether USD'),
  coin('usdc', 'USD Coin'),
  defi('dai', 'Dai', 'ethereum'),
  coin('doge', 'Dogecoin'),
  coin('ada', 'Cardano'),
  coin('avax', 'Avalanche'),
  defi('link', 'Chainlink', 'ethereum'),
  coin('dot', 'Polkadot'),
  coin('bch', 'Bitcoin Cash'),
  coin('xlm', 'Stellar'),
  coin('pol', 'Polygon'),
  coin('shib', 'Shiba Inu'),
  coin('arb', 'Arbitrum', 'arbitrum'),
  coin('op', 'Optimism', 'optimism'),
  defi('ldo', 'Lido DAO', 'ethereum'),
  defi('crv', 'Curve DAO', 'ethereum'),
  defi('cake', 'PancakeSwap'),
  defi('comp', 'Compound', 'ethereum'),
  defi('snx', 'Synthetix', 'ethereum'),
  defi('grt', 'The Graph'),
  defi('1inch', '1inch', 'ethereum'),
  defi('sushi', 'Sushi', 'ethereum'),
  defi('yfi', 'yearn.finance', 'ethereum'),
  defi('bal', 'Balancer', 'ethereum'),
];

/** Tokens that their own contract redeems one for one, and so have the coin's sound price. */
export const WRAPPED = new Map([
  ['weth', 'eth'],
  ['wbnb', 'bnb'],
  ['wavax', 'avax'],
]);

/** A bridged copy can lose its peg, so it borrows a price for showing and never for converting. */
export const SHOWN_AS = new Map([
  ...WRAPPED,
  ['usdt0', 'usdt'],
  ['usdt-bridged', 'usdt'],
  ['usdc-bridged', 'usdc'],
  ['usdbc', 'usdc'],
  ['xdai', 'dai'],
  ['weth-bridged', 'eth'],
  ['wbtc-bridged', 'wbtc'],
  ['btcb', 'btc'],
  ['rbtc', 'btc'],
]);
