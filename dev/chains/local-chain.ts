import type { Chain } from '@sycee/domain/chains/chain';
import type { Env } from '../../server/src/runtime/settings';

export interface LocalChainOptions {
  /** Keeps the chain between runs. Without it the chain is thrown away. */
  stateDir?: string;
}

/** A node on this machine. It mines a transaction when it arrives, and otherwise only when told. */
export interface LocalChain {
  chain: Chain;
  url: string;
  /** The server settings that turn this chain on. */
  env: Env;
  /** The ids of the assets that `pay` can send here. */
  assets: string[];
  /** Sends a real transaction from the faucet and mines it. Returns its hash. */
  pay(address: string, asset: string, amount: string): Promise<string>;
  mine(blocks: number): Promise<void>;
  /** Mines until everything so far is final. */
  finalize(): Promise<void>;
  /** Off, transactions wait in the mempool until `mine`. */
  setAutomine(on: boolean): Promise<void>;
  /** Replaces the newest blocks with a longer run of empty ones, dropping their transactions. */
  reorganize(depth: number): Promise<void>;
  stop(): Promise<void>;
}
