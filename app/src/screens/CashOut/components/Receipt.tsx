import type { CashOut } from '@sycee/domain/api/cashout';
import Landmark from 'lucide-react-native/icons/landmark';
import { Card, Detail } from '@/components/Card';
import { Hero } from '@/components/Hero';
import { IconDisc } from '@/components/Icon';
import { Badge, Notice } from '@/components/Notice';
import { Timeline, type TimelineStep } from '@/components/Timeline';
import { cashOutWords } from '@/locales/cashout';
import { useDates, useWords } from '@/locales/use-words';
import { useReceiptLines } from '../hooks/use-receipt-lines';
import { headlineAmount, isRefunded, statusTones, stepsAhead } from '../progress';

export function ReceiptFacts({ cashOut }: { cashOut: CashOut }) {
  const linesOf = useReceiptLines();
  return (
    <Card>
      {linesOf(cashOut).map((line) => (
        <Detail key={line.label} {...line} />
      ))}
    </Card>
  );
}

export function Receipt({ cashOut }: { cashOut: CashOut }) {
  const t = useWords(cashOutWords);
  const dates = useDates();
  const { status, reason } = cashOut;
  const taken = cashOut.timeline.map(
    (step): TimelineStep => ({
      label: t(`${step.status}Step`),
      state: isRefunded(step.status) ? 'failed' : 'done',
      note: dates.brief(step.at),
    }),
  );
  const ahead = stepsAhead(cashOut).map(
    (step): TimelineStep => ({ label: t(`${step}Step`), state: 'waiting' }),
  );
  return (
    <>
      <Hero picture={<IconDisc of={Landmark} size={72} />} figure={headlineAmount(cashOut)}>
        <Badge label={t(status)} tone={statusTones[status]} />
      </Hero>
      {reason ? <Notice tone="down">{reason}</Notice> : null}
      {isRefunded(status) && <Notice>{t('refunded', { amount: headlineAmount(cashOut) })}</Notice>}
      <Timeline steps={[...taken, ...ahead]} />
      <ReceiptFacts cashOut={cashOut} />
    </>
  );
}
