import type { IdType, KycCase, PhotoKind } from '@sycee/domain/api/kyc';
import type { Generated, Selectable } from 'kysely';

interface SubmissionsTable {
  id: string;
  seq: Generated<number>;
  userId: string;
  status: KycCase['status'];
  legalName: string;
  country: string;
  dob: string;
  idType: IdType;
  sealedIdNumber: Buffer;
  /** Equal for two submissions of one document, which shows that without opening either. */
  documentHash: string;
  /** Listed names that an operator has found not to be this person. */
  clearedNames: Generated<string[]>;
  reviewerNote: string | null;
  submittedAt: Date;
  reviewedAt: Date | null;
}
export type Submission = Selectable<SubmissionsTable>;

declare module '../db/tables' {
  interface Tables {
    kycSubmissions: SubmissionsTable;
    kycPhotos: {
      userId: string;
      /** Null until the form is submitted. */
      submissionId: string | null;
      kind: PhotoKind;
      sealed: Buffer;
      uploadedAt: Date;
    };
  }
}

export const kycMigrations = {
  '0510_kyc': `
    create table kyc_submissions (
      id uuid primary key,
      seq bigint generated always as identity,
      user_id uuid not null references users,
      status text not null check (status in ('pending', 'approved', 'rejected')),
      legal_name text not null,
      country text not null,
      dob text not null,
      id_type text not null,
      sealed_id_number bytea not null,
      document_hash text not null,
      cleared_names text[] not null default '{}',
      reviewer_note text,
      submitted_at timestamptz not null,
      reviewed_at timestamptz
    );
    create unique index kyc_one_standing on kyc_submissions (user_id) where status <> 'rejected';
    create index on kyc_submissions (user_id, seq);
    create index on kyc_submissions (status, seq);
    create index on kyc_submissions (document_hash);

    create table kyc_photos (
      user_id uuid not null references users,
      submission_id uuid references kyc_submissions,
      kind text not null,
      sealed bytea not null,
      uploaded_at timestamptz not null,
      constraint kyc_one_photo unique nulls not distinct (submission_id, user_id, kind)
    );
    alter table kyc_photos alter sealed set storage external`,
};
