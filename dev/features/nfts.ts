import { paperLanterns, quietPeaks, type SampleCollection } from '../nfts/artwork';
import { deploySampleCollection, syncNfts } from '../nfts/mint';
import { accountKeysOf } from '../world/test-keys';
import type { DevFeature } from './dev-feature';

const spamCollection: SampleCollection = {
  name: 'Claim your airdrop',
  symbol: 'GIFT',
  createMetadata: () => ({ name: '5,000 USDT voucher' }),
};

export const nftsDev: DevFeature = {
  async seed(world, { holder, trader }) {
    const holderAddress = accountKeysOf(holder).evm;
    const peaks = await deploySampleCollection(world, quietPeaks);
    const lanterns = await deploySampleCollection(world, paperLanterns);
    const spam = await deploySampleCollection(world, spamCollection);
    await spam.mintNft(holderAddress, 1);
    await lanterns.mintNft(holderAddress, 61);
    await peaks.mintNft(holderAddress, 112);
    await peaks.mintNft(holderAddress, 7);
    await lanterns.mintNft(holderAddress, 27);
    await lanterns.mintNft(holderAddress, 8);
    await peaks.mintNft(holderAddress, 42);
    await peaks.mintNft(accountKeysOf(trader).evm, 15);
    await syncNfts(world);
    await peaks.mintCustodial(holder, 23);
    await lanterns.mintCustodial(holder, 18);
    await peaks.mintCustodial(trader, 56);
  },
};
