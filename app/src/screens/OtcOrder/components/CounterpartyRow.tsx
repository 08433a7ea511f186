import type { Order } from '@sycee/domain/api/otc';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { CountBadge } from '@/components/Notice';
import { useTraderStats } from '@/components/otc/use-trader-stats';
import { Text } from '@/components/Text';
import { useUnread } from '@/core/chat/use-chat';
import { otcOrderWords } from '@/locales/otc-order';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';

export function CounterpartyRow({ order: { counterparty, conversationId } }: { order: Order }) {
  const t = useWords(otcOrderWords);
  const { go } = useNavigator();
  const stats = useTraderStats(counterparty);
  const unreadCount = useUnread(conversationId);
  const chatLabel = (
    <View className="flex-row items-center gap-1.5">
      {unreadCount > 0 ? (
        <CountBadge count={unreadCount} />
      ) : (
        <Icon of={MessageCircle} tone="accent" />
      )}
      <Text weight="semibold" tone="accent">
        {t('chat')}
      </Text>
    </View>
  );
  return (
    <ListRow
      card
      leading={<Avatar name={counterparty.displayName} size={40} />}
      title={counterparty.displayName}
      subtitle={stats}
      trailing={chatLabel}
      onPress={() => go('Conversation', { id: conversationId })}
    />
  );
}
