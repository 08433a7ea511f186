import type { Swap } from '@sycee/domain/api/swaps';
import type { ChainRoute, SwapTerms } from './terms';

// awaiting_payment → paying_out → completed, or awaiting_payment → refunding → failed.
// The first two can also go straight to failed. A custodial swap is inserted as completed.

export interface SwapRow extends SwapTerms, Pick<Swap, 'reference' | 'status' | 'failure'> {
  userId: string;
  /** The final payments applied to `amountIn`, which it never exceeds. */
  amountReceived: bigint;
  paymentTxHash: string | null;
  /** When `amountReceived` reached `amountIn`. */
  fundedAt: Date | null;
  /** Custody's payout of the output or of the refund. A swap starts at most one. */
  payoutId: string | null;
  payoutTxHash: string | null;
  payBy: Date;
  createdAt: Date;
}

export type OnChainSwap = SwapRow & { route: ChainRoute };

declare module '../db/tables' {
  interface Tables {
    swaps: SwapRow;
    /** Amounts that a swap moved to its user's custodial account. */
    swapCredits: { swapId: string; asset: string; amount: bigint };
  }
}

export const swapMigrations = {
  '1050_swaps': `
    create table swaps (
      id uuid primary key,
      user_id uuid not null references users,
      reference text not null,
      status text not null,
      failure text,
      from_asset text not null,
      to_asset text not null,
      route jsonb,
      amount_in numeric(78, 0) not null,
      amount_out numeric(78, 0) not null,
      minimum_out numeric(78, 0) not null check (minimum_out between 1 and amount_out),
      rate numeric(78, 0) not null,
      fee_basis_points smallint not null,
      fee numeric(78, 0) not null,
      network_fee numeric(78, 0) not null,
      usd_cents numeric(78, 0) not null,
      amount_received numeric(78, 0) not null check (amount_received between 0 and amount_in),
      payment_tx_hash text,
      funded_at timestamptz,
      payout_id uuid,
      payout_tx_hash text,
      pay_by timestamptz not null,
      created_at timestamptz not null
    );
    create index on swaps (user_id, id);
    create index on swaps (to_asset) where status = 'awaiting_payment';

    create table swap_credits (
      swap_id uuid not null references swaps,
      asset text not null,
      amount numeric(78, 0) not null check (amount > 0)
    );
    create index on swap_credits (swap_id)`,

  '1051_swap_indexes': `
    create index on swaps (user_id, created_at) where failure = 'slippage';
    create index on swaps (user_id, id) where status in ('awaiting_payment', 'paying_out', 'refunding');
    create index on swaps ((route ->> 'depositAddress'));
    create index on swaps (payout_tx_hash) where payout_tx_hash is not null`,
};
