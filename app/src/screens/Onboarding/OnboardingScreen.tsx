import { NewPin } from '@/components/pin/NewPin';
import { StepScreen } from '@/components/StepScreen';
import { useSecretForm } from '@/components/secrets/use-secret-form';
import { BiometricsStep } from './components/BiometricsStep';
import { CreateSteps } from './components/CreateSteps';
import { ImportSteps } from './components/ImportSteps';
import { StartStep } from './components/StartStep';
import { ONBOARDING_STEPS as steps, useOnboarding } from './hooks/use-onboarding';

export function OnboardingScreen() {
  const { stage, setStage, create, confirmBackup, setPin, finish } = useOnboarding();
  const form = useSecretForm();
  const toStart = () => setStage({ at: 'start' });

  switch (stage.at) {
    case 'resuming':
      return null;
    case 'start':
      return <StartStep onCreate={create} onImport={() => setStage({ at: 'import' })} />;
    case 'create':
      return (
        <CreateSteps
          phrase={stage.phrase}
          steps={steps}
          onBack={toStart}
          onDone={() => confirmBackup(stage.phrase)}
        />
      );
    case 'import':
      return (
        <ImportSteps
          form={form}
          steps={steps}
          onBack={toStart}
          onDone={(secret, slots) => setStage({ at: 'pin', secret, slots, from: stage })}
        />
      );
    case 'pin':
      return (
        <StepScreen progress={{ step: 3, steps }} onBack={() => setStage(stage.from)}>
          <NewPin onChosen={(pin) => setPin(stage, pin)} />
        </StepScreen>
      );
    case 'biometrics':
      return (
        <BiometricsStep
          {...stage}
          progress={{ step: 3, steps }}
          onDone={() => finish(stage.open)}
        />
      );
  }
}
