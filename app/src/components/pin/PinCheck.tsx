import { hasCode } from '@sycee/domain/errors';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { formatCountdown } from '@/core/format/dates';
import { useTask } from '@/core/use-task';
import type { OpenVault } from '@/core/vault/open-vault';
import { useVault, useVaultState } from '@/core/vault/vault';
import { pinWords } from '@/locales/pin';
import { useWords } from '@/locales/use-words';
import { PinPad } from './PinPad';
import { useBiometricIcon } from './use-biometric-icon';
import { useLockout } from './use-lockout';

interface PinCheckProps {
  /** What the PIN is for. */
  summary: string;
  busy?: boolean;
  autoFocus?: boolean;
  /** The vault closes again when this ends. */
  onOpen(open: OpenVault): Promise<void>;
}

/** Opens the vault by PIN, or by biometrics if they are on. */
export function PinCheck({ summary, busy, autoFocus, onOpen }: PinCheckProps) {
  const t = useWords(pinWords);
  const vault = useVault();
  const biometricsOn = useVaultState(({ biometrics }) => biometrics);
  const icon = useBiometricIcon();
  const lockoutMs = useLockout();
  const checking = useTask();

  const check = (opening: () => Promise<OpenVault | undefined>) =>
    checking.run(async () => {
      const open = await opening();
      if (open) await onOpen(open).finally(open.close);
    });
  const scan = () => check(() => vault.openWithBiometrics({ title: summary, cancel: t('usePin') }));

  const offerScan = useEffectEvent(() => biometricsOn && !busy && lockoutMs === 0 && scan());
  useEffect(() => {
    if (AppState.currentState === 'active') return void offerScan();
    // An app that locked in the background can prompt only once it is back.
    const appState = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      appState.remove();
      offerScan();
    });
    return () => appState.remove();
  }, []);

  const refusal = hasCode(checking.error, 'pin_locked') ? undefined : checking.error;
  return (
    <PinPad
      title={t('enterPin')}
      hint={summary}
      autoFocus={autoFocus}
      busy={busy || checking.busy}
      disabled={lockoutMs > 0}
      error={lockoutMs > 0 ? t('lockedOut', { time: formatCountdown(lockoutMs) }) : refusal}
      extraKey={
        biometricsOn && icon ? { icon, label: t('useBiometrics'), onPress: scan } : undefined
      }
      onPin={(pin) => check(() => vault.openWithPin(pin))}
    />
  );
}
