import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Logo } from '@/components/Logo';
import { PinCheck } from '@/components/pin/PinCheck';
import { StepScreen } from '@/components/StepScreen';
import { authOf } from '@/core/auth/auth';
import { useServices } from '@/core/services-context';
import { useVaultState } from '@/core/vault/vault';
import { unlockWords } from '@/locales/unlock';
import { useWords } from '@/locales/use-words';
import { useScreenSize } from '@/theme/use-screen-size';
import { EraseScreen } from './EraseScreen';
import { ResetPinScreen } from './ResetPinScreen';

export function UnlockScreen() {
  const t = useWords(unlockWords);
  const auth = authOf(useServices());
  const reinstalled = useVaultState((state) => state.reinstalled);
  const { isShort } = useScreenSize();
  const [at, goTo] = useState<'pin' | 'reset' | 'erase'>('pin');

  if (at === 'erase') return <EraseScreen onBack={() => goTo('pin')} />;
  if (at === 'reset')
    return <ResetPinScreen onBack={() => goTo('pin')} onErase={() => goTo('erase')} />;

  const footer = (
    <View className="flex-row flex-wrap justify-center">
      <Button small kind="plain" label={t('forgotPin')} onPress={() => goTo('reset')} />
      {reinstalled && (
        <Button small kind="plain" label={t('startOver')} onPress={() => goTo('erase')} />
      )}
    </View>
  );
  return (
    <StepScreen footer={footer}>
      {!(reinstalled && isShort) && <Logo size={56} />}
      <PinCheck
        autoFocus
        summary={t(reinstalled ? 'reinstalled' : 'unlock')}
        onOpen={auth.unlock}
      />
    </StepScreen>
  );
}
