import { zodResolver } from '@hookform/resolvers/zod';
import { type ExchangePair, saveExchangePair } from '@sycee/domain/api/exchange';
import { orRefusal, SyceeError } from '@sycee/domain/errors';
import { parseLotSize, parseTickSize } from '@sycee/domain/exchange/pair';
import type { Denomination } from '@sycee/domain/money/asset';
import { parsePositiveAmount } from '@sycee/domain/money/parse-amount';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { Section } from '@/components/Card';
import { FormField } from '@/components/fields';
import { SwitchRow } from '@/components/ListRow';
import { exchangeConsoleWords } from '@/locales/exchange-console';
import { useLanguage, useWords } from '@/locales/use-words';
import { formatPair } from '@/screens/Trade/venue';
import { SettingsSheet } from './SettingsSheet';

interface PairSheetProps {
  base: Denomination;
  quote: Denomination;
  /** Undefined for a pair that is not listed yet. */
  listing: ExchangePair | undefined;
  onClose(): void;
}

export function PairSheet({ base, quote, listing, onClose }: PairSheetProps) {
  const t = useWords(exchangeConsoleWords);
  const language = useLanguage();
  const createSizeField = (parse: (text: string) => bigint) =>
    z.string().superRefine((text, context) => {
      const size = orRefusal(() => parse(text));
      if (size instanceof SyceeError) context.addIssue(size.messageIn(language));
    });
  const { control, handleSubmit } = useForm({
    defaultValues: listing ?? { tickSize: '', lotSize: '', minTotal: '1', paused: false },
    resolver: zodResolver(
      z.object({
        tickSize: createSizeField(parseTickSize),
        lotSize: createSizeField((text) => parseLotSize(text, base)),
        minTotal: createSizeField((text) => parsePositiveAmount(text, quote.decimals)),
        paused: z.boolean(),
      }),
    ),
  });
  const pausedField = useController({ control, name: 'paused' }).field;
  const sizeField = { control, inputMode: 'decimal' } as const;
  return (
    <SettingsSheet
      title={formatPair({ base, quote })}
      endpoint={saveExchangePair}
      onSubmit={(save) => handleSubmit((body) => save({ params: { baseId: base.id }, body }))()}
      onClose={onClose}
    >
      <FormField {...sizeField} name="tickSize" label={t('tickSize')} trailing={quote.symbol} />
      <FormField {...sizeField} name="lotSize" label={t('lotSize')} trailing={base.symbol} />
      <FormField {...sizeField} name="minTotal" label={t('minTotal')} trailing={quote.symbol} />
      <Section>
        <SwitchRow
          title={t('pauseTrading')}
          subtitle={t('pauseHint')}
          on={pausedField.value}
          onChange={pausedField.onChange}
        />
      </Section>
    </SettingsSheet>
  );
}
