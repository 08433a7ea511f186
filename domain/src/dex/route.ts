import { z } from 'zod';

export const evmAddress = z.string().regex(/^0x[\da-fA-F]{40}$/);

/** In millionths. */
export const V2_FEE = 3000;
export const V3_FEES = [100, 500, 3000, 10_000] as const;

const hopSchema = z.object({
  version: z.enum(['v2', 'v3']),
  fee: z.literal(V3_FEES),
  /** What comes out of this pool. */
  contract: evmAddress,
});
export type Hop = z.infer<typeof hopSchema>;

/** Empty between a coin and its wrapped form. */
export const routeSchema = z.array(hopSchema).max(2);

const ROUTER_GAS = 90_000n;
const HOP_GAS = { v2: 80_000n, v3: 110_000n };

/** Enough for a swap that cannot be dry-run because its approval is not yet mined. */
export const routeGas = (route: Hop[]) =>
  route.reduce((gas, { version }) => gas + HOP_GAS[version], ROUTER_GAS);
