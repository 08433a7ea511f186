import type { Evidence } from '@sycee/domain/chat/evidence';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Badge } from '@/components/Notice';
import { Text } from '@/components/Text';
import { chatWords } from '@/locales/chat';
import { useDates, useWords } from '@/locales/use-words';
import { ContentBody } from './components/ContentBody';

interface EvidenceListProps {
  evidence: Evidence[];
  readFile(messageId: string): Promise<Uint8Array>;
}

/** Disclosed messages as an operator reads them, with a mark wherever some were left out. */
export function EvidenceList({ evidence, readFile }: EvidenceListProps) {
  const t = useWords(chatWords);
  const dates = useDates();
  if (evidence.length === 0) return null;
  return (
    <Card>
      {evidence.map(({ id, seq, senderName, createdAt, content }, index) => {
        const count = seq - (evidence[index - 1]?.seq ?? 0) - 1;
        return (
          <View key={id} className="items-start gap-1">
            {count > 0 && <Badge label={t('leftOut', { count })} />}
            <Text size="label" tone="muted">{`${senderName} · ${dates.dateTime(createdAt)}`}</Text>
            <View className="max-w-full">
              <ContentBody content={content} readFile={() => readFile(id)} />
            </View>
          </View>
        );
      })}
    </Card>
  );
}
