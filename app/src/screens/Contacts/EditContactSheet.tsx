import { orRefusal } from '@sycee/domain/errors';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { addressInputProps, FormField } from '@/components/fields';
import { ErrorNotice } from '@/components/Notice';
import { ScanButton } from '@/components/sheet/ScanSheet';
import { Sheet } from '@/components/sheet/Sheet';
import { parseRecipient } from '@/core/contacts/recipient';
import { type Contact, replaceContact, useContacts } from '@/core/contacts/use-contacts';
import { useServices } from '@/core/services-context';
import { useErrorText, useWords } from '@/locales/use-words';
import { walletWords } from '@/locales/wallet';
import type { SheetProps } from '@/navigation/routes';

export function EditContactSheet({ params, onClose }: SheetProps<'EditContact'>) {
  const t = useWords(walletWords);
  const errorText = useErrorText();
  const services = useServices();
  const saved = useContacts().find(({ recipient }) => recipient === params?.recipient);
  const form = useForm<Contact>({
    defaultValues: { name: '', recipient: '', ...params, ...saved },
  });
  const store = useMutation({
    mutationFn: (contact?: Contact) => replaceContact(services, saved?.recipient, contact),
    onSuccess: () => onClose(),
  });
  const save = form.handleSubmit(({ name = '', ...typed }) => {
    const recipient = orRefusal(() => parseRecipient(typed.recipient));
    if (!name.trim()) form.setError('name', { message: t('nameNeeded') });
    else if (typeof recipient !== 'string')
      form.setError('recipient', { message: errorText(recipient) });
    else store.mutate({ name: name.trim(), recipient });
  });

  const footer = (
    <>
      {saved && (
        <Button kind="danger" label={t('removeContact')} onPress={() => store.mutate(undefined)} />
      )}
      <Button label={t('save')} onPress={save} />
    </>
  );
  return (
    <Sheet title={t(saved ? 'editContact' : 'addContact')} onClose={onClose} footer={footer}>
      <FormField control={form.control} name="name" label={t('name')} maxLength={40} />
      <FormField
        control={form.control}
        name="recipient"
        label={t('addressOrId')}
        {...addressInputProps}
        trailing={<ScanButton tone="accent" onCode={(text) => form.setValue('recipient', text)} />}
      />
      <ErrorNotice error={store.error} />
    </Sheet>
  );
}
