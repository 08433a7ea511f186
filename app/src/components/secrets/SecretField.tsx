import { Field, type FieldProps } from '../fields';
import { useScreenGuard } from './use-screen-guard';

/** A field that the keyboard neither corrects nor offers to autofill. */
export function SecretField(props: FieldProps) {
  useScreenGuard();
  return (
    <Field
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      importantForAutofill="no"
      {...props}
    />
  );
}
