import { getStore, replaceApiKey, type Store } from '@sycee/domain/api/merchant-store';
import KeyRound from 'lucide-react-native/icons/key-round';
import StoreIcon from 'lucide-react-native/icons/store';
import Webhook from 'lucide-react-native/icons/webhook';
import { useState } from 'react';
import { Section } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { CredentialSheet } from '@/components/merchant/CredentialSheet';
import { StoreLoader } from '@/components/merchant/StoreLoader';
import { usePinPrompt } from '@/components/pin/PinPrompt';
import { Screen } from '@/components/Screen';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { refresh } from '@/core/api/hooks';
import { useServices } from '@/core/services-context';
import { merchantWords } from '@/locales/merchant';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';

function ApiKeyRow({ store }: { store: Store }) {
  const t = useWords(merchantWords);
  const { api, queryClient } = useServices();
  const { confirm } = usePinPrompt();
  const [isConfirming, setConfirming] = useState(false);
  const [apiKey, setApiKey] = useState<string>();

  async function replaceKey() {
    const reply = await confirm(t('replaceKey'), () => api.call(replaceApiKey));
    setApiKey(reply?.apiKey);
    await refresh(queryClient, [getStore]);
  }

  return (
    <>
      <ListRow
        icon={KeyRound}
        title={t('replaceKey')}
        subtitle={t('apiKeySuffix', { suffix: store.apiKeySuffix })}
        onPress={() => setConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          danger
          title={t('replaceKey')}
          text={t('replaceKeyText')}
          confirmLabel={t('replaceKey')}
          onConfirm={replaceKey}
          onClose={() => setConfirming(false)}
        />
      )}
      {apiKey ? (
        <CredentialSheet kind="apiKey" value={apiKey} onClose={() => setApiKey(undefined)} />
      ) : null}
    </>
  );
}

export function SettingsScreen() {
  const t = useWords(merchantWords);
  const { go } = useNavigator();
  return (
    <StoreLoader title={t('settings')}>
      {(store) => (
        <Screen title={t('settings')}>
          <Section>
            <ListRow
              icon={StoreIcon}
              title={t('details')}
              subtitle={`${store.name} · ${t(store.category)}`}
              onPress={() => go('MerchantStoreDetails')}
            />
          </Section>
          <Section title={t('integration')}>
            <ApiKeyRow store={store} />
            <ListRow
              icon={Webhook}
              title={t('webhook')}
              subtitle={store.webhookUrl ?? t('webhookOff')}
              onPress={() => go('MerchantWebhook')}
            />
          </Section>
        </Screen>
      )}
    </StoreLoader>
  );
}
