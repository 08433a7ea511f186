import { getConvertPolicy } from '@sycee/domain/api/convert';
import type { ConvertPolicy } from '@sycee/domain/convert/policy';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormField } from '@/components/fields';
import { ErrorNotice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Loaded } from '@/components/states';
import { Text } from '@/components/Text';
import { useApi } from '@/core/api/hooks';
import { convertConsoleWords } from '@/locales/convert-console';
import { useWords } from '@/locales/use-words';
import { usePolicyForm } from './hooks/use-policy-form';

const STATUSES = ['none', 'pending', 'rejected', 'approved'] as const;

function PolicyForm({ policy }: { policy: ConvertPolicy }) {
  const t = useWords(convertConsoleWords);
  const { control, save, saving } = usePolicyForm(policy);
  const number = { control, inputMode: 'decimal' } as const;
  const footer = (
    <>
      <ErrorNotice error={saving.error} />
      <Button needsConnection label={t('save')} busy={saving.isPending} onPress={save} />
    </>
  );
  return (
    <Screen title={t('policy')} footer={footer}>
      <Card>
        <FormField {...number} name="feeBasisPoints" label={t('fee')} trailing="%" />
        <FormField {...number} name="minimum" label={t('minimum')} trailing="USD" />
      </Card>
      <Card>
        <Text weight="semibold">{t('dailyLimits')}</Text>
        {STATUSES.map((status) => (
          <FormField
            key={status}
            {...number}
            name={`dailyLimit.${status}`}
            label={t(status)}
            trailing="USD"
          />
        ))}
      </Card>
      <Card>
        <Text weight="semibold">{t('house')}</Text>
        <FormField {...number} name="positionCap" label={t('positionCap')} trailing="USD" />
        <FormField {...number} name="quotesPerMinute" label={t('quotesPerMinute')} />
      </Card>
    </Screen>
  );
}

export function PolicyScreen() {
  const t = useWords(convertConsoleWords);
  // Never from the cache: saving replaces every figure, another operator's changes too.
  const policy = useApi(getConvertPolicy, undefined, { gcTime: 0 });
  if (policy.data) return <PolicyForm policy={policy.data} />;
  return (
    <Screen title={t('policy')}>
      <Loaded from={policy}>{() => null}</Loaded>
    </Screen>
  );
}
