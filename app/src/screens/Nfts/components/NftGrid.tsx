import type { Nft } from '@sycee/domain/api/nfts';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { CARD } from '@/components/Card';
import { ChainLogo } from '@/components/CoinLogo';
import { List } from '@/components/List';
import { NftImage } from '@/components/nft/NftImage';
import type { EmptyStateProps } from '@/components/states';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { shortAddress } from '@/core/format/addresses';
import type { useNfts } from '@/core/nfts/use-nfts';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';

const COLUMN_COUNT = 2;
const SKELETON_OPACITIES = [1, 0.5];

const NftCard = memo(function NftCard({ nft }: { nft: Nft }) {
  const { go } = useNavigator();
  return (
    <Tap
      className={`${CARD} overflow-hidden`}
      onPress={() => go('NftDetail', { asset: nft.asset })}
    >
      <NftImage nft={nft} />
      <View className="px-3 py-2.5">
        <Text size="label" weight="semibold" numberOfLines={1} ellipsizeMode="middle">
          {nft.name}
        </Text>
        <View className="flex-row items-center gap-1.5">
          <Text size="caption" tone="muted" numberOfLines={1} className="flex-1">
            {nft.collection ?? shortAddress(nft.contract)}
          </Text>
          <ChainLogo chain={nft.chain} size={16} />
        </View>
      </View>
    </Tap>
  );
});

function CardSkeleton() {
  return (
    <View className={`${CARD} flex-1 overflow-hidden`}>
      <View className="aspect-square w-full bg-well" />
      <View className="gap-2 p-3">
        <View className="h-3 w-3/4 rounded-full bg-well" />
        <View className="h-2.5 w-1/2 rounded-full bg-well" />
      </View>
    </View>
  );
}

function GridSkeleton() {
  const t = useWords();
  return (
    <View role="progressbar" aria-label={t('loading')} className="gap-2">
      {SKELETON_OPACITIES.map((opacity) => (
        <View key={opacity} className="flex-row gap-2" style={{ opacity }}>
          <CardSkeleton />
          <CardSkeleton />
        </View>
      ))}
    </View>
  );
}

interface NftGridProps {
  from: ReturnType<typeof useNfts>;
  header: ReactNode;
  empty: EmptyStateProps;
}

export function NftGrid(props: NftGridProps) {
  return (
    <List
      {...props}
      columnCount={COLUMN_COUNT}
      skeleton={<GridSkeleton />}
      keyOf={({ asset }) => asset}
      row={(nft, index) => (
        <View className={index % COLUMN_COUNT === 0 ? 'pr-1' : 'pl-1'}>
          <NftCard nft={nft} />
        </View>
      )}
    />
  );
}
