import { parseSlippage } from '@sycee/domain/dex/slippage';
import { orRefusal, SyceeError } from '@sycee/domain/errors';
import { useState } from 'react';
import { View } from 'react-native';
import { formatBasisPoints } from '@/core/dex/format';
import { dexWords } from '@/locales/dex';
import { useErrorText, useWords } from '@/locales/use-words';
import { Chips } from '../choices';
import { Field } from '../fields';
import { Text } from '../Text';

const PRESETS_BPS = [10, 50, 100];

interface SlippageChipsProps {
  /** In basis points. */
  value: number;
  /** Called only with values in the allowed range. */
  onChange(slippageBps: number): void;
}

export function SlippageChips({ value, onChange }: SlippageChipsProps) {
  const t = useWords(dexWords);
  const getErrorText = useErrorText();
  // Undefined while a preset is selected.
  const [customText, setCustomText] = useState(
    PRESETS_BPS.includes(value) ? undefined : String(value / 100),
  );
  const [error, setError] = useState<SyceeError>();

  function selectOption(option: number | 'custom') {
    setError(undefined);
    setCustomText(option === 'custom' ? String(value / 100) : undefined);
    if (option !== 'custom') onChange(option);
  }

  function changeCustomText(text: string) {
    const result = orRefusal(() => parseSlippage(text));
    setCustomText(text);
    setError(result instanceof SyceeError ? result : undefined);
    if (typeof result === 'number') onChange(result);
  }

  const presets = PRESETS_BPS.map((bps) => ({ value: bps, label: formatBasisPoints(bps) }));
  const percent = formatBasisPoints(value);
  return (
    <View>
      <Text size="label" weight="medium" tone="muted">
        {t('slippage')}
      </Text>
      <Chips<number | 'custom'>
        options={[...presets, { value: 'custom', label: t('custom') }]}
        value={customText === undefined ? value : 'custom'}
        onChange={selectOption}
      />
      {customText !== undefined && (
        <Field
          label={t('customSlippage')}
          keyboardType="decimal-pad"
          selectTextOnFocus
          maxLength={5}
          trailing="%"
          value={customText}
          onChangeText={changeCustomText}
          error={error && `${getErrorText(error)} ${t('slippageInUse', { percent })}`}
        />
      )}
    </View>
  );
}
