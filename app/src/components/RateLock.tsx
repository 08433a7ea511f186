import { QUOTE_LIFE_MS } from '@sycee/domain/api/convert';
import { SECOND } from '@sycee/domain/time';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { View } from 'react-native';
import { convertWords } from '@/locales/convert';
import { useWords } from '@/locales/use-words';
import { Icon } from './Icon';
import { Text } from './Text';

const ENDING_MS = 5 * SECOND;

export function RateLock({ msLeft, loading }: { msLeft: number; loading: boolean }) {
  const t = useWords(convertWords);
  const seconds = Math.ceil(msLeft / SECOND);
  return (
    <View className="gap-2">
      <View role="timer" className="flex-row items-center gap-1.5">
        <Icon of={seconds > 0 ? Lock : LockOpen} tone="muted" size={16} />
        <Text size="label" tone="muted" tabular>
          {seconds > 0 ? t('lockedFor', { seconds }) : t(loading ? 'gettingQuote' : 'expired')}
        </Text>
      </View>
      <View className="h-1 overflow-hidden rounded-full bg-line">
        <View
          className={`h-1 rounded-full ${msLeft > ENDING_MS ? 'bg-accent' : 'bg-warn'}`}
          style={{ width: `${(100 * msLeft) / QUOTE_LIFE_MS}%` }}
        />
      </View>
    </View>
  );
}
