import * as api from '@sycee/domain/api/swaps';
import { SETTLE_LOOP } from '../../server/src/swaps/records';
import { mineUntil } from '../custody/faucet';
import type { TestUser } from '../world/test-user';
import { openWallet } from '../world/test-wallet';
import type { World } from '../world/world';

export type TokenName = [asset: string, chain: string];

export type SwapClient = Awaited<ReturnType<typeof createSwapClient>>;

/** Swaps for `user` through the API, as the app does. */
export async function createSwapClient(world: World, user: TestUser) {
  const wallet = await openWallet(user);
  const getSwap = (id: string) => user.call(api.getSwap, { params: { id } });
  const acceptQuote = ({ quoteId }: api.SwapQuote, via?: { url: string }) =>
    user.call(api.acceptSwap, { body: { quoteId } }, { via });

  async function quoteOnChain(
    [from, fromChain]: TokenName,
    [to, toChain]: TokenName,
    amount: string,
  ) {
    const recipient = await wallet.address(toChain);
    const refundAddress = await wallet.address(fromChain);
    const onChain = { fromChain, toChain, recipient, refundAddress };
    return user.call(api.quoteSwap, { body: { from, to, amount, onChain } });
  }

  return {
    user,
    wallet,
    getSwap,
    acceptQuote,
    quoteOnChain,
    quoteCustodial: (from: string, to: string, amount: string) =>
      user.call(api.quoteSwap, { body: { from, to, amount } }),

    /** Accepts an on-chain swap and leaves it unpaid. */
    async openSwap(from: TokenName, to: TokenName, amount: string) {
      const quote = await quoteOnChain(from, to, amount);
      const { id } = await acceptQuote(quote);
      const [asset, chain] = from;
      const depositAddress = String(quote.addresses?.deposit);
      const sendPayment = (paid = amount) => wallet.send(chain, asset, depositAddress, paid);
      return { id, depositAddress, sendPayment };
    },

    async mineUntilClosed(id: string): Promise<api.SwapDetail> {
      await mineUntil(world, async () => {
        await world.runLoop(SETTLE_LOOP);
        const { status } = await getSwap(id);
        return status === 'completed' || status === 'failed';
      });
      return getSwap(id);
    },
  };
}
