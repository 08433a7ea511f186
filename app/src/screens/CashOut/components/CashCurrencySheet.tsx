import { CoinLogo } from '@/components/CoinLogo';
import { PickerSheet } from '@/components/sheet/PickerSheet';
import { formatFiat } from '@/core/format/numbers';
import { cashOutWords } from '@/locales/cashout';
import { useWords } from '@/locales/use-words';
import type { CashCurrency } from '../hooks/use-cash-currency';

export function CashCurrencySheet({
  currency,
  onClose,
}: {
  currency: CashCurrency;
  onClose(): void;
}) {
  return (
    <PickerSheet
      title={useWords(cashOutWords)('currency')}
      options={currency.codes.map((code) => ({
        id: code,
        title: code,
        leading: <CoinLogo asset={code} symbol={code} />,
        value: formatFiat(currency.balanceOf(code), code),
      }))}
      selected={currency.code}
      onPick={currency.pick}
      onClose={onClose}
    />
  );
}
