import type { OrderPayment, PaymentOrder } from '@sycee/domain/api/merchant-orders';
import Globe from 'lucide-react-native/icons/globe';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card, Detail } from '@/components/Card';
import { CoinLogo } from '@/components/CoinLogo';
import { Badge, Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { formatCoins, formatSettlementRate } from '@/core/merchant/amounts';
import { useChainName, useChains } from '@/core/wallet/use-chains';
import { orderWords } from '@/locales/merchant-orders';
import { useDates, useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';

const STATUS_TONES = { seen: 'warn', dropped: 'down', credited: 'up' } as const;

export function PaymentCard({ order, payment }: { order: PaymentOrder; payment: OrderPayment }) {
  const t = useWords(orderWords);
  const dates = useDates();
  const { go } = useNavigator();
  const getChainName = useChainName();
  const { status, asset, symbol, chain, txHash, payerName, settlement, refund } = payment;
  const explorer = useChains()?.find(({ key }) => key === chain)?.explorer;
  const isApplied = status === 'credited' && refund?.amount !== payment.amount;
  const isUnconverted = isApplied && asset !== order.settlementAsset && !settlement;
  return (
    <Card>
      <View className="flex-row items-center gap-2.5">
        <CoinLogo asset={asset} symbol={symbol} size={28} />
        <Text weight="semibold" className="min-w-0 flex-1">
          {formatCoins(payment.amount, symbol)}
        </Text>
        <Badge label={t(status)} tone={STATUS_TONES[status]} />
      </View>
      {payerName ? <Detail label={t('from')} value={payerName} /> : null}
      {chain ? <Detail label={t('chain')} value={getChainName(chain)} /> : null}
      <Detail label={t('time')} value={dates.dateTime(payment.seenAt)} />
      {settlement && (
        <>
          <Detail label={t('rate')} value={formatSettlementRate(order, settlement.rate)} />
          <Detail
            label={t('conversionFee')}
            value={formatCoins(settlement.fee, order.settlementSymbol)}
          />
          <Detail
            label={t('settledAs')}
            value={formatCoins(settlement.amount, order.settlementSymbol)}
          />
        </>
      )}
      {isUnconverted && <Notice>{t('notConverted', { symbol })}</Notice>}
      {explorer && txHash ? (
        <Button
          small
          kind="secondary"
          icon={Globe}
          label={t('viewInExplorer')}
          onPress={() => go('Explorer', { url: explorer.transaction + txHash })}
        />
      ) : null}
    </Card>
  );
}
