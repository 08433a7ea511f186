import type { ReplyOf } from '@sycee/domain/api/endpoint';
import { getAssets } from '@sycee/domain/api/ledger';
import type { getStoreTotals } from '@sycee/domain/api/merchant-orders';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Segmented } from '@/components/choices';
import { sizeToFit, Text } from '@/components/Text';
import { useApi } from '@/core/api/hooks';
import { formatAmount } from '@/core/format/numbers';
import { merchantWords } from '@/locales/merchant';
import { useWords } from '@/locales/use-words';

const PERIODS_IN_DAYS = [1, 7, 30];

interface TotalsCardProps {
  settlementAsset: string;
  totals: ReplyOf<typeof getStoreTotals> | undefined;
  periodDays: number;
  onPeriodChange(days: number): void;
}

export function TotalsCard({
  settlementAsset,
  totals,
  periodDays,
  onPeriodChange,
}: TotalsCardProps) {
  const t = useWords(merchantWords);
  const assets = useApi(getAssets, undefined, { keep: true }).data;
  const settlementSymbol = assets?.find(({ id }) => id === settlementAsset)?.symbol ?? '';
  const settled = totals?.revenue.find(({ asset }) => asset === settlementAsset);
  const unconverted = totals?.revenue.filter((revenue) => revenue !== settled) ?? [];
  const figure = totals ? `${formatAmount(settled?.amount ?? '0')} ${settlementSymbol}` : '—';
  return (
    <Card>
      <Segmented
        options={PERIODS_IN_DAYS.map((days) => ({
          value: days,
          label: days === 1 ? t('today') : t('lastDays', { days }),
        }))}
        value={periodDays}
        onChange={onPeriodChange}
      />
      <View role="group" aria-label={t('revenue')} className="items-center">
        <Text size={sizeToFit(figure)} center>
          {figure}
        </Text>
        {unconverted.map(({ asset, amount, symbol }) => (
          <Text key={asset} weight="medium">{`+ ${formatAmount(amount)} ${symbol}`}</Text>
        ))}
        <Text size="label" tone="muted">
          {totals ? t('paidOrders', { count: totals.paidOrderCount }) : t('revenue')}
        </Text>
      </View>
    </Card>
  );
}
