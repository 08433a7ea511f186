import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { amountWords } from '@/locales/amounts';
import { useWords } from '@/locales/use-words';
import type { Tone } from '@/theme/palette';
import { textSizes } from '@/theme/typography';
import { CARD } from './Card';
import { Chip } from './choices';
import { InlineError, Input } from './fields';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

const DIGIT_WIDTH = 0.62;
const SHARES = [25, 50, 75, 100];

export interface AmountCardProps {
  label: string;
  /** Top right, such as the balance. */
  note?: string;
  amount: string;
  /** Without it the amount cannot be typed. */
  onChangeAmount?(text: string): void;
  tone?: Tone;
  /** `picks` names what is picked, for screen readers. */
  token: { label: string; picks: string; logo?: ReactNode; onPress(): unknown };
  /** Offers 25%, 50%, 75% and Max, which is 100. */
  onShare?(percent: number): void;
  error?: unknown;
  children?: ReactNode;
}

export function AmountCard(props: AmountCardProps) {
  const { label, note, amount, onChangeAmount, tone, token, onShare, error, children } = props;
  const t = useWords();
  const [width, setWidth] = useState(Number.POSITIVE_INFINITY);
  const fitting = Math.floor(width / (DIGIT_WIDTH * Math.max(1, amount.length)));
  const fontSize = Math.max(
    textSizes.caption.fontSize,
    Math.min(textSizes.title.fontSize, fitting),
  );
  return (
    <View className={`${CARD} gap-0.5 px-4 py-3.5`}>
      <View className="flex-row justify-between gap-3 pb-1">
        <Text size="label" tone="muted">
          {label}
        </Text>
        <Text size="label" tone="muted" className="min-w-0 flex-1 text-right">
          {note}
        </Text>
      </View>
      <View className="flex-row items-center gap-2">
        <Input
          aria-label={label}
          size="title"
          tone={tone}
          value={amount}
          onChangeText={onChangeAmount}
          readOnly={!onChangeAmount}
          placeholder="0"
          inputMode="decimal"
          maxLength={60}
          className="flex-1"
          style={{ fontSize }}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        />
        <Chip
          label={token.label}
          picks={token.picks}
          leading={token.logo}
          onPress={token.onPress}
        />
      </View>
      <InlineError error={error} />
      {children}
      {onShare && (
        <View className="flex-row flex-wrap gap-x-1.5">
          {SHARES.map((percent) => (
            <Chip
              key={percent}
              label={percent === 100 ? t('max') : `${percent}%`}
              onPress={() => onShare(percent)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

interface AmountCardsProps {
  pay: AmountCardProps;
  receive: AmountCardProps;
  onFlip(): void;
}

/** What is given above what is got, with a button between them that swaps the two. */
export function AmountCards({ pay, receive, onFlip }: AmountCardsProps) {
  const t = useWords(amountWords);
  return (
    <View>
      <AmountCard {...pay} />
      <Tap
        aria-label={t('flip')}
        onPress={() => onFlip()}
        className="z-10 -my-[18px] h-11 w-11 items-center justify-center self-center rounded-full border-4 border-page bg-well"
      >
        <Icon of={ArrowUpDown} size={18} />
      </Tap>
      <AmountCard tone="accent" {...receive} />
    </View>
  );
}
