import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode, Ref } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useErrorText, useWords } from '@/locales/use-words';
import type { Tone } from '@/theme/palette';
import { useColors, useScheme } from '@/theme/ThemeProvider';
import { fonts, type TextSize, textSizes } from '@/theme/typography';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

export interface InputProps extends TextInputProps {
  size?: TextSize;
  tone?: Tone;
  ref?: Ref<TextInput>;
}

/** A themed input with no frame. Give it an `aria-label`. */
export function Input({ size = 'body', tone = 'ink', style, className = '', ...rest }: InputProps) {
  const colors = useColors();
  const fontFamily = size === 'body' ? fonts.regular : fonts.semibold;
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      selectionColor={colors.accent}
      keyboardAppearance={useScheme()}
      maxFontSizeMultiplier={1.6}
      className={`min-h-11 min-w-0 px-0 web:outline-none ${className}`}
      style={[{ fontSize: textSizes[size].fontSize, fontFamily, color: colors[tone] }, style]}
      {...rest}
    />
  );
}

/** A refusal or a message, beside what caused it. */
export function InlineError({ error }: { error: unknown }) {
  const text = useErrorText()(error);
  if (!text) return null;
  return (
    <Text role="alert" size="label" tone="down">
      {text}
    </Text>
  );
}

interface Labelled {
  label: string;
  error?: unknown;
  hint?: string;
}

export function FieldFrame({ label, error, hint, children }: Labelled & { children: ReactNode }) {
  return (
    <View className="gap-1.5">
      <Text size="label" weight="medium" tone="muted">
        {label}
      </Text>
      {children}
      <InlineError error={error} />
      {hint && !error ? (
        <Text size="label" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const wellOf = (error: unknown) =>
  `min-h-[52px] flex-row items-center rounded-xl border bg-well pl-4 ${error ? 'border-down' : 'border-well web:focus-within:border-accent'}`;

export type FieldProps = Labelled & InputProps & { trailing?: ReactNode };

/** `trailing` takes buttons, or text such as a unit. */
export function Field({ label, error, hint, trailing, ...input }: FieldProps) {
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <View className={`${wellOf(error)} ${trailing ? 'pr-1' : 'pr-4'}`}>
        <Input
          aria-label={label}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          {...input}
          className={`flex-1 py-3 ${input.className ?? ''}`}
        />
        {typeof trailing === 'string' ? (
          <Text weight="medium" tone="muted" numberOfLines={1} className="max-w-[40%] px-3">
            {trailing}
          </Text>
        ) : (
          trailing
        )}
      </View>
    </FieldFrame>
  );
}

/** Props of a field that grows to show a whole address. */
export const addressInputProps = {
  multiline: true,
  submitBehavior: 'blurAndSubmit',
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
  className: 'max-h-32 web:[field-sizing:content]',
} satisfies InputProps;

type FormFieldProps<Values extends FieldValues, Output> = FieldProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Said when the schema refuses the value, whose own messages are English only. */
  invalid?: string;
};

export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  invalid,
  error,
  ...rest
}: FormFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error ? (invalid ?? fieldState.error.message) : error}
      {...rest}
    />
  );
}

interface SelectFieldProps extends Labelled {
  value: string | undefined;
  placeholder?: string;
  leading?: ReactNode;
  onPress(): unknown;
}

/** Looks like a field and opens a picker. */
export function SelectField({
  value,
  placeholder = '',
  leading,
  onPress,
  ...frame
}: SelectFieldProps) {
  return (
    <FieldFrame {...frame}>
      <Tap
        aria-label={`${frame.label}: ${value || placeholder}`}
        onPress={() => onPress()}
        className={`${wellOf(frame.error)} gap-2.5 pr-4`}
      >
        {leading}
        <Text tone={value ? 'ink' : 'muted'} numberOfLines={1} className="flex-1">
          {value || placeholder}
        </Text>
        <Icon of={ChevronDown} tone="muted" size={18} />
      </Tap>
    </FieldFrame>
  );
}

interface SearchFieldProps extends Pick<InputProps, 'autoFocus' | 'placeholder'> {
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ placeholder, ...input }: SearchFieldProps) {
  const t = useWords();
  const label = placeholder ?? t('search');
  return (
    <View className="flex-row items-center gap-2.5 rounded-xl border border-well bg-well pl-3.5 web:focus-within:border-accent">
      <Icon of={Search} tone="muted" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={100}
        className="flex-1"
        {...input}
      />
      {input.value ? (
        <IconButton
          icon={X}
          tone="muted"
          label={t('clear')}
          onPress={() => input.onChangeText('')}
        />
      ) : null}
    </View>
  );
}
