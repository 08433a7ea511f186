import { useState } from 'react';
import { usePinPrompt } from '@/components/pin/PinPrompt';
import { useSay } from '@/components/Toasts';
import { type BackupAnswers, matchesBackup, quizPositions } from '@/core/accounts/backup-quiz';
import { removeAccount } from '@/core/accounts/remove-account';
import { useWallets } from '@/core/accounts/use-accounts';
import { useIdentity } from '@/core/auth/use-identity';
import { useServices } from '@/core/services-context';
import { useTask } from '@/core/use-task';
import { vaultError } from '@/core/vault/errors';
import { findAccount } from '@/core/vault/wallet-changes';
import { accountWords } from '@/locales/accounts';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';

export function useRemoveAccount(accountId: string) {
  const t = useWords(accountWords);
  const services = useServices();
  const { confirm } = usePinPrompt();
  const { back } = useNavigator();
  const say = useSay();
  const identity = useIdentity();
  const removing = useTask();
  // As they were on arrival, because the screen outlives the account by its closing animation.
  const [wallets] = useState(useWallets());
  const [answers, setAnswers] = useState<BackupAnswers>(() => ({
    positions: quizPositions(),
    words: {},
    passphrase: '',
    keyEnding: '',
  }));
  const { wallet, account } = findAccount(wallets, accountId);
  const { name } = account;
  const losesSecret = wallet.accounts.length === 1;

  const remove = () =>
    confirm(t('removeSummary', { name }), async (open) => {
      if (losesSecret && !matchesBackup(open.secretOf(wallet.id), answers))
        throw vaultError('backup_differs');
      await removeAccount(services, open, accountId);
      say(t('removed', { name }));
      back();
    });

  return {
    name,
    wallet,
    answers,
    removing,
    losesSecret,
    losesIdentity: losesSecret && identity?.walletId === wallet.id,
    losesReset: losesSecret && wallets[0] === wallet,
    heir: wallets.find((other) => other !== wallet)?.accounts[0]?.name,
    answer: (changes: Partial<BackupAnswers>) => setAnswers({ ...answers, ...changes }),
    remove: () => removing.run(remove),
  };
}
