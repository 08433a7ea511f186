import type { Context } from '../runtime/context';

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
