import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/sheet/Sheet';
import { accountWords } from '@/locales/accounts';
import { useWords } from '@/locales/use-words';
import type { SheetProps } from '@/navigation/routes';
import { AccountDetails } from './components/AccountDetails';
import { AccountList } from './components/AccountList';
import { WaysToAdd } from './components/WaysToAdd';

type Step = { at: 'list' | 'add' } | { at: 'details'; accountId: string };

export function AccountsSheet({ onClose }: SheetProps<'Accounts'>) {
  const t = useWords(accountWords);
  const [step, setStep] = useState<Step>({ at: 'list' });
  const listing = step.at === 'list';
  return (
    <Sheet
      title={t(step.at)}
      onClose={onClose}
      onBack={listing ? undefined : () => setStep({ at: 'list' })}
      footer={
        listing && <Button icon={Plus} label={t('add')} onPress={() => setStep({ at: 'add' })} />
      }
    >
      {listing && (
        <AccountList
          onChosen={onClose}
          onManage={(accountId) => setStep({ at: 'details', accountId })}
        />
      )}
      {step.at === 'add' && <WaysToAdd />}
      {step.at === 'details' && <AccountDetails accountId={step.accountId} />}
    </Sheet>
  );
}
