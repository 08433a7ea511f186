import type { OrderBase } from '@sycee/domain/api/otc';
import { hasLatePayment } from '@sycee/domain/otc/late-payment';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Scale from 'lucide-react-native/icons/scale';
import Timer from 'lucide-react-native/icons/timer';
import { View } from 'react-native';
import { useServerNow } from '@/core/api/hooks';
import { formatCountdown } from '@/core/format/dates';
import { otcOrderWords } from '@/locales/otc-order';
import { useWords } from '@/locales/use-words';
import { Badge } from '../Notice';

const STATUS_STYLES = {
  escrowed: { tone: 'warn', icon: Timer },
  paid: { tone: 'accent', icon: Hourglass },
  released: { tone: 'up', icon: CircleCheck },
  cancelled: { tone: 'muted', icon: CircleX },
  disputed: { tone: 'down', icon: Scale },
  resolved: { tone: 'muted', icon: Scale },
} as const;

function CountdownBadge({ deadline }: { deadline: string }) {
  const t = useWords(otcOrderWords);
  const countdown = formatCountdown(Date.parse(deadline) - useServerNow());
  return (
    <View role="timer">
      <Badge {...STATUS_STYLES.escrowed} label={`${t('escrowed')} · ${countdown}`} />
    </View>
  );
}

export function OrderStatusBadge({ order }: { order: OrderBase }) {
  const t = useWords(otcOrderWords);
  if (order.status === 'escrowed') return <CountdownBadge deadline={order.deadline} />;
  if (hasLatePayment(order)) return <Badge tone="warn" icon={Hourglass} label={t('paidLate')} />;
  return <Badge {...STATUS_STYLES[order.status]} label={t(order.status)} />;
}
