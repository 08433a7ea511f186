import { useServices } from '@/core/services-context';
import { Field, type FieldProps } from '../fields';
import { useScreenGuard } from './use-screen-guard';

/** The longest recovery word and a space: the most that a keyboard enters at once. */
const LONGEST_KEYSTROKE = 9;

function insertedLength(before: string, after: string): number {
  const shortest = Math.min(before.length, after.length);
  let head = 0;
  while (head < shortest && before[head] === after[head]) head++;
  let tail = 0;
  while (head + tail < shortest && before.at(-1 - tail) === after.at(-1 - tail)) tail++;
  return after.length - head - tail;
}

interface SecretFieldProps extends FieldProps {
  value: string;
  onChangeText(text: string): void;
}

/** The keyboard neither corrects nor autofills it, and what is pasted in leaves the clipboard. */
export function SecretField({ onChangeText, ...field }: SecretFieldProps) {
  const { clipboard } = useServices().device;
  useScreenGuard();

  function change(text: string) {
    if (insertedLength(field.value, text) > LONGEST_KEYSTROKE) clipboard.write('');
    onChangeText(text);
  }

  return (
    <Field
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      importantForAutofill="no"
      onChangeText={change}
      {...field}
    />
  );
}
