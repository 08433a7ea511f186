import { coinSearchUpdated, searchCoinAccounts } from '@sycee/domain/api/wallets';
import { CoinSearchNotices } from '@/screens/Onboarding/components/CoinSearchNotices';
import type { AppFeature } from './app-feature';

export const coinSearchFeature: AppFeature = {
  HomeNotice: CoinSearchNotices,
  refreshes: [{ on: coinSearchUpdated, endpoints: [searchCoinAccounts] }],
};
