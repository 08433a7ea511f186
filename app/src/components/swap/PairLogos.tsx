import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { View } from 'react-native';
import { CoinLogo } from '../CoinLogo';
import { Icon } from '../Icon';

interface LogoToken {
  asset: string | null;
  symbol: string;
  chain: string | null;
}

export function PairLogos({ terms: { from, to } }: { terms: { from: LogoToken; to: LogoToken } }) {
  return (
    <View className="flex-row items-center gap-3 pb-1">
      <CoinLogo {...from} chain={from.chain ?? undefined} />
      <Icon of={ArrowRight} tone="muted" />
      <CoinLogo {...to} chain={to.chain ?? undefined} />
    </View>
  );
}
