import { type Context, perServer } from './context';

// Bounds how long a process can miss a change when the notice of it is lost.
const MAX_AGE_MS = 5000;

/** A rarely changing table, kept in each process and dropped in all of them on a change. */
export function sharedCache<Value>(name: string, load: (ctx: Context) => Promise<Value>) {
  const topic = `cache.${name}`;
  const writers = new WeakSet<Context>();
  const slotOf = perServer(({ bus }) => {
    const slot: { generation: number; entry?: { value: Value; at: number } } = { generation: 0 };
    bus.subscribe(topic, () => {
      slot.generation += 1;
      slot.entry = undefined;
    });
    return slot;
  });
  return {
    async get(ctx: Context): Promise<Value> {
      if (writers.has(ctx)) return load(ctx);
      const slot = slotOf(ctx);
      const { entry, generation } = slot;
      if (entry && performance.now() - entry.at < MAX_AGE_MS) return entry.value;
      const value = await load(ctx);
      if (generation === slot.generation) slot.entry = { value, at: performance.now() };
      return value;
    },
    invalidate(ctx: Context): void {
      if (ctx !== ctx.root) writers.add(ctx);
      ctx.afterCommit(() => ctx.bus.publish(topic, null));
    },
  };
}
