import { orRefusal } from '@sycee/domain/errors';
import { currencyOf } from '@sycee/domain/money/currency';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState } from 'react';
import { View } from 'react-native';
import { AmountInput } from '@/components/AmountInput';
import { CARD } from '@/components/Card';
import { Chip } from '@/components/choices';
import { InlineError } from '@/components/fields';
import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { formatFiat, formatMoney } from '@/core/format/numbers';
import { useQuotes } from '@/core/prices/use-quotes';
import type { Position } from '@/core/wallet/positions';
import { sendWords } from '@/locales/send';
import { useWords } from '@/locales/use-words';
import { amountFromFiat } from '../draft';
import type { Send } from '../hooks/use-send';

export function AmountEntry({ send, position }: { send: Send; position: Position }) {
  const t = useWords(sendWords);
  const { fiat, quotes } = useQuotes();
  const [prefersFiat, setPrefersFiat] = useState(false);
  const { draft, intent, change } = send;
  const price = position.asset ? quotes.get(position.asset)?.price : undefined;
  const inFiat = prefersFiat && Boolean(price);

  const amount = send.offer?.amount ?? intent.amount;
  const worth = Number(amount ?? 0) * (price ?? 0);
  const tokenText = draft.max ? (amount ?? position.amount) : draft.amount;
  const fiatText = draft.fiatAmount ?? (amount ? worth.toFixed(currencyOf(fiat).decimals) : '');
  const text = inFiat ? fiatText : tokenText;
  const otherText = inFiat ? formatMoney(amount ?? '0', position) : formatFiat(worth, fiat);

  function type(typed: string) {
    if (!inFiat || !price) return change({ amount: typed, fiatAmount: undefined, max: false });
    const bought = orRefusal(() =>
      amountFromFiat(typed, price, (intent.rail ?? position).decimals),
    );
    change({ amount: typeof bought === 'string' ? bought : '', fiatAmount: typed, max: false });
  }

  return (
    <View className="gap-1.5">
      <View className={`${CARD} px-4 pt-3.5 pb-1`}>
        <View className="flex-row flex-wrap justify-between gap-x-3 pb-1">
          <Text size="label" tone="muted">
            {t('amount')}
          </Text>
          <Text size="label" tone="muted" className="shrink">
            {t('available', { amount: formatMoney(position.amount, position) })}
          </Text>
        </View>
        <AmountInput
          aria-label={t('amount')}
          value={text}
          onChangeText={type}
          unit={inFiat ? fiat : position.symbol}
        />
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          {price ? (
            <Tap
              aria-label={`${t('typeIn', { unit: inFiat ? position.symbol : fiat })}: ${otherText}`}
              className="min-h-11 shrink flex-row items-center gap-1.5"
              onPress={() => setPrefersFiat(!inFiat)}
            >
              <Icon of={ArrowUpDown} tone="accent" size={16} />
              <Text tone="muted" className="shrink">
                {otherText}
              </Text>
            </Tap>
          ) : (
            <View />
          )}
          <Chip
            strong={draft.max}
            label={t('max')}
            onPress={() => change({ max: true, amount: '', fiatAmount: undefined })}
          />
        </View>
      </View>
      <InlineError error={send.amountError} />
    </View>
  );
}
