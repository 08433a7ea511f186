import { useState } from 'react';
import { useWallets } from '@/core/accounts/use-accounts';
import { secretWords } from '@/locales/secrets';
import { useWords } from '@/locales/use-words';
import { PickerSheet } from '../sheet/PickerSheet';
import { useReveal } from './use-reveal';

/** Asks which wallet if there are several, then reveals it. It needs no connection or session. */
export function useBackup() {
  const t = useWords(secretWords);
  const wallets = useWallets();
  const { revealWallet, revealed } = useReveal();
  const [choosing, setChoosing] = useState(false);

  function show(walletId: string | undefined) {
    const wallet = wallets.find(({ id }) => id === walletId);
    if (wallet) revealWallet(wallet);
  }

  const options = wallets.map(({ id, kind, accounts }) => ({
    id,
    title: accounts.map(({ name }) => name).join(', '),
    subtitle: t(kind),
  }));
  return {
    startBackup: () => (wallets.length > 1 ? setChoosing(true) : show(wallets[0]?.id)),
    backupSheet: choosing ? (
      <PickerSheet
        title={t('whichWallet')}
        options={options}
        onPick={show}
        onClose={() => setChoosing(false)}
      />
    ) : (
      revealed
    ),
  };
}
