import { listNetworks } from '@sycee/domain/api/custody';
import {
  type AssetBooks,
  listAssetBooks,
  listVerifiedAsset,
} from '@sycee/domain/api/custody-console';
import { getAssets } from '@sycee/domain/api/ledger';
import Vault from 'lucide-react-native/icons/vault';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { CoinLogo } from '@/components/CoinLogo';
import { List } from '@/components/List';
import { ListRow } from '@/components/ListRow';
import { CountBadge } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { PickerSheet } from '@/components/sheet/PickerSheet';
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
    <ListRow
      card
      leading={<CoinLogo asset={id} symbol={symbol} />}
      title={symbol}
      mark={<CountBadge count={stalled} />}
      subtitle={t('reserveOf', { amount: formatAmount(reserve) })}
      value={formatAmount(owed)}
      note={t(trouble || 'owed')}
      noteTone={trouble ? 'down' : 'muted'}
      onPress={() => go('ConsoleAsset', { id })}
    />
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
