import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import { ownConnection } from '../db/own-connection';
import { metricsOf } from '../http/metrics';
import type { Context } from '../runtime/context';
import type { Loop } from '../runtime/feature';

const MAX_TAKEOVER_MS = 5000;
const wakeTopic = (name: string) => `loop.${name}`;

/** Runs a loop now, in whichever process leads it, without waiting for its next turn. */
export const wakeLoop = (ctx: Context, name: string) =>
  ctx.afterCommit(() => ctx.bus.publish(wakeTopic(name), null));

/** Each loop is led by the process that holds its advisory lock, until that connection ends. */
export function startLoops(ctx: Context): { stop(): Promise<void> } {
  const led = new Set<string>();
  const locks = ownConnection(ctx.pool, () => led.clear());
  const oneAtATime = pLimit(1);
  const alarms = new Map<string, AbortController>();
  let stopping = false;

  async function leads(name: string): Promise<boolean> {
    if (led.has(name)) return true;
    const { rows } = await oneAtATime(async () =>
      (await locks.get()).query<{ won: boolean }>(
        'select pg_try_advisory_lock(hashtextextended($1, 0)) as won',
        [wakeTopic(name)],
      ),
    );
    if (rows[0]?.won) led.add(name);
    return led.has(name);
  }

  async function repeat(loop: Loop): Promise<void> {
    const { name, everyMs } = loop;
    ctx.bus.subscribe(wakeTopic(name), () => alarms.get(name)?.abort());
    while (!stopping) {
      const alarm = new AbortController();
      alarms.set(name, alarm);
      try {
        if (await leads(name)) await loop.run(ctx);
      } catch (error) {
        metricsOf(ctx).loopFailures.inc({ loop: name });
        ctx.log.warn({ err: error, loop: name }, 'loop failed');
      }
      const pause = led.has(name) ? everyMs : Math.min(everyMs, MAX_TAKEOVER_MS);
      await sleep(pause, null, { signal: alarm.signal }).catch(() => {});
    }
  }

  const running = ctx.features.flatMap((feature) => feature.loops?.(ctx) ?? []).map(repeat);
  return {
    async stop() {
      stopping = true;
      for (const alarm of alarms.values()) alarm.abort();
      await Promise.all(running);
      await locks.close();
    },
  };
}
