import { MINUTE, SECOND } from '@sycee/domain/time';
import FileKey from 'lucide-react-native/icons/file-key';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Timer from 'lucide-react-native/icons/timer';
import Wallet from 'lucide-react-native/icons/wallet';
import { Section } from '@/components/Card';
import { ListRow, SwitchRow } from '@/components/ListRow';
import { ErrorNotice } from '@/components/Notice';
import { usePinPrompt } from '@/components/pin/PinPrompt';
import { biometricIcons, useBiometricIcon } from '@/components/pin/use-biometric-icon';
import { useBackup } from '@/components/secrets/use-backup';
import { useAccounts } from '@/core/accounts/use-accounts';
import { useTask } from '@/core/use-task';
import { useVault, useVaultState } from '@/core/vault/vault';
import { pinWords } from '@/locales/pin';
import { profileWords } from '@/locales/profile';
import { secretWords } from '@/locales/secrets';
import { useDates, useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';
import { ChoiceRow } from './ChoiceRow';

const AUTO_LOCK_CHOICES = [0, 1, 5, 30].map((minutes) => minutes * MINUTE);

export function SecuritySection() {
  const t = useWords(profileWords);
  const backupLabel = useWords(secretWords)('backup');
  const turnOn = useWords(pinWords)('turnOnBiometrics');
  const dates = useDates();
  const { go } = useNavigator();
  const { confirm } = usePinPrompt();
  const vault = useVault();
  const { biometrics, autoLockMs } = useVaultState((state) => state);
  const accounts = useAccounts();
  const sensorIcon = useBiometricIcon();
  const { startBackup, backupSheet } = useBackup();
  const saving = useTask();

  const enableBiometrics = () =>
    confirm(turnOn, (open) => open.enableBiometrics({ title: turnOn, cancel: t('cancel') }));
  const delays = AUTO_LOCK_CHOICES.map((ms) => ({
    id: String(ms),
    title: ms === 0 ? t('immediately') : t('after', { time: dates.duration(ms / SECOND) }),
  }));

  return (
    <>
      <Section title={t('security')}>
        <ListRow
          icon={Wallet}
          title={t('accounts')}
          value={String(accounts.length)}
          onPress={() => go('Accounts')}
        />
        <ListRow icon={FileKey} title={backupLabel} onPress={startBackup} />
        <ListRow icon={LockKeyhole} title={t('changePin')} onPress={() => go('ChangePin')} />
        {sensorIcon ? (
          <SwitchRow
            icon={sensorIcon}
            title={t('biometrics')}
            on={biometrics}
            onChange={(on) => saving.run(on ? enableBiometrics : vault.disableBiometrics)}
          />
        ) : (
          <ListRow
            icon={biometricIcons.fingerprint}
            tone="muted"
            title={t('biometrics')}
            subtitle={t('noBiometrics')}
          />
        )}
        <ChoiceRow
          icon={Timer}
          title={t('autoLock')}
          options={delays}
          selected={String(autoLockMs)}
          onPick={(ms) => saving.run(() => vault.setPreferences({ autoLockMs: Number(ms) }))}
        />
      </Section>
      <ErrorNotice error={saving.error} />
      {backupSheet}
    </>
  );
}
