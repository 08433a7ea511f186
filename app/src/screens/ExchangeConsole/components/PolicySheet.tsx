import { zodResolver } from '@hookform/resolvers/zod';
import { setExchangePolicy } from '@sycee/domain/api/exchange';
import { type ExchangePolicy, exchangePolicySchema } from '@sycee/domain/exchange/policy';
import { toDecimal } from '@sycee/domain/money/units';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormField } from '@/components/fields';
import { amountField } from '@/core/convert/amount-field';
import { exchangeConsoleWords } from '@/locales/exchange-console';
import { useLanguage, useWords } from '@/locales/use-words';
import { SettingsSheet } from './SettingsSheet';

const PERCENT_DECIMALS = 2;

const formatPercent = (bps: number | null) => toDecimal(BigInt(bps ?? 0), PERCENT_DECIMALS);

export const formatPolicy = (policy: ExchangePolicy) => ({
  makerFeeBps: formatPercent(policy.makerFeeBps),
  takerFeeBps: formatPercent(policy.takerFeeBps),
  priceGuardBps: formatPercent(policy.priceGuardBps),
});

export function PolicySheet({ policy, onClose }: { policy: ExchangePolicy; onClose(): void }) {
  const t = useWords(exchangeConsoleWords);
  const language = useLanguage();
  function createPercentField(name: keyof ExchangePolicy) {
    const rule = exchangePolicySchema.shape[name].unwrap();
    const range = { min: formatPercent(rule.minValue), max: formatPercent(rule.maxValue) };
    return amountField(PERCENT_DECIMALS, language).refine(
      (bps) => rule.safeParse(bps).success,
      t('outOfRange', range),
    );
  }
  const { control, handleSubmit } = useForm({
    defaultValues: formatPolicy(policy),
    resolver: zodResolver(
      z.object({
        makerFeeBps: createPercentField('makerFeeBps'),
        takerFeeBps: createPercentField('takerFeeBps'),
        priceGuardBps: createPercentField('priceGuardBps'),
      }),
    ),
  });
  const percentField = { control, inputMode: 'decimal', trailing: '%' } as const;
  return (
    <SettingsSheet
      title={t('policy')}
      endpoint={setExchangePolicy}
      onSubmit={(save) => handleSubmit((body) => save({ body }))()}
      onClose={onClose}
    >
      <FormField
        {...percentField}
        name="makerFeeBps"
        label={t('makerFee')}
        hint={t('makerFeeHint')}
      />
      <FormField {...percentField} name="takerFeeBps" label={t('takerFee')} />
      <FormField
        {...percentField}
        name="priceGuardBps"
        label={t('priceGuard')}
        hint={t('priceGuardHint')}
      />
    </SettingsSheet>
  );
}
