import { secp256k1 } from '@noble/curves/secp256k1.js';
import { coinAddressOf } from '@sycee/domain/addresses/from-public-key';
import { uploadScreeningList } from '@sycee/domain/api/aml';
import { listReviews } from '@sycee/domain/api/custody-console';
import { knownChains } from '@sycee/domain/chains/chains';
import { bitcoin } from '@sycee/domain/chains/utxo-chains';
import { signPayment } from '@sycee/domain/utxo/sign';
import { expect, onTestFinished, test } from 'vitest';
import {
  litecoindPath,
  litecoinRegtest,
  startRealLitecoin,
} from '../../../dev/chains/utxo/real-litecoin';
import { startUtxoChain } from '../../../dev/chains/utxo/start-utxo-chain';
import { depositAddressOf } from '../../../dev/custody/checks';
import { runCustody } from '../../../dev/custody/faucet';
import { startWorld } from '../../../dev/world/world';
import { createUtxoNode } from '../chains/utxo/utxo-node';

const PAYER_KEY = new Uint8Array(32).fill(7);

const getPayerAddress = (chain) => coinAddressOf(secp256k1.getPublicKey(PAYER_KEY), 'tr', chain);

/** Funds the payer's Taproot address with one coin, and sends 0.9999 of it on to `recipient`. */
async function payFromTaproot(local, node, recipient) {
  const { chain } = node;
  const hash = await local.pay(getPayerAddress(chain), chain.coin.asset, '1');
  await local.mine(1);
  const { transactions } = await node.readBlock((await node.receipt(hash)).height);
  const { position, amount } = transactions
    .flatMap(({ transfers }) => transfers)
    .find(({ to }) => to === getPayerAddress(chain));
  const inputs = [{ hash, vout: Number(position), value: amount, script: 'tr' }];
  const outputs = [{ address: recipient, value: amount - 10_000n }];
  await node.broadcast(signPayment({ chain, inputs, outputs }, () => PAYER_KEY).signed);
}

const standIn = {
  name: 'the Bitcoin stand-in',
  chain: bitcoin,
  start: () => startUtxoChain(bitcoin),
};
const litecoind = {
  name: 'litecoind with txindex',
  chain: litecoinRegtest,
  start: () => startRealLitecoin(['-txindex=1']),
};

test.each(litecoindPath ? [standIn, litecoind] : [standIn])(
  'a deposit from a listed Taproot address waits for review on $name',
  async ({ chain, start }) => {
    const local = await start();
    onTestFinished(local.stop);
    const node = createUtxoNode(chain, local.url);
    const world = await startWorld({
      env: { ROLE: 'api', CUSTODY_CHAINS: chain.key },
      parts: { chains: { known: knownChains, enabled: [node] } },
    });
    onTestFinished(world.stop);
    const [user, operator] = [await world.signUp(), await world.signUp({ role: 'operator' })];
    const address = getPayerAddress(chain);
    const body = Buffer.from(`address\n${address}`);
    await operator.call(uploadScreeningList, { query: { name: 'Watch' }, body });

    await payFromTaproot(local, node, await depositAddressOf(user, chain.key));
    await local.mine(chain.confirmations);
    await runCustody(world, chain.key);

    expect(await user.balance(chain.coin.asset)).toBe('0');
    expect((await operator.call(listReviews, { query: {} })).items).toMatchObject([
      { kind: 'deposit', amount: '0.9999', address, hits: [{ list: 'Watch' }] },
    ]);
  },
);
