import Gift from 'lucide-react-native/icons/gift';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useColors } from '@/theme/ThemeProvider';
import { useScreenSize } from '@/theme/use-screen-size';

export const SEAL_TURN_MS = 700;
const BURST_MS = 1100;
const COIN_ANGLES = Array.from({ length: 14 }, (_, coin) => (coin * 2 * Math.PI) / 14);
const loose = { position: 'absolute' } as const;

function FlyingCoin({ angle, burst }: { angle: number; burst: SharedValue<number> }) {
  const reach = 115 + 35 * Math.sin(angle * 5);
  const flight = useAnimatedStyle(() => ({
    opacity: interpolate(burst.value, [0, 0.1, 0.8, 1], [0, 1, 1, 0]),
    transform: [
      { translateX: Math.cos(angle) * reach * burst.value },
      { translateY: (Math.sin(angle) * reach + 50 * burst.value) * burst.value },
      { rotate: `${angle + burst.value * 4}rad` },
    ],
  }));
  return (
    <Animated.View style={[loose, flight]}>
      <View className="h-5 w-5 items-center justify-center rounded-full bg-gold">
        <View className="h-1.5 w-1.5 bg-packet" />
      </View>
    </Animated.View>
  );
}

interface EnvelopeProps {
  from: string;
  greeting: string;
  /** The seal turns while this lasts. */
  opening: boolean;
  /** Coins fly once this turns true. */
  won: boolean;
  /** In place of the seal's own picture. */
  emblem?: ReactNode;
  children: ReactNode;
}

export function Envelope({ from, greeting, opening, won, emblem, children }: EnvelopeProps) {
  const { black, gold } = useColors();
  const { isNarrow } = useScreenSize();
  const turn = useSharedValue(0);
  const burst = useSharedValue(0);
  useEffect(() => {
    turn.set(opening ? withRepeat(withTiming(1, { duration: SEAL_TURN_MS }), -1) : 0);
  }, [turn, opening]);
  useEffect(() => {
    if (won) burst.set(withTiming(1, { duration: BURST_MS, easing: Easing.out(Easing.cubic) }));
  }, [burst, won]);
  const turning = useAnimatedStyle(() => ({
    transform: [{ scaleX: Math.cos(turn.value * 2 * Math.PI) }],
  }));
  const popping = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(burst.value, [0, 0.5, 0.9, 1], [1, 1.2, 1, 1]) }],
  }));

  return (
    <View className="items-center overflow-hidden rounded-3xl bg-packet pb-6">
      <View className="gap-1 self-stretch px-6 pt-6 pb-14">
        <Svg
          aria-hidden
          style={StyleSheet.absoluteFill}
          width="100%"
          height="100%"
          viewBox="0 0 100 100"
          preserveAspectRatio="none"
        >
          <Path
            d="M-2-2H102V66Q50 130-2 66Z"
            fill={black}
            fillOpacity={0.14}
            stroke={gold}
            strokeWidth={1.5}
            vectorEffect="non-scaling-stroke"
          />
        </Svg>
        <Text size="label" tone="on-packet" center numberOfLines={1}>
          {from}
        </Text>
        <Text size={isNarrow ? 'button' : 'heading'} tone="on-packet" center numberOfLines={4}>
          {greeting}
        </Text>
      </View>
      <View aria-hidden className="-mt-10 mb-3 items-center justify-center">
        {won && COIN_ANGLES.map((angle) => <FlyingCoin key={angle} angle={angle} burst={burst} />)}
        <Animated.View style={turning}>
          <View className="h-[76px] w-[76px] items-center justify-center rounded-full bg-gold">
            {emblem ?? <Icon of={Gift} tone="packet" size={34} />}
          </View>
        </Animated.View>
      </View>
      <Animated.View style={popping}>
        <View aria-live="polite" className="min-h-16 justify-center px-4">
          {children}
        </View>
      </Animated.View>
    </View>
  );
}
