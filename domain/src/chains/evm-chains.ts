import type { EvmChain } from './chain';

type Row = Pick<
  EvmChain,
  'key' | 'name' | 'chainId' | 'blockSeconds' | 'confirmations' | 'feeCeiling'
> &
  Partial<Pick<EvmChain, 'coin' | 'feeModel' | 'rollup' | 'finality'>> & { explorer: string };

export const evmCoin = (symbol: string, name: string) => ({
  asset: symbol.toLowerCase(),
  symbol,
  name,
  decimals: 18,
});

/** Explorer paths follow EIP-3091. */
export const evmChain = ({ explorer, ...row }: Row): EvmChain => ({
  family: 'evm',
  coin: evmCoin('ETH', 'Ethereum'),
  feeModel: 'eip1559',
  rollup: null,
  finality: 'depth',
  explorer: { transaction: `${explorer}/tx/`, address: `${explorer}/address/` },
  ...row,
});

const opStack = {
  rollup: 'op',
  finality: 'finalized',
  blockSeconds: 2,
  confirmations: 10,
  feeCeiling: '0.005',
} as const;

// biome-ignore format: one chain a line
const rows: Row[] = [
  { key: 'ethereum', name: 'Ethereum', chainId: 1, blockSeconds: 12, confirmations: 12, finality: 'finalized', feeCeiling: '0.05', explorer: 'https://etherscan.io' },
  { ...opStack, key: 'base', name: 'Base', chainId: 8453, blockSeconds: 0.2, explorer: 'https://basescan.org' },
  { key: 'bsc', name: 'BNB Chain', chainId: 56, coin: evmCoin('BNB', 'BNB'), blockSeconds: 0.75, confirmations: 15, finality: 'finalized', feeModel: 'legacy', feeCeiling: '0.05', explorer: 'https://bscscan.com' },
  { key: 'polygon', name: 'Polygon', chainId: 137, coin: evmCoin('POL', 'Polygon'), blockSeconds: 2, confirmations: 16, finality: 'finalized', feeCeiling: '50', explorer: 'https://polygonscan.com' },
  { key: 'arbitrum', name: 'Arbitrum One', chainId: 42161, blockSeconds: 0.25, confirmations: 20, finality: 'finalized', rollup: 'arbitrum', feeCeiling: '0.01', explorer: 'https://arbiscan.io' },
  { ...opStack, key: 'optimism', name: 'OP Mainnet', chainId: 10, explorer: 'https://optimistic.etherscan.io' },
  { key: 'avalanche', name: 'Avalanche', chainId: 43114, coin: evmCoin('AVAX', 'Avalanche'), blockSeconds: 1.7, confirmations: 6, feeCeiling: '1', explorer: 'https://snowtrace.io' },
  { key: 'gnosis', name: 'Gnosis', chainId: 100, coin: evmCoin('XDAI', 'xDAI'), blockSeconds: 5, confirmations: 12, finality: 'finalized', feeCeiling: '5', explorer: 'https://gnosisscan.io' },
  { key: 'linea', name: 'Linea', chainId: 59144, blockSeconds: 2, confirmations: 60, feeCeiling: '0.01', explorer: 'https://lineascan.build' },
  { key: 'scroll', name: 'Scroll', chainId: 534352, blockSeconds: 3, confirmations: 10, finality: 'finalized', rollup: 'scroll', feeCeiling: '0.005', explorer: 'https://scrollscan.com' },
  { ...opStack, key: 'blast', name: 'Blast', chainId: 81457, explorer: 'https://blastscan.io' },
  { key: 'celo', name: 'Celo', chainId: 42220, coin: evmCoin('CELO', 'Celo'), blockSeconds: 1, confirmations: 10, finality: 'finalized', feeCeiling: '20', explorer: 'https://celoscan.io' },
  { key: 'sonic', name: 'Sonic', chainId: 146, coin: evmCoin('S', 'Sonic'), blockSeconds: 0.63, confirmations: 6, feeCeiling: '50', explorer: 'https://sonicscan.org' },
  { key: 'cronos', name: 'Cronos', chainId: 25, coin: evmCoin('CRO', 'Cronos'), blockSeconds: 1, confirmations: 12, feeCeiling: '100', explorer: 'https://explorer.cronos.org' },
  { ...opStack, key: 'opbnb', name: 'opBNB', chainId: 204, coin: evmCoin('BNB', 'BNB'), blockSeconds: 0.5, confirmations: 20, feeCeiling: '0.02', explorer: 'https://opbnb.bscscan.com' },
  { ...opStack, key: 'unichain', name: 'Unichain', chainId: 130, blockSeconds: 1, explorer: 'https://uniscan.xyz' },
  { ...opStack, key: 'worldchain', name: 'World Chain', chainId: 480, explorer: 'https://worldscan.org' },
  { ...opStack, key: 'ink', name: 'Ink', chainId: 57073, explorer: 'https://explorer.inkonchain.com' },
  { ...opStack, key: 'soneium', name: 'Soneium', chainId: 1868, explorer: 'https://soneium.blockscout.com' },
  { ...opStack, key: 'zora', name: 'Zora', chainId: 7777777, explorer: 'https://explorer.zora.energy' },
  { ...opStack, key: 'mode', name: 'Mode', chainId: 34443, explorer: 'https://modescan.io' },
  { ...opStack, key: 'fraxtal', name: 'Fraxtal', chainId: 252, coin: evmCoin('FRAX', 'Frax'), feeCeiling: '10', explorer: 'https://fraxscan.com' },
  { ...opStack, key: 'bob', name: 'BOB', chainId: 60808, explorer: 'https://explorer.gobob.xyz' },
  { key: 'berachain', name: 'Berachain', chainId: 80094, coin: evmCoin('BERA', 'Berachain'), blockSeconds: 2, confirmations: 6, feeCeiling: '10', explorer: 'https://berascan.com' },
  { key: 'sei', name: 'Sei', chainId: 1329, coin: evmCoin('SEI', 'Sei'), blockSeconds: 0.4, confirmations: 12, feeCeiling: '50', explorer: 'https://seiscan.io' },
  { key: 'hyperevm', name: 'HyperEVM', chainId: 999, coin: evmCoin('HYPE', 'Hyperliquid'), blockSeconds: 1, confirmations: 6, feeCeiling: '0.5', explorer: 'https://hyperevmscan.io' },
  { key: 'kaia', name: 'Kaia', chainId: 8217, coin: evmCoin('KAIA', 'Kaia'), blockSeconds: 1, confirmations: 6, feeModel: 'legacy', feeCeiling: '50', explorer: 'https://kaiascan.io' },
  { key: 'taiko', name: 'Taiko', chainId: 167000, blockSeconds: 2, confirmations: 10, finality: 'finalized', feeCeiling: '0.005', explorer: 'https://taikoscan.io' },
  { key: 'apechain', name: 'ApeChain', chainId: 33139, coin: evmCoin('APE', 'ApeCoin'), blockSeconds: 1, confirmations: 20, finality: 'finalized', rollup: 'arbitrum', feeCeiling: '20', explorer: 'https://apescan.io' },
  { key: 'core', name: 'Core', chainId: 1116, coin: evmCoin('CORE', 'Core'), blockSeconds: 3, confirmations: 30, feeModel: 'legacy', feeCeiling: '20', explorer: 'https://scan.coredao.org' },
  { key: 'flare', name: 'Flare', chainId: 14, coin: evmCoin('FLR', 'Flare'), blockSeconds: 2, confirmations: 6, feeCeiling: '200', explorer: 'https://flare-explorer.flare.network' },
  { key: 'monad', name: 'Monad', chainId: 143, coin: evmCoin('MON', 'Monad'), blockSeconds: 0.3, confirmations: 6, finality: 'finalized', feeCeiling: '200', explorer: 'https://monadscan.com' },
  { key: 'plasma', name: 'Plasma', chainId: 9745, coin: evmCoin('XPL', 'Plasma'), blockSeconds: 1, confirmations: 12, feeCeiling: '20', explorer: 'https://plasmascan.to' },
  { key: 'kava', name: 'Kava', chainId: 2222, coin: evmCoin('KAVA', 'Kava'), blockSeconds: 6, confirmations: 6, feeModel: 'legacy', feeCeiling: '20', explorer: 'https://kavascan.com' },
  { key: 'fantom', name: 'Fantom', chainId: 250, coin: evmCoin('FTM', 'Fantom'), blockSeconds: 1, confirmations: 6, feeCeiling: '50', explorer: 'https://ftmscan.com' },
  { key: 'rootstock', name: 'Rootstock', chainId: 30, coin: evmCoin('RBTC', 'Rootstock Bitcoin'), blockSeconds: 30, confirmations: 24, feeModel: 'legacy', feeCeiling: '0.0003', explorer: 'https://explorer.rsk.co' },
  { key: 'metis', name: 'Metis', chainId: 1088, coin: evmCoin('METIS', 'Metis'), blockSeconds: 2, confirmations: 60, feeModel: 'legacy', feeCeiling: '1', explorer: 'https://explorer.metis.io' },
];

export const evmChains: readonly EvmChain[] = rows.map(evmChain);
