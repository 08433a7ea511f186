import type { Position, Rail } from '@/core/wallet/positions';
import type { Routes } from '@/navigation/routes';

/** A draft as far as it could be read. */
export interface Intent {
  position?: Position;
  rail?: Rail;
  address?: string;
  publicId?: string;
  /** As a canonical decimal. */
  amount?: string;
  max: boolean;
}

/** Disables the pricing hook of the side that is not sending. */
export const EMPTY_INTENT: Intent = { max: false };

/** Exactly what confirming would do. Amounts are decimals. */
export interface Offer {
  amount: string;
  fee: { amount: string; symbol: string; asset: string };
  /** The most that the signature lets the fee become, and what a TRON fee is made of. */
  feeNotes: { label: 'feeAtMost' | 'bandwidth' | 'energy' | 'activation'; amount: string }[];
  /** Undefined for a transfer inside Sycee, which is instant and on no chain. */
  seconds?: number;
  balanceAfter: string;
  /** Resolves to the receipt; to nothing if the user backed out; to `outdated` for a new look. */
  send(summary: string): Promise<Routes['Transaction'] | 'outdated' | undefined>;
}

export interface Pricing {
  offer?: Offer;
  loading: boolean;
  partyName?: string;
  recipientError?: unknown;
  amountError?: unknown;
}
