import { type RateEntry, type RateStatus, removeRate } from '@sycee/domain/api/rates';
import { isCurrency } from '@sycee/domain/money/currency';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Segmented } from '@/components/choices';
import { Field } from '@/components/fields';
import { ErrorNotice } from '@/components/Notice';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { useAction } from '@/core/api/hooks';
import { rateWords } from '@/locales/rates';
import { useWords } from '@/locales/use-words';
import { PRICED, useSetRates } from '../hooks/use-rates';
import { Validity } from './Validity';

const UNITS = ['usd', 'perUsd'] as const;

export function OwnRateForm({ id, symbol, sources }: RateStatus) {
  const t = useWords(rateWords);
  const [rate, setRate] = useState('');
  const [unit, setUnit] = useState<RateEntry['unit']>(isCurrency(id) ? 'perUsd' : 'usd');
  const setting = useSetRates([id], () => setRate(''));
  const removal = useAction(removeRate, PRICED);
  return (
    <Card>
      <Segmented
        options={UNITS.map((value) => ({ value, label: t(`${value}Unit`, { symbol }) }))}
        value={unit}
        onChange={setUnit}
      />
      <Field
        label={t('operator')}
        inputMode="decimal"
        value={rate}
        onChangeText={setRate}
        trailing={unit === 'usd' ? 'USD' : symbol}
        error={setting.error}
      />
      <Validity label={t('validFor')} hours={setting.hours} onChange={setting.setHours} />
      <Button
        small
        needsConnection
        label={t('setRate')}
        busy={setting.busy}
        onPress={() => setting.submit([{ id, rate, unit }])}
      />
      {sources.some(({ kind }) => kind === 'operator') && (
        <Button
          small
          needsConnection
          kind="danger"
          label={t('withdraw')}
          busy={removal.isPending}
          onPress={() => removal.mutate({ params: { id } })}
        />
      )}
      <ErrorNotice error={removal.error} />
      {setting.question && <ConfirmSheet danger {...setting.question} />}
    </Card>
  );
}
