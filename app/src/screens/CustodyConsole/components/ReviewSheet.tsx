import { decideReview, listReviews, type Review } from '@sycee/domain/api/custody-console';
import { Card, Detail } from '@/components/Card';
import { CoinLogo } from '@/components/CoinLogo';
import { CopyCard } from '@/components/CopyCard';
import { AccountRow } from '@/components/console/AccountRow';
import { DecisionSheet } from '@/components/console/DecisionSheet';
import { ScreeningHits } from '@/components/console/ScreeningHits';
import { Hero } from '@/components/Hero';
import { Notice } from '@/components/Notice';
import { groupAddress } from '@/core/format/addresses';
import { formatExact, formatFiat } from '@/core/format/numbers';
import { useServices } from '@/core/services-context';
import { useChainName } from '@/core/wallet/use-chains';
import { consoleWords } from '@/locales/console';
import { custodyWords } from '@/locales/custody-console';
import { useDates, useWords } from '@/locales/use-words';

export function ReviewSheet({ review, onClose }: { review: Review; onClose(): void }) {
  const { id, kind, account, asset, symbol, chain, usdValue, address, reason } = review;
  const t = useWords(custodyWords);
  const userReads = useWords(consoleWords)('userReadsRejection');
  const dates = useDates();
  const chainName = useChainName();
  const { api } = useServices();
  return (
    <DecisionSheet
      title={t(kind)}
      partyIds={[account.id]}
      noteHint={kind === 'deposit' ? t('depositRejection') : userReads}
      onDecide={(body) => api.call(decideReview, { params: { id }, body })}
      refreshes={[listReviews]}
      onClose={onClose}
    >
      <Hero
        picture={<CoinLogo asset={asset} symbol={symbol} chain={chain} />}
        figure={`${formatExact(review.amount)} ${symbol}`}
        caption={usdValue ? formatFiat(usdValue, 'USD') : undefined}
      />
      <ScreeningHits hits={review.hits} />
      {reason !== 'screening' && <Notice tone="warn">{t(`${reason}Text`)}</Notice>}
      <CopyCard label={t(`${kind}Address`)} value={address} shown={groupAddress(address)} />
      <AccountRow account={account} onLeave={onClose} />
      <Card>
        <Detail label={t('network')} value={chainName(chain)} />
        <Detail label={t('requested')} value={dates.dateTime(review.createdAt)} />
      </Card>
    </DecisionSheet>
  );
}
