import { type ReactNode, useState } from 'react';
import { Button } from '@/components/Button';
import { GroupNameField, useGroupNameForm } from '@/components/chat/GroupNameField';
import { ErrorNotice } from '@/components/Notice';
import { Sheet } from '@/components/sheet/Sheet';
import { Text } from '@/components/Text';
import { newUuid } from '@/core/chat/ids';
import { useChatAction, useChatState } from '@/core/chat/use-chat';
import { useServices } from '@/core/services-context';
import { chatWords } from '@/locales/chat';
import { peopleWords } from '@/locales/chat-people';
import { useWords } from '@/locales/use-words';
import type { SheetProps } from '@/navigation/routes';
import { useNavigator } from '@/navigation/use-navigator';
import { isAmong, PeoplePicker } from './components/PeoplePicker';
import type { Person } from './hooks/use-people';

interface ChoosePeopleProps {
  title: string;
  submitLabel: string;
  members?: Person[];
  children?: ReactNode;
  action: { isPending: boolean; error: unknown };
  onSubmit(publicIds: string[]): unknown;
  onClose(): void;
}

function ChoosePeople({
  title,
  submitLabel,
  action,
  onSubmit,
  onClose,
  ...picker
}: ChoosePeopleProps) {
  const t = useWords(peopleWords);
  const [chosen, setChosen] = useState<Person[]>([]);
  const toggle = (person: Person) =>
    setChosen(
      isAmong(chosen, person)
        ? chosen.filter(({ publicId }) => publicId !== person.publicId)
        : [...chosen, person],
    );
  const footer = (
    <>
      <ErrorNotice error={action.error} />
      <Text size="label" tone="muted" center>
        {t('chosen', { count: chosen.length })}
      </Text>
      <Button
        label={submitLabel}
        needsConnection
        busy={action.isPending}
        disabled={chosen.length === 0}
        onPress={() => onSubmit(chosen.map(({ publicId }) => publicId))}
      />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} scroll={false} footer={footer}>
      <PeoplePicker {...picker} chosen={chosen} onPick={toggle} />
    </Sheet>
  );
}

export function NewGroupSheet({ onClose }: SheetProps<'NewGroup'>) {
  const t = useWords(peopleWords);
  const { go } = useNavigator();
  const { device } = useServices();
  const [id] = useState(() => newUuid(device.crypto));
  const form = useGroupNameForm();
  const creating = useChatAction(async (chat, publicIds: string[]) => {
    await chat.createGroup(id, form.getValues('name'), publicIds);
    go('Conversation', { id });
  });
  return (
    <ChoosePeople
      title={useWords(chatWords)('newGroup')}
      submitLabel={t('createGroup')}
      action={creating}
      onSubmit={(publicIds) => form.handleSubmit(() => creating.mutate(publicIds))()}
      onClose={onClose}
    >
      <GroupNameField form={form} />
    </ChoosePeople>
  );
}

export function AddMembersSheet({ params: { id }, onClose }: SheetProps<'AddMembers'>) {
  const t = useWords(peopleWords);
  const adding = useChatAction((chat, publicIds: string[]) =>
    chat.addMembers(id, publicIds).then(onClose),
  );
  return (
    <ChoosePeople
      title={t('addMembers')}
      submitLabel={t('add')}
      members={useChatState(({ members }) => members[id])}
      action={adding}
      onSubmit={adding.mutate}
      onClose={onClose}
    />
  );
}
