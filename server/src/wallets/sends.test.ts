import { broadcastSend, getWalletTransaction, listRecipients } from '@sycee/domain/api/wallets';
import { approveCall, emptyCall, itemTransferCall } from '@sycee/domain/evm/calls';
import { MINUTE } from '@sycee/domain/time';
import { parseEther, Transaction } from 'ethers';
import { expect, test } from 'vitest';
import { deployCollection, deployToken, mintItem } from '../../../dev/chains/evm/odd-contracts';
import { apiClient } from '../../../dev/world/api-client';
import { faultyEthereumWorld, newAddress } from '../../../dev/world/faulty-world';
import { resendLoopName } from './pending-sends';

const stage = faultyEthereumWorld();
const { mine, scan, funded } = stage;
const chain = 'ethereum';
const resend = () => stage.world.runLoop(resendLoopName(chain));
const onChain = (address: string) => stage.local.provider.getBalance(address);
const drop = (hash: string) => stage.local.provider.send('anvil_dropTransaction', [hash]);
const sendElsewhere = (signed: string) =>
  stage.local.provider.send('eth_sendRawTransaction', [signed]);
const nonceOf = ({ signed }: { signed: string }) => Transaction.from(signed).nonce;

test('a send is pending, then confirmed with the fee that it really cost', async () => {
  const [wallet, to] = [await funded(), newAddress()];
  await stage.local.setAutomine(false);
  const send = await wallet.send(chain, 'eth', to, '0.25');
  expect(send).toMatchObject({
    status: 'pending',
    amount: '0.25',
    toRef: to,
    pending: { replaceable: true },
  });
  await mine();
  const mined = await wallet.transaction(send.id);
  expect(mined).toMatchObject({
    status: 'confirmed',
    pending: null,
    confirmations: { seen: 1, needed: 12 },
  });
  expect(await onChain(wallet.keys.evm)).toBe(parseEther('0.75') - parseEther(mined.fee));
});

test('two pending, the first sped up: it keeps its row, and the next send takes the next nonce', async () => {
  const [wallet, to] = [await funded(), newAddress()];
  await stage.local.setAutomine(false);
  const first = await wallet.send(chain, 'eth', to, '0.1');
  await wallet.send(chain, 'eth', to, '0.2');
  const faster = await wallet.replace(first, 'speedUp');
  expect(faster.id).toBe(first.id);
  expect(faster.txHash).not.toBe(first.txHash);
  await mine();
  expect(await wallet.history()).toMatchObject([
    { status: 'confirmed', amount: '0.2' },
    { status: 'confirmed', id: first.id, txHash: faster.txHash },
    { type: 'receive' },
  ]);
  expect(await onChain(to)).toBe(parseEther('0.3'));
  expect(nonceOf(await wallet.sign(chain, 'eth', to, '0.1'))).toBe(2);
  await expect(wallet.replace(first, 'cancel')).rejects.toMatchObject({ code: 'send_not_pending' });
});

test('a cancel pays nobody, unless the original wins the race', async () => {
  const [wallet, to] = [await funded(), newAddress()];
  await stage.local.setAutomine(false);
  const regretted = await wallet.send(chain, 'eth', to, '0.1');
  expect((await wallet.replace(regretted, 'cancel')).pending).toMatchObject({ cancelling: true });
  await mine();
  expect(await wallet.transaction(regretted.id)).toMatchObject({
    status: 'failed',
    failure: 'cancelled',
    amount: '0.1',
  });
  expect(await onChain(to)).toBe(0n);
  expect(
    await wallet.user.call(listRecipients, { params: wallet.params, query: { chain } }),
  ).toEqual([]);

  const quick = await wallet.send(chain, 'eth', to, '0.2');
  await drop((await wallet.replace(quick, 'cancel')).txHash);
  await sendElsewhere(String(quick.pending?.signed));
  await mine();
  expect(await wallet.transaction(quick.id)).toMatchObject({
    status: 'confirmed',
    txHash: quick.txHash,
  });
});

test('a cancel that is sped up is still a cancel', async () => {
  const wallet = await funded();
  await stage.local.setAutomine(false);
  const send = await wallet.send(chain, 'eth', newAddress(), '0.1');
  await wallet.replace(await wallet.replace(send, 'cancel'), 'speedUp');
  await mine();
  expect(await wallet.transaction(send.id)).toMatchObject({
    status: 'failed',
    failure: 'cancelled',
  });
});

