import { Activity, type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';
import { PinPrompt } from '@/components/pin/PinPrompt';
import { authOf } from '@/core/auth/auth';
import { useServices } from '@/core/services-context';
import { useAutoLock } from '@/core/vault/use-auto-lock';
import { useVault, useVaultState } from '@/core/vault/vault';
import { OnboardingScreen } from '@/screens/Onboarding/OnboardingScreen';
import { ReadyScreen } from '@/screens/Onboarding/ReadyScreen';
import { SignInScreen } from '@/screens/SignIn/SignInScreen';
import { UnlockScreen } from '@/screens/Unlock/UnlockScreen';
import { UnreadableScreen } from '@/screens/Unlock/UnreadableScreen';

function WhenSignedIn({ children }: { children: ReactNode }) {
  const services = useServices();
  const hasToken = useStore(services.session, ({ token }) => token !== null);
  const { signingIn } = useStore(authOf(services).state);
  const welcomed = useVaultState((state) => state.welcomed);
  const signedIn = hasToken && !signingIn;
  const inside = welcomed ? children : <ReadyScreen />;
  return (
    <>
      {signedIn ? inside : <SignInScreen />}
      {/* Keyed, so that a payment still waiting for its PIN ends with the session. */}
      <PinPrompt key={String(signedIn)} />
    </>
  );
}

/** Stands between a launch and the app: onboarding, then the PIN, then sign-in. */
export function Gate({ children }: { children: ReactNode }) {
  const vault = useVault();
  const status = useVaultState((state) => state.status);
  useAutoLock();
  useEffect(() => {
    if (status === 'loading') vault.load();
  }, [vault, status]);

  if (status === 'loading') return null;
  if (status === 'unreadable') return <UnreadableScreen />;
  if (status === 'empty') return <OnboardingScreen />;
  return (
    <>
      {status === 'locked' && <UnlockScreen />}
      {/* Hidden, not unmounted: back from a bank or mail app, the user finds the form as it was. */}
      <Activity mode={status === 'unlocked' ? 'visible' : 'hidden'}>
        <WhenSignedIn>{children}</WhenSignedIn>
      </Activity>
    </>
  );
}
