import { useQuotes } from '@/core/prices/use-quotes';
import { useChains } from '@/core/wallet/use-chains';
import { useNetworks, usePortfolio } from '@/core/wallet/use-positions';

/** The account's holdings that the custodial side takes, the most valuable first. */
export function useMovable() {
  const portfolio = usePortfolio();
  const networks = useNetworks();
  const chains = useChains() ?? [];
  const { quotes, fiat } = useQuotes();

  const data =
    networks.data &&
    portfolio.data?.holdings
      .flatMap(({ token, amount }) => {
        const chain = chains.find(({ key }) => key === token.chain);
        const network = networks.data.find(
          (each) => each.chain === token.chain && each.contract === token.contract,
        );
        if (!chain || !network || amount === '0') return [];
        const price = quotes.get(network.asset)?.price;
        const waitSeconds = network.confirmations * chain.blockSeconds;
        return [{ token, amount, chain, waitSeconds, worth: price && price * Number(amount) }];
      })
      .sort((a, b) => (b.worth ?? 0) - (a.worth ?? 0));
  return {
    data,
    fiat,
    error: portfolio.error ?? networks.error,
    refetch: () => Promise.all([portfolio.refetch(), networks.refetch()]),
  };
}
