import type { Member } from '@sycee/domain/api/chat';
import { groupPublicId } from '@sycee/domain/public-id';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { Avatar } from '@/components/Avatar';
import { Section } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Badge, ErrorNotice } from '@/components/Notice';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { useMe } from '@/core/api/hooks';
import { standingOf } from '@/core/chat/pins';
import type { Chat } from '@/core/chat/state';
import { useChatAction, useChatState } from '@/core/chat/use-chat';
import { peopleWords } from '@/locales/chat-people';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';

const STANDINGS = {
  verified: { icon: ShieldCheck, tone: 'up' },
  changed: { icon: ShieldAlert, tone: 'warn' },
} as const;

export function MemberRow({
  member,
  isOwner,
  onPress,
}: {
  member: Member;
  isOwner: boolean;
  onPress(): void;
}) {
  const t = useWords(peopleWords);
  const isSelf = useMe()?.id === member.id;
  const standing = useChatState(({ pins }) => standingOf(pins, member));
  return (
    <ListRow
      card
      leading={<Avatar name={member.displayName} />}
      title={member.displayName}
      subtitle={groupPublicId(member.publicId)}
      mark={isOwner && <Badge label={t('owner')} tone="accent" />}
      trailing={
        !isSelf && standing !== 'pinned' && <Badge label={t(standing)} {...STANDINGS[standing]} />
      }
      onPress={isSelf ? undefined : onPress}
    />
  );
}

export function MemberActions({
  chat,
  member,
  onDone,
}: {
  chat: Chat;
  member: Member;
  onDone(): void;
}) {
  const t = useWords(peopleWords);
  const { go } = useNavigator();
  const isOwner = useMe()?.id === chat.ownerId;
  const [asking, setAsking] = useState(false);
  const removing = useChatAction((engine) => engine.removeMember(chat.id, member.id).then(onDone));
  const writing = useChatAction(async (engine) => {
    const id = await engine.openDirect(member.publicId);
    onDone();
    go('Conversation', { id });
  });
  return (
    <>
      <ErrorNotice error={writing.error} />
      <Section>
        <ListRow icon={MessageCircle} title={t('writeTo')} onPress={writing.mutate} />
        {isOwner && (
          <ListRow
            icon={UserMinus}
            tone="down"
            title={t('remove')}
            onPress={() => setAsking(true)}
          />
        )}
      </Section>
      {asking && (
        <ConfirmSheet
          danger
          title={t('remove')}
          text={t('removeText', { name: member.displayName })}
          confirmLabel={t('confirm')}
          onConfirm={removing.mutateAsync}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
