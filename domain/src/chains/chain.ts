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
  feeModel: 'eip1559' | 'legacy';
  /** `op` and `scroll` charge an L1 data fee on top of gas; `arbitrum` counts it as gas. */
  rollup: 'op' | 'scroll' | 'arbitrum' | null;
  /** With `finalized`, a block needs the node's tag of that name as well as its confirmations. */
  finality: 'depth' | 'finalized';
  /** In the chain's coin. Nothing that could cost more is signed, whatever the server says. */
  feeCeiling: string;
}

export interface UtxoChain extends ChainBase {
  family: 'utxo';
  /** SLIP-44. */
  coinType: number;
  uriScheme: string;
  network: { bech32: string; pubKeyHash: number; scriptHash: number; wif: number };
  /** The version bytes under which its node reads an extended public key. */
  xpubVersion: number;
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
