import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BellOff from 'lucide-react-native/icons/bell-off';
import Gift from 'lucide-react-native/icons/gift';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { CARD } from '@/components/Card';
import { CertifiedMark, Mark } from '@/components/chat/marks';
import { useMessageText } from '@/components/chat/use-message-text';
import { Icon } from '@/components/Icon';
import { CountBadge } from '@/components/Notice';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { useMe } from '@/core/api/hooks';
import type { Chat } from '@/core/chat/state';
import { useChatState } from '@/core/chat/use-chat';
import { chatWords } from '@/locales/chat';
import { useDates, useWords } from '@/locales/use-words';

const MONEY_ICONS = new Map([
  ['transfer', ArrowLeftRight],
  ['redpacket', Gift],
]);

function usePreview({ id, kind, last, blocking }: Chat) {
  const t = useWords(chatWords);
  const textOf = useMessageText();
  const selfId = useMe()?.id;
  const draft = useChatState(({ drafts }) => drafts[id]);
  const queued = useChatState(({ outbox }) =>
    outbox.filter((one) => one.conversationId === id).at(-1),
  );

  if (blocking) return { text: t('blocked') };
  if (draft) return { text: t('said', { name: t('draft'), text: draft }) };
  if (queued) {
    const name = t(queued.refusal ? 'failed' : 'sending');
    return { text: t('said', { name, text: textOf(queued) }) };
  }
  if (!last) return { text: '' };
  const own = last.senderId === selfId;
  const named = last.type !== 'notice' && (own || kind === 'group');
  // A preview is truncated, and a truncated amount would read as a smaller one.
  const summary = last.type === 'transfer' ? t('transfer') : textOf(last);
  const text = named
    ? t('said', { name: own ? t('you') : last.senderName, text: summary })
    : summary;
  // Real money has an icon and a colour, which a text that spells the same words does not.
  return { text, icon: MONEY_ICONS.get(last.type) };
}

export function ChatRow({ chat, onPress }: { chat: Chat; onPress(): void }) {
  const t = useWords(chatWords);
  const dates = useDates();
  const { text, icon } = usePreview(chat);
  return (
    <Tap
      onPress={onPress}
      className={`${CARD} min-h-[68px] flex-row items-center gap-3 px-4 py-2.5`}
    >
      <Avatar name={chat.name} />
      <View className="min-w-0 flex-1 gap-0.5">
        <View className="flex-row items-center gap-1.5">
          <Text weight="semibold" numberOfLines={1} className="shrink">
            {chat.name}
          </Text>
          {chat.certified && <CertifiedMark />}
          <Text size="caption" tone="muted" className="ml-auto pl-1">
            {dates.brief(chat.updatedAt)}
          </Text>
        </View>
        <View className="flex-row items-center gap-1.5">
          {icon && <Icon of={icon} tone="accent" size={15} />}
          <Text size="label" tone={icon ? 'accent' : 'muted'} numberOfLines={1} className="flex-1">
            {text}
          </Text>
          {chat.muted && <Mark of={BellOff} tone="muted" size={15} label={t('muted')} />}
          <CountBadge count={chat.unread} />
        </View>
      </View>
    </Tap>
  );
}
