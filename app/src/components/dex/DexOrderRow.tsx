import type { DexOrder } from '@sycee/domain/api/dex';
import { View } from 'react-native';
import { useChainName } from '@/core/wallet/use-chains';
import { dexWords } from '@/locales/dex';
import { useDates, useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';
import { Button } from '../Button';
import { CARD } from '../Card';
import { CoinLogo } from '../CoinLogo';
import { Badge } from '../Notice';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { useOrderText } from './use-order-text';

interface DexOrderRowProps {
  order: DexOrder;
  /** If given, an open limit order shows a Cancel button. */
  onCancel?(): void;
}

export function DexOrderRow({ order, onCancel }: DexOrderRowProps) {
  const t = useWords(dexWords);
  const dates = useDates();
  const getChainName = useChainName();
  const text = useOrderText(order);
  const { go } = useNavigator();
  const isCancellable = order.kind === 'limit' && order.status === 'open' && !order.cancelling;
  const caption = [
    t(`kind_${order.kind}`),
    getChainName(order.chain),
    dates.brief(order.createdAt),
  ];
  return (
    <View role="group" aria-label={text.title} className={CARD}>
      <Tap
        className="flex-row items-center gap-3 px-4 py-3"
        onPress={() => go('DexOrder', { id: order.id })}
      >
        <CoinLogo {...text.logo} size={40} />
        <View className="min-w-0 flex-1">
          <View className="flex-row items-center justify-between gap-2">
            <Text weight="semibold" numberOfLines={1} className="shrink">
              {text.title}
            </Text>
            <Badge {...text.badge} />
          </View>
          <Text size="label">{text.terms}</Text>
          <Text size="caption" tone="muted">
            {caption.join(' · ')}
          </Text>
        </View>
      </Tap>
      {onCancel && isCancellable && (
        <View className="mx-4 flex-row items-center justify-between gap-3 border-line border-t py-2">
          <Text size="caption" tone="muted" className="shrink">
            {t('expiresOn', { time: dates.dateTime(order.expiresAt) })}
          </Text>
          <Button small kind="secondary" label={t('cancel')} onPress={onCancel} />
        </View>
      )}
    </View>
  );
}
