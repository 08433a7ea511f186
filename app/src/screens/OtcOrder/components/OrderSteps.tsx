import type { Order } from '@sycee/domain/api/otc';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { otcOrderWords } from '@/locales/otc-order';
import { useWords } from '@/locales/use-words';

export function OrderSteps({ order }: { order: Order }) {
  const t = useWords(otcOrderWords);
  const isReleased = order.status === 'released' || order.ruling === 'release';
  const doneColor = order.closedAt && !isReleased ? 'bg-muted' : 'bg-accent';
  const steps = [
    { label: t('createdStep'), isDone: true },
    { label: t('escrowStep'), isDone: true },
    { label: t('paidStep'), isDone: order.paidAt !== null },
    { label: t('releasedStep'), isDone: isReleased },
  ];
  const doneLabels = steps.filter(({ isDone }) => isDone).map(({ label }) => label);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={doneLabels.join(', ')}
      aria-valuemin={0}
      aria-valuemax={steps.length}
      aria-valuenow={doneLabels.length}
      className="flex-row gap-1"
    >
      {steps.map(({ label, isDone }) => (
        <View key={label} className="flex-1 gap-1.5">
          <View className={`h-1 rounded-full ${isDone ? doneColor : 'bg-line'}`} />
          <Text
            size="caption"
            center
            weight={isDone ? 'semibold' : 'regular'}
            tone={isDone ? 'ink' : 'muted'}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
