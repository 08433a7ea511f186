import type { RateEntry } from '@sycee/domain/api/rates';
import { Button } from '@/components/Button';
import { Section } from '@/components/Card';
import { CoinLogo } from '@/components/CoinLogo';
import { ListRow } from '@/components/ListRow';
import { ErrorNotice } from '@/components/Notice';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { Sheet } from '@/components/sheet/Sheet';
import { formatExact } from '@/core/format/numbers';
import { rateWords } from '@/locales/rates';
import { useDates, useWords } from '@/locales/use-words';
import { useSetRates } from '../hooks/use-rates';
import { Validity } from './Validity';

interface RateFileSheetProps {
  name: string;
  entries: (RateEntry & { symbol: string })[];
  onClose(): void;
}

/** The file as the server read it, to be looked over before it takes effect. */
export function RateFileSheet({ name, entries, onClose }: RateFileSheetProps) {
  const t = useWords(rateWords);
  const dates = useDates();
  const setting = useSetRates(
    entries.map(({ id }) => id),
    onClose,
  );
  const footer = (
    <>
      <ErrorNotice error={setting.error} />
      <Button
        needsConnection
        label={t('setRates', { count: entries.length })}
        busy={setting.busy}
        disabled={entries.length === 0}
        onPress={() => setting.submit(entries)}
      />
    </>
  );
  return (
    <>
      <Sheet title={name} onClose={onClose} footer={footer}>
        {entries.some(({ expiresAt }) => !expiresAt) && (
          <Validity label={t('validOtherwise')} hours={setting.hours} onChange={setting.setHours} />
        )}
        <Section>
          {entries.map(({ id, symbol, rate, unit, expiresAt }) => (
            <ListRow
              key={id}
              leading={<CoinLogo asset={id} symbol={symbol} size={28} />}
              title={
                unit === 'usd'
                  ? `1 ${symbol} = ${formatExact(rate)} USD`
                  : `1 USD = ${formatExact(rate)} ${symbol}`
              }
              subtitle={expiresAt && t('until', { time: dates.dateTime(expiresAt) })}
            />
          ))}
        </Section>
      </Sheet>
      {setting.question && <ConfirmSheet danger {...setting.question} />}
    </>
  );
}
