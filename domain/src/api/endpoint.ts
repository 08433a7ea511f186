import { z } from 'zod';

/**
 * `user` is any session. `trusted` is a session past its safety wait on an account that is not
 * frozen, which whatever moves custodial money needs. `apiKey` is a store's key.
 */
export type Access = 'public' | 'user' | 'trusted' | 'operator' | 'apiKey';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  reply: z.ZodType;
  /** Needs an `Idempotency-Key` header. */
  idempotent?: true;
  /** In bytes, where 64 KiB is too little. */
  bodyLimit?: number;
}

/** One declaration serves the route, the app's client and the OpenAPI document. */
export const endpoint = <const E extends Endpoint>(definition: E): E => definition;

/** As `body` or `reply`: raw bytes in place of JSON. */
export const bytes = z.custom<Uint8Array>((value) => value instanceof Uint8Array);
export const done = z.object({});
export const idParams = z.object({ id: z.uuid() });
export const instant = z.iso.datetime();

export const pageQuery = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number<number>().int().min(1).max(200).default(50),
});
export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), next: z.string().nullable() });

type Part = 'params' | 'query' | 'body';
export type InputOf<E extends Endpoint> = { [P in Part & keyof E]: z.input<E[P]> };
export type ParsedInputOf<E extends Endpoint> = { [P in Part & keyof E]: z.output<E[P]> };
export type ReplyOf<E extends Endpoint> = z.output<E['reply']>;

export interface RawInput {
  params?: Record<string, string | number>;
  query?: Record<string, unknown>;
  body?: unknown;
}

export function urlOf({ path }: Endpoint, { params = {}, query = {} }: RawInput): string {
  const filled = path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const pairs = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return pairs.length > 0 ? `${filled}?${pairs.join('&')}` : filled;
}
