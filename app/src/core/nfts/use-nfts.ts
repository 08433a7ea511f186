import { getChains } from '@sycee/domain/api/chains';
import { listNetworks } from '@sycee/domain/api/custody';
import { getNft, listCustodialNfts, listWalletNfts, type Nft } from '@sycee/domain/api/nfts';
import { SECOND } from '@sycee/domain/time';
import type { Side } from '@/stores/settings';
import { useActiveAccount } from '../accounts/use-accounts';
import { refresh, useApi, usePages } from '../api/hooks';
import { useServices } from '../services-context';
import { useChains } from '../wallet/use-chains';
import { useNetworks } from '../wallet/use-positions';

const METADATA_POLL_MS = 2 * SECOND;

/** The server fetches metadata in the background and pushes no event for it. */
const getRefetchInterval = (nfts: Nft[]) =>
  nfts.some(({ metadataStatus }) => metadataStatus === 'pending') && METADATA_POLL_MS;

export function useNfts(side: Side, filter: 'visible' | 'hidden') {
  const params = { accountId: useActiveAccount().id };
  const query = { filter };
  const selfCustody = usePages(
    listWalletNfts,
    { params, query },
    { enabled: side === 'self', getRefetchInterval },
  );
  const custodial = usePages(
    listCustodialNfts,
    { query },
    { enabled: side === 'custodial', getRefetchInterval },
  );
  return side === 'self' ? selfCustody : custodial;
}

export function useNft(asset: string) {
  const query = { accountId: useActiveAccount().id };
  return useApi(
    getNft,
    { params: { asset }, query },
    { refetchInterval: ({ state }) => getRefetchInterval(state.data ? [state.data] : []) },
  );
}

/** The chains on which `side` can hold NFTs. */
export function useNftChains(side: Side) {
  const { queryClient } = useServices();
  const evmChains = useChains()?.filter(({ family }) => family === 'evm');
  const { data: networks, error } = useNetworks();
  const custodyChains =
    networks && evmChains?.filter(({ key }) => networks.some(({ chain }) => chain === key));
  return {
    data: side === 'self' ? evmChains : custodyChains,
    error,
    refetch: () => refresh(queryClient, [getChains, listNetworks]),
  };
}
