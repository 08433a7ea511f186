import { createSwapClient, type TokenName } from '../swaps/swap-client';
import type { DevFeature } from './dev-feature';

const SOURCE: TokenName = ['usdc', 'ethereum'];
const DESTINATION: TokenName = ['eth', 'base'];

export const swapsDev: DevFeature = {
  async seed(world, { holder }) {
    const client = await createSwapClient(world, holder);
    await client.acceptQuote(await client.quoteCustodial('usdc', 'btc', '40'));
    const swap = await client.openSwap(SOURCE, DESTINATION, '150');
    await swap.sendPayment();
    await client.mineUntilClosed(swap.id);
  },
};
