import Unplug from 'lucide-react-native/icons/unplug';
import { useState } from 'react';
import { View } from 'react-native';
import { AmountInput } from '@/components/AmountInput';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SideToggle } from '@/components/choices';
import { FieldFrame } from '@/components/fields';
import { ErrorNotice } from '@/components/Notice';
import { PickerList } from '@/components/sheet/PickerSheet';
import { Sheet } from '@/components/sheet/Sheet';
import { useCopy } from '@/components/Toasts';
import { OwnIdCard } from '@/components/wallet/OwnIdCard';
import { PositionLogo, UnverifiedMark } from '@/components/wallet/PositionRow';
import { railNames } from '@/core/wallet/positions';
import { useWords } from '@/locales/use-words';
import { walletWords } from '@/locales/wallet';
import type { SheetProps } from '@/navigation/routes';
import { AddressStep } from './components/AddressStep';
import { useReceive } from './hooks/use-receive';

export function ReceiveSheet({ params, onClose }: SheetProps<'Receive'>) {
  const t = useWords(walletWords);
  const copy = useCopy();
  const receive = useReceive(params);
  const [settingAmount, setSettingAmount] = useState(false);
  const { position, rail, address } = receive;

  if (!position || !rail) {
    const options = receive.assets.data?.map((asset) => ({
      id: asset.tokenId,
      title: asset.symbol,
      subtitle: asset.name,
      note: railNames(asset),
      leading: <PositionLogo position={asset} />,
      mark: !asset.asset && <UnverifiedMark position={asset} />,
    }));
    return (
      <Sheet title={t('receive')} onClose={onClose} scroll={false}>
        <View className="gap-3 px-5 pt-1 pb-3">
          <SideToggle value={receive.side} onChange={receive.setSide} />
          {receive.side === 'custodial' && <OwnIdCard label={t('yourId')} />}
          {!options && <ErrorNotice error={receive.assets.error} />}
        </View>
        <PickerList
          options={options}
          onPick={receive.pick}
          empty={{ icon: Unplug, text: t('nothingToReceive') }}
        />
      </Sheet>
    );
  }

  if (settingAmount) {
    const finish = () => setSettingAmount(false);
    return (
      <Sheet
        title={t('setAmount')}
        onClose={onClose}
        onBack={finish}
        footer={
          <Button label={t('done')} disabled={Boolean(receive.amountError)} onPress={finish} />
        }
      >
        <FieldFrame label={t('amount')} hint={t('amountOptional')} error={receive.amountError}>
          <Card>
            <AmountInput
              autoFocus
              aria-label={t('amount')}
              unit={position.symbol}
              value={receive.amountText}
              onChangeText={receive.setAmountText}
            />
          </Card>
        </FieldFrame>
      </Sheet>
    );
  }

  const footer = (
    <View className="flex-row gap-3">
      <Button
        kind="secondary"
        className="flex-1"
        label={t('setAmount')}
        onPress={() => setSettingAmount(true)}
      />
      <Button
        className="flex-1"
        label={t('copy')}
        disabled={!address.data}
        onPress={() => address.data && copy(receive.payload(address.data))}
      />
    </View>
  );
  return (
    <Sheet
      title={t('receiveToken', { symbol: position.symbol })}
      onClose={onClose}
      onBack={() => receive.pick(undefined)}
      footer={footer}
    >
      <AddressStep receive={receive} position={position} rail={rail} />
    </Sheet>
  );
}
