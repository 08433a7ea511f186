import {
  type CertificationRequest,
  decideCertification,
  listCertificationRequests,
} from '@sycee/domain/api/chat-certification';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useState } from 'react';
import { Avatar } from '@/components/Avatar';
import { Card, Detail } from '@/components/Card';
import { CertifiedMark } from '@/components/chat/marks';
import { Segmented } from '@/components/choices';
import { AccountRow } from '@/components/console/AccountRow';
import { DecisionSheet } from '@/components/console/DecisionSheet';
import { QueueRow } from '@/components/console/QueueRow';
import { QueueScreen } from '@/components/console/QueueScreen';
import { Hero } from '@/components/Hero';
import { Text } from '@/components/Text';
import { usePages } from '@/core/api/hooks';
import { useServices } from '@/core/services-context';
import { chatWords } from '@/locales/chat';
import { peopleWords } from '@/locales/chat-people';
import { useDates, useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';

const STATUSES = ['pending', 'approved'] as const;

export function CertificationQueueRow() {
  const t = useWords(peopleWords);
  const { go } = useNavigator();
  return (
    <QueueRow
      queue="certifications"
      icon={BadgeCheck}
      title={t('queue')}
      onPress={() => go('CertificationQueue')}
    />
  );
}

function RequestCase({ request, onClose }: { request: CertificationRequest; onClose(): void }) {
  const t = useWords(peopleWords);
  const dates = useDates();
  const { api } = useServices();
  const { id, name, owner } = request;
  const size = useWords(chatWords)('members', { count: request.memberCount });
  const certified = request.status === 'approved';
  return (
    <DecisionSheet
      title={t('certification')}
      partyIds={[owner.id]}
      {...(certified && { approve: false, reject: { label: t('revoke') } })}
      noteHint={t('ownerReadsNote')}
      refreshes={[listCertificationRequests]}
      onDecide={({ decision, note }) =>
        api.call(decideCertification, {
          params: { id },
          body: { decision: certified ? 'revoke' : decision, note },
        })
      }
      onClose={onClose}
    >
      <Hero picture={<Avatar name={name} size={56} />} figure={name} caption={size}>
        {certified && <CertifiedMark size={22} />}
      </Hero>
      <Card>
        <Text>{request.statement}</Text>
        <Detail label={t('asked')} value={dates.dateTime(request.createdAt)} />
      </Card>
      <AccountRow account={owner} onLeave={onClose} />
    </DecisionSheet>
  );
}

export function CertificationQueueScreen() {
  const t = useWords(peopleWords);
  const dates = useDates();
  const [status, setStatus] = useState<(typeof STATUSES)[number]>('pending');
  const options = STATUSES.map((value) => ({ value, label: t(value) }));
  return (
    <QueueScreen
      title={t('queue')}
      from={usePages(listCertificationRequests, { query: { status } })}
      header={<Segmented options={options} value={status} onChange={setStatus} />}
      empty={t(status === 'pending' ? 'queueEmpty' : 'noneCertified')}
      row={(request) => ({
        leading: <Avatar name={request.name} />,
        title: request.name,
        mark: request.status === 'approved' && <CertifiedMark />,
        subtitle: request.owner.displayName,
        note: dates.brief(request.createdAt),
      })}
      sheet={(request, close) => <RequestCase request={request} onClose={close} />}
    />
  );
}
