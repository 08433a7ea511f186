import { zodResolver } from '@hookform/resolvers/zod';
import { renameGroup } from '@sycee/domain/api/chat';
import { useForm } from 'react-hook-form';
import { peopleWords } from '@/locales/chat-people';
import { useWords } from '@/locales/use-words';
import { FormField } from '../fields';

export const useGroupNameForm = (name = '') =>
  useForm({ resolver: zodResolver(renameGroup.body), defaultValues: { name } });

export function GroupNameField({ form }: { form: ReturnType<typeof useGroupNameForm> }) {
  const t = useWords(peopleWords);
  return (
    <FormField
      control={form.control}
      name="name"
      label={t('groupName')}
      invalid={t('groupNameInvalid')}
    />
  );
}
