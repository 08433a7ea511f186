import type { PricedSteps } from '@sycee/domain/dex/steps';
import { toDecimal } from '@sycee/domain/money/units';
import type { Token } from '@sycee/domain/tokens/token';
import { View } from 'react-native';
import { formatUnits } from '@/core/dex/format';
import { useWorth } from '@/core/wallet/use-worth';
import { dexWords } from '@/locales/dex';
import { useWords } from '@/locales/use-words';
import { Card, Detail } from '../Card';

export function NetworkFeeDetail({ cost }: { cost: PricedSteps }) {
  const t = useWords(dexWords);
  const formatWorth = useWorth();
  const { coin } = cost.sender.chain;
  if (cost.steps.length === 0) return <Detail label={t('networkFee')} value={t('noFeeNow')} />;
  const fee = formatUnits(cost.fee, coin);
  const worth = formatWorth(coin.asset, toDecimal(cost.fee, coin.decimals));
  return <Detail label={t('networkFee')} value={worth ? `${fee} · ${worth}` : fee} />;
}

/** The total fee, the fee of each transaction if there are several, and the fee cap. */
export function FeeBreakdown({ cost, paidToken }: { cost: PricedSteps; paidToken: Token }) {
  const t = useWords(dexWords);
  const { chain } = cost.sender;
  return (
    <Card>
      <Detail label={t('chain')} value={chain.name} />
      <NetworkFeeDetail cost={cost} />
      {cost.steps.length > 1 && (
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
