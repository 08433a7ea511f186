import { ledgerUpdated } from '@sycee/domain/api/ledger';
import { getNft, listCustodialNfts, listWalletNfts, nftsUpdated } from '@sycee/domain/api/nfts';
import { walletUpdated } from '@sycee/domain/api/wallets';
import ImageIcon from 'lucide-react-native/icons/image';
import { NftDetailScreen } from '@/screens/NftDetail/NftDetailScreen';
import { NftSendSheet } from '@/screens/NftSend/NftSendSheet';
import { AddNftSheet } from '@/screens/Nfts/AddNftSheet';
import { HiddenNftsScreen } from '@/screens/Nfts/HiddenNftsScreen';
import { NftsScreen } from '@/screens/Nfts/NftsScreen';
import { ReceiveNftSheet } from '@/screens/Nfts/ReceiveNftSheet';
import type { Side } from '@/stores/settings';
import type { AppFeature } from './app-feature';

declare module '@/navigation/routes' {
  interface Routes {
    Nfts: undefined;
    NftsHidden: { side: Side };
    NftDetail: { asset: string };
    /** `toOwnSide` presets the user's account on the other side as the recipient. */
    NftSend: { asset: string; side: Side; toOwnSide?: boolean };
    NftReceive: { side: Side };
    NftAdd: undefined;
  }
}

export const nftsFeature: AppFeature = {
  homeAction: { title: { en: 'NFTs', zh: 'NFT' }, icon: ImageIcon, opens: ['Nfts'] },
  screens: { Nfts: NftsScreen, NftsHidden: HiddenNftsScreen, NftDetail: NftDetailScreen },
  sheets: { NftSend: NftSendSheet, NftReceive: ReceiveNftSheet, NftAdd: AddNftSheet },
  refreshes: [
    { on: nftsUpdated, endpoints: [listWalletNfts, getNft] },
    { on: ledgerUpdated, endpoints: [listCustodialNfts, getNft] },
    { on: walletUpdated, endpoints: [getNft] },
  ],
};
