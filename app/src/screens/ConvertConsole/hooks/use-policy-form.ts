import { zodResolver } from '@hookform/resolvers/zod';
import { getConvertPolicy, getConvertTerms, setConvertPolicy } from '@sycee/domain/api/convert';
import { type ConvertPolicy, convertPolicySchema } from '@sycee/domain/convert/policy';
import { toDecimal } from '@sycee/domain/money/units';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useSay } from '@/components/Toasts';
import { useAction } from '@/core/api/hooks';
import { amountField } from '@/core/convert/amount-field';
import { formatExact } from '@/core/format/numbers';
import { convertConsoleWords } from '@/locales/convert-console';
import { useLanguage, useWords } from '@/locales/use-words';

/** Basis points as a percentage, and cents as dollars. */
const HUNDREDTHS = 2;
const write = (units: number | null, decimals = HUNDREDTHS) =>
  toDecimal(BigInt(units ?? 0), decimals);

export function usePolicyForm(policy: ConvertPolicy) {
  const t = useWords(convertConsoleWords);
  const language = useLanguage();
  const say = useSay();
  const saving = useAction(setConvertPolicy, [getConvertPolicy, getConvertTerms]);

  function typed(rule: z.ZodDefault<z.ZodNumber>, decimals = HUNDREDTHS) {
    const { minValue, maxValue } = rule.unwrap();
    const range = { min: write(minValue, decimals), max: formatExact(write(maxValue, decimals)) };
    return amountField(decimals, language).refine(
      (units) => rule.safeParse(units).success,
      t('outOfRange', range),
    );
  }
  const rules = convertPolicySchema.shape;
  const dollars = typed(rules.minimum);
  const { none, pending, rejected, approved } = policy.dailyLimit;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({
        feeBasisPoints: typed(rules.feeBasisPoints),
        minimum: dollars,
        dailyLimit: z.object({
          none: dollars,
          pending: dollars,
          rejected: dollars,
          approved: dollars,
        }),
        positionCap: dollars,
        quotesPerMinute: typed(rules.quotesPerMinute, 0),
      }),
    ),
    defaultValues: {
      feeBasisPoints: write(policy.feeBasisPoints),
      minimum: write(policy.minimum),
      dailyLimit: {
        none: write(none),
        pending: write(pending),
        rejected: write(rejected),
        approved: write(approved),
      },
      positionCap: write(policy.positionCap),
      quotesPerMinute: write(policy.quotesPerMinute, 0),
    },
  });
  const save = handleSubmit((body) =>
    saving.mutate({ body }, { onSuccess: () => say(t('saved')) }),
  );
  return { control, save, saving };
}
