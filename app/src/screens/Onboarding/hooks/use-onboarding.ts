import { FIRST_SLOT, type Slot } from '@sycee/domain/keys/derive';
import { newPhrase } from '@sycee/domain/keys/phrase';
import { phraseSecret, type Secret } from '@sycee/domain/keys/secret';
import { useEffect, useState } from 'react';
import { listCandidateSlots } from '@/core/accounts/candidate-slots';
import { useServices } from '@/core/services-context';
import type { OpenVault } from '@/core/vault/open-vault';
import { useVault } from '@/core/vault/vault';
import type { BiometricKind } from '@/device/secrets';
import { useAccountNames } from './use-account-names';

/** The secret, its check, the PIN and the sign-in. */
export const ONBOARDING_STEPS = 4;

type PinStage = { at: 'pin'; secret: Secret; slots: Slot[]; from: Stage };
type Stage =
  | { at: 'resuming' | 'start' | 'import' }
  | { at: 'create'; phrase: string }
  | PinStage
  | { at: 'biometrics'; kind: BiometricKind; open: OpenVault };

const pinForCreated = (phrase: string): Stage => ({
  at: 'pin',
  secret: phraseSecret(phrase),
  slots: [FIRST_SLOT],
  from: { at: 'create', phrase },
});

function finish(open: OpenVault) {
  open.unlockApp();
  open.close();
}

export function useOnboarding() {
  const { device } = useServices();
  const vault = useVault();
  const named = useAccountNames();
  const [stage, setStage] = useState<Stage>({ at: 'resuming' });

  useEffect(() => {
    // No address of a draft has been shown, so one that cannot be read holds nothing.
    const reading = vault.draft.read().catch(() => undefined);
    reading.then((draft) => {
      if (!draft) return setStage({ at: 'start' });
      setStage(
        draft.confirmed ? pinForCreated(draft.phrase) : { at: 'create', phrase: draft.phrase },
      );
    });
  }, [vault]);

  return {
    stage,
    setStage,
    finish,

    /** Going back and choosing Create again shows the same words: they may be half copied. */
    async create() {
      const draft = await vault.draft.read().catch(() => undefined);
      const phrase = draft?.phrase ?? newPhrase(device.crypto.randomBytes);
      await vault.draft.write({ version: 1, phrase, confirmed: false });
      setStage({ at: 'create', phrase });
    },

    async confirmBackup(phrase: string) {
      await vault.draft.write({ version: 1, phrase, confirmed: true });
      setStage(pinForCreated(phrase));
    },

    async setPin({ secret, slots, from }: PinStage, pin: string) {
      const kind = await device.biometrics.kind();
      const imported = from.at === 'import';
      const open = await vault.create(pin, {
        secret,
        imported,
        accounts: named(slots),
        candidateSlots: imported ? listCandidateSlots(slots) : [],
      });
      if (kind) setStage({ at: 'biometrics', kind, open });
      else finish(open);
    },
  };
}
