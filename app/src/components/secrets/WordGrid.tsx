import { View } from 'react-native';
import { useScreenSize } from '@/theme/use-screen-size';
import { CARD } from '../Card';
import { Text } from '../Text';
import { useScreenGuard } from './use-screen-guard';

export function WordGrid({ phrase }: { phrase: string }) {
  useScreenGuard();
  const height = useScreenSize().isShort ? 'min-h-11' : 'min-h-12';
  const words = phrase.split(' ').map((word, at) => ({ word, position: at + 1 }));
  return (
    <View role="list" className="flex-row flex-wrap gap-2.5">
      {words.map(({ word, position }) => (
        <View
          key={position}
          role="listitem"
          className={`${CARD} ${height} grow basis-2/5 flex-row items-center pr-2 pl-3.5`}
        >
          <Text tone="muted" tabular className="min-w-8">
            {position}
          </Text>
          <Text weight="medium" className="shrink">
            {word}
          </Text>
        </View>
      ))}
    </View>
  );
}
