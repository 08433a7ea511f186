import { useMemo, useState } from 'react';
import { useQuotes } from '@/core/prices/use-quotes';
import { findSwapRoute, pickDefaultOutput, type SwapRoute } from '@/core/swaps/routes';
import type { Position } from '@/core/wallet/positions';
import { useNetworks, usePositions } from '@/core/wallet/use-positions';
import type { Side } from '@/stores/settings';

export interface SelectedPair {
  from: Position;
  to: Position;
  route: SwapRoute;
}

interface TokenIds {
  fromId?: string;
  toId?: string;
}

/** The tokens of `side` that have a route, the most valuable holding first, and the chosen two. */
export function usePairSelection(side: Side) {
  const positions = usePositions(side);
  const { data: networks, error: networksError } = useNetworks();
  const { quotes } = useQuotes();
  const [{ fromId, toId }, setTokenIds] = useState<TokenIds>({});

  const inputs = useMemo(() => {
    if (!positions.data || !networks) return undefined;
    const visible = positions.data.filter(({ shelf }) => shelf !== 'hidden');
    const getValue = ({ asset, amount }: Position) =>
      Number(amount) * (quotes.get(asset ?? '')?.price ?? Number.EPSILON);
    return visible
      .filter((from) => visible.some((to) => findSwapRoute(from, to, networks)))
      .sort((first, second) => getValue(second) - getValue(first));
  }, [positions.data, networks, quotes]);

  const from = inputs?.find(({ tokenId }) => tokenId === fromId) ?? inputs?.[0];
  const outputs = useMemo(
    () => (from && networks && inputs?.filter((to) => findSwapRoute(from, to, networks))) ?? [],
    [inputs, from, networks],
  );
  const to =
    from && (outputs.find(({ tokenId }) => tokenId === toId) ?? pickDefaultOutput(from, outputs));
  const route = from && to && networks && findSwapRoute(from, to, networks);
  const pair: SelectedPair | undefined = from && to && route && { from, to, route };

  // Defaults are stored once shown, so that a price or balance update never changes the pair.
  if (pair && (pair.from.tokenId !== fromId || pair.to.tokenId !== toId)) {
    setTokenIds({ fromId: pair.from.tokenId, toId: pair.to.tokenId });
  }

  return {
    candidates: {
      data: inputs,
      error: positions.error ?? networksError,
      refetch: positions.refetch,
    },
    outputs,
    pair,
    selectTokens: (changes: TokenIds) => setTokenIds({ fromId, toId, ...changes }),
  };
}
