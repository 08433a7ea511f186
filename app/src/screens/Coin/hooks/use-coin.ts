import { getExchangeTerms } from '@sycee/domain/api/exchange';
import { getAssets } from '@sycee/domain/api/ledger';
import { type ChartRange, getChart } from '@sycee/domain/api/prices';
import { requestError } from '@sycee/domain/api/request-errors';
import type { Side } from '@sycee/domain/convert/deal';
import { useState } from 'react';
import { useApi } from '@/core/api/hooks';
import { useMarkets } from '@/core/prices/use-markets';
import { useLivePrices } from '@/core/prices/use-quotes';
import { useSettings } from '@/core/services-context';
import { useBalances } from '@/core/wallet/use-positions';

export function useCoin(id: string) {
  const fiat = useSettings((settings) => settings.fiat);
  const [range, setRange] = useState<ChartRange>('24h');
  const [touched, setTouched] = useState<number>();
  const markets = useMarkets();
  const chart = useApi(
    getChart,
    { params: { id }, query: { fiat, range } },
    { ...useLivePrices(), keep: false },
  );
  const assets = useApi(getAssets, undefined, { keep: true }).data;
  // Prefetched: the Trade screen cannot mount its form or request its data without the terms.
  useApi(getExchangeTerms, undefined, { keep: true });
  const balances = useBalances().data;

  const side: Side = balances?.some(({ tokenId }) => tokenId === id) ? 'sell' : 'buy';
  return {
    market: {
      data: markets.data?.find(({ tokenId }) => tokenId === id),
      error: markets.error ?? (markets.data && requestError('not_found')),
      refetch: markets.refetch,
    },
    chart,
    range,
    setRange,
    /** The index of the chart's point that is under the finger. */
    touched,
    setTouched,
    convertSide: assets?.some((asset) => asset.id === id) ? side : undefined,
  };
}
