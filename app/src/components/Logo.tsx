import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { palettes } from '@/theme/palette';

const INGOT =
  'M17 45c-1-3 1-5 4-3 11 9 24 16 39 16s28-7 39-16c3-2 5 0 4 3-4 23-17 41-43 41S21 68 17 45z';
const DOME_COLOR = '#FFE3A1';

/** The same in both themes, as on the launcher icon. */
export function Logo({ size }: { size: number }) {
  return (
    <View aria-hidden className="self-center">
      <Svg width={size} height={size} viewBox="0 0 120 120">
        <Rect width={120} height={120} rx={30} fill={palettes.light.accent} />
        <Circle cx={60} cy={54} r={19} fill={DOME_COLOR} />
        <Path d={INGOT} fill={palettes.light.gold} />
      </Svg>
    </View>
  );
}
