import { LeaveGuard } from '@/components/LeaveGuard';
import { useNavigator } from '@/navigation/use-navigator';
import { DetailsStep } from './components/DetailsStep';
import { IdPhotosStep } from './components/IdPhotosStep';
import { SelfieStep } from './components/SelfieStep';
import { useKycForm } from './hooks/use-kyc-form';

const STEPS = [DetailsStep, IdPhotosStep, SelfieStep];

export function KycFormScreen() {
  const { back } = useNavigator();
  const form = useKycForm();
  const { step, submitted } = form;

  const Step = STEPS[step - 1] ?? DetailsStep;
  return (
    <>
      <Step
        form={form}
        progress={{ step, steps: STEPS.length }}
        onBack={step > 1 ? () => form.setStep(step - 1) : back}
      />
      <LeaveGuard isDirty={form.touched} isSaved={submitted} />
    </>
  );
}
