import { MINUTE } from '@sycee/domain/time';
import { type Context, fromNow } from '../runtime/context';

const ONE_VIEWING_MS = 10 * MINUTE;

export interface AuditEntry {
  /** Null for the command line and for what the server does by itself. */
  operatorId: string | null;
  /** `area.verb`, such as `kyc.approve`. */
  action: string;
  /** What was acted on, as a person would name it: a Sycee ID, a symbol, a reference. */
  subject: string;
  note?: string;
  details?: Record<string, unknown>;
}

/** Call it in the transaction of the action itself. */
export async function audit(ctx: Context, { details = {}, ...entry }: AuditEntry): Promise<void> {
  await ctx.db
    .insertInto('auditLog')
    .values({ ...entry, details: JSON.stringify(details), createdAt: ctx.clock.now() })
    .execute();
}

/** For a look at private data. The many requests of one sitting make one entry. */
export async function auditViewing(ctx: Context, entry: AuditEntry & { operatorId: string }) {
  const recent = await ctx.db
    .selectFrom('auditLog')
    .select('id')
    .where('subject', '=', entry.subject)
    .where('action', '=', entry.action)
    .where('operatorId', '=', entry.operatorId)
    .where('createdAt', '>', fromNow(ctx, -ONE_VIEWING_MS))
    .executeTakeFirst();
  if (!recent) await audit(ctx, entry);
}
