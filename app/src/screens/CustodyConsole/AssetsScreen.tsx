import { listNetworks } from '@sycee/domain/api/custody';
import {
  type AssetBooks,
  listAssetBooks,
  listVerifiedAsset,
} from '@sycee/domain/api/custody-console';
import { getAssets } from '@sycee/domain/api/ledger';
import Vault from 'lucide-react-native/icons/vault';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { CARD, Detail } from '@/components/Card';
import { CoinLogo } from '@/components/CoinLogo';
import { List } from '@/components/List';
import { ListRow } from '@/components/ListRow';
import { CountBadge } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { PickerSheet } from '@/components/sheet/PickerSheet';
import { Tap } from '@/components/Tap';
import { useAction, useApi } from '@/core/api/hooks';
import { formatAmount } from '@/core/format/numbers';
import { custodyWords } from '@/locales/custody-console';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';

function AssetRow({ books }: { books: AssetBooks }) {
  const { id, symbol, owed, reserve, halted, paused, stalled } = books;
  const t = useWords(custodyWords);
  const { go } = useNavigator();
  const trouble = (halted && 'halted') || (paused && 'paused');
  return (
    <Tap className={`${CARD} pt-1 pb-3`} onPress={() => go('ConsoleAsset', { id })}>
      <ListRow
        leading={<CoinLogo asset={id} symbol={symbol} size={32} />}
        title={symbol}
        mark={<CountBadge count={stalled} />}
        note={trouble ? t(trouble) : undefined}
        noteTone="down"
      />
      <View className="gap-1 px-4">
        <Detail label={t('owed')} value={formatAmount(owed)} />
        <Detail label={t('reserve')} value={formatAmount(reserve)} />
      </View>
    </Tap>
  );
}

export function AssetsScreen() {
  const t = useWords(custodyWords);
  const { data, error, refetch } = useApi(listAssetBooks);
  const listing = useAction(listVerifiedAsset, [listAssetBooks, getAssets, listNetworks]);
  const [picking, setPicking] = useState(false);
  const [pickedId, setPickedId] = useState<string>();
  const picked = data?.listable.find(({ id }) => id === pickedId);
  return (
    <Screen
      title={t('assets')}
      scroll={false}
      footer={<Button kind="secondary" label={t('listToken')} onPress={() => setPicking(true)} />}
    >
      <List
        from={{ data: data?.listed, error, refetch }}
        keyOf={({ id }) => id}
        empty={{ icon: Vault, text: t('noAssets') }}
        row={(books) => <AssetRow books={books} />}
      />
      {picking && (
        <PickerSheet
          title={t('listToken')}
          options={data?.listable.map(({ id, symbol, name }) => ({
            id,
            title: symbol,
            subtitle: name,
            leading: <CoinLogo asset={id} symbol={symbol} />,
          }))}
          empty={{ icon: Vault, text: t('allListed') }}
          onPick={setPickedId}
          onClose={() => setPicking(false)}
        />
      )}
      {picked && (
        <ConfirmSheet
          title={picked.name}
          text={t('listText')}
          confirmLabel={t('listThis', picked)}
          onConfirm={() => listing.mutateAsync({ params: { id: picked.id } })}
          onClose={() => setPickedId(undefined)}
        />
      )}
    </Screen>
  );
}
