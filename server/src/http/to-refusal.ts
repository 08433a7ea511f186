import { requestError } from '@sycee/domain/api/request-errors';
import { SyceeError } from '@sycee/domain/errors';
import { sqlStateOf } from '../db/pool';
import type { Context } from '../runtime/context';

const statusOf = (error: Error) => ('statusCode' in error ? Number(error.statusCode) : 500);

/** What a caller is told about an error. Faults are logged and say nothing of their cause. */
export function toRefusal(ctx: Context, error: unknown): SyceeError {
  if (error instanceof SyceeError) return error;
  if (error instanceof Error && statusOf(error) === 413) return requestError('too_large');
  if (error instanceof Error && statusOf(error) < 500) {
    return requestError('invalid_request', { reason: error.message.slice(0, 300) });
  }
  // Class 22 is data that PostgreSQL cannot hold, such as a NUL in text or a mangled cursor.
  if (sqlStateOf(error).startsWith('22')) {
    ctx.log.warn({ err: error }, 'the database refused a value');
    return requestError('invalid_request', { reason: 'a value is malformed or out of range' });
  }
  ctx.log.error({ err: error }, 'request failed');
  return requestError('server_error');
}
