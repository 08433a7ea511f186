import { sql } from 'kysely';

/** Like `in`, but as one parameter, so the list may be empty or of any length. */
export const isAny = (column: string, values: readonly (string | number)[]) =>
  sql<boolean>`${sql.ref(column)} = any(${values})`;
