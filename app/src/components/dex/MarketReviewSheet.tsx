import type { DexOrder } from '@sycee/domain/api/dex';
import type { MarketTrade } from '@sycee/domain/dex/market-trade';
import type { TradeSide } from '@sycee/domain/dex/pairs';
import { toDecimal } from '@sycee/domain/money/units';
import { useActiveAccount } from '@/core/accounts/use-accounts';
import { formatUnits } from '@/core/dex/format';
import { signMarketTrade } from '@/core/dex/submissions';
import { useDexSubmission } from '@/core/dex/use-dex-submission';
import { useWorth } from '@/core/wallet/use-worth';
import { dexWords } from '@/locales/dex';
import { useWords } from '@/locales/use-words';
import { walletWords } from '@/locales/wallet';
import { CoinLogo } from '../CoinLogo';
import { Hero } from '../Hero';
import { Notice } from '../Notice';
import { Sheet } from '../sheet/Sheet';
import { PairLogos } from '../swap/PairLogos';
import { FeeBreakdown } from './FeeDetails';
import { RoutePanel } from './RoutePanel';
import { SubmitFooter } from './SubmitFooter';

interface MarketReviewSheetProps {
  /** Must not change while the sheet is open: these are the terms that get signed. */
  trade: MarketTrade;
  /** Null for a swap. */
  side: TradeSide | null;
  onSent(order: DexOrder): void;
  onClose(): void;
}

export function MarketReviewSheet({ trade, side, onSent, onClose }: MarketReviewSheetProps) {
  const t = useWords(dexWords);
  const unverifiedWarning = useWords(walletWords)('unverifiedWarning');
  const formatWorth = useWorth();
  const submission = useDexSubmission(useActiveAccount(), onSent);
  const { from, to } = trade;
  const summary = t('marketSummary', {
    pay: formatUnits(trade.amountIn, from),
    minimum: formatUnits(trade.minimumOut, to),
  });
  const footer = (
    <SubmitFooter
      submission={submission}
      onClose={onClose}
      label={t(side ? 'placeOrder' : 'confirmSwap')}
      blockingError={trade.fundsError}
      onPress={() => submission.start(summary, (context) => signMarketTrade(context, trade, side))}
    />
  );
  const [token, units] = side === 'sell' ? [from, trade.amountIn] : [to, trade.amountOut];
  const amount = formatUnits(units, token);
  return (
    <Sheet title={t('review')} onClose={onClose} footer={footer}>
      <Hero
        picture={
          side ? (
            <CoinLogo asset={token.asset} symbol={token.symbol} chain={token.chain} size={56} />
          ) : (
            <PairLogos terms={trade} />
          )
        }
        figure={side ? t(`headline_${side}`, { amount }) : amount}
        caption={formatWorth(token.asset, toDecimal(units, token.decimals))}
      />
      {!(from.verified && to.verified) && <Notice tone="warn">{unverifiedWarning}</Notice>}
      <RoutePanel trade={trade} showsInput showsNetworkFee={false} />
      <FeeBreakdown cost={trade} paidToken={from} />
    </Sheet>
  );
}
