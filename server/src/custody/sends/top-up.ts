import { percentOf } from '@sycee/domain/evm/plan';
import { wholeUnits } from '../../assets/networks';
import type { Cost } from '../rails/rail';
import type { Outbox } from './outbox';
import { unminedSends } from './queries';

/** Room for the fee to rise before the top-up is mined, and for a bump after. */
const TOP_UP_PERCENT = 150n;

/** True if a deposit address can pay for a token's send. If not, the hot wallet sends it the gas. */
export async function ensureGas(outbox: Outbox, address: string, { maxFee }: Cost) {
  const { ctx, chain, networks, rail, hot } = outbox;
  const network = networks.coin;
  const onItsWay = unminedSends(ctx, chain.key).select('id').where('recipient', '=', address);
  if (await onItsWay.executeTakeFirst()) return false;
  const held = await rail.spendable(network, address);
  if (held >= maxFee) return true;
  const wanted = chain.family === 'evm' ? percentOf(maxFee, TOP_UP_PERCENT) : maxFee;
  const amount = wholeUnits(network, wanted - held, 'up');
  const attempt = await rail.sign({ network, from: hot, to: address, amount });
  await outbox.send(
    { kind: 'topup', sender: hot, recipient: address, asset: network.asset.id },
    attempt,
  );
  return false;
}
