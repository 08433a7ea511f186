import {
  type FiledAppeal,
  getDisputeAttachment,
  getDisputeImage,
} from '@sycee/domain/api/otc-console';
import { PhotoViewer } from '@/components/console/PhotoViewer';
import { FieldFrame } from '@/components/fields';
import { TextCard } from '@/components/otc/TextCard';
import { useApi } from '@/core/api/hooks';
import { useServices } from '@/core/services-context';
import { otcConsoleWords } from '@/locales/otc-console';
import { otcOrderWords } from '@/locales/otc-order';
import { useDates, useWords } from '@/locales/use-words';
import { EvidenceList } from '@/screens/Conversation/EvidenceList';

function AppealImage({ label, ...params }: { label: string; id: string; imageId: string }) {
  const query = useApi(getDisputeImage, { params }, { gcTime: 0, staleTime: 'static' });
  return <PhotoViewer label={label} from={query} />;
}

export function AppealEvidence({ orderId, appeal }: { orderId: string; appeal: FiledAppeal }) {
  const t = useWords(otcConsoleWords);
  const tOrder = useWords(otcOrderWords);
  const dates = useDates();
  const { api } = useServices();
  const party = t(appeal.role);
  const readAttachment = (messageId: string) =>
    api.call(getDisputeAttachment, { params: { id: orderId, appealId: appeal.id, messageId } });
  return (
    <>
      <TextCard label={`${party} · ${dates.dateTime(appeal.createdAt)}`} text={appeal.statement} />
      {appeal.messages.length > 0 && (
        <FieldFrame label={`${party} · ${tOrder('chatMessages')}`}>
          <EvidenceList evidence={appeal.messages} readFile={readAttachment} />
        </FieldFrame>
      )}
      {appeal.imageIds.map((imageId, index) => (
        <AppealImage
          key={imageId}
          id={orderId}
          imageId={imageId}
          label={`${party} · ${tOrder('image', { number: index + 1 })}`}
        />
      ))}
    </>
  );
}
