import { deleteAdvert, listAdverts, listOwnAdverts } from '@sycee/domain/api/otc';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { List } from '@/components/List';
import { Screen } from '@/components/Screen';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { useAction, useApi } from '@/core/api/hooks';
import { useKycGate } from '@/core/otc/use-kyc-gate';
import { otcWords } from '@/locales/otc';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';
import { OwnAdvertCard } from './components/OwnAdvertCard';

export function OtcAdvertsScreen() {
  const t = useWords(otcWords);
  const { go } = useNavigator();
  const runIfVerified = useKycGate();
  const adverts = useApi(listOwnAdverts);
  const deleteAction = useAction(deleteAdvert, [listOwnAdverts, listAdverts]);
  const [idToDelete, setIdToDelete] = useState<string>();
  const footer = (
    <Button
      label={t('postAdvert')}
      needsConnection
      onPress={() => runIfVerified(() => go('OtcAdvertForm'))}
    />
  );
  return (
    <Screen title={t('myAdverts')} scroll={false} footer={footer}>
      <List
        from={adverts}
        keyOf={({ id }) => id}
        empty={{ icon: Megaphone, text: t('noOwnAdverts') }}
        // The key stops a recycled cell from keeping another advert's mutation state.
        row={(advert) => (
          <OwnAdvertCard
            key={advert.id}
            advert={advert}
            onDelete={() => setIdToDelete(advert.id)}
          />
        )}
      />
      {idToDelete ? (
        <ConfirmSheet
          danger
          title={t('deleteAdvert')}
          text={t('deleteAdvertText')}
          confirmLabel={t('deleteAdvert')}
          onConfirm={() => deleteAction.mutateAsync({ params: { id: idToDelete } })}
          onClose={() => setIdToDelete(undefined)}
        />
      ) : null}
    </Screen>
  );
}