test('a send that the node dropped is resent, and its nonce is given to no other', async () => {
  const [wallet, to] = [await funded(), newAddress()];
  await stage.local.setAutomine(false);
  await drop((await wallet.send(chain, 'eth', to, '0.1')).txHash);
  await wallet.send(chain, 'eth', to, '0.2');
  await mine();
  expect(await onChain(to)).toBe(0n);
  await resend();
  await mine();
  expect(await onChain(to)).toBe(parseEther('0.3'));
});

test('a gap left by another app is shown, and an empty call closes it', async () => {
  const [wallet, to] = [await funded(), newAddress()];
  await stage.local.setAutomine(false);
  const foreign = await wallet.sign(chain, 'eth', to, '0.1');
  await sendElsewhere(foreign.signed);
  const { signed } = await wallet.sign(chain, 'eth', to, '0.2');
  await drop(foreign.hash);
  const stuck = await wallet.broadcast({ chain, signed });
  await resend();
  expect((await wallet.transaction(stuck.id)).pending).toMatchObject({ missingNonce: 0 });
  await wallet.sendCall(chain, emptyCall(wallet.keys.evm));
  await mine();
  expect(await onChain(to)).toBe(parseEther('0.2'));
});

test.each(['lose-reply', 'cut'] as const)(
  'after a broadcast meets "%s", retries stay pending and pay once',
  async (fault) => {
    const [wallet, to] = [await funded(), newAddress()];
    await stage.local.setAutomine(false);
    const { signed } = await wallet.sign(chain, 'eth', to, '0.1');
    stage.faulty.fail((method) => (method === 'eth_sendRawTransaction' ? fault : undefined));
    const tries = await Promise.all([1, 2, 3].map(() => wallet.broadcast({ chain, signed })));
    expect(new Set(tries.map(({ id, status }) => id + status))).toEqual(
      new Set([`${tries[0]?.id}pending`]),
    );
    stage.faulty.fail();
    await resend();
    await mine();
    expect(await wallet.broadcast({ chain, signed })).toMatchObject({
      id: tries[0]?.id,
      status: 'confirmed',
    });
    expect(await onChain(to)).toBe(parseEther('0.1'));
  },
);

test('a server killed between storing and broadcasting leaves a send that another finishes', async () => {
  const [wallet, to] = [await funded(), newAddress()];
  const { signed } = await wallet.sign(chain, 'eth', to, '0.1');
  const doomed = await stage.world.spawnServer();
  stage.faulty.fail((method) => (method === 'eth_sendRawTransaction' ? 'hang' : undefined));
  const request = apiClient(doomed.url, wallet.user.token)(broadcastSend, {
    params: wallet.params,
    body: { chain, signed },
  }).catch(() => 'cut off');
  await expect.poll(() => wallet.history()).toMatchObject([{ status: 'pending' }, {}]);
  await doomed.kill();
  expect(await request).toBe('cut off');
  stage.faulty.fail();
  stage.world.clock.advance(2 * MINUTE);
  await resend();
  await mine();
  stage.world.clock.advance(-2 * MINUTE);
  expect(await wallet.history()).toMatchObject([{ status: 'confirmed', toRef: to }, {}]);
  expect(await onChain(to)).toBe(parseEther('0.1'));
});

test('a definite refusal leaves no row, and a refused speed-up leaves the original', async () => {
  const wallet = await funded();
  await stage.local.setAutomine(false);
  const send = await wallet.send(chain, 'eth', newAddress(), '0.1');
  const underpriced = { code: -32000, message: 'transaction underpriced' };
  stage.faulty.fail((method) => (method === 'eth_sendRawTransaction' ? underpriced : undefined));
  await expect(wallet.send(chain, 'eth', newAddress(), '0.2')).rejects.toMatchObject({
    code: 'fee_too_low',
  });
  await expect(wallet.replace(send, 'speedUp')).rejects.toMatchObject({ code: 'fee_too_low' });
  expect(await wallet.history()).toMatchObject([send, { type: 'receive' }]);
});

test('one nonce serves one send: a second phone is refused, and another app replaces', async () => {
  const wallet = await funded();
  await stage.local.setAutomine(false);
  const { signed } = await wallet.sign(chain, 'eth', newAddress(), '0.3');
  const send = await wallet.send(chain, 'eth', newAddress(), '0.1');
  await expect(wallet.broadcast({ chain, signed })).rejects.toMatchObject({
    code: 'send_conflict',
  });
  await drop(send.txHash);
  await sendElsewhere(signed);
  await mine();
  expect(await wallet.history()).toMatchObject([
    { status: 'confirmed', amount: '0.3' },
    { id: send.id, status: 'failed', failure: 'replaced' },
    { type: 'receive' },
  ]);
});

