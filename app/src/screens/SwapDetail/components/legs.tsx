import { isRefund, type SwapDetail, type SwapLeg } from '@sycee/domain/api/swaps';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { Section } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Timeline, type TimelineStep } from '@/components/Timeline';
import { shortAddress } from '@/core/format/addresses';
import { useChainName } from '@/core/wallet/use-chains';
import { swapWords } from '@/locales/swap';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';

const LEG_STEPS = {
  unsent: { state: 'waiting', noteKey: 'legUnsent' },
  review: { state: 'waiting', noteKey: 'legReview' },
  confirming: { state: 'waiting', noteKey: 'legConfirming' },
  confirmed: { state: 'done', noteKey: 'legConfirmed' },
  failed: { state: 'failed', noteKey: 'legFailed' },
} as const;

/** Draws nothing for a custodial swap, which has no legs. */
export function LegTimeline({ swap }: { swap: SwapDetail }) {
  const t = useWords(swapWords);
  const getChainName = useChainName();
  const { from, to, payment, payout } = swap;
  if (!from.chain || !to.chain) return null;

  function toStep(label: string, leg: SwapLeg | null): TimelineStep {
    const { state, noteKey } =
      LEG_STEPS[leg?.status ?? (swap.status === 'failed' ? 'failed' : 'unsent')];
    return { label, state, note: t(noteKey, { ...leg?.confirmations }) };
  }

  const source = { chain: getChainName(from.chain) };
  const payoutLabel = isRefund(swap)
    ? t('refundOn', source)
    : t('payoutOn', { chain: getChainName(to.chain) });
  return (
    <Timeline steps={[toStep(t('paymentOn', source), payment), toStep(payoutLabel, payout)]} />
  );
}

export function LegLinks({ swap }: { swap: SwapDetail }) {
  const t = useWords(swapWords);
  const { go } = useNavigator();
  const { payment, payout, walletTransaction } = swap;
  if (!payment?.txHash) return null;
  const openExplorer = ({ explorerUrl }: SwapLeg) =>
    explorerUrl && go('Explorer', { url: explorerUrl });
  return (
    <Section>
      <ListRow
        icon={ArrowUpRight}
        title={t('paymentTransaction')}
        subtitle={shortAddress(payment.txHash)}
        // The wallet's own receipt can also speed the payment up.
        onPress={() =>
          walletTransaction ? go('Transaction', walletTransaction) : openExplorer(payment)
        }
      />
      {payout?.txHash ? (
        <ListRow
          icon={ArrowDownLeft}
          title={t(isRefund(swap) ? 'refundTransaction' : 'payoutTransaction')}
          subtitle={shortAddress(payout.txHash)}
          onPress={() => openExplorer(payout)}
        />
      ) : null}
    </Section>
  );
}
