import type { LucideIcon } from 'lucide-react-native';
import Delete from 'lucide-react-native/icons/delete';
import { View } from 'react-native';
import { pinWords } from '@/locales/pin';
import { useWords } from '@/locales/use-words';
import { useScreenSize } from '@/theme/use-screen-size';
import { Icon } from '../Icon';
import { Tap } from '../Tap';
import { Text } from '../Text';

export interface KeypadProps {
  onDigit(digit: string): void;
  onDelete(): void;
  disabled?: boolean;
  /** The key to the left of zero. */
  extraKey?: { icon: LucideIcon; label: string; onPress(): unknown };
}

export function Keypad({ onDigit, onDelete, disabled, extraKey }: KeypadProps) {
  const t = useWords(pinWords);
  const height = useScreenSize().isShort ? 'h-[52px]' : 'h-[68px]';
  const key = `${height} flex-1 items-center justify-center rounded-2xl border`;
  const plainKey = `${key} border-page`;
  const digitKey = (digit: string) => (
    <Tap
      key={digit}
      disabled={disabled}
      onPress={() => onDigit(digit)}
      className={`${key} border-edge bg-card`}
    >
      <Text size="heading" weight="medium">
        {digit}
      </Text>
    </Tap>
  );
  return (
    <View className={`gap-2.5 ${disabled ? 'opacity-40' : 'opacity-100'}`}>
      {['123', '456', '789'].map((row) => (
        <View key={row} className="flex-row gap-2.5">
          {[...row].map(digitKey)}
        </View>
      ))}
      <View className="flex-row gap-2.5">
        {extraKey ? (
          <Tap
            aria-label={extraKey.label}
            disabled={disabled}
            onPress={() => extraKey.onPress()}
            className={plainKey}
          >
            <Icon of={extraKey.icon} tone="accent" size={28} />
          </Tap>
        ) : (
          <View className={plainKey} />
        )}
        {digitKey('0')}
        <Tap
          aria-label={t('deleteDigit')}
          disabled={disabled}
          onPress={onDelete}
          className={plainKey}
        >
          <Icon of={Delete} size={26} />
        </Tap>
      </View>
    </View>
  );
}
