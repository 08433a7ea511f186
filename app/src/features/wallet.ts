import { getWithdrawal, listPendingDeposits, quoteWithdrawal } from '@sycee/domain/api/custody';
import {
  getBalances,
  getTransaction,
  ledgerUpdated,
  listPaidRecipients,
  listTransactions,
} from '@sycee/domain/api/ledger';
import {
  getPortfolio,
  getReceiveAddress,
  getWalletTransaction,
  listRecipients,
  listWalletTransactions,
  walletUpdated,
} from '@sycee/domain/api/wallets';
import Wallet from 'lucide-react-native/icons/wallet';
import { ContactsRow, ContactsScreen } from '@/screens/Contacts/ContactsScreen';
import { EditContactSheet } from '@/screens/Contacts/EditContactSheet';
import { ExplorerScreen } from '@/screens/Explorer/ExplorerScreen';
import { UnansweredSendNotice } from '@/screens/Home/components/UnansweredSendNotice';
import { HomeScreen } from '@/screens/Home/HomeScreen';
import { ReceiveSheet } from '@/screens/Receive/ReceiveSheet';
import { SendSheet } from '@/screens/Send/SendSheet';
import { TokenScreen } from '@/screens/Token/TokenScreen';
import { TokenSearchScreen } from '@/screens/TokenSearch/TokenSearchScreen';
import { TransactionScreen } from '@/screens/Transaction/TransactionScreen';
import type { Side } from '@/stores/settings';
import type { AppFeature } from './app-feature';

interface SendPreset {
  side?: Side;
  tokenId?: string;
  /** The chain that a custodial asset leaves on. */
  chainKey?: string;
  /** An address, a Sycee ID or a payment request. */
  recipient?: string;
  amount?: string;
  /** To the user's own account on the other side. */
  toOwnSide?: boolean;
  /** In place of going to the receipt. */
  onSent?(sent: { id: string }): void;
}

declare module '@/navigation/routes' {
  interface Routes {
    Wallet: undefined;
    Send: SendPreset | undefined;
    Receive: { side?: Side; tokenId?: string } | undefined;
    /** Custodial, unless it names a self-custody account. */
    Transaction: { id: string; accountId?: string };
    Token: { side: Side; tokenId: string };
    TokenSearch: undefined;
    Explorer: { url: string };
    Contacts: undefined;
    EditContact: { name?: string; recipient: string } | undefined;
  }
}

export const walletFeature: AppFeature = {
  tab: { name: 'Wallet', title: { en: 'Wallet', zh: '钱包' }, icon: Wallet, Screen: HomeScreen },
  screens: {
    Transaction: TransactionScreen,
    Token: TokenScreen,
    TokenSearch: TokenSearchScreen,
    Explorer: ExplorerScreen,
    Contacts: ContactsScreen,
  },
  sheets: { Send: SendSheet, Receive: ReceiveSheet, EditContact: EditContactSheet },
  HomeNotice: UnansweredSendNotice,
  ProfileRows: ContactsRow,
  refreshes: [
    {
      on: ledgerUpdated,
      endpoints: [
        getBalances,
        listTransactions,
        listPaidRecipients,
        getTransaction,
        getWithdrawal,
        quoteWithdrawal,
        listPendingDeposits,
      ],
    },
    {
      on: walletUpdated,
      endpoints: [
        getPortfolio,
        listWalletTransactions,
        getWalletTransaction,
        getReceiveAddress,
        listRecipients,
      ],
    },
  ],
};
