import Globe from 'lucide-react-native/icons/globe';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { Card, Detail, Section } from '@/components/Card';
import { CoinLogo } from '@/components/CoinLogo';
import { CopyCard } from '@/components/CopyCard';
import { Hero } from '@/components/Hero';
import { ListRow } from '@/components/ListRow';
import { Badge } from '@/components/Notice';
import { useTransactionWords } from '@/components/wallet/use-transaction-words';
import { fullRecipient } from '@/core/contacts/recipient';
import { shortAddress } from '@/core/format/addresses';
import { formatExact, formatMoney } from '@/core/format/numbers';
import { type AnyTransaction, isOnChain } from '@/core/wallet/use-activity';
import { useChainName } from '@/core/wallet/use-chains';
import { activityWords } from '@/locales/activity';
import { useDates, useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';

export function Receipt({
  transaction,
  children,
}: {
  transaction: AnyTransaction;
  children: ReactNode;
}) {
  const t = useWords(activityWords);
  const dates = useDates();
  const chainName = useChainName();
  const { go } = useNavigator();
  const words = useTransactionWords(transaction, formatExact);
  const { direction, status, toRef, chain, counter, confirmations, txHash, explorerUrl, fee } =
    transaction;
  const outgoing = direction === 'out';
  const feeText =
    fee === '0'
      ? t('free')
      : formatMoney(fee, { tokenId: transaction.feeTokenId, symbol: transaction.feeSymbol });
  // Only whom the user paid: an address that merely sent something may be a planted look-alike.
  const savable =
    outgoing && !words.isContact && ['send', 'internal'].includes(transaction.type) && toRef;
  return (
    <>
      <Hero
        picture={<CoinLogo {...words.logo} size={56} />}
        figure={words.figure}
        caption={words.title}
      >
        <Badge label={words.status} tone={words.statusTone} />
      </Hero>
      {children}
      {toRef ? (
        <CopyCard
          label={t(outgoing ? 'to' : 'from')}
          value={toRef}
          shown={[words.party, fullRecipient(toRef)].filter(Boolean).join('\n')}
        />
      ) : null}
      <Card>
        {counter && (
          <Detail label={t('youGot')} value={formatMoney(counter.amount, counter, formatExact)} />
        )}
        {!toRef && words.party ? (
          <Detail label={t(outgoing ? 'to' : 'from')} value={words.party} />
        ) : null}
        <Detail label={t('side')} value={t(isOnChain(transaction) ? 'selfCustody' : 'custodial')} />
        {chain ? <Detail label={t('chain')} value={chainName(chain)} /> : null}
        {(outgoing || fee !== '0') && <Detail label={t('fee')} value={feeText} />}
        {confirmations && status !== 'failed' && confirmations.seen < confirmations.needed && (
          <Detail label={t('confirmations')} value={t('seenOf', confirmations)} />
        )}
        <Detail label={t('time')} value={dates.dateTime(transaction.createdAt)} />
      </Card>
      {txHash ? <CopyCard label={t('hash')} value={txHash} shown={shortAddress(txHash)} /> : null}
      {explorerUrl || savable ? (
        <Section>
          {explorerUrl ? (
            <ListRow
              icon={Globe}
              title={t('viewInExplorer')}
              onPress={() => go('Explorer', { url: explorerUrl })}
            />
          ) : null}
          {savable ? (
            <ListRow
              icon={UserPlus}
              title={t('saveContact')}
              onPress={() => go('EditContact', { recipient: savable, name: words.party ?? '' })}
            />
          ) : null}
        </Section>
      ) : null}
    </>
  );
}
