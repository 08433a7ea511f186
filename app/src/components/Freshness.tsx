import { STALE_AFTER_MS } from '@sycee/domain/api/prices';
import { MINUTE } from '@sycee/domain/time';
import Clock from 'lucide-react-native/icons/clock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useOnline, useServerNow } from '@/core/api/hooks';
import { useDates, useWords } from '@/locales/use-words';
import { Notice } from './Notice';

const LATE_AFTER_MS = 2 * MINUTE;

/** Says that the app is offline, and how old the prices on screen are once refreshes have failed. */
export function Freshness({ pricesAsOf }: { pricesAsOf?: number }) {
  const t = useWords();
  const dates = useDates();
  const online = useOnline();
  const now = useServerNow(5000);
  const age = pricesAsOf ? now - pricesAsOf : 0;
  if (online && age < LATE_AFTER_MS) return null;
  const text = [
    !online && t('noConnection'),
    pricesAsOf && t('pricesAsOf', { time: dates.formatTimestamp(pricesAsOf) }),
    age > STALE_AFTER_MS && t('stale'),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Notice tone="warn" icon={online ? Clock : WifiOff}>
      {text.charAt(0).toUpperCase() + text.slice(1)}
    </Notice>
  );
}
