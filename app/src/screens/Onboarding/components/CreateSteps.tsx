import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ErrorNotice, Notice } from '@/components/Notice';
import { type StepProps, StepScreen } from '@/components/StepScreen';
import { QuizFields } from '@/components/secrets/QuizFields';
import { WordGrid } from '@/components/secrets/WordGrid';
import { isWordAt, quizPositions } from '@/core/accounts/backup-quiz';
import { useTask } from '@/core/use-task';
import { onboardingWords } from '@/locales/onboarding';
import { secretWords } from '@/locales/secrets';
import { useWords } from '@/locales/use-words';

interface PhraseStepProps extends StepProps {
  phrase: string;
  onDone(): unknown;
}

function PhraseStep({ phrase, onDone, ...step }: PhraseStepProps) {
  const t = useWords(onboardingWords);
  const warning = useWords(secretWords)('phraseWarning');
  return (
    <StepScreen
      {...step}
      title={t('phraseTitle')}
      lead={t('phraseLead')}
      footer={<Button label={t('written')} onPress={onDone} />}
    >
      <WordGrid phrase={phrase} />
      <View className="grow justify-end">
        <Notice tone="warn" icon={ShieldAlert}>
          {warning}
        </Notice>
      </View>
    </StepScreen>
  );
}

function QuizStep({ phrase, onDone, ...step }: PhraseStepProps) {
  const t = useWords(onboardingWords);
  const saving = useTask();
  const [positions] = useState(quizPositions);
  const [words, setWords] = useState<Record<number, string>>({});
  const [submitted, setSubmitted] = useState(false);
  const wrong = positions.filter((position) => !isWordAt(phrase, position, words[position]));

  function submit() {
    setSubmitted(true);
    if (wrong.length === 0) saving.run(onDone);
  }

  return (
    <StepScreen
      {...step}
      title={t('quizTitle')}
      lead={t('quizLead')}
      footer={<Button label={t('continue')} busy={saving.busy} onPress={submit} />}
    >
      <QuizFields
        positions={positions}
        words={words}
        onChange={setWords}
        wrong={submitted ? wrong : []}
      />
      <ErrorNotice error={saving.error} />
    </StepScreen>
  );
}

/** Shows a new phrase and checks that it was written down: the first two of `steps`. */
export function CreateSteps({
  steps,
  onBack,
  onDone,
  phrase,
}: PhraseStepProps & { steps: number }) {
  const [written, setWritten] = useState(false);
  return written ? (
    <QuizStep
      phrase={phrase}
      progress={{ step: 2, steps }}
      onBack={() => setWritten(false)}
      onDone={onDone}
    />
  ) : (
    <PhraseStep
      phrase={phrase}
      progress={{ step: 1, steps }}
      onBack={onBack}
      onDone={() => setWritten(true)}
    />
  );
}
