import {
  getNft,
  listCustodialNfts,
  listWalletNfts,
  type NftDetail,
  refreshNft,
  setNftVisibility,
} from '@sycee/domain/api/nfts';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Globe from 'lucide-react-native/icons/globe';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { Section } from '@/components/Card';
import { ListRow, SwitchRow } from '@/components/ListRow';
import { ErrorNotice } from '@/components/Notice';
import { useAction } from '@/core/api/hooks';
import { useChains } from '@/core/wallet/use-chains';
import { nftWords } from '@/locales/nfts';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';

const AFFECTED_ENDPOINTS = [getNft, listWalletNfts, listCustodialNfts];

export function NftOptions({ nft }: { nft: NftDetail }) {
  const t = useWords(nftWords);
  const { go } = useNavigator();
  const refresh = useAction(refreshNft, AFFECTED_ENDPOINTS);
  const visibility = useAction(setNftVisibility, AFFECTED_ENDPOINTS);
  const explorer = useChains()?.find(({ key }) => key === nft.chain)?.explorer;
  const params = { asset: nft.asset };
  return (
    <>
      <ErrorNotice error={refresh.error ?? visibility.error} />
      <Section>
        {refresh.isPending || nft.metadataStatus === 'pending' ? (
          <ListRow icon={RefreshCw} tone="muted" title={t('metadataPending')} />
        ) : (
          <ListRow
            icon={RefreshCw}
            title={t('refresh')}
            onPress={() => refresh.mutate({ params })}
          />
        )}
        {explorer && (
          <ListRow
            icon={Globe}
            title={t('viewContract')}
            onPress={() => go('Explorer', { url: explorer.address + nft.contract })}
          />
        )}
        {nft.side && (
          <SwitchRow
            icon={EyeOff}
            title={t('hide')}
            subtitle={t('hideHint')}
            on={nft.hidden}
            onChange={(hidden) => visibility.mutate({ params, body: { hidden } })}
          />
        )}
      </Section>
    </>
  );
}
