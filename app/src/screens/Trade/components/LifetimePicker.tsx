import { MAX_LIFETIME_SECONDS } from '@sycee/domain/exchange/order';
import { DAY, HOUR, SECOND } from '@sycee/domain/time';
import { useState } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/choices';
import { PickerSheet } from '@/components/sheet/PickerSheet';
import { Text } from '@/components/Text';
import { tradeWords } from '@/locales/trade';
import { useWords } from '@/locales/use-words';
import type { PanelProps, Venue } from '../venue';

const LIFETIMES_SECONDS = [HOUR / SECOND, DAY / SECOND, (7 * DAY) / SECOND, MAX_LIFETIME_SECONDS];

export function useLifetimeFormat() {
  const t = useWords(tradeWords);
  return (seconds: number) => {
    const ms = seconds * SECOND;
    return ms < DAY ? t('hours', { count: ms / HOUR }) : t('days', { count: ms / DAY });
  };
}

export function LifetimePicker({ draft, onChange }: Pick<PanelProps<Venue>, 'draft' | 'onChange'>) {
  const t = useWords(tradeWords);
  const formatLifetime = useLifetimeFormat();
  const [isOpen, setOpen] = useState(false);
  return (
    <View className="-my-1.5 flex-row items-center justify-between gap-3">
      <Text size="label" weight="medium" tone="muted">
        {t('expiresAfter')}
      </Text>
      <Chip
        label={formatLifetime(draft.lifetimeSeconds)}
        picks={t('expiresAfter')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={t('expiresAfter')}
          options={LIFETIMES_SECONDS.map((seconds) => ({
            id: String(seconds),
            title: formatLifetime(seconds),
          }))}
          selected={String(draft.lifetimeSeconds)}
          onPick={(id) => onChange({ lifetimeSeconds: Number(id) })}
          onClose={() => setOpen(false)}
        />
      )}
    </View>
  );
}
