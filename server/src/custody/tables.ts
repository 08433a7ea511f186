import type { ScreeningHit } from '@sycee/domain/api/aml';
import type { PayoutStatus, RefundReason } from '@sycee/domain/api/custody';
import type { IncidentKind, ReviewReason, Stall } from '@sycee/domain/api/custody-console';
import type { ColumnType, Generated, JSONColumnType, Selectable } from 'kysely';
import type { Account } from '../ledger/accounts';
import type { AddressOwner } from './hooks';

// Every amount here is in the ledger's units.

type Hits = ColumnType<ScreeningHit[], string | undefined, string>;

interface DepositsTable extends AddressOwner {
  id: string;
  seq: Generated<number>;
  chain: string;
  txHash: string;
  position: string;
  address: string;
  asset: string;
  /** What the chain's transfer named. `amount` is less where a token delivered less. */
  logged: bigint;
  amount: bigint;
  sender: string | null;
  /** The user whose case it is, once it is held for review. */
  beneficiaryId: string | null;
  /** On UTXO chains, which have no `sender`: the addresses to screen. Cleared once credited. */
  inputAddresses: Generated<string[]>;
  /** Kept while it is in the mempool, to notice a replacement. */
  consumes: string[];
  /** Null while it is in no block. */
  height: number | null;
  /** `small` waits for more to reach the minimum; `refused` was rejected in review. */
  status: 'seen' | 'dropped' | 'small' | 'review' | 'refused' | 'credited';
  /** The confirmations that its Activity row shows; null while it has no row. */
  shown: number | null;
  hits: Hits;
  seenAt: Date;
}
export type DepositRow = Selectable<DepositsTable>;

/** Money on its way out, in `hold/payout:<id>` until it is paid or refunded. */
interface PayoutsTable {
  id: string;
  purpose: string;
  reference: string;
  userId: string;
  /** Where it came from, and where a refund goes. */
  source: JSONColumnType<Account>;
  chain: string;
  asset: string;
  recipient: string;
  amount: bigint;
  feeAsset: string;
  fee: bigint;
  /** The EVM gas units that `fee` was priced for. */
  quotedGas: number | null;
  usdValue: bigint | null;
  status: PayoutStatus;
  reviewReason: ReviewReason | null;
  hits: Hits;
  stall: Stall | null;
  refundReason: RefundReason | null;
  note: string | null;
  createdAt: Date;
}
export type Payout = Selectable<PayoutsTable>;

/** What a mined transaction did to custody's addresses. Amounts are digit strings. */
export interface Effect {
  version: 1;
  hash: string;
  fee: string;
  /** The fee is among them. */
  changes: { address: string; asset: string; amount: string }[];
}

/** One use of a nonce or of some coins, however often it is signed again. */
interface SendsTable {
  id: string;
  seq: Generated<number>;
  chain: string;
  /** A `found` one was first met in a block. */
  kind: 'payout' | 'sweep' | 'topup' | 'cold' | 'found';
  payoutId: string | null;
  /** Null for a sweep of many coins. */
  sender: string | null;
  recipient: string | null;
  asset: string;
  amount: bigint;
  nonce: number | null;
  consumes: string[];
  expiresAt: Date | null;
  /** Taken from the reserve into `hold/gas:<id>`. */
  gasHeld: bigint;
  /** The block that decided it: it was mined there, or with no `effect`, made impossible. */
  height: number | null;
  effect: ColumnType<Effect | null, string | null | undefined, string | null>;
  settled: Generated<boolean>;
  resendAt: Date | null;
}
export type Send = Selectable<SendsTable>;

interface IncidentsTable {
  id: string;
  /** Only one incident with a key is open at a time. */
  key: string;
  kind: IncidentKind;
  asset: string | null;
  chain: string | null;
  amount: bigint;
  txHash: string | null;
  address: string | null;
  userId: string | null;
  createdAt: Date;
  closedAt: Date | null;
}
export type IncidentRow = Selectable<IncidentsTable>;

declare module '../db/tables' {
  interface Tables {
    custodyOrigin: { xpub: string; chains: string[]; database: string };
    /** `space` is `evm`, or a chain's key. */
    custodyAddresses: AddressOwner & { address: string; space: string };
    custodyDeposits: DepositsTable;
    /** What each address holds, counting only what is final and booked. */
    custodyPockets: {
      chain: string;
      address: string;
      asset: string;
      amount: bigint;
      sweepAt: Date | null;
    };
    custodyCoins: {
      chain: string;
      outpoint: string;
      address: string;
      value: bigint;
      height: number | null;
      /** The confirmations that a mining reward or an MWEB peg-out needs before it can be spent. */
      maturity: Generated<number>;
      spentHeight: number | null;
      /** Set on an output that may be spent before it is final, because that send made it. */
      sendId: string | null;
    };
    custodyPayouts: PayoutsTable;
    custodySends: SendsTable;
    custodyAttempts: {
      seq: Generated<number>;
      chain: string;
      hash: string;
      sendId: string;
      /** Null for one that was first met in a block. */
      signed: string | null;
      createdAt: Date;
    };
    custodyIncidents: IncidentsTable;
  }
}
