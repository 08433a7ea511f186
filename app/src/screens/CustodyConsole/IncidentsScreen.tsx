import { type Incident, listIncidents } from '@sycee/domain/api/custody-console';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import { CoinLogo } from '@/components/CoinLogo';
import { QueueScreen } from '@/components/console/QueueScreen';
import { IconDisc } from '@/components/Icon';
import { usePages } from '@/core/api/hooks';
import { formatAmount } from '@/core/format/numbers';
import { useChainName } from '@/core/wallet/use-chains';
import { custodyWords } from '@/locales/custody-console';
import { useDates, useWords } from '@/locales/use-words';
import { IncidentSheet } from './components/IncidentSheet';

export function IncidentsScreen() {
  const t = useWords(custodyWords);
  const dates = useDates();
  const chainName = useChainName();
  const captionOf = ({ chain, createdAt }: Incident) =>
    [chain && chainName(chain), dates.brief(createdAt)].filter(Boolean).join(' · ');
  return (
    <QueueScreen
      title={t('incidents')}
      from={usePages(listIncidents, { query: {} })}
      empty={t('noIncidents')}
      row={(incident) => {
        const { kind, asset, symbol, chain, amount } = incident;
        const loss = amount === '0' ? '' : `${formatAmount(amount)} ${symbol} · `;
        return {
          leading: symbol ? (
            <CoinLogo asset={asset} symbol={symbol} chain={chain ?? undefined} />
          ) : (
            <IconDisc of={DatabaseBackup} tone="warn" size={44} />
          ),
          title: t(kind),
          subtitle: loss + captionOf(incident),
        };
      }}
      sheet={(incident, close) => (
        <IncidentSheet incident={incident} caption={captionOf(incident)} onClose={close} />
      )}
    />
  );
}
