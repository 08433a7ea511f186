import { type Context, perServer } from './context';

// Bounds how long a process can miss a change when the notice of it is lost.
const MAX_AGE_MS = 5000;

interface Slot<Value> {
  generation: number;
  entry?: { value: Value; at: number };
  pendingLoad?: Promise<Value>;
}

/** A rarely changing table, kept in each process and dropped in all of them on a change. */
export function sharedCache<Value>(name: string, load: (ctx: Context) => Promise<Value>) {
  const topic = `cache.${name}`;
  const writers = new WeakSet<Context>();
  const slotOf = perServer(({ bus }) => {
    const slot: Slot<Value> = { generation: 0 };
    bus.subscribe(topic, () => {
      slot.generation += 1;
      slot.entry = undefined;
      slot.pendingLoad = undefined;
    });
    return slot;
  });

  async function loadEntry(ctx: Context, slot: Slot<Value>): Promise<Value> {
    const { generation } = slot;
    try {
      const value = await load(ctx);
      if (generation === slot.generation) slot.entry = { value, at: performance.now() };
      return value;
    } finally {
      if (generation === slot.generation) slot.pendingLoad = undefined;
    }
  }

  return {
    async get(ctx: Context): Promise<Value> {
      if (writers.has(ctx)) return load(ctx);
      const slot = slotOf(ctx);
      if (slot.entry && performance.now() - slot.entry.at < MAX_AGE_MS) return slot.entry.value;
      // A transaction loads on its own connection: waiting for another could exhaust the pool.
      if (ctx !== ctx.root) return loadEntry(ctx, slot);
      slot.pendingLoad ??= loadEntry(ctx, slot);
      return slot.pendingLoad;
    },
    invalidate(ctx: Context): void {
      if (ctx !== ctx.root) writers.add(ctx);
      ctx.afterCommit(() => ctx.bus.publish(topic, null));
    },
  };
}
