import { type Disclosure, MAX_DISCLOSED_MESSAGES } from '@sycee/domain/chat/evidence';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { CheckRow } from '@/components/chat/marks';
import { useMessageText } from '@/components/chat/use-message-text';
import { List } from '@/components/List';
import { ErrorNotice, Notice } from '@/components/Notice';
import { Sheet } from '@/components/sheet/Sheet';
import { useChatAction, useWatchedChat } from '@/core/chat/use-chat';
import { chatWords } from '@/locales/chat';
import { useDates, useWords } from '@/locales/use-words';
import { useTimeline } from './hooks/use-timeline';

interface MessagePickerProps {
  conversationId: string;
  selected: Disclosure;
  onPick(disclosure: Disclosure): void;
  onClose(): void;
}

/** Lets a member choose messages for an operator. Closes itself after a pick. */
export function MessagePickerSheet({
  conversationId,
  selected,
  onPick,
  onClose,
}: MessagePickerProps) {
  const t = useWords(chatWords);
  const dates = useDates();
  const textOf = useMessageText();
  const { chat, error, refetch } = useWatchedChat(conversationId);
  const { messages, loadMore } = useTimeline(conversationId);
  const [ids, setIds] = useState(selected.map(({ id }) => id));

  const readable = messages.flatMap((message) =>
    message.type !== 'notice' && message.content ? message : [],
  );
  const loaded = messages.length > 0 || chat?.lastSeq === 0;
  const toggle = (id: string) =>
    setIds(ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]);
  const disclosing = useChatAction(async (engine) => {
    const kept = selected.filter(({ id }) => ids.includes(id));
    const added = readable.filter(
      ({ id }) => ids.includes(id) && !kept.some((one) => one.id === id),
    );
    onPick([...kept, ...(await engine.disclose(added))]);
    onClose();
  });

  const tooMany = ids.length > MAX_DISCLOSED_MESSAGES;
  const footer = (
    <>
      <ErrorNotice
        error={tooMany ? t('chooseAtMost', { max: MAX_DISCLOSED_MESSAGES }) : disclosing.error}
      />
      <Button
        label={t('handOver', { count: ids.length })}
        disabled={tooMany}
        busy={disclosing.isPending}
        onPress={disclosing.mutate}
      />
    </>
  );
  return (
    <Sheet title={t('chooseMessages')} onClose={onClose} scroll={false} footer={footer}>
      <List
        from={{ data: loaded ? [...readable].reverse() : undefined, error, refetch, loadMore }}
        header={<Notice>{t('chooseMessagesText')}</Notice>}
        keyOf={({ id }) => id}
        empty={{ icon: MessageCircle, text: t('noMessages') }}
        row={(message) => (
          <CheckRow
            title={textOf(message)}
            subtitle={`${message.senderName} · ${dates.dateTime(message.createdAt)}`}
            checked={ids.includes(message.id)}
            onPress={() => toggle(message.id)}
          />
        )}
      />
    </Sheet>
  );
}
