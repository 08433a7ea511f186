import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ActivityIndicator, FlatList, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { ErrorState } from '@/components/states';
import type { Chat } from '@/core/chat/state';
import { chatWords } from '@/locales/chat';
import { useWords } from '@/locales/use-words';
import { useColors } from '@/theme/ThemeProvider';
import { type Row, useRows } from '../hooks/use-rows';
import { useTimeline } from '../hooks/use-timeline';
import { MessageRow } from './MessageRow';

const AWAY_FROM_LATEST = 400;
const padding = { paddingHorizontal: 20, paddingVertical: 6 };
const holdPosition = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

const keyOf = ({ message }: Row) => message.id;
const renderRow = ({ item }: { item: Row }) => <MessageRow {...item} />;

export function MessageList({ chat, whileLoading }: { chat: Chat; whileLoading: ReactNode }) {
  const t = useWords(chatWords);
  const { accent } = useColors();
  const { messages, more, error, loadMore } = useTimeline(chat.id);
  const rows = useRows(chat, messages);
  const list = useRef<FlatList<Row>>(null);
  const [away, setAway] = useState(false);

  const justWritten = rows[0]?.state && rows[0].message.id;
  useEffect(() => {
    if (justWritten) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [justWritten]);

  function aboveOldest(): ReactNode {
    if (messages.length === 0 && chat.lastSeq > chat.joinedSeq) return whileLoading;
    if (!more) return <Notice icon={Lock}>{t('beginning')}</Notice>;
    if (error) return <ErrorState error={error} onRetry={loadMore} />;
    return <ActivityIndicator color={accent} aria-label={t('loading')} />;
  }

  return (
    <View className="flex-1 border-line border-t">
      <FlatList
        ref={list}
        inverted
        role="log"
        aria-label={chat.name}
        tabIndex={0}
        data={rows}
        keyExtractor={keyOf}
        renderItem={renderRow}
        ListFooterComponent={<View className="py-2">{aboveOldest()}</View>}
        onEndReached={error ? undefined : loadMore}
        onEndReachedThreshold={0.5}
        onScroll={({ nativeEvent }) => setAway(nativeEvent.contentOffset.y > AWAY_FROM_LATEST)}
        scrollEventThrottle={100}
        initialNumToRender={12}
        windowSize={7}
        maintainVisibleContentPosition={holdPosition}
        contentContainerStyle={padding}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
      />
      {away && (
        <View className="absolute right-5 bottom-3 rounded-full border border-line bg-card">
          <IconButton
            icon={ChevronDown}
            label={t('toLatest')}
            onPress={() => list.current?.scrollToOffset({ offset: 0, animated: false })}
          />
        </View>
      )}
    </View>
  );
}
