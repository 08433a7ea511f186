import type { Packet } from '@sycee/domain/api/chat-money';
import { Avatar } from '@/components/Avatar';
import { Section } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { formatExact } from '@/core/format/numbers';
import { chatMoneyWords } from '@/locales/chat-money';
import { useDates, useWords } from '@/locales/use-words';

export function Claims({ packet }: { packet: Packet }) {
  const t = useWords(chatMoneyWords);
  const dates = useDates();
  const { claims, count, senderName: name } = packet;
  const money = (amount: string) => `${formatExact(amount)} ${packet.symbol}`;
  const rest =
    packet.returned === '0'
      ? t('returnsAt', { name, time: dates.dateTime(packet.expiresAt) })
      : t('returned', { name, amount: money(packet.returned) });
  return (
    <>
      <Text size="label" weight="medium" tone="muted" className="px-1 pt-1">
        {t('claimed', { claimed: claims.length, count, total: money(packet.amount) })}
      </Text>
      {claims.length > 0 && (
        <Section>
          {claims.map(({ userId, displayName, amount, claimedAt }) => (
            <ListRow
              key={userId}
              leading={<Avatar name={displayName} size={36} />}
              title={displayName}
              subtitle={dates.brief(claimedAt)}
              value={money(amount)}
              valueTone="ink"
              note={userId === packet.luckiestId ? t('luckiest') : undefined}
              noteTone="warn"
            />
          ))}
        </Section>
      )}
      {packet.status !== 'empty' && (
        <Text size="label" tone="muted" className="px-1">
          {rest}
        </Text>
      )}
    </>
  );
}
