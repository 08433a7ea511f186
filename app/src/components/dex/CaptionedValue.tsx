import { View } from 'react-native';
import { Text } from '../Text';

/** The value of a `Detail`, with a smaller second line. */
export function CaptionedValue({ value, caption }: { value: string; caption?: string }) {
  return (
    <View className="max-w-full grow">
      <Text size="label" weight="medium" className="text-right">
        {value}
      </Text>
      {caption ? (
        <Text size="caption" tone="muted" className="text-right">
          {caption}
        </Text>
      ) : null}
    </View>
  );
}
