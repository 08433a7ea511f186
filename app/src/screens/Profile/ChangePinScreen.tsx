import { useEffect, useState } from 'react';
import { NewPin } from '@/components/pin/NewPin';
import { PinCheck } from '@/components/pin/PinCheck';
import { Screen } from '@/components/Screen';
import { useSay } from '@/components/Toasts';
import type { OpenVault } from '@/core/vault/open-vault';
import { profileWords } from '@/locales/profile';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';

export function ChangePinScreen() {
  const t = useWords(profileWords);
  const { back } = useNavigator();
  const say = useSay();
  const [held, setHeld] = useState<{ open: OpenVault; release(): void }>();

  // The vault stays open between the old PIN and the new, until the screen is left or locked.
  useEffect(() => {
    if (!held) return;
    return () => {
      held.release();
      setHeld(undefined);
    };
  }, [held]);

  async function change(open: OpenVault, pin: string) {
    await open.setPin(pin);
    say(t('pinChanged'));
    back();
  }

  return (
    <Screen title={t('changePin')}>
      {held ? (
        <NewPin onChosen={(pin) => change(held.open, pin)} />
      ) : (
        <PinCheck
          autoFocus
          summary={t('currentPinFirst')}
          onOpen={(open) => new Promise((release) => setHeld({ open, release }))}
        />
      )}
    </Screen>
  );
}
