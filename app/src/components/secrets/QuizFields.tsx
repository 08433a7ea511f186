import { secretWords } from '@/locales/secrets';
import { useWords } from '@/locales/use-words';
import { SecretField } from './SecretField';

interface QuizFieldsProps {
  positions: number[];
  words: Record<number, string>;
  onChange(words: Record<number, string>): void;
  wrong?: number[];
}

export function QuizFields({ positions, words, onChange, wrong = [] }: QuizFieldsProps) {
  const t = useWords(secretWords);
  return positions.map((position) => (
    <SecretField
      key={position}
      label={t('wordAt', { position })}
      value={words[position] ?? ''}
      onChangeText={(word) => onChange({ ...words, [position]: word })}
      maxLength={40}
      error={wrong.includes(position) && t('wrongWord', { position })}
    />
  ));
}
