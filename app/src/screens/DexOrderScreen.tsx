import type { DexOrder } from '@sycee/domain/api/dex';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Card, Detail, Section } from '@/components/Card';
import { CoinLogo } from '@/components/CoinLogo';
import { CopyCard } from '@/components/CopyCard';
import { CancelOrderSheet } from '@/components/dex/CancelOrderSheet';
import { useOrderText } from '@/components/dex/use-order-text';
import { Hero } from '@/components/Hero';
import { ListRow } from '@/components/ListRow';
import { Badge, Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Loaded } from '@/components/states';
import { getDisplayStatus } from '@/core/dex/format';
import { useDexOrder } from '@/core/dex/use-dex-orders';
import { shortAddress } from '@/core/format/addresses';
import { formatAmount } from '@/core/format/numbers';
import { useChainName } from '@/core/wallet/use-chains';
import { dexWords } from '@/locales/dex';
import { useDates, useWords } from '@/locales/use-words';
import type { ScreenProps } from '@/navigation/routes';
import { useNavigator } from '@/navigation/use-navigator';

function OrderDetails({ order }: { order: DexOrder }) {
  const t = useWords(dexWords);
  const dates = useDates();
  const getChainName = useChainName();
  const text = useOrderText(order);
  const { go } = useNavigator();
  const { from, to, kind, received, txHash, transactionId, accountId } = order;
  const status = getDisplayStatus(order);
  const isFilled = status === 'filled';
  const formatOutput = (amount: string) => `${formatAmount(amount)} ${to.symbol}`;
  return (
    <>
      <Hero
        picture={<CoinLogo {...text.logo} size={56} />}
        figure={text.amount}
        caption={text.title}
      >
        <Badge {...text.badge} />
      </Hero>
      {(status === 'failed' || status === 'cancelling' || status === 'unfunded') && (
        <Notice tone="warn">{t(`notice_${status}`, { symbol: from.symbol })}</Notice>
      )}
      <Card>
        <Detail
          label={t(isFilled ? 'youPaid' : 'amount')}
          value={`${formatAmount(order.pay)} ${from.symbol}`}
        />
        {received !== null && <Detail label={t('youGot')} value={formatOutput(received)} />}
        <Detail label={t('minimumOutput')} value={formatOutput(order.minimum)} />
        <Detail
          label={t(kind === 'limit' && !isFilled ? 'limitPrice' : 'price')}
          value={text.price}
        />
        {order.side && <Detail label={t('type')} value={t(`kind_${kind}`)} />}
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
    <>
      {order?.kind === 'limit' && order.status === 'open' && (
        <Button
          kind="danger"
          label={t(order.cancelling ? 'cancelAgain' : 'cancelOrder')}
          onPress={() => setOrderToCancel(order)}
        />
      )}
      <Button label={t('done')} onPress={back} />
    </>
  );
  return (
    <Screen title={t(order?.side === null ? 'swap' : 'dexOrder')} footer={footer}>
      <Loaded from={orderQuery}>{(data) => <OrderDetails order={data} />}</Loaded>
      {orderToCancel && (
        <CancelOrderSheet order={orderToCancel} onClose={() => setOrderToCancel(undefined)} />
      )}
    </Screen>
  );
}
