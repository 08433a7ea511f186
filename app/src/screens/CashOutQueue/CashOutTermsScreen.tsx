import { listCashOutTerms } from '@sycee/domain/api/cashout-console';
import { CoinLogo } from '@/components/CoinLogo';
import { QueueScreen } from '@/components/console/QueueScreen';
import { Notice } from '@/components/Notice';
import { useApi } from '@/core/api/hooks';
import { formatFiat } from '@/core/format/numbers';
import { cashOutConsoleWords } from '@/locales/cashout-console';
import { useWords } from '@/locales/use-words';
import { useFeeText } from '../CashOut/hooks/use-fee-text';
import { TermsSheet } from './components/TermsSheet';

export function CashOutTermsScreen() {
  const t = useWords(cashOutConsoleWords);
  const feeText = useFeeText();
  const { data, error, refetch } = useApi(listCashOutTerms);
  return (
    <QueueScreen
      title={t('terms')}
      header={<Notice>{t('termsLead')}</Notice>}
      from={{ data: data?.map((terms) => ({ id: terms.currency, terms })), error, refetch }}
      empty={t('termsEmpty')}
      row={({ id, terms }) => ({
        leading: <CoinLogo asset={id} symbol={id} />,
        title: id,
        subtitle: t('termsRow', { minimum: formatFiat(terms.minimum, id) }),
        value: feeText(terms),
        note: t('days', { count: terms.businessDays }),
      })}
      sheet={({ terms }, close) => <TermsSheet terms={terms} onClose={close} />}
    />
  );
}
