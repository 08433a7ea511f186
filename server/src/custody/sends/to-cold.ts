import { least } from '@sycee/domain/money/units';
import { sql } from 'kysely';
import { wholeUnits } from '../../assets/networks';
import { eachInTurn } from '../each-in-turn';
import { coldAddressOf } from '../settings';
import type { Outbox } from './outbox';
import { isWorthGas } from './sweep';

/** Sends what the hot wallet holds above its cap, and no withdrawal is about to need. */
export async function moveExcessToCold(outbox: Outbox): Promise<void> {
  const { ctx, chain, networks, rail, hot } = outbox;
  const cold = coldAddressOf(ctx, chain);
  if (!cold) return;
  const { rows } = await sql<{ asset: string; free: bigint }>`
    select asset, amount
      - (select coalesce(sum(amount), 0) from custody_sends
         where chain = pocket.chain and asset = pocket.asset and sender = ${hot} and not settled)
      - (select coalesce(sum(amount), 0) from custody_payouts
         where chain = pocket.chain and asset = pocket.asset and status = 'queued') as free
    from custody_pockets as pocket where chain = ${chain.key} and address = ${hot}`.execute(ctx.db);

  await eachInTurn(rows, async ({ asset, free }) => {
    const network = networks.of(asset);
    const cap = network.hotCap;
    if (cap === null || free <= cap) return;
    const excess = least(free, await rail.spendable(network, hot)) - cap;
    const amount = excess > 0n ? wholeUnits(network, excess, 'down') : 0n;
    const route = { network, from: hot, to: cold };
    if (amount === 0n) return;
    if (!(await isWorthGas(outbox, network, amount, (await rail.estimate(route)).fee))) return;
    const attempt = await rail.sign({ ...route, amount });
    await outbox.send({ kind: 'cold', sender: hot, recipient: cold, asset }, attempt);
  });
}
