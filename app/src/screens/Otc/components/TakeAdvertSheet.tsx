import { type Advert, MAX_PAYMENT_DETAILS_LENGTH, PAYMENT_TIMEOUT_MS } from '@sycee/domain/api/otc';
import { MINUTE } from '@sycee/domain/time';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { AmountField } from '@/components/AmountField';
import { Button } from '@/components/Button';
import { Card, Detail } from '@/components/Card';
import { Chips, Segmented } from '@/components/choices';
import { Field, FieldFrame } from '@/components/fields';
import { Hero } from '@/components/Hero';
import { Notice } from '@/components/Notice';
import { NftIdentityCard } from '@/components/otc/NftIdentityCard';
import { PriceWarning } from '@/components/otc/PriceWarning';
import { TextCard } from '@/components/otc/TextCard';
import { Sheet } from '@/components/sheet/Sheet';
import { TransferErrorNotice } from '@/components/TransferErrorNotice';
import { formatAmount, formatFiat } from '@/core/format/numbers';
import { formatLimits } from '@/core/otc/format';
import { useTradedAsset } from '@/core/otc/use-traded-asset';
import { otcWords } from '@/locales/otc';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';
import { type TakeAdvertForm, useTakeAdvert } from '../hooks/use-take-advert';

function AmountFields({ form }: { form: TakeAdvertForm }) {
  const t = useWords(otcWords);
  const { asset, fiat } = form.advert;
  const unitOptions = [
    { value: 'fiat', label: t('amountIn', { unit: fiat }) },
    { value: 'asset', label: t('amountIn', { unit: asset.symbol }) },
  ] as const;
  const limits = t('limits', { range: formatLimits(form.advert) });
  const available = t('available', { amount: `${formatAmount(form.balanceText)} ${asset.symbol}` });
  return (
    <>
      <Segmented options={unitOptions} value={form.input.unit} onChange={form.setUnit} />
      <AmountField
        label={t('amount')}
        value={form.input.amount}
        onChangeText={form.setAmount}
        error={form.amountError}
        hint={form.role === 'seller' ? `${limits} · ${available}` : limits}
        trailing={<Button small kind="plain" label={t('max')} onPress={form.fillMaximum} />}
      />
    </>
  );
}

interface TakeAdvertSheetProps {
  initialAdvert: Advert;
  onClose(): void;
}

export function TakeAdvertSheet({ initialAdvert, onClose }: TakeAdvertSheetProps) {
  const t = useWords(otcWords);
  const { go } = useNavigator();
  const form = useTakeAdvert(initialAdvert, (id) => {
    onClose();
    go('OtcOrder', { id });
  });
  const { advert, role, amounts } = form;
  const { item, name, formatQuantity } = useTradedAsset(advert.asset);
  const isBuyer = role === 'buyer';
  const title = t(`${role}Title`, { asset: name });
  const cryptoText = amounts ? formatQuantity(amounts.asset) : '—';
  const fiatText = amounts ? formatFiat(amounts.fiat, advert.fiat) : '—';

  const footer = (
    <>
      <TransferErrorNotice error={form.submitError} />
      <Button
        label={t('placeOrder')}
        needsConnection
        disabled={!amounts}
        busy={form.isSubmitting}
        onPress={form.submitOrder}
      />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {item && <Hero figure={fiatText} />}
      {item ? <NftIdentityCard asset={advert.asset} /> : <AmountFields form={form} />}
      {item && <Notice tone="warn">{t('checkContract')}</Notice>}
      <PriceWarning
        asset={advert.asset.id}
        fiat={advert.fiat}
        price={advert.price}
        userRole={role}
      />
      <FieldFrame label={t('paymentMethod')}>
        <Chips
          options={advert.paymentMethods.map((value) => ({ value, label: t(value) }))}
          value={form.paymentMethod}
          onChange={form.setPaymentMethod}
        />
      </FieldFrame>
      {!isBuyer && (
        <Field
          multiline
          label={t('yourPaymentDetails')}
          hint={t('paymentDetailsHint')}
          autoCorrect={false}
          maxLength={MAX_PAYMENT_DETAILS_LENGTH}
          value={form.paymentDetails}
          onChangeText={form.setPaymentDetails}
          error={form.paymentDetailsError}
        />
      )}
      <Card>
        {!item && <Detail label={t('price')} value={formatFiat(advert.price, advert.fiat)} />}
        <Detail label={t(isBuyer ? 'youPay' : 'youSell')} value={isBuyer ? fiatText : cryptoText} />
        <Detail label={t('youReceive')} value={isBuyer ? cryptoText : fiatText} />
        <Detail label={t('fee')} value={t('free')} tone="up" />
      </Card>
      <TextCard label={`${t('terms')} · ${advert.advertiser.displayName}`} text={advert.terms} />
      <Notice icon={ShieldCheck}>
        {t(`${role}EscrowNote`, { minutes: PAYMENT_TIMEOUT_MS / MINUTE })}
      </Notice>
    </Sheet>
  );
}
