import { ed25519 } from '@noble/curves/ed25519.js';
import * as api from '@sycee/domain/api/auth';
import { sendTransfer } from '@sycee/domain/api/ledger';
import { SIGNED_OUT_CLOSE_CODE } from '@sycee/domain/api/socket';
import { DAY, HOUR, MINUTE } from '@sycee/domain/time';
import { describe, expect, test } from 'vitest';
import { apiClient } from '../../../dev/world/api-client';
import { openSocket } from '../../../dev/world/socket-client';
import { testWorld } from '../../../dev/world/test-world';

const world = testWorld({ env: { SIGN_IN_WAIT_HOURS: '24', CODES_PER_ADDRESS_HOURLY: '5' } });

async function codeFor(email, options?) {
  await world.call(api.requestSignInCode, { body: { email } }, options);
  return world.inbox.latestCode(email);
}
const verify = (email, code) => world.call(api.verifySignInCode, { body: { email, code } });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

async function signIn(email) {
  const { token } = await verify(email, await codeFor(email));
  const call = apiClient(world.url, token);
  return { token, call, me: await call(api.getMe) };
}

function prove({ call, me }, secretKey, changes = {}) {
  const hex = (bytes) => Buffer.from(bytes).toString('hex');
  const chatPublicKey = 'ab'.repeat(32);
  const signature = hex(
    ed25519.sign(Buffer.from(api.identityChallenge(me.sessionId, chatPublicKey)), secretKey),
  );
  return call(api.proveIdentity, {
    body: {
      signingPublicKey: hex(ed25519.getPublicKey(secretKey)),
      chatPublicKey,
      signature,
      ...changes,
    },
  });
}

