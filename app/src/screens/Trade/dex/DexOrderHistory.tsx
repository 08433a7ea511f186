import { listDexOrders } from '@sycee/domain/api/dex';
import History from 'lucide-react-native/icons/history';
import { DexOrderRow } from '@/components/dex/DexOrderRow';
import { List } from '@/components/List';
import { useActiveAccount } from '@/core/accounts/use-accounts';
import { usePages } from '@/core/api/hooks';
import { dexWords } from '@/locales/dex';
import { useWords } from '@/locales/use-words';

export function DexOrderHistory() {
  const t = useWords(dexWords);
  const accountId = useActiveAccount().id;
  const pages = usePages(listDexOrders, { query: { accountId, state: 'closed' } });
  return (
    <List
      from={pages}
      keyOf={({ id }) => id}
      row={(order) => <DexOrderRow order={order} />}
      empty={{ icon: History, text: t('noOrders') }}
    />
  );
}
