import { getCashReserves, setCurrency } from '@sycee/domain/api/convert';
import { getCurrencies } from '@sycee/domain/api/prices';
import { currencies } from '@sycee/domain/money/currency';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { CoinLogo } from '@/components/CoinLogo';
import { ErrorNotice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { PickerSheet } from '@/components/sheet/PickerSheet';
import { Loaded } from '@/components/states';
import { useAction, useApi } from '@/core/api/hooks';
import { convertConsoleWords } from '@/locales/convert-console';
import { useWords } from '@/locales/use-words';
import { ReserveCard } from './components/ReserveCard';

export function CashScreen() {
  const t = useWords(convertConsoleWords);
  const reserves = useApi(getCashReserves);
  const switching = useAction(setCurrency, [getCashReserves, getCurrencies]);
  const [adding, setAdding] = useState(false);
  const turn = (code: string, enabled: boolean) =>
    switching.mutate({ params: { code }, body: { enabled } });
  const footer = (
    <>
      <ErrorNotice error={switching.error} />
      <Button
        needsConnection
        icon={Plus}
        label={t('addCurrency')}
        onPress={() => setAdding(true)}
      />
    </>
  );
  return (
    <Screen title={t('cash')} footer={footer}>
      <Loaded from={reserves}>
        {(all) =>
          all.map((reserve) => (
            <ReserveCard
              key={reserve.fiat}
              reserve={reserve}
              onSwitch={(on) => turn(reserve.fiat, on)}
            />
          ))
        }
      </Loaded>
      {adding && (
        <PickerSheet
          title={t('addCurrency')}
          options={currencies.map(({ id, name }) => ({
            id,
            title: id,
            subtitle: name,
            leading: <CoinLogo asset={id} symbol={id} size={36} />,
          }))}
          onPick={(code) => turn(code, true)}
          onClose={() => setAdding(false)}
        />
      )}
    </Screen>
  );
}
