import { View } from 'react-native';
import { CARD } from '../Card';
import { Text } from '../Text';

/** A labelled paragraph that a user wrote. Renders nothing for empty `text`. */
export function TextCard({ label, text }: { label: string; text: string }) {
  if (!text) return null;
  return (
    <View role="group" aria-label={label} className={`${CARD} gap-1 p-4`}>
      <Text size="label" tone="muted">
        {label}
      </Text>
      <Text selectable>{text}</Text>
    </View>
  );
}
