import { createOrder, listOrders } from '@sycee/domain/api/merchant-orders';
import type { Asset } from '@sycee/domain/money/asset';
import { currencyOf } from '@sycee/domain/money/currency';
import { useState } from 'react';
import { useAction } from '@/core/api/hooks';
import { formatAmount, formatFiat } from '@/core/format/numbers';
import { parseAmountInput, selectAsset } from '@/core/merchant/amounts';
import { useQuotes } from '@/core/prices/use-quotes';
import { useSettings } from '@/core/services-context';
import { useNavigator } from '@/navigation/use-navigator';

interface OrderDraft {
  assetId: string;
  fiat: string;
  pricedIn: 'asset' | 'fiat';
  amountText: string;
  description: string;
}

export function useOrderForm(assets: Asset[], defaultAssetId: string) {
  const { replace } = useNavigator();
  const creation = useAction(createOrder, [listOrders]);
  const [draft, setDraft] = useState<OrderDraft>({
    assetId: defaultAssetId,
    fiat: useSettings((settings) => settings.fiat),
    pricedIn: 'asset',
    amountText: '',
    description: '',
  });
  const { fiat, description } = draft;
  const asset = selectAsset(assets, draft.assetId);
  const isFiatPriced = draft.pricedIn === 'fiat';
  const places = isFiatPriced ? currencyOf(fiat).decimals : asset.precision;
  const { amount, error: amountError } = parseAmountInput(draft.amountText, places);
  const price = useQuotes(fiat).quotes.get(asset.id)?.price;

  /** For display only: the server prices the order. */
  function formatEstimate(): string | undefined {
    if (!amount || !price) return undefined;
    if (!isFiatPriced) return formatFiat(Number(amount) * price, fiat);
    const coinAmount = Math.max(Number(amount) / price, 10 ** -asset.precision);
    return `${formatAmount(coinAmount.toFixed(asset.precision))} ${asset.symbol}`;
  }

  function submitOrder(): void {
    const pricing = isFiatPriced ? { fiatAmount: amount } : { amount };
    creation.mutate(
      { body: { ...pricing, asset: asset.id, fiat, description } },
      { onSuccess: ({ id }) => replace('MerchantOrder', { id }) },
    );
  }

  return {
    draft,
    updateDraft: (changes: Partial<OrderDraft>) =>
      setDraft((current) => ({ ...current, ...changes })),
    asset,
    amountUnit: isFiatPriced ? fiat : asset.symbol,
    amountError,
    estimate: formatEstimate(),
    canSubmit: amount !== undefined,
    submitOrder,
    creation,
  };
}
