import { getCashOutTerms } from '@sycee/domain/api/cashout';
import Landmark from 'lucide-react-native/icons/landmark';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useApi, useMe } from '@/core/api/hooks';
import { formatFiat } from '@/core/format/numbers';
import { convertWords } from '@/locales/convert';
import { useWords } from '@/locales/use-words';

/** Says before the conversion what it will take to get the cash to a bank. */
export function CashOutHint({ currency }: { currency: string }) {
  const t = useWords(convertWords);
  const verified = useMe()?.kycStatus === 'approved';
  const terms = useApi(getCashOutTerms, { query: { currency } }).data;
  if (!terms) return null;
  const conditions = t('cashOutTerms', {
    minimum: formatFiat(terms.minimum, currency),
    fee: terms.fee === '0' ? t('noFee') : t('flatFee', { amount: formatFiat(terms.fee, currency) }),
    count: terms.businessDays,
  });
  return (
    <View className="mt-auto flex-row items-center gap-2.5 pt-1">
      <Icon of={Landmark} tone="muted" size={18} />
      <Text size="caption" tone="muted" className="min-w-0 flex-1">
        {`${t(verified ? 'cashOutOpen' : 'cashOutNeedsKyc')}\n${conditions}`}
      </Text>
    </View>
  );
}
