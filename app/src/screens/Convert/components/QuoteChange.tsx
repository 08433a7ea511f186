import type { DealView } from '@sycee/domain/api/convert';
import { parseAmount } from '@sycee/domain/money/parse-amount';
import { toDecimal } from '@sycee/domain/money/units';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { View } from 'react-native';
import { Notice } from '@/components/Notice';
import { rateOf, unitOf } from '@/core/convert/describe-deal';
import { formatMoney } from '@/core/format/numbers';
import { convertWords } from '@/locales/convert';
import { useWords } from '@/locales/use-words';

const placesOf = (amount: string) => amount.split('.')[1]?.length ?? 0;

/** What a renewed quote changed, and whether that is for the better. */
export function QuoteChange({ before, after }: { before: DealView; after: DealView }) {
  const t = useWords(convertWords);
  const end = before.pay === after.pay ? 'receive' : 'pay';
  const places = Math.max(placesOf(before[end]), placesOf(after[end]));
  const growth = parseAmount(after[end], places) - parseAmount(before[end], places);
  const grew = growth > 0n;
  const amount = formatMoney(toDecimal(grew ? growth : -growth, places), unitOf(after, end));
  const sentences = [
    before.rate !== after.rate && t('rateMoved', { before: rateOf(before), after: rateOf(after) }),
    before.feePercent !== after.feePercent && t('feeMoved', { percent: after.feePercent }),
    t(`${end}${grew ? 'More' : 'Less'}`, { amount }),
  ];
  return (
    <View aria-live="polite">
      <Notice icon={RefreshCw} tone={grew === (end === 'receive') ? 'up' : 'warn'}>
        {sentences.filter(Boolean).join('\n')}
      </Notice>
    </View>
  );
}
