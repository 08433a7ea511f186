import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import type { OpenedMessage } from '@/core/chat/state';
import { hasOlder } from '@/core/chat/timelines';
import { useChatAction, useChatEngine, useChatState } from '@/core/chat/use-chat';

const NONE: OpenedMessage[] = [];

export function useTimeline(id: string) {
  const messages = useChatState(({ timelines }) => timelines[id] ?? NONE);
  const more = useChatState(({ chats }) => !!chats?.[id] && hasOlder(chats[id], messages));
  const paging = useChatAction((chat) => chat.loadOlder(id));
  return {
    messages,
    more,
    error: paging.error,
    loadMore: () => void (more && !paging.isPending && paging.mutate()),
  };
}

/** Messages count as read only while they can be seen. */
export function useMarkRead(id: string): void {
  const engine = useChatEngine();
  const onTop = useIsFocused();
  const inFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const unseenSeq = useChatState(({ chats, timelines }) => {
    const seq = timelines[id]?.at(-1)?.seq ?? 0;
    return seq > (chats?.[id]?.readSeq ?? seq) ? seq : 0;
  });
  useEffect(() => {
    if (onTop && inFront && unseenSeq > 0) engine?.markRead(id);
  }, [engine, id, onTop, inFront, unseenSeq]);
}
