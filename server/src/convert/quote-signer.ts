import { createHmac, createSecretKey, timingSafeEqual } from 'node:crypto';
import { convertError } from '@sycee/domain/api/convert';
import { type Context, perServer } from '../runtime/context';
import { keyedHash } from '../runtime/secrets';

const SIGNATURE_BYTES = 32;

/**
 * Most quotes are never used, so none is stored: its id is the payload, signed for its owner.
 * `scope` and `formatVersion` are part of the key, so an id of another kind is never misread.
 */
export function createQuoteSigner(scope: string, formatVersion: string) {
  const getKey = perServer((ctx) => createSecretKey(keyedHash(ctx, scope, formatVersion), 'hex'));
  const computeSignature = (ctx: Context, userId: string, payload: Buffer) =>
    createHmac('sha256', getKey(ctx)).update(userId).update(payload).digest();

  return {
    signPayload(ctx: Context, userId: string, text: string): string {
      const payload = Buffer.from(text);
      return Buffer.concat([computeSignature(ctx, userId, payload), payload]).toString('base64url');
    },

    /** Throws `quote_unknown` unless `quoteId` was signed for `userId`. */
    readPayload(ctx: Context, userId: string, quoteId: string): string {
      const bytes = Buffer.from(quoteId, 'base64url');
      const signature = bytes.subarray(0, SIGNATURE_BYTES);
      const payload = bytes.subarray(SIGNATURE_BYTES);
      const isValid =
        payload.length > 0 && timingSafeEqual(signature, computeSignature(ctx, userId, payload));
      if (!isValid) throw convertError('quote_unknown');
      return payload.toString();
    },
  };
}
