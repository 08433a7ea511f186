import { toDecimal } from '@sycee/domain/money/units';
import { useState } from 'react';
import { View } from 'react-native';
import { AmountCards } from '@/components/AmountCards';
import { Text } from '@/components/Text';
import { PositionLogo, UnverifiedMark } from '@/components/wallet/PositionRow';
import { formatAmount, formatMoney } from '@/core/format/numbers';
import { type Position, railNames } from '@/core/wallet/positions';
import { useWorth } from '@/core/wallet/use-worth';
import { swapWords } from '@/locales/swap';
import { useWords } from '@/locales/use-words';
import type { SelectedPair } from '../hooks/use-pair-selection';
import type { SwapModel } from '../hooks/use-swap';
import { TokenSheet } from './TokenSheet';

type Picker = 'fromToken' | 'toToken';

/** The fiat value under the amount, and the chain under the token. */
function AmountCaption({ position, amount }: { position: Position; amount: string | undefined }) {
  const t = useWords(swapWords);
  const getWorth = useWorth();
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2">
      <Text size="label" tone="muted" tabular className="max-w-full grow">
        {getWorth(position.asset, amount ?? '0')}
      </Text>
      <UnverifiedMark position={position} />
      {position.token && (
        <Text size="label" tone="muted">
          {t('onChain', { chain: railNames(position) })}
        </Text>
      )}
    </View>
  );
}

export function SwapCards({ swap, pair: { from, to } }: { swap: SwapModel; pair: SelectedPair }) {
  const t = useWords(swapWords);
  const [openPicker, setOpenPicker] = useState<Picker>();
  const { selection, amount, dex, reserves } = swap;
  const amountIn = toDecimal(amount.units ?? 0n, from.decimals);
  const amountOut = dex.trade
    ? toDecimal(dex.trade.amountOut, to.decimals)
    : reserves.lock.quote?.amountOut;

  const buildTokenChip = (picker: Picker, position: Position) => ({
    label: position.symbol,
    picks: t(picker),
    logo: <PositionLogo position={position} size={28} />,
    onPress: () => setOpenPicker(picker),
  });

  function selectInput(fromId: string): void {
    if (fromId === from.tokenId) return;
    selection.selectTokens({ fromId, toId: fromId === to.tokenId ? from.tokenId : to.tokenId });
    amount.setText('');
  }

  return (
    <>
      <AmountCards
        pay={{
          label: t('youPay'),
          note: t('available', { amount: formatMoney(from.amount, from) }),
          amount: amount.text,
          onChangeAmount: amount.setText,
          onShare: amount.setShare,
          error: swap.error,
          token: buildTokenChip('fromToken', from),
          children: <AmountCaption position={from} amount={amountIn} />,
        }}
        receive={{
          label: t('youGet'),
          note: t('balance', { amount: formatMoney(to.amount, to) }),
          amount: amountOut ? formatAmount(amountOut) : '',
          token: buildTokenChip('toToken', to),
          children: <AmountCaption position={to} amount={amountOut} />,
        }}
        onFlip={() => selectInput(to.tokenId)}
      />
      {openPicker === 'fromToken' && (
        <TokenSheet
          title={t('fromToken')}
          positions={selection.candidates.data ?? []}
          selected={from}
          onPick={selectInput}
          onClose={() => setOpenPicker(undefined)}
        />
      )}
      {openPicker === 'toToken' && (
        <TokenSheet
          title={t('toToken')}
          positions={selection.outputs}
          selected={to}
          onPick={(toId) => selection.selectTokens({ toId })}
          onClose={() => setOpenPicker(undefined)}
        />
      )}
    </>
  );
}
