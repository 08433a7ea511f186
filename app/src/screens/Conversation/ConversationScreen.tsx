import DoorOpen from 'lucide-react-native/icons/door-open';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { IconButton } from '@/components/Button';
import { CertifiedMark } from '@/components/chat/marks';
import { Icon } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { EmptyState, Loaded } from '@/components/states';
import { Text } from '@/components/Text';
import type { Chat } from '@/core/chat/state';
import { useWatchedChat } from '@/core/chat/use-chat';
import { chatWords } from '@/locales/chat';
import { useWords } from '@/locales/use-words';
import type { ScreenProps } from '@/navigation/routes';
import { useNavigator } from '@/navigation/use-navigator';
import { useScreenSize } from '@/theme/use-screen-size';
import { Composer } from './components/Composer';
import { MessageList } from './components/MessageList';
import { Warnings } from './components/Warnings';
import { useMarkRead } from './hooks/use-timeline';

function Title({ chat }: { chat: Chat }) {
  const t = useWords(chatWords);
  const { isNarrow } = useScreenSize();
  const about = {
    direct: [],
    order: [t('orderChat')],
    group: [t('members', { count: chat.memberCount })],
  };
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={chat.name} size={40} />
      <View className="min-w-0 flex-1">
        <View className="flex-row items-center gap-1">
          <Text role="heading" weight="semibold" numberOfLines={1} className="shrink">
            {chat.name}
          </Text>
          {chat.certified && <CertifiedMark />}
        </View>
        <View className="flex-row items-center gap-1">
          <Icon of={Lock} tone="muted" size={12} />
          <Text
            size={isNarrow ? 'caption' : 'label'}
            tone="muted"
            numberOfLines={1}
            className="shrink"
          >
            {[t('encrypted'), ...about[chat.kind]].join(' · ')}
          </Text>
        </View>
      </View>
    </View>
  );
}

export function ConversationScreen({ params: { id } }: ScreenProps<'Conversation'>) {
  const t = useWords(chatWords);
  const { go } = useNavigator();
  const { chat, members, gone, error, refetch } = useWatchedChat(id);
  useMarkRead(id);

  const waiting = <Loaded from={{ data: undefined, error, refetch }}>{() => null}</Loaded>;
  if (!chat)
    return <Screen>{gone ? <EmptyState icon={DoorOpen} text={t('gone')} /> : waiting}</Screen>;
  return (
    <Screen
      title={<Title chat={chat} />}
      actions={
        <IconButton
          icon={Ellipsis}
          label={t('details')}
          onPress={() => go('ChatDetails', { id })}
        />
      }
      scroll={false}
    >
      <MessageList chat={chat} whileLoading={waiting} />
      <Warnings chat={chat} members={members ?? []} />
      {!chat.blocking && <Composer id={id} carriesMoney={chat.kind !== 'order'} />}
    </Screen>
  );
}
