import {
  getWithdrawalLimits,
  listReviews,
  setWithdrawalLimits,
  withdrawalLimitsSchema,
} from '@sycee/domain/api/custody-console';
import { currencyOf } from '@sycee/domain/money/currency';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { CoinLogo } from '@/components/CoinLogo';
import { QueueScreen } from '@/components/console/QueueScreen';
import { useAction, useApi, usePages } from '@/core/api/hooks';
import { formatAmount } from '@/core/format/numbers';
import { custodyWords } from '@/locales/custody-console';
import { useDates, useWords } from '@/locales/use-words';
import { LimitsSheet } from './components/LimitsSheet';
import { ReviewSheet } from './components/ReviewSheet';

function LimitsButton() {
  const t = useWords(custodyWords);
  const { data: limits } = useApi(getWithdrawalLimits);
  const saving = useAction(setWithdrawalLimits, [getWithdrawalLimits]);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        kind="secondary"
        icon={SlidersHorizontal}
        label={t('limits')}
        disabled={!limits}
        onPress={() => setOpen(true)}
      />
      {open && limits && (
        <LimitsSheet
          unit={currencyOf('USD')}
          fields={withdrawalLimitsSchema.keyof().options.map((name) => ({
            name,
            label: t(name),
            value: limits[name],
            hint: name === 'reviewAbove' ? t('perDay') : undefined,
          }))}
          onSave={(body) => saving.mutateAsync({ body })}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function ReviewsScreen() {
  const t = useWords(custodyWords);
  const dates = useDates();
  return (
    <QueueScreen
      title={t('reviews')}
      from={usePages(listReviews, { query: {} })}
      empty={t('noReviews')}
      footer={<LimitsButton />}
      row={({ asset, symbol, chain, amount, account, reason, createdAt }) => ({
        leading: <CoinLogo asset={asset} symbol={symbol} chain={chain} />,
        title: account.displayName,
        subtitle: dates.brief(createdAt),
        value: `${formatAmount(amount)} ${symbol}`,
        note: t(reason),
        noteTone: reason === 'screening' ? 'down' : 'warn',
      })}
      sheet={(review, close) => <ReviewSheet review={review} onClose={close} />}
    />
  );
}
