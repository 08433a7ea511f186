import { formatFiat } from '@/core/format/numbers';
import { useWords } from '@/locales/use-words';

export function useFeeText() {
  const t = useWords();
  return ({ fee, currency }: { fee: string; currency: string }) =>
    fee === '0' ? t('free') : formatFiat(fee, currency);
}
