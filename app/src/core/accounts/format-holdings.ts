import { formatAmount } from '../format/numbers';
import type { FoundAccount } from './discover-accounts';

export const formatHoldings = (holdings: FoundAccount['holdings']) =>
  holdings.map(({ amount, token }) => `${formatAmount(amount)} ${token.symbol}`).join(' · ');
