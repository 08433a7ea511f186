import { listDisputes } from '@sycee/domain/api/otc-console';
import { CoinLogo } from '@/components/CoinLogo';
import { QueueScreen } from '@/components/console/QueueScreen';
import { usePages } from '@/core/api/hooks';
import { formatFiat } from '@/core/format/numbers';
import { otcConsoleWords } from '@/locales/otc-console';
import { useDates, useWords } from '@/locales/use-words';
import { DisputeSheet } from './components/DisputeSheet';

export function OtcDisputeQueueScreen() {
  const t = useWords(otcConsoleWords);
  const dates = useDates();
  const disputes = usePages(listDisputes, { query: {} });
  return (
    <QueueScreen
      title={t('disputes')}
      from={disputes}
      empty={t('noDisputes')}
      row={({ asset, reference, buyer, seller, fiatAmount, fiat, createdAt }) => ({
        leading: <CoinLogo asset={asset.id} symbol={asset.symbol} />,
        title: reference,
        subtitle: `${buyer.account.displayName} · ${seller.account.displayName}`,
        value: formatFiat(fiatAmount, fiat),
        note: dates.brief(createdAt),
      })}
      sheet={(summary, close) => <DisputeSheet summary={summary} onClose={close} />}
    />
  );
}
