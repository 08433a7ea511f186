import type { Asset } from '@sycee/domain/money/asset';
import { useState } from 'react';
import { CoinLogo } from '../CoinLogo';
import { SelectField } from '../fields';
import { PickerSheet } from '../sheet/PickerSheet';

type Coin = Pick<Asset, 'id' | 'symbol' | 'name'>;

interface CoinFieldProps {
  label: string;
  hint?: string;
  /** Assets or currencies. Undefined while they load. */
  coins: readonly Coin[] | undefined;
  value: Pick<Coin, 'id' | 'symbol'>;
  onChange(id: string): void;
}

export function CoinField({ label, hint, coins, value, onChange }: CoinFieldProps) {
  const [isPickerOpen, setPickerOpen] = useState(false);
  return (
    <>
      <SelectField
        label={label}
        hint={hint}
        value={value.symbol}
        leading={<CoinLogo asset={value.id} symbol={value.symbol} size={28} />}
        onPress={() => setPickerOpen(true)}
      />
      {isPickerOpen && (
        <PickerSheet
          title={label}
          options={coins?.map(({ id, symbol, name }) => ({
            id,
            title: symbol,
            subtitle: name,
            leading: <CoinLogo asset={id} symbol={symbol} />,
          }))}
          selected={value.id}
          onPick={onChange}
          onClose={() => setPickerOpen(false)}
        />
      )}
    </>
  );
}
