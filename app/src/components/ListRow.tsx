import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Tone } from '@/theme/palette';
import { useScreenSize } from '@/theme/use-screen-size';
import { CARD } from './Card';
import { Icon } from './Icon';
import { chooseRowLayout, type RowTexts } from './row-layout';
import { Tap } from './Tap';
import { Text } from './Text';

export interface ListRowProps extends RowTexts {
  /** Beside the title, such as a badge. */
  mark?: ReactNode;
  icon?: LucideIcon;
  /** A logo or avatar, in place of `icon`. */
  leading?: ReactNode;
  valueTone?: Tone;
  noteTone?: Tone;
  /** In place of the chevron. */
  trailing?: ReactNode;
  tone?: Tone;
  /** A card of its own, as in lists of coins. Otherwise a row of a `Section`. */
  card?: boolean;
  onPress?(): unknown;
}

/** Typical widths of the parts of a row that are not text. */
const PART_WIDTHS = { pageMargins: 42, leading: 44, icon: 20, mark: 72, trailing: 20 };

function estimateReservedWidth(props: ListRowProps, isTight: boolean): number {
  const { leading, icon, mark, trailing, onPress, card } = props;
  const [gap, padding] = isTight ? [8, 12] : [12, 16];
  let width = PART_WIDTHS.pageMargins + 2 * padding + gap;
  if (leading || icon) width += PART_WIDTHS[leading ? 'leading' : 'icon'] + gap;
  if (mark) width += PART_WIDTHS.mark;
  if (trailing ?? (onPress && !card)) width += PART_WIDTHS.trailing + gap;
  return width;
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
  const { width, fontScale } = useWindowDimensions();
  const isTight = Boolean(isNarrow && card);
  const layout = chooseRowLayout(
    props,
    (width - estimateReservedWidth(props, isTight)) / fontScale,
  );
  const isStacked = layout === 'stacked';
  const isSingleLine = card && !isStacked;
  const spacing = isTight ? 'gap-2 px-3' : 'gap-3 px-4';
  const className = `flex-row items-center ${spacing} ${card ? `${CARD} min-h-[68px] py-2.5` : 'min-h-[52px] py-2'}`;
  const figures =
    value || note ? (
      <View
        className={
          isStacked
            ? 'flex-row flex-wrap items-center justify-between gap-x-2 pt-0.5'
            : 'max-w-[75%] items-end'
        }
      >
        {value ? (
          <Text
            weight={card ? 'semibold' : 'regular'}
            size={layout === 'compact' || (isStacked && isNarrow) ? 'label' : 'body'}
            tone={valueTone ?? (card ? 'ink' : 'muted')}
            className="max-w-full"
          >
            {value}
          </Text>
        ) : null}
        {note ? (
          <Text size="label" tone={noteTone ?? 'muted'} className="max-w-full">
            {note}
          </Text>
        ) : null}
      </View>
    ) : null;
  const content = (
    <>
      {leading ?? (icon && <Icon of={icon} tone={tone ?? 'accent'} />)}
      <View className="min-w-0 flex-1">
        <View className="flex-row items-center gap-1.5">
          <Text
            weight={card ? 'semibold' : 'medium'}
            tone={tone}
            numberOfLines={isSingleLine ? 1 : 2}
            className="min-w-0 shrink"
          >
            {title}
          </Text>
          {mark}
        </View>
        {subtitle ? (
          <Text size="label" tone="muted" numberOfLines={isSingleLine ? 1 : 5}>
            {subtitle}
          </Text>
        ) : null}
        {isStacked && figures}
      </View>
      {!isStacked && figures}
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
