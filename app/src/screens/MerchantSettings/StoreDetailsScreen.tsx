import { getStore, type StoreProfile, updateStore } from '@sycee/domain/api/merchant-store';
import { StoreForm } from '@/components/merchant/StoreForm';
import { StoreLoader } from '@/components/merchant/StoreLoader';
import { useSay } from '@/components/Toasts';
import { useAction } from '@/core/api/hooks';
import { merchantWords } from '@/locales/merchant';
import { useWords } from '@/locales/use-words';

export function StoreDetailsScreen() {
  const t = useWords(merchantWords);
  const showToast = useSay();
  const update = useAction(updateStore, [getStore]);

  async function saveProfile(body: StoreProfile) {
    await update.mutateAsync({ body });
    showToast(t('saved'));
  }

  return (
    <StoreLoader title={t('details')}>
      {(store) => (
        <StoreForm
          title={t('details')}
          profile={store}
          submitLabel={t('save')}
          isSaved={update.isSuccess}
          onSubmit={saveProfile}
        />
      )}
    </StoreLoader>
  );
}
