import { SettingsError } from '../../server/src/runtime/settings';

/** A problem that the developer can fix, said in one line. */
export class SetUpError extends Error {}

export function exitWith(error: unknown): never {
  console.error(
    error instanceof SetUpError || error instanceof SettingsError ? error.message : error,
  );
  process.exit(1);
}
