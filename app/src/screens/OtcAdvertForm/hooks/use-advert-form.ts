import { zodResolver } from '@hookform/resolvers/zod';
import { getAssets } from '@sycee/domain/api/ledger';
import {
  type AdvertDraft,
  advertDraftSchema,
  createAdvert,
  listAdverts,
  listOwnAdverts,
  type TradedAsset,
  updateAdvert,
} from '@sycee/domain/api/otc';
import { orRefusal, SyceeError } from '@sycee/domain/errors';
import type { Asset } from '@sycee/domain/money/asset';
import { itemAsset, itemOf } from '@sycee/domain/money/item-asset';
import { parsePositiveAmount } from '@sycee/domain/money/parse-amount';
import { RATE_DECIMALS, toDecimal } from '@sycee/domain/money/units';
import { parseAdvertAmounts } from '@sycee/domain/otc/advert-amounts';
import { useForm, useWatch } from 'react-hook-form';
import { usePinPrompt } from '@/components/pin/PinPrompt';
import { useAction, useApi } from '@/core/api/hooks';
import { formatFiat } from '@/core/format/numbers';
import { getAdvertiserRole } from '@/core/otc/format';
import { useTask } from '@/core/use-task';
import { otcWords } from '@/locales/otc';
import { useErrorText, useWords } from '@/locales/use-words';

const AFFECTED_ENDPOINTS = [listOwnAdverts, listAdverts];

function findTradedAsset(assets: Asset[], id: string): TradedAsset | undefined {
  const item = itemOf(id);
  return item ? { ...itemAsset(item), precision: 0 } : assets.find((asset) => asset.id === id);
}

/** The typed price as a plain decimal, or undefined while it is not a positive amount. */
function normalisePrice(text: string): string | undefined {
  const price = orRefusal(() => parsePositiveAmount(text, RATE_DECIMALS));
  return price instanceof SyceeError ? undefined : toDecimal(price, RATE_DECIMALS);
}

export type AdvertForm = ReturnType<typeof useAdvertForm>;

/** Creates an advert, or edits the one with `advertId`. */
export function useAdvertForm(initialDraft: AdvertDraft, advertId?: string) {
  const t = useWords(otcWords);
  const getErrorText = useErrorText();
  const { confirm } = usePinPrompt();
  const { data: assets = [] } = useApi(getAssets, undefined, { keep: true });
  const createAction = useAction(createAdvert, AFFECTED_ENDPOINTS);
  const updateAction = useAction(updateAdvert, AFFECTED_ENDPOINTS);
  const saveTask = useTask();

  const schema = advertDraftSchema.superRefine((draft, context) => {
    const scale = findTradedAsset(assets, draft.asset);
    const result = scale && orRefusal(() => parseAdvertAmounts(draft, scale));
    if (result instanceof SyceeError) {
      const path = [result.details.field ?? 'asset'];
      context.addIssue({ code: 'custom', path, message: getErrorText(result) });
    }
  });
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(schema),
    defaultValues: initialDraft,
  });
  const [side, assetId, fiat, priceText] = useWatch({
    control,
    name: ['side', 'asset', 'fiat', 'price'],
  });
  const asset = findTradedAsset(assets, assetId);
  const price = normalisePrice(priceText);

  function saveWithPin(body: AdvertDraft) {
    const pinSummary = t('advertPin', {
      title: t(`${getAdvertiserRole(side)}Title`, { asset: asset?.symbol ?? '' }),
      price: formatFiat(price ?? '0', fiat),
    });
    return confirm(pinSummary, () =>
      advertId
        ? updateAction.mutateAsync({ params: { id: advertId }, body })
        : createAction.mutateAsync({ body }),
    );
  }

  const updateOptions = { shouldDirty: true, shouldValidate: formState.isSubmitted };
  return {
    control,
    errors: formState.errors,
    isDirty: formState.isDirty,
    side,
    assetId,
    asset,
    isNft: itemOf(assetId) !== null,
    fiat,
    price,
    setSide: (value: AdvertDraft['side']) => setValue('side', value, updateOptions),
    setAsset: (value: string) => setValue('asset', value, updateOptions),
    setFiat: (value: string) => setValue('fiat', value, updateOptions),
    submitAdvert: handleSubmit((draft) => saveTask.run(() => saveWithPin(draft))),
    isSaving: saveTask.busy,
    isSaved: createAction.isSuccess || updateAction.isSuccess,
    saveError: saveTask.error,
  };
}
