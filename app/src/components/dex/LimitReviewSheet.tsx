import type { DexOrder } from '@sycee/domain/api/dex';
import type { PreparedLimitOrder } from '@sycee/domain/dex/limit-order';
import type { TradeSide } from '@sycee/domain/dex/pairs';
import { toDecimal } from '@sycee/domain/money/units';
import { useActiveAccount } from '@/core/accounts/use-accounts';
import { computeUnitPrice, formatUnits } from '@/core/dex/format';
import { signOrderPlacement } from '@/core/dex/submissions';
import { useDexSubmission } from '@/core/dex/use-dex-submission';
import { formatAmount } from '@/core/format/numbers';
import { formatUnitPrice } from '@/core/prices/format-unit-price';
import { useWorth } from '@/core/wallet/use-worth';
import { dexWords } from '@/locales/dex';
import { useDates, useWords } from '@/locales/use-words';
import { Card, Detail } from '../Card';
import { CoinLogo } from '../CoinLogo';
import { Hero } from '../Hero';
import { Notice } from '../Notice';
import { Sheet } from '../sheet/Sheet';
import { FeeBreakdown } from './FeeDetails';
import { SubmitFooter } from './SubmitFooter';

interface LimitReviewSheetProps {
  /** Must not change while the sheet is open: these are the terms that get signed. */
  prepared: PreparedLimitOrder;
  side: TradeSide;
  onPlaced(order: DexOrder): void;
  onClose(): void;
}

export function LimitReviewSheet({ prepared, side, onPlaced, onClose }: LimitReviewSheetProps) {
  const t = useWords(dexWords);
  const dates = useDates();
  const formatWorth = useWorth();
  const submission = useDexSubmission(useActiveAccount(), onPlaced);
  const { order } = prepared;
  const { from, to } = order;
  const paid = { ...from, amount: toDecimal(order.pay, from.decimals) };
  const received = { ...to, amount: toDecimal(order.minimum, to.decimals) };
  const [base, quote] = side === 'buy' ? [received, paid] : [paid, received];
  const price = `${formatUnitPrice(computeUnitPrice(quote.amount, base.amount))} ${quote.symbol}`;
  const terms = { pay: formatUnits(order.pay, from), minimum: formatUnits(order.minimum, to) };

  const placeOrder = () =>
    submission.start(t('limitSummary', terms), (context) =>
      signOrderPlacement(context, prepared, side),
    );
  const footer = (
    <SubmitFooter
      submission={submission}
      onClose={onClose}
      label={t('placeOrder')}
      blockingError={prepared.fundsError}
      onPress={placeOrder}
    />
  );
  return (
    <Sheet title={t('review')} onClose={onClose} footer={footer}>
      <Hero
        picture={<CoinLogo asset={base.asset} symbol={base.symbol} chain={base.chain} size={56} />}
        figure={t(`headline_${side}`, { amount: `${formatAmount(base.amount)} ${base.symbol}` })}
        caption={formatWorth(quote.asset, quote.amount)}
      />
      <Card>
        <Detail label={t('limitPrice')} value={price} />
        <Detail label={t('youPay')} value={terms.pay} />
        <Detail label={t('minimumOutput')} value={terms.minimum} />
        <Detail label={t('expires')} value={dates.dateTime(order.expiresAt)} />
      </Card>
      <FeeBreakdown cost={prepared} paidToken={from} />
      {from.contract === null && <Notice>{t('wrapExplanation', { symbol: from.symbol })}</Notice>}
    </Sheet>
  );
}
