/** Each feature adds the tables that it owns with `declare module`. Columns are camelCase here. */
// biome-ignore lint/suspicious/noEmptyInterface: filled by declaration merging
export interface Tables {}
