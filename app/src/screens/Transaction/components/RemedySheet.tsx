import { toDecimal } from '@sycee/domain/money/units';
import { Button } from '@/components/Button';
import { Card, Detail } from '@/components/Card';
import { ErrorNotice } from '@/components/Notice';
import { Sheet } from '@/components/sheet/Sheet';
import { Loaded } from '@/components/states';
import { Text } from '@/components/Text';
import { formatAmount } from '@/core/format/numbers';
import { useWorth } from '@/core/wallet/use-worth';
import { activityWords } from '@/locales/activity';
import { useWords } from '@/locales/use-words';
import { type RemedyRequest, useRemedy } from '../hooks/use-remedy';

export function RemedySheet(request: RemedyRequest) {
  const t = useWords(activityWords);
  const worth = useWorth();
  const { remedy, onClose } = request;
  const { source, sending } = useRemedy(request);
  const ready = source.data;
  const footer = (
    <Button
      needsConnection
      label={t('confirm')}
      disabled={!ready}
      busy={sending.isPending}
      onPress={() => ready && sending.mutate({ plan: ready.plan, summary: t(remedy) })}
    />
  );
  return (
    <Sheet short title={t(remedy)} onClose={onClose} footer={footer}>
      <ErrorNotice error={sending.error} />
      <Text tone="muted" center>
        {t(`${remedy}Help`)}
      </Text>
      <Loaded from={source}>
        {({ plan, chain: { coin } }) => {
          const inCoin = (units: bigint) => {
            const amount = toDecimal(units, coin.decimals);
            return [`${formatAmount(amount)} ${coin.symbol}`, worth(coin.asset, amount)]
              .filter(Boolean)
              .join(' · ');
          };
          return (
            <Card>
              <Detail label={t('newFee')} value={inCoin(plan.fee)} />
              {plan.family === 'evm' && (
                <Detail label={t('feeAtMost')} value={inCoin(plan.maxFee)} tone="muted" />
              )}
              {plan.family === 'utxo' && remedy === 'speedUp' && (
                <Detail label={t('recipientGets')} value={inCoin(plan.amount)} />
              )}
            </Card>
          );
        }}
      </Loaded>
    </Sheet>
  );
}
