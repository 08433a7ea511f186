import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { kycWords } from '@/locales/kyc';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';
import { DetailsStep } from './components/DetailsStep';
import { IdPhotosStep } from './components/IdPhotosStep';
import { SelfieStep } from './components/SelfieStep';
import { useKycForm } from './hooks/use-kyc-form';

const STEPS = [DetailsStep, IdPhotosStep, SelfieStep];

export function KycFormScreen() {
  const t = useWords(kycWords);
  const navigation = useNavigation();
  const { back } = useNavigator();
  const form = useKycForm();
  const { step, submitted } = form;
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(form.touched && !submitted, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (submitted) back();
  }, [submitted, back]);

  const Step = STEPS[step - 1] ?? DetailsStep;
  return (
    <>
      <Step
        form={form}
        progress={{ step, steps: STEPS.length }}
        onBack={step > 1 ? () => form.setStep(step - 1) : back}
      />
      {leaving && (
        <ConfirmSheet
          danger
          title={t('leaveTitle')}
          text={t('leaveText')}
          confirmLabel={t('leave')}
          onConfirm={() => navigation.dispatch(leaving)}
          onClose={() => setLeaving(undefined)}
        />
      )}
    </>
  );
}
