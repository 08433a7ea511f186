import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { estimateTextWidth } from '@/theme/text-width';
import { textSizes } from '@/theme/typography';
import { Input, type InputProps } from './fields';
import { Text } from './Text';

const GAP = 8;

interface AmountInputProps extends InputProps {
  value: string;
  /** The symbol, or a chip that picks it. */
  unit: ReactNode;
}

/** Shrinks a long amount to keep every digit visible, then gives it a line of its own. */
export function AmountInput({ unit, ...input }: AmountInputProps) {
  const { fontScale } = useWindowDimensions();
  const [rowWidth, setRowWidth] = useState(Number.POSITIVE_INFINITY);
  const [unitWidth, setUnitWidth] = useState(0);
  const emWidth = estimateTextWidth(input.value || '0', fontScale);
  const inlineFontSize = (rowWidth - unitWidth - GAP) / emWidth;
  const isStacked = inlineFontSize < textSizes.button.fontSize;
  const fittedFontSize = Math.floor(isStacked ? rowWidth / emWidth : inlineFontSize);
  const fontSize = Math.max(
    textSizes.caption.fontSize,
    Math.min(textSizes.title.fontSize, fittedFontSize),
  );
  return (
    <View
      className="flex-row flex-wrap items-center justify-end"
      style={{ columnGap: GAP }}
      onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}
    >
      <Input
        size="title"
        placeholder="0"
        inputMode="decimal"
        maxLength={60}
        className={`grow ${isStacked ? 'basis-full' : 'basis-0'}`}
        style={{ fontSize }}
        {...input}
      />
      <View
        className="max-w-[55%]"
        onLayout={({ nativeEvent }) => setUnitWidth(nativeEvent.layout.width)}
      >
        {typeof unit === 'string' ? (
          <Text size="button" tone="muted" numberOfLines={1}>
            {unit}
          </Text>
        ) : (
          unit
        )}
      </View>
    </View>
  );
}
