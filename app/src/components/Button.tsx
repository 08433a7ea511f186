import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';
import { useOnline } from '@/core/api/hooks';
import { useWords } from '@/locales/use-words';
import type { Tone } from '@/theme/palette';
import { useColors } from '@/theme/ThemeProvider';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

const looks = {
  primary: { ground: 'bg-accent', tone: 'on-accent' },
  secondary: { ground: 'bg-well', tone: 'ink' },
  danger: { ground: 'bg-down/10', tone: 'down' },
  plain: { ground: 'bg-transparent', tone: 'accent' },
} as const;
/** Stays legible, because a disabled button's label often says what is missing. */
const disabledLook = { ground: 'bg-well', tone: 'muted' } as const;

interface ButtonProps {
  label: string;
  onPress(): unknown;
  kind?: keyof typeof looks;
  small?: boolean;
  icon?: LucideIcon;
  busy?: boolean;
  disabled?: boolean;
  /** Offline it is disabled and reads "No connection". */
  needsConnection?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  small,
  icon,
  busy,
  disabled,
  needsConnection,
  className = '',
}: ButtonProps) {
  const t = useWords();
  const colors = useColors();
  const offline = !useOnline() && needsConnection;
  const blocked = disabled || offline;
  const { tone } = blocked ? disabledLook : looks[kind];
  const { ground } = blocked && kind !== 'plain' ? disabledLook : looks[kind];
  const shape = small ? 'min-h-11 rounded-xl px-5' : 'min-h-14 rounded-2xl px-3';
  return (
    <Tap
      disabled={Boolean(blocked || busy)}
      aria-busy={busy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 py-1 ${shape} ${ground} ${className}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon of={icon} tone={tone} />
      )}
      <Text
        size={small ? 'body' : 'button'}
        weight="semibold"
        tone={tone}
        center
        className="shrink"
      >
        {offline ? t('noConnection') : label}
      </Text>
    </Tap>
  );
}

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): unknown;
  tone?: Tone;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, tone, disabled }: IconButtonProps) {
  return (
    <Tap
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className="h-11 w-11 items-center justify-center"
    >
      <Icon of={icon} tone={disabled ? 'muted' : tone} size={22} />
    </Tap>
  );
}
