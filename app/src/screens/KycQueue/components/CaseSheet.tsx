import {
  decideKyc,
  getKycCase,
  kycError,
  listKycQueue,
  photoKindSchema,
} from '@sycee/domain/api/kyc';
import { getAccount } from '@sycee/domain/api/operator';
import { groupPublicId } from '@sycee/domain/public-id';
import { Detail } from '@/components/Card';
import { AccountRow } from '@/components/console/AccountRow';
import { DecisionSheet } from '@/components/console/DecisionSheet';
import { ScreeningHits } from '@/components/console/ScreeningHits';
import { Notice } from '@/components/Notice';
import { useScreenGuard } from '@/components/secrets/use-screen-guard';
import { Loaded } from '@/components/states';
import { useApi } from '@/core/api/hooks';
import { useServices } from '@/core/services-context';
import { consoleWords } from '@/locales/console';
import { kycWords } from '@/locales/kyc';
import { useErrorText, useWords } from '@/locales/use-words';
import { ApplicantCard } from '../../Kyc/components/ApplicantCard';
import { CasePhoto } from './CasePhoto';

export function CaseSheet({ id, onClose }: { id: string; onClose(): void }) {
  const t = useWords(kycWords);
  const errorText = useErrorText();
  const { api } = useServices();
  const loading = useApi(getKycCase, { params: { id } }, { gcTime: 0 });
  const waiting = loading.data?.status === 'pending' && loading.data;
  useScreenGuard();

  return (
    <DecisionSheet
      title={t('title')}
      partyIds={waiting ? [waiting.user.id] : []}
      approve={
        waiting && {
          needsNote: waiting.hits.length > 0 && errorText(kycError('screening_note_required')),
        }
      }
      reject={waiting && {}}
      noteHint={useWords(consoleWords)('userReadsRejection')}
      onDecide={(body) => api.call(decideKyc, { params: { id }, body })}
      refreshes={[listKycQueue, getKycCase, getAccount]}
      onClose={onClose}
    >
      <Loaded from={loading}>
        {({ hits, sameDocument, reviewerNote, ...applicant }) => (
          <>
            <ScreeningHits hits={hits} />
            {hits.length === 0 && <Notice tone="up">{t('noMatch')}</Notice>}
            {sameDocument.length > 0 && (
              <Notice tone="warn">
                {t('sameDocument', { ids: sameDocument.map(groupPublicId).join(', ') })}
              </Notice>
            )}
            <ApplicantCard applicant={applicant}>
              <Detail label={t('idNumber')} value={applicant.idNumber} />
              {reviewerNote ? <Detail label={t('reviewerNote')} value={reviewerNote} /> : null}
            </ApplicantCard>
            {photoKindSchema.options.map((kind) => (
              <CasePhoto key={kind} id={id} kind={kind} />
            ))}
            <AccountRow account={applicant.user} onLeave={onClose} />
          </>
        )}
      </Loaded>
    </DecisionSheet>
  );
}
