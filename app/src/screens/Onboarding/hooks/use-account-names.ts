import type { Slot } from '@sycee/domain/keys/derive';
import { useAccounts } from '@/core/accounts/use-accounts';
import type { NewAccount } from '@/core/vault/new-wallet';
import { onboardingWords } from '@/locales/onboarding';
import { useWords } from '@/locales/use-words';

/** Gives new accounts names that none on this phone has. */
export function useAccountNames() {
  const t = useWords(onboardingWords);
  const taken = useAccounts().map(({ name }) => name);
  const nameOf = (number: number) =>
    number === 1 ? t('mainWallet') : t('numberedAccount', { number });
  return (slots: Slot[]): NewAccount[] => {
    let number = taken.length;
    return slots.map((slot) => {
      do number++;
      while (taken.includes(nameOf(number)));
      return { slot, name: nameOf(number) };
    });
  };
}
