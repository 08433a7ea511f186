import { randomInt } from 'node:crypto';
import { type KycDetails, type PhotoKind, photoKindSchema } from '@sycee/domain/api/kyc';
import sharp from 'sharp';
import { updateUser } from '../../server/src/auth/users';
import { savePhoto } from '../../server/src/kyc/photos';
import { submit } from '../../server/src/kyc/submissions';
import type { RunningServer } from '../../server/src/server';

type Server = Pick<RunningServer, 'ctx'>;

const bars = (x: number, y: number, widths: number[]) =>
  widths
    .map((width, row) => `<rect x="${x}" y="${y + row * 34}" width="${width}" height="14" rx="7"/>`)
    .join('');

const DRAWINGS: Record<PhotoKind, string> = {
  front: `<rect width="480" height="52"/><circle cx="104" cy="140" r="38"/>
    <path d="M40 252a64 64 0 0 1 128 0z"/>${bars(204, 108, [220, 160, 190, 120])}`,
  back: `<rect y="32" width="480" height="56"/>${bars(36, 170, [408, 408, 300])}`,
  selfie: '<circle cx="240" cy="116" r="66"/><path d="M120 310a120 112 0 0 1 240 0z"/>',
};

/** A drawn specimen, as a JPEG. */
export function samplePhoto(kind: PhotoKind): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="300">
    <rect width="480" height="300" fill="#dce8ec"/><g fill="#7c98a4">${DRAWINGS[kind]}</g></svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

export const sampleDetails = (legalName: string): KycDetails => ({
  legalName,
  country: 'DE',
  dob: '1990-04-12',
  idType: 'national_id',
  idNumber: `T${randomInt(1e7, 1e8)}`,
});

/** Leaves a submission waiting in the queue, and resolves to its id. */
export async function submitSampleKyc({ ctx }: Server, user: { id: string }, legalName: string) {
  for (const kind of photoKindSchema.options) {
    await savePhoto(ctx, user.id, kind, await samplePhoto(kind));
  }
  return submit(ctx, user.id, sampleDetails(legalName));
}

/** Makes a user verified under a legal name, with no operator and no mail. */
export async function approveKyc(server: Server, user: { id: string }, legalName: string) {
  const { ctx } = server;
  const id = await submitSampleKyc(server, user, legalName);
  await ctx.db
    .updateTable('kycSubmissions')
    .set({ status: 'approved', reviewedAt: ctx.clock.now() })
    .where('id', '=', id)
    .execute();
  await updateUser(ctx, user.id, { kycStatus: 'approved' });
}
