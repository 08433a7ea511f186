import Gift from 'lucide-react-native/icons/gift';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CoinLogo } from '@/components/CoinLogo';
import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { useMe } from '@/core/api/hooks';
import type { OpenedMessage } from '@/core/chat/state';
import { usePacket } from '@/core/chat/use-packet';
import { formatAmount, formatExact } from '@/core/format/numbers';
import { chatWords } from '@/locales/chat';
import { chatMoneyWords } from '@/locales/chat-money';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';

type MessageOf<Type> = Extract<OpenedMessage, { type: Type }>;

/** A longer amount does not fit beside the logo on a narrow screen. */
const MAX_INLINE_AMOUNT_LENGTH = 14;

const noteOf = ({ content }: OpenedMessage) => (content && 'note' in content ? content.note : '');

export function TransferCard({
  message,
  inGroup,
}: {
  message: MessageOf<'transfer'>;
  inGroup: boolean;
}) {
  const t = useWords(chatWords);
  const { go } = useNavigator();
  const selfId = useMe()?.id ?? '';
  const { asset, symbol, amount, recipientId, recipientName, transactionIds } = message.record;
  const id = transactionIds[selfId];
  const note = noteOf(message);
  const isLongAmount = amount.length > MAX_INLINE_AMOUNT_LENGTH;
  const outgoing = inGroup
    ? t('transferTo', { name: recipientName })
    : `${t('transfer')} · ${t('free')}`;
  return (
    <Tap
      disabled={!id}
      onPress={() => id && go('Transaction', { id })}
      className="min-w-[190px] gap-1.5 pt-1"
    >
      <View className={isLongAmount ? 'gap-1.5' : 'flex-row items-center gap-3'}>
        <CoinLogo asset={asset} symbol={symbol} size={38} />
        <View className="min-w-0 shrink">
          <Text weight="semibold">{`${formatExact(amount)} ${symbol}`}</Text>
          <Text size="label">{recipientId === selfId ? t('transferReceived') : outgoing}</Text>
        </View>
      </View>
      {note ? (
        <Text size="label" numberOfLines={4}>
          “{note}”
        </Text>
      ) : null}
    </Tap>
  );
}

interface PacketCardProps {
  message: MessageOf<'redpacket'>;
  author?: string;
  stamp: ReactNode;
}

export function PacketCard({ message, author, stamp }: PacketCardProps) {
  const t = useWords(chatMoneyWords);
  const name = useWords(chatWords)('redpacket');
  const { go } = useNavigator();
  const selfId = useMe()?.id;
  const { id, record } = message;
  const packet = usePacket(id).data;
  const { status = 'open', forViewer = true } = packet ?? {};
  const own = packet?.claims.find(({ userId }) => userId === selfId);
  const sealed = status === 'open' && !own;
  const greeting = noteOf(message) || t('defaultGreeting');
  const left =
    packet?.status === 'open' &&
    t('sharesLeft', { left: record.count - packet.claims.length, count: record.count });

  function standing(): string {
    if (own) return t('youGot', { amount: `${formatAmount(own.amount)} ${record.symbol}` });
    if (status !== 'open') return t(status);
    return t(forViewer ? 'tapToOpen' : 'unopened');
  }

  return (
    <Tap
      onPress={() => go('RedPacket', { id, greeting, claim: sealed && forViewer })}
      className="px-3.5"
    >
      {author ? (
        <Text
          size="label"
          weight="medium"
          tone="on-packet"
          numberOfLines={1}
          className="-mb-1.5 pt-2"
        >
          {author}
        </Text>
      ) : null}
      <View className="flex-row items-center gap-3 border-on-packet/25 border-b py-3">
        <View
          className={`h-11 w-11 items-center justify-center rounded-full ${sealed ? 'bg-gold' : 'bg-black/20'}`}
        >
          <Icon of={sealed ? Gift : MailOpen} tone={sealed ? 'packet' : 'on-packet'} size={22} />
        </View>
        <View className="min-w-0 flex-1">
          <Text weight="semibold" tone="on-packet" numberOfLines={3}>
            {greeting}
          </Text>
          <Text size="label" tone="on-packet">
            {standing()}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 py-2">
        <Text size="label" tone="on-packet">
          {left ? `${name} · ${left}` : name}
        </Text>
        {stamp}
      </View>
    </Tap>
  );
}
