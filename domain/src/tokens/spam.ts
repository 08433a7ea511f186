import type { Chain } from '../chains/chain';
import { verifiedOn } from './verified';

const LINK =
  /https?:|www\.|t\.me\/|\w\s?(\.|\[\.\])(com|org|net|io|xyz|app|site|top|gift|cc|vip|live|pro|lol)\b/i;
const BAIT = /\b(claim|visit|voucher|airdrop|redeem)\b|领取|空投/i;
const MIXED_ALPHABETS = /^(?=.*[a-z])(?=.*[\u0370-\u058f\u13a0-\u13ff\ua4d0-\ua4ff])/i;

const skeleton = (symbol: string) =>
  symbol
    .normalize('NFKD')
    .replace(/[^a-z\d\u4e00-\u9fff]/gi, '')
    .toUpperCase();

/** For a token that nobody vouched for: it advertises a site, or poses as a verified token. */
export function looksLikeSpam(chain: Chain, { symbol, name }: { symbol: string; name: string }) {
  const label = `${symbol} ${name}`.normalize('NFKC');
  return (
    LINK.test(label) ||
    BAIT.test(label) ||
    MIXED_ALPHABETS.test(symbol) ||
    verifiedOn(chain).some((verified) => skeleton(verified.symbol) === skeleton(symbol))
  );
}
