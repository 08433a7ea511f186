import { MINUTE, SECOND } from '@sycee/domain/time';
import pLimit from 'p-limit';
import { custodyChains } from '../assets/settings';
import { scanStateOf } from '../chains/scan-state';
import { perServer } from '../runtime/context';
import type { Loop } from '../runtime/feature';
import { showConfirmations } from './deposits/announce';
import { creditFinalDeposits } from './deposits/credit';
import { eachInTurn } from './each-in-turn';
import { auditLoopName, sendLoopName, settleLoopName } from './loop-names';
import { safeToSignSince } from './origin';
import { auditChain } from './reconcile';
import { openOutbox } from './sends/outbox';
import { payQueued } from './sends/pay-out';
import { matchReplayedPayouts } from './sends/replayed';
import { resendDue } from './sends/resend';
import { settleFinalSends } from './sends/settle';
import { sweepDue } from './sends/sweep';
import { moveExcessToCold } from './sends/to-cold';
import { openTreasury, type Treasury } from './treasury';

const runEach = (...steps: (() => Promise<unknown>)[]) => eachInTurn(steps, (step) => step());

async function settle(treasury: Treasury): Promise<void> {
  const { ctx, chain, networks } = treasury;
  const position = await scanStateOf(ctx, chain.key);
  if (!position) return;
  await runEach(
    () => creditFinalDeposits(treasury, position.finalHeight),
    () => settleFinalSends(treasury, position.finalHeight),
    () => matchReplayedPayouts(treasury),
    () => showConfirmations(ctx, networks, position),
  );
}

async function send(treasury: Treasury): Promise<void> {
  const outbox = await openOutbox(treasury);
  async function signNew() {
    const since = await safeToSignSince(treasury);
    if (!since) return;
    await runEach(
      () => payQueued(outbox, since),
      () => sweepDue(outbox),
      () => moveExcessToCold(outbox),
    );
  }
  await runEach(() => resendDue(outbox), signNew);
}

/** New blocks and new withdrawals wake the first two, so their pace is only a fallback. */
export const custodyLoops = perServer((ctx) =>
  custodyChains(ctx).flatMap((chain): Loop[] => {
    function loop(name: string, everyMs: number, turn: (treasury: Treasury) => Promise<void>) {
      const oneAtATime = pLimit(1);
      return { name, everyMs, run: () => oneAtATime(() => openTreasury(ctx, chain).then(turn)) };
    }
    return [
      loop(settleLoopName(chain.key), 5 * SECOND, settle),
      loop(sendLoopName(chain.key), 5 * SECOND, send),
      loop(auditLoopName(chain.key), 5 * MINUTE, auditChain),
    ];
  }),
);
