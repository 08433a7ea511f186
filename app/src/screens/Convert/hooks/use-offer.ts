import { getAssets } from '@sycee/domain/api/ledger';
import { getCurrencies } from '@sycee/domain/api/prices';
import { useApi } from '@/core/api/hooks';
import { useQuotes } from '@/core/prices/use-quotes';
import { useBalances } from '@/core/wallet/use-positions';

export type Offer = NonNullable<ReturnType<typeof useOffer>['data']>;

/** What can be converted, with the user's largest holdings first. */
export function useOffer() {
  const assets = useApi(getAssets, undefined, { keep: true });
  const currencies = useApi(getCurrencies, undefined, { keep: true });
  const balances = useBalances();
  const { quotes, fiat } = useQuotes();
  const sources = [assets, currencies, balances];

  const balanceOf = (id: string) =>
    balances.data?.find(({ tokenId }) => tokenId === id)?.amount ?? '0';
  const worthOf = (id: string) => Number(balanceOf(id)) * (quotes.get(id)?.price ?? 1e-9);
  const data = assets.data &&
    currencies.data &&
    balances.data && {
      balanceOf,
      assets: [...assets.data].sort((a, b) => worthOf(b.id) - worthOf(a.id)),
      currencies: currencies.data
        .filter(({ code, enabled }) => enabled || balanceOf(code) !== '0')
        .sort(
          (a, b) =>
            Number(b.code === fiat) - Number(a.code === fiat) || worthOf(b.code) - worthOf(a.code),
        ),
    };
  return {
    data,
    error: sources.find(({ error }) => error)?.error,
    refetch: () => Promise.all(sources.map(({ refetch }) => refetch())),
  };
}
