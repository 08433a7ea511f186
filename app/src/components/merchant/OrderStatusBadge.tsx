import type { PublicOrder } from '@sycee/domain/api/merchant-orders';
import { getDisplayStatus, isPayable } from '@sycee/domain/merchant/order';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Timer from 'lucide-react-native/icons/timer';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useServerNow } from '@/core/api/hooks';
import { formatCountdown } from '@/core/format/dates';
import { orderWords } from '@/locales/merchant-orders';
import { useWords } from '@/locales/use-words';
import { Badge } from '../Notice';

export const STATUS_STYLES = {
  awaiting: { tone: 'warn', icon: Timer },
  underpaid: { tone: 'warn', icon: Timer },
  confirming: { tone: 'accent', icon: Hourglass },
  paid: { tone: 'up', icon: Check },
  expired: { tone: 'muted', icon: TimerOff },
} as const;

export function OrderStatusBadge({ order }: { order: PublicOrder }) {
  const t = useWords(orderWords);
  const status = getDisplayStatus(order);
  const countdown = formatCountdown(Date.parse(order.expiresAt) - useServerNow());
  const label = isPayable(status) ? `${t(status)} · ${countdown}` : t(status);
  return <Badge {...STATUS_STYLES[status]} label={label} />;
}
