import Wallet from 'lucide-react-native/icons/wallet';
import { HomeScreen } from '@/screens/Home/HomeScreen';
import type { Side } from '@/stores/settings';
import type { AppFeature } from './app-feature';

declare module '@/navigation/routes' {
  interface Routes {
    Wallet: undefined;
    Send:
      | {
          side?: Side;
          tokenId?: string;
          recipient?: string;
          amount?: string;
          toOwnSide?: boolean;
          onSent?(sent: { id: string }): void;
        }
      | undefined;
    Receive: { side?: Side; tokenId?: string } | undefined;
    /** Custodial, unless it names a self-custody account. */
    Transaction: { id: string; accountId?: string };
    Explorer: { url: string };
  }
}

export const walletFeature: AppFeature = {
  tab: { name: 'Wallet', title: { en: 'Wallet', zh: '钱包' }, icon: Wallet, Screen: HomeScreen },
};
