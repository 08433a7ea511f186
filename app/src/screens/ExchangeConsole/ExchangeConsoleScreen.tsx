import { type ExchangePair, getExchangeTerms } from '@sycee/domain/api/exchange';
import { getAssets } from '@sycee/domain/api/ledger';
import { QUOTE_ASSET } from '@sycee/domain/exchange/pair';
import type { Asset } from '@sycee/domain/money/asset';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import Percent from 'lucide-react-native/icons/percent';
import { useState } from 'react';
import { Section } from '@/components/Card';
import { CoinLogo } from '@/components/CoinLogo';
import { ListRow } from '@/components/ListRow';
import { Badge } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Loaded } from '@/components/states';
import { useApi } from '@/core/api/hooks';
import { exchangeConsoleWords } from '@/locales/exchange-console';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';
import { formatPair } from '../Trade/venue';
import { PairSheet } from './components/PairSheet';
import { formatPolicy, PolicySheet } from './components/PolicySheet';

export function ExchangeConsoleRow() {
  const t = useWords(exchangeConsoleWords);
  const { go } = useNavigator();
  return (
    <ListRow icon={ChartCandlestick} title={t('title')} onPress={() => go('ConsoleExchange')} />
  );
}

function PairSection({ assets, pairs }: { assets: Asset[]; pairs: ExchangePair[] }) {
  const t = useWords(exchangeConsoleWords);
  const [editedBase, setEditedBase] = useState<Asset>();
  const quote = assets.find(({ id }) => id === QUOTE_ASSET.id);
  if (!quote) return null;
  const findListing = ({ id }: Asset) => pairs.find(({ base }) => base.id === id);
  return (
    <Section title={t('pairs')}>
      {assets
        .filter((asset) => asset !== quote)
        .map((base) => {
          const listing = findListing(base);
          return (
            <ListRow
              key={base.id}
              leading={<CoinLogo asset={base.id} symbol={base.symbol} size={32} />}
              title={formatPair({ base, quote })}
              mark={listing?.paused && <Badge label={t('paused')} tone="warn" />}
              subtitle={
                listing
                  ? t('pairSummary', { tickSize: listing.tickSize, lotSize: listing.lotSize })
                  : t('notListed')
              }
              onPress={() => setEditedBase(base)}
            />
          );
        })}
      {editedBase && (
        <PairSheet
          base={editedBase}
          quote={quote}
          listing={findListing(editedBase)}
          onClose={() => setEditedBase(undefined)}
        />
      )}
    </Section>
  );
}

export function ExchangeConsoleScreen() {
  const t = useWords(exchangeConsoleWords);
  const terms = useApi(getExchangeTerms, undefined, { refetchOnMount: 'always' });
  const assets = useApi(getAssets);
  const [isPolicyOpen, setPolicyOpen] = useState(false);
  return (
    <Screen title={t('title')}>
      <Loaded from={terms}>
        {({ pairs, policy }) => (
          <>
            <Section>
              <ListRow
                icon={Percent}
                title={t('policy')}
                subtitle={t('policySummary', formatPolicy(policy))}
                onPress={() => setPolicyOpen(true)}
              />
            </Section>
            <Loaded from={assets}>
              {(listedAssets) => <PairSection assets={listedAssets} pairs={pairs} />}
            </Loaded>
            {isPolicyOpen && <PolicySheet policy={policy} onClose={() => setPolicyOpen(false)} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
