import { type Network, toLedgerUnits } from '../../assets/networks';
import type { Send } from '../tables';

// Every amount here is in the ledger's units.

export interface Route {
  network: Network;
  from: string;
  to: string;
  /** The `gasUnits` of a payout's fee quote. A route that needs far more is refused. */
  quotedGas?: number | null;
}

export interface Order extends Route {
  amount: bigint;
  /** The fee comes out of the amount, as when an address is emptied of its coin. */
  lessFee?: boolean;
}

/** In the chain's coin: what it should cost, and the most that it can. */
export interface Cost {
  fee: bigint;
  maxFee: bigint;
}

export interface Estimate extends Cost {
  /** On EVM chains only. */
  gasUnits?: number;
}

export interface Signed extends Cost {
  hash: string;
  signed: string;
  amount: bigint;
  nonce?: number;
  expiresAt?: Date;
}

/** What differs between the families of chains. */
export interface Rail {
  /** How long a signed transaction can be on its way with no sign of it at the node. */
  blindMs: number;
  /** The least that can be sent to an address. */
  minimum(network: Network, to: string): bigint;
  /** Whether or not the sender can pay it. */
  estimate(route: Route): Promise<Estimate>;
  /** What the node says now. Null where it cannot be read. */
  balances(network: Network, addresses: string[]): Promise<(bigint | null)[]>;
  /** The same, less what unmined sends have claimed. */
  spendable(network: Network, address: string): Promise<bigint>;
  /** Refuses with a coded error what would fail or cannot be paid for. */
  sign(order: Order): Promise<Signed>;
  /** The same nonce or coins at a higher fee. Null while the last attempt pays enough. */
  outbid(send: Send, signed: string): Promise<Signed | null>;
  /** False if the hot wallet has spent past the scanned height in a way the database does not know. */
  isQuiet(scannedHeight: number): Promise<boolean>;
}

export const inLedgerUnits = (coin: Network, { fee, maxFee }: Cost): Cost => ({
  fee: toLedgerUnits(coin, fee),
  maxFee: toLedgerUnits(coin, maxFee),
});
