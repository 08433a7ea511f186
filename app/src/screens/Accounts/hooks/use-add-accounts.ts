import type { Slot } from '@sycee/domain/keys/derive';
import { usePinPrompt } from '@/components/pin/PinPrompt';
import { useSay } from '@/components/Toasts';
import { authOf } from '@/core/auth/auth';
import { useServices } from '@/core/services-context';
import type { NewAccount } from '@/core/vault/new-wallet';
import type { OpenVault } from '@/core/vault/open-vault';
import { accountWords } from '@/locales/accounts';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';
import { useAccountNames } from '../../Onboarding/hooks/use-account-names';

/** Names the accounts, stores them after the PIN, and shows the first on Home. */
export function useAddAccounts() {
  const t = useWords(accountWords);
  const services = useServices();
  const { confirm } = usePinPrompt();
  const { go } = useNavigator();
  const named = useAccountNames();
  const say = useSay();

  return (slots: Slot[], store: (open: OpenVault, accounts: NewAccount[]) => Promise<void>) => {
    const accounts = named(slots);
    const names = accounts.map(({ name }) => name).join(', ');
    return confirm(t('addSummary', { names }), async (open) => {
      await store(open, accounts);
      await authOf(services).sync();
      services.settings.setState({ side: 'self' });
      say(t('added', { names }));
      go('Wallet');
    });
  };
}
