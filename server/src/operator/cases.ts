import { type Decision, operatorError } from '@sycee/domain/api/operator';
import type { Context } from '../runtime/context';

declare module '../runtime/feature' {
  interface Feature {
    /** How many cases wait for an operator, by the name of the queue. */
    waiting?(ctx: Context): Promise<Record<string, number>>;
  }
}

/** `partyIds` are the users whom the case is about. */
export function refuseOwnCase(operator: { id: string }, ...partyIds: string[]): void {
  if (partyIds.includes(operator.id)) throw operatorError('own_case');
}

export function requireNoteToReject({ decision, note }: Decision): void {
  if (decision === 'reject' && !note) throw operatorError('note_required');
}

export async function countWaiting(ctx: Context): Promise<Record<string, number>> {
  const counts = await Promise.all(ctx.features.map((feature) => feature.waiting?.(ctx)));
  return Object.assign({}, ...counts);
}
