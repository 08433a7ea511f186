import { FIRST_SLOT, type Slot } from '@sycee/domain/keys/derive';
import type { Secret } from '@sycee/domain/keys/secret';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Segmented } from '@/components/choices';
import { StepScreen } from '@/components/StepScreen';
import { SecretFields } from '@/components/secrets/SecretFields';
import type { SecretForm } from '@/components/secrets/use-secret-form';
import { onboardingWords } from '@/locales/onboarding';
import { secretWords } from '@/locales/secrets';
import { useWords } from '@/locales/use-words';
import { DiscoveryStep } from './DiscoveryStep';

interface ImportStepsProps {
  /** The caller's, so that coming back from a later step finds the words still typed. */
  form: SecretForm;
  steps: number;
  onBack(): void;
  onDone(secret: Secret, slots: Slot[]): unknown;
}

/** Reads a phrase or key and finds its accounts: the first two of `steps`. */
export function ImportSteps({ form, steps, onBack, onDone }: ImportStepsProps) {
  const t = useWords(onboardingWords);
  const nameOf = useWords(secretWords);
  const [searched, setSearched] = useState<Secret>();

  if (searched) {
    return (
      <DiscoveryStep
        secret={searched}
        progress={{ step: 2, steps }}
        onBack={() => setSearched(undefined)}
        onDone={(slots) => onDone(searched, slots)}
      />
    );
  }

  const kinds = (['phrase', 'key'] as const).map((value) => ({ value, label: nameOf(value) }));
  const submit = () =>
    form.submit((secret) =>
      secret.kind === 'key' ? onDone(secret, [FIRST_SLOT]) : setSearched(secret),
    );
  return (
    <StepScreen
      progress={{ step: 1, steps }}
      onBack={onBack}
      title={t('importWallet')}
      lead={t('importLead')}
      footer={<Button label={t('continue')} busy={form.busy} onPress={submit} />}
    >
      <Segmented options={kinds} value={form.kind} onChange={form.chooseKind} />
      <SecretFields form={form} />
    </StepScreen>
  );
}
