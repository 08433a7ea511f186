import type { SwapTermsView } from '@sycee/domain/api/swaps';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { View } from 'react-native';
import { CoinLogo } from '../CoinLogo';
import { Icon } from '../Icon';

export function PairLogos({ terms: { from, to } }: { terms: SwapTermsView }) {
  return (
    <View className="flex-row items-center gap-3 pb-1">
      <CoinLogo {...from} chain={from.chain ?? undefined} />
      <Icon of={ArrowRight} tone="muted" />
      <CoinLogo {...to} chain={to.chain ?? undefined} />
    </View>
  );
}
