import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { Notice } from '@/components/Notice';
import { tradeWords } from '@/locales/trade';
import { useWords } from '@/locales/use-words';
import { formatExactAmount } from '../amounts';
import type { TradeAsset } from '../venue';
import type { TransferPlan } from './plan-route';

export function RouteOfferNotice({ plan, asset }: { plan: TransferPlan; asset: TradeAsset }) {
  const t = useWords(tradeWords);
  return (
    <Notice icon={ArrowRightLeft}>
      {t(plan.from === 'self' ? 'routeFromSelf' : 'routeFromCustodial', {
        amount: formatExactAmount(plan.amount, asset),
        chain: plan.chain.name,
      })}
    </Notice>
  );
}
