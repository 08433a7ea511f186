import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { amountWords } from '@/locales/amounts';
import { useWords } from '@/locales/use-words';
import type { Tone } from '@/theme/palette';
import { AmountInput } from './AmountInput';
import { CARD } from './Card';
import { Chip } from './choices';
import { InlineError } from './fields';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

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
  return (
    <View className={`${CARD} gap-0.5 px-4 py-3.5`}>
      <View className="flex-row flex-wrap justify-between gap-x-3 pb-1">
        <Text size="label" tone="muted">
          {label}
        </Text>
        <Text size="label" tone="muted" className="max-w-full">
          {note}
        </Text>
      </View>
      <AmountInput
        aria-label={label}
        tone={tone}
        value={amount}
        onChangeText={onChangeAmount}
        readOnly={!onChangeAmount}
        unit={
          <Chip
            label={token.label}
            picks={token.picks}
            leading={token.logo}
            onPress={token.onPress}
          />
        }
      />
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
