import { roleSchema } from '@sycee/domain/api/otc';
import {
  type Dispute,
  type DisputeSummary,
  getDispute,
  listDisputes,
  resolveDispute,
} from '@sycee/domain/api/otc-console';
import { Card, Detail } from '@/components/Card';
import { AccountRow } from '@/components/console/AccountRow';
import { DecisionSheet } from '@/components/console/DecisionSheet';
import { FieldFrame } from '@/components/fields';
import { Hero } from '@/components/Hero';
import { OrderTerms } from '@/components/otc/OrderTerms';
import { Loaded } from '@/components/states';
import { useApi } from '@/core/api/hooks';
import { formatExact, formatFiat } from '@/core/format/numbers';
import { useTradedAsset } from '@/core/otc/use-traded-asset';
import { useServices } from '@/core/services-context';
import { otcConsoleWords } from '@/locales/otc-console';
import { otcOrderWords } from '@/locales/otc-order';
import { useWords } from '@/locales/use-words';
import { AppealEvidence } from './AppealEvidence';

function DisputeContent({ dispute, onLeave }: { dispute: Dispute; onLeave(): void }) {
  const t = useWords(otcConsoleWords);
  const tOrder = useWords(otcOrderWords);
  const fee = `${formatExact(dispute.advertiserFee)} ${dispute.feeSymbol}`;
  return (
    <>
      <Card>
        <Detail label={tOrder('buyerName')} value={dispute.buyer.legalName} />
        <Detail label={tOrder('sellerName')} value={dispute.seller.legalName} />
        <Detail label={tOrder('paymentDetails')} value={dispute.paymentDetails} />
      </Card>
      {dispute.appeals.map((appeal) => (
        <AppealEvidence key={appeal.id} orderId={dispute.id} appeal={appeal} />
      ))}
      <OrderTerms order={dispute}>
        <Detail label={t('advertiserFee')} value={fee} />
      </OrderTerms>
      {roleSchema.options.map((role) => (
        <FieldFrame key={role} label={t(role)}>
          <AccountRow account={dispute[role].account} onLeave={onLeave} />
        </FieldFrame>
      ))}
    </>
  );
}

export function DisputeSheet({ summary, onClose }: { summary: DisputeSummary; onClose(): void }) {
  const t = useWords(otcConsoleWords);
  const tOrder = useWords(otcOrderWords);
  const { api } = useServices();
  const { buyer, seller } = summary;
  const params = { id: summary.id };
  const query = useApi(getDispute, { params }, { gcTime: 0 });
  const amount = useTradedAsset(summary.asset).formatQuantity(summary.cryptoAmount);
  const releasePin = t('releasePin', { amount, name: buyer.legalName });
  const refundPin = t('refundPin', { amount, name: seller.legalName });
  return (
    <DecisionSheet
      title={summary.reference}
      partyIds={[buyer.account.id, seller.account.id]}
      approve={{ label: t('release'), needsNote: true, pinSummary: releasePin }}
      reject={{ label: t('refund'), pinSummary: refundPin }}
      noteHint={t('noteHint')}
      onDecide={({ decision, note }) => {
        const ruling = decision === 'approve' ? 'release' : 'refund';
        return api.call(resolveDispute, { params, body: { ruling, note } });
      }}
      refreshes={[listDisputes]}
      onClose={onClose}
    >
      <Hero
        figure={formatFiat(summary.fiatAmount, summary.fiat)}
        caption={tOrder('exchangeFor', { amount })}
      />
      <Loaded from={query}>
        {(dispute) => <DisputeContent dispute={dispute} onLeave={onClose} />}
      </Loaded>
    </DecisionSheet>
  );
}
