import { listPendingDeposits } from '@sycee/domain/api/custody';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { SideToggle } from '@/components/choices';
import { ErrorNotice, Notice } from '@/components/Notice';
import { QrCode } from '@/components/QrCode';
import { Loaded } from '@/components/states';
import { Text } from '@/components/Text';
import { ChainPicker } from '@/components/wallet/ChainPicker';
import { OwnIdCard } from '@/components/wallet/OwnIdCard';
import { useApi } from '@/core/api/hooks';
import { groupAddress } from '@/core/format/addresses';
import { formatExact, formatMoney } from '@/core/format/numbers';
import type { Position, Rail } from '@/core/wallet/positions';
import { useWords } from '@/locales/use-words';
import { walletWords } from '@/locales/wallet';
import { useScreenSize } from '@/theme/use-screen-size';
import type { Receive } from '../hooks/use-receive';

export function AddressStep({
  receive,
  position,
  rail,
}: {
  receive: Receive;
  position: Position;
  rail: Rail;
}) {
  const t = useWords(walletWords);
  const { isShort } = useScreenSize();
  const { symbol } = position;
  const { chain, deposit } = rail;
  const tooSmall = useApi(listPendingDeposits, undefined, {
    enabled: Boolean(deposit),
  }).data?.filter(
    (pending) =>
      deposit &&
      pending.waitsFor === 'minimum' &&
      pending.asset === position.asset &&
      pending.chain === chain.key,
  );
  const terms =
    deposit &&
    t('depositTerms', {
      symbol,
      min: formatExact(deposit.minDeposit),
      count: deposit.confirmations,
    });
  // Below the QR code, this warning would be off screen on a short phone.
  const chainNotice = <Notice>{t('onlyOn', { symbol, chain: chain.name })}</Notice>;
  return (
    <>
      <SideToggle value={receive.side} onChange={receive.setSide} />
      <View className="flex-row justify-center">
        <ChainPicker
          chains={position.rails.map((each) => each.chain)}
          value={chain.key}
          onChange={receive.setChain}
        />
      </View>
      {isShort && chainNotice}
      <Loaded<string> from={receive.address}>
        {(address) => (
          <Card>
            <QrCode value={receive.payload(address)} size={isShort ? 128 : 184} />
            {receive.requested ? (
              <Text weight="semibold" center>
                {t('requesting', { amount: formatMoney(receive.requested, position, formatExact) })}
              </Text>
            ) : null}
            <View role="group" aria-label={t('address')} className="px-2">
              <Text size={isShort ? 'label' : 'body'} center>
                {groupAddress(address)}
              </Text>
            </View>
          </Card>
        )}
      </Loaded>
      <ErrorNotice error={receive.amountError} />
      {!isShort && chainNotice}
      {terms ? (
        <Text size="label" tone="muted" className="px-1">
          {terms}
        </Text>
      ) : null}
      {tooSmall?.map(({ id, amount }) => (
        <Notice key={id} tone="warn">
          {t('belowMinimum', { amount: formatMoney(amount, position) })}
        </Notice>
      ))}
      {deposit && <OwnIdCard label={t('yourId')} />}
    </>
  );
}
