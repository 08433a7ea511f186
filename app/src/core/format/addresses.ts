export const shortAddress = (address: string) =>
  address.length > 14 ? `${address.slice(0, 6)}…${address.slice(-4)}` : address;

/** In fours, so that a person can compare it with another. */
export const groupAddress = (address: string) => address.match(/(^0x)?.{1,4}/g)?.join(' ') ?? '';
