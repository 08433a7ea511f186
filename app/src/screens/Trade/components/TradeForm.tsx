import { toDecimal } from '@sycee/domain/money/units';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { Freshness } from '@/components/Freshness';
import { Screen } from '@/components/Screen';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { EmptyState } from '@/components/states';
import { tradeWords } from '@/locales/trade';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';
import {
  COMMON_DECIMALS,
  formatExactAmount,
  formatQuoteFigure,
  parseCommonUnits,
} from '../amounts';
import { CexActivity } from '../cex/CexActivity';
import { CexPanel } from '../cex/CexPanel';
import { CexReviewSheet } from '../cex/CexReviewSheet';
import { DepthLadder } from '../cex/DepthLadder';
import { DexOpenOrders } from '../dex/DexOpenOrders';
import { DexPanel } from '../dex/DexPanel';
import { DexReviewSheet } from '../dex/DexReviewSheet';
import { type TradeOptions, useTrade } from '../hooks/use-trade';
import { RouteOfferNotice } from '../route/RouteOfferNotice';
import { formatPair, getPaidAsset } from '../venue';
import { LifetimePicker } from './LifetimePicker';
import { OrderFields } from './OrderFields';
import { VenueCards } from './VenueCards';

interface TradeFormProps extends TradeOptions {
  title: ReactNode;
  notice?: ReactNode;
}

export function TradeForm({ title, notice, ...options }: TradeFormProps) {
  const t = useWords(tradeWords);
  const { go } = useNavigator();
  const trade = useTrade(options);
  const { pair } = options;
  const { draft, step, venue, venues, routeOffer, changeDraft } = trade;
  const isCex = draft.venue === 'cex';
  const otherVenue = isCex ? 'dex' : 'cex';
  const panelProps = { pair, draft, onChange: changeDraft };
  const reviewProps = {
    pair,
    draft,
    onPlaced: trade.finishOrder,
    onClose: () => trade.closeStep('reviewing'),
  };

  const submitButton = routeOffer ? (
    <Button
      needsConnection
      label={t(draft.side === 'buy' ? 'moveAndBuy' : 'moveAndSell')}
      onPress={routeOffer.startRoute}
    />
  ) : (
    <Button
      needsConnection
      label={t(`${draft.side}Asset`, { asset: pair.base.symbol })}
      disabled={!venue.canReview}
      onPress={trade.startReview}
    />
  );
  const historyButton = (
    <IconButton
      icon={History}
      label={t('history')}
      onPress={() => go('TradeHistory', { venue: draft.venue })}
    />
  );

  return (
    <Screen
      title={title}
      actions={historyButton}
      footer={venue.isOffered !== false && submitButton}
    >
      <Freshness />
      {notice}
      <VenueCards {...panelProps} venues={venues} />
      {venue.isOffered === false ? (
        <EmptyState
          icon={ChartCandlestick}
          text={t('venueNotOffered', { pair: formatPair(pair), venue: t(draft.venue) })}
          action={{
            label: t('switchVenue', { venue: t(otherVenue) }),
            onPress: () => changeDraft({ venue: otherVenue }),
          }}
        />
      ) : (
        <>
          {/* An order book too wide to sit beside the fields wraps below them. */}
          <View className="flex-row flex-wrap gap-3">
            <OrderFields {...panelProps} venue={venue} canRoute={Boolean(routeOffer)} />
            {isCex && <DepthLadder book={venues.cex.book.data} listing={venues.cex.listing} />}
          </View>
          {draft.kind === 'limit' && <LifetimePicker {...panelProps} />}
          {routeOffer && (
            <RouteOfferNotice plan={routeOffer.plan} asset={getPaidAsset(pair, draft.side)} />
          )}
          {isCex ? (
            <>
              <CexPanel {...panelProps} venue={venues.cex} />
              <CexActivity venue={venues.cex} />
            </>
          ) : (
            <>
              <DexPanel {...panelProps} venue={venues.dex} />
              <DexOpenOrders assetId={pair.base.id} />
            </>
          )}
        </>
      )}

      {step === 'confirmingPrice' && (
        <ConfirmSheet
          danger
          title={t('farPriceTitle')}
          text={t('farPriceText', {
            price: formatExactAmount(
              toDecimal(parseCommonUnits(draft.price) ?? 0n, COMMON_DECIMALS),
              pair.quote,
            ),
            marketPrice: formatQuoteFigure(venue.marketPrice ?? '0', pair.quote),
          })}
          confirmLabel={t('farPriceConfirm')}
          onConfirm={trade.confirmPrice}
          onClose={() => trade.closeStep('confirmingPrice')}
        />
      )}
      {step === 'reviewing' && isCex && (
        <CexReviewSheet
          {...reviewProps}
          venue={venues.cex}
          isFarPriceConfirmed={trade.isFarPriceConfirmed}
        />
      )}
      {step === 'reviewing' && !isCex && <DexReviewSheet {...reviewProps} venue={venues.dex} />}
    </Screen>
  );
}
