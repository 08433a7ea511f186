import { getSwap, listSwaps, type SwapDetail } from '@sycee/domain/api/swaps';
import Clock from 'lucide-react-native/icons/clock';
import { Notice } from '@/components/Notice';
import { formatTokenAmount } from '@/components/swap/use-swap-text';
import { useSay } from '@/components/Toasts';
import { useApi } from '@/core/api/hooks';
import { formatAmount } from '@/core/format/numbers';
import { needsPayment } from '@/core/swaps/status';
import { useAcceptSwap } from '@/core/swaps/use-accept-swap';
import { swapWords } from '@/locales/swap';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';

const MAX_NOTICES = 3;

function getNoticeKey(swap: SwapDetail) {
  if (needsPayment(swap)) return 'unpaidNotice';
  return swap.status === 'refunding' ? 'refundNotice' : 'pendingNotice';
}

function PendingSwapNotice({ id }: { id: string }) {
  const t = useWords(swapWords);
  const { go } = useNavigator();
  const swap = useApi(getSwap, { params: { id } }).data;
  if (!swap) return null;
  const input = formatTokenAmount(swap.amountIn, swap.from, formatAmount);
  return (
    <Notice
      icon={Clock}
      tone={needsPayment(swap) ? 'warn' : 'accent'}
      action={{ label: t('view'), onPress: () => go('SwapDetail', { id }) }}
    >
      {t(getNoticeKey(swap), { input, symbol: swap.to.symbol })}
    </Notice>
  );
}

/** The way back into each pending swap, on the Wallet tab. The server holds all of their state. */
export function PendingSwapNotices() {
  const t = useWords(swapWords);
  const showToast = useSay();
  // Resends a quote whose reply was lost before the Swap screen or the app was closed.
  useAcceptSwap(() => showToast(t('lastSwapAccepted')));
  const page = useApi(listSwaps, { query: { state: 'pending', limit: MAX_NOTICES } }).data;
  return page?.items.map(({ id }) => <PendingSwapNotice key={id} id={id} />);
}
