import type { LucideIcon } from 'lucide-react-native';
import { useWindowDimensions, View } from 'react-native';
import type { Destination } from '@/navigation/routes';
import { useNavigator } from '@/navigation/use-navigator';
import { CARD } from '../Card';
import { Icon } from '../Icon';
import { Tap } from '../Tap';
import { Text } from '../Text';

export interface ActionTile {
  label: string;
  icon: LucideIcon;
  opens: Destination;
}

/** Below this window width, an eight-letter label touches the edges of its tile. */
const NARROW_WIDTH = 360;

export function ActionTiles({ tiles }: { tiles: ActionTile[] }) {
  const { go } = useNavigator();
  const labelSize = useWindowDimensions().width < NARROW_WIDTH ? 'caption' : 'label';
  return (
    <View className="flex-row gap-2">
      {tiles.map(({ label, icon, opens }) => (
        <Tap
          key={label}
          className={`${CARD} min-h-[78px] flex-1 items-center justify-center gap-1.5 px-0.5 py-2`}
          onPress={() => go(...opens)}
        >
          <Icon of={icon} tone="accent" size={22} />
          <Text size={labelSize} weight="medium" center maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </Tap>
      ))}
    </View>
  );
}
