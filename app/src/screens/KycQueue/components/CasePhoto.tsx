import { getKycPhoto, type PhotoKind } from '@sycee/domain/api/kyc';
import { PhotoViewer } from '@/components/console/PhotoViewer';
import { useApi } from '@/core/api/hooks';
import { kycWords } from '@/locales/kyc';
import { useWords } from '@/locales/use-words';

export function CasePhoto(params: { id: string; kind: PhotoKind }) {
  const t = useWords(kycWords);
  const query = useApi(getKycPhoto, { params }, { gcTime: 0, staleTime: 'static' });
  return <PhotoViewer label={t(`${params.kind}Photo`)} from={query} />;
}
