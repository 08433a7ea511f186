import type { Split } from '@sycee/domain/api/chat-messages';
import { getAssets, getBalances, ledgerError } from '@sycee/domain/api/ledger';
import { checkPacketTotal, parseShareCount } from '@sycee/domain/chat/packet-shares';
import { orRefusal, SyceeError } from '@sycee/domain/errors';
import { parseAmount, parsePositiveAmount } from '@sycee/domain/money/parse-amount';
import { toDecimal } from '@sycee/domain/money/units';
import { useForm } from 'react-hook-form';
import { useApi, useMe } from '@/core/api/hooks';
import { useWatchedChat } from '@/core/chat/use-chat';
import type { Routes } from '@/navigation/routes';

interface Values {
  assetId: string;
  recipientId: string;
  amount: string;
  count: string;
  split: Split;
  note: string;
}

const EMPTY: Values = {
  assetId: 'usdt',
  recipientId: '',
  amount: '',
  count: '',
  split: 'random',
  note: '',
};

function useCoinsHeld() {
  const assets = useApi(getAssets, undefined, { keep: true });
  const balances = useApi(getBalances, undefined, { keep: true });
  const amounts =
    balances.data && new Map(balances.data.map(({ tokenId, amount }) => [tokenId, amount]));
  return {
    data:
      amounts &&
      assets.data
        ?.map((asset) => ({ ...asset, balance: amounts.get(asset.id) ?? '0' }))
        .filter(({ balance }) => balance !== '0'),
    error: assets.error ?? balances.error,
    refetch: () => Promise.all([assets.refetch(), balances.refetch()]),
  };
}

export type PaymentForm = ReturnType<typeof usePaymentForm>;
export type Payment = NonNullable<PaymentForm['payment']>;

export function usePaymentForm({ id, kind }: Routes['ChatPayment']) {
  const { control, watch, setValue } = useForm({ defaultValues: EMPTY });
  const values = watch();
  const selfId = useMe()?.id;
  const { chat, members = [] } = useWatchedChat(id);
  const coins = useCoinsHeld();

  const inGroup = chat?.kind === 'group';
  const shared = kind === 'redpacket' && inGroup;
  const others = members.filter((member) => member.id !== selfId);
  const recipient = inGroup
    ? others.find((member) => member.publicId === values.recipientId)
    : others[0];
  const coin = coins.data?.find((held) => held.id === values.assetId) ?? coins.data?.[0];

  const count = shared ? orRefusal(() => parseShareCount(values.count)) : 1;
  const money = orRefusal(() => {
    if (!coin || !values.amount) return undefined;
    const units = parsePositiveAmount(values.amount, coin.decimals);
    const rest = parseAmount(coin.balance, coin.decimals) - units;
    if (rest < 0n) throw ledgerError('insufficient_funds');
    if (kind === 'redpacket' && typeof count === 'number') checkPacketTotal(coin, units, count);
    return { coin, amount: toDecimal(units, coin.decimals), rest: toDecimal(rest, coin.decimals) };
  });
  const complete =
    chat &&
    money &&
    !(money instanceof SyceeError) &&
    typeof count === 'number' &&
    (shared || recipient);

  function setAmountPercent(percent: number) {
    if (!coin) return;
    const units = (parseAmount(coin.balance, coin.decimals) * BigInt(percent)) / 100n;
    setValue('amount', toDecimal(units, coin.decimals));
  }

  return {
    kind,
    control,
    values,
    setValue,
    setAmountPercent,
    coins,
    coin,
    shared,
    recipient,
    /** Given where the user has to choose among them. */
    candidates: inGroup && !shared ? others : undefined,
    memberCount: members.length,
    amountError: money instanceof SyceeError ? money : undefined,
    countError: values.count && count instanceof SyceeError ? count : undefined,
    payment: complete
      ? { ...money, kind, chat, recipient, count, split: values.split, note: values.note.trim() }
      : undefined,
  };
}
