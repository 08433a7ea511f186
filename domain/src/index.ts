export { parseAddress } from './addresses/parse-address';
export { SyceeError } from './errors';
export { parsePhrase } from './keys/phrase';
export { parseAmount } from './money/parse-amount';
