import { uploadScreeningList } from '@sycee/domain/api/aml';
import { getMe } from '@sycee/domain/api/auth';
import { MAX_IMAGE_BYTES } from '@sycee/domain/api/files';
import * as api from '@sycee/domain/api/kyc';
import { getWaitingCounts, listAuditLog } from '@sycee/domain/api/operator';
import { DAY } from '@sycee/domain/time';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';
import {
  approveKyc,
  sampleDetails,
  samplePhoto,
  submitSampleKyc,
} from '../../../dev/kyc/sample-identity';
import { outcomeOf } from '../../../dev/world/outcome';
import type { TestUser } from '../../../dev/world/test-user';
import { testWorld } from '../../../dev/world/test-world';
import { legalNamesOf, screenUser } from './verified';

const world = testWorld();
let operator: TestUser;
beforeAll(async () => {
  operator = await world.signUp({ role: 'operator' });
});

const statusOf = async (user) => (await user.call(getMe)).kycStatus;
const decide = (id, decision, note = '', by = operator) =>
  by.call(api.decideKyc, { params: { id }, body: { decision, note } });
const uploadList = (name, csv) =>
  operator.call(uploadScreeningList, { query: { name }, body: Buffer.from(csv) });

async function uploadPhotos(user, kinds = api.photoKindSchema.options) {
  for (const kind of kinds) {
    await user.call(api.uploadKycPhoto, { params: { kind }, body: await samplePhoto(kind) });
  }
}

describe('a submission', () => {
  test('is rejected with a reason, sent again and approved', async () => {
    const user = await world.signUp();
    const waitingCase = async () =>
      (await operator.call(api.listKycQueue)).items.find((item) => item.user.id === user.id);
    expect(await user.call(api.getMyKyc)).toEqual({ status: 'none', submission: null });

    await uploadPhotos(user);
    const typed = {
      ...sampleDetails('  Lantern   Books '),
      country: 'de',
      idNumber: 'ｔ２２０００１２９',
    };
    await user.call(api.submitKyc, { body: typed });
    expect(await statusOf(user)).toBe('pending');
    expect((await operator.call(getWaitingCounts)).kyc).toBe(1);
    const first = await waitingCase();
    expect(await operator.call(api.getKycCase, { params: first })).toMatchObject({
      legalName: 'Lantern Books',
      country: 'DE',
      idNumber: 'T22000129',
      hits: [],
    });

    expect(await outcomeOf(decide(first.id, 'reject'))).toBe('note_required');
    await decide(first.id, 'reject', 'The back is blurred.');
    expect(await user.call(api.getMyKyc)).toMatchObject({
      status: 'rejected',
      submission: { reason: 'The back is blurred.' },
    });
    await expect
      .poll(() => world.inbox.read(user.email)[0]?.text)
      .toContain('The back is blurred.');

    await uploadPhotos(user);
    await user.call(api.submitKyc, { body: typed });
    await decide((await waitingCase()).id, 'approve', 'For operators only');
    expect(await statusOf(user)).toBe('approved');
    expect(await user.call(api.getMyKyc)).toMatchObject({ submission: { reason: null } });
    expect(await legalNamesOf(world.ctx, [user.id])).toEqual(new Map([[user.id, 'Lantern Books']]));
    const log = await operator.call(listAuditLog, { query: { query: user.publicId } });
    expect(log.items.map(({ action }) => action)).toEqual([
      'kyc.approve',
      'kyc.reject',
      'kyc.view',
    ]);
  });

  test('needs all three photos and an adult, and keeps the photos meanwhile', async () => {
    const user = await world.signUp();
    const submit = (changes) =>
      outcomeOf(user.call(api.submitKyc, { body: { ...sampleDetails('Maple Desk'), ...changes } }));
    await uploadPhotos(user, ['front', 'back']);
    expect(await submit()).toBe('kyc_photos_missing');
    await uploadPhotos(user, ['selfie']);
    expect(await submit({ dob: `${world.clock.now().getUTCFullYear() - 17}-01-01` })).toBe(
      'kyc_under_age',
    );
    for (const wrong of [{ dob: '1990-02-30' }, { country: 'ZZ' }, { legalName: '=1+1' }]) {
      expect(await submit(wrong)).toBe('invalid_request');
    }
    expect(await statusOf(user)).toBe('none');
    const atOnce = await Promise.all([submit(), submit(), submit()]);
    expect(atOnce.sort()).toEqual(['accepted', 'kyc_already_submitted', 'kyc_already_submitted']);
  });

  test('takes a photo of 10 MB, and no more', async () => {
    const user = await world.signUp();
    const photo = await samplePhoto('front');
    const upload = (size) =>
      user.call(api.uploadKycPhoto, {
        params: { kind: 'front' },
        body: Buffer.concat([photo], size),
      });
    await upload(MAX_IMAGE_BYTES);
    await expect(upload(MAX_IMAGE_BYTES + 1)).rejects.toThrow();
  });

  test('is decided once, and never by the operator whom it is about', async () => {
    const colleague = await world.signUp({ role: 'operator' });
    const id = await submitSampleKyc(world, colleague, 'Night Desk');
    expect(await outcomeOf(decide(id, 'approve', '', colleague))).toBe('own_case');
    const outcomes = await Promise.all(
      [decide(id, 'approve'), decide(id, 'reject', 'No')].map(outcomeOf),
    );
    expect([...outcomes].sort()).toEqual(['accepted', 'already_decided']);
    expect(await statusOf(colleague)).toBe(outcomes[0] === 'accepted' ? 'approved' : 'rejected');
  });

  test('shows which other accounts gave the same document', async () => {
    const users = [await world.signUp(), await world.signUp()];
    for (const [index, idNumber] of ['X-1234 567', 'x1234567'].entries()) {
      await uploadPhotos(users[index]);
      await users[index].call(api.submitKyc, { body: { ...sampleDetails('Twin Shop'), idNumber } });
    }
    const { items } = await operator.call(api.listKycQueue, { query: { userId: users[1].id } });
    const { sameDocument } = await operator.call(api.getKycCase, { params: items[0] });
    expect(sameDocument).toEqual([users[0].publicId]);
  });
});

