import { useEffect, useState } from 'react';
import { Button } from '@/components/Button';
import { NewPin } from '@/components/pin/NewPin';
import { StepScreen } from '@/components/StepScreen';
import { SecretFields } from '@/components/secrets/SecretFields';
import { useSecretForm } from '@/components/secrets/use-secret-form';
import { useWallets } from '@/core/accounts/use-accounts';
import { authOf } from '@/core/auth/auth';
import { useServices } from '@/core/services-context';
import type { OpenVault } from '@/core/vault/open-vault';
import { useVault } from '@/core/vault/vault';
import { unlockWords } from '@/locales/unlock';
import { useWords } from '@/locales/use-words';

export function ResetPinScreen({ onBack, onErase }: { onBack(): void; onErase(): void }) {
  const t = useWords(unlockWords);
  const auth = authOf(useServices());
  const vault = useVault();
  const [first] = useWallets();
  const form = useSecretForm(first?.kind);
  const [open, setOpen] = useState<OpenVault>();
  useEffect(() => open?.close, [open]);

  if (open) {
    return (
      <StepScreen key="pin" onBack={onBack}>
        <NewPin onChosen={(pin) => open.setPin(pin).then(() => auth.unlock(open))} />
      </StepScreen>
    );
  }

  const submit = () =>
    form.submit(async (secret) => setOpen(await vault.openWithFirstWallet(secret)));
  return (
    <StepScreen
      onBack={onBack}
      title={t('resetTitle')}
      lead={t(`${form.kind}ResetLead`, { name: first?.accounts[0]?.name ?? '' })}
      footer={<Button label={t('continue')} busy={form.busy} onPress={submit} />}
    >
      <SecretFields form={form} />
      <Button small kind="plain" label={t('startOver')} onPress={onErase} />
    </StepScreen>
  );
}
