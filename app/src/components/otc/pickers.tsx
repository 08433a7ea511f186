import { getAssets } from '@sycee/domain/api/ledger';
import { getCurrencies } from '@sycee/domain/api/prices';
import { currencies } from '@sycee/domain/money/currency';
import { useApi } from '@/core/api/hooks';
import { otcWords } from '@/locales/otc';
import { useLanguage, useWords } from '@/locales/use-words';
import { CoinLogo } from '../CoinLogo';
import { type PickerOption, PickerSheet } from '../sheet/PickerSheet';

interface PickerProps {
  selected: string;
  onPick(id: string): void;
  onClose(): void;
}

/** Every listed asset that is not paused, followed by `nftOptions`. */
export function AssetPicker({
  nftOptions,
  ...props
}: PickerProps & { nftOptions: PickerOption[] }) {
  const t = useWords(otcWords);
  const { data: assets } = useApi(getAssets, undefined, { keep: true });
  const coinOptions = assets
    ?.filter(({ paused }) => !paused)
    .map(({ id, symbol, name }) => ({
      id,
      title: symbol,
      subtitle: name,
      leading: <CoinLogo asset={id} symbol={symbol} />,
    }));
  const options = coinOptions && [...coinOptions, ...nftOptions];
  return <PickerSheet title={t('crypto')} options={options} {...props} />;
}

/** Every ISO 4217 currency. Those that the server prices come first, with localised names. */
export function FiatPicker(props: PickerProps) {
  const t = useWords(otcWords);
  const language = useLanguage();
  const { data: pricedCurrencies = [] } = useApi(getCurrencies, undefined, { keep: true });
  const namesByCode = new Map(
    pricedCurrencies.map(({ code, name, nameZh }) => [code, language === 'zh' ? nameZh : name]),
  );
  for (const { id, name } of currencies) {
    if (!namesByCode.has(id)) namesByCode.set(id, name);
  }
  const options = [...namesByCode].map(([code, name]) => ({
    id: code,
    title: code,
    subtitle: name,
    leading: <CoinLogo asset={code} symbol={code} />,
  }));
  return <PickerSheet title={t('currency')} options={options} {...props} />;
}
