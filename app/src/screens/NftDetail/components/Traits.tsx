import type { NftDetail } from '@sycee/domain/api/nfts';
import { View } from 'react-native';
import { CARD } from '@/components/Card';
import { Text } from '@/components/Text';
import { nftWords } from '@/locales/nfts';
import { useWords } from '@/locales/use-words';

export function Traits({ traits }: Pick<NftDetail, 'traits'>) {
  const t = useWords(nftWords);
  if (traits.length === 0) return null;
  return (
    <View role="list" aria-label={t('traits')} className="flex-row flex-wrap gap-2">
      {traits.map(({ name, value }) => (
        <View
          key={JSON.stringify([name, value])}
          role="listitem"
          accessible
          className={`${CARD} grow basis-2/5 justify-center px-4 py-2.5`}
        >
          {name ? (
            <Text size="caption" tone="muted">
              {name}
            </Text>
          ) : null}
          <Text weight="semibold">{value}</Text>
        </View>
      ))}
    </View>
  );
}
