import { getAssets } from '@sycee/domain/api/ledger';
import { MAX_DESCRIPTION_LENGTH } from '@sycee/domain/api/merchant-orders';
import type { Store } from '@sycee/domain/api/merchant-store';
import { getCurrencies } from '@sycee/domain/api/prices';
import { ORDER_LIFETIME_MS } from '@sycee/domain/merchant/order';
import type { Asset } from '@sycee/domain/money/asset';
import { currencyOf } from '@sycee/domain/money/currency';
import { MINUTE } from '@sycee/domain/time';
import { AmountField } from '@/components/AmountField';
import { Button } from '@/components/Button';
import { Segmented } from '@/components/choices';
import { Field } from '@/components/fields';
import { CoinField } from '@/components/merchant/CoinField';
import { ScreenLoader } from '@/components/merchant/ScreenLoader';
import { StoreLoader } from '@/components/merchant/StoreLoader';
import { ErrorNotice, Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useApi } from '@/core/api/hooks';
import { orderWords } from '@/locales/merchant-orders';
import { useLanguage, useWords } from '@/locales/use-words';
import { useOrderForm } from './hooks/use-order-form';

function OrderForm({ store, assets }: { store: Store; assets: Asset[] }) {
  const t = useWords(orderWords);
  const language = useLanguage();
  const acceptedAssets = assets.filter(({ id }) => store.acceptedAssets.includes(id));
  const { draft, updateDraft, asset, creation, ...form } = useOrderForm(
    assets,
    store.settlementAsset,
  );
  const currencies = useApi(getCurrencies, undefined, { keep: true }).data?.map((currency) => ({
    id: currency.code,
    symbol: currency.code,
    name: language === 'zh' ? currency.nameZh : currency.name,
  }));

  const footer = (
    <>
      <ErrorNotice error={creation.error} />
      <Button
        label={t('createOrder')}
        needsConnection
        disabled={!form.canSubmit}
        busy={creation.isPending}
        onPress={form.submitOrder}
      />
    </>
  );
  return (
    <Screen title={t('newOrder')} footer={footer}>
      <Segmented
        options={[
          { value: 'asset', label: t('priceIn', { unit: asset.symbol }) },
          { value: 'fiat', label: t('priceIn', { unit: draft.fiat }) },
        ]}
        value={draft.pricedIn}
        onChange={(pricedIn) => updateDraft({ pricedIn })}
      />
      <AmountField
        label={t('amount')}
        trailing={form.amountUnit}
        value={draft.amountText}
        onChangeText={(amountText) => updateDraft({ amountText })}
        error={form.amountError}
        hint={form.estimate && t('about', { amount: form.estimate })}
      />
      <CoinField
        label={t('coin')}
        coins={acceptedAssets}
        value={asset}
        onChange={(assetId) => updateDraft({ assetId })}
      />
      <CoinField
        label={t('currency')}
        coins={currencies}
        value={currencyOf(draft.fiat)}
        onChange={(fiat) => updateDraft({ fiat })}
      />
      <Field
        label={t('description')}
        maxLength={MAX_DESCRIPTION_LENGTH}
        returnKeyType="done"
        value={draft.description}
        onChangeText={(description) => updateDraft({ description })}
      />
      <Notice>{t('lifetime', { minutes: ORDER_LIFETIME_MS / MINUTE })}</Notice>
    </Screen>
  );
}

export function NewOrderScreen() {
  const title = useWords(orderWords)('newOrder');
  const assetQuery = useApi(getAssets, undefined, { keep: true });
  return (
    <StoreLoader title={title}>
      {(store) => (
        <ScreenLoader title={title} source={assetQuery}>
          {(assets) => <OrderForm store={store} assets={assets} />}
        </ScreenLoader>
      )}
    </StoreLoader>
  );
}
