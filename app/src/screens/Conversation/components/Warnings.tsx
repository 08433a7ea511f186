import type { Member } from '@sycee/domain/api/chat';
import { chatError } from '@sycee/domain/api/chat-errors';
import Ban from 'lucide-react-native/icons/ban';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { View } from 'react-native';
import { SafetySheet } from '@/components/chat/SafetySheet';
import { ErrorNotice, Notice } from '@/components/Notice';
import { useMe, useOnline } from '@/core/api/hooks';
import { withChangedKeys } from '@/core/chat/pins';
import type { Chat } from '@/core/chat/state';
import { useChatAction, useChatState } from '@/core/chat/use-chat';
import { chatWords } from '@/locales/chat';
import { useWords } from '@/locales/use-words';

/** Whatever keeps messages from leaving. */
export function Warnings({ chat, members }: { chat: Chat; members: Member[] }) {
  const t = useWords(chatWords);
  const online = useOnline();
  const selfId = useMe()?.id;
  const pins = useChatState((state) => state.pins);
  const [reviewedId, setReviewedId] = useState<string>();
  const unblocking = useChatAction((engine) => engine.setPreferences(chat.id, { blocking: false }));

  const changed = withChangedKeys(pins, members);
  const foreign = changed.some(({ id }) => id === selfId);
  const other = foreign ? undefined : changed[0];
  return (
    <View className={`gap-2 px-5 ${chat.blocking ? 'pb-4' : 'pb-0'}`}>
      {!online && (
        <Notice tone="warn" icon={WifiOff}>
          {t('offlineQueue')}
        </Notice>
      )}
      <ErrorNotice error={foreign ? chatError('chat_key_foreign') : unblocking.error} />
      {other && (
        <Notice
          tone="warn"
          icon={ShieldAlert}
          action={{ label: t('review'), onPress: () => setReviewedId(other.id) }}
        >
          {t('keyWarning', { name: other.displayName })}
        </Notice>
      )}
      {chat.blocking && (
        <Notice icon={Ban} action={{ label: t('unblock'), onPress: unblocking.mutate }}>
          {t('youBlocked', { name: chat.name })}
        </Notice>
      )}
      {other && other.id === reviewedId && (
        <SafetySheet member={other} onClose={() => setReviewedId(undefined)} />
      )}
    </View>
  );
}
