import { requestError } from '@sycee/domain/api/request-errors';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SearchX from 'lucide-react-native/icons/search-x';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { IconButton } from '@/components/Button';
import { Freshness } from '@/components/Freshness';
import { SearchField } from '@/components/fields';
import { List } from '@/components/List';
import { CountBadge } from '@/components/Notice';
import { TabScreen } from '@/components/Screen';
import { useOnline } from '@/core/api/hooks';
import type { ChatState } from '@/core/chat/state';
import { useChatAction, useChatState } from '@/core/chat/use-chat';
import { chatWords } from '@/locales/chat';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';
import { ChatRow } from './components/ChatRow';

const SEARCH_FROM = 6;

function listedChats({ chats, outbox, drafts }: ChatState) {
  const begun = new Set([
    ...outbox.map(({ conversationId }) => conversationId),
    ...Object.keys(drafts),
  ]);
  return (
    chats &&
    Object.values(chats)
      .filter(
        ({ id, kind, lastSeq, blocking }) =>
          kind !== 'order' && (lastSeq > 0 || blocking || begun.has(id)),
      )
      .sort((one, other) => Date.parse(other.updatedAt) - Date.parse(one.updatedAt))
  );
}

export function UnreadTotal() {
  const total = useChatState(({ chats = {} }) =>
    Object.values(chats)
      .filter(({ kind, muted }) => kind !== 'order' && !muted)
      .reduce((sum, { unread }) => sum + unread, 0),
  );
  return <CountBadge count={total} />;
}

export function ChatsScreen() {
  const t = useWords(chatWords);
  const { go } = useNavigator();
  const [search, setSearch] = useState('');
  const chats = useChatState(useShallow(listedChats));
  const syncError = useChatState((state) => state.syncError);
  const refreshing = useChatAction((chat) => chat.refresh());
  const error = useOnline() ? syncError : requestError('no_connection');

  const wanted = search.normalize('NFKC').trim().toLowerCase();
  const data = chats?.filter(({ name }) => name.toLowerCase().includes(wanted));
  const start = { label: t('startChat'), onPress: () => go('NewChat') };
  const actions = (
    <>
      <IconButton icon={Users} label={t('newGroup')} onPress={() => go('NewGroup')} />
      <IconButton icon={SquarePen} label={t('newChat')} onPress={start.onPress} />
    </>
  );
  const header = (
    <>
      <Freshness />
      {(search || (chats?.length ?? 0) >= SEARCH_FROM) && (
        <SearchField value={search} onChangeText={setSearch} />
      )}
    </>
  );

  return (
    <TabScreen title={t('chats')} actions={actions} scroll={false}>
      <List
        from={{ data, error, refetch: () => refreshing.mutate() }}
        header={header}
        keyOf={({ id }) => id}
        row={(chat) => <ChatRow chat={chat} onPress={() => go('Conversation', { id: chat.id })} />}
        empty={
          wanted
            ? { icon: SearchX, text: t('noMatches') }
            : { icon: MessageCircle, text: t('noChats'), action: start }
        }
      />
    </TabScreen>
  );
}
