import { chatDev } from './chat';
import { convertDev } from './convert';
import { custodyDev } from './custody';
import { dexDev } from './dex';
import { exchangeDev } from './exchange';
import { kycDev } from './kyc';
import { merchantDev } from './merchant';
import { nftsDev } from './nfts';
import { otcDev } from './otc';
import { pricesDev } from './prices';
import { swapsDev } from './swaps';
import { walletsDev } from './wallets';

/** In the order in which they are seeded. */
export const devFeatures = {
  wallets: walletsDev,
  custody: custodyDev,
  prices: pricesDev,
  convert: convertDev,
  kyc: kycDev,
  chat: chatDev,
  nfts: nftsDev,
  otc: otcDev,
  merchant: merchantDev,
  exchange: exchangeDev,
  dex: dexDev,
  swaps: swapsDev,
};
