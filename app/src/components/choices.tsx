import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/locales/use-words';
import type { Side } from '@/stores/settings';
import { useScreenSize } from '@/theme/use-screen-size';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

interface ChoiceProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
}

export function Segmented<Value extends string | number>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <View role="tablist" className="flex-row rounded-xl bg-well">
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tap
            key={option.value}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-1 p-[3px]"
          >
            <View
              className={`grow items-center justify-center rounded-[10px] px-1 ${chosen ? 'bg-thumb' : 'bg-well'}`}
            >
              <Text
                size="label"
                weight={chosen ? 'semibold' : 'medium'}
                tone={chosen ? 'ink' : 'muted'}
                center
              >
                {option.label}
              </Text>
            </View>
          </Tap>
        );
      })}
    </View>
  );
}

export function SideToggle(props: Omit<ChoiceProps<Side>, 'options'>) {
  const t = useWords();
  const options = [
    { value: 'custodial', label: t('custodial') },
    { value: 'self', label: t('selfCustody') },
  ] as const;
  return <Segmented options={options} {...props} />;
}

export function UnderlinedTabs<Value extends string>({
  options,
  value,
  onChange,
  trailing,
}: ChoiceProps<Value> & { trailing?: ReactNode }) {
  return (
    <View className="flex-row items-center justify-between gap-3 border-line border-b">
      <View role="tablist" className="flex-row gap-5">
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Tap
              key={option.value}
              role="tab"
              aria-selected={chosen}
              onPress={() => onChange(option.value)}
              className={`-mb-px min-h-11 min-w-11 items-center justify-center border-b-2 ${chosen ? 'border-ink' : 'border-ink/0'}`}
            >
              <Text
                size="button"
                weight={chosen ? 'semibold' : 'medium'}
                tone={chosen ? 'ink' : 'muted'}
              >
                {option.label}
              </Text>
            </Tap>
          );
        })}
      </View>
      {trailing}
    </View>
  );
}

interface ChipProps {
  label: string;
  onPress(): unknown;
  selected?: boolean;
  /** Filled with the accent, as a selected chip is. */
  strong?: boolean;
  /** Only its text, for a filter in a heading. */
  quiet?: boolean;
  leading?: ReactNode;
  /** Makes it open a picker. Names what is picked, for screen readers: "Chain". */
  picks?: string;
}

export function Chip({
  label,
  onPress,
  selected,
  strong = selected,
  quiet,
  leading,
  picks,
}: ChipProps) {
  const tone = strong ? 'on-accent' : quiet ? 'muted' : 'ink';
  const padding = useScreenSize().isNarrow ? 'px-2.5' : 'px-3.5';
  const shape = leading
    ? 'min-h-10 pr-3 pl-1.5'
    : `min-h-[34px] min-w-11 justify-center ${padding}`;
  const pill = quiet ? '' : `rounded-full ${shape} ${strong ? 'bg-accent' : 'bg-well'}`;
  return (
    <Tap
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      aria-label={picks && `${picks}: ${label}`}
      onPress={() => onPress()}
      className="min-h-11 shrink justify-center"
    >
      <View className={`flex-row items-center gap-1.5 ${pill}`}>
        {leading}
        <Text
          size={leading ? 'body' : 'label'}
          weight={leading ? 'semibold' : 'medium'}
          tone={tone}
          numberOfLines={1}
          className="shrink"
        >
          {label}
        </Text>
        {picks ? <Icon of={ChevronDown} size={16} tone={tone} /> : null}
      </View>
    </Tap>
  );
}

export function Chips<Value extends string | number>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" className="flex-row flex-wrap gap-x-2">
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
