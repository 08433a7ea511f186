import type { DexOrder } from '@sycee/domain/api/dex';
import Globe from 'lucide-react-native/icons/globe';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card, Detail, Section } from '@/components/Card';
import { CoinLogo } from '@/components/CoinLogo';
import { CopyCard } from '@/components/CopyCard';
import { CancelOrderSheet } from '@/components/dex/CancelOrderSheet';
import { useOrderText } from '@/components/dex/use-order-text';
import { Freshness } from '@/components/Freshness';
import { Hero } from '@/components/Hero';
import { ListRow } from '@/components/ListRow';
import { Badge, Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Loaded } from '@/components/states';
import { PairLogos } from '@/components/swap/PairLogos';
import { computeUnitPrice, getDisplayStatus, getOrderLegs } from '@/core/dex/format';
import { useDexOrder } from '@/core/dex/use-dex-orders';
import { shortAddress } from '@/core/format/addresses';
import { formatAmount } from '@/core/format/numbers';
import { useChainName, useChains } from '@/core/wallet/use-chains';
import { dexWords } from '@/locales/dex';
import { tradeWords } from '@/locales/trade';
import { useDates, useWords } from '@/locales/use-words';
import type { ScreenProps } from '@/navigation/routes';
import { useNavigator } from '@/navigation/use-navigator';

/** Prices the more valuable token, so that the rate has no run of leading zeros. */
function formatSwapRate(order: DexOrder): string {
  const { base, quote, price } = getOrderLegs(order);
  const [unit, counter] = Number(price) >= 1 ? [base, quote] : [quote, base];
  const rate = formatAmount(computeUnitPrice(counter.amount, unit.amount));
  return `1 ${unit.token.symbol} ≈ ${rate} ${counter.token.symbol}`;
}

function OrderDetails({ order }: { order: DexOrder }) {
  const t = useWords(dexWords);
  const tTrade = useWords(tradeWords);
  const dates = useDates();
  const getChainName = useChainName();
  const text = useOrderText(order);
  const { go } = useNavigator();
  const { from, to, kind, received, txHash, transactionId, accountId } = order;
  const status = getDisplayStatus(order);
  const explorer = useChains()?.find(({ key }) => key === order.chain)?.explorer;
  const isFilled = status === 'filled';
  const formatOutput = (amount: string) => `${formatAmount(amount)} ${to.symbol}`;
  return (
    <>
      <Hero
        picture={order.side ? <CoinLogo {...text.logo} size={56} /> : <PairLogos terms={order} />}
        figure={text.headline}
        caption={`${order.side ? tTrade(`${kind}Order`) : text.title} · ${tTrade('dex')}`}
      >
        <Badge {...text.badge} />
      </Hero>
      {(status === 'failed' || status === 'cancelling' || status === 'unfunded') && (
        <Notice tone="warn">{t(`notice_${status}`, { symbol: from.symbol })}</Notice>
      )}
      <Card>
        <Detail
          label={t(isFilled ? 'youPaid' : 'youOffered')}
          value={`${formatAmount(order.pay)} ${from.symbol}`}
        />
        {received !== null && <Detail label={t('youGot')} value={formatOutput(received)} />}
        <Detail label={t('minimumOutput')} value={formatOutput(order.minimum)} />
        {order.side ? (
          <Detail
            label={t(kind === 'limit' && !isFilled ? 'limitPrice' : 'price')}
            value={text.price}
          />
        ) : (
          <Detail label={t('rate')} value={formatSwapRate(order)} />
        )}
        <Detail label={t('chain')} value={getChainName(order.chain)} />
        <Detail label={t('placed')} value={dates.dateTime(order.createdAt)} />
        {order.status === 'open' && (
          <Detail label={t('expires')} value={dates.dateTime(order.expiresAt)} />
        )}
      </Card>
      {txHash ? <CopyCard label={t('hash')} value={txHash} shown={shortAddress(txHash)} /> : null}
      {transactionId ? (
        <Section>
          <ListRow
            icon={ReceiptText}
            title={t('viewTransaction')}
            onPress={() => go('Transaction', { id: transactionId, accountId })}
          />
        </Section>
      ) : null}
      {!transactionId && txHash && explorer ? (
        <Section>
          <ListRow
            icon={Globe}
            title={t('viewInExplorer')}
            onPress={() => go('Explorer', { url: explorer.transaction + txHash })}
          />
        </Section>
      ) : null}
    </>
  );
}

export function DexOrderScreen({ params }: ScreenProps<'DexOrder'>) {
  const t = useWords(dexWords);
  const { back } = useNavigator();
  const orderQuery = useDexOrder(params.id);
  const [orderToCancel, setOrderToCancel] = useState<DexOrder>();
  const order = orderQuery.data;
  const footer = (
    <View className="flex-row gap-3">
      {order?.kind === 'limit' && order.status === 'open' && (
        <Button
          needsConnection
          kind="danger"
          className="flex-1"
          label={t(order.cancelling ? 'cancelAgain' : 'cancelOrder')}
          onPress={() => setOrderToCancel(order)}
        />
      )}
      <Button label={t('done')} className="flex-1" onPress={back} />
    </View>
  );
  return (
    <Screen title={t(order?.side === null ? 'swap' : 'order')} footer={footer}>
      <Freshness />
      <Loaded from={orderQuery}>{(data) => <OrderDetails order={data} />}</Loaded>
      {orderToCancel && (
        <CancelOrderSheet order={orderToCancel} onClose={() => setOrderToCancel(undefined)} />
      )}
    </Screen>
  );
}
