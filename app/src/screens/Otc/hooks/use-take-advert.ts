import { getBalances, ledgerError } from '@sycee/domain/api/ledger';
import {
  type Advert,
  createOrder,
  getAdvert,
  listAdverts,
  listOrders,
} from '@sycee/domain/api/otc';
import { hasCode, orRefusal, SyceeError } from '@sycee/domain/errors';
import { currencyOf } from '@sycee/domain/money/currency';
import { parseAmount } from '@sycee/domain/money/parse-amount';
import { RATE_DECIMALS, roundToPlaces, toDecimal } from '@sycee/domain/money/units';
import { otcError } from '@sycee/domain/otc/errors';
import { type AmountUnit, convertFiatToCrypto, priceOrder } from '@sycee/domain/otc/pricing';
import { useState } from 'react';
import { usePinPrompt } from '@/components/pin/PinPrompt';
import { isUnanswered } from '@/core/api/client';
import { refresh, useApi } from '@/core/api/hooks';
import { formatFiat } from '@/core/format/numbers';
import { getTakerRole } from '@/core/otc/format';
import { useTradedAsset } from '@/core/otc/use-traded-asset';
import { useServices } from '@/core/services-context';
import { useTask } from '@/core/use-task';
import { otcWords } from '@/locales/otc';
import { useWords } from '@/locales/use-words';

function parsePricing({ asset, side, fiat, price, minFiat, maxFiat }: Advert) {
  const fiatDecimals = currencyOf(fiat).decimals;
  return {
    ...asset,
    side,
    fiat,
    price: parseAmount(price, RATE_DECIMALS),
    minFiat: parseAmount(minFiat, fiatDecimals),
    maxFiat: parseAmount(maxFiat, fiatDecimals),
  };
}

export type TakeAdvertForm = ReturnType<typeof useTakeAdvert>;

/** The advert is a snapshot: its price changes only together with a visible refusal. */
export function useTakeAdvert(initialAdvert: Advert, onCreated: (orderId: string) => void) {
  const t = useWords(otcWords);
  const { api, queryClient } = useServices();
  const { confirm } = usePinPrompt();
  const submission = useTask();
  const [advert, setAdvert] = useState(initialAdvert);
  const { asset, fiat } = advert;
  const { item, formatQuantity } = useTradedAsset(asset);
  const [input, setInput] = useState<{ amount: string; unit: AmountUnit }>(
    item ? { amount: '1', unit: 'asset' } : { amount: '', unit: 'fiat' },
  );
  const [chosenMethod, setPaymentMethod] = useState(advert.paymentMethods[0]);
  const [paymentDetails, setPaymentDetails] = useState('');
  const { data: balances } = useApi(getBalances, undefined, { keep: true });

  const role = getTakerRole(advert.side);
  const pricing = parsePricing(advert);
  const paymentMethod =
    advert.paymentMethods.find((method) => method === chosenMethod) ?? advert.paymentMethods[0];
  const balanceText = balances?.find(({ tokenId }) => tokenId === asset.id)?.amount ?? '0';
  const balance = parseAmount(balanceText, asset.decimals);
  // After a lost reply the escrow may already be debited, and the retry must stay possible.
  const checksBalance = role === 'seller' && !submission.busy && !isUnanswered(submission.error);

  const result = orRefusal(() => {
    if (!input.amount.trim()) return undefined;
    const { cryptoAmount, fiatAmount } = priceOrder(pricing, input.amount, input.unit);
    if (checksBalance && cryptoAmount > balance) throw ledgerError('insufficient_funds');
    return {
      asset: toDecimal(cryptoAmount, asset.decimals),
      fiat: toDecimal(fiatAmount, currencyOf(fiat).decimals),
    };
  });
  const amounts = result instanceof SyceeError ? undefined : result;

  function fillMaximum(): void {
    if (role === 'buyer' || balance >= convertFiatToCrypto(pricing, pricing.maxFiat)) {
      setInput({ amount: advert.maxFiat, unit: 'fiat' });
      return;
    }
    const spendable = roundToPlaces(balance, asset.decimals, asset.precision, 'down');
    setInput({ amount: toDecimal(spendable, asset.decimals), unit: 'asset' });
  }

  async function placeOrder(): Promise<void> {
    if (!amounts || !paymentMethod) return;
    if (role === 'seller' && !paymentDetails.trim()) throw otcError('otc_payment_details_required');
    const { id: advertId, version: advertVersion } = advert;
    const body = { ...input, advertId, advertVersion, paymentMethod, paymentDetails };
    const sendRequest = () => api.call(createOrder, { body });
    const pinSummary = t('escrowPin', {
      amount: formatQuantity(amounts.asset),
      fiat: formatFiat(amounts.fiat, fiat),
    });
    try {
      // Only a seller's funds move at creation, so only a seller enters the PIN.
      const order = await (role === 'seller' ? confirm(pinSummary, sendRequest) : sendRequest());
      if (order) onCreated(order.id);
    } catch (error) {
      if (hasCode(error, 'otc_advert_changed', 'otc_advert_uncovered')) {
        setAdvert(await api.call(getAdvert, { params: { id: advertId } }));
      }
      throw error;
    } finally {
      refresh(queryClient, [listAdverts, listOrders, getBalances]);
    }
  }

  const lacksDetails = hasCode(submission.error, 'otc_payment_details_required');
  return {
    advert,
    role,
    balanceText,
    input,
    amounts,
    amountError: result instanceof SyceeError ? result : undefined,
    setAmount: (amount: string) => setInput({ ...input, amount }),
    setUnit: (unit: AmountUnit) => setInput({ unit, amount: amounts?.[unit] ?? '' }),
    fillMaximum,
    paymentMethod,
    setPaymentMethod,
    paymentDetails,
    setPaymentDetails,
    paymentDetailsError: lacksDetails && !paymentDetails.trim() ? submission.error : undefined,
    submitOrder: () => submission.run(placeOrder),
    isSubmitting: submission.busy,
    submitError: lacksDetails ? undefined : submission.error,
  };
}
