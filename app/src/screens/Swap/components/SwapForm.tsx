import { hasCode } from '@sycee/domain/errors';
import { Card } from '@/components/Card';
import { RoutePanel } from '@/components/dex/RoutePanel';
import { SlippageChips } from '@/components/dex/SlippageChips';
import { Notice } from '@/components/Notice';
import { Skeleton } from '@/components/states';
import { RouteNote } from '@/components/swap/RouteNote';
import { TermsDetails } from '@/components/swap/TermsDetails';
import { useMe } from '@/core/api/hooks';
import { swapWords } from '@/locales/swap';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';
import type { SelectedPair } from '../hooks/use-pair-selection';
import type { SwapModel } from '../hooks/use-swap';
import { SwapCards } from './SwapCards';

export function SwapForm({ swap, pair }: { swap: SwapModel; pair: SelectedPair }) {
  const t = useWords(swapWords);
  const { go } = useNavigator();
  const isVerified = useMe()?.kycStatus === 'approved';
  const { dex, reserves } = swap;
  const { quote } = reserves.lock;
  const isLoading = !quote && !dex.trade && (reserves.lock.loading || dex.isLoading);
  return (
    <>
      <SwapCards swap={swap} pair={pair} />
      {hasCode(swap.error, 'swap_limit_reached') && !isVerified && (
        <Notice action={{ label: t('verify'), onPress: () => go('Kyc') }}>{t('raiseLimit')}</Notice>
      )}
      <RouteNote kind={pair.route.kind} />
      {isLoading && <Skeleton rows={1} />}
      {dex.trade && <RoutePanel trade={dex.trade} />}
      {quote && (
        <Card>
          <TermsDetails terms={quote} payment={reserves.payment} />
        </Card>
      )}
      {pair.route.kind !== 'ledger' && (
        <SlippageChips value={swap.slippageBps} onChange={swap.setSlippageBps} />
      )}
    </>
  );
}
