import Landmark from 'lucide-react-native/icons/landmark';
import Route from 'lucide-react-native/icons/route';
import { View } from 'react-native';
import type { SwapRoute } from '@/core/swaps/routes';
import { swapWords } from '@/locales/swap';
import { useWords } from '@/locales/use-words';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** Names the counterparty of a swap. */
export function RouteNote({ kind }: Pick<SwapRoute, 'kind'>) {
  const t = useWords(swapWords);
  return (
    <View className="flex-row items-center gap-2.5">
      <Icon of={kind === 'dex' ? Route : Landmark} tone="muted" size={18} />
      <Text size="caption" tone="muted" className="min-w-0 flex-1">
        {t(`${kind}Route`)}
      </Text>
    </View>
  );
}
