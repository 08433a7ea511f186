import type { Advert } from '@sycee/domain/api/otc';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { CARD } from '@/components/Card';
import { AdvertSummary } from '@/components/otc/AdvertSummary';
import { useTraderStats } from '@/components/otc/use-trader-stats';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { otcWords } from '@/locales/otc';
import { useWords } from '@/locales/use-words';

interface AdvertCardProps {
  advert: Advert;
  isOwn: boolean;
  onPress(): void;
}

/** The whole card is one button, so the action label is a plain view. */
export function AdvertCard({ advert, isOwn, onPress }: AdvertCardProps) {
  const t = useWords(otcWords);
  const stats = useTraderStats(advert.advertiser);
  const { displayName } = advert.advertiser;
  const takerAction = advert.side === 'sell' ? 'buy' : 'sell';
  const actionLabel = (
    <View className={`min-h-11 justify-center rounded-xl px-6 ${isOwn ? 'bg-well' : 'bg-accent'}`}>
      <Text weight="semibold" tone={isOwn ? 'ink' : 'on-accent'}>
        {t(isOwn ? 'edit' : takerAction)}
      </Text>
    </View>
  );
  return (
    <Tap className={`${CARD} gap-3 p-4`} onPress={onPress}>
      <View className="flex-row items-center gap-2">
        <Avatar name={displayName} size={28} />
        <Text weight="semibold" numberOfLines={1} className="min-w-0 flex-1">
          {displayName}
        </Text>
        <Text size="label" tone="muted" className="max-w-[50%]">
          {stats}
        </Text>
      </View>
      <AdvertSummary advert={advert} trailing={actionLabel} />
    </Tap>
  );
}
