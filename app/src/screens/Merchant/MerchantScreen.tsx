import { getStore, registerStore, type StoreProfile } from '@sycee/domain/api/merchant-store';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { CredentialSheet } from '@/components/merchant/CredentialSheet';
import { ScreenLoader } from '@/components/merchant/ScreenLoader';
import { StoreForm } from '@/components/merchant/StoreForm';
import { Notice } from '@/components/Notice';
import { refresh, useApi } from '@/core/api/hooks';
import { useServices } from '@/core/services-context';
import { merchantWords } from '@/locales/merchant';
import { useWords } from '@/locales/use-words';
import { Dashboard } from './components/Dashboard';

export function MerchantScreen() {
  const t = useWords(merchantWords);
  const { api, queryClient } = useServices();
  const [apiKey, setApiKey] = useState<string>();

  async function submitRegistration(body: StoreProfile) {
    try {
      setApiKey((await api.call(registerStore, { body })).apiKey);
    } finally {
      // Also after a failure: if only the reply was lost, the store exists.
      await refresh(queryClient, [getStore]);
    }
  }

  return (
    <>
      <ScreenLoader title={t('merchant')} source={useApi(getStore)}>
        {({ store }) =>
          store ? (
            <Dashboard store={store} />
          ) : (
            <StoreForm
              title={t('merchant')}
              header={<Notice icon={Store}>{t('intro')}</Notice>}
              submitLabel={t('register')}
              onSubmit={submitRegistration}
            />
          )
        }
      </ScreenLoader>
      {apiKey ? (
        <CredentialSheet kind="apiKey" value={apiKey} onClose={() => setApiKey(undefined)} />
      ) : null}
    </>
  );
}
