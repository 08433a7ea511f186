import type { Chain } from '@sycee/domain/chains/chain';
import type { PricedSteps } from '@sycee/domain/dex/steps';
import { toDecimal } from '@sycee/domain/money/units';
import type { Token } from '@sycee/domain/tokens/token';
import { View } from 'react-native';
import { formatUnits } from '@/core/dex/format';
import { useWorth } from '@/core/wallet/use-worth';
import { dexWords } from '@/locales/dex';
import { useWords } from '@/locales/use-words';
import { Card, Detail } from '../Card';
import { CaptionedValue } from './CaptionedValue';

/** `fee` is in base units of the chain's native coin. */
export function FeeDetail({
  label,
  fee,
  chain: { coin },
}: {
  label: string;
  fee: bigint;
  chain: Chain;
}) {
  const formatWorth = useWorth();
  const amount = formatUnits(fee, coin);
  const worth = formatWorth(coin.asset, toDecimal(fee, coin.decimals));
  return <Detail label={label} value={<CaptionedValue value={amount} caption={worth} />} />;
}

export function NetworkFeeDetail({ cost }: { cost: PricedSteps }) {
  const t = useWords(dexWords);
  if (cost.steps.length === 0) return <Detail label={t('networkFee')} value={t('noFeeNow')} />;
  return <FeeDetail label={t('networkFee')} fee={cost.fee} chain={cost.sender.chain} />;
}

/** The total fee, each transaction with the amount that it approves or wraps, and the fee cap. */
export function FeeBreakdown({ cost, paidToken }: { cost: PricedSteps; paidToken: Token }) {
  const t = useWords(dexWords);
  const { chain } = cost.sender;
  const isItemised = cost.steps.some(({ kind }) => kind === 'approve' || kind === 'wrap');
  return (
    <Card>
      <Detail label={t('chain')} value={chain.name} />
      <NetworkFeeDetail cost={cost} />
      {isItemised && (
        <View className="gap-2 border-line border-l-2 pl-3">
          {cost.steps.map(({ kind, amount, fee }) => (
            <Detail
              key={kind}
              label={t(`step_${kind}`, { amount: formatUnits(amount, paidToken) })}
              value={formatUnits(fee, chain.coin)}
              tone="muted"
            />
          ))}
        </View>
      )}
      {cost.steps.length > 0 && (
        <Detail label={t('maxFee')} value={formatUnits(cost.maxFee, chain.coin)} />
      )}
    </Card>
  );
}
