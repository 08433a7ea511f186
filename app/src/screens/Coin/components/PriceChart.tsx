import type { ChartPoint } from '@sycee/domain/api/prices';
import { useMemo, useState } from 'react';
import { ActivityIndicator, type GestureResponderEvent, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { ErrorState, type Source } from '@/components/states';
import { Text } from '@/components/Text';
import { plot } from '@/core/prices/plot';
import { marketWords } from '@/locales/markets';
import { useWords } from '@/locales/use-words';
import { useColors } from '@/theme/ThemeProvider';

const HEIGHT = 244;

interface Touch {
  touched?: number;
  onTouch(index: number | undefined): void;
}

function Curve({ points, touched, onTouch }: Touch & { points: readonly ChartPoint[] }) {
  const t = useWords(marketWords);
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const shape = useMemo(() => plot(points, { width, height: HEIGHT, margin: 14 }), [points, width]);
  const fell = Number(points[points.length - 1]?.price) < Number(points[0]?.price);
  const color = fell ? colors.down : colors.up;
  const [x, y] = shape.spots[touched ?? -1] ?? [];
  const follow = ({ nativeEvent }: GestureResponderEvent) =>
    onTouch(shape.nearest(nativeEvent.locationX));
  const release = () => onTouch(undefined);
  return (
    <View
      accessible
      role="img"
      aria-label={t('chart')}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={follow}
      onResponderMove={follow}
      onResponderRelease={release}
      onResponderTerminate={release}
    >
      <View className="pointer-events-none">
        <Svg width={width} height={HEIGHT}>
          <Path d={shape.area} fill={color} fillOpacity={0.1} />
          <Path d={shape.line} fill="none" stroke={color} strokeWidth={2} strokeLinejoin="round" />
          {x !== undefined && (
            <>
              <Line x1={x} x2={x} y1={8} y2={HEIGHT} stroke={colors.muted} strokeDasharray="3 4" />
              <Circle cx={x} cy={y} r={6} fill={color} stroke={colors.page} strokeWidth={3} />
            </>
          )}
        </Svg>
      </View>
    </View>
  );
}

/** Every state has the same height, so that nothing below it jumps. */
export function PriceChart({ from, ...touch }: Touch & { from: Source<readonly ChartPoint[]> }) {
  const t = useWords(marketWords);
  const { muted } = useColors();
  function content() {
    if (from.data && from.data.length > 1) return <Curve points={from.data} {...touch} />;
    if (from.error) return <ErrorState error={from.error} onRetry={() => from.refetch?.()} />;
    if (!from.data) return <ActivityIndicator aria-label={t('loading')} color={muted} />;
    return (
      <Text tone="muted" center>
        {t('noHistory')}
      </Text>
    );
  }
  return (
    <View className="justify-center" style={{ minHeight: HEIGHT }}>
      {content()}
    </View>
  );
}
