import { useMe } from '@/core/api/hooks';
import type { OpenedMessage, QueuedMessage } from '@/core/chat/state';
import { formatAmount } from '@/core/format/numbers';
import { chatWords } from '@/locales/chat';
import { useWords } from '@/locales/use-words';

/** Any message as one line of text. */
export function useMessageText() {
  const t = useWords(chatWords);
  const selfId = useMe()?.id;

  function noticeText({ record, senderId, senderName }: OpenedMessage & { type: 'notice' }) {
    const { event, others } = record;
    const names = record.names.join(t('nameSeparator'));
    return t(event === 'certified' ? 'nowCertified' : event, {
      actor: senderId === selfId ? t('you') : senderName,
      names: others > 0 ? t('andOthers', { names, others }) : names,
    });
  }

  return (message: OpenedMessage | QueuedMessage): string => {
    if ('record' in message) {
      if (message.type === 'notice') return noticeText(message);
      if (message.type === 'redpacket') return t('redpacket');
      return `${t('transfer')} · ${formatAmount(message.record.amount)} ${message.record.symbol}`;
    }
    const { content } = message;
    if (!content) return t('unreadable');
    return content.type === 'text' ? content.text : t(content.type);
  };
}
