import type { MarketTrade } from '@sycee/domain/dex/market-trade';
import { findVerified } from '@sycee/domain/tokens/verified';
import { formatBasisPoints, formatUnits } from '@/core/dex/format';
import { dexWords } from '@/locales/dex';
import { useDates, useWords } from '@/locales/use-words';
import { Card, Detail } from '../Card';
import { Notice } from '../Notice';
import { CaptionedValue } from './CaptionedValue';
import { NetworkFeeDetail } from './FeeDetails';

const HIGH_PRICE_IMPACT_BPS = 300;
const POOL_FEE_UNITS_PER_BPS = 100;

function RouteSummary({ trade: { chain, from, to, route } }: { trade: MarketTrade }) {
  const intermediateSymbols = route
    .slice(0, -1)
    .map(({ tokenOut }) => findVerified(chain.key, tokenOut)?.symbol);
  const pools = route.map(
    ({ version, fee }) =>
      `${version.toUpperCase()} ${formatBasisPoints(fee / POOL_FEE_UNITS_PER_BPS)}`,
  );
  return (
    <CaptionedValue
      value={[from.symbol, ...intermediateSymbols, to.symbol].join(' › ')}
      caption={pools.length > 0 ? `Uniswap ${pools.join(' · ')}` : undefined}
    />
  );
}

interface RoutePanelProps {
  trade: MarketTrade;
  showsInput?: boolean;
  showsNetworkFee?: boolean;
}

export function RoutePanel({ trade, showsInput, showsNetworkFee = true }: RoutePanelProps) {
  const t = useWords(dexWords);
  const dates = useDates();
  const { from, to, priceImpactBps } = trade;
  const isHighImpact = priceImpactBps >= HIGH_PRICE_IMPACT_BPS;
  const percent = priceImpactBps === 0 ? '<0.01%' : formatBasisPoints(priceImpactBps);
  return (
    <>
      {isHighImpact && <Notice tone="warn">{t('highPriceImpact', { percent })}</Notice>}
      <Card>
        {showsInput && <Detail label={t('youPay')} value={formatUnits(trade.amountIn, from)} />}
        <Detail label={t('expectedOutput')} value={formatUnits(trade.amountOut, to)} />
        <Detail label={t('minimumOutput')} value={formatUnits(trade.minimumOut, to)} />
        <Detail label={t('priceImpact')} value={percent} tone={isHighImpact ? 'warn' : 'ink'} />
        {showsNetworkFee && <NetworkFeeDetail cost={trade} />}
        <Detail
          label={t('estimatedTime')}
          value={t('about', {
            time: dates.duration(trade.chain.blockSeconds * trade.steps.length),
          })}
        />
        <Detail label={t('route')} value={<RouteSummary trade={trade} />} />
      </Card>
    </>
  );
}
