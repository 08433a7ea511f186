import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { CARD } from '@/components/Card';
import { CoinLogo } from '@/components/CoinLogo';
import { Badge, ErrorNotice } from '@/components/Notice';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { tradeWords } from '@/locales/trade';
import { useDates, useWords } from '@/locales/use-words';

interface OrderCardProps {
  logo: ComponentProps<typeof CoinLogo>;
  title: string;
  badge: ComponentProps<typeof Badge>;
  terms: string;
  caption: string;
  onPress(): void;
  /** A `CancelRow`. */
  children?: ReactNode;
}

/** An order of either venue in a list. */
export function OrderCard({
  logo,
  title,
  badge,
  terms,
  caption,
  onPress,
  children,
}: OrderCardProps) {
  return (
    <View role="group" aria-label={title} className={CARD}>
      <Tap className="flex-row items-center gap-3 px-4 py-3" onPress={onPress}>
        <CoinLogo {...logo} size={40} />
        <View className="min-w-0 flex-1">
          <View className="flex-row items-center justify-between gap-2">
            <Text weight="semibold" numberOfLines={1} className="shrink">
              {title}
            </Text>
            <Badge {...badge} />
          </View>
          <Text size="label">{terms}</Text>
          <Text size="caption" tone="muted">
            {caption}
          </Text>
        </View>
      </Tap>
      {children}
    </View>
  );
}

interface CancelRowProps {
  expiresAt: string;
  isBusy?: boolean;
  error?: unknown;
  onCancel(): unknown;
}

export function CancelRow({ expiresAt, isBusy, error, onCancel }: CancelRowProps) {
  const t = useWords(tradeWords);
  const dates = useDates();
  return (
    <View className="mx-4 gap-2 border-line border-t py-2">
      <View className="flex-row items-center justify-between gap-3">
        <Text size="caption" tone="muted" className="shrink">
          {t('expiresOn', { time: dates.dateTime(expiresAt) })}
        </Text>
        <Button
          small
          needsConnection
          kind="secondary"
          label={t('cancelShort')}
          busy={isBusy}
          onPress={onCancel}
        />
      </View>
      <ErrorNotice error={error} />
    </View>
  );
}