test('documents are encrypted at rest and open only to operators', async () => {
  const user = await world.signUp();
  const id = await submitSampleKyc(world, user, 'Quiet Bakery');
  const params = { id, kind: 'selfie' };
  expect(await outcomeOf(user.call(api.getKycPhoto, { params }))).toBe('forbidden');
  expect(await outcomeOf(user.call(api.getKycCase, { params }))).toBe('forbidden');
  expect(await outcomeOf(world.call(api.getKycPhoto, { params }))).toBe('unauthorized');

  const photo = await operator.call(api.getKycPhoto, { params });
  const { idNumber } = await operator.call(api.getKycCase, { params });
  expect(await sharp(photo).metadata()).toMatchObject({ format: 'jpeg', width: 480 });
  const { rows } = await world.ctx.pool.query(
    `select s::text || p::text as stored from kyc_submissions s
     join kyc_photos p on p.submission_id = s.id where s.id = $1 and kind = 'selfie'`,
    [id],
  );
  expect(rows[0].stored).toContain('Quiet Bakery');
  for (const secret of [
    idNumber,
    Buffer.from(idNumber).toString('hex'),
    photo.toString('hex', 0, 32),
  ]) {
    expect(rows[0].stored).not.toContain(secret);
  }
  expect(JSON.stringify(await operator.call(api.listKycQueue))).not.toMatch(/sealed|documentHash/);
});

describe('screening', () => {
  test('a listed name is approved only with a note, and stays cleared', async () => {
    const user = await world.signUp();
    await uploadList('Watch', 'name,note\n"REEF, Blue",Fraud');
    const id = await submitSampleKyc(world, user, 'Blue Reef');
    expect(await screenUser(world.ctx, user.id)).toEqual([
      { list: 'Watch', value: 'REEF, Blue', note: 'Fraud' },
    ]);
    expect(await outcomeOf(decide(id, 'approve'))).toBe('screening_note_required');

    await decide(id, 'approve', 'Another date of birth');
    expect(await uploadList('Watch', 'name,note\n"REEF, Blue",Fraud')).toMatchObject({
      reopened: 0,
    });
    expect(await screenUser(world.ctx, user.id)).toEqual([]);
  });

  test('a new list sends a verified user back for review, and does not tell them why', async () => {
    const user = await world.signUp();
    await approveKyc(world, user, 'Nörth Quay Trading');
    expect(await uploadList('Update', 'name\nNORTH QUAY')).toMatchObject({ reopened: 1 });
    expect(await statusOf(user)).toBe('pending');
    expect(await user.call(api.getMyKyc)).toMatchObject({ submission: { reason: null } });
    const { items } = await operator.call(api.listKycQueue, { query: { userId: user.id } });
    expect(items).toMatchObject([{ status: 'pending', hits: [{ list: 'Update' }] }]);
  });
});

test('photos that were never submitted are forgotten after a day', async () => {
  const user = await world.signUp();
  await uploadPhotos(user);
  const id = await submitSampleKyc(world, await world.signUp(), 'Kept Shop');
  world.clock.advance(DAY + 1000);
  await world.runLoop('kyc.forget-unsent-photos');
  const late = user.call(api.submitKyc, { body: sampleDetails('Late Shop') });
  expect(await outcomeOf(late)).toBe('kyc_photos_missing');
  expect(await outcomeOf(operator.call(api.getKycPhoto, { params: { id, kind: 'front' } }))).toBe(
    'accepted',
  );
});
