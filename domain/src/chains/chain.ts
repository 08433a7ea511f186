interface ChainBase {
  /** Stable and lower case: `ethereum`, `bitcoin`. */
  key: string;
  name: string;
  /** The chain's own coin. `asset` is its id for prices, logos and custody. */
  coin: { asset: string; symbol: string; name: string; decimals: number };
  blockSeconds: number;
  /** Blocks after which a deposit is credited. */
  confirmations: number;
  /** Prefixes, to which a hash or an address is appended. */
  explorer: { transaction: string; address: string };
}

export interface EvmChain extends ChainBase {
  family: 'evm';
  chainId: number;
}

export interface UtxoChain extends ChainBase {
  family: 'utxo';
  /** SLIP-44. */
  coinType: number;
  uriScheme: string;
  network: { bech32: string; pubKeyHash: number; scriptHash: number; wif: number };
  /** Core's `-dustrelayfee`, in base units per virtual byte. */
  dustRelayFee: number;
  genesisHash: string;
  /** No transaction is signed above either: base units per virtual byte, and in all. */
  feeCeiling: { rate: number; total: number };
  /** A past height of this chain, set as each transaction's lock time. */
  lockHeight: number;
}

export interface TronChain extends ChainBase {
  family: 'tron';
  genesisHash: string;
}

export type Chain = EvmChain | UtxoChain | TronChain;
export type Family = Chain['family'];
