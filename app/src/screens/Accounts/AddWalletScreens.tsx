import { FIRST_SLOT, type Slot } from '@sycee/domain/keys/derive';
import { newPhrase } from '@sycee/domain/keys/phrase';
import { phraseSecret, type Secret } from '@sycee/domain/keys/secret';
import { useState } from 'react';
import { useSecretForm } from '@/components/secrets/use-secret-form';
import { listCandidateSlots } from '@/core/accounts/candidate-slots';
import { useServices } from '@/core/services-context';
import { useNavigator } from '@/navigation/use-navigator';
import { CreateSteps } from '../Onboarding/components/CreateSteps';
import { ImportSteps } from '../Onboarding/components/ImportSteps';
import { useAddAccounts } from './hooks/use-add-accounts';

export function NewWalletScreen() {
  const { crypto } = useServices().device;
  const addAccounts = useAddAccounts();
  const [phrase] = useState(() => newPhrase(crypto.randomBytes));
  const add = () =>
    addAccounts([FIRST_SLOT], (open, accounts) =>
      open.addWallet({ secret: phraseSecret(phrase), imported: false, accounts }),
    );
  return <CreateSteps phrase={phrase} steps={2} onBack={useNavigator().back} onDone={add} />;
}

export function ImportWalletScreen() {
  const addAccounts = useAddAccounts();
  const add = (secret: Secret, slots: Slot[]) =>
    addAccounts(slots, (open, accounts) =>
      open.addWallet({
        secret,
        imported: true,
        accounts,
        candidateSlots: listCandidateSlots(slots),
      }),
    );
  return <ImportSteps form={useSecretForm()} steps={2} onBack={useNavigator().back} onDone={add} />;
}
