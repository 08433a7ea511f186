import type { DexOrder } from '@sycee/domain/api/dex';
import type { ReactNode } from 'react';
import { useOrderText } from '@/components/dex/use-order-text';
import { useChainName } from '@/core/wallet/use-chains';
import { tradeWords } from '@/locales/trade';
import { useDates, useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';
import { OrderCard } from '../components/OrderCard';

export function DexOrderCard({ order, children }: { order: DexOrder; children?: ReactNode }) {
  const t = useWords(tradeWords);
  const dates = useDates();
  const getChainName = useChainName();
  const { logo, title, badge, terms } = useOrderText(order);
  const { go } = useNavigator();
  return (
    <OrderCard
      logo={logo}
      title={title}
      badge={badge}
      terms={terms}
      caption={[t(order.kind), getChainName(order.chain), dates.brief(order.createdAt)].join(' · ')}
      onPress={() => go('DexOrder', { id: order.id })}
    >
      {children}
    </OrderCard>
  );
}
