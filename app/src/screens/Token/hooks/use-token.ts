import { addToken, hideToken, lookUpToken } from '@sycee/domain/api/tokens';
import { getPortfolio, listWalletTransactions } from '@sycee/domain/api/wallets';
import { splitTokenId } from '@sycee/domain/tokens/token';
import { useAction, useApi } from '@/core/api/hooks';
import { tokenPosition } from '@/core/wallet/positions';
import { useChains } from '@/core/wallet/use-chains';
import { usePositions } from '@/core/wallet/use-positions';
import type { Side } from '@/stores/settings';

export function useToken(side: Side, tokenId: string) {
  const chains = useChains() ?? [];
  const positions = usePositions(side);
  const known = positions.data?.find((position) => position.tokenId === tokenId);
  const { chain, contract } = splitTokenId(tokenId);
  const onChain = { chain, contract: contract ?? '' };
  const read = useApi(
    lookUpToken,
    { params: onChain },
    { enabled: Boolean(positions.data && !known && contract) },
  );
  const position = known ?? (read.data && tokenPosition(read.data, chains));
  const add = useAction(addToken, [getPortfolio]);
  const hide = useAction(hideToken, [getPortfolio, listWalletTransactions]);
  const shown = position?.shelf === 'shown';

  return {
    source: {
      data: position,
      error: positions.error ?? read.error,
      refetch: positions.data ? read.refetch : positions.refetch,
    },
    shown,
    toggleError: add.error ?? hide.error,
    toggleShown: () =>
      position?.shelf === 'unheld'
        ? add.mutate({ body: onChain })
        : hide.mutate({ body: { tokenId, hidden: shown } }),
  };
}
