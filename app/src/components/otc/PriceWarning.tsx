import type { Role } from '@sycee/domain/api/otc';
import { formatPrice } from '@/core/format/numbers';
import { useMarketPrice } from '@/core/otc/use-market-price';
import { otcWords } from '@/locales/otc';
import { useWords } from '@/locales/use-words';
import { Notice } from '../Notice';

const WARNING_THRESHOLD_PERCENT = 5;

interface PriceWarningProps {
  asset: string;
  fiat: string;
  price: string;
  userRole: Role;
}

/** Warns when `price` is much worse than the market price for `userRole`. */
export function PriceWarning({ asset, fiat, price, userRole }: PriceWarningProps) {
  const t = useWords(otcWords);
  const marketPrice = useMarketPrice(asset, fiat);
  if (!marketPrice) return null;
  const premiumPercent = (Number(price) / marketPrice - 1) * 100;
  const percent = Math.round(userRole === 'buyer' ? premiumPercent : -premiumPercent);
  if (percent < WARNING_THRESHOLD_PERCENT) return null;
  return (
    <Notice tone="warn">
      {t(`${userRole}PriceWarning`, { percent, price: formatPrice(marketPrice, fiat) })}
    </Notice>
  );
}
