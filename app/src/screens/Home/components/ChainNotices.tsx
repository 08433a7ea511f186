import type { ChainState } from '@sycee/domain/api/wallets';
import Search from 'lucide-react-native/icons/search';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useChainName } from '@/core/wallet/use-chains';
import { useDates, useWords } from '@/locales/use-words';
import { walletWords } from '@/locales/wallet';

const NAMED = 3;

export function ChainNotices({ states }: { states: ChainState[] }) {
  const t = useWords(walletWords);
  const chainName = useChainName();
  function namesOf(flag: 'outOfDate' | 'searching') {
    const names = states.filter((state) => state[flag]).map(({ chain }) => chainName(chain));
    return (
      names.slice(0, NAMED).join(', ') + (names.length > NAMED ? ` +${names.length - NAMED}` : '')
    );
  }
  const outOfDate = namesOf('outOfDate');
  const searching = namesOf('searching');
  return (
    <>
      {outOfDate ? (
        <Notice tone="warn">{t('chainsOutOfDate', { chains: outOfDate })}</Notice>
      ) : null}
      {searching ? <Notice icon={Search}>{t('searching', { chains: searching })}</Notice> : null}
    </>
  );
}

export function HistoryStart({ states }: { states: ChainState[] }) {
  const t = useWords(walletWords);
  const dates = useDates();
  const latest = states
    .flatMap(({ historyFrom }) => historyFrom ?? [])
    .sort()
    .pop();
  if (!latest) return null;
  return (
    <Text size="label" tone="muted" center>
      {t('historyStarts', { date: dates.date(latest) })}
    </Text>
  );
}
