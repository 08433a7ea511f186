import { z } from 'zod';
import { done, endpoint, idParams, instant, pageOf, pageQuery } from './endpoint';
import { accountSummarySchema, decisionSchema } from './operator';

/** A request is `withdrawn` when the group is renamed, and `revoked` by an operator. */
const statusSchema = z.enum(['pending', 'approved', 'rejected', 'withdrawn', 'revoked']);

const certificationSchema = z.object({
  status: statusSchema,
  note: z.string().nullable(),
  createdAt: instant,
});
export type Certification = z.infer<typeof certificationSchema>;

export const askCertification = endpoint({
  method: 'POST',
  path: '/chat/groups/:id/certification',
  summary: 'Ask an operator to certify a group under its present name',
  access: 'user',
  params: idParams,
  body: z.object({ statement: z.string().trim().min(1).max(500) }),
  reply: done,
});

export const getCertification = endpoint({
  method: 'GET',
  path: '/chat/groups/:id/certification',
  summary: 'The owner’s latest request',
  access: 'user',
  params: idParams,
  reply: z.object({ latest: certificationSchema.nullable() }),
});

const certificationRequestSchema = certificationSchema.extend({
  id: z.uuid(),
  name: z.string(),
  statement: z.string(),
  memberCount: z.number(),
  owner: accountSummarySchema,
});
export type CertificationRequest = z.infer<typeof certificationRequestSchema>;

export const listCertificationRequests = endpoint({
  method: 'GET',
  path: '/operator/certifications',
  summary: 'Groups’ certification requests: waiting ones oldest first, others newest first',
  access: 'operator',
  query: pageQuery.extend({ status: statusSchema.default('pending') }),
  reply: pageOf(certificationRequestSchema),
});

export const decideCertification = endpoint({
  method: 'POST',
  path: '/operator/certifications/:id',
  summary: 'Approve or reject a request, or revoke an approved one',
  access: 'operator',
  params: idParams,
  body: decisionSchema.extend({ decision: z.enum(['approve', 'reject', 'revoke']) }),
  reply: done,
});
