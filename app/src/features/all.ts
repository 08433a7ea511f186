import { accountFeature } from './account';
import type { AppFeature } from './app-feature';
import { cashoutFeature } from './cashout';
import { chatFeature } from './chat';
import { coinSearchFeature } from './coin-search';
import { consoleFeature } from './console';
import { convertFeature } from './convert';
import { custodyFeature } from './custody';
import { dexFeature } from './dex';
import { exchangeFeature } from './exchange';
import { kycFeature } from './kyc';
import { marketsFeature } from './markets';
import { merchantFeature } from './merchant';
import { nftsFeature } from './nfts';
import { otcFeature } from './otc';
import { swapFeature } from './swap';
import { walletFeature } from './wallet';

/** In the order of the tabs, and of the rows in Profile and the console. */
export const appFeatures: readonly AppFeature[] = [
  walletFeature,
  marketsFeature,
  convertFeature,
  cashoutFeature,
  kycFeature,
  custodyFeature,
  exchangeFeature,
  dexFeature,
  swapFeature,
  nftsFeature,
  otcFeature,
  merchantFeature,
  chatFeature,
  accountFeature,
  coinSearchFeature,
  consoleFeature,
];
