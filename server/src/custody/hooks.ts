import type { RefundReason } from '@sycee/domain/api/custody';
import type { Denomination } from '@sycee/domain/money/asset';
import type { Party } from '../auth/parties';
import type { Account } from '../ledger/accounts';
import type { Activity } from '../ledger/activity';
import type { Context, Tx } from '../runtime/context';

/** Whom a custody address is for. `ownerId` is never reused: give a UUID, not a counter. */
export interface AddressOwner {
  purpose: string;
  ownerId: string;
}

/** Any listed asset can arrive, and an EVM address receives on every EVM chain. */
export interface Deposit extends AddressOwner {
  /** The same from `seen` to `final`, also when it is dropped and seen again. */
  id: string;
  chain: string;
  address: string;
  asset: Denomination;
  /** In the ledger's units. */
  amount: bigint;
  /** Null when a user paid from their custodial account. */
  txHash: string | null;
  /** The paying address, where the chain names one. */
  sender: string | null;
  /** On a UTXO chain, the addresses that the transaction's inputs reveal. */
  inputAddresses: string[];
  /** The user who paid from their custodial account. */
  payer: Party | null;
  /** When the server first saw it, in the mempool or in a block. */
  seenAt: Date;
}

export interface Credit {
  to: Account;
  activity?: Activity[];
}

/** How a feature takes the deposits to addresses of its purpose. Batches are oldest first. */
export interface DepositReceiver {
  purpose: string;
  seen?(tx: Tx, deposits: Deposit[]): Promise<void>;
  /**
   * The id of the user who is credited for `ownerId`. With this method, a deposit from a screened
   * address is held for review as that user's case, and a reorganised credit freezes that user.
   */
  getBeneficiaryId?(ctx: Context, ownerId: string): Promise<string>;
  /** Replaced or reorganised away before it was final, or rejected in review. */
  dropped?(tx: Tx, deposits: Deposit[]): Promise<void>;
  /** Follows `dropped` when the cause is a rejection in review. */
  rejected?(tx: Tx, owner: AddressOwner): Promise<void>;
  /** Says where each deposit is posted, in order. The money has arrived, so it never refuses. */
  final(tx: Tx, deposits: Deposit[]): Promise<Credit[]>;
  /** Follows `final` in the same transaction, once the money is in those accounts. */
  posted?(tx: Tx, deposits: Deposit[]): Promise<void>;
  /**
   * The name shown to a user who withdraws to the address. That settles inside, through `final`
   * alone. Throw to refuse it; without this method it is always refused.
   */
  payee?(ctx: Context, payment: Pick<Deposit, 'ownerId' | 'chain' | 'asset'>): Promise<string>;
}

export interface PayoutNews {
  id: string;
  reference: string;
  /** `sent` comes again with each fee bump. */
  status: 'sent' | 'paid' | 'refunded';
  txHash: string | null;
  refundReason: RefundReason | null;
}

export interface PayoutWatcher {
  purpose: string;
  /** On `refunded`, the amount and the fee are already back in the account they came from. */
  changed(tx: Tx, payout: PayoutNews): Promise<void>;
}

/** A payment from a custody address that the database has no record of. */
export interface UnknownSpend {
  chain: string | null;
  asset: string | null;
  address: string | null;
  amount: bigint;
}

declare module '../runtime/feature' {
  interface Feature {
    depositReceivers?: DepositReceiver[];
    payoutWatchers?: PayoutWatcher[];
    /** True while an open record may own `spend`, which prevents booking it as a loss. */
    mayClaimSpend?(ctx: Context, spend: UnknownSpend): Promise<boolean>;
  }
}

export function receiverOf({ features }: Context, purpose: string): DepositReceiver {
  const receiver = features
    .flatMap((feature) => feature.depositReceivers ?? [])
    .find((candidate) => candidate.purpose === purpose);
  if (!receiver) throw new Error(`No feature receives deposits for ${purpose}`);
  return receiver;
}

export const watcherOf = ({ features }: Context, purpose: string) =>
  features
    .flatMap((feature) => feature.payoutWatchers ?? [])
    .find((candidate) => candidate.purpose === purpose);
