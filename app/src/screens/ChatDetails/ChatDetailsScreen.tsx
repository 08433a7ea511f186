import { hasKeys } from '@sycee/domain/chat/epoch-key';
import { groupPublicId } from '@sycee/domain/public-id';
import Ban from 'lucide-react-native/icons/ban';
import BellOff from 'lucide-react-native/icons/bell-off';
import DoorOpen from 'lucide-react-native/icons/door-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Section } from '@/components/Card';
import { CertifiedMark } from '@/components/chat/marks';
import { SafetySheet } from '@/components/chat/SafetySheet';
import { List } from '@/components/List';
import { ListRow, SwitchRow } from '@/components/ListRow';
import { ErrorNotice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import type { Chat } from '@/core/chat/state';
import { useChatAction, useWatchedChat } from '@/core/chat/use-chat';
import { useContacts } from '@/core/contacts/use-contacts';
import { chatWords } from '@/locales/chat';
import { peopleWords } from '@/locales/chat-people';
import { useWords } from '@/locales/use-words';
import type { ScreenProps } from '@/navigation/routes';
import { useNavigator } from '@/navigation/use-navigator';
import { GroupRows } from './components/GroupRows';
import { MemberActions, MemberRow } from './components/members';

function Settings({ chat, onInspect }: { chat: Chat; onInspect(userId: string): void }) {
  const t = useWords(peopleWords);
  const { id, name, kind, peer } = chat;
  const { go } = useNavigator();
  const saved = useContacts().some(({ recipient }) => recipient === peer?.publicId);
  const size = useWords(chatWords)('members', { count: chat.memberCount });
  const setting = useChatAction((engine, change: Partial<Pick<Chat, 'muted' | 'blocking'>>) =>
    engine.setPreferences(id, change),
  );
  return (
    <>
      <View className="items-center gap-1 pb-2">
        <Avatar name={name} size={72} />
        <View className="max-w-full flex-row items-center gap-1.5 pt-1">
          <Text size="heading" center className="shrink">
            {name}
          </Text>
          {chat.certified && <CertifiedMark size={22} />}
        </View>
        <Text tone="muted" selectable>
          {peer ? `${t('syceeId')} ${groupPublicId(peer.publicId)}` : size}
        </Text>
      </View>
      <ErrorNotice error={setting.error} />
      <Section>
        {peer && (
          <ListRow
            icon={ShieldCheck}
            title={t('safetyNumber')}
            onPress={() => onInspect(peer.id)}
          />
        )}
        {peer && !saved && (
          <ListRow
            icon={UserPlus}
            title={t('saveContact')}
            onPress={() => go('EditContact', { recipient: peer.publicId, name })}
          />
        )}
        {kind !== 'order' && (
          <SwitchRow
            icon={BellOff}
            title={t('mute')}
            subtitle={t('muteHint')}
            on={chat.muted}
            onChange={(muted) => setting.mutate({ muted })}
          />
        )}
        {kind === 'direct' && (
          <SwitchRow
            icon={Ban}
            title={t('block')}
            subtitle={t('blockHint')}
            on={chat.blocking}
            onChange={(blocking) => setting.mutate({ blocking })}
          />
        )}
        {kind === 'group' && <GroupRows chat={chat} />}
      </Section>
    </>
  );
}

export function ChatDetailsScreen({ params: { id } }: ScreenProps<'ChatDetails'>) {
  const t = useWords(chatWords);
  const { chat, members, gone, error, refetch } = useWatchedChat(id);
  const [inspectedId, setInspectedId] = useState<string>();
  const inspected = members?.filter(hasKeys).find((member) => member.id === inspectedId);
  const close = () => setInspectedId(undefined);
  const settings = chat && <Settings chat={chat} onInspect={setInspectedId} />;

  return (
    <Screen title={t('details')} scroll={!!chat?.peer}>
      {chat?.peer ? (
        settings
      ) : (
        <List
          from={{ data: gone ? [] : members, error, refetch }}
          header={settings}
          keyOf={(member) => member.id}
          empty={{ icon: DoorOpen, text: t('gone') }}
          row={(member) => (
            <MemberRow
              member={member}
              isOwner={member.id === chat?.ownerId}
              onPress={() => setInspectedId(member.id)}
            />
          )}
        />
      )}
      {chat && inspected && (
        <SafetySheet member={inspected} onClose={close}>
          {chat.kind === 'group' && <MemberActions chat={chat} member={inspected} onDone={close} />}
        </SafetySheet>
      )}
    </Screen>
  );
}
