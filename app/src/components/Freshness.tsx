import { STALE_AFTER_MS } from '@sycee/domain/api/prices';
import { MINUTE } from '@sycee/domain/time';
import Clock from 'lucide-react-native/icons/clock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useOnline, useServerNow } from '@/core/api/hooks';
import { useDates, useWords } from '@/locales/use-words';
import { useScreenSize } from '@/theme/use-screen-size';
import { Notice } from './Notice';

const LATE_AFTER_MS = 2 * MINUTE;

/** Says that the app is offline, and how old the prices on screen are once refreshes have failed. */
export function Freshness({ pricesAsOf }: { pricesAsOf?: number }) {
  const t = useWords();
  const dates = useDates();
  const online = useOnline();
  const { isNarrow } = useScreenSize();
  const now = useServerNow(5000);
  const age = pricesAsOf ? now - pricesAsOf : 0;
  if (online && age < LATE_AFTER_MS) return null;
  const isStale = age > STALE_AFTER_MS;
  const priceStatus = [
    pricesAsOf && t('pricesAsOf', { time: dates.formatTimestamp(pricesAsOf) }),
    isStale && t('stale'),
  ]
    .filter(Boolean)
    .join(' · ');
  const text = [!online && t('noConnection'), priceStatus]
    .filter(Boolean)
    .join(isNarrow && isStale ? '\n' : ' · ');
  return (
    <Notice tone="warn" icon={online ? Clock : WifiOff}>
      {text.replace(/^./gm, (initial) => initial.toUpperCase())}
    </Notice>
  );
}
