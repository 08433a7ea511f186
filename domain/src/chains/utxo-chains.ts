import type { UtxoChain } from './chain';

export const bitcoin: UtxoChain = {
  key: 'bitcoin',
  name: 'Bitcoin',
  family: 'utxo',
  coin: { asset: 'btc', symbol: 'BTC', name: 'Bitcoin', decimals: 8 },
  blockSeconds: 600,
  confirmations: 3,
  explorer: { transaction: 'https://mempool.space/tx/', address: 'https://mempool.space/address/' },
  coinType: 0,
  uriScheme: 'bitcoin',
  network: { bech32: 'bc', pubKeyHash: 0, scriptHash: 5, wif: 128 },
  xpubVersion: 0x0488_b21e,
  dustRelayFee: 3,
  genesisHash: '000000000019d6689c085ae165831e934ff763ae46a2a6c172b3f1b60a8ce26f',
  feeCeiling: { rate: 500, total: 1_000_000 },
  lockHeight: 0,
};

export const litecoin: UtxoChain = {
  key: 'litecoin',
  name: 'Litecoin',
  family: 'utxo',
  coin: { asset: 'ltc', symbol: 'LTC', name: 'Litecoin', decimals: 8 },
  blockSeconds: 150,
  confirmations: 12,
  explorer: {
    transaction: 'https://litecoinspace.org/tx/',
    address: 'https://litecoinspace.org/address/',
  },
  coinType: 2,
  uriScheme: 'litecoin',
  network: { bech32: 'ltc', pubKeyHash: 48, scriptHash: 50, wif: 176 },
  xpubVersion: 0x0488_b21e,
  dustRelayFee: 30,
  genesisHash: '12a765e31ffd4059bada1e25190f6e98c99d9714d334efa41a195a7e7e04bfe2',
  feeCeiling: { rate: 1000, total: 10_000_000 },
  // An imported key is the same on both chains and a signature names neither. Bitcoin is decades
  // from this height, so bitcoins passed off as litecoins cannot be moved by a Litecoin send.
  lockHeight: 2_772_730,
};

export const utxoChains: readonly UtxoChain[] = [bitcoin, litecoin];
