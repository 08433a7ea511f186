import { SyceeError } from '@sycee/domain/errors';

/** `accepted`, or the code of the refusal. */
export const outcomeOf = (call: Promise<unknown>): Promise<string> =>
  call.then(
    () => 'accepted',
    (error) => (error instanceof SyceeError ? error.code : Promise.reject(error)),
  );
