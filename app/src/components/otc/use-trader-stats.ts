import type { Trader } from '@sycee/domain/api/otc';
import { otcWords } from '@/locales/otc';
import { useWords } from '@/locales/use-words';

/** `412 orders · 99.3%` */
export function useTraderStats({ completedCount, completionRate }: Trader): string {
  const t = useWords(otcWords);
  if (completionRate === null) return t('newTrader');
  return t('traderStats', { count: completedCount, rate: completionRate });
}
