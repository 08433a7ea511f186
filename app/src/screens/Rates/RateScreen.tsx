import type { RateStatus } from '@sycee/domain/api/rates';
import { isCurrency } from '@sycee/domain/money/currency';
import { Section } from '@/components/Card';
import { Hero } from '@/components/Hero';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Loaded } from '@/components/states';
import { formatPrice } from '@/core/format/numbers';
import { rateWords } from '@/locales/rates';
import { useDates, useWords } from '@/locales/use-words';
import type { ScreenProps } from '@/navigation/routes';
import { OwnRateForm } from './components/OwnRateForm';
import { SupplyForm } from './components/SupplyForm';
import { useRates } from './hooks/use-rates';

function Sources({ sources }: RateStatus) {
  const t = useWords(rateWords);
  const { dateTime } = useDates();
  return (
    <Section title={t('sources')}>
      {sources.length === 0 && <ListRow title={t('noSources')} tone="muted" />}
      {sources.map(({ kind, place, usd, verdict, observedAt, expiresAt }, index) => (
        <ListRow
          // biome-ignore lint/suspicious/noArrayIndexKey: sources have no id and rows hold no state
          key={index}
          title={t(kind, { place })}
          subtitle={
            kind === 'operator' ? t('until', { time: dateTime(expiresAt) }) : dateTime(observedAt)
          }
          value={usd === null ? undefined : formatPrice(usd, 'USD')}
          valueTone="ink"
          note={t(verdict)}
          noteTone={verdict === 'used' ? 'up' : 'warn'}
        />
      ))}
    </Section>
  );
}

export function RateScreen({ params: { id } }: ScreenProps<'ConsoleRate'>) {
  const t = useWords(rateWords);
  const rates = useRates();
  const data = rates.data?.find((status) => status.id === id);
  return (
    <Screen title={data?.symbol ?? t('rates')}>
      <Loaded from={{ ...rates, data }}>
        {(status) => (
          <>
            <Hero
              figure={status.usd ? formatPrice(status.usd, 'USD') : t('noPrice')}
              caption={
                status.usd && isCurrency(id)
                  ? `$1 = ${formatPrice(1 / status.usd, id)}`
                  : status.name
              }
            />
            <Sources {...status} />
            <OwnRateForm {...status} />
            {!isCurrency(id) && <SupplyForm {...status} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
