import { DEX_REFERENCE_PREFIX } from '@sycee/domain/api/dex';
import { getSwap, listSwaps, swapUpdated } from '@sycee/domain/api/swaps';
import { listWalletTransactions, walletUpdated } from '@sycee/domain/api/wallets';
import Repeat from 'lucide-react-native/icons/repeat';
import { SwapScreen } from '@/screens/Swap/SwapScreen';
import { PendingSwapNotices } from '@/screens/SwapDetail/PendingSwapNotices';
import { SwapDetailScreen } from '@/screens/SwapDetail/SwapDetailScreen';
import { SwapHistoryScreen } from '@/screens/SwapHistory/SwapHistoryScreen';
import type { AppFeature } from './app-feature';

declare module '@/navigation/routes' {
  interface Routes {
    Swap: undefined;
    SwapDetail: { id: string };
    SwapHistory: undefined;
  }
}

export const swapFeature: AppFeature = {
  screens: { Swap: SwapScreen, SwapDetail: SwapDetailScreen, SwapHistory: SwapHistoryScreen },
  homeAction: { title: { en: 'Swap', zh: '闪兑' }, icon: Repeat, opens: ['Swap'] },
  HomeNotice: PendingSwapNotices,
  refreshes: [
    { on: swapUpdated, endpoints: [getSwap, listSwaps, listWalletTransactions] },
    { on: walletUpdated, endpoints: [getSwap] },
  ],
  openTransaction: ({ type, reference }) =>
    type === 'swap' && reference && !reference.startsWith(DEX_REFERENCE_PREFIX)
      ? ['SwapDetail', { id: reference }]
      : undefined,
};
