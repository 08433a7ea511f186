import { MAX_NOTE_LENGTH, MAX_PACKET_SHARES } from '@sycee/domain/chat/limits';
import { groupPublicId } from '@sycee/domain/public-id';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { AmountCard } from '@/components/AmountCards';
import { Avatar } from '@/components/Avatar';
import { CoinLogo } from '@/components/CoinLogo';
import { Segmented } from '@/components/choices';
import { FormField, SelectField } from '@/components/fields';
import { PickerSheet } from '@/components/sheet/PickerSheet';
import { EmptyState } from '@/components/states';
import { formatAmount } from '@/core/format/numbers';
import { chatMoneyWords } from '@/locales/chat-money';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';
import type { PaymentForm } from '../hooks/use-payment-form';

const SPLITS = ['random', 'equal'] as const;

export function PaymentFields({ form }: { form: PaymentForm }) {
  const t = useWords(chatMoneyWords);
  const { go } = useNavigator();
  const { kind, control, values, setValue, coin, shared, candidates, recipient } = form;
  const [picking, setPicking] = useState<'coin' | 'recipient'>();
  const closePicker = () => setPicking(undefined);

  if (!coin) {
    const action = { label: t('receive'), onPress: () => go('Receive', { side: 'custodial' }) };
    return <EmptyState icon={Wallet} text={t('noFunds')} action={action} />;
  }
  return (
    <>
      {shared && (
        <Segmented
          options={SPLITS.map((value) => ({ value, label: t(value) }))}
          value={values.split}
          onChange={(split) => setValue('split', split)}
        />
      )}
      {candidates && (
        <SelectField
          label={t('recipient')}
          value={recipient?.displayName}
          placeholder={t('chooseMember')}
          onPress={() => setPicking('recipient')}
        />
      )}
      <AmountCard
        label={t(shared ? 'total' : 'amount')}
        note={t('available', { amount: `${formatAmount(coin.balance)} ${coin.symbol}` })}
        amount={values.amount}
        onChangeAmount={(amount) => setValue('amount', amount)}
        onShare={form.setAmountPercent}
        error={form.amountError}
        token={{
          label: coin.symbol,
          picks: t('coin'),
          logo: <CoinLogo asset={coin.id} symbol={coin.symbol} size={28} />,
          onPress: () => setPicking('coin'),
        }}
      />
      {shared && (
        <FormField
          control={control}
          name="count"
          label={t('shares')}
          inputMode="numeric"
          placeholder={t('sharesRange', { max: MAX_PACKET_SHARES })}
          hint={t('groupSize', { count: form.memberCount })}
          error={form.countError}
        />
      )}
      <FormField
        control={control}
        name="note"
        label={t(kind === 'transfer' ? 'note' : 'greeting')}
        placeholder={kind === 'transfer' ? undefined : t('defaultGreeting')}
        maxLength={MAX_NOTE_LENGTH}
      />

      {picking === 'coin' && (
        <PickerSheet
          title={t('coin')}
          selected={coin.id}
          options={form.coins.data?.map(({ id, symbol, name, balance }) => ({
            id,
            title: symbol,
            subtitle: name,
            value: formatAmount(balance),
            leading: <CoinLogo asset={id} symbol={symbol} />,
          }))}
          onPick={(id) => setValue('assetId', id)}
          onClose={closePicker}
        />
      )}
      {picking === 'recipient' && (
        <PickerSheet
          title={t('chooseMember')}
          selected={recipient?.publicId}
          options={candidates?.map(({ publicId, displayName }) => ({
            id: publicId,
            title: displayName,
            subtitle: groupPublicId(publicId),
            leading: <Avatar name={displayName} />,
          }))}
          onPick={(publicId) => setValue('recipientId', publicId)}
          onClose={closePicker}
        />
      )}
    </>
  );
}
