import { amlFeature } from './aml/feature';
import { assetsFeature } from './assets/feature';
import { authFeature } from './auth/feature';
import { cashoutFeature } from './cashout/feature';
import { chainsFeature } from './chains/feature';
import { chatFeature } from './chat/feature';
import { coinsFeature } from './coins/feature';
import { convertFeature } from './convert/feature';
import { custodyFeature } from './custody/feature';
import { dexFeature } from './dex/feature';
import { exchangeFeature } from './exchange/feature';
import { kycFeature } from './kyc/feature';
import { ledgerFeature } from './ledger/feature';
import { merchantFeature } from './merchant/feature';
import { nftsFeature } from './nfts/feature';
import { operatorFeature } from './operator/feature';
import { otcFeature } from './otc/feature';
import { pricesFeature } from './prices/feature';
import type { Feature } from './runtime/feature';
import { platformFeature } from './runtime/platform-feature';
import { swapsFeature } from './swaps/feature';
import { tokensFeature } from './tokens/feature';
import { walletsFeature } from './wallets/feature';

export const features: readonly Feature[] = [
  platformFeature,
  authFeature,
  operatorFeature,
  ledgerFeature,
  assetsFeature,
  chainsFeature,
  tokensFeature,
  walletsFeature,
  coinsFeature,
  custodyFeature,
  pricesFeature,
  convertFeature,
  kycFeature,
  amlFeature,
  cashoutFeature,
  chatFeature,
  nftsFeature,
  otcFeature,
  merchantFeature,
  exchangeFeature,
  dexFeature,
  swapsFeature,
];
