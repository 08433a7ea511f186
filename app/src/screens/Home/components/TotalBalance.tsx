import { View } from 'react-native';
import { sizeToFit, Text } from '@/components/Text';
import { formatFiat, formatFiatChange, toneOfChange } from '@/core/format/numbers';
import { useSettings } from '@/core/services-context';
import { useWords } from '@/locales/use-words';
import { walletWords } from '@/locales/wallet';
import type { Total } from '../valuation';

export function TotalBalance({ total }: { total: Total | undefined }) {
  const t = useWords(walletWords);
  const fiat = useSettings((settings) => settings.fiat);
  const figure = total?.value === undefined ? '—' : formatFiat(total.value, fiat);
  const [whole, fraction] = figure.split('.');
  const size = sizeToFit(figure, 'balance');
  const change = total?.change;
  return (
    <View role="group" aria-label={t('total')} className="min-h-[88px] items-center justify-center">
      {total ? (
        <Text size={size} center>
          {whole}
          <Text size={size} tone="muted">
            {fraction ? `.${fraction}` : ''}
          </Text>
        </Text>
      ) : (
        <View className="h-11 w-44 rounded-xl bg-well" />
      )}
      {change && (
        <Text size="label" tone={toneOfChange(change.percent)} center>
          {t('today', {
            change: formatFiatChange(change.value, change.percent, fiat),
          })}
        </Text>
      )}
      {total?.leavesOutUnpriced && (
        <Text size="label" tone="muted">
          {t(total.value === undefined ? 'priceUnknown' : 'partlyPriced')}
        </Text>
      )}
    </View>
  );
}
