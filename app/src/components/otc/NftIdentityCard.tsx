import type { TradedAsset } from '@sycee/domain/api/otc';
import { knownChains } from '@sycee/domain/chains/chains';
import { View } from 'react-native';
import { groupAddress } from '@/core/format/addresses';
import { useTradedAsset } from '@/core/otc/use-traded-asset';
import { otcWords } from '@/locales/otc';
import { useWords } from '@/locales/use-words';
import { Card, Detail } from '../Card';
import { NftImage } from '../nft/NftImage';
import { Text } from '../Text';

/** Identifies an NFT by chain, contract and token ID. Renders nothing for a coin. */
export function NftIdentityCard({ asset }: { asset: TradedAsset }) {
  const t = useWords(otcWords);
  const { item, nft, name } = useTradedAsset(asset);
  if (!item) return null;
  const chainName = knownChains.find(({ key }) => key === item.chain)?.name ?? item.chain;
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <NftImage nft={nft} size={72} />
        <View className="min-w-0 flex-1">
          <Text size="button" numberOfLines={2}>
            {name}
          </Text>
          <Text size="label" tone="muted" numberOfLines={1}>
            {nft?.collection}
          </Text>
        </View>
      </View>
      <Detail label={t('chain')} value={chainName} />
      <Detail label={t('contract')} value={groupAddress(item.contract)} />
      <Detail label={t('tokenId')} value={item.itemId.toString()} />
    </Card>
  );
}
