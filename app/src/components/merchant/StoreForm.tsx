import { zodResolver } from '@hookform/resolvers/zod';
import { getAssets } from '@sycee/domain/api/ledger';
import {
  STORE_CATEGORIES,
  type StoreProfile,
  storeProfileSchema,
} from '@sycee/domain/api/merchant-store';
import type { Asset } from '@sycee/domain/money/asset';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useApi } from '@/core/api/hooks';
import { selectAsset } from '@/core/merchant/amounts';
import { useTask } from '@/core/use-task';
import { merchantWords } from '@/locales/merchant';
import { useWords } from '@/locales/use-words';
import { Button } from '../Button';
import { Section } from '../Card';
import { CoinLogo } from '../CoinLogo';
import { Chips } from '../choices';
import { FieldFrame, FormField } from '../fields';
import { LeaveGuard } from '../LeaveGuard';
import { SwitchRow } from '../ListRow';
import { ErrorNotice } from '../Notice';
import { Screen } from '../Screen';
import { CoinField } from './CoinField';
import { ScreenLoader } from './ScreenLoader';

interface StoreFormProps {
  title: string;
  submitLabel: string;
  /** Undefined for a new store. */
  profile?: StoreProfile;
  header?: ReactNode;
  /** Navigates back once true. */
  isSaved?: boolean;
  onSubmit(profile: StoreProfile): Promise<void>;
}

const buildDefaultProfile = (assets: Asset[]): StoreProfile => ({
  name: '',
  category: 'retail',
  settlementAsset: selectAsset(assets, 'usdt').id,
  acceptedAssets: assets.map(({ id }) => id),
});

function LoadedStoreForm({ assets, ...props }: StoreFormProps & { assets: Asset[] }) {
  const t = useWords(merchantWords);
  const saving = useTask();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(storeProfileSchema),
    defaultValues: props.profile ?? buildDefaultProfile(assets),
  });
  const category = useController({ control, name: 'category' }).field;
  const settlement = useController({ control, name: 'settlementAsset' }).field;
  const accepted = useController({ control, name: 'acceptedAssets' }).field;
  const settlementAsset = selectAsset(assets, settlement.value);
  const otherAssets = assets.filter((asset) => asset !== settlementAsset);
  const submitForm = handleSubmit((profile) => saving.run(() => props.onSubmit(profile)));

  function setAccepted(assetId: string, isAccepted: boolean) {
    const otherIds = accepted.value.filter((id) => id !== assetId);
    accepted.onChange(isAccepted ? [...otherIds, assetId] : otherIds);
  }

  const footer = (
    <>
      <ErrorNotice error={saving.error} />
      <Button label={props.submitLabel} needsConnection busy={saving.busy} onPress={submitForm} />
    </>
  );
  return (
    <Screen title={props.title} footer={footer}>
      {props.header}
      <FormField
        control={control}
        name="name"
        label={t('storeName')}
        hint={t('storeNameHint')}
        invalid={t('storeNameInvalid')}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <FieldFrame label={t('category')}>
        <Chips
          options={STORE_CATEGORIES.map((value) => ({ value, label: t(value) }))}
          value={category.value}
          onChange={category.onChange}
        />
      </FieldFrame>
      <CoinField
        label={t('settlesIn')}
        hint={t('settlesInHint', { symbol: settlementAsset.symbol })}
        coins={assets}
        value={settlementAsset}
        onChange={settlement.onChange}
      />
      {otherAssets.length > 0 && (
        <Section title={t('alsoAccept')}>
          {otherAssets.map(({ id, symbol }) => (
            <SwitchRow
              key={id}
              title={symbol}
              leading={<CoinLogo asset={id} symbol={symbol} size={28} />}
              on={accepted.value.includes(id)}
              onChange={(isAccepted) => setAccepted(id, isAccepted)}
            />
          ))}
        </Section>
      )}
      <LeaveGuard isDirty={formState.isDirty} isSaved={props.isSaved ?? false} />
    </Screen>
  );
}

/** The screen that registers a store or edits it. */
export function StoreForm(props: StoreFormProps) {
  return (
    <ScreenLoader title={props.title} source={useApi(getAssets, undefined, { keep: true })}>
      {(assets) => <LoadedStoreForm {...props} assets={assets} />}
    </ScreenLoader>
  );
}
