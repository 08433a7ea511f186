import { zodResolver } from '@hookform/resolvers/zod';
import { displayNameSchema } from '@sycee/domain/api/auth';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useTask } from '@/core/use-task';
import { profileWords } from '@/locales/profile';
import { useWords } from '@/locales/use-words';
import { Button } from './Button';
import { FormField } from './fields';
import { useSay } from './Toasts';

const schema = z.object({ name: displayNameSchema });

interface NameFormProps {
  label: string;
  hint?: string;
  name: string;
  onSave(name: string): Promise<unknown>;
}

/** A name field whose Save button appears once it has been changed. */
export function NameForm({ name, onSave, ...field }: NameFormProps) {
  const t = useWords(profileWords);
  const say = useSay();
  const saving = useTask();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    values: { name },
  });
  const save = handleSubmit((values) =>
    saving.run(() => onSave(values.name).then(() => say(t('nameSaved')))),
  );
  return (
    <FormField
      {...field}
      control={control}
      name="name"
      invalid={t('nameInvalid')}
      error={saving.error}
      returnKeyType="done"
      onSubmitEditing={() => save()}
      trailing={
        formState.isDirty && <Button small label={t('save')} busy={saving.busy} onPress={save} />
      }
    />
  );
}
