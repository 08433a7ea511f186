import countries from 'i18n-iso-countries';
import { z } from 'zod';
import { defineErrors } from '../errors';
import { toHalfWidth } from '../text';
import { screeningHitSchema } from './aml';
import { kycStatusSchema } from './auth';
import { bytes, done, endpoint, idParams, instant, pageOf, pageQuery } from './endpoint';
import { MAX_IMAGE_BYTES } from './files';
import { accountSummarySchema, decisionSchema } from './operator';

export const MINIMUM_AGE = 18;

export const kycError = defineErrors({
  kyc_required: {
    status: 403,
    en: 'Verify your identity first.',
    zh: '请先完成身份认证。',
  },
  kyc_already_submitted: {
    status: 409,
    en: 'Your details have already been submitted.',
    zh: '你的资料已提交。',
  },
  kyc_photos_missing: {
    en: 'Add the front and back of your ID, and a selfie.',
    zh: '请上传证件正反面照片和自拍照。',
  },
  kyc_under_age: { en: 'You must be at least {{age}} years old.', zh: '须年满 {{age}} 周岁。' },
  screening_note_required: {
    en: 'This name is on a screening list. To approve it, write in the note why it is not the same person.',
    zh: '该姓名命中筛查名单。如需通过，请在备注中说明并非同一人的依据。',
  },
});

export const idTypeSchema = z.enum(['passport', 'national_id', 'driving_licence']);
export type IdType = z.infer<typeof idTypeSchema>;
export const photoKindSchema = z.enum(['front', 'back', 'selfie']);
export type PhotoKind = z.infer<typeof photoKindSchema>;

export const kycDetailsSchema = z.object({
  legalName: z
    .string()
    .max(140)
    .normalize('NFKC')
    .overwrite((name) => name.replace(/\s+/g, ' ').trim())
    .regex(/^['‘’]?\p{L}(?:[\p{L}\p{M} .,'‘’·•・/@-]|\u200c|\u200d)+$/u),
  country: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{2}$/)
    .refine((code) => countries.isValid(code), 'Expected an ISO 3166 country code'),
  dob: z.iso.date().refine((date) => date >= '1900', 'Expected a date after 1900'),
  idType: idTypeSchema,
  idNumber: z
    .string()
    .max(40)
    .overwrite((text) => toHalfWidth(text).replace(/\s+/g, ' ').trim().toUpperCase())
    .regex(/^[\p{L}\d][\p{L}\d ./()-]{3,}$/u),
});
export type KycDetails = z.infer<typeof kycDetailsSchema>;

export const isOfAge = (dob: string, now: Date) =>
  `${Number(dob.slice(0, 4)) + MINIMUM_AGE}${dob.slice(4)}` <= now.toISOString().slice(0, 10);

const applicantSchema = z.object({
  legalName: z.string(),
  country: z.string(),
  dob: z.string(),
  idType: idTypeSchema,
  submittedAt: instant,
});

export const myKycSchema = z.object({
  status: kycStatusSchema,
  submission: applicantSchema
    .extend({
      reviewedAt: instant.nullable(),
      /** Why it was rejected. */
      reason: z.string().nullable(),
    })
    .nullable(),
});
export type MyKyc = z.infer<typeof myKycSchema>;

export const kycCaseSchema = applicantSchema.extend({
  id: z.uuid(),
  status: kycStatusSchema.exclude(['none']),
  user: accountSummarySchema,
  /** Matches that no operator has cleared. */
  hits: z.array(screeningHitSchema),
});
export type KycCase = z.infer<typeof kycCaseSchema>;

export const getMyKyc = endpoint({
  method: 'GET',
  path: '/kyc',
  summary: 'The status of the latest identity check',
  access: 'user',
  reply: myKycSchema,
});

export const uploadKycPhoto = endpoint({
  method: 'PUT',
  path: '/kyc/photos/:kind',
  summary: 'Upload one photo for the next submission: JPEG, PNG, WebP or HEIC, up to 10 MB',
  access: 'trusted',
  params: z.object({ kind: photoKindSchema }),
  body: bytes,
  bodyLimit: MAX_IMAGE_BYTES,
  reply: done,
});

export const submitKyc = endpoint({
  method: 'POST',
  path: '/kyc',
  summary: 'Submit the details, with the three uploaded photos, for review',
  access: 'trusted',
  body: kycDetailsSchema,
  reply: myKycSchema,
});

export const listKycQueue = endpoint({
  method: 'GET',
  path: '/operator/kyc',
  summary: 'Submissions that wait for review, or all of one user, oldest first',
  access: 'operator',
  query: pageQuery.extend({ userId: z.uuid().optional() }),
  reply: pageOf(kycCaseSchema),
});

export const getKycCase = endpoint({
  method: 'GET',
  path: '/operator/kyc/:id',
  summary: 'One submission with its ID number. Opening it is written to the audit log',
  access: 'operator',
  params: idParams,
  reply: kycCaseSchema.extend({
    idNumber: z.string(),
    reviewerNote: z.string().nullable(),
    /** The Sycee IDs of other accounts that gave the same document. */
    sameDocument: z.array(z.string()),
  }),
});

export const getKycPhoto = endpoint({
  method: 'GET',
  path: '/operator/kyc/:id/photos/:kind',
  summary: 'One photo of a submission, as JPEG',
  access: 'operator',
  params: idParams.extend({ kind: photoKindSchema }),
  reply: bytes,
});

export const decideKyc = endpoint({
  method: 'POST',
  path: '/operator/kyc/:id/decision',
  summary: 'Approve or reject. The user reads the note of a rejection',
  access: 'operator',
  params: idParams,
  body: decisionSchema,
  reply: done,
});
