import {
  type AdvertDraft,
  getAdvertDraft,
  getOtcFee,
  MAX_TERMS_LENGTH,
} from '@sycee/domain/api/otc';
import { Button } from '@/components/Button';
import { FormField } from '@/components/fields';
import { LeaveGuard } from '@/components/LeaveGuard';
import { ErrorNotice, Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Loaded } from '@/components/states';
import { useApi } from '@/core/api/hooks';
import { useKycGate } from '@/core/otc/use-kyc-gate';
import { useSettings } from '@/core/services-context';
import { otcWords } from '@/locales/otc';
import { useWords } from '@/locales/use-words';
import type { ScreenProps } from '@/navigation/routes';
import { MarketFields } from './components/MarketFields';
import { PaymentFields } from './components/PaymentFields';
import { PriceFields } from './components/PriceFields';
import { useAdvertForm } from './hooks/use-advert-form';

function AdvertEditor({ initialDraft, id }: { initialDraft: AdvertDraft; id?: string }) {
  const t = useWords(otcWords);
  const form = useAdvertForm(initialDraft, id);
  const runIfVerified = useKycGate();
  const { data: fee } = useApi(getOtcFee);
  const footer = (
    <>
      <ErrorNotice error={form.saveError} />
      <Button
        label={t(id ? 'save' : 'post')}
        needsConnection
        busy={form.isSaving}
        onPress={() => runIfVerified(form.submitAdvert)}
      />
    </>
  );
  return (
    <Screen title={t(id ? 'editAdvert' : 'postAdvert')} footer={footer}>
      <MarketFields form={form} />
      <PriceFields form={form} />
      <PaymentFields form={form} />
      <FormField
        control={form.control}
        name="terms"
        label={t('optionalTerms')}
        multiline
        maxLength={MAX_TERMS_LENGTH}
      />
      {fee && (
        <Notice>
          {t(`${form.isNft ? 'nft' : form.side}FeeNote`, { percent: fee.feePercent })}
        </Notice>
      )}
      <LeaveGuard isDirty={form.isDirty} isSaved={form.isSaved} />
    </Screen>
  );
}

function ExistingAdvertEditor({ id }: { id: string }) {
  const t = useWords(otcWords);
  // Not cached, because the form reads its default values only once.
  const query = useApi(getAdvertDraft, { params: { id } }, { gcTime: 0 });
  if (query.data) return <AdvertEditor id={id} initialDraft={query.data} />;
  return (
    <Screen title={t('editAdvert')}>
      <Loaded from={query}>{() => null}</Loaded>
    </Screen>
  );
}

export function OtcAdvertFormScreen({ params }: ScreenProps<'OtcAdvertForm'>) {
  const fiat = useSettings((settings) => settings.fiat);
  if (params?.id) return <ExistingAdvertEditor id={params.id} />;
  const emptyDraft: AdvertDraft = {
    side: 'sell',
    asset: params?.asset ?? 'usdt',
    fiat,
    price: '',
    minFiat: '',
    maxFiat: '',
    payments: [],
    terms: '',
  };
  return <AdvertEditor initialDraft={emptyDraft} />;
}
