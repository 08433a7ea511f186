import { getStorefront, payStorefront, type Storefront } from '@sycee/domain/api/merchant-checkout';
import { useState } from 'react';
import { AmountField } from '@/components/AmountField';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Hero } from '@/components/Hero';
import { CoinField } from '@/components/merchant/CoinField';
import { ScreenLoader } from '@/components/merchant/ScreenLoader';
import { Screen } from '@/components/Screen';
import { useApi } from '@/core/api/hooks';
import { formatAmount } from '@/core/format/numbers';
import { parseAmountInput, selectAsset } from '@/core/merchant/amounts';
import { useServices } from '@/core/services-context';
import { orderWords } from '@/locales/merchant-orders';
import { useWords } from '@/locales/use-words';
import type { ScreenProps } from '@/navigation/routes';
import { PayButton, PaymentReview } from './components/PaymentReview';
import { useBalancePayment } from './hooks/use-balance-payment';

function StorefrontCheckout({ storefront }: { storefront: Storefront }) {
  const t = useWords(orderWords);
  const { api } = useServices();
  const [assetId, setAssetId] = useState<string>();
  const [amountText, setAmountText] = useState('');
  const [isReviewing, setReviewing] = useState(false);
  const { id, name, assets } = storefront;
  const asset = selectAsset(assets, assetId);
  const { symbol } = asset;
  const { amount = '0', error: amountError } = parseAmountInput(amountText, asset.precision);
  const body = { asset: asset.id, amount };
  const payment = useBalancePayment({ ...body, storeName: name, symbol }, () =>
    api.call(payStorefront, { params: { id }, body }),
  );

  function editAmount() {
    payment.clearError();
    setReviewing(false);
  }

  if (isReviewing) {
    return (
      <Screen
        title={t('review')}
        // An edited amount would get a new idempotency key, so an unanswered payment is not editable.
        onBack={payment.isRetry ? undefined : editAmount}
        footer={<PayButton payment={payment} />}
      >
        <PaymentReview payment={payment} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('payStore')}
      footer={
        <Button label={t('review')} disabled={amount === '0'} onPress={() => setReviewing(true)} />
      }
    >
      <Hero picture={<Avatar name={name} size={56} />} figure={name} />
      <CoinField label={t('coin')} coins={assets} value={asset} onChange={setAssetId} />
      <AmountField
        label={t('amount')}
        trailing={symbol}
        value={amountText}
        onChangeText={setAmountText}
        error={amountError}
        hint={
          payment.balance &&
          t('balanceIs', { amount: `${formatAmount(payment.balance)} ${symbol}` })
        }
      />
    </Screen>
  );
}

export function PayStoreScreen({ params }: ScreenProps<'MerchantPayStore'>) {
  const t = useWords(orderWords);
  return (
    <ScreenLoader title={t('payStore')} source={useApi(getStorefront, { params })}>
      {(storefront) => <StorefrontCheckout storefront={storefront} />}
    </ScreenLoader>
  );
}
