import { getAssetHoldings } from '@sycee/domain/api/custody-console';
import { SECOND } from '@sycee/domain/time';
import { Card, Detail } from '@/components/Card';
import { CoinLogo } from '@/components/CoinLogo';
import { Hero } from '@/components/Hero';
import { Badge, Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Loaded } from '@/components/states';
import { useApi } from '@/core/api/hooks';
import { formatAmount } from '@/core/format/numbers';
import { custodyWords } from '@/locales/custody-console';
import { useWords } from '@/locales/use-words';
import type { ScreenProps } from '@/navigation/routes';
import { useNavigator } from '@/navigation/use-navigator';
import { AssetActions } from './components/AssetActions';
import { ChainCard } from './components/ChainCard';

const REREAD_MS = 30 * SECOND;

export function AssetScreen({ params }: ScreenProps<'ConsoleAsset'>) {
  const t = useWords(custodyWords);
  const { go } = useNavigator();
  const loading = useApi(getAssetHoldings, { params }, { refetchInterval: REREAD_MS });
  const asset = loading.data;
  const money = (amount: string) => `${formatAmount(amount)} ${asset?.symbol}`;
  return (
    <Screen title={asset?.name ?? t('assets')} footer={asset && <AssetActions asset={asset} />}>
      <Loaded from={loading}>
        {({ id, symbol, owed, reserve, fees, paused, halted, chains }) => (
          <>
            <Hero
              picture={<CoinLogo asset={id} symbol={symbol} />}
              figure={money(owed)}
              caption={t('owed')}
            >
              {paused && <Badge tone="down" label={t('paused')} />}
            </Hero>
            {halted && (
              <Notice tone="down" action={{ label: t('view'), onPress: () => go('Incidents') }}>
                {t('haltedText')}
              </Notice>
            )}
            <Card>
              <Detail label={t('reserve')} value={money(reserve)} />
              <Detail label={t('fees')} value={money(fees)} />
            </Card>
            {chains.length === 0 && <Notice>{t('noChains')}</Notice>}
            {chains.map((holdings) => (
              <ChainCard key={holdings.chain} holdings={holdings} symbol={symbol} />
            ))}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
