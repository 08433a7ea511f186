import { listPendingDeposits } from '@sycee/domain/api/custody';
import { ITEM_PREFIX } from '@sycee/domain/money/item-asset';
import Clock from 'lucide-react-native/icons/clock';
import { Notice } from '@/components/Notice';
import { useApi } from '@/core/api/hooks';
import { nftWords } from '@/locales/nfts';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';

/** Between its block and finality, a deposited NFT is in neither side's list. */
export function PendingDepositNotice() {
  const t = useWords(nftWords);
  const { go } = useNavigator();
  const deposits = useApi(listPendingDeposits).data ?? [];
  const nftDeposits = deposits.filter(({ asset }) => asset.startsWith(ITEM_PREFIX));
  const [newest] = nftDeposits;
  if (!newest) return null;
  const openReceipt = () => go('Transaction', { id: newest.id });
  return (
    <Notice icon={Clock} action={{ label: t('view'), onPress: openReceipt }}>
      {t('depositPending', { count: nftDeposits.length })}
    </Notice>
  );
}
