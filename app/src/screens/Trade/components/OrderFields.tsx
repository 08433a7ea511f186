import { orderKindSchema, orderSideSchema } from '@sycee/domain/exchange/order';
import { View } from 'react-native';
import { Chips, Segmented } from '@/components/choices';
import { Field } from '@/components/fields';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { formatUnitPrice } from '@/core/prices/format-unit-price';
import { tradeWords } from '@/locales/trade';
import { useWords } from '@/locales/use-words';
import { estimateTextWidth } from '@/theme/text-width';
import { textSizes } from '@/theme/typography';
import { formatAssetAmount } from '../amounts';
import { calculateShortfall } from '../route/plan-route';
import { getPaidAsset, type OrderDraft, type PanelProps, type Venue } from '../venue';

const MIN_COLUMN_WIDTH = 140;
/** A field's padding and its Max button. */
const FIELD_INSET_WIDTH = 66;

/** Grows with the typed figures, so that the order book wraps before one of them is clipped. */
function getColumnWidth({ amount, price }: OrderDraft): number {
  const textWidths = [amount, price].map((text) =>
    estimateTextWidth(text, textSizes.body.fontSize),
  );
  return Math.max(MIN_COLUMN_WIDTH, FIELD_INSET_WIDTH + Math.max(...textWidths));
}

interface OrderFieldsProps extends PanelProps<Venue> {
  /** A shortfall that a transfer can cover is not an error. */
  canRoute: boolean;
}

export function OrderFields({ pair, draft, venue, canRoute, onChange }: OrderFieldsProps) {
  const t = useWords(tradeWords);
  const { balance, marketPrice, maxAmount, requiredAmount = '0' } = venue;
  const paidAsset = getPaidAsset(pair, draft.side);
  const isLimit = draft.kind === 'limit';
  const fundsError =
    calculateShortfall(venue) > 0n && !canRoute
      ? t('needsAmount', { amount: formatAssetAmount(requiredAmount, paidAsset) })
      : undefined;

  const maxButton = maxAmount && maxAmount !== '0' && (
    <Tap
      onPress={() => onChange({ amount: maxAmount })}
      className="min-h-11 min-w-11 items-center justify-center px-1"
    >
      <Text size="label" weight="semibold" tone="accent">
        {t('max')}
      </Text>
    </Tap>
  );

  return (
    <View className="min-w-0 shrink grow-[100] gap-2" style={{ flexBasis: getColumnWidth(draft) }}>
      <Segmented
        options={orderSideSchema.options.map((value) => ({ value, label: t(value) }))}
        value={draft.side}
        onChange={(side) => onChange({ side })}
      />
      <Chips
        options={orderKindSchema.options.map((value) => ({ value, label: t(value) }))}
        value={draft.kind}
        onChange={(kind) => onChange({ kind })}
      />
      {/* Beside the order book the field stays, so that both columns keep their height. */}
      {(isLimit || draft.venue === 'cex') && (
        <Field
          label={t('priceIn', { symbol: pair.quote.symbol })}
          inputMode="decimal"
          maxLength={30}
          readOnly={!isLimit}
          placeholder={isLimit ? formatUnitPrice(marketPrice ?? '0') : t('atMarketPrice')}
          value={isLimit ? draft.price : ''}
          onChangeText={(price) => onChange({ price })}
          error={isLimit ? venue.priceError : undefined}
        />
      )}
      <Field
        label={t('amountIn', { symbol: pair.base.symbol })}
        inputMode="decimal"
        maxLength={30}
        placeholder="0"
        value={draft.amount}
        onChangeText={(amount) => onChange({ amount })}
        trailing={maxButton || undefined}
        error={venue.amountError ?? fundsError}
      />
      <View
        role="group"
        aria-label={t('available')}
        className="flex-row flex-wrap justify-between gap-x-2"
      >
        <Text size="label" tone="muted">
          {t('available')}
        </Text>
        <Text size="label" weight="medium" className="max-w-full">
          {balance ? formatAssetAmount(balance, paidAsset) : '—'}
        </Text>
      </View>
    </View>
  );
}
