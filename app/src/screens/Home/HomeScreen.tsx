import { getBalances } from '@sycee/domain/api/ledger';
import Coins from 'lucide-react-native/icons/coins';
import { List } from '@/components/List';
import { ListRow } from '@/components/ListRow';
import { TabScreen } from '@/components/Screen';
import { useApi } from '@/core/api/hooks';

export function HomeScreen() {
  return (
    <TabScreen title="Wallet" scroll={false}>
      <List
        from={useApi(getBalances)}
        keyOf={({ tokenId }) => tokenId}
        empty={{ icon: Coins, text: 'No assets yet — Receive to get started' }}
        row={({ tokenId, amount }) => <ListRow card title={tokenId} value={amount} />}
      />
    </TabScreen>
  );
}
