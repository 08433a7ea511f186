import { acceptSwap, quoteSwap } from '@sycee/domain/api/swaps';

export const createSwapWorkload = ({ cluster, model }) => ({
  weight: 30,
  async runOperation({ user, amount }) {
    const quote = await cluster.callEndpoint(user, quoteSwap, {
      body: { from: 'usdt', to: 'eth', amount },
    });
    await cluster.callEndpoint(user, acceptSwap, { body: { quoteId: quote.quoteId } });
    model.recordDebit(user, 'usdt', quote.amountIn);
    model.recordCredit(user, 'eth', quote.amountOut);
  },
});
