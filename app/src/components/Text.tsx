import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { Tone } from '@/theme/palette';
import { useColors } from '@/theme/ThemeProvider';
import { fonts, type TextSize, textSizes } from '@/theme/typography';

export interface TextProps extends NativeTextProps {
  size?: TextSize;
  weight?: keyof typeof fonts;
  tone?: Tone;
  center?: boolean;
  /** For amounts and countdowns. */
  tabular?: boolean;
}

export function Text({
  size = 'body',
  weight,
  tone = 'ink',
  center,
  tabular,
  style,
  ...rest
}: TextProps) {
  const large = textSizes[size].fontSize >= textSizes.button.fontSize;
  return (
    <NativeText
      maxFontSizeMultiplier={large ? 1.4 : 2}
      style={[
        textSizes[size],
        { fontFamily: fonts[weight ?? (large ? 'semibold' : 'regular')], color: useColors()[tone] },
        center && { textAlign: 'center' },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...rest}
    />
  );
}

/** The largest size, up to `largest`, at which a figure fits across a narrow phone. */
export function sizeToFit(text: string, largest: TextSize = 'title'): TextSize {
  const room = 490 / text.length;
  const sizes: TextSize[] = ['balance', 'title', 'heading'];
  return (
    sizes.slice(sizes.indexOf(largest)).find((size) => textSizes[size].fontSize <= room) ?? 'button'
  );
}
