import { type RateStatus, setSupply } from '@sycee/domain/api/rates';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Field } from '@/components/fields';
import { useSay } from '@/components/Toasts';
import { useAction } from '@/core/api/hooks';
import { formatExact } from '@/core/format/numbers';
import { rateWords } from '@/locales/rates';
import { useWords } from '@/locales/use-words';
import { PRICED } from '../hooks/use-rates';

export function SupplyForm({ id, supply }: RateStatus) {
  const t = useWords(rateWords);
  const say = useSay();
  const known = supply ? BigInt(Math.round(supply.value)).toString() : '';
  const [text, setText] = useState(supply?.from === 'operator' ? known : '');
  const saving = useAction(setSupply, PRICED);
  const save = () =>
    saving.mutate(
      { params: { id }, body: { supply: text.trim() || null } },
      { onSuccess: () => say(t('saved')) },
    );
  return (
    <Card>
      <Field
        label={t('supply')}
        hint={
          supply?.from === 'chain'
            ? t('supplyOnChain', { supply: formatExact(known) })
            : t('supplyUnknown')
        }
        inputMode="numeric"
        value={text}
        onChangeText={setText}
        error={saving.error}
      />
      <Button
        small
        needsConnection
        kind="secondary"
        label={t('save')}
        busy={saving.isPending}
        onPress={save}
      />
    </Card>
  );
}
