import Handshake from 'lucide-react-native/icons/handshake';
import { View } from 'react-native';
import { Card, Detail, Section } from '@/components/Card';
import { CopyCard } from '@/components/CopyCard';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { NftImage } from '@/components/nft/NftImage';
import { Screen } from '@/components/Screen';
import { Loaded } from '@/components/states';
import { Text } from '@/components/Text';
import { groupAddress, shortAddress } from '@/core/format/addresses';
import { useNft } from '@/core/nfts/use-nfts';
import { useChainName } from '@/core/wallet/use-chains';
import { nftWords } from '@/locales/nfts';
import { useWords } from '@/locales/use-words';
import type { ScreenProps } from '@/navigation/routes';
import { useNavigator } from '@/navigation/use-navigator';
import { NftOptions } from './components/NftOptions';
import { SendActions } from './components/SendActions';
import { Traits } from './components/Traits';

const SIDE_LABELS = { self: 'selfCustody', custodial: 'custodial' } as const;

export function NftDetailScreen({ params }: ScreenProps<'NftDetail'>) {
  const t = useWords(nftWords);
  const getChainName = useChainName();
  const { go } = useNavigator();
  const query = useNft(params.asset);
  const footer = query.data?.side && <SendActions nft={query.data} side={query.data.side} />;
  return (
    <Screen title={query.data?.collection ?? 'NFT'} footer={footer}>
      <Loaded from={query}>
        {(nft) => (
          <>
            {nft.spam && <Notice tone="warn">{t('spamWarning')}</Notice>}
            <View className="overflow-hidden rounded-2xl">
              <NftImage nft={nft} resolution="large" />
            </View>
            <View className="gap-1 px-1">
              <Text role="heading" aria-level={2} size="heading">
                {nft.name}
              </Text>
              {nft.description ? (
                <Text size="label" tone="muted">
                  {nft.description}
                </Text>
              ) : null}
            </View>
            {nft.metadataStatus === 'failed' && <Notice tone="warn">{t('metadataFailed')}</Notice>}
            {nft.side === 'custodial' && (
              <Section>
                <ListRow
                  icon={Handshake}
                  title={t('sell')}
                  onPress={() => go('OtcAdvertForm', { asset: nft.asset })}
                />
              </Section>
            )}
            <Traits traits={nft.traits} />
            <Card>
              <Detail label={t('heldIn')} value={t(nft.side ? SIDE_LABELS[nft.side] : 'notHeld')} />
              <Detail label={t('chain')} value={getChainName(nft.chain)} />
              <Detail label={t('standard')} value="ERC-721" />
            </Card>
            <CopyCard
              label={t('contract')}
              value={nft.contract}
              shown={groupAddress(nft.contract)}
            />
            <CopyCard label={t('itemId')} value={nft.itemId} shown={shortAddress(nft.itemId)} />
            <NftOptions nft={nft} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
