import type { Secret } from '@sycee/domain/keys/secret';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useTask } from '@/core/use-task';
import type { OpenVault } from '@/core/vault/open-vault';
import type { Wallet } from '@/core/vault/vault-file';
import { secretWords } from '@/locales/secrets';
import { useWords } from '@/locales/use-words';
import { ErrorNotice } from '../Notice';
import { usePinPrompt } from '../pin/PinPrompt';
import { SecretSheet } from './SecretSheet';

/** Shows a secret after the PIN, until it is closed or the app is left. Draw `revealed`. */
export function useReveal() {
  const t = useWords(secretWords);
  const { confirm } = usePinPrompt();
  const reading = useTask();
  const [secret, setSecret] = useState<Secret>();

  useEffect(() => {
    const appState = AppState.addEventListener(
      'change',
      (state) => state === 'background' && setSecret(undefined),
    );
    return () => {
      appState.remove();
      setSecret(undefined);
    };
  }, []);

  const reveal = (summary: string, read: (open: OpenVault) => Promise<Secret>) =>
    reading.run(async () => setSecret(await confirm(summary, read)));

  return {
    reveal,
    revealWallet: ({ id, kind }: Wallet) =>
      reveal(t(`${kind}Reveal`), async (open) => open.secretOf(id)),
    revealed: secret ? (
      <SecretSheet secret={secret} onClose={() => setSecret(undefined)} />
    ) : (
      <ErrorNotice error={reading.error} />
    ),
  };
}
