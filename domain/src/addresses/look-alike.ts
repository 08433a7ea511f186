// What every address of a kind starts with says nothing about likeness.
const COMMON_START = /^(0x|(bc|ltc)1[qp]|[13lmt])/;
// Two strangers' hex addresses share this many end characters once in about three million pairs.
const TELLING_CHARACTERS = 6;

const distinctPart = (address: string) => [...address.toLowerCase().replace(COMMON_START, '')];

function sharedRun(a: string[], b: string[]): number {
  const firstDifference = a.findIndex((character, at) => character !== b[at]);
  return firstDifference < 0 ? a.length : firstDifference;
}

/** Whether two different addresses could be taken for each other when shortened to their ends. */
function looksAlike(first: string, second: string): boolean {
  if (first.toLowerCase() === second.toLowerCase()) return false;
  const [a, b] = [distinctPart(first), distinctPart(second)];
  const atStart = sharedRun(a, b);
  return atStart + sharedRun(a.reverse(), b.reverse()) >= TELLING_CHARACTERS;
}

/** The known address that `address` imitates. One that is itself known imitates nothing. */
export const findLookAlike = (address: string, known: readonly string[]): string | undefined =>
  known.includes(address) ? undefined : known.find((other) => looksAlike(address, other));
