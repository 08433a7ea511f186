import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/locales/use-words';
import { IconButton } from './Button';
import { CARD } from './Card';
import { Text } from './Text';
import { useCopy } from './Toasts';

/** `shown` is the value as it is easiest to read, such as in groups. */
export function CopyCard({
  label,
  value,
  shown = value,
  action,
}: {
  label: string;
  value: string;
  shown?: string;
  /** An `IconButton` before the copy button. */
  action?: ReactNode;
}) {
  const t = useWords();
  const copy = useCopy();
  return (
    <View
      role="group"
      aria-label={label}
      className={`${CARD} flex-row items-center py-3 pr-1.5 pl-4`}
    >
      <View className="min-w-0 flex-1">
        <Text size="label" tone="muted">
          {label}
        </Text>
        <Text weight="semibold">{shown}</Text>
      </View>
      {action}
      <IconButton
        icon={Copy}
        tone="accent"
        label={t('copyThis', { what: label })}
        onPress={() => copy(value)}
      />
    </View>
  );
}
