import { hasFile } from '@sycee/domain/chat/content';
import { SyceeError } from '@sycee/domain/errors';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { memo } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Mark } from '@/components/chat/marks';
import { useMessageText } from '@/components/chat/use-message-text';
import { InlineError } from '@/components/fields';
import { Badge } from '@/components/Notice';
import { Text } from '@/components/Text';
import type { OpenedMessage, QueuedMessage } from '@/core/chat/state';
import { chatOf, useChatAction, useChatState } from '@/core/chat/use-chat';
import { useServices } from '@/core/services-context';
import { chatWords } from '@/locales/chat';
import { useDates, useWords } from '@/locales/use-words';
import type { Tone } from '@/theme/palette';
import type { Row } from '../hooks/use-rows';
import { ContentBody } from './ContentBody';
import { PacketCard, TransferCard } from './money-cards';

const STATE_ICONS = {
  sending: Clock,
  failed: CircleAlert,
  sent: Check,
  delivered: CheckCheck,
  read: CheckCheck,
};

type Spoken = Exclude<Row['message'], { type: 'notice' }>;

function Stamp({ message, state, tone }: Pick<Row, 'message' | 'state'> & { tone: Tone }) {
  const t = useWords(chatWords);
  const dates = useDates();
  const share = useChatState(({ uploadShares }) => uploadShares[message.id]);
  const uploading = share !== undefined && t('uploading', { percent: Math.round(share * 100) });
  // The ticks for delivered and read are alike, so read is spelled out.
  const spelled = state && state !== 'sent' && state !== 'delivered' && t(state);
  const words = ['createdAt' in message && dates.time(message.createdAt), uploading || spelled];
  return (
    <View
      className={`flex-row items-center justify-end gap-1 ${tone === 'ink' ? 'opacity-80' : 'opacity-100'}`}
    >
      <Text size="caption" tone={tone} tabular>
        {words.filter(Boolean).join(' · ')}
      </Text>
      {state && <Mark of={STATE_ICONS[state]} tone={tone} size={14} label={t(state)} />}
    </View>
  );
}

/** For a message that was refused, or whose upload may be holding up the rest. */
function Remedies({ message: { id, refusal } }: { message: QueuedMessage }) {
  const t = useWords(chatWords);
  const acting = useChatAction((chat, action: 'retry' | 'discard') => chat[action](id));
  return (
    <View className="items-end gap-1.5">
      <InlineError error={acting.error ?? (refusal && new SyceeError(refusal, 400))} />
      <View className="flex-row gap-2">
        <Button
          small
          kind="secondary"
          label={t(refusal ? 'delete' : 'cancel')}
          onPress={() => acting.mutate('discard')}
        />
        {refusal && <Button small label={t('retry')} onPress={() => acting.mutate('retry')} />}
      </View>
    </View>
  );
}

function Bubble({ message, state, author, inGroup }: Omit<Row, 'message'> & { message: Spoken }) {
  const services = useServices();
  const own = state !== undefined;
  const shape = `max-w-[84%] overflow-hidden rounded-2xl ${own ? 'rounded-br-md' : 'rounded-bl-md'}`;
  const money = 'record' in message ? message : undefined;

  if (money?.type === 'redpacket') {
    return (
      <View className={`${shape} w-[290px] bg-packet`}>
        <PacketCard
          message={money}
          author={author}
          stamp={<Stamp message={message} state={state} tone="on-packet" />}
        />
      </View>
    );
  }
  return (
    <View
      className={`${shape} gap-0.5 border px-3.5 py-2 ${own ? 'border-bubble bg-bubble' : 'border-edge bg-card'}`}
    >
      {author ? (
        <Text size="label" weight="medium" tone="accent" numberOfLines={1}>
          {author}
        </Text>
      ) : null}
      {money ? (
        <TransferCard message={money} inGroup={inGroup} />
      ) : (
        <ContentBody
          content={message.content}
          readFile={async () => (await chatOf(services)).readFile(message)}
        />
      )}
      <Stamp message={message} state={state} tone={own ? 'ink' : 'muted'} />
    </View>
  );
}

function Aside({ children }: { children: string }) {
  return (
    <Text size="label" tone="muted" center className="self-stretch px-4 py-1">
      {children}
    </Text>
  );
}

const DayMark = ({ at }: { at: string }) => <Aside>{useDates().day(at)}</Aside>;
const NoticeLine = ({ message }: { message: OpenedMessage }) => (
  <Aside>{useMessageText()(message)}</Aside>
);
const KeyDoubt = () => (
  <Badge tone="warn" icon={ShieldAlert} label={useWords(chatWords)('unpinnedKey')} />
);

export const MessageRow = memo(function MessageRow(row: Row) {
  const { message, state, startsDay, doubtfulKey } = row;
  const stored = 'seq' in message;
  return (
    <View className={`gap-1.5 py-1 ${state ? 'items-end' : 'items-start'}`}>
      {stored && startsDay && <DayMark at={message.createdAt} />}
      {stored && message.type === 'notice' ? (
        <NoticeLine message={message} />
      ) : (
        <Bubble {...row} message={message} />
      )}
      {doubtfulKey && <KeyDoubt />}
      {!stored && (message.refusal || hasFile(message.content)) && <Remedies message={message} />}
    </View>
  );
});
