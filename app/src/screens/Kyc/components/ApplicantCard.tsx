import type { KycCase } from '@sycee/domain/api/kyc';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { Card, Detail } from '@/components/Card';
import { countryName } from '@/core/kyc/countries';
import { kycWords } from '@/locales/kyc';
import { useDates, useLanguage, useWords } from '@/locales/use-words';

interface ApplicantCardProps {
  applicant: Pick<KycCase, 'legalName' | 'country' | 'dob' | 'idType' | 'submittedAt'>;
  children?: ReactNode;
}

export function ApplicantCard({ applicant, children }: ApplicantCardProps) {
  const t = useWords(kycWords);
  const dates = useDates();
  return (
    <Card>
      <Detail label={t('legalName')} value={applicant.legalName} />
      <Detail label={t('country')} value={countryName(applicant.country, useLanguage())} />
      <Detail label={t('dob')} value={dates.date(parseISO(applicant.dob))} />
      <Detail label={t('idType')} value={t(applicant.idType)} />
      {children}
      <Detail label={t('submitted')} value={dates.dateTime(applicant.submittedAt)} />
    </Card>
  );
}
