import type { Chain } from '@sycee/domain/chains/chain';

/** One movement of value. Addresses are canonical, as `parseAddress` gives them. */
export interface ChainTransfer {
  /** Unique within its transaction, and the same if the transaction is mined again elsewhere. */
  position: string;
  /** Null where the chain has no single sender, as with coins. */
  from: string | null;
  to: string;
  /** Null for the chain's own coin. */
  contract: string | null;
  amount: bigint;
  /** Set for an ERC-721 item, whose amount is 1. */
  itemId?: bigint;
}

export interface ChainTransaction {
  hash: string;
  /** The account that signed and paid; null on UTXO chains. */
  sender: string | null;
  /** What only one transaction can use up: `sender:nonce` on EVM chains, `txid:vout` for coins. */
  consumes: string[];
  /** Only what took effect. On UTXO chains these are the outputs, with `vout` as the position. */
  transfers: ChainTransfer[];
  /** The address called, on account chains. */
  target?: string;
  /** It carries a call, so any coin that goes with it is not a plain payment. */
  hasData?: boolean;
  /** In a block: it reverted, so it moved nothing but its fee. */
  failed?: boolean;
  /** In a block, on account chains: all that the sender paid, in the chain's coin. */
  fee?: bigint;
  /** On UTXO chains: its bytes in hex, which prove its outputs to a signer. */
  raw?: string;
  /** On UTXO chains: the confirmations before its outputs can be spent, as for a miner's reward. */
  maturity?: number;
}

export interface ChainBlock {
  height: number;
  hash: string;
  parentHash: string;
  time: Date;
  transactions: ChainTransaction[];
  /** The node could not trace this block, so coin sent from inside a contract is missing. */
  untraced?: boolean;
}

export interface ChainReceipt {
  height: number;
  succeeded: boolean;
  /** In the chain's coin; null where the node cannot tell. */
  fee: bigint | null;
}

export interface TokenFacts {
  symbol: string;
  name: string;
  decimals: number;
}

/** A null contract is the chain's coin. */
export interface Holding {
  address: string;
  contract: string | null;
}

/** What every family's adapter does. */
export interface BaseNode<OfChain extends Chain> {
  family: OfChain['family'];
  chain: OfChain;
  /** Throws unless the node is on this chain. */
  verify(): Promise<void>;
  /** `finalHeight` is the newest block that the chain's finality rule accepts. */
  head(): Promise<{ height: number; finalHeight: number }>;
  readBlock(height: number): Promise<ChainBlock>;
  /** What a signed transaction would do, read from its bytes alone. */
  decode(signed: string): ChainTransaction;
  /**
   * Resolves when the node has the transaction, also if it had it before. A definite refusal is a
   * `SyceeError` with a 4xx status; after any other error the transaction may or may not be out.
   */
  broadcast(signed: string): Promise<void>;
  /** Null while the transaction is in no block. */
  receipt(hash: string): Promise<ChainReceipt | null>;
}

/** Chains that keep a balance per address: EVM and TRON. */
export interface AccountNode<OfChain extends Chain> extends BaseNode<OfChain> {
  /** A token that cannot be read gives null. */
  balances(holdings: Holding[]): Promise<(bigint | null)[]>;
  /** Null if the address holds no token contract. */
  tokenFacts(contract: string): Promise<TokenFacts | null>;
}
