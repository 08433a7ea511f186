import { useActiveAccount } from '@/core/accounts/use-accounts';
import { usePositions } from '@/core/wallet/use-positions';
import { useNavigator } from '@/navigation/use-navigator';
import { type DexVenue, getPaidAsset, type OrderDraft, type TradePair, type Venue } from '../venue';
import { planTransfer } from './plan-route';
import { usePendingRoute } from './use-pending-route';

/** Defined when the selected venue lacks funds that the other side of the wallet has. */
export function useRouteOffer(
  pair: TradePair,
  draft: OrderDraft,
  venues: { cex: Venue; dex: DexVenue },
) {
  const { go, replace } = useNavigator();
  const { saveRoute } = usePendingRoute();
  const accountId = useActiveAccount().id;
  const self = usePositions('self').data ?? [];
  const custodial = usePositions('custodial').data ?? [];
  const venue = venues[draft.venue];
  const isBlocked =
    venue.amountError || venue.priceError || (draft.venue === 'dex' && venues.dex.networkFeeError);
  const plan = planTransfer({
    draft,
    venue,
    paidAssetId: getPaidAsset(pair, draft.side).id,
    dexChainKey: venues.dex.paidToken?.chain,
    positions: { self, custodial },
  });
  if (!plan || isBlocked) return undefined;

  const startRoute = () =>
    go('Send', {
      side: plan.from,
      tokenId: plan.tokenId,
      chainKey: plan.chain.key,
      amount: plan.amount,
      toOwnSide: true,
      onSent({ id }) {
        const transfer = { from: plan.from, accountId, id };
        saveRoute({ pair, draft: { ...draft, chain: plan.chain.key }, transfer });
        replace('TradeRoute');
      },
    });
  return { plan, startRoute };
}
