import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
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

export function ActionTiles({ tiles }: { tiles: ActionTile[] }) {
  const { go } = useNavigator();
  return (
    <View className="flex-row gap-2">
      {tiles.map(({ label, icon, opens }) => (
        <Tap
          key={label}
          className={`${CARD} min-h-[78px] flex-1 items-center justify-center gap-1.5 px-0.5 py-2`}
          onPress={() => go(...opens)}
        >
          <Icon of={icon} tone="accent" size={22} />
          <Text size="label" weight="medium" center maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </Tap>
      ))}
    </View>
  );
}
