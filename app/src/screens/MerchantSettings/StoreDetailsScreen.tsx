import { getStore, type StoreProfile, updateStore } from '@sycee/domain/api/merchant-store';
import { StoreForm } from '@/components/merchant/StoreForm';
import { StoreLoader } from '@/components/merchant/StoreLoader';
import { useSay } from '@/components/Toasts';
import { useAction } from '@/core/api/hooks';
import { merchantWords } from '@/locales/merchant';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';

export function StoreDetailsScreen() {
  const t = useWords(merchantWords);
  const { back } = useNavigator();
  const showToast = useSay();
  const update = useAction(updateStore, [getStore]);

  async function saveProfile(body: StoreProfile) {
    await update.mutateAsync({ body });
    showToast(t('saved'));
    back();
  }

  return (
    <StoreLoader title={t('details')}>
      {(store) => (
        <StoreForm
          title={t('details')}
          profile={store}
          submitLabel={t('save')}
          onSubmit={saveProfile}
        />
      )}
    </StoreLoader>
  );
}
