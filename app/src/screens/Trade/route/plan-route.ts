import type { OrderSide } from '@sycee/domain/exchange/order';
import { greatest, least, roundToPlaces, toDecimal } from '@sycee/domain/money/units';
import type { Position, Rail } from '@/core/wallet/positions';
import type { Side } from '@/stores/settings';
import { COMMON_DECIMALS, parseCommonUnits } from '../amounts';
import type { OrderDraft, Venue, VenueName } from '../venue';

const MARKET_BUY_MARGIN_PERCENT = 1n;
const TRANSFER_DECIMAL_PLACES: Record<OrderSide, number> = { buy: 2, sell: 8 };

export interface TransferPlan {
  from: Side;
  tokenId: string;
  chain: Rail['chain'];
  amount: string;
}

export interface RouteInput {
  draft: Pick<OrderDraft, 'venue' | 'side' | 'kind' | 'amount'>;
  venue: Pick<Venue, 'balance' | 'requiredAmount'>;
  paidAssetId: string;
  /** The chain that a DEX order trades on. */
  dexChainKey?: string;
  positions: Record<Side, Position[]>;
}

const parseOrZero = (text: string | undefined) => parseCommonUnits(text) ?? 0n;

/** Undefined unless both venues price the whole order, and differently. */
export function findBetterVenue(
  side: OrderSide,
  venues: Record<VenueName, Pick<Venue, 'netTotal'>>,
): VenueName | undefined {
  const cexTotal = parseCommonUnits(venues.cex.netTotal);
  const dexTotal = parseCommonUnits(venues.dex.netTotal);
  if (cexTotal === undefined || dexTotal === undefined || cexTotal === dexTotal) return undefined;
  const isCexBetter = side === 'buy' ? cexTotal < dexTotal : cexTotal > dexTotal;
  return isCexBetter ? 'cex' : 'dex';
}

/** At `COMMON_DECIMALS`. Zero while either figure is unknown. */
export function calculateShortfall({ balance, requiredAmount }: RouteInput['venue']): bigint {
  if (balance === undefined) return 0n;
  return greatest(0n, parseOrZero(requiredAmount) - parseOrZero(balance));
}

/** Extra funds to move, for costs that can rise during the transfer. */
function calculateMargin({ draft, venue }: RouteInput): bigint {
  const requiredAmount = parseOrZero(venue.requiredAmount);
  // What a sell requires beyond its amount is a network fee in the same asset; this doubles it.
  if (draft.side === 'sell') return requiredAmount - parseOrZero(draft.amount);
  return draft.kind === 'market' ? (requiredAmount * MARKET_BUY_MARGIN_PERCENT) / 100n : 0n;
}

/** Each position on the other side that can reach the venue, with the custody rail that it takes. */
function listSources({ draft, paidAssetId, dexChainKey, positions }: RouteInput) {
  const custodial = positions.custodial.find(({ asset }) => asset === paidAssetId);
  if (!custodial) return [];
  return custodial.rails.flatMap((rail) => {
    if (draft.venue === 'dex') {
      return rail.chain.key === dexChainKey ? [{ position: custodial, rail, minimum: 0n }] : [];
    }
    return positions.self
      .filter(({ token }) => token?.chain === rail.chain.key && token.contract === rail.contract)
      .map((position) => ({ position, rail, minimum: parseOrZero(rail.deposit?.minDeposit) }));
  });
}

const getConfirmationSeconds = ({ chain, deposit }: Rail) =>
  chain.blockSeconds * (deposit?.confirmations ?? 0);

/** The fastest single transfer from the other side of the wallet that funds the order, if any. */
export function planTransfer(input: RouteInput): TransferPlan | undefined {
  const { draft, venue } = input;
  const shortfall = calculateShortfall(venue);
  if (shortfall === 0n) return undefined;
  const [source] = listSources(input)
    .filter(({ position, minimum }) => parseOrZero(position.amount) >= greatest(shortfall, minimum))
    .sort((a, b) => getConfirmationSeconds(a.rail) - getConfirmationSeconds(b.rail));
  if (!source) return undefined;

  const { position, rail, minimum } = source;
  const margin = calculateMargin(input);
  const decimalPlaces = Math.min(rail.decimals, TRANSFER_DECIMAL_PLACES[draft.side]);
  const amount = least(
    roundToPlaces(greatest(shortfall + margin, minimum), COMMON_DECIMALS, decimalPlaces, 'up'),
    roundToPlaces(parseOrZero(position.amount), COMMON_DECIMALS, rail.decimals, 'down'),
  );
  return {
    from: draft.venue === 'cex' ? 'self' : 'custodial',
    tokenId: position.tokenId,
    chain: rail.chain,
    amount: toDecimal(amount, COMMON_DECIMALS),
  };
}
