import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { GroupNameField, useGroupNameForm } from '@/components/chat/GroupNameField';
import { ListRow } from '@/components/ListRow';
import { ErrorNotice, Notice } from '@/components/Notice';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { Sheet } from '@/components/sheet/Sheet';
import { useMe } from '@/core/api/hooks';
import type { Chat } from '@/core/chat/state';
import { useChatAction } from '@/core/chat/use-chat';
import { peopleWords } from '@/locales/chat-people';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';
import { CertificationRow, useLatestRequest } from './CertificationRow';

function RenameSheet({ chat, onClose }: { chat: Chat; onClose(): void }) {
  const t = useWords(peopleWords);
  const form = useGroupNameForm(chat.name);
  const inReview = useLatestRequest(chat.id)?.status === 'pending';
  const renaming = useChatAction((engine, name: string) =>
    engine.rename(chat.id, name).then(onClose),
  );
  const save = form.handleSubmit(({ name }) => renaming.mutate(name));
  const footer = (
    <Button label={t('save')} needsConnection busy={renaming.isPending} onPress={save} />
  );
  return (
    <Sheet title={t('rename')} onClose={onClose} footer={footer}>
      <GroupNameField form={form} />
      {(chat.certified || inReview) && <Notice tone="warn">{t('renameEndsCertification')}</Notice>}
      <ErrorNotice error={renaming.error} />
    </Sheet>
  );
}

export function GroupRows({ chat }: { chat: Chat }) {
  const t = useWords(peopleWords);
  const { go } = useNavigator();
  const isOwner = useMe()?.id === chat.ownerId;
  const [open, setOpen] = useState<'rename' | 'leave'>();
  const close = () => setOpen(undefined);
  const leaving = useChatAction((engine) => engine.leave(chat.id).then(() => go('Chats')));
  return (
    <>
      <ListRow
        icon={UserPlus}
        title={t('addMembers')}
        onPress={() => go('AddMembers', { id: chat.id })}
      />
      {isOwner && <ListRow icon={Pencil} title={t('rename')} onPress={() => setOpen('rename')} />}
      {isOwner && <CertificationRow chat={chat} />}
      <ListRow icon={LogOut} tone="down" title={t('leave')} onPress={() => setOpen('leave')} />
      {open === 'rename' && <RenameSheet chat={chat} onClose={close} />}
      {open === 'leave' && (
        <ConfirmSheet
          danger
          title={t('leave')}
          text={t(isOwner && chat.memberCount > 1 ? 'leaveAsOwnerText' : 'leaveText')}
          confirmLabel={t('confirm')}
          onConfirm={leaving.mutateAsync}
          onClose={close}
        />
      )}
    </>
  );
}
