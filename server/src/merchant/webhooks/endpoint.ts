import { randomBytes } from 'node:crypto';
import { merchantError } from '@sycee/domain/api/merchant-errors';
import { transact } from '../../db/transact';
import { OutboundError, validateOutboundUrl } from '../../http/outbound';
import type { Context } from '../../runtime/context';
import { seal, unseal } from '../../runtime/secrets';
import { updateStore } from '../stores';

const getSealPurpose = (storeId: string) => `merchant.webhook:${storeId}`;

export const unsealWebhookSecret = (ctx: Context, storeId: string, sealed: Uint8Array) =>
  unseal(ctx, getSealPurpose(storeId), sealed).toString();

/** An early check for the form. The outbound client checks the resolved address on every attempt. */
function validateWebhookUrl({ env }: Context, url: string): void {
  try {
    validateOutboundUrl(env, url);
  } catch (error) {
    throw error instanceof OutboundError ? merchantError('webhook_url_invalid') : error;
  }
}

export async function setWebhook(ctx: Context, storeId: string, url: string) {
  validateWebhookUrl(ctx, url);
  const secret = `whsec_${randomBytes(32).toString('base64')}`;
  const webhookSecret = seal(ctx, getSealPurpose(storeId), secret);
  await updateStore(ctx, storeId, { webhookUrl: url, webhookSecret });
  return { secret };
}

export const removeWebhook = (ctx: Context, storeId: string) =>
  transact(ctx, async (tx) => {
    await updateStore(tx, storeId, { webhookUrl: null, webhookSecret: null });
    await tx.db
      .updateTable('merchantWebhookEvents')
      .set({ status: 'failed', nextAttemptAt: null })
      .where('storeId', '=', storeId)
      .where('nextAttemptAt', 'is not', null)
      .execute();
  });
