import History from 'lucide-react-native/icons/history';
import { Button, IconButton } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { Loaded } from '@/components/states';
import { cashOutWords } from '@/locales/cashout';
import { useWords } from '@/locales/use-words';
import type { ScreenProps } from '@/navigation/routes';
import { useNavigator } from '@/navigation/use-navigator';
import { AddAccountButton } from './components/AddAccountButton';
import { CashOutFields } from './components/CashOutFields';
import { ReviewSheet } from './components/ReviewSheet';
import { useCashOut } from './hooks/use-cash-out';

export function CashOutScreen({ params }: ScreenProps<'CashOut'>) {
  const t = useWords(cashOutWords);
  const { go } = useNavigator();
  const form = useCashOut(params?.currency);
  const { plan, reviewing, setReviewing } = form;
  const footer =
    form.kycStatus !== 'approved' || form.accounts?.length === 0 ? (
      <AddAccountButton currency={form.currency.code} />
    ) : (
      <Button
        label={t('review')}
        needsConnection
        disabled={!plan}
        onPress={() => setReviewing(plan)}
      />
    );
  return (
    <Screen
      title={t('cashOut')}
      actions={<IconButton icon={History} label={t('history')} onPress={() => go('CashOuts')} />}
      footer={footer}
    >
      <Loaded from={form.currency.loading}>{() => <CashOutFields form={form} />}</Loaded>
      {reviewing && (
        <ReviewSheet
          plan={reviewing}
          onConfirm={() => form.send(reviewing)}
          onClose={() => setReviewing(undefined)}
        />
      )}
    </Screen>
  );
}
