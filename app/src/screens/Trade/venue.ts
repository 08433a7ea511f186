import type { OrderKind, OrderSide } from '@sycee/domain/exchange/order';

export const VENUE_NAMES = ['cex', 'dex'] as const;
export type VenueName = (typeof VENUE_NAMES)[number];

export interface TradeAsset {
  /** An asset id, such as `eth`. */
  id: string;
  symbol: string;
}

export interface TradePair {
  base: TradeAsset;
  quote: TradeAsset;
}

/** The order form's state, shared by both venues. It is persisted while funds move. */
export interface OrderDraft {
  venue: VenueName;
  side: OrderSide;
  kind: OrderKind;
  /** In the base asset, as typed. */
  amount: string;
  /** Quote asset per base asset, as typed. A market order ignores it. */
  price: string;
  /** Time until a limit order expires. */
  lifetimeSeconds: number;
  /** The key of the DEX chain, once the user has picked one. */
  chain?: string;
}

/** A venue's evaluation of the draft. Amounts are decimal strings, undefined while unknown. */
export interface Venue {
  /** Whether the venue trades the pair; undefined while that loads. */
  isOffered: boolean | undefined;
  /** Quote asset per base asset. A limit more than 50% from it needs confirmation. */
  marketPrice?: string;
  /** Spendable at this venue, in the asset paid: the quote for a buy, the base for a sell. */
  balance?: string;
  /** What the order needs of the asset paid. Defined even when it exceeds `balance`. */
  requiredAmount?: string;
  /** The largest `amount` that `balance` covers. */
  maxAmount?: string;
  /** Quote asset paid (buy) or received (sell) after every fee, network fees included. */
  netTotal?: string;
  /** Validation errors. `requiredAmount > balance` is not one: the screen handles it. */
  amountError?: unknown;
  priceError?: unknown;
  /** Whether the draft is valid, funded and priced. */
  canReview: boolean;
}

export interface DexVenue extends Venue {
  /** The self-custody token that the order pays with, on the selected chain. */
  paidToken?: { id: string; chain: string; decimals: number };
  /** Set when the account cannot pay the network fee, which moving `paidToken` would not fix. */
  networkFeeError?: unknown;
}

export interface VenueProps<State extends Venue> {
  pair: TradePair;
  draft: OrderDraft;
  venue: State;
}

export interface PanelProps<State extends Venue> extends VenueProps<State> {
  onChange(changes: Partial<OrderDraft>): void;
}

export interface ReviewProps<State extends Venue> extends VenueProps<State> {
  /** Call once the order is accepted: it closes the sheet and clears the amount. */
  onPlaced(): void;
  onClose(): void;
}

export const getPaidAsset = ({ base, quote }: TradePair, side: OrderSide) =>
  side === 'buy' ? quote : base;

export const formatPair = ({ base, quote }: TradePair) => `${base.symbol}/${quote.symbol}`;