describe('a code', () => {
  test('opens one account however the address is spelt', async () => {
    expect((await signIn(' Spelt@Sycee.test ')).me.id).toBe(
      (await signIn('spelt@sycee.test')).me.id,
    );
  });

  test('works once, even when sent many times at once', async () => {
    const code = await codeFor('once@sycee.test');
    const tries = await Promise.allSettled([1, 2, 3, 4].map(() => verify('once@sycee.test', code)));
    expect(tries.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  test.each([
    [4, 'fulfilled'],
    [5, 'rejected'],
  ])('after %i wrong tries is %s', async (wrong, outcome) => {
    const email = `tries${wrong}@sycee.test`;
    const code = await codeFor(email);
    for (let n = 0; n < wrong; n += 1)
      await expect(verify(email, otherThan(code))).rejects.toMatchObject({ code: 'code_wrong' });
    expect(
      (await Promise.allSettled([verify(email, `${code.slice(0, 3)} ${code.slice(3)}`)]))[0].status,
    ).toBe(outcome);
  });

  test('expires after ten minutes, and an unknown address gets the same refusal', async () => {
    const code = await codeFor('late@sycee.test');
    world.clock.advance(10 * MINUTE);
    const refusal = (email) => verify(email, code).catch((error) => error.refusal);
    expect(await refusal('late@sycee.test')).toMatchObject({ code: 'code_wrong' });
    expect(await refusal('late@sycee.test')).toEqual(await refusal('nobody@sycee.test'));
  });

  test('is stored hashed, as is the session token', async () => {
    const code = await codeFor('hashed@sycee.test');
    const { token } = await verify('hashed@sycee.test', code);
    const rows = [
      ...(await world.ctx.db.selectFrom('emailCodes').selectAll().execute()),
      ...(await world.ctx.db.selectFrom('sessions').selectAll().execute()),
    ];
    expect(rows.flatMap(Object.values).filter((value) => [code, token].includes(value))).toEqual(
      [],
    );
  });

  test('is limited by address and by client, across servers', async () => {
    const other = await world.addServer();
    for (const via of [world, other, world, other, world])
      await codeFor('flood@sycee.test', { via });
    await expect(codeFor('flood@sycee.test', { via: other })).rejects.toMatchObject({
      status: 429,
    });
    await other.stop();

    world.clock.advance(HOUR);
    const strict = await world.addServer({ CODES_PER_CLIENT_HOURLY: '2' });
    await codeFor('flood@sycee.test');
    await codeFor('second@sycee.test', { via: strict });
    await expect(codeFor('third@sycee.test', { via: strict })).rejects.toMatchObject({
      status: 429,
    });
    await strict.stop();
  });
});

describe('a later sign-in', () => {
  async function ownerAndLater(email) {
    const key = ed25519.utils.randomSecretKey();
    const owner = await signIn(email);
    await prove(owner, key);
    await world.credit(owner.me, 'usdt', '10');
    const later = await signIn(email);
    const { publicId } = await world.signUp();
    const pay = () =>
      later.call(sendTransfer, { body: { to: publicId, asset: 'usdt', amount: '1' } });
    return { key, owner, later, pay };
  }

  test('that proves the identity key moves money at once', async () => {
    const { key, owner, later, pay } = await ownerAndLater('proves@sycee.test');
    await expect(prove({ ...later, me: owner.me }, key)).rejects.toMatchObject({
      code: 'identity_signature_wrong',
    });
    expect((await prove(later, key)).waitsUntil).toBeNull();
    await expect(pay()).resolves.toHaveProperty('transactionId');
  });

  test('with only the mailbox can look, and do nothing else for 24 hours', async () => {
    const { owner, later, pay } = await ownerAndLater('waits@sycee.test');
    const otherKey = ed25519.utils.randomSecretKey();
    const waiting = { code: 'session_waiting' };
    expect((await prove(later, otherKey)).waitsUntil).not.toBeNull();
    await expect(pay()).rejects.toMatchObject(waiting);
    await expect(prove(later, otherKey, { replace: true })).rejects.toMatchObject(waiting);
    await expect(
      later.call(api.revokeSession, { params: { id: owner.me.sessionId } }),
    ).rejects.toMatchObject(waiting);
    await expect(
      later.call(api.requestEmailChange, { body: { email: 'x@sycee.test' } }),
    ).rejects.toMatchObject(waiting);
    world.clock.advance(DAY);
    await expect(pay()).resolves.toHaveProperty('transactionId');
  });

  test('is told to the owner, who can end it and its socket', async () => {
    const { owner, later } = await ownerAndLater('ends@sycee.test');
    await expect
      .poll(() => world.inbox.read('ends@sycee.test')[0].subject)
      .toContain('New sign-in');
    const socket = await openSocket(world.url, later.token);
    const waiting = (await owner.call(api.listSessions)).find(({ waitsUntil }) => waitsUntil);
    await expect(
      (await world.signUp()).call(api.revokeSession, { params: waiting }),
    ).rejects.toMatchObject({ status: 404 });
    await owner.call(api.revokeSession, { params: waiting });
    expect(await socket.closed).toBe(SIGNED_OUT_CLOSE_CODE);
    await expect(later.call(api.getMe)).rejects.toMatchObject({ status: 401 });
  });
});

test('changing the email address needs a code sent to the new one, and tells the old', async () => {
  const { call, me } = await signIn('old@sycee.test');
  const email = 'new@sycee.test';
  await expect(
    call(api.changeEmail, { body: { email, code: await codeFor(email) } }),
  ).rejects.toMatchObject({ code: 'code_wrong' });
  await call(api.requestEmailChange, { body: { email } });
  await call(api.changeEmail, { body: { email, code: world.inbox.latestCode(email) } });
  expect((await signIn(email)).me.id).toBe(me.id);
  await expect.poll(() => world.inbox.read('old@sycee.test')[0].text).toContain(email);
});

test('a session expires', async () => {
  const { call } = await signIn('expires@sycee.test');
  world.clock.advance(90 * DAY);
  await expect(call(api.getMe)).rejects.toMatchObject({ status: 401 });
});