test('pending sends count against the balance, and Max takes what is left', async () => {
  const [wallet, to] = [await funded(), newAddress()];
  await stage.local.pay(wallet.keys.evm, 'usdt', '10');
  await stage.local.setAutomine(false);
  await wallet.send(chain, 'usdt', to, '7');
  await expect(wallet.send(chain, 'usdt', to, '7')).rejects.toMatchObject({
    code: 'insufficient_funds',
  });
  expect(await wallet.send(chain, 'usdt', to, 'max')).toMatchObject({ amount: '3' });
  await wallet.send(chain, 'eth', to, 'max');
  await mine();
  expect((await wallet.history()).map(({ status }) => status)).toEqual(Array(5).fill('confirmed'));
});

test('a reorganised send is pending again, and a reorganised receipt is gone', async () => {
  const [wallet, to] = [await funded(), newAddress()];
  await stage.local.setAutomine(false);
  const send = await wallet.send(chain, 'eth', to, '0.1');
  await stage.local.pay(wallet.keys.evm, 'dai', '5');
  await mine();
  expect(await wallet.balance(chain, 'dai')).toBe('5');
  await stage.local.reorganize(1);
  await scan();
  expect(await wallet.history()).toMatchObject([
    { id: send.id, status: 'pending' },
    { symbol: 'ETH' },
  ]);
  expect(await wallet.balance(chain, 'dai')).toBe('0');
  await resend();
  await mine();
  expect(await wallet.transaction(send.id)).toMatchObject({ status: 'confirmed' });
  expect(await onChain(to)).toBe(parseEther('0.1'));
});

test('the dry run stops a token that returns false, and a contract that takes no coin', async () => {
  const wallet = await funded();
  const token = await deployToken(stage.local, { symbol: 'NOPE', decimals: 0, quirk: 'false' });
  await stage.local.payToken(token, wallet.keys.evm, 5n);
  await expect(wallet.send(chain, token, newAddress(), '1')).rejects.toMatchObject({
    code: 'would_revert',
  });
  await expect(wallet.send(chain, 'eth', token, '0.1')).rejects.toMatchObject({
    code: 'would_revert',
  });
});

test('a token that takes a fee is one row for the sender, and credits what arrived', async () => {
  const [payer, payee] = [await funded(), await funded()];
  const token = await deployToken(stage.local, { symbol: 'TAX', decimals: 0, quirk: 'fee' });
  await stage.local.payToken(token, payer.keys.evm, 1000n);
  await scan();
  await payer.send(chain, token, payee.keys.evm, '100');
  await mine();
  const tokenId = `${chain}:${token}`;
  expect(await payer.history({ tokenId })).toMatchObject([
    { amount: '100', toRef: payee.keys.evm, status: 'confirmed' },
    { amount: '990' },
  ]);
  expect(await payee.history({ tokenId })).toMatchObject([{ amount: '99' }]);
  expect(await payee.balance(chain, token)).toBe('99');
});

test('approvals and items have rows of their own kind', async () => {
  const [wallet, to] = [await funded(), newAddress()];
  const collection = await deployCollection(stage.local, { name: 'Seals', symbol: 'SEAL' });
  await mintItem(stage.local, collection, wallet.keys.evm, 8n);
  const token = await deployToken(stage.local, { symbol: 'OK' });
  await scan();
  await wallet.sendCall(chain, approveCall(token, to, 1n));
  await wallet.sendCall(chain, itemTransferCall(collection, wallet.keys.evm, to, 8n));
  await mine();
  expect(await wallet.history({ limit: 3 })).toMatchObject([
    { kind: 'item', itemId: '8', toRef: to, status: 'confirmed' },
    { kind: 'call', toRef: token, amount: '0', status: 'confirmed' },
    { kind: 'item', direction: 'in' },
  ]);
});

test('nobody files or reads another account’s send, and noise is refused', async () => {
  const [owner, other] = [await funded(), await funded()];
  const { signed } = await owner.sign(chain, 'eth', other.keys.evm, '0.1');
  await expect(other.broadcast({ chain, signed })).rejects.toMatchObject({
    code: 'not_own_transaction',
  });
  await expect(owner.broadcast({ chain, signed: '0x02c0' })).rejects.toMatchObject({
    code: 'transaction_invalid',
  });
  const { id } = await owner.broadcast({ chain, signed });
  await expect(other.transaction(id)).rejects.toMatchObject({ code: 'not_found' });
  await expect(
    other.user.call(getWalletTransaction, { params: { ...owner.params, id } }),
  ).rejects.toMatchObject({ code: 'wallet_unknown' });
});
