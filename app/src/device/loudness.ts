export const levelIntervalMs = 100;

const silenceDecibels = -50;

/** From decibels below full scale to a level between 0 and 1. */
export const levelOf = (decibels: number) =>
  Math.min(1, Math.max(0, 1 - decibels / silenceDecibels));
