import { cancelSwap, getSwap, listSwaps } from '@sycee/domain/api/swaps';
import { SECOND } from '@sycee/domain/time';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Freshness } from '@/components/Freshness';
import { ErrorNotice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Loaded } from '@/components/states';
import { useAction, useApi } from '@/core/api/hooks';
import { isPending, needsPayment } from '@/core/swaps/status';
import { swapWords } from '@/locales/swap';
import { useWords } from '@/locales/use-words';
import type { ScreenProps } from '@/navigation/routes';
import { useNavigator } from '@/navigation/use-navigator';
import { PaymentSheet } from './components/PaymentSheet';
import { SwapReceipt } from './components/SwapReceipt';

/** Confirmations have no socket event. */
const POLL_MS = 4 * SECOND;

export function SwapDetailScreen({ params }: ScreenProps<'SwapDetail'>) {
  const t = useWords(swapWords);
  const { back } = useNavigator();
  const [isPaying, setPaying] = useState(false);
  const cancellation = useAction(cancelSwap, [getSwap, listSwaps]);
  const source = useApi(
    getSwap,
    { params },
    {
      refetchInterval: ({ state }) => (state.data && isPending(state.data) ? POLL_MS : false),
    },
  );
  const unpaidSwap = source.data && needsPayment(source.data) ? source.data : undefined;

  const footer = unpaidSwap ? (
    <>
      <ErrorNotice error={cancellation.error} />
      <View className="flex-row gap-3">
        <Button
          needsConnection
          kind="secondary"
          className="shrink grow"
          label={t('cancel')}
          busy={cancellation.isPending}
          onPress={() => cancellation.mutate({ params })}
        />
        <Button
          needsConnection
          className="shrink grow"
          label={t('sendPayment')}
          onPress={() => setPaying(true)}
        />
      </View>
    </>
  ) : (
    <Button label={t('done')} onPress={back} />
  );
  return (
    <Screen title={t('swap')} footer={footer}>
      <Freshness />
      <Loaded from={source}>{(swap) => <SwapReceipt swap={swap} />}</Loaded>
      {unpaidSwap && isPaying && (
        <PaymentSheet swap={unpaidSwap} onClose={() => setPaying(false)} />
      )}
    </Screen>
  );
}
