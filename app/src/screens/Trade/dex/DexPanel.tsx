import type { PreparedLimitOrder } from '@sycee/domain/dex/limit-order';
import { View } from 'react-native';
import { Card, Detail } from '@/components/Card';
import { FeeDetail, NetworkFeeDetail } from '@/components/dex/FeeDetails';
import { RoutePanel } from '@/components/dex/RoutePanel';
import { SlippageChips } from '@/components/dex/SlippageChips';
import { ErrorNotice, Notice } from '@/components/Notice';
import { Skeleton } from '@/components/states';
import { Text } from '@/components/Text';
import { ChainPicker } from '@/components/wallet/ChainPicker';
import { formatUnits } from '@/core/dex/format';
import { dexWords } from '@/locales/dex';
import { useErrorText, useWords } from '@/locales/use-words';
import type { PanelProps } from '../venue';
import type { DexVenueState } from './use-dex-venue';

function LimitOrderSummary({ prepared }: { prepared: PreparedLimitOrder }) {
  const t = useWords(dexWords);
  const { chain, from, to, pay, minimum } = prepared.order;
  return (
    <Card>
      <Detail label={t('youPay')} value={formatUnits(pay, from)} />
      <Detail label={t('minimumOutput')} value={formatUnits(minimum, to)} />
      <NetworkFeeDetail cost={prepared} />
      <FeeDetail label={t('fillFee')} fee={prepared.fillFee} chain={chain} />
    </Card>
  );
}

export function DexPanel({ draft, venue, onChange }: PanelProps<DexVenueState>) {
  const t = useWords(dexWords);
  const getErrorText = useErrorText();
  const { trade, limitOrder, failedQuery } = venue;
  return (
    <>
      <View className="-my-1 flex-row items-center justify-between gap-3">
        <Text size="label" weight="medium" tone="muted">
          {t('chain')}
        </Text>
        <ChainPicker
          chains={venue.chains}
          value={venue.paidToken?.chain}
          onChange={(chain) => onChange({ chain })}
        />
      </View>
      <ErrorNotice error={venue.networkFeeError} />
      {failedQuery && (
        <Notice tone="warn" action={{ label: t('retry'), onPress: failedQuery.refetch }}>
          {getErrorText(failedQuery.error)}
        </Notice>
      )}
      {venue.isQuoting && <Skeleton rows={2} />}
      {trade && <RoutePanel trade={trade} />}
      {limitOrder && <LimitOrderSummary prepared={limitOrder} />}
      {draft.kind === 'market' ? (
        <SlippageChips value={venue.slippageBps} onChange={venue.setSlippageBps} />
      ) : (
        <Text size="label" tone="muted">
          {t('limitExplanation')}
        </Text>
      )}
    </>
  );
}
