import { z } from 'zod';

export const evmAddress = z.string().regex(/^0x[\da-fA-F]{40}$/);

/** Pool fees are in millionths of the input amount. */
export const V2_FEE = 3000;
export const V3_FEES = [100, 500, 3000, 10_000] as const;

const hopSchema = z.object({
  version: z.enum(['v2', 'v3']),
  fee: z.literal(V3_FEES),
  tokenOut: evmAddress,
});
export type Hop = z.infer<typeof hopSchema>;

/** Empty for a trade between a native coin and its wrapped form. */
export const routeSchema = z.array(hopSchema).max(2);

const ROUTER_GAS = 70_000n;
const HOP_GAS = { v2: 75_000n, v3: 90_000n };

/** Static, because `eth_estimateGas` reverts for a swap whose approval is not mined yet. */
export const estimateRouteGas = (route: Pick<Hop, 'version'>[]) =>
  route.reduce((gas, { version }) => gas + HOP_GAS[version], ROUTER_GAS);
