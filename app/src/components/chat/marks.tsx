import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { chatWords } from '@/locales/chat';
import { useWords } from '@/locales/use-words';
import type { Tone } from '@/theme/palette';
import { CARD } from '../Card';
import { Icon } from '../Icon';
import { ListRow, type ListRowProps } from '../ListRow';
import { Tap } from '../Tap';

/** An icon that says something no nearby text does. */
export function Mark({
  label,
  ...icon
}: {
  label: string;
  of: LucideIcon;
  tone: Tone;
  size: number;
}) {
  return (
    <View accessible role="img" aria-label={label}>
      <Icon {...icon} />
    </View>
  );
}

export function CertifiedMark({ size = 18 }: { size?: number }) {
  return (
    <Mark of={BadgeCheck} tone="accent" size={size} label={useWords(chatWords)('certified')} />
  );
}

export function CheckRow({ checked, onPress, ...row }: ListRowProps & { checked: boolean }) {
  const tick = (
    <Icon of={checked ? CircleCheck : Circle} tone={checked ? 'accent' : 'muted'} size={24} />
  );
  return (
    <Tap role="checkbox" aria-checked={checked} onPress={onPress} className={row.card ? '' : CARD}>
      <ListRow {...row} trailing={tick} />
    </Tap>
  );
}
