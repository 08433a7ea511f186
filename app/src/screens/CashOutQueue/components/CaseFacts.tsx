import type { CashOutCase } from '@sycee/domain/api/cashout-console';
import { AccountRow } from '@/components/console/AccountRow';
import { Hero } from '@/components/Hero';
import { Notice } from '@/components/Notice';
import { formatFiat } from '@/core/format/numbers';
import { ReceiptFacts } from '../../CashOut/components/Receipt';

export function CaseFacts({ cashOut, onLeave }: { cashOut: CashOutCase; onLeave(): void }) {
  return (
    <>
      <Hero figure={formatFiat(cashOut.payout, cashOut.currency)} caption={cashOut.holder} />
      {cashOut.reason ? <Notice tone="warn">{cashOut.reason}</Notice> : null}
      <ReceiptFacts cashOut={cashOut} />
      <AccountRow account={cashOut.user} onLeave={onLeave} />
    </>
  );
}
