import { View } from 'react-native';
import { monogramGrounds } from '@/theme/palette';
import { Text } from './Text';

/** A name's first letter, on a colour that follows from the name. */
export function Avatar({ name, size = 44 }: { name: string; size?: number }) {
  const letters = [...name.trim()];
  const hash = letters.reduce((total, letter) => total + (letter.codePointAt(0) ?? 0), 0);
  const backgroundColor = monogramGrounds[hash % monogramGrounds.length];
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor }}
    >
      <Text
        weight="semibold"
        tone="white"
        allowFontScaling={false}
        style={{ fontSize: Math.max(11, size * 0.4), lineHeight: size }}
      >
        {letters[0]?.toUpperCase()}
      </Text>
    </View>
  );
}
