import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/theme/palette';
import { useScreenSize } from '@/theme/use-screen-size';
import { CARD } from './Card';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

/** A longer value is set one size smaller on a narrow screen. */
const MAX_FULL_SIZE_VALUE_LENGTH = 11;

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Beside the title, such as a badge. */
  mark?: ReactNode;
  icon?: LucideIcon;
  /** A logo or avatar, in place of `icon`. */
  leading?: ReactNode;
  value?: string;
  valueTone?: Tone;
  /** Under the value. */
  note?: string;
  noteTone?: Tone;
  /** In place of the chevron. */
  trailing?: ReactNode;
  tone?: Tone;
  /** A card of its own, as in lists of coins. Otherwise a row of a `Section`. */
  card?: boolean;
  onPress?(): unknown;
}

export function ListRow(props: ListRowProps) {
  const {
    title,
    subtitle,
    mark,
    icon,
    leading,
    value,
    valueTone,
    note,
    noteTone,
    trailing,
    tone,
    card,
    onPress,
  } = props;
  const { isNarrow } = useScreenSize();
  const isLongValue = (value?.length ?? 0) > MAX_FULL_SIZE_VALUE_LENGTH;
  const spacing = isNarrow && card ? 'gap-2 px-3' : 'gap-3 px-4';
  const className = `flex-row items-center ${spacing} ${card ? `${CARD} min-h-[68px] py-2.5` : 'min-h-[52px] py-2'}`;
  const content = (
    <>
      {leading ?? (icon && <Icon of={icon} tone={tone ?? 'accent'} />)}
      <View className="min-w-0 flex-1">
        <View className="flex-row items-center gap-1.5">
          <Text
            weight={card ? 'semibold' : 'medium'}
            tone={tone}
            numberOfLines={card ? 1 : 2}
            className="shrink"
          >
            {title}
          </Text>
          {mark}
        </View>
        {subtitle ? (
          <Text size="label" tone="muted" numberOfLines={card ? 1 : 3}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value || note ? (
        <View className="max-w-[48%] items-end">
          {value ? (
            <Text
              weight={card ? 'semibold' : 'regular'}
              size={isNarrow && isLongValue ? 'label' : 'body'}
              tone={valueTone ?? (card ? 'ink' : 'muted')}
              numberOfLines={2}
              className="text-right"
            >
              {value}
            </Text>
          ) : null}
          {note ? (
            <Text size="label" tone={noteTone ?? 'muted'} numberOfLines={1}>
              {note}
            </Text>
          ) : null}
        </View>
      ) : null}
      {trailing ?? (onPress && !card && <Icon of={ChevronRight} tone="muted" size={18} />)}
    </>
  );
  if (!onPress) return <View className={className}>{content}</View>;
  return (
    <Tap className={className} onPress={() => onPress()}>
      {content}
    </Tap>
  );
}

type SwitchRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'leading'> & {
  on: boolean;
  onChange(on: boolean): unknown;
};

/** The whole row is the switch, so it is easy to hit. */
export function SwitchRow({ on, onChange, ...row }: SwitchRowProps) {
  const track = (
    <View
      className={`h-7 w-12 justify-center rounded-full px-0.5 ${on ? 'items-end bg-accent' : 'items-start bg-muted/50'}`}
    >
      <View className="h-6 w-6 rounded-full bg-white" />
    </View>
  );
  return (
    <Tap role="switch" aria-checked={on} onPress={() => onChange(!on)}>
      <ListRow {...row} trailing={track} />
    </Tap>
  );
}
